import { screen } from '@testing-library/react-native';
import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

test('lists the shorten shortcut as built in without a shorten tile', async () => {
  await renderApp({ route: ['Shortcuts'] });

  expect(screen.getByText('Shorten a link')).toBeOnTheScreen();
});

test('lists the shorten shortcut only on the tile that has it', async () => {
  const app = await createTestApp();
  await app.addTile({ type: 'shortenUrl' });

  await renderApp({ app, route: ['Shortcuts'] });

  expect(
    screen.getByRole('button', { name: /^Shorten link.*Ctrl\+Alt\+Meta\+S/ })
  ).toBeOnTheScreen();
  expect(screen.queryByText('Shorten a link')).not.toBeOnTheScreen();
});
