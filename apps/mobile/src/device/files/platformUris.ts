import { fileAccess } from '../../../modules/tiledrop-system/fileAccess';
import { getOpenFileUri, isBookmarkUri, openBookmark } from './bookmarkUris';
import { removeDisplayPath } from './documentUris';
import { convertToFileUri } from './storageUris';

/**
 * Returns the encoded `file://` or `content://` URI behind an opaque URI, or
 * null for an iOS bookmark that is not open.
 */
export function getPlatformUri(uri: string): string | null {
  return isBookmarkUri(uri)
    ? getOpenFileUri(uri)
    : (convertToFileUri(uri) ?? removeDisplayPath(uri));
}

/** Returns the platform URI, opening an iOS bookmark if necessary. */
export async function resolvePlatformUri(uri: string): Promise<string> {
  return getPlatformUri(uri) ?? openBookmark(uri);
}

/** Returns the platform URI of a file once its contents are on the device. */
export async function resolveReadableUri(uri: string): Promise<string> {
  const platformUri = await resolvePlatformUri(uri);
  if (isBookmarkUri(uri)) {
    await fileAccess.downloadFile(platformUri);
  }
  return platformUri;
}
