import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { createTestImage } from '@tiledrop/dev/testing/createTestImage';
import sharp from 'sharp';

import { describeItemResult } from '../i18n/taskText';

async function resizeFile(app, file, settings = {}) {
  const tile = await app.addTile({ type: 'resizeImage', ...settings });
  const {
    items: [result],
  } = await app.runTask(tile, [file]);
  const { width, height } = await sharp(
    app.files.readBytes(result.file.uri)
  ).metadata();
  return { ...result, size: [width, height] };
}

test.each([
  [{ width: 4000, height: 2000 }, [800, 400]],
  [{ width: 4000, height: 3000, orientation: 6 }, [450, 600]],
  [{ width: 300, height: 200 }, [300, 200]],
])('fits %j inside 800 × 600 as %j', async (options, expectedSize) => {
  const app = await createTestApp();

  const { size, outputName } = await resizeFile(
    app,
    await app.addPhoto('beach.jpg', options)
  );

  expect(size).toEqual(expectedSize);
  expect(outputName).toBe(`beach_${expectedSize.join('x')}.jpg`);
});

test('gives the exact size when keepAspect is off', async () => {
  const app = await createTestApp();
  const preset = await app.stores.presets.getState().savePreset(null, {
    name: 'Banner',
    width: '900',
    height: '100',
    keepAspect: false,
  });

  const { size } = await resizeFile(app, await app.addPhoto(), {
    presetId: preset.id,
  });

  expect(size).toEqual([900, 100]);
});

test('treats a PNG of unknown type as an image', async () => {
  const app = await createTestApp();
  const file = app.files.addFile({
    name: 'capture',
    mimeType: 'application/octet-stream',
    content: await createTestImage({ format: 'png' }),
  });

  const { outputName } = await resizeFile(app, file);

  expect(outputName).toBe('capture_640x480.png');
});

test.each(['gif', 'webp'])(
  'says that an animated %s kept only its first frame',
  async (format) => {
    const app = await createTestApp();
    const frames = await Promise.all(
      [0, 120].map((hue) => createTestImage({ hue }))
    );
    const content = await sharp(frames, { join: { animated: true } })
      .toFormat(format)
      .toBuffer();

    const result = await resizeFile(
      app,
      app.files.addFile({ name: `a.${format}`, content })
    );

    expect(describeItemResult(result)).toContain(
      'only the first frame was kept'
    );
  }
);

test('adds no note for a still GIF', async () => {
  const app = await createTestApp();

  const { notes } = await resizeFile(
    app,
    await app.addPhoto('a.gif', { format: 'gif' })
  );

  expect(notes).toEqual([]);
});

test.each([
  ['Pictures/Rome', 'savedBesideSource'],
  ['Download', 'savedToShelf'],
])(
  'with a grant for Pictures, an original in %s is %s',
  async (directoryPath, expectedOutcome) => {
    const app = await createTestApp();
    await app.stores.tiles
      .getState()
      .createTile(app.gridId, app.files.addDirectory('Pictures'));
    const file = app.files.addFile({
      name: 'a.jpg',
      directoryPath,
      content: await createTestImage(),
    });

    const { outcome } = await resizeFile(app, file);

    expect(outcome).toBe(expectedOutcome);
  }
);

test('leaves nothing in the cache', async () => {
  const app = await createTestApp();

  await resizeFile(app, await app.addPhoto('scan.tiff', { format: 'tiff' }));

  expect(app.files.listFiles('cache')).toEqual([]);
});
