import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';
import { Dimensions, ScrollView } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import * as tileButtonModule from '../../components/TileButton';
import * as tileActivityModule from './TileActivity';

const portraitWindow = { width: 390, height: 844, scale: 2, fontScale: 1 };
const link = { kind: 'url', url: 'https://example.org/a' };
const note = { kind: 'text', text: 'Buy leeks' };

async function renderGrid() {
  const app = await createTestApp();
  const zipTile = await app.addTile({ type: 'zip' });
  await app.addTile({ type: 'imageHost' });
  return { ...(await renderApp({ app })), zipTile };
}

function addInputItems({ stores }, items) {
  return act(() => stores.input.getState().addItems(items));
}

beforeEach(() => Dimensions.set({ window: portraitWindow }));
afterEach(() => jest.restoreAllMocks());

test('marks a tile that takes none of the input items', async () => {
  const app = await renderGrid();

  await addInputItems(app, [link]);

  expect(
    screen.getByLabelText('Image link, doesn’t take these items')
  ).toBeOnTheScreen();
});

test('adds the input items to the shelf on a tap on its tile', async () => {
  const app = await renderGrid();
  await addInputItems(app, [link, note]);

  await pressButton('Shelf, Nothing stashed');

  expect(await screen.findByLabelText('Shelf, 2 items')).toBeOnTheScreen();
});

test('does not open the shelf on a double tap that adds items to it', async () => {
  const app = await renderGrid();
  await addInputItems(app, [link]);
  jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  await pressButton('Shelf, Nothing stashed');

  await pressButton('Shelf, 1 item');

  expect(screen.queryByTestId('shelf-sheet')).toBeNull();
});

test('does not ask for more items on a double tap that runs a tile', async () => {
  const app = await renderGrid();
  await addInputItems(app, [app.files.addFile({ name: 'a.pdf' })]);
  jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  await pressButton('Zip');
  await screen.findByTestId('toast');

  await pressButton('Zip');

  expect(screen.queryByText('Choose what to drop on it')).toBeNull();
});

test('makes a tile of a link in the input bar without a drag', async () => {
  const app = await renderGrid();
  await addInputItems(app, [link]);
  await pressButton(`Ready to drop: ${link.url}`);

  await pressButton('Add to Grid');

  expect(await screen.findByDisplayValue('example.org')).toBeOnTheScreen();
});

test('does not interrupt a swipe when the footer changes height', async () => {
  await renderGrid();
  const pager = screen.getByTestId('grid-pager');
  await fireEvent(pager, 'contentSizeChange', 390, 560);
  ScrollView.prototype.scrollTo.mockClear();

  await fireEvent(pager, 'contentSizeChange', 390, 490);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('hides the grid menu when a link opens another screen', async () => {
  const { services } = await renderGrid();
  await pressButton('Grid 1, switch grid');

  await act(() => services.entryPoints.openDeepLink('tiledrop://tasks'));

  expect(screen.queryByText('Manage grids')).toBeNull();
});

test('removes one item from the input bar', async () => {
  const app = await renderGrid();
  await addInputItems(app, [link, note]);

  await pressButton('Ready to drop: 2 items');
  await pressButton('Remove Buy leeks');

  expect(app.stores.input.getState().items).toEqual([link]);
});

test('ends a drag when a rotation replaces its source', async () => {
  const app = await renderGrid();
  await addInputItems(app, [link]);
  const gesture = createGestureController('input-bar-drag');
  await act(() => {
    gesture.begin();
    gesture.activate();
  });
  await screen.findByText('Drop on a tile');

  await act(() =>
    Dimensions.set({ window: { ...portraitWindow, width: 844, height: 390 } })
  );

  expect(
    screen.queryByTestId('drag-preview', { includeHiddenElements: true })
  ).toBeNull();
});

test('leaves edit mode when items arrive in the input bar', async () => {
  const app = await renderGrid();
  await fireEvent(screen.getByLabelText('Zip'), 'longPress');
  expect(screen.getByText('Done')).toBeOnTheScreen();

  await addInputItems(app, [link]);

  expect(screen.getByTestId('input-bar')).toBeOnTheScreen();
});

test('reorders a tile by a screen reader action', async () => {
  const { stores } = await renderGrid();

  await fireEvent(screen.getByLabelText('Zip'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveLater' },
  });

  await waitFor(() =>
    expect(stores.tiles.getState().allTiles).toMatchObject([
      { label: 'Image link' },
      { label: 'Zip' },
    ])
  );
});

test('shows a check mark on the tile whose task succeeded', async () => {
  const { files, runTask, zipTile } = await renderGrid();

  await act(() => runTask(zipTile, [files.addFile({ name: 'a.pdf' })]));

  expect(screen.getByTestId('tile-Zip')).toContainElement(
    screen.getByTestId('tile-check-mark', { includeHiddenElements: true })
  );
});

test('shows a failure in the strip until Task Status has been opened', async () => {
  const { files, navigate, runTask, zipTile } = await renderGrid();
  const file = files.addFile({ name: 'a.pdf' });
  files.deleteExternally(file.uri);
  await act(() => runTask(zipTile, [file]));
  expect(screen.getByText('1 task failed')).toBeOnTheScreen();

  await navigate('TaskStatus');

  expect(
    screen.queryByTestId('task-strip', { includeHiddenElements: true })
  ).toBeNull();
});

test('renders only the indicator of the tile whose progress changes', async () => {
  const renderButton = jest.spyOn(tileButtonModule, 'TileButton');
  const renderActivity = jest.spyOn(tileActivityModule, 'TileActivity');
  const { stores, zipTile } = await renderGrid();
  renderButton.mockClear();
  renderActivity.mockClear();

  await act(() =>
    stores.queue.setState({ progressByTileId: { [zipTile.id]: 0.5 } })
  );

  expect(renderActivity.mock.calls.map(([{ tile }]) => tile.label)).toEqual([
    'Zip',
  ]);
  expect(renderButton).not.toHaveBeenCalled();
});

test('mounts as many tiles for 20 grids of 100 as for 2 grids of 50', async () => {
  async function countMountedTiles(gridCount, tileCount) {
    const app = await createTestApp();
    const { grids, tiles } = app.stores;
    const tile = await app.addTile({ type: 'zip' });
    while (grids.getState().grids.length < gridCount)
      await grids.getState().createGrid('Grid');
    const tilesByGridId = Object.fromEntries(
      grids.getState().grids.map(({ id }) => [
        id,
        Array.from({ length: tileCount }, (_, index) => ({
          ...tile,
          id: `${id}-${index}`,
        })),
      ])
    );
    tiles.setState({ tilesByGridId });
    await renderApp({ app });
    const { length } = screen.getAllByTestId('tile-Zip', {
      includeHiddenElements: true,
    });
    await screen.unmount();
    return length;
  }

  expect(await countMountedTiles(20, 100)).toBe(await countMountedTiles(2, 50));
});
