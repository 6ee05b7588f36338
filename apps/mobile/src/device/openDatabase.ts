import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../services/sqlConnection';

export async function openDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('tiledrop.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
