import { applicationId } from 'expo-application';
import { Platform } from 'react-native';

import { getContentStreams } from '../../modules/tiledrop-system/contentStreams';
import { createTextItem, type FileItem } from '../models/inputItem';
import { ServiceError } from '../services/serviceError';
import type { IncomingItems } from '../services/shareService';
import { createFileItem } from './files/createFileItem';
import { isContentUri } from './files/documentUris';
import { fileService } from './files/fileService';
import { convertToStorageUri, isTemporaryUri } from './files/storageUris';

export interface IncomingFile {
  /** The sender's `content://` URI on Android; a `file://` copy on iOS. */
  uri: string;
  /** The storage URI of a copy of `uri` that the receiving library made. */
  copyUri?: string | null;
  name?: string | null;
  mimeType?: string | null;
}

/**
 * Returns whether another app serves `uri`. A `file://` URI, or one of this
 * app's own providers, would let a sender choose the app's private files.
 */
function isForeignContentUri(uri: string): boolean {
  const [, authority] = /^content:\/\/([^/\\?#]+)/.exec(uri) ?? [];
  if (!authority) {
    return false;
  }
  // Android decodes the authority and drops a `<user ID>@` prefix.
  const provider = decodeURIComponent(authority).split('@').pop();
  return !`${provider}.`.startsWith(`${applicationId}.`);
}

async function selectAndroidUri({
  uri,
  copyUri,
}: IncomingFile): Promise<string | null> {
  if (!isForeignContentUri(uri)) {
    if (copyUri) {
      await fileService.discardTemporaryCopy(copyUri);
    }
    return null;
  }
  // The copy outlives the sender's grant, which ends with the activity.
  return copyUri ?? uri;
}

function selectIosUri({ uri }: IncomingFile): string | null {
  const storageUri = convertToStorageUri(uri);
  return uri.startsWith('file://') && isTemporaryUri(storageUri)
    ? storageUri
    : null;
}

/** Asks the provider, because an Android drop carries only the URI. */
async function findMetadata(
  file: IncomingFile
): Promise<Pick<IncomingFile, 'name' | 'mimeType'>> {
  if (file.name || !isContentUri(file.uri)) {
    return file;
  }
  // A provider may serve the bytes and still refuse a query.
  return getContentStreams()
    .getMetadata(file.uri)
    .catch(() => file);
}

async function acceptFile(file: IncomingFile): Promise<FileItem> {
  const uri =
    Platform.OS === 'android'
      ? await selectAndroidUri(file)
      : selectIosUri(file);
  if (!uri) {
    throw new ServiceError(
      'accessDenied',
      `uri "${file.uri}" does not come from another app`
    );
  }
  const { name, mimeType } = await findMetadata(file);
  return createFileItem({ uri, name, mimeType }, 'temporaryCopy');
}

/** Turns what another app shared or dropped into items. Never rejects. */
export async function createIncomingItems(
  files: readonly IncomingFile[],
  texts: readonly string[]
): Promise<IncomingItems> {
  const results = await Promise.all(
    files.map((file) => acceptFile(file).catch(() => null))
  );
  const fileItems = results.filter((item) => item !== null);
  const textItems = texts
    .filter((text) => text.trim() !== '')
    .map(createTextItem);
  return {
    items: [...fileItems, ...textItems],
    refusedCount: files.length - fileItems.length,
  };
}
