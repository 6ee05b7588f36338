import type { TaskItem } from '../models/taskItem';
import { JSON_LIST, type SqlExecutor } from './sqlExecutor';

export function createTaskItemRepository({ execute, queryRows }: SqlExecutor) {
  async function queryItems(condition: string, parameter: string) {
    const rows = await queryRows<{ data: string }>(
      `SELECT data FROM task_items WHERE ${condition} ORDER BY position`,
      [parameter]
    );
    return rows.map(({ data }): TaskItem => JSON.parse(data));
  }

  async function hasUnfinishedItem(condition: string, parameters: string[]) {
    const rows = await queryRows(
      `SELECT 1 FROM task_items WHERE ${condition} AND is_unfinished = 1 LIMIT 1`,
      parameters
    );
    return rows.length > 0;
  }

  return {
    listItems: (taskId: string) => queryItems('task_id = ?', taskId),

    /** Lists the items that are pending or that a retry would repeat. */
    listUnfinishedItems: (taskIds: readonly string[]) =>
      queryItems(
        `task_id IN ${JSON_LIST} AND is_unfinished = 1`,
        JSON.stringify(taskIds)
      ),

    /** Lists the unfinished items, and all of a task that stored no result. */
    listUnreleasedItems: (taskIds: readonly string[]) =>
      queryItems(
        `task_id IN ${JSON_LIST} AND (is_unfinished = 1
           OR (SELECT result FROM tasks WHERE tasks.id = task_id) = 'null')`,
        JSON.stringify(taskIds)
      ),

    hasUnfinishedItems: (taskId: string) =>
      hasUnfinishedItem('task_id = ?', [taskId]),

    /** Returns whether an unfinished item still has to read the dropped file. */
    isSourceInUse: (uri: string) =>
      hasUnfinishedItem(`source_uri = ? AND data ->> '$.current.uri' = ?`, [
        uri,
        uri,
      ]),

    insertItems: (taskId: string, items: readonly TaskItem[]) =>
      execute(
        `INSERT INTO task_items (id, task_id, position, data)
         SELECT value ->> 'id', ?, key, value FROM json_each(?)`,
        [taskId, JSON.stringify(items)]
      ),

    updateItem: (item: TaskItem) =>
      execute('UPDATE task_items SET data = ? WHERE id = ?', [
        JSON.stringify(item),
        item.id,
      ]),

    cancelUnfinishedItems: (taskId: string) =>
      execute(
        `UPDATE task_items SET data = json_set(data, '$.state', 'cancelled')
         WHERE task_id = ? AND is_unfinished = 1`,
        [taskId]
      ),
  };
}
