import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import {
  closeShelf,
  getShelfRows,
  getShelfTile,
  openShelf,
  switchGrid,
} from '../support/shelf';
import { createFile, createPhoto } from '../support/testFiles';

const INVOICES = ['a.pdf', 'b.pdf', 'c.pdf'].map((name) => createFile(name));
const WORK_GRID = {
  name: 'Work',
  shelf: INVOICES,
  tiles: [{ directory: 'Documents/Receipts' }],
};

const listPaths = async (phone, area) =>
  (await phone.listFiles(area)).map(({ path }) => path).sort();

test('drags a shelf item onto a tile that the sheet covers', async ({
  page,
  launchApp,
  touch,
}) => {
  const tiles = Array.from({ length: 17 }, (_, index) => ({
    directory: `Documents/Project ${index + 1}`,
  }));
  const phone = await launchApp({
    grids: [{ shelf: [...INVOICES, 'Note', 'Memo'], tiles }],
  });
  const sheet = await openShelf(page);

  await touch.drag(
    sheet.getByText('b.pdf'),
    page.getByTestId('tile-Project 17'),
    { isLongPress: true }
  );

  await expect
    .poll(() => listPaths(phone, 'shared'))
    .toEqual(['Documents/Project 17/b.pdf']);
  await expect(getShelfRows(page)).toHaveCount(5);
});

test('runs no tile when a long press ends where it started', async ({
  page,
  launchApp,
  touch,
}) => {
  const tiles = Array.from({ length: 24 }, () => WORK_GRID.tiles[0]);
  const phone = await launchApp({
    grids: [{ shelf: ['Note', 'Memo', ...INVOICES], tiles }],
  });
  const sheet = await openShelf(page);
  await touch.pressDown(sheet.getByText('c.pdf'), { isLongPress: true });
  await expect(sheet.getByText('c.pdf')).not.toBeInViewport();

  await touch.release();

  await expect(page.getByTestId('drag-preview')).toBeHidden();
  await phone.waitUntilIdle();
  expect(await listPaths(phone, 'shared')).toEqual([]);
});

test('returns to the list when a long press ends without a drop', async ({
  page,
  launchApp,
  touch,
}) => {
  await launchApp({ grids: [WORK_GRID] });
  const sheet = await openShelf(page);
  await touch.pressDown(sheet.getByText('c.pdf'), { isLongPress: true });
  await expect(page.getByTestId('drag-preview')).toBeVisible();

  await touch.release();

  await expect(page.getByTestId('drag-preview')).not.toBeAttached();
  await expect(getButton(sheet, 'Select')).toBeInViewport();
});

test('drags the selection onto a tile', async ({ page, launchApp, touch }) => {
  const phone = await launchApp({ grids: [WORK_GRID] });
  const sheet = await openShelf(page);
  await getButton(sheet, 'Select').tap();
  await sheet.getByRole('checkbox', { name: 'a.pdf' }).tap();
  await sheet.getByRole('checkbox', { name: 'c.pdf' }).tap();

  await touch.drag(
    sheet.getByText('a.pdf'),
    page.getByTestId('tile-Receipts'),
    { isLongPress: true }
  );

  await expect
    .poll(() => listPaths(phone, 'shared'))
    .toEqual(['Documents/Receipts/a.pdf', 'Documents/Receipts/c.pdf']);
});

test('sends the selection to a tile by taps', async ({ page, launchApp }) => {
  const phone = await launchApp({ grids: [WORK_GRID] });
  const sheet = await openShelf(page);
  await getButton(sheet, 'Select').tap();
  await sheet.getByRole('checkbox', { name: 'b.pdf' }).tap();

  await getButton(sheet, 'Send to a tile').tap();
  await getButton(page, 'Receipts').tap();

  await expect
    .poll(() => listPaths(phone, 'shared'))
    .toEqual(['Documents/Receipts/b.pdf']);
});

test('keeps a shelf for each grid across a restart', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ grids: [WORK_GRID, { name: 'Home' }] });
  await switchGrid(page, 'Home');
  const sheet = await openShelf(page);
  await phone.chooseFiles(getButton(sheet, 'Stash files'), [
    createFile('lease.pdf'),
  ]);
  await expect(getShelfRows(page)).toHaveText([/lease\.pdf/]);

  await phone.restartApp();

  await expect(getShelfTile(page)).toContainText('3 items');
  await switchGrid(page, 'Home');
  await openShelf(page);
  await expect(getShelfRows(page)).toHaveText([/lease\.pdf/]);
});

