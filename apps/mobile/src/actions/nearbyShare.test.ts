import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { unzipSync } from 'fflate';

const NOTE = { kind: 'text', text: 'Gate 12' };

test('shares files and text in one sheet', async () => {
  const { files, device, addTile, runTask } = await createTestApp();
  const addFile = () => files.addTemporaryCopy({ name: 'a.pdf' });

  await runTask(await addTile({ type: 'nearbyShare' }), [
    addFile(),
    addFile(),
    NOTE,
  ]);

  expect(device.getState().sentShares).toMatchObject([
    { text: 'Gate 12', files: [{ name: 'a.pdf' }, { name: 'a (2).pdf' }] },
  ]);
});

test('shares a directory as a zip file', async () => {
  const { files, device, addTile, runTask } = await createTestApp();
  files.addFile({ name: 'a.pdf', directoryPath: 'Trips' });

  await runTask(await addTile({ type: 'nearbyShare' }), [
    files.addDirectory('Trips'),
  ]);

  const [{ name, content }] = device.getState().sentShares[0].files;
  expect(name).toBe('Trips.zip');
  expect(Object.keys(unzipSync(content))).toContain('Trips/a.pdf');
});

test('cancels the task when the sheet is dismissed', async () => {
  const { services, addTile, runTask } = await createTestApp({
    platform: 'ios',
  });
  services.dismissNextShareSheet();

  const { state } = await runTask(await addTile({ type: 'nearbyShare' }), [
    NOTE,
  ]);

  expect(state).toBe('cancelled');
});

test('waits until the app is in front', async () => {
  const { stores, addTile, runTask } = await createTestApp({
    isForeground: false,
  });

  await runTask(await addTile({ type: 'nearbyShare' }), [NOTE]);

  expect(stores.queue.getState().summary.waitReason).toBe('foreground');
});
