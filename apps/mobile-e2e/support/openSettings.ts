import type { Page } from '@playwright/test';

/** Opens Settings from the Grid, then taps each of `rowNames` in turn. */
export async function openSettings(page: Page, ...rowNames: string[]) {
  for (const name of ['Settings', ...rowNames]) {
    await page.getByRole('button', { name }).tap();
  }
}
