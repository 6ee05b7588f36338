import type { ArchiveService } from '@tiledrop/mobile/src/services/archiveService';
import { zipSync } from 'fflate';

import type { FakeContext } from './fakeContext';
import { getParentPath } from './files/fakeDisk';
import {
  formatUri,
  getEntry,
  isAppStoragePath,
  parseUri,
} from './files/fileUris';

export function createFakeArchiveService({
  disk,
  process,
}: FakeContext): ArchiveService {
  return {
    async zipDirectory(directoryUri, archiveUri, onProgress) {
      await process.beginOperation('archives.zipDirectory');
      const directoryPath = getEntry(disk, directoryUri, 'directory').path;
      const archivePath = parseUri(archiveUri).path;
      if (!isAppStoragePath(directoryPath) || !isAppStoragePath(archivePath)) {
        throw new Error(
          `${directoryUri} and ${archiveUri} must be in app storage`
        );
      }
      getEntry(
        disk,
        formatUri({ path: getParentPath(archivePath) }),
        'directory'
      );

      onProgress(0);
      const archiveEntries = disk
        .listDescendants(directoryPath)
        .map((entry) => [
          entry.path.slice(directoryPath.length + 1) +
            (entry.isDirectory ? '/' : ''),
          disk.readBytes(entry),
        ]);
      disk.createFile(archivePath, zipSync(Object.fromEntries(archiveEntries)));
      await disk.flush();
      onProgress(1);
    },
  };
}
