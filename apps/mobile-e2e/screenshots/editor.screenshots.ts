import { expect, test } from '../support/fixtures';
import { createLocalDestinations } from '../support/localDestinations';
import { openTileEditor } from '../support/openTileEditor';

test('Add to Grid', async ({ page, launchApp, captureScreen }) => {
  const phone = await launchApp({ grids: [{ name: 'Work' }] });
  await page.getByRole('button', { name: 'Add to Grid' }).tap();
  await expect(page.getByText('Add to Work')).toBeVisible();
  await captureScreen('add-actions');

  await page.getByRole('radio', { name: 'Folder' }).tap();
  await phone.directoryPicker.getByRole('button', { name: 'Cancel' }).tap();
  await captureScreen('add-directory');

  await page.getByRole('radio', { name: 'App' }).tap();
  await expect(page.getByRole('button', { name: 'Mail' })).toBeVisible();
  await captureScreen('add-apps');

  await page.getByRole('searchbox').fill('Заметки');
  await captureScreen('add-apps-empty');

  await page.getByRole('button', { name: /^Custom link/ }).tap();
  await page.getByRole('textbox', { name: 'Link' }).fill('example.org/wiki');
  await page.getByRole('textbox', { name: 'Label' }).fill('Team wiki');
  await captureScreen('add-custom-link');

  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await expect(page.getByText('New tile')).toBeVisible();
  await captureScreen('editor-link');
});

test('Tile Editor of a directory', async ({
  page,
  launchApp,
  touch,
  captureScreen,
}) => {
  await launchApp({
    grids: [
      {
        tiles: [
          {
            directory: 'Documents/Receipts',
            iconColor: '#F03E3E',
            iconEmoji: '🧾',
          },
        ],
      },
    ],
  });
  await openTileEditor(page, touch, 'Receipts');
  await captureScreen('editor-directory');

  await page.getByRole('button', { name: 'More emoji' }).tap();
  await page
    .getByRole('textbox', { name: 'Label' })
    .fill('Квитанции и счета 領収書と請求書 за весь год');
  await captureScreen('editor-long-label');

  await page.getByRole('button', { name: /^File name/ }).tap();
  await page
    .getByRole('textbox', { name: 'File name' })
    .fill('{year}/{month}/{name}');
  await page.getByText('Keyboard shortcut').scrollIntoViewIfNeeded();
  await captureScreen('editor-name-template');

  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByText('Discard changes?')).toBeInViewport();
  await captureScreen('editor-discard');

  await page.getByRole('button', { name: 'Keep editing' }).tap();
  await page.getByRole('button', { name: 'Delete tile' }).tap();
  await expect(page.getByText('Keep it')).toBeInViewport();
  await captureScreen('editor-delete');
});

test('Tile Editor of a chain', async ({
  page,
  launchApp,
  touch,
  captureScreen,
}) => {
  const { s3 } = await createLocalDestinations();
  await launchApp({
    destinations: [s3],
    grids: [{ tiles: [{ steps: ['resizeImage'] }] }],
  });
  await openTileEditor(page, touch, '800 × 600');
  await captureScreen('editor-resize');

  await page.getByRole('button', { name: 'Add a step' }).tap();
  await expect(page.getByText('Convert images')).toBeInViewport();
  await captureScreen('editor-add-step');

  await page.getByRole('button', { name: /^Convert images/ }).tap();
  await page.getByRole('radio', { name: 'HEIC' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByText('Keyboard shortcut').scrollIntoViewIfNeeded();
  await captureScreen('editor-unsupported-format');

  await page.getByRole('radio', { name: 'WebP' }).tap();
  await page.getByRole('button', { name: 'Add a step' }).tap();
  await page.getByRole('button', { name: /^Cloud storage/ }).tap();
  await page.getByText('Keyboard shortcut').scrollIntoViewIfNeeded();
  await captureScreen('editor-chain-locked');
});

test('Tile Editor of a saved chain', async ({
  page,
  launchApp,
  touch,
  captureScreen,
}) => {
  await launchApp({
    grids: [
      {
        tiles: [
          {
            label: 'Blog photos',
            linkFormat: 'markdown',
            steps: [
              { type: 'resizeImage', preset: '1280 × 720' },
              { type: 'convertImage', format: 'webp' },
              'imageHost',
            ],
          },
        ],
      },
    ],
  });
  await openTileEditor(page, touch, 'Blog photos');
  await page.getByText('Size', { exact: true }).evaluate((label) => {
    label.style.scrollMarginTop = '12px';
    label.scrollIntoView();
  });
  await captureScreen('editor-chain');
});

test('Tile Editor without its destination', async ({
  page,
  launchApp,
  touch,
  captureScreen,
}) => {
  await launchApp({
    entitlement: 'active',
    grids: [
      {
        tiles: [
          {
            label: 'Blog bucket',
            steps: [
              { type: 'cloudUpload', destinationId: 'deleted' },
              'shortenUrl',
            ],
          },
        ],
      },
    ],
  });
  await openTileEditor(page, touch, 'Blog bucket');
  await captureScreen('editor-missing-destination');
});
