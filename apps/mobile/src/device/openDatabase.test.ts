import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from './openDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const database = { execAsync: jest.fn(), runAsync: jest.fn() };

beforeAll(() => {
  openDatabaseAsync.mockResolvedValue(database);
});

test('runs a script through the call that takes several statements', async () => {
  const connection = await openDatabase();

  await connection.executeScript('BEGIN; COMMIT;');

  expect(database.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT;');
});

test('binds the parameters of a statement', async () => {
  const connection = await openDatabase();

  await connection.executeStatement('UPDATE grids SET name = ?', ["Ann's"]);

  expect(database.runAsync).toHaveBeenCalledWith('UPDATE grids SET name = ?', [
    "Ann's",
  ]);
});
