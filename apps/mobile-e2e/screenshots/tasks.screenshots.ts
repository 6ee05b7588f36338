import { expect, test } from '../support/fixtures';
import { createLocalDestinations } from '../support/localDestinations';
import { getServers } from '../support/servers';
import { createFile, createPhoto } from '../support/testFiles';

const createLargeFile = (name, megabyteCount) =>
  createFile(name, new Uint8Array(Math.round(megabyteCount * 1024 ** 2)));

test('Task Status', async ({ page, launchApp, captureScreen }) => {
  const { s3, sftp } = await createLocalDestinations();
  const phone = await launchApp({
    apiUrl: getServers().httpsApiUrl,
    entitlement: 'active',
    settings: { parallelTasks: 2 },
    destinations: [s3, sftp],
    grids: [
      {
        tiles: [
          'convertImage',
          'shortenUrl',
          'imageHost',
          'cloudUpload',
          'sftpUpload',
        ].map((type) => ({ steps: [type] })),
      },
    ],
  });
  await page.getByRole('button', { name: 'Tasks' }).tap();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await captureScreen('tasks-empty');

  const photo = await createPhoto('beach.jpg');
  await phone.submitItems('To PNG', [photo, createFile('notes.txt')]);
  await phone.waitUntilIdle();
  await phone.submitItems('Shorten link', ['https://example.org/blog/launch']);
  await phone.waitUntilIdle();
  await page.getByRole('button', { name: 'Show QR code' }).tap();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen('tasks-qr-code');

  await page.getByRole('button', { name: 'Close' }).tap();
  await phone.setState({ isOnline: false, uploadSpeed: 'stalled' });
  await phone.submitItems('Team bucket', [
    createLargeFile('Launch.mp4', 4.8),
    createLargeFile('Poster.pdf', 1.9),
    createLargeFile('Brief.pdf', 0.7),
  ]);
  await phone.submitItems('Home server', [createLargeFile('site.zip', 3.2)]);
  await phone.submitItems('Image link', [photo]);
  await captureScreen('tasks-offline');

  await phone.setState({ isOnline: true });
  await expect(page.getByText('2.4 of 7.4 MB')).toBeVisible();
  await expect(page.getByText('1.6 of 3.2 MB')).toBeVisible();
  await captureScreen('tasks');

  await page.getByRole('searchbox').fill('invoice');
  await expect(page.getByText('No matching tasks')).toBeVisible();
  await captureScreen('tasks-no-matches');
});

test('Task Status with failures', async ({
  page,
  launchApp,
  captureScreen,
  stubServer,
}) => {
  await stubServer.setFault({
    mode: 'refuse',
    status: 422,
    code: 'authentication_failed',
    message: 'The server refused this user name or password.',
  });
  const { sftp } = await createLocalDestinations();
  const phone = await launchApp({
    apiUrl: stubServer.url,
    entitlement: 'active',
    destinations: [sftp],
    grids: [
      {
        tiles: [
          { directory: 'Receipts', iconColor: '#F03E3E', iconEmoji: '🧾' },
          { steps: ['sftpUpload'] },
          { steps: ['shortenUrl'] },
        ],
      },
    ],
  });
  const invoices = [204, 205, 206, 207, 208].map((number) =>
    createFile(`INV-${number}.pdf`)
  );
  await page.getByRole('button', { name: 'Tasks' }).tap();
  await phone.submitItems('Home server', invoices);
  await phone.waitUntilIdle();
  await phone.revokeGrant((await phone.addDirectory('Receipts')).uri);
  await phone.submitItems('Receipts', invoices.slice(0, 2));
  await phone.waitUntilIdle();
  await expect(page.getByTestId('toast')).toBeHidden();

  await stubServer.setFault({ mode: 'delay', delayMs: 60_000 });
  await phone.submitItems('Shorten link', ['https://example.org/a']);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('tasks-failed');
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
