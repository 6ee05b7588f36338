import { createTestApp } from '@tiledrop/dev/testing/createTestApp';

test('selects the grid of a deep link', async () => {
  const { services, stores } = await createTestApp();
  const gridId = await stores.grids.getState().createGrid('Home');

  services.entryPoints.openDeepLink(`tiledrop://grid/${gridId}`);

  expect(stores.settings.getState().activeGridId).toBe(gridId);
});

test('presents the tile of a deep link without running it', async () => {
  const { services, stores, addTile } = await createTestApp();
  const tile = await addTile({ type: 'shortenUrl' });

  services.entryPoints.openDeepLink(
    `tiledrop://tile/${tile.id}?url=https://example.org`
  );

  expect(stores.navigation.getState().request).toEqual({
    target: 'tile',
    tileId: tile.id,
  });
});

test('says when a deep link names a deleted tile', async () => {
  const { services, notices } = await createTestApp();

  services.entryPoints.openDeepLink('tiledrop://tile/deleted');

  expect(notices).toMatchObject([
    { message: 'That grid or tile no longer exists.' },
  ]);
});

test('offers the shelf, recent tiles and grids as launcher shortcuts', async () => {
  const { device, addTile, runTask } = await createTestApp();

  await runTask(await addTile({ type: 'zip' }), [
    { kind: 'text', text: 'note' },
  ]);

  expect(device.getState().launcherShortcuts.map(({ title }) => title)).toEqual(
    ['Shelf', 'Zip', 'Grid 1']
  );
});
