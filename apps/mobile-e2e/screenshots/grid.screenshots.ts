import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { createLocalDestinations } from '../support/localDestinations';
import { createFile, createPhoto } from '../support/testFiles';

const WORK_TILES = [
  { directory: 'Documents/Receipts', iconEmoji: '🧾', iconColor: '#F03E3E' },
  {
    directory: 'Documents/Clients',
    iconSymbol: 'briefcase',
    iconColor: '#1C7ED6',
  },
  { directory: 'Pictures/Trips', iconEmoji: '🌴', iconColor: '#F59F00' },
  { directory: 'Inbox', iconSymbol: 'download', iconColor: '#049B8F' },
  { steps: ['shortenUrl'] },
  { steps: [{ type: 'resizeImage', preset: '800 × 600' }] },
  { label: 'To PNG', steps: [{ type: 'convertImage', format: 'png' }] },
  { steps: ['imageHost'] },
  { steps: ['nearbyShare'] },
  { steps: [{ type: 'cloudUpload', destination: 'Team bucket' }] },
  { steps: [{ type: 'sftpUpload', destination: 'Home server' }] },
  { steps: ['zip'] },
  { app: 'Mail' },
  { app: 'Notes' },
];

function createPhotos() {
  return Promise.all(
    ['Ridge at dawn.jpg', 'Cover draft.jpg', 'Dunes.jpg'].map((name, index) =>
      createPhoto(name, { hue: 200 + 80 * index })
    )
  );
}

async function createWorkSeed() {
  const { s3, sftp } = await createLocalDestinations();
  const [ridge, cover] = await createPhotos();
  const shelf = [
    createFile('Notes.txt'),
    ridge,
    createFile('Invoice 0142.pdf'),
    cover,
  ];
  return {
    entitlement: 'trial',
    device: { notificationPermission: 'granted' },
    destinations: [s3, sftp],
    grids: [
      { name: 'Work', tiles: WORK_TILES, shelf },
      { name: 'Home' },
      { name: 'Study' },
    ],
  };
}

test('empty grid', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await expect(page.getByText(/^This grid is empty/)).toBeVisible();
  await captureScreen('grid-empty');
});

test('grid, its sheets and edit mode', async ({
  page,
  launchApp,
  touch,
  captureScreen,
}) => {
  await launchApp(await createWorkSeed());
  await expect(getButton(page, 'Shelf, 4 items')).toBeVisible();
  await captureScreen('grid');

  await getButton(page, 'Work, switch grid').tap();
  await captureScreen('grid-menu');

  await getButton(page, 'Edit tiles').tap();
  await captureScreen('grid-editing');

  await touch.pressDown(getButton(page, 'Zip'), { isLongPress: true });
  await touch.moveTo(page.getByTestId('tile-800 × 600'));
  await captureScreen('grid-reordering', { keepsViewport: true });
  await touch.release();

  await getButton(page, 'Done').tap();
  await getButton(page, 'Nearby').tap();
  await captureScreen('grid-choose-items');
});

test('input items', async ({ page, launchApp, touch, captureScreen }) => {
  const phone = await launchApp(await createWorkSeed());
  await phone.chooseFiles(getButton(page, 'Photos'), await createPhotos());
  await expect(page.getByTestId('input-bar')).toBeVisible();
  await captureScreen('grid-input');

  await touch.pressDown(page.getByTestId('input-bar'));
  await touch.moveTo(getButton(page, '800 × 600'));
  await expect(page.getByText('Release to resize')).toBeVisible();
  await captureScreen('grid-dragging', { keepsViewport: true });
  await touch.moveTo({ x: 200, y: 20 });
  await touch.release();

  await getButton(page, /^Ready to drop/).tap();
  await captureScreen('grid-input-items');
});

test('tasks', async ({ page, launchApp, captureScreen }) => {
  const phone = await launchApp({
    ...(await createWorkSeed()),
    device: {
      uploadSpeed: 'stalled',
      notificationPermission: 'denied',
    },
  });
  await phone.setState({ isOnline: false });
  const [photo] = await createPhotos();
  for (const label of [
    'Image link',
    'Team bucket',
    'Home server',
    'Image link',
  ]) {
    await phone.submitItems(label, [photo]);
  }
  await expect(page.getByText('4 queued')).toBeVisible();
  await captureScreen('grid-offline');

  await getButton(page, 'Close').tap();
  await phone.setState({ isOnline: true });
  await expect(getButton(page, /^3 running, 1 queued, 3[78]%/)).toBeVisible();
  await captureScreen('grid-running');
});

test('tiles that need attention', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  const phone = await launchApp({
    device: { notificationPermission: 'granted' },
    grids: [
      {
        name: 'Quarterly reports and supplier invoices!',
        tiles: [
          { directory: 'Receipts', label: 'Reisekostenabrechnungen 2026' },
          {
            directory: 'Photos',
            label: '家族の写真とビデオのバックアップ',
            iconEmoji: '📷',
          },
          { directory: 'Scans', label: 'Счета и квитанции' },
          { directory: 'Forms', label: 'مستندات العمل' },
          { app: 'Mail' },
          { steps: [{ type: 'sftpUpload' }] },
          { steps: [{ type: 'move' }] },
          ...Array.from({ length: 33 }, () => ({ steps: ['zip'] })),
        ],
      },
      ...Array.from({ length: 11 }, (_, index) => ({
        name: `Project ${index}`,
      })),
    ],
  });
  await phone.setState({ isForeground: false });
  await phone.setAppInstalled('org.example.mail', false);
  await phone.setState({ isForeground: true });
  await phone.revokeGrant((await phone.addDirectory('Receipts')).uri);
  await phone.submitItems('Reisekostenabrechnungen 2026', [
    createFile('Taxi.pdf'),
  ]);
  await expect(page.getByText('1 task failed')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden({ timeout: 15_000 });
  await captureScreen('grid-attention');
});

test('landscape', async ({ page, launchApp, captureScreen }) => {
  await launchApp(await createWorkSeed());
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(getButton(page, 'Shelf, 4 items')).toBeVisible();
  await captureScreen('grid-landscape', { keepsViewport: true });
});
