import { expect, test } from '../support/fixtures';
import { openSettings } from '../support/openSettings';
import { getServers } from '../support/servers';

const seed = {
  entitlement: 'trial',
  grids: [
    { tiles: [{ app: 'Mail' }, { app: 'Notes', shortcut: 'Ctrl+Alt+N' }] },
  ],
};

async function readShortcuts(phone) {
  const tiles = await phone.listTiles();
  return Object.fromEntries(
    tiles.map(({ label, shortcut }) => [label, shortcut])
  );
}

test('runs a tile from its recorded shortcut', async ({ page, launchApp }) => {
  const phone = await launchApp(seed);
  await openSettings(page, 'Keyboard shortcuts', 'Mail');
  await expect(page.getByText('Press a key combination')).toBeVisible();
  await page.keyboard.press('Control+Alt+M');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(
    page.getByRole('button', { name: 'Mail Ctrl+Alt+M' })
  ).toBeVisible();

  await page.keyboard.press('Control+Alt+M');

  await expect
    .poll(async () => (await phone.getState()).launches)
    .toMatchObject([{ target: 'org.example.mail' }]);
});

test('takes a shortcut from the tile that has it', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp(seed);
  await openSettings(page, 'Keyboard shortcuts', 'Mail');
  await expect(page.getByText('Press a key combination')).toBeVisible();
  await page.keyboard.press('Control+Alt+N');
  await expect(page.getByText('“Notes” uses this shortcut')).toBeVisible();

  await page.getByRole('button', { name: 'Use it here' }).tap();

  await expect
    .poll(() => readShortcuts(phone))
    .toEqual({ Mail: 'Ctrl+Alt+N', Notes: null });
  expect((await phone.getState()).launches).toEqual([]);
});

test('refuses a shortcut that switches grids', async ({ page, launchApp }) => {
  await launchApp(seed);
  await openSettings(page, 'Keyboard shortcuts', 'Mail');
  await expect(page.getByText('Press a key combination')).toBeVisible();

  await page.keyboard.press('Control+2');

  await expect(page.getByRole('alert')).toContainText(
    'Ctrl+2 switches to grid 2'
  );
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('shortens the copied link with the default shortcut', async ({
  page,
  launchApp,
  request,
}) => {
  const url = 'https://example.org/a';
  const phone = await launchApp({ entitlement: 'trial' });
  await phone.setState({ clipboardText: url });

  await page.keyboard.press('Control+Alt+Meta+S');

  await expect.poll(phone.readClipboard).toContain(getServers().apiUrl);
  const response = await request.get(await phone.readClipboard(), {
    maxRedirects: 0,
  });
  expect(response.headers().location).toBe(url);
});
