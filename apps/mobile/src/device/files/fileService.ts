import { Directory } from 'expo-file-system';

import type { FileService } from '../../services/fileService';
import { documentBackend } from './documentBackend';
import { isContentUri } from './documentUris';
import type { FileBackend } from './fileBackend';
import { ignoreMissingFile, translateFileErrors } from './fileErrors';
import { pathBackend } from './pathBackend';
import { getPlatformUri, resolvePlatformUri } from './platformUris';
import { getStorageUri, isTemporaryUri } from './storageUris';

function selectBackend(uri: string): FileBackend {
  return isContentUri(uri) ? documentBackend : pathBackend;
}

function callBackend<Result>(
  uri: string,
  operation: (backend: FileBackend) => Promise<Result>
): Promise<Result> {
  return translateFileErrors(() => operation(selectBackend(uri)));
}

export const fileService: FileService = {
  getStorageUri,
  getDisplayUri: getPlatformUri,

  createStorageDirectory: (area, pathSegments) =>
    translateFileErrors(async () => {
      const uri = getStorageUri(area, pathSegments);
      new Directory(await resolvePlatformUri(uri)).create({
        intermediates: true,
        idempotent: true,
      });
      return uri;
    }),

  getFileSize: (uri) =>
    callBackend(uri, (backend) => backend.getFileSize(uri)).catch(
      ignoreMissingFile
    ),

  listDirectory: (uri) =>
    callBackend(uri, (backend) => backend.listDirectory(uri)),

  createFile: (uri, name, mimeType) =>
    callBackend(uri, (backend) => backend.createFile(uri, name, mimeType)),

  createDirectory: (uri, name) =>
    callBackend(uri, (backend) => backend.createDirectory(uri, name)),

  async openReader(uri) {
    const reader = await callBackend(uri, (backend) => backend.openReader(uri));
    return {
      readChunk: (maxByteCount) =>
        translateFileErrors(() => reader.readChunk(maxByteCount)),
      close: () => reader.close(),
    };
  },

  async openWriter(uri) {
    const writer = await callBackend(uri, (backend) => backend.openWriter(uri));
    return {
      writeChunk: (bytes) =>
        translateFileErrors(() => writer.writeChunk(bytes)),
      close: () => translateFileErrors(() => writer.close()),
    };
  },

  calculateSha256: (uri) =>
    callBackend(uri, (backend) => backend.calculateSha256(uri)),

  deleteEntry: (uri) => callBackend(uri, (backend) => backend.deleteEntry(uri)),

  async discardTemporaryCopy(uri) {
    if (isTemporaryUri(uri)) {
      await fileService.deleteEntry(uri);
    }
  },

  hasDirectoryAccess: (uri) => selectBackend(uri).hasDirectoryAccess(uri),
  persistFileAccess: (uri) => selectBackend(uri).persistFileAccess(uri),
  releaseFileAccess: (uri) => selectBackend(uri).releaseFileAccess(uri),
  getDisplayPath: (uri) => selectBackend(uri).getDisplayPath(uri),
  findParentDirectory: (uri, grantedDirectoryUris) =>
    selectBackend(uri).findParentDirectory(uri, grantedDirectoryUris),
};
