import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { StorageArea } from '../../services/fileService';

// A storage URI is `storage://<root>/<encoded path>`. It is relative because
// iOS moves the app container on update.
const STORAGE_SCHEME = 'storage://';

/** Removes a trailing slash and the `/private` alias that iOS may prepend. */
export function normalizeFileUri(fileUri: string): string {
  return fileUri.replace('file:///private/', 'file:///').replace(/\/$/, '');
}

function listRoots() {
  const fileUris: Record<string, string> = {
    documents: Paths.document.uri,
    cache: Paths.cache.uri,
  };
  if (Platform.OS === 'ios') {
    fileUris.temporary = Paths.join(Paths.document, '..', 'tmp');
    for (const [appGroup, directory] of Object.entries(
      Paths.appleSharedContainers
    )) {
      fileUris[appGroup] = directory.uri;
    }
  }
  return Object.entries(fileUris).map(([name, fileUri]) => ({
    storageUri: STORAGE_SCHEME + name,
    fileUri: normalizeFileUri(fileUri),
  }));
}

const roots = listRoots();

/** Returns whether `uri` is `directoryUri` or lies below it. */
export function isWithinDirectory(uri: string, directoryUri: string): boolean {
  return `${uri}/`.startsWith(`${directoryUri}/`);
}

export function appendPathSegment(directoryUri: string, name: string): string {
  if (['', '.', '..'].includes(name) || name.includes('/')) {
    throw new Error(`name "${name}" is not a single path segment`);
  }
  return `${directoryUri}/${encodeURIComponent(name)}`;
}

export function getStorageUri(
  area: StorageArea,
  pathSegments: readonly string[]
): string {
  return pathSegments.reduce(appendPathSegment, STORAGE_SCHEME + area);
}

/** Returns the storage URI of a cache file that does not exist yet. */
export function generateCacheUri(extension: string): string {
  return getStorageUri('cache', [`${randomUUID()}.${extension}`]);
}

/** Returns the `file://` URI behind a storage URI, and null for another URI. */
export function convertToFileUri(uri: string): string | null {
  const root = roots.find(({ storageUri }) =>
    isWithinDirectory(uri, storageUri)
  );
  return root ? root.fileUri + uri.slice(root.storageUri.length) : null;
}

/**
 * Returns the storage URI of an encoded `file://` URI in app storage, and any
 * other URI unchanged. Throws if the path climbs out of its root.
 */
export function convertToStorageUri(platformUri: string): string {
  const uri = normalizeFileUri(platformUri);
  const root = roots.find(({ fileUri }) => isWithinDirectory(uri, fileUri));
  return root
    ? decodePath(uri.slice(root.fileUri.length)).reduce(
        appendPathSegment,
        root.storageUri
      )
    : platformUri;
}

/** Returns the unencoded segments of an encoded path. */
export function decodePath(encodedPath: string): string[] {
  return encodedPath.split('/').filter(Boolean).map(decodeURIComponent);
}

/** Returns whether `uri` lies in the cache, temporary or app group directory. */
export function isTemporaryUri(uri: string): boolean {
  return (
    uri.startsWith(STORAGE_SCHEME) &&
    !isWithinDirectory(uri, getStorageUri('documents', []))
  );
}
