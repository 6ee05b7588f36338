import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEntitlement } from '@tiledrop/dev/fakes/fakeBillingService';
import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

async function renderEditor(actionType, status = 'trial') {
  const app = await createTestApp({ entitlement: createEntitlement(status) });
  const tile = await app.addTile({ type: actionType });
  const { getRouteName } = await renderApp({
    app,
    route: ['ShortcutEditor', { tileId: tile.id }],
  });
  return {
    async saveShortcut() {
      await pressButton('Save');
      await waitFor(() => expect(getRouteName()).toBe('Grid'));
      return (await app.runtime.database.tiles.findTile(tile.id)).shortcut;
    },
  };
}

test('binds a combination that is set by taps', async () => {
  const { saveShortcut } = await renderEditor('zip');

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Alt' }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Z' }));

  expect(await saveShortcut()).toBe('Alt+Z');
});

test.each([
  ['radio', 'Z', /^Add Ctrl, Alt or Meta/],
  ['checkbox', 'Ctrl', /^Choose a letter or number/],
])('refuses the %s %s alone', async (role, name, expectedText) => {
  await renderEditor('zip');

  await fireEvent.press(screen.getByRole(role, { name }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('clears a shortcut', async () => {
  const { saveShortcut } = await renderEditor('shortenUrl');

  await pressButton('Clear');

  expect(await saveShortcut()).toBeNull();
});

test('restores the default of a shorten tile', async () => {
  const { saveShortcut } = await renderEditor('shortenUrl');
  await pressButton('Clear');

  await pressButton(/^Use the default/);

  expect(await saveShortcut()).toBe('Ctrl+Alt+Meta+S');
});

test('is locked without a subscription', async () => {
  await renderEditor('zip', 'none');

  expect(screen.getByRole('button', { name: 'Subscribe…' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});
