import type { Database } from '../database/database';
import { logUnexpectedError } from '../services/failures';
import type { Services } from '../services/services';
import { createOutputWriter } from './outputWriter';
import { createReleaser } from './releaser';
import { createShareSender } from './shareSender';
import { createShelfAdder } from './shelfAdder';
import { createShelfStorage } from './shelfStorage';
import { SCRATCH_DIRECTORIES } from './staging';
import { createTaskStorage } from './taskStorage';

export function createStorage(services: Services, database: Database) {
  const { files } = services;
  const outputs = createOutputWriter(files, database);
  const releases = createReleaser(services, database);
  const shelf = createShelfStorage(files, database);
  const tasks = createTaskStorage(files, database);

  return {
    outputs,
    releases,
    shelf,
    shelfAdder: createShelfAdder(services, database, { shelf, releases }),
    tasks,
    sharing: createShareSender(services),

    /**
     * Deletes what a killed process left behind. It must end before any write
     * begins. Whatever fails here is tried again at the next start.
     */
    async recoverAfterKill() {
      // A partial output is compared with its source, so the sources go later.
      await outputs.discardPartialFiles().catch(logUnexpectedError);
      const cleanups = [
        shelf.recoverInterruptedItems(),
        tasks.deleteOrphans(),
        database.pendingReleases
          .activateDeferredReleases()
          .then(releases.runPendingReleases),
        ...SCRATCH_DIRECTORIES.map((name) =>
          files.deleteEntry(files.getStorageUri('cache', [name]))
        ),
      ];
      await Promise.all(
        cleanups.map((cleanup) => cleanup.catch(logUnexpectedError))
      );
    },
  };
}

export type AppStorage = ReturnType<typeof createStorage>;
