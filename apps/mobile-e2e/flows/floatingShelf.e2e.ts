import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { openTileEditor } from '../support/openTileEditor';
import { getFloatingShelf, getShelfTile, openShelf } from '../support/shelf';
import { createFile } from '../support/testFiles';

const WORK_GRID = {
  name: 'Work',
  shelf: [createFile('a.pdf'), createFile('b.pdf')],
  tiles: [{ directory: 'Documents/Receipts' }],
};
const FLOATING_SETUP = {
  grids: [WORK_GRID],
  settings: { isShelfFloating: true },
};

const readBubble = async (phone) => (await phone.getState()).overlayBubble;

async function floatShelf(page, permissionButtonName) {
  await getButton(await openShelf(page), 'Pop out').tap();
  await getButton(page, permissionButtonName).tap();
  await expect(getFloatingShelf(page)).toBeVisible();
}

test('acceptance 5: the popped-out shelf stays on top of the Tile Editor', async ({
  page,
  launchApp,
  touch,
}) => {
  await launchApp({ grids: [WORK_GRID] });
  await floatShelf(page, 'Only in Tiledrop');

  await openTileEditor(page, touch, 'Receipts');

  await expect(getFloatingShelf(page)).toBeVisible();
  // A trial tap fails if another element covers its target.
  await getButton(getFloatingShelf(page), 'a.pdf').tap({ trial: true });
  await getButton(page, 'Save').tap({ trial: true });
});

test('starts above the shelf tile and the input buttons', async ({
  page,
  launchApp,
}) => {
  await launchApp({ grids: [WORK_GRID] });

  await floatShelf(page, 'Only in Tiledrop');

  const panelBox = await getFloatingShelf(page).boundingBox();
  const tileBox = await getShelfTile(page).boundingBox();
  expect(panelBox.y + panelBox.height).toBeLessThan(tileBox.y);
});

test('drags an item from the floating shelf onto a tile', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp(FLOATING_SETUP);

  await touch.drag(getButton(page, 'a.pdf'), getButton(page, 'Receipts'));

  await expect
    .poll(() => phone.listFiles('shared'))
    .toMatchObject([{ path: 'Documents/Receipts/a.pdf' }]);
});

test('scrolls its items with a sideways swipe', async ({
  page,
  launchApp,
  touch,
}) => {
  const shelf = Array.from({ length: 9 }, (_, index) => `Note ${index + 1}`);
  await launchApp({ ...FLOATING_SETUP, grids: [{ shelf }] });

  await touch.swipe(getButton(page, 'Note 6'), getButton(page, 'Note 9'));

  await expect(getButton(page, 'Note 9')).not.toBeInViewport();
});

test('adds input items that are dropped on the floating shelf', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp(FLOATING_SETUP);
  await phone.chooseFiles(getButton(page, 'Files'), [createFile('c.pdf')]);

  await touch.drag(page.getByTestId('input-bar'), getFloatingShelf(page));

  await expect(getButton(getFloatingShelf(page), 'c.pdf')).toBeVisible();
});

test('takes a drop from another app while Settings is open', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp(FLOATING_SETUP);
  await getButton(page, 'Settings').tap();

  await phone.dropFromOtherApp(getFloatingShelf(page), [createFile('c.pdf')]);

  await expect(getButton(getFloatingShelf(page), 'c.pdf')).toBeVisible();
});

test('moves by its header as far as the edge of the screen', async ({
  page,
  launchApp,
  touch,
}) => {
  await launchApp(FLOATING_SETUP);
  const panel = getFloatingShelf(page);

  await touch.drag(panel.getByRole('heading'), { x: 1, y: 200 });

  await expect(panel).toBeInViewport({ ratio: 1 });
  const { x, y } = await panel.boundingBox();
  expect(x).toBeLessThan(20);
  expect(y).toBeLessThan(250);
});

test('stays on screen after a rotation', async ({ page, launchApp, touch }) => {
  await launchApp(FLOATING_SETUP);
  const panel = getFloatingShelf(page);
  await touch.drag(panel.getByRole('heading'), { x: 200, y: 60 });

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(panel).toBeInViewport({ ratio: 1 });
});

test('collapses to its item count and expands again', async ({
  page,
  launchApp,
}) => {
  await launchApp(FLOATING_SETUP);

  await getButton(page, 'Collapse the shelf').tap();
  await expect(getButton(page, 'a.pdf')).toBeHidden();
  await getButton(page, 'Expand the shelf, 2 items').tap();

  await expect(getButton(page, 'a.pdf')).toBeVisible();
});

test('keeps its items when it is closed', async ({ page, launchApp }) => {
  await launchApp(FLOATING_SETUP);

  await getButton(page, 'Close the floating shelf').tap();

  await expect(getFloatingShelf(page)).toBeHidden();
  await expect(getShelfTile(page)).toContainText('2 items');
});

test('shows a bubble that opens the shelf, with the overlay permission', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ grids: [WORK_GRID] });
  await floatShelf(page, 'Open settings');

  await phone.setState({ isForeground: false });

  await expect.poll(() => readBubble(phone)).toMatchObject({ itemCount: 2 });
  await phone.openDeepLink((await readBubble(phone)).deepLink);
  await expect(page.getByRole('dialog', { name: 'Work shelf' })).toBeVisible();
});

test('floats only inside the app without the overlay permission', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({
    grids: [WORK_GRID],
    device: { permissionAnswer: 'denied' },
  });
  await floatShelf(page, 'Open settings');

  await phone.setState({ isForeground: false });

  expect(await readBubble(phone)).toBeNull();
  await phone.setState({ isForeground: true });
  await expect(getFloatingShelf(page)).toBeVisible();
});

test('closes when its bubble is dismissed', async ({ page, launchApp }) => {
  const phone = await launchApp({
    ...FLOATING_SETUP,
    device: { hasOverlayPermission: true },
  });
  await phone.setState({ isForeground: false });
  await expect.poll(() => readBubble(phone)).not.toBeNull();

  await phone.dismissBubble();

  await phone.setState({ isForeground: true });
  await expect(getFloatingShelf(page)).toBeHidden();
});
