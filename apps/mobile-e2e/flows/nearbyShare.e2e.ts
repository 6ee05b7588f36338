import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { readZipTexts, sendToNearbyDevice } from '../support/sentShares';
import { createFile } from '../support/testFiles';

const GRIDS = [{ tiles: [{ label: 'Nearby', steps: ['nearbyShare'] }] }];

test('sends several files in one share sheet', async ({ page, launchApp }) => {
  const phone = await launchApp({ grids: GRIDS });
  const files = [createFile('a.pdf'), createFile('report #1.pdf')];
  await phone.chooseFiles(getButton(page, 'Files'), files);
  await expect(page.getByTestId('input-bar')).toBeVisible();

  await getButton(page, 'Nearby').tap();

  expect(await sendToNearbyDevice(phone)).toMatchObject({ files });
});

test('sends a text', async ({ page, launchApp }) => {
  const text = 'Gate 14, boarding at 9:40';
  const phone = await launchApp({
    grids: GRIDS,
    device: { clipboardText: text },
  });
  await getButton(page, 'Paste').tap();
  await expect(page.getByTestId('input-bar')).toBeVisible();

  await getButton(page, 'Nearby').tap();

  expect(await sendToNearbyDevice(phone)).toMatchObject({ text, files: [] });
});

test('sends a directory as a zip file', async ({ page, launchApp }) => {
  const phone = await launchApp({ grids: GRIDS });
  await phone.addFile({
    ...createFile('plan.txt', 'Day 1'),
    directoryPath: 'Documents/Trip',
  });

  await getButton(page, 'Nearby').tap();
  await getButton(page.getByRole('dialog'), /folder/i).tap();
  await phone.pickDirectory('Documents/Trip');

  const { files } = await sendToNearbyDevice(phone);
  expect(files).toMatchObject([{ name: 'Trip.zip' }]);
  expect(readZipTexts(files[0].content)).toEqual({ 'Trip/plan.txt': 'Day 1' });
});
