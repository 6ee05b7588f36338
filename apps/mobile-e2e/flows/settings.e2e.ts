import { expect, test } from '../support/fixtures';
import { createLocalDestinations } from '../support/localDestinations';
import { openSettings } from '../support/openSettings';
import { createFile, createPhoto } from '../support/testFiles';

const resizeTile = {
  label: 'Shrink',
  steps: [{ type: 'resizeImage', preset: '800 × 600' }],
};

test('names a new preset after its size', async ({ page, launchApp }) => {
  await launchApp();
  await openSettings(page, 'Resize presets', 'New preset');

  await page.getByRole('textbox', { name: 'Width' }).fill('640');
  await page.getByRole('textbox', { name: 'Height' }).fill(' 480 ');
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByRole('button', { name: /^640 × 480/ })).toBeVisible();
});

test('resizes to a preset as it was edited', async ({ page, launchApp }) => {
  const phone = await launchApp({ grids: [{ tiles: [resizeTile] }] });
  await openSettings(page, 'Resize presets');
  await page.getByRole('button', { name: /^800 × 600/ }).tap();
  await page.getByRole('textbox', { name: 'Width' }).fill('100');
  await page.getByRole('checkbox', { name: 'Keep proportions' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('button', { name: /^100 × 600/ })).toBeVisible();

  await phone.submitItems('Shrink', [await createPhoto('beach.jpg')]);
  await phone.waitUntilIdle();

  expect(await phone.readImageMetadata('beach_100x600.jpg')).toMatchObject({
    width: 100,
    height: 600,
  });
});

test('marks the tile whose preset was deleted', async ({ page, launchApp }) => {
  await launchApp({ grids: [{ tiles: [resizeTile] }] });
  await openSettings(page, 'Resize presets', 'Delete 800 × 600');
  await expect(page.getByRole('dialog')).toContainText('Shrink');

  await page.getByRole('button', { name: 'Delete preset' }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await expect(
    page.getByRole('button', { name: 'Shrink, Choose a size' })
  ).toBeVisible();
});

test('keeps the dark appearance after a restart', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp();
  const heading = page.getByRole('heading', { name: 'Settings' });
  const darkThemeTextColor = 'rgb(248, 249, 250)';
  await openSettings(page, 'Appearance');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(heading).toHaveCSS('color', darkThemeTextColor);

  await phone.restartApp();
  await openSettings(page);

  await expect(heading).toHaveCSS('color', darkThemeTextColor);
});

test('copies links in the chosen format', async ({ page, launchApp }) => {
  const phone = await launchApp({
    grids: [{ tiles: [{ steps: ['imageHost'] }] }],
  });
  await openSettings(page, 'Copy links as');
  await page.getByRole('radio', { name: 'Markdown' }).tap();

  await phone.submitItems('Image link', [await createPhoto('beach.jpg')]);

  await expect.poll(phone.readClipboard).toMatch(/^!\[beach\.jpg\]\(http.+\)$/);
});

/** Exports three tiles, and imports the backup into the same app. */
async function importOwnBackup(page, launchApp) {
  const { sftp } = await createLocalDestinations();
  const phone = await launchApp({
    entitlement: 'trial',
    destinations: [sftp],
    grids: [
      {
        tiles: [
          resizeTile,
          { directory: 'Documents/Receipts' },
          { steps: ['sftpUpload'] },
        ],
      },
    ],
  });
  await openSettings(page, 'Export a backup', 'Save to a folder');
  await phone.pickDirectory('Backups');
  await expect(page.getByText('Backup saved')).toBeVisible();
  const [{ name: fileName }] = await phone.listFiles('shared');
  await phone.chooseFiles(
    page.getByRole('button', { name: 'Import a backup' }),
    [createFile(fileName, await phone.readFile(fileName))]
  );
  const sheet = page.getByRole('dialog', { name: 'Backup imported' });
  return { phone, sftp, sheet };
}

test('adds the contents of an exported backup', async ({ page, launchApp }) => {
  const { phone, sheet } = await importOwnBackup(page, launchApp);

  await expect(sheet).toContainText('Added 1 grid, 3 tiles, 1 destination.');
  expect(await phone.listTiles()).toHaveLength(6);
});

test('lists an imported tile until it is set up', async ({
  page,
  launchApp,
}) => {
  const { sftp, sheet } = await importOwnBackup(page, launchApp);
  await expect(sheet).toContainText('2 tiles need setting up');

  await sheet.getByRole('button', { name: 'Home server Sign in again' }).tap();
  await page
    .getByRole('textbox', { name: 'Password' })
    .fill(sftp.secret.password);
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(sheet).toContainText('1 tile needs setting up');
});
