import { unzipSync } from 'fflate';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createFakeServices } from './createFakeServices';
import { createTestImage } from './createTestImage';

async function writeFile(files, name, bytes) {
  const directory = files.addDirectory('Documents');
  const { uri } = await files.createFile(directory.uri, name, 'text/plain');
  const writer = await files.openWriter(uri);
  await writer.writeChunk(bytes);
  await writer.close();
  return uri;
}

describe('restart', () => {
  test('keeps committed rows and rolls back the open transaction', async () => {
    const services = createFakeServices();
    const connection = await services.openDatabase();
    await connection.executeScript(
      'CREATE TABLE t (n); INSERT INTO t VALUES (1); BEGIN; INSERT INTO t VALUES (2)'
    );

    const nextConnection = await services.restart().openDatabase();

    expect(await nextConnection.queryRows('SELECT n FROM t', [])).toEqual([
      { n: 1 },
    ]);
  });

  test('ends a grant that was not persisted', async () => {
    const services = createFakeServices();
    const file = services.files.addFile({ name: 'a.txt' });

    await expect(
      services.restart().files.openReader(file.uri)
    ).rejects.toMatchObject({ code: 'accessDenied' });
  });

  test('keeps a persisted grant', async () => {
    const services = createFakeServices();
    const file = services.files.addFile({
      name: 'чек🧾 #1%.txt',
      content: 'abc',
    });
    await services.files.persistFileAccess(file.uri);

    expect(await services.restart().files.getFileSize(file.uri)).toBe(3);
  });
});

describe('files', () => {
  test('returns the existing file for a name in another case and normalisation', async () => {
    const { files } = createFakeServices();
    const directory = files.addDirectory('Documents');
    const first = await files.createFile(
      directory.uri,
      'cafe\u0301.pdf',
      'application/pdf'
    );

    const second = await files.createFile(
      directory.uri,
      'CAF\u00c9.PDF',
      'application/pdf'
    );

    expect(second).toEqual(first);
  });

  test('denies access to a directory whose grant was revoked', async () => {
    const { files } = createFakeServices();
    const directory = files.addDirectory('Documents');

    files.revokeGrant(directory.uri);

    await expect(files.listDirectory(directory.uri)).rejects.toMatchObject({
      code: 'accessDenied',
    });
  });

  test('rejects a write that exceeds the free space', async () => {
    const { files } = createFakeServices();
    files.setFreeSpace(2);

    await expect(
      writeFile(files, 'a.txt', new Uint8Array(3))
    ).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('gives a corrupted write another digest', async () => {
    const { files } = createFakeServices();
    const intactUri = await writeFile(files, 'a.txt', new Uint8Array(3));
    files.corruptNextWrite();

    const corruptedUri = await writeFile(files, 'b.txt', new Uint8Array(3));

    expect(await files.calculateSha256(corruptedUri)).not.toBe(
      await files.calculateSha256(intactUri)
    );
  });
});

test('applies the EXIF orientation when it encodes an image', async () => {
  const { files, images } = createFakeServices();
  const content = await createTestImage({
    width: 40,
    height: 30,
    orientation: 6,
  });
  const photo = files.addTemporaryCopy({ name: 'a.jpg', content });

  const uri = await images.encodeImage(photo.uri, {
    format: 'png',
    quality: 90,
  });

  expect(await images.readImageSize(uri)).toEqual({ width: 30, height: 40 });
});

test('zips a directory with relative entry paths', async () => {
  const { files, archives } = createFakeServices();
  const directoryUri = await files.createStorageDirectory('cache', ['staging']);
  await files.createFile(directoryUri, 'a.txt', 'text/plain');
  const archiveUri = files.getStorageUri('cache', ['a.zip']);

  await archives.zipDirectory(directoryUri, archiveUri, jest.fn());

  expect(Object.keys(unzipSync(files.readBytes(archiveUri)))).toEqual([
    'a.txt',
  ]);
});

test('sends an upload over HTTP', async () => {
  const { files, uploads } = createFakeServices();
  const echoServer = createServer((request, response) =>
    request.pipe(response)
  );
  await once(echoServer.listen(0, '127.0.0.1'), 'listening');

  const response = await uploads
    .uploadFile({
      url: `http://127.0.0.1:${echoServer.address().port}`,
      fileUri: files.addFile({ name: 'a.txt', content: 'abc' }).uri,
      mimeType: 'text/plain',
      encoding: 'binary',
      headers: {},
      signal: new AbortController().signal,
      onProgress: jest.fn(),
    })
    .finally(() => echoServer.close());

  expect(response).toMatchObject({ status: 200, body: 'abc' });
});
