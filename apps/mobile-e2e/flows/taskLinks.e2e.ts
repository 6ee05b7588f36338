import type { Page } from '@playwright/test';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';

import { expect, test } from '../support/fixtures';
import type { LaunchOptions } from '../support/launchApp';
import type { Phone } from '../support/phone';
import { sendToNearbyDevice } from '../support/sentShares';
import { createPhoto, type TestFile } from '../support/testFiles';

const LINK_GRID: LaunchOptions = {
  grids: [
    {
      tiles: [
        { steps: ['shortenUrl'] },
        { steps: ['imageHost'] },
        { steps: ['zip'] },
      ],
    },
  ],
};
const LONG_URL = 'https://example.org/a';

/** Runs a tile with Task Status open, and returns the links that it made. */
async function createLinks(
  page: Page,
  phone: Phone,
  tileLabel: string,
  items: (TestFile | string)[]
) {
  await page.getByRole('button', { name: 'Tasks' }).tap();
  await phone.submitItems(tileLabel, items);
  await expect.poll(phone.readClipboard).toMatch(/^http/);
  return (await phone.readClipboard()).split('\n');
}

/** Returns the text of a dark-on-light QR code that is on the screen. */
async function scanQrCode(page: Page) {
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return decodeQrCode(new Uint8ClampedArray(data), info.width, info.height, {
    inversionAttempts: 'dontInvert',
  })?.data;
}

test('a task’s links are copied as Markdown, in order', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp(LINK_GRID);
  const urls = await createLinks(page, phone, 'Image link', [
    await createPhoto('beach [1].jpg'),
    await createPhoto('ridge.jpg'),
  ]);

  await page.getByRole('button', { name: /^Link options/ }).tap();
  await page.getByRole('button', { name: 'Copy as Markdown' }).tap();

  await expect
    .poll(phone.readClipboard)
    .toBe(`![beach \\[1\\].jpg](${urls[0]})\n![ridge.jpg](${urls[1]})`);
});

test('a hosted image is copied as escaped HTML', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp(LINK_GRID);
  const [url] = await createLinks(page, phone, 'Image link', [
    await createPhoto('sun & sea.jpg'),
  ]);

  await page.getByRole('button', { name: /^Link options/ }).tap();
  await page.getByRole('button', { name: 'Copy as HTML' }).tap();

  await expect
    .poll(phone.readClipboard)
    .toBe(`<img src="${url}" alt="sun &amp; sea.jpg">`);
});

test('a link is sent through the share sheet', async ({ page, launchApp }) => {
  const phone = await launchApp(LINK_GRID);
  const [url] = await createLinks(page, phone, 'Shorten link', [LONG_URL]);

  await page.getByRole('button', { name: /^Link options/ }).tap();
  await page.getByRole('button', { name: 'Share', exact: true }).tap();

  expect(await sendToNearbyDevice(phone)).toMatchObject({ text: url });
});

test('a task’s output file is sent through the share sheet', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp(LINK_GRID);
  await page.getByRole('button', { name: 'Tasks' }).tap();
  await phone.submitItems('Zip', [await createPhoto('beach.jpg')]);

  await page.getByRole('button', { name: 'Share the results of Zip' }).tap();

  expect(await sendToNearbyDevice(phone)).toMatchObject({
    files: [{ mimeType: 'application/zip' }],
  });
});

test('a link opens in the browser', async ({ page, launchApp }) => {
  const phone = await launchApp(LINK_GRID);
  const [url] = await createLinks(page, phone, 'Shorten link', [LONG_URL]);

  await page.getByRole('button', { name: /^Link options/ }).tap();
  await page.getByRole('button', { name: 'Open in the browser' }).tap();

  await expect
    .poll(async () => (await phone.getState()).launches)
    .toMatchObject([{ target: url }]);
});

test('a link’s QR code decodes to the link in the dark theme', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({
    ...LINK_GRID,
    settings: { appearance: 'dark' },
  });
  const [url] = await createLinks(page, phone, 'Shorten link', [LONG_URL]);

  await page.getByRole('button', { name: 'Show QR code' }).tap();

  await expect.poll(() => scanQrCode(page)).toBe(url);
});

test('search finds a past task by its file name', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp(LINK_GRID);
  await createLinks(page, phone, 'Image link', [
    await createPhoto('beach.jpg'),
  ]);
  await phone.submitItems('Shorten link', [LONG_URL]);
  await phone.waitUntilIdle();
  await expect(page.getByTestId('task')).toHaveCount(2);

  await page.getByRole('searchbox').fill('BEACH');

  await expect(page.getByTestId('task')).toHaveText([/beach\.jpg/]);
});

test('a deleted short link is no longer served', async ({
  page,
  launchApp,
  request,
}) => {
  const phone = await launchApp(LINK_GRID);
  const [url] = await createLinks(page, phone, 'Shorten link', [LONG_URL]);
  const fetchStatus = async () =>
    (await request.get(url, { maxRedirects: 0 })).status();
  expect(await fetchStatus()).toBe(302);

  await page.getByRole('button', { name: /^Link options/ }).tap();
  await page.getByRole('button', { name: 'Delete short link' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByTestId('task')).toContainText(`Deleted: ${url}`);
  expect(await fetchStatus()).toBe(404);
});

test('of two hosted images, only the deleted one is no longer served', async ({
  page,
  launchApp,
  request,
}) => {
  const phone = await launchApp(LINK_GRID);
  const [beachUrl, ridgeUrl] = await createLinks(page, phone, 'Image link', [
    await createPhoto('beach.jpg'),
    await createPhoto('ridge.jpg'),
  ]);

  await page.getByRole('button', { name: /beach\.jpg/ }).tap();
  await page.getByRole('button', { name: 'Delete hosted image' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();

  await expect(page.getByTestId('task')).toContainText(`Deleted: ${beachUrl}`);
  expect((await request.get(beachUrl)).status()).toBe(404);
  expect((await request.get(ridgeUrl)).status()).toBe(200);
});

test('Clear finished keeps the tasks whose links can still be deleted', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp(LINK_GRID);
  await createLinks(page, phone, 'Shorten link', [LONG_URL]);
  await phone.submitItems('Zip', [await createPhoto('beach.jpg')]);
  await phone.waitUntilIdle();
  await expect(page.getByTestId('task')).toHaveCount(2);

  await page.getByRole('button', { name: 'Clear finished' }).tap();
  await expect(page.getByText(/you can no longer delete it/)).toBeVisible();
  await page.getByRole('button', { name: 'Clear the other tasks' }).tap();

  await expect(page.getByTestId('task')).toHaveText([/^Shorten link/]);
});
