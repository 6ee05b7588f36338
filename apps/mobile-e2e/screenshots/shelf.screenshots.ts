import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import {
  closeShelf,
  getFloatingShelf,
  getShareEntry,
  openShelf,
  switchGrid,
} from '../support/shelf';
import { createFile, createPhoto } from '../support/testFiles';

const LONG_NAME = 'Клиенты и подрядчики — 東京オフィスの請求書と領収書';
const TILES = [
  { directory: 'Documents/Receipts', iconColor: '#F03E3E', iconEmoji: '🧾' },
  {
    directory: 'Documents/Clients',
    iconColor: '#1C7ED6',
    iconSymbol: 'briefcase',
  },
  { directory: 'Pictures/Trips', iconColor: '#F59F00', iconEmoji: '🌴' },
  { app: 'Mail' },
  ...[
    'shortenUrl',
    'resizeImage',
    'convertImage',
    'imageHost',
    'nearbyShare',
    'zip',
  ].map((type) => ({ steps: [type] })),
];

const createPhotos = () =>
  Promise.all(
    ['Cover draft.png', 'Harbour.jpg', 'Ridge at dawn.jpg'].map((name, index) =>
      createPhoto(name, { width: 1600, height: 1200, hue: index * 110 })
    )
  );

async function createGrids() {
  const [cover, , ridge] = await createPhotos();
  const shelf = [
    'Gate 14, boarding at 9:40. Ask Priya for the hotel address.',
    cover,
    'https://example.org/reports/2026/annual-summary',
    createFile('Invoice 0142.pdf', new Uint8Array(217_000)),
    ridge,
  ];
  return [
    { name: 'Work', tiles: TILES, shelf },
    { name: 'Home' },
    { name: 'Study' },
  ];
}

test('shelf sheet', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ grids: await createGrids() });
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
  await launchApp({ grids: await createGrids() });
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
  const phone = await launchApp({ grids: await createGrids() });
  await phone.sendShare(await createPhotos());
  await expect(getShareEntry(page)).toContainText('needs Pro');
  await captureScreen('share-entry-locked');

  await phone.setEntitlement('trial');
  await expect(getShareEntry(page)).not.toContainText('needs Pro');
  await captureScreen('share-entry');

  await page.getByRole('radio', { name: 'Home' }).tap();
  await expect(getShareEntry(page)).toContainText('No tile in this grid');
  await captureScreen('share-entry-no-tiles');
});

test('long names', async ({ page, launchApp, captureScreen }) => {
  const grid = {
    name: LONG_NAME,
    tiles: TILES.map((tile) => ({ ...tile, label: LONG_NAME.slice(0, 30) })),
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
