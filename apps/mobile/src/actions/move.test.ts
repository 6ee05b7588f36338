import { createTestApp, waitUntil } from '@tiledrop/dev/testing/createTestApp';

import { describeItemResult } from '../i18n/taskText';

async function createMoveFixture(targetPath = 'Documents/Receipts') {
  const app = await createTestApp();
  const target = app.files.addDirectory(targetPath);
  const tile = await app.addTile({ type: 'move', targetUri: target.uri });
  const addFile = (options = {}) =>
    app.files.addFile({ name: 'a.pdf', content: 'receipt', ...options });
  return {
    ...app,
    target,
    tile,
    addFile,
    moveItems: (...items) => app.runTask(tile, items),
  };
}

afterEach(() => jest.restoreAllMocks());

test('deletes the source after a verified copy', async () => {
  const { files, addFile, moveItems } = await createMoveFixture();
  const source = addFile();

  const { items } = await moveItems(source);

  expect(files.hasFile(source.uri)).toBe(false);
  expect(files.readText(items[0].file.uri)).toBe('receipt');
});

test.each(['corruptNextWrite', 'failNextWrite'])(
  'keeps the source and removes the output after %s',
  async (fault) => {
    const { files, target, addFile, moveItems } = await createMoveFixture();
    const source = addFile();
    jest.spyOn(console, 'error').mockImplementation();
    files[fault]();

    const { state } = await moveItems(source);

    expect(state).toBe('failed');
    expect(files.readText(source.uri)).toBe('receipt');
    expect(files.listNames(target.uri)).toEqual([]);
  }
);

test('moves an original whose grant cannot be persisted', async () => {
  const { files, addFile, moveItems } = await createMoveFixture();
  const source = addFile();
  jest.spyOn(files, 'persistFileAccess').mockResolvedValue(false);

  await moveItems(source);

  expect(files.hasFile(source.uri)).toBe(false);
});

test('leaves a file that is already in the target', async () => {
  const { files, target, addFile, moveItems } = await createMoveFixture();

  await moveItems(addFile({ directoryPath: 'Documents/Receipts' }));

  expect(files.listNames(target.uri)).toEqual(['a.pdf']);
});

test.each(['addTemporaryCopy', 'addForeignFile', 'addFile'])(
  'says that it kept an original from %s that it cannot delete',
  async (method) => {
    const { files, moveItems } = await createMoveFixture();

    const { items } = await moveItems(
      files[method]({ name: 'a.pdf', isReadOnly: method === 'addFile' })
    );

    expect(describeItemResult(items[0])).toBe(
      'Copied: a.pdf (the original was kept)'
    );
  }
);

test('takes a moved item and its file off the shelf', async () => {
  const { files, stores, gridId, addFile, listShelf, moveItems } =
    await createMoveFixture();
  await stores.commands.dropOnShelf(gridId, [addFile()]);

  await moveItems(...(await listShelf()));

  expect(await listShelf()).toEqual([]);
  expect(files.listFiles('documents')).toEqual([]);
});

test('moves a directory with its subdirectories', async () => {
  const { files, addFile, moveItems } = await createMoveFixture();
  addFile({ directoryPath: 'Trips/Rome' });

  await moveItems(files.addDirectory('Trips'));

  expect(files.listFiles('shared').map(({ path }) => path)).toEqual([
    expect.stringContaining('Receipts/Trips/Rome/a.pdf'),
  ]);
});

test.each(['Trips', 'Trips/Rome'])(
  'refuses to move Trips into %s',
  async (targetPath) => {
    const { files, addFile, moveItems } = await createMoveFixture(targetPath);
    addFile({ directoryPath: 'Trips/Rome' });
    const expectedFiles = files.listFiles('shared');

    const { failure } = await moveItems(files.addDirectory('Trips'));

    expect(failure.code).toBe('targetInsideSource');
    expect(files.listFiles('shared')).toEqual(expectedFiles);
  }
);

test('keeps a directory that gains a file during the move', async () => {
  const { files, services, addFile, moveItems } = await createMoveFixture();
  addFile({ directoryPath: 'Trips' });
  let lateFile;
  services.process.setInterceptor((operationName) => {
    if (operationName !== 'files.writeChunk') return;
    lateFile ??= addFile({
      name: 'late.pdf',
      content: 'late',
      directoryPath: 'Trips',
    });
  });

  await moveItems(files.addDirectory('Trips'));

  expect(files.readText(lateFile.uri)).toBe('late');
});

/** Kills a move that many operations after it first lists the target. */
async function interruptMove(operationCount) {
  const app = await createMoveFixture();
  let remainingCount = Infinity;
  app.services.process.setInterceptor((operationName) => {
    if (operationName === 'files.listDirectory')
      remainingCount = operationCount;
    if (remainingCount === 0) app.services.process.kill();
    remainingCount -= 1;
  });
  const taskId = await app.submitItems(app.tile, [app.addFile()]);
  await waitUntil(() => remainingCount < 0 || !app.runtime.queue.isBusy());
  return { taskId, ...(await app.restart()) };
}

test('ends with one complete file wherever a kill interrupts it', async () => {
  for (let operationCount = 0; operationCount < 40; operationCount += 1) {
    const { files, taskId, waitForTask } = await interruptMove(operationCount);

    const { items } = await waitForTask(taskId);

    expect(items).toMatchObject([{ outcome: 'moved' }]);
    expect(files.listFiles('shared')).toMatchObject([
      { path: expect.stringContaining('Receipts/a.pdf'), sizeBytes: 7 },
    ]);
  }
});
