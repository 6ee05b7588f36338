import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { getContentStreams } from '../../../modules/tiledrop-system/contentStreams';
import {
  fileAccess,
  type DocumentRow,
} from '../../../modules/tiledrop-system/fileAccess';
import type { DirectoryEntry, FileReader } from '../../services/fileService';
import { ServiceError } from '../../services/serviceError';
import {
  addDisplayPath,
  DIRECTORY_MIME_TYPE,
  getDocumentDisplayPath,
  parseStoragePath,
  removeDisplayPath,
  replaceDocumentId,
  type StoragePath,
} from './documentUris';
import type { FileBackend } from './fileBackend';

const CHUNK_BYTE_COUNT = 1024 * 1024;

// Past its limit Android drops the oldest grants, which are those of
// directory tiles, so file grants stop short of it.
const SYSTEM_GRANT_LIMIT = Number(Platform.Version) >= 30 ? 512 : 128;
const RESERVED_GRANT_COUNT = 32;

export async function findDocument(uri: string): Promise<DocumentRow | null> {
  const rows = await fileAccess.queryDocuments(removeDisplayPath(uri));
  return rows?.[0] ?? null;
}

function createEntry(
  parentUri: string,
  { id, name, mimeType }: DocumentRow
): DirectoryEntry {
  const documentUri = replaceDocumentId(parentUri, id);
  const isDirectory = mimeType === DIRECTORY_MIME_TYPE;
  const uri = isDirectory
    ? addDisplayPath(documentUri, [...getDocumentDisplayPath(parentUri), name])
    : documentUri;
  return { uri, name, isDirectory };
}

async function createDocument(
  parentUri: string,
  name: string,
  mimeType: string
) {
  const uri = await fileAccess.createDocument(
    removeDisplayPath(parentUri),
    name,
    mimeType
  );
  const row = uri ? await findDocument(uri) : null;
  if (!row) {
    throw new ServiceError(
      'accessDenied',
      `document "${name}" was not created`
    );
  }
  return createEntry(parentUri, row);
}

async function openReader(uri: string): Promise<FileReader> {
  const streams = getContentStreams();
  const streamId = await streams.openInput(uri);
  return {
    readChunk: (maxByteCount) => streams.readBytes(streamId, maxByteCount),
    close: () => streams.closeStream(streamId),
  };
}

async function countBytes(uri: string): Promise<number> {
  const reader = await openReader(uri);
  try {
    let byteCount = 0;
    let chunk: Uint8Array;
    do {
      chunk = await reader.readChunk(CHUNK_BYTE_COUNT);
      byteCount += chunk.length;
    } while (chunk.length > 0);
    return byteCount;
  } finally {
    await reader.close();
  }
}

async function hasDirectoryAccess(directoryUri: string): Promise<boolean> {
  const row = await findDocument(directoryUri).catch(() => null);
  return row?.mimeType === DIRECTORY_MIME_TYPE;
}

async function findStoragePath(uri: string): Promise<StoragePath | null> {
  // The picker's Recent and Images views return media documents.
  return (
    parseStoragePath(uri) ??
    parseStoragePath((await fileAccess.findStorageDocument(uri)) ?? uri)
  );
}

/** Accesses Android documents and the content that other apps share. */
export const documentBackend: FileBackend = {
  openReader,
  hasDirectoryAccess,
  getDisplayPath: getDocumentDisplayPath,

  async getFileSize(uri) {
    const length = await getContentStreams().getLength(uri);
    return length >= 0 ? length : countBytes(uri);
  },

  async listDirectory(directoryUri) {
    const rows = await fileAccess.queryDocuments(
      `${removeDisplayPath(directoryUri)}/children`
    );
    if (!rows) {
      throw new ServiceError(
        'fileNotFound',
        `directoryUri "${directoryUri}" does not exist`
      );
    }
    return rows.map((row) => createEntry(directoryUri, row));
  },

  createFile(directoryUri, name, mimeType) {
    // External storage stores no type, and appends an extension to a name that
    // does not match any type but this one.
    return createDocument(
      directoryUri,
      name,
      parseStoragePath(directoryUri) ? 'application/octet-stream' : mimeType
    );
  },

  createDirectory: (parentUri, name) =>
    createDocument(parentUri, name, DIRECTORY_MIME_TYPE),

  async openWriter(uri) {
    const streams = getContentStreams();
    // Mode `w` need not truncate, but some cloud providers accept no other.
    const streamId = await streams
      .openOutput(uri, 'wt')
      .catch(() => streams.openOutput(uri, 'w'));
    return {
      writeChunk: (bytes) => streams.writeBytes(streamId, bytes),
      async close() {
        await streams.closeStream(streamId);
        await fileAccess.syncFile(uri);
      },
    };
  },

  calculateSha256: (uri) => new File(uri).digest('SHA-256'),

  async deleteEntry(uri) {
    if (
      (await findDocument(uri)) &&
      !(await fileAccess.deleteDocument(removeDisplayPath(uri)))
    ) {
      throw new ServiceError('accessDenied', `uri "${uri}" was not deleted`);
    }
  },

  persistFileAccess: (uri) =>
    fileAccess.takeGrant(uri, SYSTEM_GRANT_LIMIT - RESERVED_GRANT_COUNT),

  releaseFileAccess: (uri) => fileAccess.releaseGrant(uri),

  async findParentDirectory(fileUri, grantedDirectoryUris) {
    const filePath = await findStoragePath(fileUri);
    if (!filePath) {
      return null;
    }
    const parentSegments = filePath.pathSegments.slice(0, -1);
    for (const grantedUri of grantedDirectoryUris) {
      const grantedPath = parseStoragePath(grantedUri);
      if (
        grantedPath?.volume === filePath.volume &&
        grantedPath.pathSegments.every(
          (name, index) => name === parentSegments[index]
        ) &&
        (await hasDirectoryAccess(grantedUri))
      ) {
        return grantedPath.pathSegments.length === parentSegments.length
          ? grantedUri
          : replaceDocumentId(
              grantedUri,
              `${filePath.volume}:${parentSegments.join('/')}`
            );
      }
    }
    return null;
  },
};
