import type { Page } from '@playwright/test';

/** Returns the button whose whole name is `name`, or matches it. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
