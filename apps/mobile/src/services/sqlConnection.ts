export type SqlValue = string | number | null;

/** Wraps one SQLite connection. Callers manage transactions and pragmas. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  queryRows(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}
