import { createTestApp, waitUntil } from '@tiledrop/dev/testing/createTestApp';

test('shows a floating shelf as a bubble while the app is in the background', async () => {
  const { device, stores, gridId } = await createTestApp({
    hasOverlayPermission: true,
  });
  await stores.commands.dropOnShelf(gridId, [{ kind: 'text', text: 'note' }]);
  await stores.floatingShelf.getState().setShelfFloating(true);

  device.setState({ isForeground: false });

  await waitUntil(() => device.getState().overlayBubble);
  expect(device.getState().overlayBubble).toMatchObject({
    itemCount: 1,
    deepLink: 'tiledrop://shelf',
  });
});
