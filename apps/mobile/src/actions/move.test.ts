import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { killBefore, runBefore } from '@tiledrop/dev/testing/operationHooks';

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

test('reports no move of an original whose grant ended with a kill', async () => {
  const app = await createMoveFixture();
  jest.spyOn(app.files, 'persistFileAccess').mockResolvedValue(false);
  const killed = killBefore(app.services, 'files.writeChunk', 2);
  const taskId = await app.submitItems(app.tile, [app.addFile()]);
  await killed;

  const { items } = await (await app.restart()).waitForTask(taskId);

  expect(describeItemResult(items[0])).toBe(
    'Copied: a.pdf (the original can no longer be reached)'
  );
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

test('leaves a directory that is already in the target', async () => {
  const { files, target, addFile, moveItems } =
    await createMoveFixture('Documents');
  addFile({ directoryPath: 'Documents/Trips' });

  await moveItems(files.addDirectory('Documents/Trips'));

  expect(files.listNames(target.uri)).toEqual(['Trips']);
});

describe.each([
  ['during the copy', 'files.writeChunk', 1],
  ['during the last digest', 'files.calculateSha256', 4],
])('a file that a moved directory gains %s', (_, operationName, count) => {
  async function moveGrowingDirectory() {
    const { files, services, addFile, moveItems } = await createMoveFixture();
    addFile({ directoryPath: 'Trips' });
    const lateFile = runBefore(services, operationName, count, () =>
      addFile({ name: 'late.pdf', content: 'late', directoryPath: 'Trips' })
    );
    const { items } = await moveItems(files.addDirectory('Trips'));
    return { files, result: items[0], lateFile: await lateFile };
  }

  test('is kept', async () => {
    const { files, lateFile } = await moveGrowingDirectory();

    expect(files.readText(lateFile.uri)).toBe('late');
  });

  test('is reported', async () => {
    const { result } = await moveGrowingDirectory();

    expect(describeItemResult(result)).toBe(
      'Moved: Trips (new, changed or locked files stayed behind)'
    );
  });
});

test.each([
  ['is truncated while it is copied', 'files.writeChunk', 1, 'rec'],
  ['is edited while it is copied', 'files.writeChunk', 1, 'RECEIPT'],
  ['grows after its digest', 'files.calculateSha256', 2, 'receipt, page 2'],
])('keeps a source that %s', async (_, operationName, count, content) => {
  const { files, services, addFile, moveItems } = await createMoveFixture();
  const source = addFile();
  void runBefore(services, operationName, count, () =>
    files.writeExternally(source.uri, content)
  );

  await moveItems(source);

  expect(files.readText(source.uri)).toBe(content);
});

test('fails if a provider delivers less than the size that it reports', async () => {
  const { files, addFile, moveItems } = await createMoveFixture();
  const source = addFile();
  const { getFileSize } = files;
  files.getFileSize = async (uri) =>
    uri === source.uri ? 1000 : getFileSize(uri);

  const { failure } = await moveItems(source);

  expect(failure.code).toBe('copyMismatch');
});

describe('a verified copy that changes between a kill and the restart', () => {
  async function resumeShelfMove(changedContent) {
    const app = await createMoveFixture();
    await app.stores.commands.dropOnShelf(app.gridId, [
      app.files.addTemporaryCopy({ name: 'a.pdf', content: 'receipt' }),
    ]);
    const killed = new Promise((resolve) => {
      app.runtime.storage.shelf.releaseItem = () =>
        new Promise(() => resolve());
    });
    const taskId = await app.submitItems(app.tile, await app.listShelf());
    await killed;
    app.files.writeExternally(
      app.files.listFiles('shared')[0].uri,
      changedContent
    );
    const restarted = await app.restart();
    return { ...restarted, task: await restarted.waitForTask(taskId) };
  }

  test('leaves its source on the shelf', async () => {
    const { listShelf } = await resumeShelfMove('RECEIPT');

    expect(await listShelf()).toMatchObject([{ name: 'a.pdf' }]);
  });

  test('is made again if it was cut short', async () => {
    const { files, task } = await resumeShelfMove('rec');

    expect(files.readText(task.items[0].file.uri)).toBe('receipt');
  });
});
