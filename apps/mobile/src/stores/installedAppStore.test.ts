import { createTestApp } from '@tiledrop/dev/testing/createTestApp';

import { filterApps } from './installedAppStore';

const ZIP = { appPackage: 'org.zip', label: 'Zip' };
const EDITOR = { appPackage: 'org.editor', label: 'éditeur' };

test('lists the apps alphabetically', async () => {
  const { services, stores } = await createTestApp();
  jest.spyOn(services.launcher, 'listApps').mockResolvedValue([ZIP, EDITOR]);

  await stores.installedApps.getState().loadApps();

  expect(stores.installedApps.getState().apps).toEqual([EDITOR, ZIP]);
});

test('finds an app by a query typed without its accent', () => {
  expect(filterApps([ZIP, EDITOR], 'Edit')).toEqual([EDITOR]);
});
