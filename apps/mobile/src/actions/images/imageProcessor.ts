import pLimit from 'p-limit';

import { AppError } from '../../models/failure';
import { joinFileName, splitFileName } from '../../models/fileName';
import { IMAGE_FORMATS, type ImageFormat, type Size } from '../../models/image';
import type { FileItem } from '../../models/inputItem';
import { calculateOutputSize, type ResizePreset } from '../../models/preset';
import { hasFailureCode, logUnexpectedError } from '../../services/failures';
import type { Services } from '../../services/services';
import { readFileBytes, writeFileBytes } from '../../storage/fileContents';
import { detectImageType } from '../../storage/fileType';
import type { StepResult } from '../action';
import { isAnimatedImage } from './animation';
import {
  assertTiffSize,
  decodeTiff,
  encodeTiffHeader,
  MAX_TIFF_BYTES,
} from './tiffCodec';

export const DEFAULT_QUALITY = 90;
/** Every device decodes these types, so a refusal means a damaged file. */
const DECODABLE_TYPE_PATTERN = /^image\/(jpeg|a?png|webp|gif)$/;

/** A source keeps any of its format's extensions. Others get the first. */
const EXTENSIONS: Record<ImageFormat, readonly [string, ...string[]]> = {
  png: ['.png'],
  jpeg: ['.jpg', '.jpeg'],
  webp: ['.webp'],
  tiff: ['.tiff', '.tif'],
  heic: ['.heic', '.heif'],
};

interface EncodeRequest {
  /** Defaults to the source's format, or the nearest one that can be written. */
  format?: ImageFormat;
  quality: number;
  preset?: ResizePreset;
  signal: AbortSignal;
}

export function canWriteFormat(
  { images }: Services,
  format: ImageFormat
): boolean {
  return format === 'tiff' || images.writableFormats.includes(format);
}

function chooseFormat(services: Services, mimeType: string): ImageFormat {
  const subtype = mimeType.replace('image/', '').replace('heif', 'heic');
  const format =
    IMAGE_FORMATS.find((candidate) => candidate === subtype) ?? 'png';
  return canWriteFormat(services, format) ? format : 'jpeg';
}

function buildOutputName(sourceName: string, format: ImageFormat, size?: Size) {
  const { stem, extension } = splitFileName(sourceName);
  const extensions = EXTENSIONS[format];
  const sizeSuffix = size ? `_${size.width}x${size.height}` : '';
  const keepsExtension = extensions.includes(extension.toLowerCase());
  return joinFileName(
    stem,
    sizeSuffix + (keepsExtension ? extension : extensions[0])
  );
}

function translateCodecError(error: unknown, mimeType: string): unknown {
  return hasFailureCode(error, 'unsupportedFormat') &&
    DECODABLE_TYPE_PATTERN.test(mimeType)
    ? new AppError('imageDamaged', { cause: error })
    : error;
}

/** Encodes images one at a time, with the app's own codec for TIFF. */
export function createImageProcessor(services: Services) {
  const { files, images } = services;
  // One 50-megapixel bitmap takes 200 MB.
  const serialize = pLimit(1);

  /** Returns a URI that the platform's codecs can read. */
  async function prepareSource(
    uri: string,
    mimeType: string,
    cacheUris: string[]
  ) {
    if (mimeType !== 'image/tiff') {
      return {
        uri,
        hasMoreFrames: await isAnimatedImage(files, uri, mimeType),
      };
    }
    const byteCount = (await files.getFileSize(uri)) ?? 0;
    if (byteCount > MAX_TIFF_BYTES) throw new AppError('tiffTooLarge');
    const { image, hasMorePages } = decodeTiff(
      await readFileBytes(files, uri, byteCount)
    );
    const pngUri = await images.writePixels(image);
    cacheUris.push(pngUri);
    return { uri: pngUri, hasMoreFrames: hasMorePages };
  }

  async function encodeTiff(
    uri: string,
    size: Size | undefined,
    cacheUris: string[]
  ) {
    assertTiffSize(size ?? (await images.readImageSize(uri)));
    let pixelsUri = uri;
    if (size) {
      pixelsUri = await images.encodeImage(uri, {
        format: 'png',
        quality: 100,
        size,
      });
      cacheUris.push(pixelsUri);
    }
    const image = await images.readPixels(pixelsUri);
    const output = await files.createFile(
      await files.createStorageDirectory('cache', ['images']),
      `${services.generateUuid()}.tiff`,
      'image/tiff'
    );
    cacheUris.push(output.uri);
    await writeFileBytes(
      files,
      output.uri,
      encodeTiffHeader(image),
      image.pixels
    );
    return output.uri;
  }

  async function encodeImage(
    file: FileItem,
    request: EncodeRequest,
    cacheUris: string[]
  ) {
    const { quality, preset, signal } = request;
    signal.throwIfAborted();
    const mimeType = (await detectImageType(files, file.uri)) ?? file.mimeType;
    const format = request.format ?? chooseFormat(services, mimeType);
    if (!canWriteFormat(services, format))
      throw new AppError('unsupportedFormat');

    const source = await prepareSource(file.uri, mimeType, cacheUris);
    let size: Size | undefined;
    let uri: string;
    try {
      size =
        preset &&
        calculateOutputSize(await images.readImageSize(source.uri), preset);
      uri =
        format === 'tiff'
          ? await encodeTiff(source.uri, size, cacheUris)
          : await images.encodeImage(source.uri, { format, quality, size });
    } catch (error) {
      throw translateCodecError(error, mimeType);
    }
    cacheUris.push(uri);

    const output: FileItem = {
      kind: 'file',
      uri,
      name: buildOutputName(file.name, format, size),
      mimeType: `image/${format}`,
      sizeBytes: (await files.getFileSize(uri)) ?? 0,
      origin: 'temporaryCopy',
    };
    return { output, hasMoreFrames: source.hasMoreFrames };
  }

  return {
    /** Encodes `file` to a cache file that exists while `consumeImage` runs. */
    async withEncodedImage(
      file: FileItem,
      request: EncodeRequest,
      consumeImage: (image: FileItem) => Promise<StepResult>
    ): Promise<StepResult> {
      const cacheUris: string[] = [];
      try {
        const { output, hasMoreFrames } = await serialize(() =>
          encodeImage(file, request, cacheUris)
        );
        const result = await consumeImage(output);
        return hasMoreFrames
          ? { ...result, notes: ['firstFrameOnly'] }
          : result;
      } finally {
        for (const uri of new Set(cacheUris)) {
          await files.deleteEntry(uri).catch(logUnexpectedError);
        }
      }
    },
  };
}

export type ImageProcessor = ReturnType<typeof createImageProcessor>;
