import type { Database } from '../database/database';
import type { ShelfCopy } from '../database/shelfItemRepository';
import type { Failure } from '../models/failure';
import type { FileItem, InputItem } from '../models/inputItem';
import { isShelfContent } from '../models/shelfItem';
import { logUnexpectedError, toFailure } from '../services/failures';
import type { Services } from '../services/services';
import { identifyItems } from './fileType';
import type { Releaser } from './releaser';
import { findShelfGridId, type ShelfStorage } from './shelfStorage';

export interface ShelfAddResult {
  /** The given items that are now on the shelf. */
  addedItems: InputItem[];
  /** Why the first of the others is not. */
  failure: Failure | null;
}

export interface FailedCopy {
  source: FileItem;
  failure: Failure;
}

/** Receives each change in the number of files that a shelf is waiting for. */
type CountListener = (gridId: string, difference: number) => void;

/**
 * Adds dropped items to a shelf. All rows are stored before the first copy, so
 * the next start can finish a drop that a kill interrupted.
 */
export function createShelfAdder(
  { files, generateUuid }: Services,
  database: Database,
  { shelf, releases }: { shelf: ShelfStorage; releases: Releaser }
) {
  function queueItems(preferredGridId: string, items: readonly InputItem[]) {
    return database.runTransaction(async (transaction) => {
      const gridId = await findShelfGridId(transaction, preferredGridId);
      const ids: string[] = [];
      for (const content of items.filter(isShelfContent)) {
        const id = generateUuid();
        await transaction.shelfItems.insertItem(id, gridId, content, 'queued');
        ids.push(id);
      }
      return transaction.shelfItems.findCopies(ids);
    });
  }

  async function copyFiles(
    copies: readonly ShelfCopy[],
    onCountChange: CountListener
  ): Promise<FailedCopy[]> {
    for (const { gridId } of copies) onCountChange(gridId, 1);
    for (const { source } of copies) {
      if (source.origin !== 'original') continue;
      await files.persistFileAccess(source.uri).catch(logUnexpectedError);
    }

    const failedCopies: FailedCopy[] = [];
    for (const copy of copies) {
      try {
        await shelf.copyFile(copy, {});
      } catch (error) {
        logUnexpectedError(error);
        failedCopies.push({ source: copy.source, failure: toFailure(error) });
      }
      onCountChange(copy.gridId, -1);
    }
    await releases.runPendingReleases();
    return failedCopies;
  }

  return {
    async addItems(
      gridId: string,
      items: readonly InputItem[],
      onCountChange: CountListener
    ): Promise<ShelfAddResult> {
      const copies = await queueItems(
        gridId,
        await identifyItems(files, items)
      );
      const failedCopies = await copyFiles(copies, onCountChange);
      const failedUris = new Set(failedCopies.map(({ source }) => source.uri));
      const refusal: Failure | null = items.every(isShelfContent)
        ? null
        : { code: 'directoryNotAccepted' };
      return {
        addedItems: items
          .filter(isShelfContent)
          .filter((item) => item.kind !== 'file' || !failedUris.has(item.uri)),
        failure: failedCopies[0]?.failure ?? refusal,
      };
    },

    /** Copies the files that an earlier process left queued. */
    resumeCopies: (onCountChange: CountListener) =>
      copyFiles(shelf.takeInterruptedCopies(), onCountChange),
  };
}
