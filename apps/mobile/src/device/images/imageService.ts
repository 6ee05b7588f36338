import { SaveFormat } from 'expo-image-manipulator';
import {
  Images,
  supportsHeicWriting,
  type Image,
  type ImageFormat,
} from 'react-native-nitro-image';

import type { Size } from '../../models/image';
import type {
  EncodeOptions,
  ImageService,
  NativeImageFormat,
} from '../../services/imageService';
import { ServiceError } from '../../services/serviceError';
import { translateFileErrors } from '../files/fileErrors';
import { fileService } from '../files/fileService';
import { resolvePlatformUri } from '../files/platformUris';
import { convertToPremultiplied, convertToRgba } from './pixelConversion';
import { prepareOutputUri } from './prepareOutputUri';
import { readHeader, readUprightSize, saveUprightCopy } from './uprightImage';

const WHITE = { r: 1, g: 1, b: 1, a: 1 };
const SAVE_FORMATS = {
  png: SaveFormat.PNG,
  jpeg: SaveFormat.JPEG,
  webp: SaveFormat.WEBP,
};

const writableFormats: NativeImageFormat[] = supportsHeicWriting
  ? ['png', 'jpeg', 'webp', 'heic']
  : ['png', 'jpeg', 'webp'];

/** Frees `bitmap` after `operation`, without waiting for garbage collection. */
async function consumeBitmap<Result>(
  bitmap: Image,
  operation: () => Promise<Result>
): Promise<Result> {
  try {
    return await operation();
  } finally {
    bitmap.dispose();
  }
}

/** Decodes by way of a PNG, because nitro-image reads no EXIF or content URI. */
async function processUprightBitmap<Result>(
  uri: string,
  size: Size | undefined,
  operation: (bitmap: Image) => Promise<Result>
): Promise<Result> {
  const pngUri = await saveUprightCopy(uri, size, { format: SaveFormat.PNG });
  try {
    const bitmap = await Images.loadFromFileAsync(
      await resolvePlatformUri(pngUri)
    );
    return await consumeBitmap(bitmap, () => operation(bitmap));
  } finally {
    // iOS decodes lazily, so the file must outlive the operation.
    await fileService.deleteEntry(pngUri);
  }
}

async function saveBitmap(
  bitmap: Image,
  format: ImageFormat,
  quality?: number
): Promise<string> {
  const uri = await prepareOutputUri(format);
  try {
    await bitmap.saveToFileAsync(
      await resolvePlatformUri(uri),
      format,
      quality
    );
  } catch (error) {
    await fileService.deleteEntry(uri);
    throw error;
  }
  return uri;
}

async function saveFlattenedJpeg(
  bitmap: Image,
  quality: number
): Promise<string> {
  const { width, height } = bitmap;
  // Without alpha, Android would allocate a 16-bit RGB_565 bitmap.
  const background = await Images.createBlankImageAsync(
    width,
    height,
    true,
    WHITE
  );
  const flattened = await consumeBitmap(background, () =>
    background.renderIntoAsync(bitmap, 0, 0, width, height)
  );
  return consumeBitmap(flattened, () => saveBitmap(flattened, 'jpg', quality));
}

async function encodeImage(
  uri: string,
  { format, quality, size }: EncodeOptions
): Promise<string> {
  if (!writableFormats.includes(format)) {
    throw new ServiceError(
      'unsupportedFormat',
      `this device cannot write format "${format}"`
    );
  }
  if (format === 'heic') {
    return processUprightBitmap(uri, size, (bitmap) =>
      saveBitmap(bitmap, 'heic', quality)
    );
  }
  // Flattening costs a full-size PNG and three bitmaps, so photos skip it.
  if (format === 'jpeg' && !(await readHeader(uri)).isOpaque) {
    return processUprightBitmap(uri, size, (bitmap) =>
      saveFlattenedJpeg(bitmap, quality)
    );
  }
  return saveUprightCopy(uri, size, {
    format: SAVE_FORMATS[format],
    compress: quality / 100,
  });
}

async function readPremultipliedPixels(bitmap: Image) {
  // iOS holds a decoded PNG with unassociated alpha, and reports the same
  // `pixelFormat` for both kinds. Redrawing always premultiplies.
  const redrawn = await bitmap.resizeAsync(bitmap.width, bitmap.height);
  return consumeBitmap(redrawn, () => redrawn.toRawPixelDataAsync());
}

export const imageService: ImageService = {
  writableFormats,

  readImageSize: (uri) => translateFileErrors(() => readUprightSize(uri)),

  encodeImage: (uri, options) =>
    translateFileErrors(() => encodeImage(uri, options)),

  readPixels: (uri) =>
    translateFileErrors(async () =>
      convertToRgba(
        await processUprightBitmap(uri, undefined, readPremultipliedPixels)
      )
    ),

  writePixels: (image) =>
    translateFileErrors(async () => {
      const bitmap = await Images.loadFromRawPixelDataAsync(
        await convertToPremultiplied(image)
      );
      return consumeBitmap(bitmap, () => saveBitmap(bitmap, 'png'));
    }),
};
