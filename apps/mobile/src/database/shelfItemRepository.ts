import { getNameKey, numberFileName } from '../models/fileName';
import type { FileItem } from '../models/inputItem';
import { getItemName } from '../models/itemKind';
import type {
  ShelfContent,
  ShelfItem,
  ShelfSummary,
} from '../models/shelfItem';
import type { SqlValue } from '../services/sqlConnection';
import { JSON_LIST, type SqlExecutor } from './sqlExecutor';

/**
 * After a kill, the copy of a dropped file (`queued`) is resumed, and that of a
 * task's output (`copying`) is deleted, because its task makes it again.
 */
type CopyState = 'queued' | 'copying';

/**
 * A row exists for as long as its file may. Only `ready` rows are listed,
 * `removed` ones can be restored, and `deleted` ones await their file's deletion.
 */
type ShelfItemState = CopyState | 'ready' | 'removed' | 'deleted';

type ShelfItemRow = Omit<ShelfItem, 'content'> & { content: string };

/** Describes an item whose file has yet to be copied. */
export interface ShelfCopy extends Pick<ShelfItem, 'id' | 'gridId' | 'name'> {
  state: CopyState;
  source: FileItem;
  /** The grid whose directory holds the file. Moving the item leaves it there. */
  directoryGridId: string;
}

function parseRow(row: ShelfItemRow): ShelfItem {
  const content: ShelfContent = {
    ...JSON.parse(row.content),
    shelfItemId: row.id,
  };
  return {
    ...row,
    content: content.kind === 'file' ? { ...content, name: row.name } : content,
  };
}

