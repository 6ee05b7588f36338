import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './getButton';

export const getShelfTile = (page: Page) => getButton(page, /^Shelf, /);

export const getShelfRows = (page: Page) => page.getByTestId('shelf-row');

export const getFloatingShelf = (page: Page) =>
  page.getByRole('region', { name: 'Floating shelf' });

export const getShareEntry = (page: Page) =>
  page.getByRole('dialog', { name: /^Send \d+ items? to…$/ });

/** Taps the shelf tile, and returns the sheet that opens. */
export async function openShelf(page: Page): Promise<Locator> {
  await getShelfTile(page).tap();
  const sheet = page.getByRole('dialog', { name: / shelf$/ });
  await expect(sheet.getByRole('heading').first()).toBeInViewport();
  return sheet;
}

/** Taps the scrim above the shelf sheet. */
export async function closeShelf(page: Page): Promise<void> {
  const sheet = page.getByTestId('shelf-sheet');
  await getButton(sheet, 'Close').tap({ position: { x: 8, y: 120 } });
  await expect(sheet).toBeHidden();
}

export async function switchGrid(page: Page, name: string): Promise<void> {
  await getButton(page, /, switch grid$/).tap();
  await page.getByRole('radio', { name }).tap();
  await expect(getButton(page, `${name}, switch grid`)).toBeVisible();
}
