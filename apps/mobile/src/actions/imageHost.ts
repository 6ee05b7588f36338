import { AppError } from '../models/failure';
import type { FileItem } from '../models/inputItem';
import type { TaskItem } from '../models/taskItem';
import { TILE_COLORS } from '../models/tile';
import { detectImageType } from '../storage/fileType';
import {
  getInputFile,
  type Action,
  type ActionContext,
  type StepResult,
} from './action';
import { DEFAULT_QUALITY } from './images/imageProcessor';
import { getRequestOptions, saveDeleteToken } from './itemRequests';

const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
const HOSTED_TYPES = new Set([
  'image/jpeg',
  'image/png',
  'image/apng',
  'image/webp',
  'image/gif',
]);

async function uploadImage(
  file: FileItem,
  item: TaskItem,
  context: ActionContext
): Promise<StepResult> {
  if (file.sizeBytes > MAX_IMAGE_BYTES) throw new AppError('imageTooLarge');
  const { url, id, deleteToken } = await context.api.hostImage(
    file,
    getRequestOptions(item, context)
  );
  await saveDeleteToken(
    { kind: 'image', remoteId: id },
    deleteToken,
    item,
    context
  );
  return { outcome: 'linked', output: { kind: 'url', url } };
}

export const imageHost: Action<'imageHost'> = {
  category: 'images',
  color: TILE_COLORS.pink,
  inputKinds: ['image'],
  outputKind: 'url',
  skipCode: 'notImage',
  requirement: 'network',
  createStep: () => ({ type: 'imageHost' }),

  async runItem(_step, item, context) {
    const file = getInputFile(item);
    const mimeType = await detectImageType(context.services.files, file.uri);
    if (mimeType && HOSTED_TYPES.has(mimeType)) {
      return uploadImage(file, item, context);
    }
    // Browsers cannot show HEIC or TIFF. Decoding also reports a damaged file.
    return context.imageProcessor.withEncodedImage(
      file,
      { format: 'jpeg', quality: DEFAULT_QUALITY, signal: context.signal },
      (jpeg) => uploadImage(jpeg, item, context)
    );
  },
};
