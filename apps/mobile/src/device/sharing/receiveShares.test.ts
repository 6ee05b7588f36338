import { File } from 'expo-file-system';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import { receiveShares } from './receiveShares';

jest.mock('../../../modules/tiledrop-system/fileAccess', () => ({
  fileAccess: { deleteLocalEntry: (uri) => mockDeleteFile(uri) },
}));
jest.mock('../../../modules/tiledrop-system/contentStreams', () => ({
  getContentStreams: () => ({ getLength: async () => 3 }),
}));
jest.mock('expo-application', () => ({ applicationId: 'app.tiledrop' }));
jest.mock('expo-file-system', () => {
  const fileSystem = jest.requireActual('expo-file-system');
  Object.defineProperty(fileSystem.Paths, 'appleSharedContainers', {
    value: { 'group.app.tiledrop': { uri: 'file:///var/group/' } },
  });
  return fileSystem;
});
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-share-intent', () => ({
  getShareExtensionKey: () => 'tiledropShareKey',
  ShareIntentModule: {
    addListener: jest.fn(),
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  },
}));

function mockDeleteFile(uri) {
  new File(uri).delete();
}

function createFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync('abc');
  return file;
}

function emitShare(share) {
  return new Promise((resolve) => {
    receiveShares(resolve);
    const [, listener] = ShareIntentModule.addListener.mock.lastCall;
    listener({
      value: Platform.select({ android: share, ios: JSON.stringify(share) }),
    });
  });
}

beforeEach(() => jest.resetAllMocks());

test('keeps a shared link whole', async () => {
  const url = 'https://example.org/wiki/Go_(game),x';

  expect((await emitShare({ text: url })).items).toEqual([
    { kind: 'url', url },
  ]);
});

if (Platform.OS === 'android') {
  const sharedFile = {
    contentUri: 'content://org.example.files/1',
    filePath: '/mock/cache/expo-share-intent/1/100% #1.pdf',
    fileName: '100% #1.pdf',
    mimeType: 'application/pdf',
  };
  const COPY_PATH = 'cache/expo-share-intent/1/100%25%20%231.pdf';

  beforeEach(() => {
    createFile(`file:///mock/${COPY_PATH}`);
  });

  test('requests the share that started the app', () => {
    receiveShares(jest.fn());

    expect(ShareIntentModule.getShareIntent).toHaveBeenCalledTimes(1);
  });

  test('requests the share that started a new activity', () => {
    receiveShares(jest.fn());
    const [, listener] = AppState.addEventListener.mock.lastCall;

    listener('active');

    expect(ShareIntentModule.getShareIntent).toHaveBeenCalledTimes(2);
  });

  test('uses the cache copy of a file whose name needs encoding', async () => {
    expect((await emitShare({ files: [sharedFile] })).items).toEqual([
      {
        kind: 'file',
        uri: `storage://${COPY_PATH}`,
        name: '100% #1.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 3,
        origin: 'temporaryCopy',
      },
    ]);
  });

  test.each([
    null,
    '/document/17',
    '/mock/cache/key.pem',
    '/mock/cache/expo-share-intent/../../document/tiledrop.db',
  ])('uses the content URI when filePath is %s', async (filePath) => {
    const { items } = await emitShare({ files: [{ ...sharedFile, filePath }] });

    expect(items).toMatchObject([{ uri: sharedFile.contentUri }]);
  });

  test("deletes the library's copy of a refused file", async () => {
    const contentUri =
      'content://app.tiledrop.FileSystemFileProvider/expo_files/a';

    await emitShare({ files: [{ ...sharedFile, contentUri }] });

    expect(new File(`file:///mock/${COPY_PATH}`).exists).toBe(false);
  });
}

if (Platform.OS === 'ios') {
  const SHARE_LINK = 'tiledrop://dataUrl=tiledropShareKey?nonce=1#media';
  const sharedFile = {
    path: 'file:///var/group/1.png',
    fileName: 'photo.png',
    mimeType: 'image/png',
  };

  beforeEach(() => {
    createFile(sharedFile.path);
  });

  test('requests the share that started the app', () => {
    getLinkingURL.mockReturnValue(SHARE_LINK);

    receiveShares(jest.fn());

    expect(ShareIntentModule.getShareIntent).toHaveBeenCalledWith(SHARE_LINK);
  });

  test.each([
    [SHARE_LINK, 1],
    ['tiledrop://shelf', 0],
    ['tiledrop://dataUrl=tiledropShareKey#other', 0],
  ])('answers the link %s with %i share requests', (url, expectedCount) => {
    receiveShares(jest.fn());
    const [, listener] = addEventListener.mock.lastCall;

    listener({ url });

    expect(ShareIntentModule.getShareIntent).toHaveBeenCalledTimes(
      expectedCount
    );
  });

  test('clears a received share', async () => {
    await emitShare({ text: 'Notes' });

    expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith(
      'tiledropShareKey'
    );
  });

  test('moves a shared file from the app group to the cache', async () => {
    const { items } = await emitShare({ files: [sharedFile] });

    expect(items).toMatchObject([
      { uri: 'storage://cache/1.png', name: 'photo.png', sizeBytes: 3 },
    ]);
    expect(new File(sharedFile.path).exists).toBe(false);
  });

  test("deletes the extension's second copy of a screenshot", async () => {
    const screenshot = createFile('file:///var/group/screenshot_1.png');

    await emitShare({ files: [{ ...sharedFile, fileName: screenshot.name }] });

    expect(screenshot.exists).toBe(false);
  });

  test('gives one item for a page that Safari lists twice', async () => {
    const url = 'https://example.org/a';

    expect((await emitShare({ weburls: [{ url }, { url }] })).items).toEqual([
      { kind: 'url', url },
    ]);
  });
}
