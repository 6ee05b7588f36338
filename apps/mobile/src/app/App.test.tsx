import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

const pressButton = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

test('opens on the Grid', async () => {
  const app = await renderApp();

  expect(app.getRouteName()).toBe('Grid');
});

test('opens Task Status from the toast of a task', async () => {
  const app = await renderApp();
  await act(() =>
    app.runtime.showNotice({ tone: 'success', message: 'Done', taskId: 'id' })
  );

  await pressButton('View');

  expect(app.getRouteName()).toBe('TaskStatus');
});

test('plays a haptic with an error notice', async () => {
  const app = await renderApp();

  await act(() => app.runtime.showNotice({ tone: 'error', message: 'Failed' }));

  expect(app.device.getState().haptics).toEqual(['error']);
});

test('starts on a retry after the database failed to open', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp({
    device: { failingOperationName: 'database.open' },
  });
  expect(screen.getByText('Your grids couldn’t be opened')).toBeOnTheScreen();
  app.device.setState({ failingOperationName: null });

  await pressButton('Try again');

  expect(await screen.findByText('Grid 1')).toBeOnTheScreen();
});

test('returns to the Grid on a retry after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { stores } = await renderApp();
  const { grids } = stores.grids.getState();
  await act(() => stores.grids.setState({ grids: null }));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  stores.grids.setState({ grids });

  await pressButton('Try again');

  expect(await screen.findByText('Grid 1')).toBeOnTheScreen();
});
