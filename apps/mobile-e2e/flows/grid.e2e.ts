import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { createFile } from '../support/testFiles';

const TWO_GRIDS = [
  { name: 'Work', tiles: [{ directory: 'Receipts' }, { steps: ['zip'] }] },
  { name: 'Home', tiles: [{ directory: 'Recipes' }] },
];

test('acceptance 1: a fresh install shows one empty grid', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp();

  await expect(
    page.getByText(
      'This grid is empty — drop an app, folder or action on Add to Grid.'
    )
  ).toBeVisible();
  await getButton(page, 'Grid 1, switch grid').tap();
  await expect(page.getByRole('radio')).toHaveCount(1);
  expect(await phone.listTiles()).toEqual([]);
});

test('acceptance 3: Ctrl+2 shows the second grid silently', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({
    grids: TWO_GRIDS,
    device: { notificationPermission: 'granted' },
  });

  await page.keyboard.press('Control+2');

  await expect(getButton(page, 'Home, switch grid')).toBeVisible();
  await expect(getButton(page, 'Recipes')).toBeInViewport();
  await expect(page.getByTestId('toast')).toBeHidden();
  expect(await phone.getState()).toMatchObject({
    progressNotification: null,
    resultNotifications: [],
  });
});

test('a swipe across the tiles shows the next grid', async ({
  page,
  launchApp,
  touch,
}) => {
  const tiles = ['A', 'B', 'C', 'D'].map((directory) => ({ directory }));
  await launchApp({ grids: [{ name: 'Work', tiles }, TWO_GRIDS[1]] });

  await touch.swipe(getButton(page, 'D'), getButton(page, 'A'));

  await expect(getButton(page, 'Home, switch grid')).toBeVisible();
  await expect(getButton(page, 'Recipes')).toBeInViewport({ ratio: 1 });
});

test('a grid created from the name menu becomes the active one', async ({
  page,
  launchApp,
}) => {
  await launchApp({ grids: TWO_GRIDS });

  await getButton(page, 'Work, switch grid').tap();
  await getButton(page, 'New grid').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Study');
  await getButton(page, 'Create').tap();

  await expect(getButton(page, 'Study, switch grid')).toBeVisible();
  await expect(page.getByText(/^This grid is empty/)).toBeInViewport();
});

test('input bar items survive a grid switch', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp({ grids: TWO_GRIDS });
  await phone.chooseFiles(getButton(page, 'Files'), [
    createFile('Soup.pdf', 'leeks'),
  ]);

  await getButton(page, 'Work, switch grid').tap();
  await page.getByRole('radio', { name: /^Home/ }).tap();
  await expect(page.getByText('Manage grids')).toBeHidden();
  await touch.drag(page.getByTestId('input-bar'), getButton(page, 'Recipes'));

  await expect(page.getByTestId('toast')).toContainText('Soup.pdf');
  expect(String(await phone.readFile('Recipes/Soup.pdf'))).toBe('leeks');
});

test('an uninstalled app shows "App not found"', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({
    grids: [{ name: 'Work', tiles: [{ app: 'Mail' }] }],
  });

  await phone.setState({ isForeground: false });
  await phone.setAppInstalled('org.example.mail', false);
  await phone.setState({ isForeground: true });
  await getButton(page, 'Mail, App not found').tap();

  await expect(page.getByTestId('tile-Mail')).toContainText('App not found');
  await expect(page.getByTestId('toast')).toContainText('App not found');
  expect((await phone.getState()).launches).toEqual([]);
});
