import type { SqlConnection } from '../services/sqlConnection';
import { MIGRATIONS } from './migrations';
import { runInTransaction, translateSqlError } from './sqlExecutor';

export type DatabaseProblem = 'unreadable' | 'newerVersion' | 'migrationFailed';

export class DatabaseOpenError extends Error {
  readonly problem: DatabaseProblem;

  constructor(problem: DatabaseProblem, options?: ErrorOptions) {
    super(`Cannot open the database: ${problem}`, options);
    this.name = 'DatabaseOpenError';
    this.problem = problem;
  }
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [row] = await connection.queryRows('PRAGMA user_version', []);
  const version = (row as { user_version: number }).user_version;
  if (version > MIGRATIONS.length) throw new DatabaseOpenError('newerVersion');

  await connection.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;'
  );
  if (version === MIGRATIONS.length) return;
  try {
    await runInTransaction(connection, () =>
      connection.executeScript(
        `${MIGRATIONS.slice(version).join('\n')}
         PRAGMA user_version = ${MIGRATIONS.length};`
      )
    );
  } catch (cause) {
    throw new DatabaseOpenError('migrationFailed', { cause });
  }
}

/** Opens and migrates the database. A failure leaves its contents unchanged. */
export async function openConnection(
  openDatabase: () => Promise<SqlConnection>
): Promise<SqlConnection> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openDatabase();
    await migrateSchema(connection);
    return connection;
  } catch (cause) {
    await connection?.close();
    throw cause instanceof DatabaseOpenError
      ? cause
      : new DatabaseOpenError('unreadable', {
          cause: translateSqlError(cause),
        });
  }
}
