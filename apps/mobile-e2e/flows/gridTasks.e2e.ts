import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import type { Phone } from '../support/phone';
import { getServers, HTTPS_BASE_URL } from '../support/servers';
import { createPhoto } from '../support/testFiles';
import type { Touch } from '../support/touch';

const grids = [
  {
    name: 'Work',
    tiles: [{ steps: ['imageHost'] }, { steps: ['shortenUrl'] }],
  },
];

async function dropPhotoOnImageHost(page: Page, phone: Phone, touch: Touch) {
  await phone.chooseFiles(getButton(page, 'Photos'), [
    await createPhoto('ridge.jpg'),
  ]);
  await touch.drag(
    page.getByTestId('input-bar'),
    getButton(page, 'Image link')
  );
  await expect(page.getByTestId('input-bar')).toBeHidden();
}

test('acceptance 8: shortening selected text copies a short https link', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ apiUrl: getServers().httpsApiUrl });

  await phone.requestShorten('https://example.org/a');

  await expect(page.getByTestId('toast')).toContainText('Link copied');
  const shortUrl = await phone.readClipboard();
  expect(shortUrl).toMatch(/^https:\/\/[^/]+\/\w+$/);
  expect(new URL(shortUrl).origin).toBe(HTTPS_BASE_URL);
});

test('acceptance 9: an image dropped offline is queued, then hosted once online', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp({ grids, device: { isOnline: false } });

  await dropPhotoOnImageHost(page, phone, touch);
  await expect(
    getButton(page, '1 queued, Waiting for a connection')
  ).toBeVisible();
  await phone.setState({ isOnline: true });

  await expect(page.getByTestId('toast')).toContainText('Link copied');
  await expect(page.getByTestId('task-strip')).toBeHidden();
  expect(await phone.readClipboard()).toContain(getServers().apiUrl);
});

test('acceptance 10: three of four uploads run, and the notification sums their progress', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({
    grids,
    settings: { parallelTasks: 3 },
    device: { uploadSpeed: 'stalled', notificationPermission: 'granted' },
  });
  const photo = await createPhoto('ridge.jpg');

  for (let dropCount = 0; dropCount < 4; dropCount += 1) {
    await phone.dropFromOtherApp(getButton(page, 'Image link'), [photo]);
  }

  // Three uploads are held at 50% and the fourth has not started.
  await expect(getButton(page, /^3 running, 1 queued, 3[78]%/)).toBeVisible();
  await expect
    .poll(async () => (await phone.getState()).progressNotification)
    .toMatchObject({
      title: '3 running, 1 queued',
      body: expect.stringMatching(/^3[78]%/),
    });
});

test('a short link redirects to the pasted address', async ({
  page,
  launchApp,
  request,
}) => {
  const url = 'https://example.org/p?draft&next=a%2Fb#top';
  const phone = await launchApp({ grids, device: { clipboardText: url } });

  await getButton(page, 'Paste').tap();
  await expect(page.getByTestId('input-bar')).toContainText(url);
  await getButton(page, 'Shorten link').tap();

  await expect(page.getByTestId('toast')).toContainText('Link copied');
  const response = await request.get(await phone.readClipboard(), {
    maxRedirects: 0,
  });
  expect(response.headers().location).toBe(url);
});

test('a photo chosen after tapping the tile is hosted and downloads', async ({
  page,
  launchApp,
  request,
}) => {
  const phone = await launchApp({ grids });
  const photo = await createPhoto('ridge.png', { width: 640, height: 480 });

  await getButton(page, 'Image link').tap();
  const sheet = page.getByRole('dialog', { name: 'Image link' });
  await phone.chooseFiles(sheet.getByRole('button', { name: /^Photos/ }), [
    photo,
  ]);

  await expect(page.getByTestId('toast')).toContainText('Link copied');
  const response = await request.get(await phone.readClipboard());
  expect(await sharp(await response.body()).metadata()).toMatchObject({
    format: 'png',
    width: 640,
    height: 480,
  });
});

test('with notifications denied, the strip shows progress and the hint appears once', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp({
    grids,
    device: { uploadSpeed: 'stalled', permissionAnswer: 'denied' },
  });
  const hint = page.getByText(/^Notifications are off/);

  await dropPhotoOnImageHost(page, phone, touch);
  await expect(hint).toBeVisible();
  await getButton(page, 'Dismiss').tap();
  await dropPhotoOnImageHost(page, phone, touch);

  await expect(page.getByTestId('task-strip')).toContainText('2 running');
  await expect(hint).toBeHidden();
  expect((await phone.getState()).progressNotification).toBeNull();
});

test('an upload interrupted by a restart resumes', async ({
  page,
  launchApp,
  touch,
  request,
}) => {
  const phone = await launchApp({ grids, device: { uploadSpeed: 'stalled' } });
  await dropPhotoOnImageHost(page, phone, touch);
  await expect(page.getByTestId('task-strip')).toContainText('50%');

  await phone.restartApp();
  await expect(page.getByTestId('task-strip')).toContainText('1 running');
  await phone.setState({ uploadSpeed: 'normal' });

  await expect(page.getByTestId('toast')).toContainText('Link copied');
  await expect(await request.get(await phone.readClipboard())).toBeOK();
});
