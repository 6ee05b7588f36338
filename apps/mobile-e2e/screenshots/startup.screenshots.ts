import { expect, test } from '../support/fixtures';
import { createPhoto } from '../support/testFiles';

const setSchemaVersion = (page, version) =>
  page.evaluate(async (script) => {
    const connection = await window.tiledrop.runtime.services.openDatabase();
    await connection.executeScript(script);
  }, `PRAGMA user_version = ${version}`);

test('start-up failures', async ({
  page,
  launchApp,
  captureScreen,
  expectedErrors,
}) => {
  expectedErrors.push(/DatabaseOpenError|Simulated failure|open the database/i);
  const phone = await launchApp();

  // The first migration fails on the tables that already exist.
  await setSchemaVersion(page, 0);
  await phone.restartApp();
  await expect(page.getByText('The update didn’t finish')).toBeVisible();
  await captureScreen('startup-migration-failed');

  await setSchemaVersion(page, 999);
  await phone.restartApp();
  await expect(page.getByText('Update Tiledrop to continue')).toBeVisible();
  await captureScreen('startup-newer-version');

  await phone.setState({ failingOperationName: 'database.open' });
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByText('Your grids couldn’t be opened')).toBeVisible();
  await captureScreen('startup-unreadable');
});

test('rendering error', async ({
  page,
  launchApp,
  captureScreen,
  expectedErrors,
}) => {
  expectedErrors.push(/Simulated rendering error/);
  const phone = await launchApp();
  await page.evaluate(() => {
    window.tiledrop.runtime.services.files.getDisplayUri = () => {
      throw new Error('Simulated rendering error');
    };
  });

  await phone.sendShare([await createPhoto('photo.jpg')]);

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen('rendering-error');
});
