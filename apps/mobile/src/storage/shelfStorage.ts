import pLimit from 'p-limit';

import type { Database, Repositories } from '../database/database';
import type { ShelfCopy } from '../database/shelfItemRepository';
import type { ShelfContent } from '../models/shelfItem';
import { createEmitter } from '../services/createEmitter';
import { logUnexpectedError } from '../services/failures';
import type { FileService } from '../services/fileService';
import { listSourceReleases } from './releaser';
import { copyIntoStorage, type CopyOptions } from './verifiedCopy';

const SHELVES_DIRECTORY = 'shelves';

/** Returns the default grid's ID if `preferredGridId` has been deleted. */
export async function findShelfGridId(
  { grids, settings }: Repositories,
  preferredGridId: string
): Promise<string> {
  return (await grids.hasGrid(preferredGridId))
    ? preferredGridId
    : (await settings.getSettings()).defaultGridId;
}

/** Keeps the shelf's rows and files consistent. */
export function createShelfStorage(files: FileService, database: Database) {
  const { shelfItems } = database;
  const changes = createEmitter();
  const serializePurges = pLimit(1);
  let interruptedCopies: ShelfCopy[] = [];

  const deletePath = (...path: string[]) =>
    files.deleteEntry(
      files.getStorageUri('documents', [SHELVES_DIRECTORY, ...path])
    );

  /** Deletes the files, then the rows, of deleted items that no task needs. */
  const purgeItems = () =>
    serializePurges(async () => {
      const purgedIds: string[] = [];
      for (const item of await shelfItems.listPurgeableItems()) {
        try {
          if (item.directoryGridId)
            await deletePath(item.directoryGridId, item.id);
          purgedIds.push(item.id);
        } catch (error) {
          logUnexpectedError(error);
        }
      }
      if (purgedIds.length > 0) await shelfItems.purgeItems(purgedIds);
    });

  async function discardFailedCopy({ id, state, source }: ShelfCopy) {
    await database.runTransaction(async (transaction) => {
      await transaction.shelfItems.changeState([id], state, 'deleted');
      // A temporary copy stays, because the user can drop it again.
      if (source.origin !== 'original') return;
      await transaction.pendingReleases.insertReleases(
        listSourceReleases([source])
      );
    });
    await purgeItems();
  }

  async function copyFile(copy: ShelfCopy, options: CopyOptions) {
    const { id, state, directoryGridId, name, source } = copy;
    try {
      const file = await copyIntoStorage(
        files,
        { ...source, name, origin: 'shelf' },
        [SHELVES_DIRECTORY, directoryGridId, id],
        options
      );
      await database.runTransaction(async (transaction) => {
        await transaction.shelfItems.completeCopy(id, file);
        if (state !== 'queued') return;
        await transaction.pendingReleases.insertReleases(
          listSourceReleases([source])
        );
      });
      changes.emit();
      return file;
    } catch (error) {
      await discardFailedCopy(copy).catch(logUnexpectedError);
      throw error;
    }
  }

  return {
    onChange: changes.subscribe,
    purgeItems,
    copyFile,

    /** Adds a task's output once per `id`, however often it is repeated. */
    async addItem(
      id: string,
      preferredGridId: string,
      content: ShelfContent,
      options: CopyOptions
    ): Promise<ShelfContent> {
      const [existingItem] = await shelfItems.findItems([id]);
      if (existingItem) return existingItem.content;
      // A purge that is under way must not delete the new attempt's file.
      if (await shelfItems.isItemDeleted(id)) await purgeItems();

      const [copy] = await database.runTransaction(async (transaction) => {
        const gridId = await findShelfGridId(transaction, preferredGridId);
        await transaction.shelfItems.insertItem(id, gridId, content, 'copying');
        return transaction.shelfItems.findCopies([id]);
      });
      if (!copy) changes.emit();
      const storedContent = copy ? await copyFile(copy, options) : content;
      return { ...storedContent, shelfItemId: id };
    },

    /** Takes an item off its shelf. Its file stays until `purgeItems`. */
    async releaseItem(id: string) {
      await shelfItems.releaseItem(id);
      changes.emit();
    },

    /** Keeps the directory while moved items or tasks have files in it. */
    async deleteGridFiles(gridId: string) {
      await purgeItems();
      if (!(await shelfItems.isDirectoryInUse(gridId)))
        await deletePath(gridId);
    },

    async recoverInterruptedItems() {
      interruptedCopies = await shelfItems.listQueuedCopies();
      await shelfItems.releaseInterruptedItems();
      await purgeItems();
    },

    /** Returns, only once, the copies that an earlier process left queued. */
    takeInterruptedCopies: () => interruptedCopies.splice(0),
  };
}

export type ShelfStorage = ReturnType<typeof createShelfStorage>;
