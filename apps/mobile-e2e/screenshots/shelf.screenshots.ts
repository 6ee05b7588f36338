import { executeSql } from '../support/executeSql';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import {
  closeShelf,
  getFloatingShelf,
  getShareEntry,
  openShelf,
  switchGrid,
} from '../support/shelf';
import { createFile } from '../support/testFiles';
import { createInputPhotos, createWorkSetup, WORK_TILES } from './workSetup';

const LONG_NAME = 'Клиенты и подрядчики — 東京オフィスの請求書と領収書';

/** Dates the shelf's items `agesInMinutes` back, from its oldest to its newest. */
function backdateShelfItems(page, agesInMinutes) {
  const statements = agesInMinutes.map(
    (minutes, index) =>
      `UPDATE shelf_items SET added_at = added_at - ${minutes * 60_000} WHERE rowid = ${index + 1};`
  );
  return executeSql(page, statements.join(''));
}

test('shelf sheet', async ({ page, launchApp, captureScreen }) => {
  const phone = await launchApp(await createWorkSetup());
  await backdateShelfItems(page, [4320, 1440, 180, 60, 2]);
  await phone.restartApp();
  const sheet = await openShelf(page);
  await captureScreen('shelf');

  for (const [kind, name] of [
    ['photo', /^Ridge/],
    ['file', /^Invoice/],
    ['link', /^https/],
  ]) {
    await getButton(sheet, name).tap();
    await captureScreen(`shelf-preview-${kind}`);
    await getButton(page, 'Close').tap();
  }

  await getButton(sheet, 'Select').tap();
  await sheet.getByRole('checkbox', { name: 'Ridge' }).tap();
  await sheet.getByRole('checkbox', { name: 'Invoice' }).tap();
  await captureScreen('shelf-selection');
  await getButton(sheet, 'Move to another grid').tap();
  await captureScreen('shelf-move');
  await getButton(page, 'Close').tap();
  await getButton(sheet, 'Stop selecting').tap();

  await getButton(sheet, 'Clear all').tap();
  await captureScreen('shelf-clear');
  await getButton(page, 'Clear shelf').tap();
  await expect(sheet).toContainText('Nothing stashed');
  await captureScreen('shelf-empty');
});

test('floating shelf', async ({ page, launchApp, touch, captureScreen }) => {
  await launchApp(await createWorkSetup());
  await getButton(await openShelf(page), 'Pop out').tap();
  await expect(getButton(page, 'Only in Tiledrop')).toBeVisible();
  await captureScreen('shelf-overlay-permission');
  await getButton(page, 'Only in Tiledrop').tap();
  await captureScreen('shelf-floating');

  await switchGrid(page, 'Home');
  await captureScreen('shelf-floating-empty');
  await switchGrid(page, 'Work');

  await touch.longPress(getButton(page, 'Receipts'));
  await getButton(page, /Receipts/).tap();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen('shelf-floating-editor');
  await getButton(getFloatingShelf(page), 'Collapse the shelf').tap();
  await captureScreen('shelf-floating-collapsed');
});

test('share entry', async ({ page, launchApp, captureScreen }) => {
  const phone = await launchApp({
    ...(await createWorkSetup()),
    entitlement: 'none',
  });
  await phone.sendShare(await createInputPhotos());
  await expect(getShareEntry(page)).toContainText('needs Pro');
  await captureScreen('share-entry-locked');

  await phone.setEntitlement('trial');
  await expect(getShareEntry(page)).not.toContainText('needs Pro');
  await captureScreen('share-entry');

  await page.getByRole('radio', { name: 'Home' }).tap();
  await expect(getShareEntry(page)).toContainText('No tile in this grid');
  await captureScreen('share-entry-no-tiles');
});

test('drag from the sheet', async ({
  page,
  launchApp,
  touch,
  captureScreen,
}) => {
  await launchApp(await createWorkSetup());
  const sheet = await openShelf(page);
  await touch.pressDown(sheet.getByText('Invoice 0142.pdf'), {
    isLongPress: true,
  });
  await touch.moveTo(page.getByTestId('tile-Receipts'));
  await captureScreen('shelf-dragging', { keepsViewport: true });

  await touch.release();
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen('shelf-dropped', { keepsViewport: true });
});

test('landscape', async ({ page, launchApp, captureScreen }) => {
  const phone = await launchApp({
    ...(await createWorkSetup()),
    settings: { isShelfFloating: true },
  });
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen('shelf-floating-landscape', { keepsViewport: true });
  await openShelf(page);
  await captureScreen('shelf-landscape', { keepsViewport: true });
  await closeShelf(page);

  await phone.sendShare(await createInputPhotos());
  await expect(getShareEntry(page)).toBeVisible();
  await captureScreen('share-entry-landscape', { keepsViewport: true });
});

test('long names', async ({ page, launchApp, captureScreen }) => {
  const grid = {
    name: LONG_NAME,
    tiles: WORK_TILES.slice(0, 9).map((tile) => ({
      ...tile,
      label: LONG_NAME.slice(0, 30),
    })),
    shelf: Array.from({ length: 9 }, () => createFile(`${LONG_NAME}.xlsx`)),
  };
  const phone = await launchApp({
    entitlement: 'active',
    settings: { isShelfFloating: true },
    grids: [grid, ...Array.from({ length: 19 }, () => ({}))],
  });
  await captureScreen('shelf-floating-long');
  await openShelf(page);
  await captureScreen('shelf-long');
  await closeShelf(page);

  await phone.sendShare([`https://example.org/${'long-path/'.repeat(20)}`]);
  await expect(getShareEntry(page)).toBeVisible();
  await captureScreen('share-entry-long');
});
