import sharp from 'sharp';

import { expect, test } from '../support/fixtures';
import { createFile, createPhoto } from '../support/testFiles';

const decodePixels = (content: Uint8Array) =>
  sharp(content).ensureAlpha().raw().toBuffer();

test('acceptance 7: converting makes the PNG and reports the text file as skipped', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp();
  await page.getByRole('button', { name: 'Add to Grid' }).tap();
  await page.getByRole('button', { name: /^Convert images/ }).tap();
  await page.getByRole('radio', { name: 'PNG' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await phone.chooseFiles(page.getByRole('button', { name: 'Files' }), [
    await createPhoto('beach.jpg'),
    createFile('notes.txt'),
  ]);

  await touch.drag(
    page.getByTestId('input-bar'),
    page.getByRole('button', { name: 'To PNG' })
  );

  await page.getByRole('button', { name: 'Tasks', exact: true }).tap();
  await expect(page.getByTestId('task')).toContainText(
    'Skipped notes.txt: not an image'
  );
  expect(await phone.readImageMetadata('beach.png')).toMatchObject({
    format: 'png',
  });
});

test('a PNG converts to a TIFF with the same pixels', async ({
  page,
  launchApp,
}) => {
  const photo = await createPhoto('scan.png', { width: 320, height: 240 });
  const phone = await launchApp();
  await page.getByRole('button', { name: 'Add to Grid' }).tap();
  await page.getByRole('button', { name: /^Convert images/ }).tap();
  await page.getByRole('radio', { name: 'TIFF' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await phone.chooseFiles(page.getByRole('button', { name: 'Files' }), [photo]);

  await page.getByRole('button', { name: 'To TIFF' }).tap();

  await expect(page.getByTestId('toast')).toContainText('scan.tiff');
  const output = await phone.readFile('scan.tiff');
  expect((await sharp(output).metadata()).format).toBe('tiff');
  expect(
    (await decodePixels(output)).equals(await decodePixels(photo.content))
  ).toBe(true);
});

test('an LZW TIFF converts to a PNG with the same pixels', async ({
  page,
  launchApp,
}) => {
  const photo = await createPhoto('scan.png', { width: 320, height: 240 });
  const tiff = await sharp(photo.content)
    .tiff({ compression: 'lzw' })
    .toBuffer();
  const phone = await launchApp({
    grids: [{ tiles: [{ steps: ['convertImage'] }] }],
  });
  await phone.chooseFiles(page.getByRole('button', { name: 'Files' }), [
    createFile('scan.tiff', tiff),
  ]);

  await page.getByRole('button', { name: 'To PNG' }).tap();

  await expect(page.getByTestId('toast')).toContainText('scan.png');
  const output = await phone.readFile('scan.png');
  expect((await sharp(output).metadata()).format).toBe('png');
  expect((await decodePixels(output)).equals(await decodePixels(tiff))).toBe(
    true
  );
});
