import { filetypemime } from 'magic-bytes.js';
import mime from 'mime/lite';

import type { FileItem, InputItem } from '../models/inputItem';
import { logUnexpectedError } from '../services/failures';
import type { FileService } from '../services/fileService';
import { readFileBytes } from './fileContents';

const SIGNATURE_BYTES = 64;
const UNKNOWN_TYPE_PATTERN = /^$|\*|\/octet-stream$/;

/** Returns the image type that the file's first bytes show, if any. */
export async function detectImageType(
  files: FileService,
  uri: string
): Promise<string | null> {
  const signature = await readFileBytes(files, uri, SIGNATURE_BYTES);
  return (
    filetypemime(signature).find((type) => type.startsWith('image/')) ?? null
  );
}

async function identifyFile(files: FileService, file: FileItem) {
  if (!UNKNOWN_TYPE_PATTERN.test(file.mimeType)) return file;
  // The action that takes an unreadable file reports it.
  const imageType = await detectImageType(files, file.uri).catch(
    logUnexpectedError
  );
  return {
    ...file,
    mimeType: imageType ?? mime.getType(file.name) ?? file.mimeType,
  };
}

/** Fills in the type of each file that its provider left unknown. */
export async function identifyItems(
  files: FileService,
  items: readonly InputItem[]
): Promise<InputItem[]> {
  const identifiedItems: InputItem[] = [];
  for (const item of items) {
    identifiedItems.push(
      item.kind === 'file' ? await identifyFile(files, item) : item
    );
  }
  return identifiedItems;
}
