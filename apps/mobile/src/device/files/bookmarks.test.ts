import { Directory, File } from 'expo-file-system';

import { fileAccess } from '../../../modules/tiledrop-system/fileAccess';
import { createBookmarkUri } from './bookmarkUris';
import { fileService } from './fileService';

jest.mock('../../../modules/tiledrop-system/fileAccess', () => ({
  fileAccess: {
    openBookmark: jest.fn(),
    closeBookmark: jest.fn(),
    downloadFile: jest.fn(),
    listLocalDirectory: jest.fn(),
  },
}));

const DIRECTORY_BOOKMARK = 'Ym9/ay+==';
const directoryUri = createBookmarkUri(
  DIRECTORY_BOOKMARK,
  'file:///private/var/drive/My%20Receipts/'
);
const fileUri = createBookmarkUri('ZmlsZQ', 'file:///private/var/drive/a.pdf');

let urlsByBookmark;

beforeEach(async () => {
  await fileService.releaseFileAccess(directoryUri);
  await fileService.releaseFileAccess(fileUri);
  jest.clearAllMocks();
  urlsByBookmark = {
    [DIRECTORY_BOOKMARK]: 'file:///private/var/drive/My%20Receipts/',
  };
  fileAccess.openBookmark.mockImplementation(
    async (bookmark) => urlsByBookmark[bookmark] ?? null
  );
  new Directory('file:///var/drive/My%20Receipts').create({
    intermediates: true,
  });
});

afterEach(() => new Directory('file:///var/drive').delete());

function moveDirectory(url) {
  new Directory(url).create({ intermediates: true });
  urlsByBookmark[DIRECTORY_BOOKMARK] = url;
}

test('regains access from the stored URI alone', async () => {
  await fileService.createFile(directoryUri, 'a #1.pdf', 'application/pdf');

  expect(new File('file:///var/drive/My%20Receipts/a%20%231.pdf').exists).toBe(
    true
  );
});

test('opens a bookmark once for all entries below it', async () => {
  await fileService.createFile(directoryUri, 'a.pdf', 'application/pdf');
  await fileService.createFile(directoryUri, 'b.pdf', 'application/pdf');

  expect(fileAccess.openBookmark).toHaveBeenCalledTimes(1);
});

test('rejects with accessDenied when the bookmark does not resolve', async () => {
  urlsByBookmark = {};

  await expect(fileService.listDirectory(directoryUri)).rejects.toMatchObject({
    code: 'accessDenied',
  });
});

test('follows a directory that moved while its bookmark was open', async () => {
  await fileService.hasDirectoryAccess(directoryUri);
  moveDirectory('file:///var/drive/Taxes');

  await fileService.hasDirectoryAccess(directoryUri);

  expect(fileService.getDisplayUri(directoryUri)).toBe(
    'file:///var/drive/Taxes'
  );
});

test('has no access to a directory in Recently Deleted', async () => {
  moveDirectory('file:///var/drive/.Trash/My%20Receipts');

  expect(await fileService.hasDirectoryAccess(directoryUri)).toBe(false);
});

test('downloads a file before opening it', async () => {
  urlsByBookmark.ZmlsZQ = 'file:///var/drive/a.pdf';
  fileAccess.downloadFile.mockImplementationOnce((url) =>
    new File(url).write('A')
  );

  const reader = await fileService.openReader(fileUri);

  expect([...(await reader.readChunk(8))]).toEqual([65]);
});

test('lists an iCloud placeholder under the name of its file', async () => {
  fileAccess.listLocalDirectory.mockResolvedValue([
    { name: '.a.pdf.icloud', isDirectory: false },
  ]);

  expect(await fileService.listDirectory(directoryUri)).toMatchObject([
    { name: 'a.pdf' },
  ]);
});

test.each([
  ['My%20Receipts/a.pdf', directoryUri],
  ['My%20Receipts/2027/a.pdf', `${directoryUri}/2027`],
  ['My%20Receipts%202/a.pdf', null],
])('finds the granted parent of %s', async (path, expectedUri) => {
  urlsByBookmark.ZmlsZQ = `file:///private/var/drive/${path}`;

  expect(await fileService.findParentDirectory(fileUri, [directoryUri])).toBe(
    expectedUri
  );
});

test('shows the path from the picked directory down', async () => {
  const { uri } = await fileService.createDirectory(directoryUri, '2027');

  expect(fileService.getDisplayPath(uri)).toEqual(['My Receipts', '2027']);
});
