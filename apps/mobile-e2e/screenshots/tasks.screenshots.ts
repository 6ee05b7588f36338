import { expect, test } from '../support/fixtures';
import { createLocalDestinations } from '../support/localDestinations';
import { getServers } from '../support/servers';
import { createFile, createPhoto } from '../support/testFiles';

test('Task Status', async ({ page, launchApp, captureScreen }) => {
  const { s3 } = await createLocalDestinations();
  const phone = await launchApp({
    apiUrl: getServers().httpsApiUrl,
    entitlement: 'active',
    settings: { parallelTasks: 1 },
    destinations: [s3],
    grids: [
      {
        tiles: [
          { directory: 'Receipts', iconColor: '#F03E3E', iconEmoji: '🧾' },
          { steps: ['convertImage'] },
          { steps: ['shortenUrl'] },
          { steps: ['imageHost'] },
          { steps: ['cloudUpload'] },
        ],
      },
    ],
  });
  await page.getByRole('button', { name: 'Tasks' }).tap();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await captureScreen('tasks-empty');

  const photo = await createPhoto('beach.jpg');
  await phone.revokeGrant((await phone.addDirectory('Receipts')).uri);
  await phone.submitItems('To PNG', [photo, createFile('notes.txt')]);
  await phone.submitItems('Shorten link', ['https://example.org/a']);
  await phone.submitItems('Receipts', [
    createFile('INV-204.pdf'),
    createFile('INV-205.pdf'),
  ]);
  await phone.waitUntilIdle();
  await expect(page.getByTestId('toast')).toBeHidden();

  await phone.setState({ isOnline: false, uploadSpeed: 'stalled' });
  await phone.submitItems('Team bucket', [photo]);
  await phone.submitItems('Image link', [photo]);
  await captureScreen('tasks-offline');

  await phone.setState({ isOnline: true });
  await expect(
    page.getByRole('progressbar', { name: 'Team bucket' })
  ).toHaveAttribute('aria-valuenow', '50');
  await captureScreen('tasks');

  await page.getByRole('button', { name: 'Show QR code' }).tap();
  await expect(page.getByRole('img', { name: /^QR code/ })).toBeInViewport();
  await captureScreen('tasks-qr-code');

  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('searchbox').fill('invoice');
  await expect(page.getByText('No matching tasks')).toBeVisible();
  await captureScreen('tasks-no-matches');
});

test('Task Status with many links', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  const label = 'Фотографии для блога ブログ用の写真';
  const phone = await launchApp({
    apiUrl: getServers().httpsApiUrl,
    grids: [{ tiles: [{ label, steps: ['imageHost'] }] }],
  });
  const names = [
    'Ridge at dawn.jpg',
    '富士山の日の出 seen from the fifth station in late September.jpg',
    'Harbour.jpg',
    'Cover draft.png',
  ];
  const photos = await Promise.all(names.map((name) => createPhoto(name)));
  await phone.submitItems(label, [...photos, createFile('notes.txt')]);
  await page.getByRole('button', { name: 'Tasks', exact: true }).tap();
  await phone.waitUntilIdle();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen('tasks-links');

  await page.getByRole('button', { name: 'Clear finished' }).tap();
  await expect(page.getByText('Clear all')).toBeInViewport();
  await captureScreen('tasks-clear');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await page.getByRole('button', { name: 'Show all 5 items' }).tap();
  await expect(page.getByText(/^Skipped notes/)).toBeInViewport();
  await captureScreen('tasks-items');

  await page.getByRole('button', { name: /Cover draft/ }).tap();
  await expect(page.getByText('Delete hosted image')).toBeInViewport();
  await captureScreen('tasks-link-menu');

  await page.getByRole('button', { name: 'Delete hosted image' }).tap();
  await expect(page.getByText('Delete this hosted image?')).toBeInViewport();
  await captureScreen('tasks-delete-link');
});
