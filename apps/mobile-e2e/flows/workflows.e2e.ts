import sharp from 'sharp';

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { createLocalDestinations } from '../support/localDestinations';
import { readZipTexts, sendToNearbyDevice } from '../support/sentShares';
import { getServers } from '../support/servers';
import { getShareEntry, openShelf } from '../support/shelf';
import { createFile, createPhoto } from '../support/testFiles';

/** Returns a function that reads how many touches the page has had since. */
async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('touchstart', () => (state.tapCount += 1), true);
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test('workflow: six photos become six Markdown links to resized WebP images in 1 tap', async ({
  page,
  launchApp,
  request,
}) => {
  const steps = [
    { type: 'resizeImage', preset: '800 × 600' },
    { type: 'convertImage', format: 'webp' },
    'imageHost',
  ];
  const phone = await launchApp({
    entitlement: 'trial',
    grids: [{ tiles: [{ label: 'Post', linkFormat: 'markdown', steps }] }],
  });
  // Each photo has its own height, which identifies it in the output.
  const heights = [1200, 200, 1000, 400, 800, 600];
  await phone.sendShare(
    await Promise.all(
      heights.map((height) =>
        createPhoto(`photo${height}.jpg`, { width: 1600, height })
      )
    )
  );
  const readTapCount = await startTapCounter(page);

  await getButton(getShareEntry(page), 'Post').tap();

  await expect(page.getByTestId('toast')).toContainText('6 links copied');
  expect(await readTapCount()).toBe(1);
  const images = [];
  for (const line of (await phone.readClipboard()).split('\n')) {
    const [, url] = /^!\[.+\]\((\S+)\)$/.exec(line);
    images.push(await sharp(await (await request.get(url)).body()).metadata());
  }
  expect(images).toMatchObject(
    heights.map((height) => ({
      format: 'webp',
      width: 800,
      height: height / 2,
    }))
  );
});

test('workflow: a screenshot goes to an S3 bucket and gets a short link in 1 tap', async ({
  page,
  launchApp,
  request,
}) => {
  const destinations = await createLocalDestinations();
  const steps = [
    { type: 'cloudUpload', destination: 'Team bucket' },
    'shortenUrl',
  ];
  const phone = await launchApp({
    entitlement: 'active',
    destinations: [destinations.s3],
    grids: [{ tiles: [{ label: 'Publish', steps }] }],
  });
  const screenshot = await createPhoto('Screenshot.png');
  await phone.sendShare([screenshot]);
  const readTapCount = await startTapCounter(page);

  await getButton(getShareEntry(page), 'Publish').tap();

  await expect(page.getByTestId('toast')).toContainText('Link copied');
  expect(await readTapCount()).toBe(1);
  const shortLink = await phone.readClipboard();
  const response = await request.get(shortLink);
  expect(new URL(shortLink).origin).toBe(getServers().apiUrl);
  expect(await response.body()).toEqual(Buffer.from(screenshot.content));
  expect(await destinations.listUploads('s3')).toEqual(['Screenshot.png']);
});

test('workflow: a receipt is renamed into this month’s subdirectory in 1 tap', async ({
  page,
  launchApp,
}) => {
  const step = {
    type: 'move',
    directory: 'Documents/Receipts',
    nameTemplate: '{year}/{month}/{date} {name}',
  };
  await page.clock.setSystemTime(new Date(2030, 2, 14, 12));
  const phone = await launchApp({
    grids: [{ tiles: [{ label: 'Receipts', steps: [step] }] }],
  });
  await phone.chooseFiles(getButton(page, 'Files'), [createFile('taxi.pdf')]);
  await expect(page.getByTestId('input-bar')).toBeVisible();
  const readTapCount = await startTapCounter(page);

  await getButton(page, 'Receipts').tap();

  await expect
    .poll(() => phone.listFiles('shared'))
    .toMatchObject([
      { path: 'Documents/Receipts/2030/03/2030-03-14 taxi.pdf' },
    ]);
  expect(await readTapCount()).toBe(1);
  expect(String(await phone.readFile('2030-03-14 taxi.pdf'))).toBe(
    'Contents of taxi.pdf'
  );
});

test('workflow: five shelf items reach a nearby device as one zip in 4 taps', async ({
  page,
  launchApp,
}) => {
  const entries = [1, 2, 3, 4, 5].map((number) => [
    `page ${number}.pdf`,
    `Page ${number}`,
  ]);
  const phone = await launchApp({
    grids: [
      {
        shelf: entries.map(([name, text]) => createFile(name, text)),
        tiles: [{ label: 'Zip and send', steps: ['zip', 'nearbyShare'] }],
      },
    ],
  });
  const readTapCount = await startTapCounter(page);

  await getButton(await openShelf(page), 'Send all to a tile').tap();
  await getButton(page, 'Zip and send').tap();
  const { files } = await sendToNearbyDevice(phone);

  // The fourth tap chooses the device in the system's share sheet.
  expect(await readTapCount()).toBe(4);
  expect(files).toHaveLength(1);
  expect(readZipTexts(files[0].content)).toEqual(Object.fromEntries(entries));
});
