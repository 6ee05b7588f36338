import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageRef,
  type SaveFormat,
} from 'expo-image-manipulator';

import { imageHeader } from '../../../modules/tiledrop-system/imageHeader';
import type { Size } from '../../models/image';
import { ServiceError } from '../../services/serviceError';
import { fileService } from '../files/fileService';
import { resolvePlatformUri, resolveReadableUri } from '../files/platformUris';
import { prepareOutputUri } from './prepareOutputUri';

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

export async function readHeader(uri: string) {
  const header = await imageHeader.readHeader(await resolveReadableUri(uri));
  if (!header) {
    throw await createDecodingError(uri);
  }
  return header;
}

export async function readUprightSize(uri: string): Promise<Size> {
  const { width, height, orientation } = await readHeader(uri);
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

/** Writes an upright copy to the image cache and returns its URI. */
export async function saveUprightCopy(
  uri: string,
  size: Size | undefined,
  options: { format: SaveFormat; compress?: number }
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
    const outputUri = await prepareOutputUri(options.format);
    const savedFile = new File((await image.saveAsync(options)).uri);
    await savedFile.move(new File(await resolvePlatformUri(outputUri)));
    return outputUri;
  } finally {
    image?.release();
    context.release();
  }
}
