import { createTestApp } from '@tiledrop/dev/testing/createTestApp';

test('offers the default presets after installation', async () => {
  const { stores } = await createTestApp();

  expect(stores.presets.getState().presets.map(({ name }) => name)).toEqual([
    '800 × 600',
    '1280 × 720',
    '1920 × 1080',
    '1080 × 1080',
  ]);
});
