import { AppError } from '../models/failure';
import type { SqlConnection, SqlValue } from '../services/sqlConnection';

export interface SqlExecutor {
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** `Row` must match the columns that `sql` selects. */
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Selects the elements of one JSON array parameter, whatever its length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

type ConnectionScope = <Result>(
  operation: (connection: SqlConnection) => Promise<Result>
) => Promise<Result>;

export function translateSqlError(error: unknown): unknown {
  // The driver exposes SQLITE_FULL only through its message.
  return String(error).includes('database or disk is full')
    ? new AppError('storageFull', { cause: error })
    : error;
}

function rethrowSqlError(error: unknown): never {
  throw translateSqlError(error);
}

export function createSqlExecutor(
  withConnection: ConnectionScope
): SqlExecutor {
  return {
    execute: (sql, parameters = []) =>
      withConnection((connection) =>
        connection.executeStatement(sql, parameters)
      ).catch(rethrowSqlError),

    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = await withConnection((connection) =>
        connection.queryRows(sql, parameters)
      );
      return rows as Row[];
    },
  };
}

/** Commits if `work` resolves, and rolls back if it or the commit rejects. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors SQLite has rolled back already, and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    return rethrowSqlError(error);
  }
}
