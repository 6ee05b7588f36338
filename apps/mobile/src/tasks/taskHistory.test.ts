import { createTestApp } from '@tiledrop/dev/testing/createTestApp';

afterEach(() => jest.restoreAllMocks());

test('releases the grants of a cleared task whose result was not stored', async () => {
  const { files, runtime, services, addTile, runTask } = await createTestApp();
  const tile = await addTile({
    type: 'copy',
    targetUri: files.addDirectory('Archive').uri,
  });
  const connection = await services.openDatabase();
  await connection.executeScript(`PRAGMA foreign_keys = ON;
    CREATE TRIGGER refuse_result BEFORE UPDATE OF search_text ON tasks
    BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`);
  jest.spyOn(console, 'error').mockImplementation();
  await runTask(tile, [files.addFile({ name: 'a.pdf' })]);

  await runtime.history.clearEndedTasks({ keepDeletable: false });

  expect(files.listPersistedGrants()).toEqual(['Archive']);
});
