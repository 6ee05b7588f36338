import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

import { AppError } from '../../models/failure';

async function renderEditor(...actionTypes) {
  const app = await createTestApp();
  const tile = await app.addTile(...actionTypes.map((type) => ({ type })));
  return renderApp({ app, route: ['TileEditor', { tileId: tile.id }] });
}

const selectOption = (name) =>
  fireEvent.press(screen.getByRole('radio', { name }));

test('updates the label with the settings', async () => {
  await renderEditor('convertImage');

  await selectOption('WebP');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('To WebP');
});

test('names the last step of a chain in the label', async () => {
  await renderEditor('resizeImage');
  await pressButton('Add a step');

  await pressButton(/^Image link/);

  expect(screen.getByLabelText('Label')).toHaveDisplayValue(
    '800 × 600 › Image link'
  );
});

test('keeps a typed label when the settings change', async () => {
  await renderEditor('convertImage');
  await fireEvent.changeText(screen.getByLabelText('Label'), 'For the blog');

  await selectOption('WebP');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('For the blog');
});

test('reports a format that the device cannot write', async () => {
  await renderEditor('convertImage');

  await selectOption('HEIC');

  expect(
    await screen.findByText(/format unsupported on this device/)
  ).toBeOnTheScreen();
});

test('saves a typed emoji of several code points', async () => {
  const app = await renderEditor('zip');
  await selectOption('Emoji');
  await pressButton('More emoji');
  await fireEvent.changeText(screen.getByLabelText('Or type any emoji'), '👩🏽‍🚀');

  await pressButton('Save');

  await waitFor(() => expect(app.getRouteName()).toBe('Grid'));
  expect(await app.runtime.database.tiles.listTiles()).toMatchObject([
    { iconEmoji: '👩🏽‍🚀' },
  ]);
});

test('offers only the steps that accept the previous output', async () => {
  await renderEditor('imageHost');

  await pressButton('Add a step');

  expect(screen.getByText('Shorten link')).toBeOnTheScreen();
  expect(screen.queryByText('Resize images')).toBeNull();
});

test('reports a step whose input was removed', async () => {
  await renderEditor('resizeImage', 'imageHost', 'shortenUrl');

  await pressButton('Remove step 2, Image link');

  expect(await screen.findByText(/^This step can’t use/)).toBeOnTheScreen();
});

test('marks the tile as Pro when a paid step is added', async () => {
  await renderEditor('zip');
  await pressButton('Add a step');

  await pressButton(/^SFTP/);

  expect(
    within(screen.getByTestId('tile-preview')).getByText('Pro')
  ).toBeOnTheScreen();
});

test('keeps the edits when saving fails', async () => {
  const app = await renderEditor('zip');
  jest
    .spyOn(app.runtime.database.tiles, 'updateTile')
    .mockRejectedValue(new AppError('storageFull'));
  await fireEvent.changeText(screen.getByLabelText('Label'), 'Pack');

  await pressButton('Save');

  expect(await screen.findByText(/enough free space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Pack');
});
