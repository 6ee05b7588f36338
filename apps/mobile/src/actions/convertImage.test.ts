import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import sharp from 'sharp';

import { describeFailure } from '../i18n/errorText';
import { describeItemResult } from '../i18n/taskText';

async function convertFiles(app, format, files) {
  return app.runTask(
    await app.addTile({ type: 'convertImage', format }),
    files
  );
}

const readPixels = (app, { uri }) =>
  sharp(app.files.readBytes(uri)).raw().toBuffer();

test('converts the image and reports the text file as skipped', async () => {
  const app = await createTestApp();

  const { state, items } = await convertFiles(app, 'png', [
    await app.addPhoto('beach.jpg'),
    app.files.addFile({ name: 'notes.txt' }),
  ]);

  expect(state).toBe('succeeded');
  expect(items.map(describeItemResult)).toEqual([
    'Saved to the shelf: beach.png',
    'Skipped notes.txt: not an image',
  ]);
});

test('puts a transparent PNG on white in a JPEG', async () => {
  const app = await createTestApp();
  const photo = await app.addPhoto('logo.png', {
    format: 'png',
    isTransparent: true,
  });

  const { items } = await convertFiles(app, 'jpeg', [photo]);

  const pixels = await readPixels(app, items[0].file);
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('writes a TIFF that an independent decoder reads pixel for pixel', async () => {
  const app = await createTestApp();
  const photo = await app.addPhoto('logo.png', {
    format: 'png',
    isTransparent: true,
  });
  const expectedPixels = await readPixels(app, photo);

  const { items } = await convertFiles(app, 'tiff', [photo]);

  expect(expectedPixels.equals(await readPixels(app, items[0].file))).toBe(
    true
  );
});

test('reports a format that the device cannot write', async () => {
  const app = await createTestApp();

  const { failure } = await convertFiles(app, 'heic', [await app.addPhoto()]);

  expect(describeFailure(failure)).toContain(
    'format unsupported on this device'
  );
});

test('goes on after an image that cannot be read', async () => {
  const app = await createTestApp();
  const damagedFile = app.files.addFile({
    name: 'damaged.jpg',
    content: 'not a JPEG',
  });

  const { items } = await convertFiles(app, 'webp', [
    damagedFile,
    await app.addPhoto(),
  ]);

  expect(items.map(({ state }) => state)).toEqual(['failed', 'succeeded']);
});

test.each([0, 400])(
  'reports a JPEG cut to %i bytes as damaged',
  async (byteCount) => {
    const app = await createTestApp();
    const { uri } = await app.addPhoto();
    const content = app.files.readBytes(uri).subarray(0, byteCount);

    const { failure } = await convertFiles(app, 'png', [
      app.files.addFile({ name: 'a.jpg', content }),
    ]);

    expect(failure.code).toBe('imageDamaged');
  }
);
