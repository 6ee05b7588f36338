import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { lightFormat } from 'date-fns/lightFormat';

import { describeFailure } from '../i18n/errorText';

async function createCopyFixture(settings = {}) {
  const app = await createTestApp();
  const target = app.files.addDirectory('Documents/Receipts');
  const tile = await app.addTile({
    type: 'copy',
    targetUri: target.uri,
    ...settings,
  });
  const addFile = (name) =>
    app.files.addTemporaryCopy({ name, content: `content of ${name}` });
  const copyFiles = (...names) => app.runTask(tile, names.map(addFile));
  const listTarget = () => app.files.listNames(target.uri).sort();
  return { ...app, target, tile, addFile, copyFiles, listTarget };
}

test.each([
  [
    ['INV-204.pdf', 'INV-204.pdf', 'INV-204.pdf'],
    ['INV-204.pdf', 'INV-204 (2).pdf', 'INV-204 (3).pdf'],
  ],
  [
    ['logs.tar.gz', 'logs.tar.gz'],
    ['logs.tar.gz', 'logs (2).tar.gz'],
  ],
  [
    ['Makefile', 'Makefile'],
    ['Makefile', 'Makefile (2)'],
  ],
  [
    ['cafe\u0301.pdf', 'caf\u00e9.pdf'],
    ['cafe\u0301.pdf', 'caf\u00e9 (2).pdf'],
  ],
  [
    ['a.jpg', 'A.JPG'],
    ['a.jpg', 'A (2).JPG'],
  ],
  [['scan 09:15.pdf'], ['scan 09_15.pdf']],
  [['../notes.txt'], ['.._notes.txt']],
  [[`${'語'.repeat(100)}.pdf`], [`${'語'.repeat(83)}.pdf`]],
])('copies %j as %j', async (names, expectedNames) => {
  const { copyFiles, listTarget } = await createCopyFixture();

  await copyFiles(...names);

  expect(listTarget()).toEqual(expectedNames.sort());
});

test.each(['report #1.pdf', '100%.pdf', 'чек🧾.png'])(
  'keeps the name and bytes of %s through the shelf and a copy',
  async (name) => {
    const app = await createCopyFixture();
    await app.stores.commands.dropOnShelf(app.gridId, [app.addFile(name)]);

    const {
      items: [{ file }],
    } = await app.runTask(app.tile, await app.listShelf());

    expect(app.listTarget()).toEqual([name]);
    expect(app.files.readText(file.uri)).toBe(`content of ${name}`);
  }
);

test('writes two files when parallel tasks use one name', async () => {
  const { copyFiles, listTarget } = await createCopyFixture();

  await Promise.all([copyFiles('a.pdf'), copyFiles('a.pdf')]);

  expect(listTarget()).toEqual(['a (2).pdf', 'a.pdf']);
});

test('keeps a file that another app creates during the task', async () => {
  const { files, services, copyFiles } = await createCopyFixture();
  let foreignFile;
  services.process.setInterceptor(() => {
    if (files.listFiles('shared').length === 0) return;
    foreignFile ??= files.addFile({
      name: 'b.pdf',
      content: 'foreign',
      directoryPath: 'Documents/Receipts',
    });
  });

  await copyFiles('a.pdf', 'b.pdf');

  expect(files.readText(foreignFile.uri)).toBe('foreign');
});

test('files an item into the subdirectories of a name template', async () => {
  const { files, copyFiles } = await createCopyFixture({
    nameTemplate: '{year}/{month}/paid {name}',
  });

  const { createdAt } = await copyFiles('taxi.pdf');

  const [{ path }] = files.listFiles('shared');
  expect(path).toContain(
    `Receipts/${lightFormat(createdAt, 'yyyy/MM')}/paid taxi.pdf`
  );
});

test('lists the target once for a whole drop', async () => {
  const { files, copyFiles } = await createCopyFixture();
  const listDirectory = jest.spyOn(files, 'listDirectory');

  await copyFiles(...Array(20).fill('a.pdf'));

  expect(listDirectory).toHaveBeenCalledTimes(1);
});

test('reports a revoked grant as lost folder access', async () => {
  const { files, target, copyFiles } = await createCopyFixture();
  files.revokeGrant(target.uri);

  const { failure } = await copyFiles('a.pdf');

  expect(describeFailure(failure)).toBe(
    'Folder access lost — choose the folder again'
  );
});

test('gives a directory that is chosen again to the task and its tile', async () => {
  const { files, services, stores, target, copyFiles, waitForTask } =
    await createCopyFixture();
  files.revokeGrant(target.uri);
  const task = await copyFiles('a.pdf');
  const newTarget = files.addDirectory('Documents/Other');
  services.pickers.queueDirectory(newTarget);

  await stores.history.getState().chooseDirectoryAndRetry(task);
  await waitForTask(task.id);

  expect(files.listNames(newTarget.uri)).toEqual(['a.pdf']);
  expect(stores.tiles.getState().allTiles[0].steps[0].targetUri).toBe(
    newTarget.uri
  );
});

test('reports a full disk and leaves no partial output', async () => {
  const { files, tile, runTask, listTarget } = await createCopyFixture();
  const file = files.addFile({ name: 'a.pdf', content: 'ten bytes!' });
  files.setFreeSpace(5);

  const { failure } = await runTask(tile, [file]);

  expect(failure.code).toBe('storageFull');
  expect(listTarget()).toEqual([]);
});

test('writes two files when parallel tasks reach one directory by two URIs', async () => {
  const { files, tile, addFile, addTile, listTarget, runTask } =
    await createCopyFixture();
  const parentTile = await addTile({
    type: 'copy',
    targetUri: files.addDirectory('Documents').uri,
    nameTemplate: 'Receipts/{name}',
  });
  const emptyFile = files.addTemporaryCopy({ name: 'same.pdf', content: '' });

  await Promise.all([
    runTask(tile, [addFile('a.pdf'), emptyFile]),
    runTask(parentTile, [addFile('b.pdf'), addFile('same.pdf')]),
  ]);

  expect(listTarget()).toEqual(['a.pdf', 'b.pdf', 'same (2).pdf', 'same.pdf']);
});
