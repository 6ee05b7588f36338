import { createTestImage } from '@tiledrop/dev/testing/createTestImage';
import sharp from 'sharp';

import { decodeTiff, encodeTiffHeader } from './tiffCodec';

async function createSource() {
  return sharp(
    await createTestImage({
      width: 40,
      height: 30,
      format: 'png',
      isTransparent: true,
    })
  );
}

async function expectSameAsSharp(file) {
  const { data, info } = await sharp(file)
    .autoOrient()
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  const { image } = decodeTiff(new Uint8Array(file));

  expect([image.width, image.height]).toEqual([info.width, info.height]);
  expect(data.equals(image.pixels)).toBe(true);
}

test.each(['none', 'lzw', 'deflate', 'packbits'])(
  'decodes %s compression',
  async (compression) => {
    const source = await createSource();

    await expectSameAsSharp(await source.tiff({ compression }).toBuffer());
  }
);

test.each([2, 3, 4, 5, 6, 7, 8])(
  'applies orientation %i',
  async (orientation) => {
    const source = await createSource();

    await expectSameAsSharp(
      await source
        .withMetadata({ orientation })
        .tiff({ compression: 'none' })
        .toBuffer()
    );
  }
);

test('keeps the alpha of a grey image', async () => {
  const source = await createSource();

  await expectSameAsSharp(
    await source.toColourspace('b-w').tiff({ compression: 'none' }).toBuffer()
  );
});

test('decodes a grey image with JPEG compression', async () => {
  const source = sharp(await createTestImage({ width: 40, height: 30 }));
  const file = await source
    .toColourspace('b-w')
    .tiff({ compression: 'jpeg' })
    .toBuffer();
  const expectedPixels = await sharp(file)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();

  const { pixels } = decodeTiff(new Uint8Array(file)).image;

  const errors = pixels.map((value, index) =>
    Math.abs(value - expectedPixels[index])
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(2);
});

test('refuses a file whose pixels are cut off', () => {
  const header = encodeTiffHeader({ width: 10, height: 10 });

  expect(() => decodeTiff(header)).toThrow('imageDamaged');
});

test('stops at the first page of a page list that loops', () => {
  const file = new Uint8Array([
    ...encodeTiffHeader({ width: 1, height: 1 }),
    1,
    2,
    3,
    255,
  ]);
  const view = new DataView(file.buffer);
  view.setUint32(10 + 12 * view.getUint16(8), 8);

  expect(decodeTiff(file).hasMorePages).toBe(true);
});

test('decodes a tiled file without writing to the console', async () => {
  const log = jest.spyOn(console, 'log');
  const source = await createSource();
  const tiling = { tile: true, tileWidth: 16, tileHeight: 16 };

  await expectSameAsSharp(
    await source.tiff({ compression: 'lzw', ...tiling }).toBuffer()
  );

  expect(log).not.toHaveBeenCalled();
});
