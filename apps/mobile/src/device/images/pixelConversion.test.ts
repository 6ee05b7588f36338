import { convertToPremultiplied, convertToRgba } from './pixelConversion';

async function convertPixel(bytes, pixelFormat) {
  const { buffer } = Uint8Array.from(bytes);
  const { pixels } = await convertToRgba({
    buffer,
    width: 1,
    height: 1,
    pixelFormat,
  });
  return [...pixels];
}

test.each([
  ['RGBA', [10, 20, 30, 255]],
  ['BGRA', [30, 20, 10, 255]],
  ['ARGB', [255, 10, 20, 30]],
  ['ABGR', [255, 30, 20, 10]],
])('reorders %s to RGBA', async (pixelFormat, bytes) => {
  expect(await convertPixel(bytes, pixelFormat)).toEqual([10, 20, 30, 255]);
});

test('divides colours by their alpha', async () => {
  expect(await convertPixel([51, 20, 0, 51], 'RGBA')).toEqual([
    255, 100, 0, 51,
  ]);
});

test('rejects an unknown pixel format', async () => {
  await expect(convertPixel([0, 0, 0, 0], 'unknown')).rejects.toMatchObject({
    code: 'unsupportedFormat',
  });
});

test('multiplies colours by their alpha', async () => {
  const pixels = Uint8Array.of(255, 100, 0, 51);

  const { buffer } = await convertToPremultiplied({
    width: 1,
    height: 1,
    pixels,
  });

  expect([...new Uint8Array(buffer)]).toEqual([51, 20, 0, 51]);
});

test('converts every pixel of an image larger than one slice', async () => {
  const pixels = new Uint8Array(400 * 400 * 4).fill(51);

  const { buffer } = await convertToPremultiplied({
    width: 400,
    height: 400,
    pixels,
  });

  const colours = new Uint8Array(buffer).filter((_, index) => index % 4 !== 3);
  expect(new Set(colours)).toEqual(new Set([10]));
});