export function createShelfItemRepository({ execute, queryRows }: SqlExecutor) {
  async function queryItems(clauses: string, parameters: SqlValue[]) {
    const rows = await queryRows<ShelfItemRow>(
      `SELECT shelf_items.id, grid_id AS gridId, name, content,
         added_at AS addedAt ${clauses}`,
      parameters
    );
    return rows.map(parseRow);
  }

  async function queryCopies(condition: string, parameters: SqlValue[] = []) {
    const rows = await queryRows<
      Omit<ShelfCopy, 'source'> & { source: string }
    >(
      `SELECT id, grid_id AS gridId, name, state, content AS source,
         directory_grid_id AS directoryGridId
       FROM shelf_items WHERE ${condition} ORDER BY rowid`,
      parameters
    );
    return rows.map((row): ShelfCopy => ({
      ...row,
      source: JSON.parse(row.source),
    }));
  }

  async function hasRow(condition: string, parameters: SqlValue[]) {
    const rows = await queryRows(
      `SELECT 1 FROM shelf_items WHERE ${condition} LIMIT 1`,
      parameters
    );
    return rows.length > 0;
  }

  const isNameTaken = (gridId: string, name: string) =>
    hasRow(`grid_id = ? AND name_key = ? AND state != 'deleted'`, [
      gridId,
      getNameKey(name),
    ]);

  /** Returns free values for name, name_key, original_name_key, copy_number. */
  async function findNameValues(gridId: string, content: ShelfContent) {
    const originalName = getItemName(content);
    if (content.kind !== 'file') return [originalName, null, null, 1];

    const originalKey = getNameKey(originalName);
    let name = originalName;
    let copyNumber = 1;
    while (await isNameTaken(gridId, name)) {
      const [highest] = await queryRows<{ copyNumber: number | null }>(
        `SELECT max(copy_number) AS copyNumber FROM shelf_items
         WHERE grid_id = ? AND original_name_key = ?`,
        [gridId, originalKey]
      );
      copyNumber = Math.max(copyNumber, highest?.copyNumber ?? 1) + 1;
      name = numberFileName(originalName, copyNumber);
    }
    return [name, getNameKey(name), originalKey, copyNumber];
  }

  return {
    /** Lists the newest items first. */
    listItems: (gridId: string, limit: number, offset = 0) =>
      queryItems(
        `FROM shelf_items WHERE state = 'ready' AND grid_id = ?
         ORDER BY added_at DESC, rowid DESC LIMIT ? OFFSET ?`,
        [gridId, limit, offset]
      ),

    /** Returns the items in the order of `ids`. */
    findItems: (ids: readonly string[]) =>
      queryItems(
        `FROM json_each(?) AS list CROSS JOIN shelf_items
         WHERE shelf_items.id = list.value AND state = 'ready'
         ORDER BY list.key`,
        [JSON.stringify(ids)]
      ),

    /** Lists the IDs in the order in which the items were added. */
    async listItemIds(gridId: string) {
      const rows = await queryRows<{ id: string }>(
        `SELECT id FROM shelf_items WHERE state = 'ready' AND grid_id = ?
         ORDER BY added_at, rowid`,
        [gridId]
      );
      return rows.map(({ id }) => id);
    },

    async getSummaries(): Promise<Record<string, ShelfSummary>> {
      const rows = await queryRows<ShelfSummary & { gridId: string }>(
        `SELECT grid_id AS gridId, count(*) AS itemCount,
           count(size_bytes) AS fileCount, total(size_bytes) AS totalBytes
         FROM shelf_items WHERE state = 'ready' GROUP BY grid_id`
      );
      return Object.fromEntries(
        rows.map(({ gridId, ...summary }) => [gridId, summary])
      );
    },

    /** Inserts the item under a free name. Call it in a transaction. */
    async insertItem(
      id: string,
      gridId: string,
      content: ShelfContent,
      copyState: CopyState
    ) {
      const isFile = content.kind === 'file';
      await execute(
        // A repeated attempt keeps its directory, which may hold a partial file.
        `REPLACE INTO shelf_items (name, name_key, original_name_key,
           copy_number, id, grid_id, state, content, added_at, directory_grid_id)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?,
           coalesce((SELECT directory_grid_id FROM shelf_items WHERE id = ?), ?))`,
        [
          ...(await findNameValues(gridId, content)),
          id,
          gridId,
          isFile ? copyState : 'ready',
          JSON.stringify(content),
          Date.now(),
          id,
          isFile ? gridId : null,
        ]
      );
    },

    isItemDeleted: (id: string) => hasRow(`id = ? AND state = 'deleted'`, [id]),

    findCopies: (ids: readonly string[]) =>
      queryCopies(`id IN ${JSON_LIST} AND directory_grid_id IS NOT NULL`, [
        JSON.stringify(ids),
      ]),

    listQueuedCopies: () => queryCopies(`state = 'queued'`),

    /** Returns whether a queued copy still has to read the dropped file. */
    isSourceInUse: (uri: string) =>
      hasRow(`state = 'queued' AND content ->> 'uri' = ?`, [uri]),

    isDirectoryInUse: (gridId: string) =>
      hasRow('directory_grid_id = ?', [gridId]),

    completeCopy: (id: string, content: ShelfContent & { sizeBytes: number }) =>
      execute(
        `UPDATE shelf_items SET state = 'ready', content = ?, size_bytes = ?
         WHERE id = ?`,
        [JSON.stringify(content), content.sizeBytes, id]
      ),

    /** Gives the item a free name on another shelf. Call it in a transaction. */
    async moveItem({ id, content }: ShelfItem, gridId: string) {
      await execute(
        `UPDATE shelf_items SET name = ?, name_key = ?, original_name_key = ?,
           copy_number = ?, grid_id = ?
         WHERE id = ?`,
        [...(await findNameValues(gridId, content)), gridId, id]
      );
    },

    changeState: (
      ids: readonly string[],
      previousState: ShelfItemState,
      state: ShelfItemState
    ) =>
      execute(
        // The unary plus keeps the planner on the primary key.
        `UPDATE shelf_items SET state = ? WHERE id IN ${JSON_LIST} AND +state = ?`,
        [state, JSON.stringify(ids), previousState]
      ),

    /** Deletes the item even if it is removed, so that Undo cannot restore it. */
    releaseItem: (id: string) =>
      execute(`UPDATE shelf_items SET state = 'deleted' WHERE id = ?`, [id]),

    /** Deletes a shelf's items. Those still being copied go to another shelf. */
    async releaseGridItems(gridId: string, fallbackGridId: string) {
      await execute(
        `UPDATE shelf_items SET grid_id = ?
         WHERE state IN ('queued', 'copying') AND grid_id = ?`,
        [fallbackGridId, gridId]
      );
      await execute(
        `UPDATE shelf_items SET state = 'deleted' WHERE grid_id = ?`,
        [gridId]
      );
    },

    /** Deletes what an earlier process was copying or could still restore. */
    releaseInterruptedItems: () =>
      execute(
        `UPDATE shelf_items SET state = 'deleted'
         WHERE state IN ('copying', 'removed')`
      ),

    /** Lists the deleted items whose files no task needs. */
    listPurgeableItems: () =>
      queryRows<{ id: string; directoryGridId: string | null }>(
        `SELECT id, directory_grid_id AS directoryGridId FROM shelf_items
         WHERE state = 'deleted' AND NOT EXISTS (
           SELECT 1 FROM task_items
           WHERE shelf_item_id = shelf_items.id AND is_unfinished = 1)`
      ),

    purgeItems: (ids: readonly string[]) =>
      execute(`DELETE FROM shelf_items WHERE id IN ${JSON_LIST}`, [
        JSON.stringify(ids),
      ]),
  };
}
