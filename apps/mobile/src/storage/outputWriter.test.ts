import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { killBefore } from '@tiledrop/dev/testing/operationHooks';

/** Kills a copy, gives its output `content`, and lists the target afterwards. */
async function resumeCopy(kind, content, { deletesSource = false } = {}) {
  const app = await createTestApp();
  const file = app.files.addFile({
    name: 'a.txt',
    content: 'receipt',
    directoryPath: 'Trips',
  });
  const tile = await app.addTile({
    type: 'copy',
    targetUri: app.files.addDirectory('Archive').uri,
  });
  const listOutputs = ({ files }) =>
    files.listFiles('shared').filter(({ path }) => path.startsWith('Archive'));
  const killed = killBefore(app.services, 'files.writeChunk');
  await app.submitItems(tile, [
    kind === 'file' ? file : app.files.addDirectory('Trips'),
  ]);
  await killed;
  app.files.writeExternally(listOutputs(app)[0].uri, content);
  if (deletesSource) app.files.deleteExternally(file.uri);

  const restarted = await app.restart();
  await restarted.runtime.waitUntilIdle();
  return listOutputs(restarted).map(({ uri }) => restarted.files.readText(uri));
}

describe.each(['file', 'directory'])(
  'the output of a killed %s copy',
  (kind) => {
    test('is replaced if it holds the start of its source', async () => {
      expect(await resumeCopy(kind, 'rec')).toEqual(['receipt']);
    });

    test.each(['note', 'RECEIPT', 'receipt, paid'])(
      'is kept if the user has changed it to %j',
      async (content) => {
        expect(await resumeCopy(kind, content)).toEqual([content, 'receipt']);
      }
    );

    test('is kept if its source is gone', async () => {
      expect(await resumeCopy(kind, 'rec', { deletesSource: true })).toEqual([
        'rec',
      ]);
    });
  }
);
