import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import fc from 'fast-check';

const selectRecord = (records, index) => records[index % records.length];
const listReversedIds = (records = []) => records.map(({ id }) => id).reverse();

function createOperations({ stores, files }, gridIndex, index) {
  const { grids, ...gridActions } = stores.grids.getState();
  const { tilesByGridId, ...tileActions } = stores.tiles.getState();
  const shelf = stores.shelf.getState();
  const gridId = selectRecord(grids, gridIndex).id;
  const tile = selectRecord(tilesByGridId[gridId] ?? [], index);
  const selectItemIds = async () =>
    (await shelf.listItemIds(gridId)).slice(index % 3);
  const name = selectRecord(['a.pdf', 'A.PDF', 'a (2).pdf'], index);

  return {
    createGrid: () => gridActions.createGrid('Grid'),
    deleteGrid: () => grids.length > 1 && gridActions.deleteGrid(gridId),
    reorderGrids: () =>
      gridActions.reorderGrids(listReversedIds(grids).slice(index % 2)),
    selectGrid: () => stores.settings.getState().selectGrid(gridId),
    setDefaultGrid: () =>
      stores.settings.getState().updateSettings({ defaultGridId: gridId }),
    createTile: () =>
      tileActions.createTile(gridId, {
        kind: 'action',
        actionType: 'shortenUrl',
      }),
    deleteTile: () => tile && tileActions.deleteTile(tile.id),
    reorderTiles: () =>
      tileActions.reorderTiles(gridId, listReversedIds(tilesByGridId[gridId])),
    addFile: () =>
      shelf.addShelfItems(gridId, [files.addTemporaryCopy({ name })]),
    addText: () => shelf.addShelfItems(gridId, [{ kind: 'text', text: name }]),
    moveItems: async () =>
      shelf.moveItems(await selectItemIds(), selectRecord(grids, index).id),
    removeAndUndo: async () =>
      (await shelf.removeItems(await selectItemIds())).undo(),
    async removeItems() {
      await shelf.removeItems(await selectItemIds());
      await jest.runOnlyPendingTimersAsync();
    },
    clearShelf: () => shelf.clearShelf(gridId),
  };
}

function expectContiguous(records = []) {
  expect(records.map(({ position }) => position)).toEqual([...records.keys()]);
}

async function expectInvariants({ stores, files, listShelf }) {
  const { grids } = stores.grids.getState();
  const { activeGridId, defaultGridId } = stores.settings.getState();
  const shelfUris = [];
  expectContiguous(grids);
  expect(grids.map(({ id }) => id)).toEqual(
    expect.arrayContaining([activeGridId, defaultGridId])
  );
  for (const { id } of grids) {
    const shelfFiles = (await listShelf(id)).filter(
      ({ kind }) => kind === 'file'
    );
    expectContiguous(stores.tiles.getState().tilesByGridId[id]);
    expect(new Set(shelfFiles.map(({ name }) => name.toLowerCase())).size).toBe(
      shelfFiles.length
    );
    shelfUris.push(...shelfFiles.map(({ uri }) => uri));
  }
  expect(
    files
      .listFiles('documents')
      .map(({ uri }) => uri)
      .sort()
  ).toEqual(shelfUris.sort());
}

afterEach(() => jest.useRealTimers());

test('keeps the invariants through random grid, tile and shelf operations', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const schedule = fc.array(fc.tuple(fc.nat(999), fc.nat(9), fc.nat(9)), {
    minLength: 30,
    maxLength: 60,
  });

  await fc.assert(
    fc.asyncProperty(schedule, async (steps) => {
      const app = await createTestApp();
      for (const [operationIndex, gridIndex, index] of steps) {
        const operations = Object.values(
          createOperations(app, gridIndex, index)
        );
        await selectRecord(operations, operationIndex)();
        await expectInvariants(app);
      }
      app.dispose();
    }),
    { seed: 1, numRuns: 20 }
  );
});
