import type { RgbaImage, Size } from '@tiledrop/mobile/src/models/image';
import type {
  EncodeOptions,
  ImageService,
  NativeImageFormat,
} from '@tiledrop/mobile/src/services/imageService';
import { ServiceError } from '@tiledrop/mobile/src/services/serviceError';

import type { FakeContext } from './fakeContext';
import { formatUri, readFile } from './files/fileUris';

/** Does the pixel work of `ImageService` on bytes. */
export interface ImageCodec {
  readSize(bytes: Uint8Array): Promise<Size>;
  encodeImage(bytes: Uint8Array, options: EncodeOptions): Promise<Uint8Array>;
  decodePixels(bytes: Uint8Array): Promise<RgbaImage>;
  encodePng(image: RgbaImage): Promise<Uint8Array>;
}

const WRITABLE_FORMATS: readonly NativeImageFormat[] = ['png', 'jpeg', 'webp'];

export function createFakeImageService(
  { disk, process, generateUuid }: FakeContext,
  codec: ImageCodec
): ImageService {
  async function processFile<Result>(
    operationName: keyof ImageService,
    uri: string,
    operation: (bytes: Uint8Array) => Promise<Result>
  ): Promise<Result> {
    await process.beginOperation(`images.${operationName}`);
    const bytes = readFile(disk, uri);
    try {
      return await operation(bytes);
    } catch (cause) {
      throw new ServiceError('unsupportedFormat', `Cannot decode ${uri}`, {
        cause,
      });
    }
  }

  async function writeCacheFile(bytes: Uint8Array, format: NativeImageFormat) {
    const entry = disk.createFile(
      `cache/images/${generateUuid()}.${format}`,
      bytes
    );
    await disk.flush();
    return formatUri(entry);
  }

  return {
    writableFormats: WRITABLE_FORMATS,
    readImageSize: (uri) => processFile('readImageSize', uri, codec.readSize),
    readPixels: (uri) => processFile('readPixels', uri, codec.decodePixels),
    async encodeImage(uri, options) {
      if (!WRITABLE_FORMATS.includes(options.format)) {
        throw new ServiceError(
          'unsupportedFormat',
          `Cannot encode ${options.format}`
        );
      }
      const encodedBytes = await processFile('encodeImage', uri, (bytes) =>
        codec.encodeImage(bytes, options)
      );
      return writeCacheFile(encodedBytes, options.format);
    },
    async writePixels(image) {
      await process.beginOperation('images.writePixels');
      return writeCacheFile(await codec.encodePng(image), 'png');
    },
  };
}
