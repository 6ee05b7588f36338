import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '@tiledrop/dev/testing/createFakeServices';
import { startTestApp } from '@tiledrop/dev/testing/createTestApp';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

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

test('applies the appearance setting to the system’s views', async () => {
  const { stores, device } = await renderApp();

  await act(() =>
    stores.settings.getState().updateSettings({ appearance: 'dark' })
  );

  expect(device.getState().appearance).toBe('dark');
});

describe('failures', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['PRAGMA user_version = 999', 'Update Tiledrop to continue'],
    ['CREATE TABLE grids (id)', 'The update didn’t finish'],
  ])('explains a database left by "%s"', async (script, title) => {
    const services = createFakeServices();
    const connection = await services.openDatabase();
    await connection.executeScript(script);
    await connection.close();

    await renderApp({ app: await startTestApp(services) });

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('explains a full disk', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services, 'openDatabase')
      .mockRejectedValue(new Error('database or disk is full'));

    await renderApp({ app: await startTestApp(services) });

    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
  });

  test('starts on a retry after the database failed to open', async () => {
    const app = await renderApp({
      device: { failingOperationName: 'database.open' },
    });
    expect(screen.getByText('Your grids couldn’t be opened')).toBeOnTheScreen();
    app.device.setState({ failingOperationName: null });

    await pressButton('Try again');

    expect(await screen.findByText('Grid 1')).toBeOnTheScreen();
  });

  test('returns to the Grid on a retry after a rendering error', async () => {
    const { stores } = await renderApp();
    const { grids } = stores.grids.getState();
    await act(() => stores.grids.setState({ grids: null }));
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    stores.grids.setState({ grids });

    await pressButton('Try again');

    expect(await screen.findByText('Grid 1')).toBeOnTheScreen();
  });
});
