import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { killBefore } from '@tiledrop/dev/testing/operationHooks';

test('shows progress while a large input is taken into app storage', async () => {
  const { files, runtime, services, addTile, submitItems } =
    await createTestApp();
  const content = new Uint8Array(32 * 1024 * 1024);
  const tile = await addTile({ type: 'zip' });
  const killed = killBefore(services, 'files.writeChunk', 2);

  await submitItems(tile, [files.addTemporaryCopy({ name: 'a.mov', content })]);
  await killed;

  expect(runtime.queue.getSummary().fraction).toBeGreaterThan(0);
});
