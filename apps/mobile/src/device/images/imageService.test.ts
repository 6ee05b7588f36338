import { Directory, File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Images } from 'react-native-nitro-image';

import { fileAccess } from '../../../modules/tiledrop-system/fileAccess';
import { imageHeader } from '../../../modules/tiledrop-system/imageHeader';
import { imageService } from './imageService';

jest.mock('../../../modules/tiledrop-system/fileAccess', () => ({
  fileAccess: { deleteLocalEntry: jest.fn() },
}));
jest.mock('../../../modules/tiledrop-system/imageHeader', () => ({
  imageHeader: { readHeader: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'output' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png', JPEG: 'jpeg', WEBP: 'webp' },
}));
jest.mock('react-native-nitro-image', () => ({
  supportsHeicWriting: false,
  Images: {
    loadFromFileAsync: jest.fn(),
    createBlankImageAsync: jest.fn(),
    loadFromRawPixelDataAsync: jest.fn(),
  },
}));

const SOURCE_URI = 'storage://cache/source';
const JPEG_OPTIONS = { format: 'jpeg', quality: 80 };

const sourceFile = new File('file:///mock/cache/source');
const renderedImage = { saveAsync: jest.fn(), release: jest.fn() };
const context = {
  resize: jest.fn(),
  renderAsync: jest.fn(),
  release: jest.fn(),
};
const [decodedBitmap, background, drawnBitmap] = Array.from(
  { length: 3 },
  () => ({
    width: 4,
    height: 3,
    dispose: jest.fn(),
    renderIntoAsync: jest.fn(),
    resizeAsync: jest.fn(),
    saveToFileAsync: jest.fn(),
    toRawPixelDataAsync: jest.fn(),
  })
);

beforeEach(async () => {
  jest.resetAllMocks();
  new Directory('file:///mock/cache/images').create({ overwrite: true });
  await sourceFile.write(Uint8Array.of(0x89, 0x50));
  imageHeader.readHeader.mockResolvedValue({
    width: 4000,
    height: 3000,
    orientation: 6,
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  context.renderAsync.mockResolvedValue(renderedImage);
  renderedImage.saveAsync.mockImplementation(async () => {
    const file = new File('file:///mock/cache/ImageManipulator/saved');
    file.create({ intermediates: true });
    return { uri: file.uri };
  });
  Images.loadFromFileAsync.mockResolvedValue(decodedBitmap);
  Images.createBlankImageAsync.mockResolvedValue(background);
  background.renderIntoAsync.mockResolvedValue(drawnBitmap);
});

test.each([
  [3, { width: 4000, height: 3000 }],
  [5, { width: 3000, height: 4000 }],
  [6, { width: 3000, height: 4000 }],
])(
  'reads the upright size for EXIF orientation %i',
  async (orientation, expectedSize) => {
    imageHeader.readHeader.mockResolvedValue({
      width: 4000,
      height: 3000,
      orientation,
    });

    expect(await imageService.readImageSize(SOURCE_URI)).toEqual(expectedSize);
  }
);

test.each([
  [
    { width: 450, height: 600 },
    { maxWidth: 450, maxHeight: 600 },
  ],
  [
    { width: 900, height: 600 },
    { maxWidth: 900, maxHeight: 1200 },
  ],
  [
    { width: 8000, height: 8000 },
    { maxWidth: 3000, maxHeight: 4000 },
  ],
])('decodes only enough pixels to cover %j', async (size, expectedBounds) => {
  await imageService.encodeImage(SOURCE_URI, {
    format: 'webp',
    quality: 80,
    size,
  });

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
    sourceFile.uri,
    expectedBounds
  );
});

test('resizes to the exact output size', async () => {
  const size = { width: 900, height: 600 };

  await imageService.encodeImage(SOURCE_URI, { ...JPEG_OPTIONS, size });

  expect(context.resize).toHaveBeenCalledWith(size);
});

test('saves a PNG as JPEG on a white 32-bit background', async () => {
  await imageService.encodeImage(SOURCE_URI, JPEG_OPTIONS);

  expect(Images.createBlankImageAsync).toHaveBeenCalledWith(4, 3, true, {
    r: 1,
    g: 1,
    b: 1,
    a: 1,
  });
  expect(background.renderIntoAsync).toHaveBeenCalledWith(
    decodedBitmap,
    0,
    0,
    4,
    3
  );
  expect(drawnBitmap.saveToFileAsync).toHaveBeenCalledWith(
    'file:///mock/cache/images/output.jpg',
    'jpg',
    80
  );
});

test('encodes an opaque source, such as a HEIC photo, in one pass', async () => {
  imageHeader.readHeader.mockResolvedValue({ isOpaque: true });

  const uri = await imageService.encodeImage(SOURCE_URI, JPEG_OPTIONS);

  expect(renderedImage.saveAsync.mock.calls).toEqual([
    [{ format: 'jpeg', compress: 0.8 }],
  ]);
  expect(uri).toBe('storage://cache/images/output.jpeg');
});

describe('when the disk fills during a save', () => {
  let error;

  beforeEach(async () => {
    drawnBitmap.saveToFileAsync.mockRejectedValue(new Error('ENOSPC'));
    error = await imageService
      .encodeImage(SOURCE_URI, JPEG_OPTIONS)
      .catch((reason) => reason);
  });

  test('rejects with storageFull', () => {
    expect(error.code).toBe('storageFull');
  });

  test('deletes the partial output and the intermediate PNG', () => {
    expect(fileAccess.deleteLocalEntry.mock.calls.flat()).toEqual([
      'file:///mock/cache/images/output.jpg',
      'file:///mock/cache/images/output.png',
    ]);
  });

  test('frees every native image', () => {
    for (const release of [
      context.release,
      renderedImage.release,
      decodedBitmap.dispose,
      background.dispose,
      drawnBitmap.dispose,
    ]) {
      expect(release).toHaveBeenCalledTimes(1);
    }
  });
});

test('rejects HEIC output on a device that cannot write it', async () => {
  await expect(
    imageService.encodeImage(SOURCE_URI, { format: 'heic', quality: 80 })
  ).rejects.toMatchObject({ code: 'unsupportedFormat' });
});

test('reports an undecodable file as unsupportedFormat', async () => {
  context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  await expect(imageService.readPixels(SOURCE_URI)).rejects.toMatchObject({
    code: 'unsupportedFormat',
  });
});

test('reports a missing file as fileNotFound', async () => {
  imageHeader.readHeader.mockResolvedValue(null);
  sourceFile.delete();

  await expect(imageService.readImageSize(SOURCE_URI)).rejects.toMatchObject({
    code: 'fileNotFound',
  });
});

test('reads pixels from a redrawn bitmap', async () => {
  decodedBitmap.resizeAsync.mockResolvedValue(drawnBitmap);
  drawnBitmap.toRawPixelDataAsync.mockResolvedValue({
    buffer: Uint8Array.of(3, 2, 1, 255).buffer,
    width: 1,
    height: 1,
    pixelFormat: 'BGRA',
  });

  const { pixels } = await imageService.readPixels(SOURCE_URI);

  expect([...pixels]).toEqual([1, 2, 3, 255]);
});

test('writes pixels to a PNG in the cache', async () => {
  Images.loadFromRawPixelDataAsync.mockResolvedValue(drawnBitmap);

  const uri = await imageService.writePixels({
    width: 1,
    height: 1,
    pixels: new Uint8Array(4),
  });

  expect(uri).toBe('storage://cache/images/output.png');
  expect(drawnBitmap.saveToFileAsync).toHaveBeenCalledWith(
    'file:///mock/cache/images/output.png',
    'png',
    undefined
  );
});
