import { screen } from '@testing-library/react-native';
import { createConnectedApp } from '@tiledrop/dev/testing/createConnectedApp';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

test('opens the editor of the pressed destination', async () => {
  await renderApp({ app: await createConnectedApp(), route: ['Destinations'] });

  await pressButton(/deploy@files/);

  expect(screen.getByLabelText('Host')).toHaveDisplayValue('files.example.org');
});

test('leads to the subscription while locked', async () => {
  const app = await renderApp({ route: ['Destinations'] });

  await pressButton('Subscribe…');

  expect(app.getRouteName()).toBe('Subscription');
});
