import { createFakeServices } from '@tiledrop/dev/testing/createFakeServices';
import { startTestApp, waitUntil } from '@tiledrop/dev/testing/createTestApp';

import { MIGRATIONS } from '../database/migrations';

const STORAGE_FULL_NOTICE = {
  tone: 'error',
  message: expect.stringContaining('free space'),
};

/** Starts an app that has a stashed file and an upload waiting for a network. */
async function createUsedApp() {
  const services = createFakeServices({ isOnline: false });
  const openDatabase = jest.spyOn(services, 'openDatabase');
  const app = await startTestApp(services);
  await app.stores.commands.dropOnShelf(app.gridId, [await app.addPhoto()]);
  await app.submitItems(await app.addTile({ type: 'imageHost' }), [
    await app.addPhoto(),
  ]);
  await waitUntil(() => app.files.listFiles('cache').length === 0);
  return { ...app, connection: await openDatabase.mock.results[0].value };
}

async function readData({ files, stores, listShelf }) {
  return {
    files: files.listFiles('documents'),
    shelf: await listShelf(),
    taskIds: stores.queue.getState().activeTaskIds,
  };
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a migration that fails halfway destroys nothing', async () => {
  const app = await createUsedApp();
  const expectedData = await readData(app);
  MIGRATIONS.push(
    'DELETE FROM shelf_items; DELETE FROM tasks; DROP TABLE none;'
  );

  const failedApp = await app.restart();

  MIGRATIONS.pop();
  expect(failedApp.stores.startup.getState().problem).toBe('migrationFailed');
  expect(await readData(await failedApp.restart())).toEqual(expectedData);
});

test.each(['database.open', 'database.queryRows'])(
  'a database that fails at %s destroys nothing',
  async (failingOperationName) => {
    const app = await createUsedApp();
    const expectedData = await readData(app);

    const failedApp = await app.restart({ failingOperationName });

    expect(failedApp.stores.startup.getState().problem).toBe('unreadable');
    expect(
      await readData(await failedApp.restart({ failingOperationName: null }))
    ).toEqual(expectedData);
  }
);

describe('on a full disk', () => {
  test('a database that cannot be opened names the cause', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services, 'openDatabase')
      .mockRejectedValue(new Error('database or disk is full'));

    const { stores } = await startTestApp(services);

    expect(stores.startup.getState().problem).toBe('storageFull');
  });

  test('the app starts with all its data', async () => {
    const app = await createUsedApp();
    const expectedData = await readData(app);
    const services = app.services.restart();
    services.files.setFreeSpace(0);
    services.process.setInterceptor((name) => {
      if (name === 'database.executeStatement')
        throw new Error('database or disk is full');
    });

    const restarted = await startTestApp(services);

    expect(await readData(restarted)).toEqual(expectedData);
  });

  test.each(['move', 'zip', 'convertImage', 'nearbyShare'])(
    '%s says so and destroys nothing',
    async (type) => {
      const app = await createUsedApp();
      const expectedData = await readData(app);
      const tile = await app.addTile({
        type,
        targetUri: app.files.addDirectory('Archive').uri,
      });
      app.files.setFreeSpace(10);

      await app.runTask(tile, expectedData.shelf);

      expect(app.notices.at(-1)).toMatchObject(STORAGE_FULL_NOTICE);
      expect(await readData(app)).toEqual(expectedData);
    }
  );

  test('a drop that SQLite has no room for stays in the input bar', async () => {
    const { connection, gridId, notices, stores } = await createUsedApp();
    const items = [{ kind: 'text', text: 'note '.repeat(10_000) }];
    stores.input.getState().addItems(items);
    // SQLite raises this limit to the current page count.
    await connection.executeScript('PRAGMA max_page_count = 1');

    await stores.commands.dropOnShelf(gridId, items);

    expect(notices.at(-1)).toMatchObject(STORAGE_FULL_NOTICE);
    expect(stores.input.getState().items).toEqual(items);
  });
});
