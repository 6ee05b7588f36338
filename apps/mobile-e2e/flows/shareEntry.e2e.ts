import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import {
  closeShelf,
  getShareEntry,
  getShelfRows,
  getShelfTile,
  openShelf,
  switchGrid,
} from '../support/shelf';
import { createFile } from '../support/testFiles';

const PDF_FILES = ['a.pdf', 'b.pdf', 'c.pdf'].map((name) => createFile(name));
const WORK_GRID = {
  name: 'Work',
  tiles: [
    { directory: 'Documents/Receipts' },
    { label: 'Small', steps: ['resizeImage'] },
  ],
};

const expectFilesCopied = (phone) =>
  expect.poll(() => phone.listFiles('shared')).toHaveLength(PDF_FILES.length);

test('acceptance 4: PDFs shared to one grid’s shelf stay off the other’s', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({
    entitlement: 'trial',
    grids: [{ name: 'Grid A' }, { name: 'Grid B' }],
  });

  await phone.sendShare(PDF_FILES);
  await expect(
    page.getByRole('heading', { name: 'Send 3 items to…' })
  ).toBeVisible();
  await getButton(getShareEntry(page), 'Shelf').tap();
  await switchGrid(page, 'Grid B');

  await expect(await openShelf(page)).toContainText('Nothing stashed');
  await closeShelf(page);
  await switchGrid(page, 'Grid A');
  await openShelf(page);
  await expect(getShelfRows(page)).toHaveText([/c\.pdf/, /b\.pdf/, /a\.pdf/]);
});

test('runs a tile on a share that started the app', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ entitlement: 'active', grids: [WORK_GRID] });

  await phone.restartApp({ sharedItems: PDF_FILES });
  await getButton(getShareEntry(page), 'Receipts').tap();

  await expectFilesCopied(phone);
});

test('sends a share to a tile of another grid', async ({ page, launchApp }) => {
  const emptyGrids = Array.from({ length: 19 }, () => ({}));
  const phone = await launchApp({
    entitlement: 'active',
    grids: [...emptyGrids, WORK_GRID],
  });
  await phone.sendShare(PDF_FILES);

  await getShareEntry(page).getByRole('radio', { name: 'Work' }).tap();
  await getButton(getShareEntry(page), 'Receipts').tap();

  await expectFilesCopied(phone);
});

test('returns to the screen that a share arrived over', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ entitlement: 'active', grids: [WORK_GRID] });
  await getButton(page, 'Settings').tap();

  await phone.sendShare(PDF_FILES);
  await getButton(getShareEntry(page), 'Receipts').tap();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('keeps the items of a locked share entry until the user has subscribed', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ grids: [WORK_GRID] });
  await phone.sendShare(PDF_FILES);
  await expect(getShareEntry(page)).toContainText('needs Pro');

  await getButton(getShareEntry(page), 'Receipts').tap();
  await getButton(page, 'Start free trial').tap();

  await expect(getShareEntry(page)).not.toContainText('needs Pro');
  expect(await phone.listFiles('shared')).toEqual([]);
  await getButton(getShareEntry(page), 'Receipts').tap();
  await expectFilesCopied(phone);
});

test('deletes its temporary copies when the share entry is closed', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ entitlement: 'active' });
  await phone.sendShare(PDF_FILES);
  expect(await phone.listFiles('cache')).toHaveLength(PDF_FILES.length);

  await getButton(getShareEntry(page), 'Close').tap();

  await expect(getShelfTile(page)).toContainText('Nothing stashed');
  await expect.poll(() => phone.listFiles('cache')).toEqual([]);
});
