import pLimit from 'p-limit';
import { subscribe, zip } from 'react-native-zip-archive';

import type { ArchiveService } from '../services/archiveService';
import { translateFileErrors } from './files/fileErrors';
import { resolvePlatformUri } from './files/platformUris';

// Progress events on iOS do not name their archive.
const runExclusively = pLimit(1);

/** Returns an unencoded path, because the library does not decode URIs. */
async function resolvePath(uri: string): Promise<string> {
  return decodeURIComponent(
    (await resolvePlatformUri(uri)).replace('file://', '')
  );
}

export const archiveService: ArchiveService = {
  zipDirectory: (directoryUri, archiveUri, onProgress) =>
    runExclusively(async () => {
      const directoryPath = await resolvePath(directoryUri);
      const archivePath = await resolvePath(archiveUri);
      const subscription = subscribe(({ progress }) => onProgress(progress));
      try {
        await translateFileErrors(() => zip(directoryPath, archivePath));
      } finally {
        subscription.remove();
      }
    }),
};
