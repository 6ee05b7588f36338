import type { FileSystemItem } from '../models/itemKind';
import { JSON_LIST, type SqlExecutor } from './sqlExecutor';

const IS_PARTIAL = `data ->> 'verifiedCopy' IS NULL`;

/** Journals a write to a user's directory until its step is recorded. */
export interface PendingOutput {
  taskItemId: string;
  source: FileSystemItem;
  directoryUri: string;
  name: string;
  /** Null until the entry is known to have been created. */
  uri: string | null;
  /** Null until the copy is complete and verified. */
  verifiedCopy: FileSystemItem | null;
}

export function createPendingOutputRepository({
  execute,
  queryRows,
}: SqlExecutor) {
  async function queryOutputs(condition: string, parameters: string[] = []) {
    const rows = await queryRows<{ data: string }>(
      `SELECT data FROM pending_outputs WHERE ${condition}`,
      parameters
    );
    return rows.map(({ data }): PendingOutput => JSON.parse(data));
  }

  return {
    listPartialFiles: () =>
      queryOutputs(`${IS_PARTIAL} AND data ->> '$.source.kind' = 'file'`),

    listPartialOutputs: (taskIds: readonly string[]) =>
      queryOutputs(
        `${IS_PARTIAL} AND
         (SELECT task_id FROM task_items WHERE id = task_item_id) IN ${JSON_LIST}`,
        [JSON.stringify(taskIds)]
      ),

    async findOutput(taskItemId: string) {
      const [output] = await queryOutputs('task_item_id = ?', [taskItemId]);
      return output ?? null;
    },

    saveOutput: (output: PendingOutput) =>
      execute(
        'REPLACE INTO pending_outputs (task_item_id, data) VALUES (?, ?)',
        [output.taskItemId, JSON.stringify(output)]
      ),

    deleteOutput: (taskItemId: string) =>
      execute('DELETE FROM pending_outputs WHERE task_item_id = ?', [
        taskItemId,
      ]),
  };
}
