import pLimit from 'p-limit';

import type { Database } from '../database/database';
import type { Release } from '../database/pendingReleaseRepository';
import type { InputItem } from '../models/inputItem';
import { logUnexpectedError } from '../services/failures';
import type { Services } from '../services/services';

/** Lists the grants and temporary copies that dropped `items` hold. */
export function listSourceReleases(items: readonly InputItem[]): Release[] {
  return items.flatMap((item) =>
    item.kind === 'file' && item.origin !== 'shelf'
      ? {
          kind: item.origin === 'original' ? 'grant' : 'temporaryCopy',
          key: item.uri,
        }
      : []
  );
}

/**
 * Gives up grants, temporary copies and secrets. None of them can be listed,
 * so the transaction that ends their use records them as pending releases.
 */
export function createReleaser(
  { files, secrets }: Services,
  database: Database
) {
  const { pendingReleases, shelfItems, taskItems } = database;
  const serialize = pLimit(1);

  async function runRelease({ kind, key }: Release) {
    if (kind === 'secret') return secrets.deleteSecret(key);
    // Whatever still reads the file records its own release when it ends.
    if (await taskItems.isSourceInUse(key)) return;
    if (await shelfItems.isSourceInUse(key)) return;
    await (kind === 'grant'
      ? files.releaseFileAccess(key)
      : files.discardTemporaryCopy(key));
  }

  async function runPendingReleases() {
    const completedIds: number[] = [];
    for (const release of await pendingReleases.listReleases()) {
      try {
        await runRelease(release);
        completedIds.push(release.id);
      } catch (error) {
        logUnexpectedError(error);
      }
    }
    if (completedIds.length > 0)
      await pendingReleases.deleteReleases(completedIds);
  }

  return {
    /** Never rejects. A release that fails stays pending for the next call. */
    runPendingReleases: () =>
      serialize(runPendingReleases).catch(logUnexpectedError),

    /** Sets the releases that the next start runs if this process is killed. */
    setDeferredReleases: (releases: readonly Release[]) =>
      database.runTransaction(async (transaction) => {
        await transaction.pendingReleases.deleteDeferredReleases();
        await transaction.pendingReleases.insertReleases(releases, {
          isDeferred: true,
        });
      }),

    /** Releases `items` at once, unless a task or a shelf has yet to read them. */
    async releaseSources(items: readonly InputItem[]) {
      for (const release of listSourceReleases(items))
        await runRelease(release);
    },
  };
}

export type Releaser = ReturnType<typeof createReleaser>;
