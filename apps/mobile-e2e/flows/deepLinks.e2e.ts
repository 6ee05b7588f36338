import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { getShelfRows } from '../support/shelf';
import { createFile } from '../support/testFiles';

const GRIDS = [
  { name: 'Work', shelf: [createFile('a.pdf')] },
  {
    name: 'Home',
    tiles: [{ label: 'Shorten', steps: ['shortenUrl'] }, { app: 'Mail' }],
  },
];

async function buildTileLink(phone, label) {
  const tiles = await phone.listTiles();
  return `tiledrop://tile/${tiles.find((tile) => tile.label === label).id}`;
}

test('a grid link shows that grid from another screen', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ grids: GRIDS });
  const [, homeGrid] = await phone.listGrids();
  await getButton(page, 'Settings').tap();

  await phone.openDeepLink(`tiledrop://grid/${homeGrid.id}`);

  await expect(getButton(page, 'Home, switch grid')).toBeVisible();
  await expect(getButton(page, 'Shorten')).toBeInViewport();
});

test('a shelf link that starts the app opens the shelf', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ grids: GRIDS });

  await phone.restartApp({ deepLink: 'tiledrop://shelf' });

  await expect(getShelfRows(page)).toHaveText([/a\.pdf/]);
});

test('a tasks link opens Task Status', async ({ page, launchApp }) => {
  const phone = await launchApp();

  await phone.openDeepLink('tiledrop://tasks');

  await expect(
    page.getByRole('heading', { name: 'Tasks', exact: true })
  ).toBeVisible();
});

test('an action tile link runs nothing without a tap', async ({
  page,
  launchApp,
  stubServer,
}) => {
  const clipboardText = 'https://example.org/a';
  const phone = await launchApp({
    grids: GRIDS,
    apiUrl: stubServer.url,
    device: { clipboardText },
  });
  const pasteButton = getButton(page.getByRole('dialog'), /^Paste/);

  await phone.openDeepLink(await buildTileLink(phone, 'Shorten'));

  await expect(pasteButton).toBeVisible();
  await phone.waitUntilIdle();
  expect(await stubServer.getCounts()).toMatchObject({ requestCount: 0 });
  await pasteButton.tap();
  await expect(page.getByTestId('toast')).toContainText('Link copied');
});

test('an app tile link opens nothing without a tap', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ grids: GRIDS });

  await phone.restartApp({ deepLink: await buildTileLink(phone, 'Mail') });

  await expect(page.getByRole('dialog', { name: 'Mail' })).toBeVisible();
  expect((await phone.getState()).launches).toEqual([]);
});

test('a link to a deleted tile says that it is gone', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp();

  await phone.openDeepLink('tiledrop://tile/deleted');

  await expect(page.getByTestId('toast')).toContainText('no longer exists');
});
