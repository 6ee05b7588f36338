import { act, screen } from '@testing-library/react-native';
import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

async function renderShelf(itemCount) {
  const app = await createTestApp();
  const items = Array.from({ length: itemCount }, (_, index) => ({
    kind: 'text',
    text: `Note ${index + 1}`,
  }));
  await app.stores.shelf.getState().addShelfItems(app.gridId, items);
  await renderApp({ app });
  await pressButton(/^Shelf, /);
  return app;
}

test('mounts less than a page of rows for 500 items', async () => {
  await renderShelf(500);

  expect(screen.getAllByTestId('shelf-row').length).toBeLessThan(50);
});

test('selects the items of pages that are not loaded', async () => {
  await renderShelf(120);
  await pressButton('Select');

  await pressButton('Select all');

  expect(await screen.findByText('120 of 120 selected')).toBeOnTheScreen();
});

test('gives each row a handle that drags its item into other apps', async () => {
  await renderShelf(2);

  const handles = screen.getAllByTestId('system-drag-handle', {
    includeHiddenElements: true,
  });

  expect(handles.map(({ props }) => props.item.text)).toEqual([
    'Note 2',
    'Note 1',
  ]);
});

test('copies a text from its preview', async () => {
  const { device } = await renderShelf(1);
  await pressButton(/^Note 1/);

  await pressButton('Copy');

  expect(device.getState().clipboardText).toBe('Note 1');
});

test('opens the link in a text from its preview', async () => {
  const url = 'https://example.org/soup';
  const { device, gridId, stores } = await renderShelf(0);
  await act(() =>
    stores.commands.dropOnShelf(gridId, [
      { kind: 'text', text: `Leek soup\n${url}` },
    ])
  );
  await pressButton(/^Leek soup/);

  await pressButton('Open');

  expect(device.getState().launches).toEqual([{ kind: 'url', target: url }]);
});

test('keeps the items when Clear all is declined', async () => {
  const app = await renderShelf(2);
  await pressButton('Clear all');

  await pressButton('Keep them');

  expect(await app.listShelf()).toHaveLength(2);
});
