import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { createFile, createPhoto } from '../support/testFiles';
import { createInputPhotos, createWorkSetup } from './workSetup';

async function submitUploads(phone) {
  const photo = await createPhoto('Harbour.jpg');
  const labels = ['Image link', 'Team bucket', 'Home server', 'Team bucket'];
  for (const label of labels) await phone.submitItems(label, [photo]);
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
  await launchApp(await createWorkSetup());
  await expect(getButton(page, 'Shelf, 5 items')).toBeVisible();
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
  const phone = await launchApp(await createWorkSetup());
  await phone.chooseFiles(getButton(page, 'Photos'), await createInputPhotos());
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

test('running tasks', async ({ page, launchApp, captureScreen }) => {
  const phone = await launchApp(
    await createWorkSetup({ uploadSpeed: 'stalled' })
  );
  await submitUploads(phone);
  await expect(getButton(page, /^3 running, 1 queued, 3[78]%/)).toBeVisible();
  await captureScreen('grid-running');
});

test('offline, without notifications', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  const phone = await launchApp(
    await createWorkSetup({ notificationPermission: 'denied' })
  );
  await phone.setState({ isOnline: false });
  await submitUploads(phone);
  await expect(page.getByText('4 queued')).toBeVisible();
  await captureScreen('grid-offline');
});

test('expired subscription', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ ...(await createWorkSetup()), entitlement: 'expired' });
  await expect(getButton(page, 'Zip, Locked')).toBeVisible();
  await captureScreen('grid-locked');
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

test('landscape', async ({ page, launchApp, touch, captureScreen }) => {
  await launchApp(await createWorkSetup());
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(getButton(page, 'Shelf, 5 items')).toBeVisible();
  await captureScreen('grid-landscape', { keepsViewport: true });

  await touch.longPress(getButton(page, 'Receipts'));
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen('grid-editing-landscape', { keepsViewport: true });
});
