import {
  pick,
  pickDirectory,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { fileAccess } from '../../modules/tiledrop-system/fileAccess';
import { pickerService } from './pickerService';

jest.mock('../../modules/tiledrop-system/fileAccess', () => ({
  fileAccess: { openBookmark: jest.fn(), queryDocuments: jest.fn() },
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  pick: jest.fn(),
  pickDirectory: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const pickedFile = {
  name: 'a.pdf',
  type: 'application/pdf',
  size: 3,
  ...Platform.select({
    android: { uri: 'content://org.example.cloud/document/17' },
    ios: {
      uri: 'file:///private/var/drive/a.pdf',
      bookmarkStatus: 'success',
      bookmark: 'Ym8',
    },
  }),
};
const pickAndroidDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

beforeEach(async () => {
  fileAccess.openBookmark.mockResolvedValue('file:///private/var/drive/entry');
  pick.mockResolvedValue([pickedFile]);
  await new File('file:///mock/cache/copy').write('abc');
});

test('returns a picked file as an original', async () => {
  expect(await pickerService.pickFiles()).toEqual([
    {
      kind: 'file',
      uri: Platform.select({
        android: pickedFile.uri,
        ios: 'bookmark://Ym8/a.pdf',
      }),
      name: 'a.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 3,
      origin: 'original',
    },
  ]);
});

test('returns no files when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickerService.pickFiles()).toEqual([]);
});

test('rejects when the picker cannot open', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickerService.pickFiles()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('returns no directory when the user cancels', async () => {
  pickDirectory.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  pickAndroidDirectory.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

  expect(await pickerService.pickDirectory()).toBeNull();
});

test('returns a photo as a temporary copy under its original name', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///mock/cache/copy', fileName: 'IMG_1.heic' }],
  });

  expect(await pickerService.pickPhotos()).toMatchObject([
    {
      uri: 'storage://cache/copy',
      name: 'IMG_1.heic',
      origin: 'temporaryCopy',
    },
  ]);
});

test('returns no photos when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickerService.pickPhotos()).toEqual([]);
});

test('returns a file copy with its size', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///mock/cache/copy', name: 'id_ed25519' }],
  });

  expect(await pickerService.pickFileCopy()).toMatchObject({
    uri: 'storage://cache/copy',
    sizeBytes: 3,
    origin: 'temporaryCopy',
  });
});

if (Platform.OS === 'android') {
  test.each([
    ['com.android.externalstorage.documents', 'primary%3AReceipts', ''],
    ['org.example.cloud', '17', '#Receipts'],
  ])('names a directory of %s', async (authority, id, fragment) => {
    const treeUri = `content://${authority}/tree/${id}`;
    pickAndroidDirectory.mockResolvedValue({ uri: `${treeUri}/` });
    fileAccess.queryDocuments.mockResolvedValue([{ name: 'Receipts' }]);

    expect(await pickerService.pickDirectory()).toEqual({
      kind: 'directory',
      uri: `${treeUri}/document/${id}${fragment}`,
      name: 'Receipts',
    });
  });
}

if (Platform.OS === 'ios') {
  const uri = 'file:///private/var/drive/My%20Receipts/';

  test('puts the bookmark into the URI of a directory', async () => {
    pickDirectory.mockResolvedValue({
      uri,
      bookmarkStatus: 'success',
      bookmark: 'Ym8/',
    });

    expect(await pickerService.pickDirectory()).toEqual({
      kind: 'directory',
      uri: 'bookmark://Ym8%2F/My%20Receipts',
      name: 'My Receipts',
    });
  });

  test('rejects a directory whose access would end with a restart', async () => {
    pickDirectory.mockResolvedValue({ uri, bookmarkStatus: 'error' });

    await expect(pickerService.pickDirectory()).rejects.toMatchObject({
      code: 'accessDenied',
    });
  });

  test("closes the picker's own security scope", async () => {
    await pickerService.pickFiles();

    expect(releaseSecureAccess).toHaveBeenLastCalledWith([pickedFile.uri]);
  });
}
