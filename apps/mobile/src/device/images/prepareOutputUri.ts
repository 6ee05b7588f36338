import { randomUUID } from 'expo-crypto';

import { fileService } from '../files/fileService';
import { appendPathSegment } from '../files/storageUris';

/** Returns an unused URI in the image cache, which start-up empties. */
export async function prepareOutputUri(extension: string): Promise<string> {
  const directoryUri = await fileService.createStorageDirectory('cache', [
    'images',
  ]);
  return appendPathSegment(directoryUri, `${randomUUID()}.${extension}`);
}
