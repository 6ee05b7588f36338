import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import type { Phone } from '../support/phone';
import type { Touch } from '../support/touch';

const grids = [
  {
    name: 'Work',
    tiles: ['A', 'B', 'C', 'D', 'E'].map((directory) => ({ directory })),
  },
];

const getLabelField = (page: Page) =>
  page.getByRole('textbox', { name: 'Label' });

async function readTileOrder(phone: Phone) {
  return (await phone.listTiles()).map(({ label }) => label).join('');
}

test('a long press and a drag reorder tiles', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp({ grids });

  await touch.drag(getButton(page, 'E'), page.getByTestId('tile-B'), {
    isLongPress: true,
  });

  await expect.poll(() => readTileOrder(phone)).toBe('AEBCD');
  await expect(page.getByTestId('grid-page')).toHaveText('AEBCD');
});

test('a tile dragged past the last one goes to the end', async ({
  page,
  launchApp,
  touch,
}) => {
  const phone = await launchApp({ grids });

  await touch.drag(getButton(page, 'A'), page.getByTestId('grid-page'), {
    isLongPress: true,
  });

  await expect.poll(() => readTileOrder(phone)).toBe('BCDEA');
});

test('a tap in edit mode opens the Tile Editor', async ({
  page,
  launchApp,
  touch,
}) => {
  await launchApp({ grids });

  await touch.longPress(getButton(page, 'A'));
  await expect(getButton(page, 'Done')).toBeVisible();
  await getButton(page, 'C').tap();

  await expect(getLabelField(page)).toHaveValue('C');
});

test.describe('a drop on Add to Grid', () => {
  async function startEditing(page: Page) {
    await getButton(page, 'Grid 1, switch grid').tap();
    await getButton(page, 'Edit tiles').tap();
    await expect(page.getByText('Edit tiles')).toBeHidden();
  }

  /** Drags straight down, since a sideways drag scrolls the strip. */
  async function dragDownToAddArea(page: Page, touch: Touch, name: string) {
    await touch.pressDown(getButton(page, name));
    const option = await getButton(page, name).boundingBox();
    const area = await getButton(page, 'Add to Grid').boundingBox();
    await touch.moveTo({
      x: option.x + option.width / 2,
      y: area.y + area.height / 2,
    });
    await touch.release();
  }

  test('makes a tile of an action', async ({ page, launchApp, touch }) => {
    await launchApp();
    await startEditing(page);

    await dragDownToAddArea(page, touch, 'Add Image link');

    await expect(getLabelField(page)).toHaveValue('Image link');
  });

  test('makes a tile of a directory', async ({ page, launchApp, touch }) => {
    const phone = await launchApp();
    await startEditing(page);

    await dragDownToAddArea(page, touch, 'Add Folder');
    await phone.pickDirectory('Documents/Receipts');

    await expect(getLabelField(page)).toHaveValue('Receipts');
  });

  test('makes a tile of an app', async ({ page, launchApp, touch }) => {
    await launchApp();
    await startEditing(page);
    await getButton(page, 'Add Calendar').scrollIntoViewIfNeeded();

    await dragDownToAddArea(page, touch, 'Add Calendar');

    await expect(getLabelField(page)).toHaveValue('Calendar');
  });

  test('makes a tile of a pasted link', async ({ page, launchApp, touch }) => {
    await launchApp({ device: { clipboardText: 'https://www.example.org/a' } });
    await getButton(page, 'Paste').tap();

    await touch.drag(
      page.getByTestId('input-bar'),
      getButton(page, 'Add to Grid')
    );

    await expect(getLabelField(page)).toHaveValue('example.org');
  });
});
