import { expect, test } from '../support/fixtures';
import { openSettings } from '../support/openSettings';
import { createFile } from '../support/testFiles';

const grids = [{ name: 'Work' }, { name: 'Home' }, { name: 'Study' }];

const listGridNames = async (phone) =>
  (await phone.listGrids()).map(({ name }) => name);

test('acceptance 12: deleting a grid removes its shelf file from storage', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({
    grids: [
      { name: 'Work' },
      { name: 'Study', shelf: [createFile('notes.pdf')] },
    ],
  });
  expect(await phone.listFiles('documents')).toMatchObject([
    { name: 'notes.pdf' },
  ]);
  await openSettings(page, 'Manage grids', 'Study', 'Delete grid');
  const sheet = page.getByRole('dialog', { name: 'Delete “Study”?' });
  await expect(sheet).toContainText(
    '1 stashed file will be deleted from this phone.'
  );

  await sheet.getByRole('button', { name: 'Delete grid' }).tap();

  await expect.poll(() => listGridNames(phone)).toEqual(['Work']);
  await expect(page.getByRole('button', { name: 'Study' })).toBeHidden();
  await expect.poll(() => phone.listFiles('documents')).toEqual([]);
});

test('creates a grid', async ({ page, launchApp }) => {
  const phone = await launchApp();
  await openSettings(page, 'Manage grids', 'New grid');

  await page.getByRole('textbox', { name: 'Name' }).fill(' Поездки ');
  await page.getByRole('button', { name: 'Create' }).tap();

  await expect(page.getByRole('button', { name: 'Поездки' })).toBeInViewport();
  expect(await listGridNames(phone)).toEqual(['Grid 1', 'Поездки']);
});

test('renames a grid', async ({ page, launchApp }) => {
  const phone = await launchApp({ grids });
  await openSettings(page, 'Manage grids', 'Home', 'Rename');

  await page.getByRole('textbox', { name: 'Name' }).fill('Family');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: 'Family' })).toBeVisible();
  expect(await listGridNames(phone)).toEqual(['Work', 'Family', 'Study']);
});

test('reorders grids by dragging', async ({ page, launchApp, touch }) => {
  const phone = await launchApp({ grids });
  await openSettings(page, 'Manage grids');
  const handles = page.getByTestId('grid-drag-handle');
  // The list takes drags once it has measured and positioned its rows.
  await page
    .locator('[style*="position: absolute"]')
    .filter({ has: handles, hasText: 'Study', hasNotText: 'Work' })
    .first()
    .waitFor();

  await touch.drag(handles.nth(2), handles.first(), { isLongPress: true });

  await expect
    .poll(() => listGridNames(phone))
    .toEqual(['Study', 'Work', 'Home']);
  await expect(page.getByRole('button', { name: 'Study' })).toContainText(
    'Ctrl 1'
  );
});

test('moves a grid down from its menu', async ({ page, launchApp }) => {
  const phone = await launchApp({ grids });

  await openSettings(page, 'Manage grids', 'Home', 'Move down');

  await expect
    .poll(() => listGridNames(phone))
    .toEqual(['Work', 'Study', 'Home']);
});

test('launches on the grid that was made the default', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ grids });
  await openSettings(page, 'Manage grids', 'Home', 'Make default');
  await expect(page.getByRole('button', { name: 'Home' })).toContainText(
    'Default'
  );

  await phone.restartApp();

  await expect(
    page.getByRole('button', { name: 'Home, switch grid' })
  ).toBeVisible();
});
