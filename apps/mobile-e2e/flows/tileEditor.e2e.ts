import sharp from 'sharp';

import { expect, test } from '../support/fixtures';
import type { LaunchOptions } from '../support/launchApp';
import { createLocalDestinations } from '../support/localDestinations';
import { openTileEditor } from '../support/openTileEditor';
import { createFile, createPhoto } from '../support/testFiles';

const RESIZE_GRID: LaunchOptions = {
  grids: [{ tiles: [{ steps: ['resizeImage'] }] }],
};

test('a tile is saved only once its fields are valid', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp();
  await page.getByRole('button', { name: 'Add to Grid' }).tap();
  await page.getByRole('button', { name: /^Move to a folder/ }).tap();
  await page.getByRole('textbox', { name: 'Label' }).fill(' ');

  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Enter a label.')).toBeVisible();
  await expect(page.getByText('Choose a folder.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Label' }).fill('Archive');
  await page.getByRole('button', { name: /^Folder,/ }).tap();
  await phone.pickDirectory('Documents/Old');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(
    page.getByRole('button', { name: 'Archive', exact: true })
  ).toBeVisible();
});

test('discarding leaves the tile unchanged', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp(RESIZE_GRID);
  await openTileEditor(page, touch, '800 × 600');
  await page.getByRole('textbox', { name: 'Label' }).fill('Small');

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: 'Discard' }).tap();

  await expect(page.getByTestId('tile-800 × 600')).toBeVisible();
  expect(await phone.listTiles()).toMatchObject([{ label: '800 × 600' }]);
});

test('deleting an edited tile returns to the Grid without it', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp(RESIZE_GRID);
  await openTileEditor(page, touch, '800 × 600');
  await page.getByRole('radio', { name: 'Red' }).tap();

  await page.getByRole('button', { name: 'Delete tile' }).tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete tile' })
    .tap();

  await expect(page.getByText(/^This grid is empty/)).toBeVisible();
  expect(await phone.listTiles()).toEqual([]);
});

test('a chain built in the editor runs as one task', async ({
  page,
  launchApp,
  request,
}) => {
  const phone = await launchApp();
  await page.getByRole('button', { name: 'Add to Grid' }).tap();
  await page.getByRole('button', { name: /^Resize images/ }).tap();
  await page.getByRole('button', { name: 'Add a step' }).tap();
  await page.getByRole('button', { name: /^Convert images/ }).tap();
  await page.getByRole('radio', { name: 'WebP' }).tap();
  await page.getByRole('button', { name: 'Add a step' }).tap();
  await page.getByRole('button', { name: /^Image link/ }).tap();
  await page.getByRole('radio', { name: 'Markdown' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await phone.chooseFiles(page.getByRole('button', { name: 'Photos' }), [
    await createPhoto('wide.jpg', { width: 1600, height: 800 }),
  ]);

  await page.getByRole('button', { name: '800 × 600' }).tap();

  await expect.poll(phone.readClipboard).toMatch(/^!\[wide.+\]\(http.+\)$/);
  const [url] = /http[^)]+/.exec(await phone.readClipboard());
  const hostedImage = await (await request.get(url)).body();
  expect(await sharp(hostedImage).metadata()).toMatchObject({
    format: 'webp',
    width: 800,
    height: 400,
  });
});

test('a name template built from chips renames the copy', async ({
  page,
  launchApp,
  touch,
}) => {
  const year = new Date().getFullYear();
  const phone = await launchApp({
    grids: [{ tiles: [{ directory: 'Receipts' }] }],
  });
  await openTileEditor(page, touch, 'Receipts');
  await page.getByRole('button', { name: /^File name/ }).tap();
  await page.getByRole('button', { name: 'Insert {year}' }).tap();
  await page.getByRole('button', { name: 'Insert /' }).tap();
  await expect(page.getByText(`becomes ${year}/photo.jpg`)).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();
  await phone.chooseFiles(page.getByRole('button', { name: 'Files' }), [
    createFile('INV-204.pdf', 'Total: 12'),
  ]);

  await page.getByRole('button', { name: 'Receipts' }).tap();

  await expect(page.getByTestId('toast')).toContainText('Copied');
  expect(String(await phone.readFile(`Receipts/${year}/INV-204.pdf`))).toBe(
    'Total: 12'
  );
});

test('a preset created in the editor is selected', async ({
  page,
  launchApp,
  touch,
}) => {
  await launchApp(RESIZE_GRID);
  await openTileEditor(page, touch, '800 × 600');

  await page.getByRole('button', { name: 'New size' }).tap();
  await page.getByRole('textbox', { name: 'Width' }).fill('256');
  await page.getByRole('textbox', { name: 'Height' }).fill('256');
  await page.getByRole('textbox', { name: 'Name' }).fill('Avatar');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByRole('radio', { name: 'Avatar' })).toBeChecked();
});

test('a destination created from the editor replaces a deleted one', async ({
  page,
  launchApp,
}) => {
  const { s3 } = await createLocalDestinations();
  await launchApp({
    entitlement: 'active',
    grids: [
      {
        tiles: [{ steps: [{ type: 'cloudUpload', destinationId: 'deleted' }] }],
      },
    ],
  });
  await page.getByRole('button', { name: /^Cloud storage/ }).tap();
  await expect(page.getByText(/destination was deleted/)).toBeVisible();

  await page.getByRole('button', { name: 'New destination' }).tap();
  await page.getByRole('textbox', { name: /^Name/ }).fill('Blog bucket');
  await page.getByRole('textbox', { name: 'Bucket' }).fill(s3.bucket);
  await page.getByRole('textbox', { name: 'Region' }).fill(s3.region);
  await page.getByRole('textbox', { name: /^Endpoint/ }).fill(s3.endpoint);
  await page.getByRole('textbox', { name: 'Access key' }).fill(s3.accessKeyId);
  await page.getByLabel('Secret key').fill(s3.secret.secretAccessKey);
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByRole('radio', { name: 'Blog bucket' })).toBeChecked();
});
