import {
  ImageManipulator,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';

import { imageHeader } from '../../../modules/tiledrop-system/imageHeader';
import type { Size } from '../../models/image';
import { ServiceError } from '../../services/serviceError';
import { fileService } from '../files/fileService';
import { resolveReadableUri } from '../files/platformUris';

// EXIF orientations 5 to 8 swap the axes.
const FIRST_TRANSPOSED_ORIENTATION = 5;

async function createDecodingError(
  uri: string,
  cause?: unknown
): Promise<ServiceError> {
  const isMissing = (await fileService.getFileSize(uri)) === null;
  return new ServiceError(
    isMissing ? 'fileNotFound' : 'unsupportedFormat',
    `cannot decode uri "${uri}"`,
    { cause }
  );
}

export async function readUprightSize(uri: string): Promise<Size> {
  const header = await imageHeader.readHeader(await resolveReadableUri(uri));
  if (!header) {
    throw await createDecodingError(uri);
  }
  const { width, height, orientation } = header;
  return orientation >= FIRST_TRANSPOSED_ORIENTATION
    ? { width: height, height: width }
    : { width, height };
}

/** Returns the smallest bounds at which the image covers `outputSize`. */
async function calculateDecodeBounds(uri: string, outputSize: Size) {
  const { width, height } = await readUprightSize(uri);
  const scale = Math.min(
    Math.max(outputSize.width / width, outputSize.height / height),
    1
  );
  return {
    maxWidth: Math.round(width * scale),
    maxHeight: Math.round(height * scale),
  };
}

/** Writes an upright copy to the cache and returns its `file://` URI. */
export async function saveUprightCopy(
  uri: string,
  size: Size | undefined,
  options: SaveOptions
): Promise<string> {
  const bounds = size && (await calculateDecodeBounds(uri, size));
  const context = ImageManipulator.manipulate(
    await resolveReadableUri(uri),
    bounds
  );
  let image: ImageRef | undefined;
  try {
    if (size) {
      context.resize(size);
    }
    image = await context.renderAsync().catch(async (error: unknown) => {
      throw await createDecodingError(uri, error);
    });
    return (await image.saveAsync(options)).uri;
  } finally {
    image?.release();
    context.release();
  }
}
