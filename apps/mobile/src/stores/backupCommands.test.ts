import {
  createConnectedApp,
  TEST_SECRET,
} from '@tiledrop/dev/testing/createConnectedApp';
import { createTestApp } from '@tiledrop/dev/testing/createTestApp';

import { findSetupProblem } from '../actions/tileStatus';

async function createBackupFixture() {
  const app = await createConnectedApp();
  await app.addTile({
    type: 'move',
    targetUri: app.files.addDirectory('Receipts').uri,
  });
  await app.addTile({ type: 'resizeImage' }, { type: 'sftpUpload' });
  await app.addTile({ type: 'shortenUrl' });
  await app.stores.commands.shareBackup();
  const [{ content }] = app.device.getState().sentShares[0].files;
  return { app, text: Buffer.from(content).toString() };
}

function importText({ files, services, stores }, content) {
  services.pickers.queueFiles([
    files.addTemporaryCopy({ name: 'backup.json', content }),
  ]);
  return stores.commands.importBackup();
}

test('exports no secret, key reference or directory', async () => {
  const { text } = await createBackupFixture();

  expect(text).not.toMatch(
    new RegExp(`${TEST_SECRET}|test-access-key|secretRef|content:`)
  );
});

test.each([
  ['as exported', (text) => text],
  ['with a byte order mark', (text) => `\uFEFF${text}`],
  ['with CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['with tabs', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
])('imports a backup %s', async (_, rewrite) => {
  const { text } = await createBackupFixture();

  const summary = await importText(await createTestApp(), rewrite(text));

  expect(summary).toEqual({
    gridIds: [expect.any(String)],
    tileCount: 3,
    presetCount: 0,
    destinationCount: 2,
  });
});

test('marks the tiles that need a directory or a secret', async () => {
  const { text } = await createBackupFixture();
  const app = await createTestApp();

  await importText(
    app,
    text.replace('"targetUri": null', '"targetUri": "storage://documents"')
  );

  const { tiles, presets, destinations } = app.stores;
  const references = { ...presets.getState(), ...destinations.getState() };
  expect(
    tiles
      .getState()
      .allTiles.map(({ steps }) => findSetupProblem(steps, references)?.problem)
  ).toEqual(['needsDirectory', 'needsSecret', undefined]);
});

test('leaves existing tiles and destinations as they were', async () => {
  const { app, text } = await createBackupFixture();
  const expectedTiles = app.stores.tiles.getState().allTiles;

  await importText(app, text);

  expect(app.stores.tiles.getState().tilesByGridId[app.gridId]).toEqual(
    expectedTiles
  );
  expect(app.stores.destinations.getState().destinations).toContainEqual(
    app.sftpDestination
  );
});

test.each([
  ['backupDamaged', (text) => text.slice(0, 500)],
  ['backupTooLarge', (text) => text.padEnd(5 * 1024 * 1024 + 1)],
  ['backupNewer', (text) => text.replace('"version": 1', '"version": 2')],
  ['backupInvalid', (text) => text.replace('"width": 800', '"width": 8')],
  ['backupUnrecognized', () => '{"name": "other"}'],
])('refuses a file with %s', async (code, rewrite) => {
  const { app, text } = await createBackupFixture();

  await expect(importText(app, rewrite(text))).rejects.toMatchObject({
    failure: { code },
  });

  expect(await app.runtime.database.grids.listGrids()).toHaveLength(1);
});

test('applies nothing when a write fails halfway', async () => {
  const { app, text } = await createBackupFixture();
  let writeCount = 0;
  app.services.process.setInterceptor((name) => {
    if (name === 'database.executeStatement' && ++writeCount === 5)
      throw new Error('I/O error');
  });

  await expect(importText(app, text)).rejects.toThrow('I/O error');

  expect(await app.runtime.database.grids.listGrids()).toHaveLength(1);
  expect(
    await app.runtime.database.destinations.listDestinations()
  ).toHaveLength(2);
});

test('saves a backup into the chosen directory', async () => {
  const { files, services, stores } = await createTestApp();
  const directory = files.addDirectory('Backups');
  services.pickers.queueDirectory(directory);

  const name = await stores.commands.saveBackup();

  expect(files.listNames(directory.uri)).toEqual([name]);
});
