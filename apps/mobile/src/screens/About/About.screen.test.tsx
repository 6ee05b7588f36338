import { screen } from '@testing-library/react-native';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

test('shows the installed version', async () => {
  const { services } = await renderApp({ route: ['About'] });

  expect(screen.getByText(`Version ${services.appVersion}`)).toBeOnTheScreen();
});
