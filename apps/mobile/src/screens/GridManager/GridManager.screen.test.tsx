import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

test('explains why the last grid cannot be deleted', async () => {
  await renderApp({ route: ['GridManager'] });

  await pressButton(/^Grid 1/);

  expect(screen.getByRole('button', { name: 'Delete grid' })).toBeDisabled();
  expect(screen.getByText(/only grid can’t be deleted/)).toBeOnTheScreen();
});

test('counts the files and links that a deletion removes', async () => {
  const app = await createTestApp();
  const gridId = await app.stores.grids.getState().createGrid('Study');
  await app.stores.commands.dropOnShelf(gridId, [
    app.files.addFile({ name: 'a.pdf' }),
    app.files.addFile({ name: 'b.pdf' }),
    { kind: 'url', url: 'https://example.org/a' },
  ]);
  await renderApp({ app, route: ['GridManager'] });

  await pressButton(/^Study/);
  await pressButton('Delete grid');

  expect(
    screen.getByText(
      /^2 stashed files will be deleted.* 1 stashed text or link/
    )
  ).toBeOnTheScreen();
});

test('refuses a blank name', async () => {
  await renderApp({ route: ['GridManager'] });
  await pressButton('New grid');

  await fireEvent.changeText(screen.getByLabelText('Name'), '  ');
  await pressButton('Create');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});
