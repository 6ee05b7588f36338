import { expect, test } from '../support/fixtures';
import { createLocalDestinations } from '../support/localDestinations';
import { openSettings } from '../support/openSettings';
import { createFile } from '../support/testFiles';

const LONG_NAME = 'Квартальные отчёты 四半期報告書 für Zürich 🧾';

const grids = [
  {
    name: 'Work',
    shelf: [createFile('Invoice.pdf'), 'https://example.org/brief'],
    tiles: [
      { directory: 'Documents/Receipts', iconEmoji: '🧾', shortcut: 'Ctrl+R' },
      { steps: ['shortenUrl'], shortcut: 'Ctrl+Alt+Meta+S' },
      { steps: ['resizeImage'] },
      { label: 'Blog photos', steps: ['resizeImage', 'imageHost'] },
    ],
  },
  { name: 'Home', tiles: [{ app: 'Mail' }, { steps: ['nearbyShare'] }] },
  {
    name: 'Study',
    shelf: [createFile('Week 1.pdf'), createFile('Week 2.pdf')],
    tiles: [
      {
        label: 'Конспекты лекций 講義ノートの保存先 ZIP',
        steps: ['zip'],
        shortcut: 'Ctrl+Alt+Shift+Meta+Z',
      },
    ],
  },
  { name: LONG_NAME },
];

test('settings', async ({ page, launchApp, captureScreen }) => {
  const phone = await launchApp({
    grids,
    device: { notificationPermission: 'denied' },
  });
  await openSettings(page);
  await expect(page.getByText('Subscribe…')).toBeVisible();
  await captureScreen('settings');

  for (const status of ['trial', 'active', 'expired']) {
    await phone.setEntitlement(status);
    await captureScreen(`settings-${status}`);
  }

  for (const [name, fileName] of [
    ['Default grid', 'default-grid'],
    ['Copy links as', 'link-format'],
    ['Appearance', 'appearance'],
  ]) {
    await page.getByRole('button', { name }).tap();
    await captureScreen(`settings-${fileName}`);
    await page.getByRole('dialog', { name }).getByRole('radio').first().tap();
  }

  await page
    .getByRole('button', { name: 'Import a backup' })
    .scrollIntoViewIfNeeded();
  await captureScreen('settings-notifications-denied');
  await page.getByRole('button', { name: 'Privacy and about' }).tap();
  await page.locator('img[src*=icon]').evaluate((image) => image.decode());
  await captureScreen('about');
  await page.getByText(/^Tiledrop contacts/).scrollIntoViewIfNeeded();
  await captureScreen('about-terms');
});

test('backup', async ({ page, launchApp, captureScreen }) => {
  const { sftp } = await createLocalDestinations();
  const phone = await launchApp({
    destinations: [sftp],
    grids: [grids[0], { name: 'Home', tiles: [{ steps: ['sftpUpload'] }] }],
  });
  await openSettings(page, 'Export a backup');
  await captureScreen('backup-export');
  await page.getByRole('button', { name: 'Save to a folder' }).tap();
  await phone.pickDirectory('Backups');
  const fileName = await page.getByText(/^tiledrop-.*\.json$/).innerText();

  await phone.chooseFiles(
    page.getByRole('button', { name: 'Import a backup' }),
    [createFile('notes.json', '{}')]
  );
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen('backup-refused');

  await phone.chooseFiles(
    page.getByRole('button', { name: 'Choose another file' }),
    [createFile(fileName, String(await phone.readFile(fileName)))]
  );
  await expect(page.getByText('Backup imported')).toBeVisible();
  await captureScreen('backup-imported');
});

test('grid manager', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ grids });
  await openSettings(page, 'Manage grids');
  await captureScreen('grids');
  await page.getByRole('button', { name: /^Study/ }).tap();
  await captureScreen('grids-menu');
  await page.getByRole('button', { name: 'Delete grid' }).tap();
  await captureScreen('grids-delete');
  await page.getByRole('button', { name: 'Keep it' }).tap();
  await page.getByRole('button', { name: 'New grid' }).tap();
  await captureScreen('grids-new');
});

test('grid manager with one grid', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  await launchApp();
  await openSettings(page, 'Manage grids');
  await captureScreen('grids-single');
  await page.getByRole('button', { name: /^Grid 1/ }).tap();
  await captureScreen('grids-single-menu');
});

test('presets', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ grids });
  await openSettings(page, 'Resize presets', 'New preset');
  await page.getByRole('textbox', { name: 'Width' }).fill('9000');
  await page.getByRole('textbox', { name: 'Height' }).fill('1920');
  await page.getByRole('button', { name: 'Save' }).tap();
  await captureScreen('presets-invalid');
  await page.getByRole('textbox', { name: 'Width' }).fill('1080');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('presets');
  await page.getByRole('button', { name: 'Delete 800 × 600' }).tap();
  await captureScreen('presets-delete');
  await page.getByRole('button', { name: 'Keep it' }).tap();
  for (const name of [
    '800 × 600',
    '1280 × 720',
    '1920 × 1080',
    '1080 × 1080',
    LONG_NAME,
  ]) {
    await page.getByRole('button', { name: `Delete ${name}` }).tap();
    await page.getByRole('button', { name: 'Delete preset' }).tap();
  }
  await expect(page.getByText('No presets')).toBeVisible();
  await captureScreen('presets-empty');
});

test('shortcuts', async ({ page, launchApp, captureScreen }) => {
  const phone = await launchApp({ grids });
  await openSettings(page, 'Keyboard shortcuts');
  await captureScreen('shortcuts-locked');
  await phone.setEntitlement('trial');
  await captureScreen('shortcuts');
  await page.getByRole('button', { name: /^Shorten link/ }).tap();
  await captureScreen('shortcut-editor');
  await page.getByRole('button', { name: 'Clear' }).tap();
  await captureScreen('shortcut-editor-empty');
  await page.keyboard.press('Control+2');
  await captureScreen('shortcut-editor-grid-conflict');
  await page.getByRole('radio', { name: 'R', exact: true }).tap();
  await captureScreen('shortcut-editor-tile-conflict');
  await phone.setEntitlement('expired');
  await captureScreen('shortcut-editor-locked');
});

test('shortcuts without tiles', async ({ page, launchApp, captureScreen }) => {
  await launchApp({ entitlement: 'trial' });
  await openSettings(page, 'Keyboard shortcuts');
  await captureScreen('shortcuts-empty');
});
