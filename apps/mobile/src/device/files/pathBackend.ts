import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileAccess } from '../../../modules/tiledrop-system/fileAccess';
import { numberFileName } from '../../models/fileName';
import { ServiceError } from '../../services/serviceError';
import {
  closeBookmark,
  getBookmarkDisplayPath,
  isBookmarkUri,
  openBookmark,
} from './bookmarkUris';
import type { FileBackend } from './fileBackend';
import {
  getPlatformUri,
  resolvePlatformUri,
  resolveReadableUri,
} from './platformUris';
import {
  appendPathSegment,
  decodePath,
  getStorageUri,
  isTemporaryUri,
  isWithinDirectory,
  normalizeFileUri,
} from './storageUris';

const MIN_FREE_BYTE_COUNT = 1024 * 1024;

// iCloud Drive can list a file that is not downloaded as `.<name>.icloud`.
const ICLOUD_PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

/** Returns the current `file://` URI of a directory, or null without access. */
async function locateDirectory(uri: string): Promise<string | null> {
  // Reopening the bookmark notices a directory that the user moved or deleted.
  const fileUri = isBookmarkUri(uri)
    ? await openBookmark(uri).catch(() => null)
    : getPlatformUri(uri);
  return fileUri && new Directory(fileUri).exists ? fileUri : null;
}

/**
 * Numbers a taken name, as Android's providers do. A caller's reservation
 * cannot see a task that writes to the directory through another bookmark.
 */
function findFreeName(parentUri: string, preferredName: string): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const name = numberFileName(preferredName, copyNumber);
    const fileUri = appendPathSegment(parentUri, name);
    // On iOS, creating a file deletes a directory of that name.
    if (!new File(fileUri).exists && !new Directory(fileUri).exists) {
      return name;
    }
  }
}

/** Accesses app storage and the entries behind iOS bookmarks. */
export const pathBackend: FileBackend = {
  async getFileSize(uri) {
    const file = new File(await resolveReadableUri(uri));
    return file.exists ? file.size : null;
  },

  async listDirectory(directoryUri) {
    const entries = await fileAccess.listLocalDirectory(
      await resolvePlatformUri(directoryUri)
    );
    return entries.map(({ name: storedName, isDirectory }) => {
      const name = isBookmarkUri(directoryUri)
        ? storedName.replace(ICLOUD_PLACEHOLDER_PATTERN, '$1')
        : storedName;
      return { uri: appendPathSegment(directoryUri, name), name, isDirectory };
    });
  },

  async createFile(directoryUri, preferredName) {
    const parentUri = await resolvePlatformUri(directoryUri);
    const name = findFreeName(parentUri, preferredName);
    const file = new File(appendPathSegment(parentUri, name));
    file.create();
    // On iOS, `create` ignores a failure of FileManager.createFile.
    if (!file.exists) {
      throw new ServiceError(
        Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT
          ? 'storageFull'
          : 'accessDenied',
        `file "${name}" was not created`
      );
    }
    const uri = appendPathSegment(directoryUri, name);
    return { uri, name, isDirectory: false };
  },

  async createDirectory(parentUri, name) {
    const uri = appendPathSegment(parentUri, name);
    new Directory(await resolvePlatformUri(uri)).create({ idempotent: true });
    return { uri, name, isDirectory: true };
  },

  async openReader(uri) {
    const handle = new File(await resolveReadableUri(uri)).open(
      FileMode.ReadOnly
    );
    return {
      readChunk: (maxByteCount) => handle.readBytes(maxByteCount),
      close: async () => handle.close(),
    };
  },

  async openWriter(uri) {
    const fileUri = await resolvePlatformUri(uri);
    const handle = new File(fileUri).open(FileMode.Truncate);
    return {
      writeChunk: (bytes) => handle.writeBytes(bytes),
      async close() {
        handle.close();
        if (!isTemporaryUri(uri)) {
          await fileAccess.syncFile(fileUri);
        }
      },
    };
  },

  async calculateSha256(uri) {
    const fileUri = await resolveReadableUri(uri);
    return Platform.OS === 'ios'
      ? fileAccess.calculateSha256(fileUri)
      : new File(fileUri).digest('SHA-256');
  },

  async deleteEntry(uri) {
    await fileAccess.deleteLocalEntry(await resolvePlatformUri(uri));
  },

  async hasDirectoryAccess(directoryUri) {
    return (await locateDirectory(directoryUri)) !== null;
  },

  async persistFileAccess(uri) {
    return (
      isBookmarkUri(uri) ||
      isWithinDirectory(uri, getStorageUri('documents', []))
    );
  },

  async releaseFileAccess(uri) {
    if (isBookmarkUri(uri)) {
      await closeBookmark(uri);
    }
  },

  async findParentDirectory(uri, grantedDirectoryUris) {
    const fileUri = normalizeFileUri(await resolvePlatformUri(uri));
    for (const grantedUri of grantedDirectoryUris.filter(isBookmarkUri)) {
      const directoryUri = await locateDirectory(grantedUri);
      if (directoryUri && isWithinDirectory(fileUri, directoryUri)) {
        return decodePath(fileUri.slice(directoryUri.length))
          .slice(0, -1)
          .reduce(appendPathSegment, grantedUri);
      }
    }
    return null;
  },

  getDisplayPath(directoryUri) {
    return isBookmarkUri(directoryUri)
      ? getBookmarkDisplayPath(directoryUri)
      : decodePath(directoryUri).slice(-1);
  },
};
