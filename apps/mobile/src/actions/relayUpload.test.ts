import {
  createConnectedApp,
  TEST_SECRET,
} from '@tiledrop/dev/testing/createConnectedApp';

import { describeFailure } from '../i18n/errorText';
import { getTaskRemedy } from '../models/task';

const WRONG_PASSWORD = {
  status: 422,
  body: { code: 'authentication_failed', message: 'The password is wrong.' },
};

const createHostKey = (fingerprint) => ({ type: 'ssh-ed25519', fingerprint });

const createHostKeyReply = (code, fingerprint) => ({
  status: 422,
  body: {
    code,
    message: 'Confirm the host key.',
    hostKey: createHostKey(fingerprint),
  },
});

function readDestination({ headers }) {
  return JSON.parse(
    Buffer.from(headers.authorization.replace('Destination ', ''), 'base64url')
  );
}

async function uploadFile(app, file = {}, settings = {}) {
  const tile = await app.addTile({ type: 'sftpUpload', ...settings });
  return app.runTask(tile, [
    app.files.addTemporaryCopy({ name: 'a.pdf', ...file }),
  ]);
}

async function dumpDatabase(services) {
  const connection = await services.openDatabase();
  const tables = await connection.queryRows(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
    []
  );
  return JSON.stringify(
    await Promise.all(
      tables.map(({ name }) =>
        connection.queryRows(`SELECT * FROM ${name}`, [])
      )
    )
  );
}

test.each(['report #1.pdf', '100%.pdf', 'чек🧾.png', 'a #1?+50%.png'])(
  'sends the name and bytes of %s intact',
  async (name) => {
    const app = await createConnectedApp();

    await uploadFile(app, { name, content: 'bytes' });

    const [{ headers, body }] = app.server.requests;
    expect(decodeURIComponent(headers['x-file-name'])).toBe(name);
    expect(String(body)).toBe('bytes');
  }
);

test('sends a bucket its credentials and the content type', async () => {
  const app = await createConnectedApp();

  await uploadFile(app, { name: 'Screenshot.png' }, { type: 'cloudUpload' });

  const [request] = app.server.requests;
  expect(request).toMatchObject({
    url: '/v1/uploads/s3',
    headers: { 'content-type': 'image/png' },
  });
  expect(readDestination(request)).toMatchObject({
    bucket: 'photos',
    secretAccessKey: TEST_SECRET,
  });
});

test('fails once, without a body, when a 200 MB upload has a wrong password', async () => {
  const app = await createConnectedApp();
  app.server.queueReplies(WRONG_PASSWORD);

  const { failure } = await uploadFile(app, {
    content: Buffer.alloc(200 * 1024 * 1024),
  });

  expect(describeFailure(failure)).toBe('The password is wrong.');
  expect(
    app.server.requests.map(({ url, body }) => [url, body.length])
  ).toEqual([['/v1/uploads/sftp?check=true', 0]]);
});

test('offers the Destination Editor after a refused login', async () => {
  const app = await createConnectedApp();
  app.server.queueReplies(WRONG_PASSWORD);

  expect(getTaskRemedy(await uploadFile(app))).toBe('editDestination');
});

test('repeats the name and the idempotency key on a retry', async () => {
  const app = await createConnectedApp();
  app.server.queueReplies('drop');

  await uploadFile(app, {}, { nameTemplate: '{time}-{random}' });

  const [first, second] = app.server.requests;
  expect(second.headers).toEqual(first.headers);
});

test("retries with the tile's new destination after the old one is deleted", async () => {
  const { stores, sftpDestination, addPhoto, addTile, runTask, waitForTask } =
    await createConnectedApp();
  const tile = await addTile({ type: 'sftpUpload', destinationId: 'deleted' });
  const task = await runTask(tile, [await addPhoto()]);
  const steps = [{ ...tile.steps[0], destinationId: sftpDestination.id }];
  await stores.tiles.getState().saveTile(tile.id, { ...tile, steps });

  await stores.history.getState().retryTask(task.id);

  expect((await waitForTask(task.id)).state).toBe('succeeded');
});

async function createPinnedApp() {
  const app = await createConnectedApp();
  app.server.queueReplies(
    createHostKeyReply('host_key_unknown', 'SHA256:first')
  );
  const task = await uploadFile(app);
  await app.stores.history.getState().trustHostKeyAndRetry(task);
  await app.waitForTask(task.id);
  return app;
}

test('sends the host key once the user has confirmed it', async () => {
  const { server } = await createPinnedApp();

  expect(readDestination(server.requests[1]).hostKey).toEqual(
    createHostKey('SHA256:first')
  );
});

test('reports both fingerprints when the host key changes', async () => {
  const app = await createPinnedApp();
  app.server.queueReplies(
    createHostKeyReply('host_key_changed', 'SHA256:second')
  );

  const { failure } = await uploadFile(app);

  expect(failure.hostKeyChallenge).toMatchObject({
    pinnedKey: createHostKey('SHA256:first'),
    presentedKey: createHostKey('SHA256:second'),
  });
});

test('stores no secret or delete token in any database row', async () => {
  const app = await createConnectedApp();
  app.server.queueReplies(WRONG_PASSWORD);
  await uploadFile(app);
  await app.runTask(
    await app.addTile({ type: 'cloudUpload' }, { type: 'shortenUrl' }),
    [await app.addPhoto()]
  );

  const dump = await dumpDatabase(app.services);

  expect(dump).toContain('https://drop.example/3');
  expect(dump).not.toContain(TEST_SECRET);
  expect(dump).not.toContain('delete-token');
});
