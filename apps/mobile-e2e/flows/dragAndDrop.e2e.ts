import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { installCommitRecorder } from '../support/installCommitRecorder';
import { createFile, createPhoto } from '../support/testFiles';

const WORK_GRID = {
  name: 'Work',
  tiles: [
    { directory: 'Receipts' },
    { steps: [{ type: 'resizeImage', preset: '800 × 600' }] },
  ],
};
const LONG_GRID = {
  name: 'Clients',
  tiles: Array.from({ length: 48 }, (_, index) => ({
    directory: `Client ${index + 1}`,
  })),
};
const invoice = createFile('Invoice.pdf', 'total');

test('acceptance 6: a 4000×2000 image dragged onto an 800×600 tile becomes 800×400', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp({ grids: [WORK_GRID] });
  const photo = await createPhoto('wide.jpg', { width: 4000, height: 2000 });
  await phone.chooseFiles(getButton(page, 'Photos'), [photo]);

  await touch.pressDown(page.getByTestId('input-bar'));
  await touch.moveTo(getButton(page, '800 × 600'));
  await expect(page.getByTestId('input-bar')).toContainText(
    'Release to resize'
  );
  await touch.release();

  await expect(page.getByTestId('toast')).toContainText('wide_800x400.jpg');
  expect(await phone.readImageMetadata('wide_800x400.jpg')).toMatchObject({
    width: 800,
    height: 400,
  });
});

test('a drag commits to React only when its target changes', async ({
  page,
  launchApp,
  touch,
}) => {
  const recordCommits = await installCommitRecorder(page);
  await launchApp({
    grids: [
      {
        name: 'Work',
        tiles: [{ steps: ['shortenUrl'] }, { steps: ['nearbyShare'] }],
      },
    ],
    device: { clipboardText: 'https://example.org/a' },
  });
  const inputBar = page.getByTestId('input-bar');
  const { x, y } = await getButton(page, 'Shorten link').boundingBox();
  await getButton(page, 'Paste').tap();
  await touch.pressDown(inputBar);
  await touch.moveTo({ x: x + 5, y: y + 80 });
  await expect(inputBar).toContainText('Release to shorten');

  const commitsWithinTile = await recordCommits(() =>
    touch.moveTo({ x: x + 80, y: y + 5 })
  );
  const commitsAcrossTiles = await recordCommits(async () => {
    await touch.moveTo(getButton(page, 'Nearby'));
    await expect(inputBar).toContainText('Release to send nearby');
  });

  expect(commitsWithinTile).toHaveLength(0);
  expect(commitsAcrossTiles).toHaveLength(1);
});

test('a missed drop leaves the items in the input bar', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp({ grids: [WORK_GRID] });
  await phone.chooseFiles(getButton(page, 'Files'), [invoice]);

  await touch.pressDown(page.getByTestId('input-bar'));
  await touch.moveTo(getButton(page, 'Receipts'));
  await touch.moveTo(page.getByTestId('grid-page'));
  await expect(page.getByTestId('drag-preview')).toBeVisible();
  await touch.release();

  await expect(page.getByTestId('drag-preview')).not.toBeAttached();
  await expect(page.getByTestId('input-bar')).toContainText('1 file');
  expect(await phone.listFiles('shared')).not.toContainEqual(
    expect.objectContaining({ path: expect.stringContaining('Receipts') })
  );
});

test('items dragged onto the shelf tile are added to the shelf', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp();
  await phone.chooseFiles(getButton(page, 'Files'), [invoice]);

  await touch.drag(
    page.getByTestId('input-bar'),
    page.getByTestId('shelf-tile')
  );

  await expect(getButton(page, 'Shelf, 1 item')).toBeVisible();
  await expect(page.getByTestId('input-bar')).toBeHidden();
});

test('a drag at the bottom edge scrolls to a tile that then takes the drop', async ({
  page,
  launchApp,
  touch,
}) => {
  test.slow();
  const phone = await launchApp({ grids: [LONG_GRID] });
  await phone.chooseFiles(getButton(page, 'Files'), [invoice]);

  await touch.pressDown(page.getByTestId('input-bar'));
  const { x, y, width, height } = await page
    .getByTestId('grid-page')
    .boundingBox();
  await touch.moveTo({ x: x + width / 2, y: y + height - 4 });
  await expect(getButton(page, 'Client 48')).toBeInViewport({ ratio: 1 });
  await touch.moveTo(getButton(page, 'Client 38'));
  await touch.release();

  await expect(page.getByTestId('toast')).toContainText('Invoice.pdf');
  expect(String(await phone.readFile('Client 38/Invoice.pdf'))).toBe('total');
});

test('a drop finds its tile on the second grid after a rotation', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp({ grids: [{ name: 'Home' }, WORK_GRID] });
  await phone.chooseFiles(getButton(page, 'Files'), [invoice]);
  await page.keyboard.press('Control+2');

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId('grid-pager')).toHaveJSProperty(
    'scrollLeft',
    544
  );
  await touch.drag(page.getByTestId('input-bar'), getButton(page, 'Receipts'));

  await expect(page.getByTestId('toast')).toContainText('Invoice.pdf');
  expect(String(await phone.readFile('Receipts/Invoice.pdf'))).toBe('total');
});

test('a tile takes a drop from another app', async ({ page, launchApp }) => {
  const phone = await launchApp({ grids: [WORK_GRID] });

  await phone.dropFromOtherApp(getButton(page, 'Receipts'), [invoice]);

  await expect(page.getByTestId('toast')).toContainText('Invoice.pdf');
  expect(String(await phone.readFile('Receipts/Invoice.pdf'))).toBe('total');
});

test('a drop from another app that a tile refuses goes to the input bar', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ grids: [WORK_GRID] });

  await phone.dropFromOtherApp(getButton(page, '800 × 600'), [invoice]);

  await expect(page.getByTestId('input-bar')).toContainText('1 file');
});

test('the shelf takes a drop from another app', async ({ page, launchApp }) => {
  const phone = await launchApp();

  await phone.dropFromOtherApp(getButton(page, /^Shelf, /), [invoice]);

  await expect(getButton(page, 'Shelf, 1 item')).toBeVisible();
});

test('Add to Grid takes a link from another app', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp();

  await phone.dropFromOtherApp(getButton(page, 'Add to Grid'), [
    'https://example.org/news',
  ]);

  await expect(page.getByRole('textbox', { name: 'Label' })).toHaveValue(
    'example.org'
  );
});
