import { createConnectedApp } from '@tiledrop/dev/testing/createConnectedApp';
import { createTestApp, waitUntil } from '@tiledrop/dev/testing/createTestApp';

const LINK = { kind: 'url', url: 'https://www.example.org/a' };
const MAIL = { kind: 'app', appPackage: 'org.example.mail', label: 'Mail' };
const SHORTEN_KEYS = { key: 'S', ctrl: true, alt: true, meta: true };

const getRequest = ({ stores }) => stores.navigation.getState().request;
const listRequestBodies = ({ requests }) =>
  requests.map(({ body }) => JSON.parse(body));

async function createTile({ runtime, stores, gridId }, source) {
  return runtime.database.tiles.findTile(
    await stores.tiles.getState().createTile(gridId, source)
  );
}

describe('after the subscription expires', () => {
  test.each(['sftpUpload', 'resizeImage'])(
    'a %s tile leads to Subscription',
    async (type) => {
      const app = await createConnectedApp();
      app.services.billing.setStatus('expired');

      await app.stores.commands.pressTile(await app.addTile({ type }));

      expect(getRequest(app)).toEqual({ target: 'subscription' });
    }
  );

  test('a directory tile still opens', async () => {
    const app = await createTestApp();
    app.services.billing.setStatus('expired');

    await app.stores.commands.pressTile(
      await createTile(app, app.files.addDirectory('Receipts'))
    );

    expect(app.device.getState().launches).toMatchObject([
      { kind: 'directory' },
    ]);
  });

  test('an app tile still opens', async () => {
    const app = await createTestApp();
    app.services.billing.setStatus('expired');

    await app.stores.commands.pressTile(await createTile(app, MAIL));

    expect(app.device.getState().launches).toMatchObject([{ kind: 'app' }]);
  });

  test('the shelf still takes a drop', async () => {
    const { services, stores, gridId, listShelf } = await createTestApp();
    services.billing.setStatus('expired');

    await stores.commands.dropOnShelf(gridId, [LINK]);

    expect(await listShelf()).toMatchObject([LINK]);
  });

  test('Ctrl+2 still selects the second grid', async () => {
    const { services, stores } = await createTestApp();
    const secondId = await stores.grids.getState().createGrid('Home');
    services.billing.setStatus('expired');

    await stores.commands.pressKeys({ key: '2', ctrl: true });

    expect(stores.settings.getState().activeGridId).toBe(secondId);
  });
});

test('asks for items when an action tile is pressed without any', async () => {
  const app = await createTestApp();
  const tile = await app.addTile({ type: 'zip' });

  await app.stores.commands.pressTile(tile);

  expect(getRequest(app)).toEqual({ target: 'tile', tileId: tile.id });
});

test('starts one task for a double tap', async () => {
  const { stores, addTile } = await createTestApp({ isOnline: false });
  const tile = await addTile({ type: 'shortenUrl' });
  stores.input.getState().addItems([LINK]);

  await Promise.all([
    stores.commands.pressTile(tile),
    stores.commands.pressTile(tile),
  ]);

  expect(stores.queue.getState().activeTaskIds).toHaveLength(1);
});

test('sends dropped items to the app of an app tile', async () => {
  const app = await createTestApp();

  await app.runTask(await createTile(app, MAIL), [LINK]);

  expect(app.device.getState().sentShares).toMatchObject([
    { appPackage: MAIL.appPackage, text: LINK.url },
  ]);
});

test('says "App not found" for an uninstalled app', async () => {
  const app = await createTestApp({
    uninstalledAppPackages: [MAIL.appPackage],
  });

  await app.stores.commands.pressTile(await createTile(app, MAIL));

  expect(app.notices).toEqual([{ tone: 'error', message: 'App not found' }]);
});

test('opens the editor of a tile whose preset was deleted', async () => {
  const app = await createTestApp();
  const tile = await app.addTile({ type: 'resizeImage' });
  await app.stores.presets.getState().deletePreset(tile.steps[0].presetId);

  await app.stores.commands.dropOnTile(tile, [await app.addPhoto()]);

  expect(getRequest(app)).toEqual({ target: 'tileEditor', tileId: tile.id });
});

test('makes a tile of a link that is dropped on Add to Grid', async () => {
  const { stores, gridId } = await createTestApp();

  await stores.commands.dropOnAddArea(gridId, [LINK]);

  expect(stores.tiles.getState().allTiles).toMatchObject([
    { label: 'example.org', steps: [{ type: 'open', appPackage: LINK.url }] },
  ]);
});

test('keeps shared items until the user has subscribed', async () => {
  const { services, stores, gridId, listShelf } = await createTestApp();
  services.sharing.receiveShare([LINK]);
  await waitUntil(() => stores.input.getState().sharedItems.length > 0);
  expect(await stores.commands.sendSharedItems({ shelfGridId: gridId })).toBe(
    false
  );
  await stores.entitlement.getState().startPurchase();

  await stores.commands.sendSharedItems({ shelfGridId: gridId });

  expect(await listShelf()).toMatchObject([LINK]);
});

test('selects the second grid silently on Ctrl+2', async () => {
  const { stores, notices } = await createTestApp();
  const secondId = await stores.grids.getState().createGrid('Home');

  await stores.commands.pressKeys({ key: '2', ctrl: true });

  expect(stores.settings.getState().activeGridId).toBe(secondId);
  expect(notices).toEqual([]);
});

test('shortens the copied link on the default shortcut', async () => {
  const { device, runtime, stores } = await createConnectedApp({
    clipboardText: LINK.url,
  });

  await stores.commands.pressKeys(SHORTEN_KEYS);
  await runtime.waitUntilIdle();

  expect(device.getState().clipboardText).toBe('https://drop.example/1');
});

test('prefers the input bar to the clipboard on the default shortcut', async () => {
  const { runtime, server, stores } = await createConnectedApp({
    clipboardText: 'https://example.org/copied',
  });
  stores.input.getState().addItems([LINK]);

  await stores.commands.pressKeys(SHORTEN_KEYS);
  await runtime.waitUntilIdle();

  expect(listRequestBodies(server)).toEqual([{ url: LINK.url }]);
});

test('shortens a selected link without the dot that ends its sentence', async () => {
  const { runtime, server, stores } = await createConnectedApp();

  await stores.commands.shortenText(`${LINK.url}.`);
  await runtime.waitUntilIdle();

  expect(listRequestBodies(server)).toEqual([{ url: LINK.url }]);
});

test('locks tile shortcuts without a subscription', async () => {
  const app = await createTestApp();
  await app.addTile({ type: 'shortenUrl' });

  await app.stores.commands.pressKeys(SHORTEN_KEYS);

  expect(getRequest(app)).toEqual({ target: 'subscription' });
});

test('runs the tile that has taken over a shortcut', async () => {
  const app = await createConnectedApp();
  await app.addTile({ type: 'shortenUrl' });
  const tile = await createTile(app, MAIL);
  await app.stores.tiles.getState().setShortcut(tile.id, 'Ctrl+Alt+Meta+S');

  await app.stores.commands.pressKeys(SHORTEN_KEYS);

  expect(app.device.getState().launches).toEqual([
    { kind: 'app', target: MAIL.appPackage },
  ]);
});
