import type {
  SqlConnection,
  SqlValue,
} from '@tiledrop/mobile/src/services/sqlConnection';
import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type { FakeProcess } from '../fakes/fakeProcess';

let sqlJs: Promise<SqlJsStatic> | undefined;

export type SqlJsDatabase = ReturnType<typeof createSqlJsDatabase>;

function readRows(database: Database, sql: string, parameters: SqlValue[]) {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** Closes `database` and returns its committed contents. */
function closeDatabase(database: Database): Uint8Array {
  // The savepoint makes ROLLBACK valid also when no transaction is open.
  database.run('SAVEPOINT closing; ROLLBACK');
  const contents = database.export();
  database.close();
  return contents;
}

/** Creates an in-memory SQLite file that outlives its connections. */
export function createSqlJsDatabase() {
  let databaseFile: Database | undefined;

  async function openConnection(process: FakeProcess): Promise<SqlConnection> {
    const { Database } = await (sqlJs ??= initSqlJs());
    await process.beginOperation('database.open');
    const database = new Database(databaseFile && closeDatabase(databaseFile));
    databaseFile = database;
    let isOpen = true;

    async function beginAccess(operationName: keyof SqlConnection) {
      await process.beginOperation(`database.${operationName}`);
      if (!isOpen)
        throw new Error(`${operationName} was called on a closed connection`);
    }

    return {
      async executeScript(sql) {
        await beginAccess('executeScript');
        database.run(sql);
      },
      async executeStatement(sql, parameters) {
        await beginAccess('executeStatement');
        database.run(sql, parameters);
      },
      async queryRows(sql, parameters) {
        await beginAccess('queryRows');
        return readRows(database, sql, parameters);
      },
      async close() {
        isOpen = false;
      },
    };
  }

  return { openConnection, deleteFile: () => databaseFile?.close() };
}
