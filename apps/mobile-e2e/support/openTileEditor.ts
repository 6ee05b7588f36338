import type { Page } from '@playwright/test';

import type { Touch } from './touch';

/** Opens a tile's editor through the Grid's edit mode. */
export async function openTileEditor(page: Page, touch: Touch, label: string) {
  const tile = page.getByTestId(`tile-${label}`);
  await touch.longPress(tile);
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await tile.tap();
  await page.getByRole('heading', { name: 'Edit tile', exact: true }).waitFor();
}
