import { executeSql } from '../support/executeSql';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { createPhoto } from '../support/testFiles';

test('start-up failures', async ({
  page,
  launchApp,
  captureScreen,
  expectedErrors,
}) => {
  expectedErrors.push(/DatabaseOpenError|Simulated failure|open the database/i);
  const phone = await launchApp();

  // The first migration fails on the tables that already exist.
  await executeSql(page, 'PRAGMA user_version = 0');
  await phone.restartApp();
  await expect(page.getByText('The update didn’t finish')).toBeVisible();
  await captureScreen('startup-migration-failed');

  await executeSql(page, 'PRAGMA user_version = 999');
  await phone.restartApp();
  await expect(page.getByText('Update Tiledrop to continue')).toBeVisible();
  await captureScreen('startup-newer-version');

  await phone.setState({ failingOperationName: 'database.open' });
  await getButton(page, 'Try again').tap();
  await expect(page.getByText('Your grids couldn’t be opened')).toBeVisible();
  await captureScreen('startup-unreadable');

  await phone.setState({ failingOperationName: null });
  await page.evaluate(() =>
    window.tiledrop.runtime.services.process.setInterceptor((operationName) => {
      if (operationName === 'database.open')
        throw new Error('database or disk is full');
    })
  );
  await getButton(page, 'Try again').tap();
  await expect(page.getByText('Your phone is out of space')).toBeVisible();
  await captureScreen('startup-storage-full');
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
