import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

import { AppError } from '../../models/failure';

async function renderAddToGrid() {
  const app = await createTestApp();
  return renderApp({ app, route: ['AddToGrid', { gridId: app.gridId }] });
}

test('creates one tile when an action is pressed twice', async () => {
  const app = await renderAddToGrid();
  let resumeDatabase;
  const databaseResumed = new Promise((resolve) => (resumeDatabase = resolve));
  app.services.process.setInterceptor(() => databaseResumed);

  await fireEvent.press(screen.getByText('Zip'));
  await fireEvent.press(screen.getByText('Zip'));
  resumeDatabase();

  await screen.findByText('New tile');
  expect(await app.runtime.database.tiles.listTiles()).toHaveLength(1);
});

describe('a new tile', () => {
  async function renderNewTile() {
    const app = await renderAddToGrid();
    await pressButton(/^Zip/);
    await screen.findByText('New tile');
    return { ...app, listTiles: () => app.stores.tiles.getState().allTiles };
  }

  test('stays on the Grid once it is saved', async () => {
    const app = await renderNewTile();

    await pressButton('Save');

    await waitFor(() => expect(app.getRouteName()).toBe('Grid'));
    expect(await app.runtime.database.tiles.listTiles()).toHaveLength(1);
  });

  test('is deleted when its editor is left', async () => {
    const app = await renderNewTile();

    await pressButton('Back');

    await waitFor(() => expect(app.listTiles()).toEqual([]));
  });

  test('is deleted when its edits are discarded', async () => {
    const app = await renderNewTile();
    await fireEvent.changeText(screen.getByLabelText('Label'), 'Pack');

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(app.listTiles()).toEqual([]));
  });

  test('is kept when discarding is cancelled', async () => {
    const app = await renderNewTile();
    await fireEvent.changeText(screen.getByLabelText('Label'), 'Pack');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await app.runtime.database.tiles.listTiles()).toHaveLength(1);
  });
});

test('opens Subscription for a locked paid action', async () => {
  const app = await renderAddToGrid();

  await fireEvent.press(screen.getByText('SFTP'));

  expect(app.getRouteName()).toBe('Subscription');
});

test('continues with a locked action once the trial starts', async () => {
  await renderAddToGrid();
  await pressButton(/^SFTP/);

  await pressButton('Start free trial');

  expect(await screen.findByLabelText('Label')).toHaveDisplayValue('SFTP');
});

test('lists only the apps that match the search', async () => {
  await renderAddToGrid();
  await fireEvent.press(screen.getByRole('radio', { name: 'App' }));
  await screen.findByText('Camera');

  await fireEvent.changeText(screen.getByLabelText('Search apps'), 'MAI');

  expect(screen.getByText('Mail')).toBeOnTheScreen();
  expect(screen.queryByText('Camera')).toBeNull();
});

test('loads the apps again after a failure', async () => {
  const app = await renderAddToGrid();
  jest
    .spyOn(app.services.launcher, 'listApps')
    .mockRejectedValueOnce(new AppError('accessDenied'));
  await fireEvent.press(screen.getByRole('radio', { name: 'App' }));

  await fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('Mail')).toBeOnTheScreen();
});
