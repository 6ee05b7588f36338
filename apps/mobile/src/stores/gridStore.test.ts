import { createTestApp } from '@tiledrop/dev/testing/createTestApp';

test('refuses to delete the last grid', async () => {
  const { stores, gridId } = await createTestApp();

  await expect(stores.grids.getState().deleteGrid(gridId)).rejects.toThrow(
    'lastGrid'
  );
});

test.each([
  [' ', 'nameRequired'],
  ['x'.repeat(41), 'nameTooLong'],
])('refuses the name %j', async (name, expectedMessage) => {
  const { stores } = await createTestApp();

  await expect(stores.grids.getState().createGrid(name)).rejects.toThrow(
    expectedMessage
  );
});

test('opens the default grid at launch', async () => {
  const app = await createTestApp();
  const defaultGridId = await app.stores.grids.getState().createGrid('Home');
  await app.stores.settings.getState().updateSettings({ defaultGridId });

  const { stores } = await app.restart();

  expect(stores.settings.getState().activeGridId).toBe(defaultGridId);
});
