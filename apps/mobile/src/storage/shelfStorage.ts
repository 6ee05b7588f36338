import type { Database } from '../database/database';
import type { FileItem } from '../models/inputItem';
import type { ShelfContent, ShelfItem } from '../models/shelfItem';
import { createEmitter } from '../services/createEmitter';
import { logUnexpectedError } from '../services/failures';
import type { FileService } from '../services/fileService';
import { copyIntoStorage, type CopyOptions } from './verifiedCopy';

const SHELVES_DIRECTORY = 'shelves';

/** Keeps the shelf's rows and files in step. */
export function createShelfStorage(files: FileService, database: Database) {
  const { shelfItems } = database;
  const changes = createEmitter();

  /** Deletes the files, then the rows, of deleted items that no task needs. */
  async function purgeItems() {
    const items = await shelfItems.listPurgeableItems();
    if (items.length === 0) return;
    for (const { directoryUri } of items) {
      if (directoryUri) await files.deleteEntry(directoryUri);
    }
    await shelfItems.purgeItems(items.map(({ id }) => id));
  }

  /** Inserts the row and returns the path of the item's directory. */
  function insertItem(
    id: string,
    preferredGridId: string,
    content: ShelfContent
  ) {
    return database.runTransaction(async (transaction) => {
      const gridId = (await transaction.grids.hasGrid(preferredGridId))
        ? preferredGridId
        : (await transaction.settings.getSettings()).defaultGridId;
      const path = [SHELVES_DIRECTORY, gridId, id];
      const directoryUri =
        content.kind === 'file' ? files.getStorageUri('documents', path) : null;
      // A failed attempt with this ID may have left its row behind.
      await transaction.shelfItems.purgeItems([id]);
      await transaction.shelfItems.insertItem({
        id,
        gridId,
        content,
        directoryUri,
      });
      return path;
    });
  }

  async function copyFile(
    id: string,
    file: FileItem,
    path: string[],
    options: CopyOptions
  ) {
    try {
      const name = await shelfItems.getName(id);
      const copy = await copyIntoStorage(
        files,
        { ...file, name },
        path,
        options
      );
      await shelfItems.completeCopy(id, { ...copy, origin: 'shelf' });
    } catch (error) {
      await shelfItems
        .changeState([id], 'copying', 'deleted')
        .then(purgeItems)
        .catch(logUnexpectedError);
      throw error;
    }
  }

  return {
    onChange: changes.subscribe,
    purgeItems,

    /**
     * Adds `content` once per `id`. If the grid was deleted meanwhile, the item
     * goes to the default grid's shelf.
     */
    async addItem(
      id: string,
      gridId: string,
      content: ShelfContent,
      options: CopyOptions
    ): Promise<ShelfItem> {
      const [existingItem] = await shelfItems.findItems([id]);
      if (existingItem) return existingItem;

      const path = await insertItem(id, gridId, content);
      if (content.kind === 'file') await copyFile(id, content, path, options);
      const [item] = await shelfItems.findItems([id]);
      if (!item)
        throw new Error(`Shelf item ${id} was deleted while being added`);
      changes.emit();
      return item;
    },

    /** Takes an item off its shelf. Its file stays until `purgeItems`. */
    async releaseItem(id: string) {
      await shelfItems.changeState([id], 'ready', 'deleted');
      changes.emit();
    },

    /** Keeps the directory while moved items or tasks have files in it. */
    async deleteGridFiles(gridId: string) {
      await purgeItems();
      const uri = await files.createStorageDirectory('documents', [
        SHELVES_DIRECTORY,
        gridId,
      ]);
      if ((await files.listDirectory(uri)).length === 0)
        await files.deleteEntry(uri);
    },

    async discardInterruptedItems() {
      await shelfItems.releaseInterruptedItems();
      await purgeItems();
    },
  };
}
