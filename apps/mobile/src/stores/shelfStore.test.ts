import { createTestApp } from '@tiledrop/dev/testing/createTestApp';

async function createShelfFixture() {
  const app = await createTestApp();
  const addFiles = (...names) =>
    app.stores.commands.dropOnShelf(
      app.gridId,
      names.map((name) =>
        app.files.addTemporaryCopy({ name, content: '12345' })
      )
    );
  return { ...app, addFiles, shelf: app.stores.shelf.getState() };
}

test('numbers a duplicate name', async () => {
  const { addFiles, listShelf } = await createShelfFixture();

  await addFiles('a.pdf', 'a.pdf', 'A.PDF');

  expect((await listShelf()).map(({ name }) => name)).toEqual([
    'a.pdf',
    'a (2).pdf',
    'A (3).PDF',
  ]);
});

test("counts items on their own grid's shelf only", async () => {
  const { stores, gridId, addFiles } = await createShelfFixture();
  await stores.grids.getState().createGrid('Home');

  await addFiles('a.pdf', 'b.pdf', 'c.pdf');

  expect(stores.shelf.getState().summaries).toEqual({
    [gridId]: { itemCount: 3, fileCount: 3, totalBytes: 15 },
  });
});

test('deletes the temporary copy of an added file', async () => {
  const { files, addFiles } = await createShelfFixture();

  await addFiles('a.pdf');

  expect(files.listFiles('cache')).toEqual([]);
});

test('keeps an item in the input bar when its copy fails', async () => {
  const { files, stores, gridId } = await createShelfFixture();
  const file = files.addTemporaryCopy({ name: 'a.pdf', content: '12345' });
  stores.input.getState().addItems([file]);
  files.corruptNextWrite();

  await stores.commands.dropOnShelf(gridId, [file]);

  expect(stores.input.getState().items).toEqual([file]);
  expect(files.listFiles('documents')).toEqual([]);
});

test('restores a removed item and its file on Undo', async () => {
  const { files, shelf, gridId, addFiles, listShelf } =
    await createShelfFixture();
  await addFiles('a.pdf');
  const { undo } = await shelf.removeItems(await shelf.listItemIds(gridId));

  await undo();

  const [{ uri }] = await listShelf();
  expect(files.readText(uri)).toBe('12345');
});

test('loads a long shelf one page at a time', async () => {
  const { stores, shelf, gridId } = await createShelfFixture();
  const countLoadedItems = () =>
    stores.shelf.getState().itemsByGridId[gridId].length;
  await shelf.addShelfItems(
    gridId,
    Array(120).fill({ kind: 'text', text: 'note' })
  );
  expect(countLoadedItems()).toBe(50);

  await shelf.loadMoreItems(gridId);

  expect(countLoadedItems()).toBe(100);
});

test('puts the output of a task whose grid is gone on the default shelf', async () => {
  const { stores, gridId, addPhoto, addTile, listShelf, runTask } =
    await createShelfFixture();
  const tile = await addTile({ type: 'convertImage' });
  const homeId = await stores.grids.getState().createGrid('Home');
  await stores.grids.getState().deleteGrid(gridId);

  await runTask(tile, [await addPhoto()]);

  expect(await listShelf(homeId)).toMatchObject([{ name: 'photo.png' }]);
});

test('does not restore on Undo an item that a task has moved away', async () => {
  const { files, shelf, gridId, addFiles, addTile, listShelf, runTask } =
    await createShelfFixture();
  await addFiles('a.pdf');
  const items = await listShelf();
  const { undo } = await shelf.removeItems(await shelf.listItemIds(gridId));
  await runTask(
    await addTile({
      type: 'move',
      targetUri: files.addDirectory('Archive').uri,
    }),
    items
  );

  await undo();

  expect(await listShelf()).toEqual([]);
});

test('keeps an item that a task has copied', async () => {
  const { files, addFiles, addTile, listShelf, runTask } =
    await createShelfFixture();
  await addFiles('a.pdf');
  const tile = await addTile({
    type: 'copy',
    targetUri: files.addDirectory('Archive').uri,
  });

  await runTask(tile, await listShelf());

  expect(await listShelf()).toMatchObject([{ name: 'a.pdf' }]);
});
