import { getNameKey, numberFileName } from '../models/fileName';
import { getItemName } from '../models/itemKind';
import type {
  ShelfContent,
  ShelfItem,
  ShelfSummary,
} from '../models/shelfItem';
import type { SqlValue } from '../services/sqlConnection';
import { JSON_LIST, type SqlExecutor } from './sqlExecutor';

/**
 * A row exists for as long as its file may. Only `ready` rows are listed,
 * `removed` ones can be restored, and `deleted` ones await their file's deletion.
 */
type ShelfItemState = 'copying' | 'ready' | 'removed' | 'deleted';

type ShelfItemRow = Omit<ShelfItem, 'content'> & { content: string };

interface NewShelfItem {
  id: string;
  gridId: string;
  content: ShelfContent;
  /** The directory that holds only this item's file. */
  directoryUri: string | null;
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

  async function isNameTaken(gridId: string, name: string) {
    const rows = await queryRows(
      `SELECT 1 FROM shelf_items
       WHERE grid_id = ? AND name_key = ? AND state != 'deleted'`,
      [gridId, getNameKey(name)]
    );
    return rows.length > 0;
  }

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
    async insertItem({ id, gridId, content, directoryUri }: NewShelfItem) {
      await execute(
        `INSERT INTO shelf_items (name, name_key, original_name_key,
           copy_number, id, grid_id, state, content, directory_uri, added_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          ...(await findNameValues(gridId, content)),
          id,
          gridId,
          content.kind === 'file' ? 'copying' : 'ready',
          JSON.stringify(content),
          directoryUri,
          Date.now(),
        ]
      );
    },

    async getName(id: string) {
      const [row] = await queryRows<{ name: string }>(
        'SELECT name FROM shelf_items WHERE id = ?',
        [id]
      );
      if (!row) throw new Error(`No shelf item has the ID ${id}`);
      return row.name;
    },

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

    /** Deletes a shelf's items. Those still being copied go to another shelf. */
    async releaseGridItems(gridId: string, fallbackGridId: string) {
      await execute(
        `UPDATE shelf_items SET grid_id = ? WHERE state = 'copying' AND grid_id = ?`,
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
      queryRows<Pick<NewShelfItem, 'id' | 'directoryUri'>>(
        `SELECT id, directory_uri AS directoryUri FROM shelf_items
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
