import type {
  SqlConnection,
  SqlValue,
} from '@tiledrop/mobile/src/services/sqlConnection';
import initSqlJs, {
  type Database,
  type SqlJsStatic,
  type Statement,
} from 'sql.js';

import type { FakeProcess } from '../fakes/fakeProcess';

// The savepoint makes ROLLBACK valid also when no transaction is open.
const RESET_CONNECTION_SQL = `SAVEPOINT closing; ROLLBACK;
  PRAGMA foreign_keys = OFF; PRAGMA journal_mode = MEMORY`;

let sqlJs: Promise<SqlJsStatic> | undefined;

export type SqlJsDatabase = ReturnType<typeof createSqlJsDatabase>;

function readRows(statement: Statement, parameters: SqlValue[]) {
  try {
    statement.bind(parameters);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.reset();
  }
}

/** Creates an in-memory SQLite file that outlives its connections. */
export function createSqlJsDatabase() {
  const statements = new Map<string, Statement>();
  let databaseFile: Database | undefined;

  function getStatement(database: Database, sql: string): Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  async function openConnection(process: FakeProcess): Promise<SqlConnection> {
    const { Database } = await (sqlJs ??= initSqlJs());
    await process.beginOperation('database.open');
    const database = (databaseFile ??= new Database());
    database.run(RESET_CONNECTION_SQL);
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
        readRows(getStatement(database, sql), parameters);
      },
      async queryRows(sql, parameters) {
        await beginAccess('queryRows');
        return readRows(getStatement(database, sql), parameters);
      },
      async close() {
        isOpen = false;
      },
    };
  }

  return { openConnection, deleteFile: () => databaseFile?.close() };
}
