import { createConnectedApp } from '@tiledrop/dev/testing/createConnectedApp';
import { createTestImage } from '@tiledrop/dev/testing/createTestImage';
import { unzipSync } from 'fflate';

import { areStepsLocked, listNextActionTypes } from './chain';

const toSteps = (...types) => types.map((type) => ({ type }));
const REFUSAL = {
  status: 429,
  body: { code: 'rate_limited', message: 'Slow down.' },
};

async function postPhotos(app, names) {
  const tile = await app.addTile(
    { type: 'resizeImage' },
    { type: 'convertImage', format: 'webp' },
    { type: 'imageHost' }
  );
  const photos = await Promise.all(names.map((name) => app.addPhoto(name)));
  return app.runTask({ ...tile, linkFormat: 'markdown' }, photos);
}

test('offers only steps that take a link after an upload', () => {
  expect(listNextActionTypes(toSteps('cloudUpload'))).toEqual([
    'shortenUrl',
    'nearbyShare',
    'zip',
  ]);
});

test('offers no image step for a zip file, even after a copy', () => {
  expect(listNextActionTypes(toSteps('zip', 'copy'))).not.toContain(
    'resizeImage'
  );
});

test('offers nothing after a share', () => {
  expect(listNextActionTypes(toSteps('nearbyShare'))).toEqual([]);
});

test('locks a chain that has a paid step', () => {
  expect(areStepsLocked(toSteps('resizeImage', 'cloudUpload'), 'none')).toBe(
    true
  );
});

test('turns photos into Markdown links in input order', async () => {
  const app = await createConnectedApp();

  await postPhotos(app, ['a.jpg', 'b.jpg']);

  expect(app.device.getState().clipboardText.split('\n')).toEqual([
    '![a\\_640x480.webp](https://drop.example/i/1)',
    '![b\\_640x480.webp](https://drop.example/i/2)',
  ]);
});

test('deletes the intermediate files', async () => {
  const app = await createConnectedApp();

  await postPhotos(app, ['a.jpg']);

  expect([
    ...app.files.listFiles('documents'),
    ...app.files.listFiles('cache'),
  ]).toEqual([]);
});

test('retries from the step that failed', async () => {
  const { server, stores, addPhoto, addTile, runTask, waitForTask } =
    await createConnectedApp();
  server.queueReplies('success', REFUSAL);
  const task = await runTask(
    await addTile(...toSteps('cloudUpload', 'shortenUrl')),
    [await addPhoto()]
  );

  await stores.history.getState().retryTask(task.id);
  await waitForTask(task.id);

  expect(server.requests.map(({ url }) => url)).toEqual([
    '/v1/uploads/s3',
    '/v1/shorten',
    '/v1/shorten',
  ]);
});

test('runs the local steps while offline and waits at the upload', async () => {
  const app = await createConnectedApp({ isOnline: false });

  expect(await postPhotos(app, ['a.jpg'])).toMatchObject({
    state: 'queued',
    stepIndex: 2,
  });
});

test('zips shelf items into one file and shares it', async () => {
  const { files, device, stores, gridId, addTile, listShelf, runTask } =
    await createConnectedApp();
  await stores.commands.dropOnShelf(gridId, [
    files.addFile({ name: 'a.pdf' }),
    { kind: 'text', text: 'Gate 12' },
  ]);

  await runTask(
    await addTile(...toSteps('zip', 'nearbyShare')),
    await listShelf()
  );

  const archives = device.getState().sentShares[0].files;
  expect(
    archives.map(({ content }) => Object.keys(unzipSync(content)).sort())
  ).toEqual([['Gate 12.txt', 'a.pdf']]);
});

test('makes no zip file while one of its items has failed', async () => {
  const { files, addPhoto, addTile, listShelf, runTask } =
    await createConnectedApp();
  const damagedFile = files.addFile({
    name: 'damaged.jpg',
    content: 'not a JPEG',
  });

  await runTask(await addTile(...toSteps('resizeImage', 'zip')), [
    await addPhoto(),
    damagedFile,
  ]);

  expect(await listShelf()).toEqual([]);
});

test('saves a generated file beside the file that an earlier step moved', async () => {
  const { files, addTile, runTask } = await createConnectedApp();
  const target = files.addDirectory('Pictures');
  const tile = await addTile(
    { type: 'move', targetUri: target.uri },
    { type: 'convertImage' }
  );

  await runTask(tile, [
    files.addFile({ name: 'a.jpg', content: await createTestImage() }),
  ]);

  expect(files.listNames(target.uri)).toEqual(['a.jpg', 'a.png']);
});
