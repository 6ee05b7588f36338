import { createConnectedApp } from '@tiledrop/dev/testing/createConnectedApp';
import { waitUntil } from '@tiledrop/dev/testing/createTestApp';

import { describeFailure } from '../i18n/errorText';

const BUSY = {
  status: 503,
  body: { code: 'server_busy', message: 'The server is busy.' },
};
const REFUSAL = {
  status: 400,
  body: { code: 'invalid_image', message: 'The image is damaged.' },
};

async function createQueueFixture(state = {}) {
  const app = await createConnectedApp(state);
  const tile = await app.addTile({ type: 'imageHost' });
  const getSummary = () => app.stores.queue.getState().summary;
  return {
    ...app,
    tile,
    getSummary,
    submitPhoto: async () => app.submitItems(tile, [await app.addPhoto()]),
    waitForProgress: () => waitUntil(() => getSummary().fraction > 0),
  };
}

test('runs three of four uploads and shows their combined progress', async () => {
  const { device, submitPhoto } = await createQueueFixture({
    uploadSpeed: 'stalled',
  });

  await Promise.all(Array.from({ length: 4 }, submitPhoto));

  await waitUntil(() =>
    /^3[78]%/.test(device.getState().progressNotification?.body)
  );
  expect(device.getState().progressNotification.title).toBe(
    '3 running, 1 queued'
  );
});

test('starts a queued task when parallelTasks rises', async () => {
  const { stores, getSummary, submitPhoto } = await createQueueFixture({
    uploadSpeed: 'stalled',
  });
  await Promise.all(Array.from({ length: 4 }, submitPhoto));

  await stores.settings.getState().updateSettings({ parallelTasks: 4 });

  expect(getSummary().runningCount).toBe(4);
});

test('stores a task in one transaction before it touches a file', async () => {
  const { services, submitPhoto, waitForTask } = await createQueueFixture();
  const operationNames = [];
  services.process.setInterceptor((name) => void operationNames.push(name));

  await waitForTask(await submitPhoto());

  const beforeFiles = operationNames.slice(
    0,
    operationNames.findIndex((name) => name.startsWith('files.'))
  );
  expect(
    beforeFiles.filter((name) => name === 'database.executeScript')
  ).toHaveLength(2);
});

test('keeps the state of other tasks identical during a progress update', async () => {
  const { stores, submitPhoto, waitForProgress } = await createQueueFixture({
    uploadSpeed: 'slow',
  });
  await stores.settings.getState().updateSettings({ parallelTasks: 1 });
  await submitPhoto();
  const queuedId = await submitPhoto();
  const previous = stores.queue.getState();

  await waitForProgress();

  expect(stores.queue.getState().activeTasks[queuedId]).toBe(
    previous.activeTasks[queuedId]
  );
  expect(stores.queue.getState().activeTaskIds).toBe(previous.activeTaskIds);
});

test('waits while offline and succeeds when the connection returns', async () => {
  const { device, getSummary, submitPhoto, waitForTask } =
    await createQueueFixture({ isOnline: false });
  const taskId = await submitPhoto();
  expect(getSummary().waitReason).toBe('network');

  device.setState({ isOnline: true });

  expect((await waitForTask(taskId)).state).toBe('succeeded');
});

test('does not count a lost connection as an attempt', async () => {
  const { device, submitPhoto, waitForProgress, waitForTask } =
    await createQueueFixture({ uploadSpeed: 'stalled' });
  const taskId = await submitPhoto();
  await waitForProgress();

  device.setState({ isOnline: false });

  expect(await waitForTask(taskId)).toMatchObject({
    state: 'queued',
    attemptCount: 0,
  });
});

test.each([
  ['three 5xx responses', [BUSY, BUSY, BUSY]],
  ['one 4xx response', [REFUSAL]],
])("fails with the server's message after %s", async (_, replies) => {
  const { server, submitPhoto, waitForTask } = await createQueueFixture();
  server.queueReplies(...replies);

  const { failure } = await waitForTask(await submitPhoto());

  expect(describeFailure(failure)).toBe(replies[0].body.message);
  expect(server.requests).toHaveLength(replies.length);
});

test.each([
  ['a dropped connection', 'drop'],
  ["a captive portal's page", { status: 200, body: '<html>Sign in</html>' }],
])('tries again after %s', async (_, reply) => {
  const { server, submitPhoto, waitForTask } = await createQueueFixture();
  server.queueReplies(reply);

  expect((await waitForTask(await submitPhoto())).state).toBe('succeeded');
});

test('repeats only the unfinished items on a retry', async () => {
  const { server, stores, tile, addPhoto, runTask, waitForTask } =
    await createQueueFixture();
  server.queueReplies(REFUSAL);
  const { id } = await runTask(tile, [await addPhoto(), await addPhoto()]);

  await stores.history.getState().retryTask(id);

  const { items } = await waitForTask(id);
  expect(items.map(({ link }) => link.url)).toEqual([
    'https://drop.example/i/3',
    'https://drop.example/i/2',
  ]);
});

test.each([
  ['running', { uploadSpeed: 'stalled' }],
  ['queued', { isOnline: false }],
])('cancels a %s task and deletes its files', async (_, state) => {
  const { files, stores, submitPhoto, waitForTask } =
    await createQueueFixture(state);
  const taskId = await submitPhoto();

  await stores.queue.getState().cancelTask(taskId);

  expect((await waitForTask(taskId)).state).toBe('cancelled');
  expect([
    ...files.listFiles('documents'),
    ...files.listFiles('cache'),
  ]).toEqual([]);
});

test('cancels an upload from the notification', async () => {
  const { services, submitPhoto, waitForProgress, waitForTask } =
    await createQueueFixture({ uploadSpeed: 'stalled' });
  const taskId = await submitPhoto();
  await waitForProgress();

  services.notifications.pressCancel();

  expect((await waitForTask(taskId)).state).toBe('cancelled');
});

test('resumes a killed task after the cache was emptied', async () => {
  const { files, restart, submitPhoto, waitForProgress } =
    await createQueueFixture({ uploadSpeed: 'stalled' });
  const taskId = await submitPhoto();
  await waitForProgress();
  files.emptyCache();

  const { waitForTask } = await restart({ uploadSpeed: 'normal' });

  expect((await waitForTask(taskId)).state).toBe('succeeded');
});

test('keeps a shelf file for a queued task after its grid is deleted', async () => {
  const app = await createQueueFixture({ isOnline: false });
  await app.stores.commands.dropOnShelf(app.gridId, [await app.addPhoto()]);
  const taskId = await app.submitItems(app.tile, await app.listShelf());
  await app.stores.grids.getState().createGrid('Home');
  await app.stores.grids.getState().deleteGrid(app.gridId);

  app.device.setState({ isOnline: true });

  expect((await app.waitForTask(taskId)).state).toBe('succeeded');
  expect(app.files.listFiles('documents')).toEqual([]);
});

test('holds a queued task when the subscription expires', async () => {
  const { runtime, getSummary, submitPhoto } = await createQueueFixture({
    isOnline: false,
  });
  await submitPhoto();

  await runtime.entitlement.applyAnswer({
    status: 'expired',
    trialEndsAt: null,
    expiresAt: null,
  });

  expect(getSummary().waitReason).toBe('subscription');
});
