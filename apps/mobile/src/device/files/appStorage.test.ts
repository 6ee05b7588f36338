import { Directory, File, Paths } from 'expo-file-system';

import { fileAccess } from '../../../modules/tiledrop-system/fileAccess';
import { fileService } from './fileService';

jest.mock('../../../modules/tiledrop-system/fileAccess', () => ({
  fileAccess: {
    listLocalDirectory: jest.fn(),
    deleteLocalEntry: jest.fn(),
    syncFile: jest.fn(),
  },
}));

const shelfUri = fileService.getStorageUri('documents', ['shelf']);

beforeEach(() => fileService.createStorageDirectory('documents', ['shelf']));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  new Directory(Paths.document, 'shelf').delete();
});

test('keeps the location of the app container out of a storage URI', () => {
  expect(shelfUri).toBe('storage://documents/shelf');
});

test.each([
  ['report #1.pdf', 'report%20%231.pdf'],
  ['100%.pdf', '100%25.pdf'],
  ['[a]?.pdf', '%5Ba%5D%3F.pdf'],
  ['🧾.png', '%F0%9F%A7%BE.png'],
])(
  'encodes the name %s exactly once for expo-file-system',
  async (name, encodedName) => {
    const { uri } = await fileService.createFile(shelfUri, name, 'text/plain');

    expect(new File(fileService.getDisplayUri(uri)).uri).toBe(
      `file:///mock/document/shelf/${encodedName}`
    );
  }
);

test.each(['..', '../notes.txt', ''])(
  'rejects the path segment "%s"',
  (name) => {
    expect(() => fileService.getStorageUri('cache', [name])).toThrow(
      'not a single path segment'
    );
  }
);

test('reads written bytes back in chunks', async () => {
  const { uri } = await fileService.createFile(shelfUri, 'a.bin', 'text/plain');
  const writer = await fileService.openWriter(uri);
  await writer.writeChunk(Uint8Array.of(1, 2, 3));
  await writer.close();

  const reader = await fileService.openReader(uri);

  expect([...(await reader.readChunk(2))]).toEqual([1, 2]);
  expect([...(await reader.readChunk(2))]).toEqual([3]);
  expect([...(await reader.readChunk(2))]).toEqual([]);
});

test('tells a missing file from an empty one', async () => {
  const { uri } = await fileService.createFile(shelfUri, 'empty', 'text/plain');

  expect(await fileService.getFileSize(uri)).toBe(0);
  expect(await fileService.getFileSize(`${shelfUri}/missing`)).toBeNull();
});

test('keeps an existing file when its name is created again', async () => {
  const file = new File(Paths.document, 'shelf', 'a.txt');
  await file.write('kept');

  await fileService.createFile(shelfUri, 'a.txt', 'text/plain');

  expect(await file.text()).toBe('kept');
});

test('numbers the name of an empty file that another task has created', async () => {
  await fileService.createFile(shelfUri, 'a.txt', 'text/plain');

  const entry = await fileService.createFile(shelfUri, 'a.txt', 'text/plain');

  expect(entry).toMatchObject({
    name: 'a (2).txt',
    uri: `${shelfUri}/a%20(2).txt`,
  });
});

test('numbers a file name that belongs to a directory', async () => {
  await fileService.createDirectory(shelfUri, 'Tax');

  const entry = await fileService.createFile(shelfUri, 'Tax', 'text/plain');

  expect(entry.name).toBe('Tax (2)');
});

test.each([
  [shelfUri, [['file:///mock/document/shelf/a.txt']]],
  ['storage://cache', []],
])(
  'closes a file in %s with the flushes %j',
  async (directoryUri, expectedCalls) => {
    const { uri } = await fileService.createFile(
      directoryUri,
      'a.txt',
      'text/plain'
    );
    const writer = await fileService.openWriter(uri);

    await writer.close();

    expect(fileAccess.syncFile.mock.calls).toEqual(expectedCalls);
  }
);

test('notices a file creation that fails silently', async () => {
  jest.spyOn(File.prototype, 'create').mockReturnValue();

  await expect(
    fileService.createFile(shelfUri, 'a.txt', 'text/plain')
  ).rejects.toMatchObject({ code: 'accessDenied' });
});

test('lists entries under the URIs that getStorageUri gives', async () => {
  fileAccess.listLocalDirectory.mockResolvedValue([
    { name: 'a #1.pdf', isDirectory: false },
  ]);

  const [entry] = await fileService.listDirectory(shelfUri);

  expect(entry.uri).toBe(
    fileService.getStorageUri('documents', ['shelf', 'a #1.pdf'])
  );
});

test('discards a temporary copy in the cache', async () => {
  await fileService.discardTemporaryCopy(
    fileService.getStorageUri('cache', ['a.png'])
  );

  expect(fileAccess.deleteLocalEntry).toHaveBeenCalledWith(
    'file:///mock/cache/a.png'
  );
});

test.each([`${shelfUri}/a.png`, 'content://org.example.files/a.png'])(
  'does not discard %s',
  async (uri) => {
    await fileService.discardTemporaryCopy(uri);

    expect(fileAccess.deleteLocalEntry).not.toHaveBeenCalled();
  }
);
