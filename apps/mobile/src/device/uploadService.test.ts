import { File, UploadTask } from 'expo-file-system';
import { Platform } from 'react-native';

import { uploadService } from './uploadService';

jest.mock('../../modules/tiledrop-system/fileAccess', () => ({
  fileAccess: { deleteLocalEntry: (uri) => mockDeleteFile(uri) },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'copy' }));

const createUploadTask = jest.spyOn(File.prototype, 'createUploadTask');
const startUpload = jest.spyOn(UploadTask.prototype, 'uploadAsync');

function mockDeleteFile(uri) {
  new File(uri).delete();
}

function uploadFile(overrides = {}) {
  return uploadService.uploadFile({
    url: 'http://127.0.0.1/v1/uploads/s3',
    fileUri: 'storage://cache/%22a%22.png',
    mimeType: 'image/png',
    encoding: 'binary',
    headers: { 'X-File-Name': 'a.png' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

function getTaskOptions() {
  return createUploadTask.mock.lastCall[1];
}

beforeEach(async () => {
  await new File('file:///mock/cache/%22a%22.png').write('abc');
});

test('uses a foreground session', async () => {
  await uploadFile();

  expect(getTaskOptions().sessionType).toBe('foreground');
});

test('adds the content type, which the library omits, to a binary upload', async () => {
  await uploadFile();

  expect(getTaskOptions().headers).toEqual({
    'Content-Type': 'image/png',
    'X-File-Name': 'a.png',
  });
});

test('sends a multipart upload in the field "file"', async () => {
  await uploadFile({ encoding: 'multipart' });

  expect(getTaskOptions()).toMatchObject({
    uploadType: 1,
    fieldName: 'file',
    mimeType: 'image/png',
  });
});

test('keeps quotation marks out of the multipart header on iOS', async () => {
  await uploadFile({ encoding: 'multipart' });

  expect(createUploadTask.mock.contexts.at(-1).name).toBe(
    Platform.select({ android: '"a".png', ios: 'copy.upload' })
  );
});

test('leaves no renamed copy behind', async () => {
  await uploadFile({ encoding: 'multipart' });

  expect(new File('file:///mock/cache/copy.upload').exists).toBe(false);
});

test('resolves an error status with lowercase header names', async () => {
  startUpload.mockResolvedValueOnce({
    status: 503,
    headers: { 'Retry-After': '2' },
    body: '{}',
  });

  expect(await uploadFile()).toEqual({
    status: 503,
    headers: { 'retry-after': '2' },
    body: '{}',
  });
});

test('reports progress in bytes', async () => {
  const onProgress = jest.fn();

  await uploadFile({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(3, 3);
});

test.each([
  ['Connection reset', 'connectionFailed'],
  ['File does not exist', 'fileNotFound'],
])('translates "%s" to %s', async (reason, code) => {
  startUpload.mockRejectedValueOnce(
    new Error(`Unable to upload a file: ${reason}`)
  );

  await expect(uploadFile()).rejects.toMatchObject({ code });
});

test('does not report an abort as a connection failure', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(uploadFile({ signal: controller.signal })).rejects.toMatchObject(
    { name: 'AbortError' }
  );
});
