import type { Locator, Page } from '@playwright/test';

/** Returns the button whose whole name is `name`, or matches it. */
export function getButton(parent: Page | Locator, name: string | RegExp) {
  return parent.getByRole('button', { name, exact: true });
}
