import { act, screen } from '@testing-library/react-native';
import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';
import { BackHandler } from 'react-native';

async function renderFloatingShelf(route) {
  const app = await createTestApp();
  await app.stores.commands.dropOnShelf(app.gridId, [
    await app.addPhoto('ridge.jpg'),
  ]);
  await app.stores.settings
    .getState()
    .updateSettings({ isShelfFloating: true });
  return renderApp({ app, route });
}

afterEach(() => jest.restoreAllMocks());

test('takes an item from another screen to the input bar by taps', async () => {
  const app = await renderFloatingShelf(['About']);
  await pressButton('ridge.jpg');

  await pressButton('Send to a tile');

  expect(await screen.findByTestId('input-bar')).toBeOnTheScreen();
  expect(app.getRouteName()).toBe('Grid');
});

test('does not consume the back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderFloatingShelf();

  const isConsumed = await act(() =>
    addListener.mock.calls.some(([, listener]) => listener())
  );

  expect(isConsumed).toBe(false);
});
