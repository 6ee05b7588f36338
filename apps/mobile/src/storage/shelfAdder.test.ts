import { createTestApp, waitUntil } from '@tiledrop/dev/testing/createTestApp';
import { killBefore, runBefore } from '@tiledrop/dev/testing/operationHooks';

const NAMES = ['a.pdf', 'b.pdf', 'c.pdf'];

async function createDropFixture() {
  const app = await createTestApp();
  const items = [
    app.files.addTemporaryCopy({ name: 'a.pdf' }),
    app.files.addTemporaryCopy({ name: 'b.pdf' }),
    app.files.addFile({ name: 'c.pdf' }),
  ];
  app.stores.input.getState().addItems(items);
  return {
    ...app,
    dropItems: () => app.stores.commands.dropOnShelf(app.gridId, items),
  };
}

async function killDuringSecondCopy() {
  const app = await createDropFixture();
  const killed = killBefore(app.services, 'files.closeWriter', 2);
  void app.dropItems();
  await killed;
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('finishes a killed drop at the next start, in order', async () => {
  const app = await killDuringSecondCopy();

  const { listShelf } = await app.restart();

  await waitUntil(async () => (await listShelf()).length === NAMES.length);
  expect((await listShelf()).map(({ name }) => name)).toEqual(NAMES);
});

test('names the file of a killed drop that is gone by the next start', async () => {
  const app = await killDuringSecondCopy();
  app.files.emptyCache();

  const { notices } = await app.restart();

  await waitUntil(() => notices.length > 0);
  expect(notices).toEqual([
    {
      tone: 'error',
      message: 'Tiledrop closed before it could stash b.pdf. Add it again.',
    },
  ]);
});

test('returns the files of a killed drop to the input bar if they fail', async () => {
  const app = await killDuringSecondCopy();
  jest.spyOn(console, 'error').mockImplementation();

  const { notices, stores } = await app.restart({
    failingOperationName: 'files.writeChunk',
  });

  await waitUntil(() => notices.length > 0);
  expect(stores.input.getState().items).toMatchObject([
    { name: 'b.pdf' },
    { name: 'c.pdf' },
  ]);
});

test('finishes a drop whose items leave the input bar meanwhile', async () => {
  const { services, stores, dropItems, listShelf } = await createDropFixture();
  void runBefore(
    services,
    'files.openReader',
    1,
    stores.input.getState().clearItems
  );

  await dropItems();

  expect((await listShelf()).map(({ name }) => name)).toEqual(NAMES);
});

test('adds the other items of a drop that holds a directory', async () => {
  const { files, stores, gridId } = await createTestApp();
  const file = files.addFile({ name: 'a.pdf' });

  const result = await stores.shelf
    .getState()
    .addShelfItems(gridId, [files.addDirectory('Trips'), file]);

  expect(result).toEqual({
    addedItems: [file],
    failure: { code: 'directoryNotAccepted' },
  });
});
