import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { openShareSheet } from './openShareSheet';

jest.mock('../../../modules/tiledrop-system/fileAccess', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const pdf = {
  uri: 'storage://cache/a%20%231.pdf',
  mimeType: 'application/pdf',
};
const png = { uri: 'storage://cache/b.png', mimeType: 'image/png' };

beforeEach(() => {
  jest.resetAllMocks();
  Share.open.mockResolvedValue({ success: true });
});

test('shares several files as encoded file URIs', async () => {
  await openShareSheet({ files: [pdf, png], text: null });

  expect(Share.open.mock.lastCall[0].urls).toEqual([
    'file:///mock/cache/a%20%231.pdf',
    'file:///mock/cache/b.png',
  ]);
});

test('shares text without an empty list of URLs', async () => {
  await openShareSheet({ files: [], text: 'Notes' });

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Notes',
    failOnCancel: false,
  });
});

test('rejects an empty payload, which iOS would never answer', async () => {
  await expect(openShareSheet({ files: [], text: null })).rejects.toThrow(
    'neither files nor text'
  );
});

test('trusts a reported dismissal only on iOS', async () => {
  Share.open.mockResolvedValue({ success: false });

  expect(await openShareSheet({ files: [pdf, png], text: null })).toBe(
    Platform.select({ android: 'shared', ios: 'dismissed' })
  );
});

if (Platform.OS === 'android') {
  test('sends one file with its MIME type', async () => {
    await openShareSheet({ files: [png], text: null });

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/b.png', {
      mimeType: 'image/png',
    });
  });
}
