import { getContentStreams } from '../../../modules/tiledrop-system/contentStreams';
import { fileAccess } from '../../../modules/tiledrop-system/fileAccess';
import { fileService } from './fileService';

jest.mock('../../../modules/tiledrop-system/contentStreams');
jest.mock('../../../modules/tiledrop-system/fileAccess', () => ({
  fileAccess: {
    queryDocuments: jest.fn(),
    createDocument: jest.fn(),
    deleteDocument: jest.fn(),
    findStorageDocument: jest.fn(),
    syncFile: jest.fn(),
    takeGrant: jest.fn(),
  },
}));

const DIRECTORY_TYPE = 'vnd.android.document/directory';
const STORAGE_URI = 'content://com.android.externalstorage.documents';
const TREE_URI = `${STORAGE_URI}/tree/primary%3ADocuments`;
const DIRECTORY_URI = `${TREE_URI}/document/primary%3ADocuments`;
const FILE_URI = `${STORAGE_URI}/document/primary%3ADocuments%2Fa.pdf`;
const CLOUD_URI = 'content://org.example.cloud/tree/17/document/17';

const streams = {
  getLength: jest.fn(),
  openInput: jest.fn(),
  openOutput: jest.fn(),
  readBytes: jest.fn(),
  writeBytes: jest.fn(),
  closeStream: jest.fn(),
};

beforeEach(() => {
  jest.resetAllMocks();
  getContentStreams.mockReturnValue(streams);
  streams.openOutput.mockResolvedValue(1);
  fileAccess.queryDocuments.mockResolvedValue([
    { id: '18', name: '2027', mimeType: DIRECTORY_TYPE },
  ]);
});

function revokeGrant() {
  fileAccess.queryDocuments.mockRejectedValue(
    new Error('java.lang.SecurityException: Permission Denial')
  );
}

test('lists children by display name under the grant of their tree', async () => {
  fileAccess.queryDocuments.mockResolvedValue([
    { id: 'id/9', name: 'a #1.pdf', mimeType: 'application/pdf' },
  ]);

  expect(await fileService.listDirectory(`${CLOUD_URI}#Receipts`)).toEqual([
    {
      uri: 'content://org.example.cloud/tree/17/document/id%2F9',
      name: 'a #1.pdf',
      isDirectory: false,
    },
  ]);
});

test('lists a directory in one query, without its display path', async () => {
  await fileService.listDirectory(`${CLOUD_URI}#Receipts`);

  expect(fileAccess.queryDocuments.mock.calls).toEqual([
    [`${CLOUD_URI}/children`],
  ]);
});

test('carries the display path into a subdirectory with an opaque ID', async () => {
  const [entry] = await fileService.listDirectory(`${CLOUD_URI}#Receipts`);

  expect(fileService.getDisplayPath(entry.uri)).toEqual(['Receipts', '2027']);
});

test('returns the name that the provider chose for a new file', async () => {
  fileAccess.createDocument.mockResolvedValue(FILE_URI);
  fileAccess.queryDocuments.mockResolvedValue([
    { id: '19', name: 'a (1).pdf', mimeType: 'application/pdf' },
  ]);

  const entry = await fileService.createFile(
    CLOUD_URI,
    'a.pdf',
    'application/pdf'
  );

  expect(entry.name).toBe('a (1).pdf');
});

test('keeps external storage from appending an extension', async () => {
  fileAccess.createDocument.mockResolvedValue(FILE_URI);

  await fileService.createFile(DIRECTORY_URI, 'Makefile', 'text/plain');

  expect(fileAccess.createDocument).toHaveBeenCalledWith(
    DIRECTORY_URI,
    'Makefile',
    'application/octet-stream'
  );
});

test('has no access to a directory whose grant is revoked', async () => {
  revokeGrant();

  expect(await fileService.hasDirectoryAccess(DIRECTORY_URI)).toBe(false);
});

test('does not take a revoked directory for an empty one', async () => {
  revokeGrant();

  await expect(fileService.listDirectory(DIRECTORY_URI)).rejects.toMatchObject({
    code: 'accessDenied',
  });
});

test('counts the bytes of a pipe', async () => {
  streams.getLength.mockResolvedValue(-1);
  streams.readBytes
    .mockResolvedValueOnce(new Uint8Array(5))
    .mockResolvedValueOnce(new Uint8Array(2))
    .mockResolvedValue(new Uint8Array(0));

  expect(await fileService.getFileSize(FILE_URI)).toBe(7);
});

test('gives no size for a missing document', async () => {
  streams.getLength.mockRejectedValue(
    new Error('java.io.FileNotFoundException')
  );

  expect(await fileService.getFileSize(FILE_URI)).toBeNull();
});

test('writes to a provider that refuses the truncating mode', async () => {
  streams.openOutput.mockRejectedValueOnce(new Error('Unsupported mode: wt'));

  await fileService.openWriter(FILE_URI);

  expect(streams.openOutput).toHaveBeenLastCalledWith(FILE_URI, 'w');
});

test('reports a full disk during a write', async () => {
  streams.writeBytes.mockRejectedValue(new Error('write failed: ENOSPC'));
  const writer = await fileService.openWriter(FILE_URI);

  await expect(writer.writeChunk(Uint8Array.of(1))).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('flushes a written document, because a move then deletes its source', async () => {
  const writer = await fileService.openWriter(FILE_URI);

  await writer.close();

  expect(fileAccess.syncFile).toHaveBeenCalledWith(FILE_URI);
});

test('ignores the deletion of a missing document', async () => {
  fileAccess.queryDocuments.mockResolvedValue(null);

  await fileService.deleteEntry(FILE_URI);

  expect(fileAccess.deleteDocument).not.toHaveBeenCalled();
});

test('rejects when the provider keeps a document', async () => {
  fileAccess.deleteDocument.mockResolvedValue(false);

  await expect(fileService.deleteEntry(FILE_URI)).rejects.toMatchObject({
    code: 'accessDenied',
  });
});

test('leaves room for directory grants when persisting a file grant', async () => {
  await fileService.persistFileAccess(FILE_URI);

  expect(fileAccess.takeGrant).toHaveBeenCalledWith(FILE_URI, 96);
});

test.each([
  ['primary:Documents/a.pdf', DIRECTORY_URI],
  [
    'primary:Documents/09:15/a.pdf',
    `${TREE_URI}/document/primary%3ADocuments%2F09%3A15`,
  ],
  ['primary:Documents 2/a.pdf', null],
  ['1A2B-3C4D:Documents/a.pdf', null],
])('finds the granted parent of %s', async (documentId, expectedUri) => {
  const uri = `${STORAGE_URI}/document/${encodeURIComponent(documentId)}`;

  expect(
    await fileService.findParentDirectory(uri, [CLOUD_URI, DIRECTORY_URI])
  ).toBe(expectedUri);
});

test('finds the parent of a media document', async () => {
  fileAccess.findStorageDocument.mockResolvedValue(FILE_URI);
  const uri =
    'content://com.android.providers.media.documents/document/image%3A7';

  expect(await fileService.findParentDirectory(uri, [DIRECTORY_URI])).toBe(
    DIRECTORY_URI
  );
});

test('finds no parent under a revoked grant', async () => {
  revokeGrant();

  expect(
    await fileService.findParentDirectory(FILE_URI, [DIRECTORY_URI])
  ).toBeNull();
});
