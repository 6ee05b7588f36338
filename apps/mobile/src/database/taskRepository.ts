import type { Task, TaskConfig } from '../models/task';
import type { SqlValue } from '../services/sqlConnection';
import { JSON_LIST, type SqlExecutor } from './sqlExecutor';

type EncodedField = 'failure' | 'result' | 'isClipboardPending';

interface TaskRow extends Omit<Task, keyof TaskConfig | EncodedField> {
  config: string;
  failure: string;
  result: string;
  isClipboardPending: number;
}

function parseRow({ config, ...row }: TaskRow): Task {
  return {
    ...row,
    ...JSON.parse(config),
    failure: JSON.parse(row.failure),
    result: JSON.parse(row.result),
    isClipboardPending: row.isClipboardPending === 1,
  };
}

function encodeConfig({ appearance, steps, presets, linkFormat }: TaskConfig) {
  return JSON.stringify({ appearance, steps, presets, linkFormat });
}

// SQLite folds the case of ASCII letters only.
function normalizeSearchText(text: string): string {
  return text.normalize('NFC').toLowerCase();
}

export function createTaskRepository({ execute, queryRows }: SqlExecutor) {
  async function queryTasks(clauses: string, parameters: SqlValue[] = []) {
    const rows = await queryRows<TaskRow>(
      `SELECT id, tile_id AS tileId, grid_id AS gridId, config, state,
         step_index AS stepIndex, attempt_count AS attemptCount,
         item_count AS itemCount, total_bytes AS totalBytes, failure, result,
         is_clipboard_pending AS isClipboardPending, created_at AS createdAt,
         started_at AS startedAt, ended_at AS endedAt
       FROM tasks ${clauses}`,
      parameters
    );
    return rows.map(parseRow);
  }

  return {
    async findTask(id: string) {
      const [task] = await queryTasks('WHERE id = ?', [id]);
      return task ?? null;
    },

    listActiveTasks: () => queryTasks('WHERE ended_at IS NULL ORDER BY rowid'),

    listClipboardTasks: () =>
      queryTasks('WHERE is_clipboard_pending = 1 ORDER BY rowid'),

    /** Lists the ended tasks that contain every word of `query`, latest first. */
    listEndedTasks: (query: string, limit: number, offset: number) =>
      queryTasks(
        `WHERE ended_at IS NOT NULL AND NOT EXISTS (
           SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)
         ORDER BY ended_at DESC, rowid DESC LIMIT ? OFFSET ?`,
        [
          JSON.stringify(normalizeSearchText(query).match(/\S+/g) ?? []),
          limit,
          offset,
        ]
      ),

    async listEndedTaskIds() {
      const rows = await queryRows<{ id: string }>(
        'SELECT id FROM tasks WHERE ended_at IS NOT NULL'
      );
      return rows.map(({ id }) => id);
    },

    insertTask: (task: Task) =>
      execute(
        `INSERT INTO tasks (id, tile_id, grid_id, config, state, item_count,
           total_bytes, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [
          task.id,
          task.tileId,
          task.gridId,
          encodeConfig(task),
          task.state,
          task.itemCount,
          task.totalBytes,
          task.createdAt,
        ]
      ),

    updateTask: (task: Task) =>
      execute(
        `UPDATE tasks SET config = ?, state = ?, step_index = ?,
           attempt_count = ?, failure = ?, result = ?, is_clipboard_pending = ?,
           started_at = ?, ended_at = ?
         WHERE id = ?`,
        [
          encodeConfig(task),
          task.state,
          task.stepIndex,
          task.attemptCount,
          JSON.stringify(task.failure),
          JSON.stringify(task.result),
          Number(task.isClipboardPending),
          task.startedAt,
          task.endedAt,
          task.id,
        ]
      ),

    setSearchText: (id: string, text: string) =>
      execute('UPDATE tasks SET search_text = ? WHERE id = ?', [
        normalizeSearchText(text),
        id,
      ]),

    clearClipboardPending: (ids: readonly string[]) =>
      execute(
        `UPDATE tasks SET is_clipboard_pending = 0 WHERE id IN ${JSON_LIST}`,
        [JSON.stringify(ids)]
      ),

    deleteTasks: (ids: readonly string[]) =>
      execute(`DELETE FROM tasks WHERE id IN ${JSON_LIST}`, [
        JSON.stringify(ids),
      ]),
  };
}