test('restores items removed in a row with one Undo', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ grids: [WORK_GRID] });
  await openShelf(page);
  await getButton(page, 'Remove b.pdf').tap();
  await expect(getShelfRows(page)).toHaveCount(2);
  await getButton(page, 'Remove a.pdf').tap();
  await expect(page.getByTestId('toast')).toContainText('2 items removed');

  await getButton(page, 'Undo').tap();

  await expect(getShelfRows(page)).toHaveText([/c\.pdf/, /b\.pdf/, /a\.pdf/]);
  expect(String(await phone.readFile('b.pdf'))).toBe('Contents of b.pdf');
});

test('deletes the shelf’s files once Clear all is confirmed', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ grids: [WORK_GRID] });
  const sheet = await openShelf(page);
  await getButton(sheet, 'Clear all').tap();
  await expect(page.getByText('Its 3 items will be deleted')).toBeVisible();
  expect(await phone.listFiles('documents')).toHaveLength(3);

  await getButton(page, 'Clear shelf').tap();

  await expect(sheet.getByText('Nothing stashed')).toBeVisible();
  await expect.poll(() => listPaths(phone, 'documents')).toEqual([]);
});

test('moves the selection to the shelf of another grid', async ({
  page,
  launchApp,
}) => {
  await launchApp({ grids: [WORK_GRID, { name: 'Home' }] });
  const sheet = await openShelf(page);
  await getButton(sheet, 'Select').tap();
  await getButton(sheet, 'Select all').tap();
  await sheet.getByRole('checkbox', { name: 'b.pdf' }).tap();

  await getButton(sheet, 'Move to another grid').tap();
  await getButton(page, /^Home/).tap();

  await expect(getShelfRows(page)).toHaveText([/b\.pdf/]);
  await closeShelf(page);
  await switchGrid(page, 'Home');
  await openShelf(page);
  await expect(getShelfRows(page)).toHaveText([/c\.pdf/, /a\.pdf/]);
});

test('shares a shelf item', async ({ page, launchApp }) => {
  const phone = await launchApp({ grids: [WORK_GRID] });
  await openShelf(page);

  await getButton(page, 'Share b.pdf').tap();

  await expect(phone.shareSheet).toContainText('b.pdf');
});

test('previews a photo', async ({ page, launchApp }) => {
  await launchApp({ grids: [{ shelf: [await createPhoto('ridge.jpg')] }] });
  await openShelf(page);

  await getButton(page, /^ridge\.jpg/).tap();

  await expect(page.getByRole('img', { name: 'ridge.jpg' })).toBeVisible();
});

test('opens a shelf link from its preview', async ({ page, launchApp }) => {
  const url = 'https://example.org/a';
  const phone = await launchApp({ grids: [{ shelf: [url] }] });
  await openShelf(page);
  await getButton(page, /^https/).tap();

  await getButton(page, 'Open').tap();

  await expect
    .poll(async () => (await phone.getState()).launches)
    .toEqual([{ kind: 'url', target: url }]);
});

test('scrolls a long shelf with a swipe on its rows', async ({
  page,
  launchApp,
  touch,
}) => {
  const shelf = Array.from({ length: 12 }, (_, index) => `Note ${index + 1}`);
  await launchApp({ grids: [{ shelf }] });
  const sheet = await openShelf(page);

  await touch.swipe(sheet.getByText('Note 8'), sheet.getByText('Note 12'));

  await expect(sheet.getByText('Note 12')).not.toBeInViewport();
});

test('unmounts rows while it pages to the end of a long shelf', async ({
  page,
  launchApp,
}) => {
  test.slow();
  const shelf = Array.from({ length: 120 }, (_, index) => `Note ${index + 1}`);
  await launchApp({ grids: [{ shelf }] });
  const sheet = await openShelf(page);

  await expect(async () => {
    await getShelfRows(page).last().scrollIntoViewIfNeeded();
    expect(await sheet.getByText('Note 1', { exact: true }).count()).toBe(1);
  }).toPass({ intervals: [100] });

  await expect.poll(() => getShelfRows(page).count()).toBeLessThan(60);
});
