import {
  getImageAsync,
  getStringAsync,
  getUrlAsync,
  hasImageAsync,
} from 'expo-clipboard';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { clipboardService } from './clipboardService';
import { getPlatformUri } from './files/platformUris';

jest.mock('../../modules/tiledrop-system/fileAccess', () => ({}));
jest.mock('expo-clipboard', () => ({
  getImageAsync: jest.fn(),
  getStringAsync: jest.fn(),
  getUrlAsync: jest.fn(),
  hasImageAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  getStringAsync.mockResolvedValue('');
});

test('writes the bytes of a copied image to a file', async () => {
  hasImageAsync.mockResolvedValue(true);
  getImageAsync.mockResolvedValue({ data: 'data:image/png;base64,YWJj' });

  const { uri } = await clipboardService.readItem();

  expect(await new File(getPlatformUri(uri)).text()).toBe('abc');
});

test('returns copied text', async () => {
  getStringAsync.mockResolvedValue('Notes');

  expect(await clipboardService.readItem()).toEqual({
    kind: 'text',
    text: 'Notes',
  });
});

test('returns null for an empty clipboard', async () => {
  expect(await clipboardService.readItem()).toBeNull();
});

if (Platform.OS === 'ios') {
  test('returns a link that the pasteboard holds only as a URL', async () => {
    getUrlAsync.mockResolvedValue('https://example.org/a');

    expect(await clipboardService.readItem()).toEqual({
      kind: 'url',
      url: 'https://example.org/a',
    });
  });
}
