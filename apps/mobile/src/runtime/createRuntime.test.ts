import { createConnectedApp } from '@tiledrop/dev/testing/createConnectedApp';
import { createFakeServices } from '@tiledrop/dev/testing/createFakeServices';
import {
  createTestApp,
  startTestApp,
  waitUntil,
} from '@tiledrop/dev/testing/createTestApp';

import { createRuntime } from './createRuntime';

const LINK = 'https://example.org/a';

afterEach(() => jest.restoreAllMocks());

test('starts a new phone with one empty grid', async () => {
  const { stores } = await createTestApp();

  expect(stores.grids.getState().grids).toMatchObject([
    { name: 'Grid 1', position: 0 },
  ]);
  expect(stores.tiles.getState().allTiles).toEqual([]);
});

describe('a database that cannot be used', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  test.each([
    ['newerVersion', 'PRAGMA user_version = 99'],
    ['migrationFailed', 'PRAGMA user_version = 0'],
  ])(
    'is reported as %s and left unchanged',
    async (expectedProblem, pragma) => {
      const services = createFakeServices();
      await (
        await services.openDatabase()
      ).executeScript(`CREATE TABLE tasks (id); ${pragma}`);

      const { stores } = await startTestApp(services);

      const connection = await services.openDatabase();
      expect(stores.startup.getState().problem).toBe(expectedProblem);
      expect(
        await connection.queryRows('SELECT name FROM sqlite_schema', [])
      ).toEqual([{ name: 'tasks' }]);
    }
  );

  test('is opened by a retry once it is readable', async () => {
    const { device, stores } = await createTestApp({
      failingOperationName: 'database.open',
    });
    expect(stores.startup.getState().problem).toBe('unreadable');
    device.setState({ failingOperationName: null });

    await stores.startup.getState().start();

    expect(stores.startup.getState().status).toBe('ready');
  });
});

test('schedules background work while a task waits', async () => {
  const { device, runtime, stores } = await createTestApp({ isOnline: false });

  await stores.commands.shortenText(LINK);
  await runtime.waitUntilIdle();

  expect(device.getState().isBackgroundWorkScheduled).toBe(true);
});

test('runs a queued task once in the background, with no stores', async () => {
  const app = await createConnectedApp({ isOnline: false });
  await app.stores.commands.shortenText(LINK);
  await app.runtime.waitUntilIdle();
  app.services.process.kill();
  await app.runtime.stop();
  const services = app.services.restart({
    isOnline: true,
    isForeground: false,
  });
  const runtime = createRuntime(services);

  await Promise.all([
    services.lifecycle.runBackgroundWork(),
    services.lifecycle.runBackgroundWork(),
  ]);
  await runtime.stop();

  expect(app.server.requests).toHaveLength(1);
});

describe('a task that ends in the background', () => {
  async function shortenInBackground() {
    const app = await createConnectedApp({
      isForeground: false,
      notificationPermission: 'granted',
    });
    await app.stores.commands.shortenText(LINK);
    await app.runtime.waitUntilIdle();
    return app;
  }

  test('replaces the progress notification with its link', async () => {
    const { device } = await shortenInBackground();

    expect(device.getState()).toMatchObject({
      progressNotification: null,
      resultNotifications: [
        { title: 'Shorten link', body: 'https://drop.example/1' },
      ],
    });
  });

  test('copies its link when the user returns, even after a restart', async () => {
    const app = await shortenInBackground();
    const { device, runtime } = await app.restart({ isForeground: false });

    device.setState({ isForeground: true });
    await runtime.waitUntilIdle();

    expect(device.getState().clipboardText).toBe('https://drop.example/1');
  });
});

test('shows the hint for denied notifications only once', async () => {
  const { runtime, stores } = await createConnectedApp({
    permissionAnswer: 'denied',
  });
  await stores.commands.shortenText(LINK);
  await waitUntil(() => stores.notifications.getState().isDeniedHintVisible);
  stores.notifications.getState().dismissDeniedHint();

  await stores.commands.shortenText(LINK);
  await runtime.waitUntilIdle();

  expect(stores.notifications.getState().isDeniedHintVisible).toBe(false);
});
