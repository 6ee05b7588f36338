import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createIncomingItems } from './incomingItems';

const mockGetMetadata = jest.fn();

jest.mock('../../modules/tiledrop-system/contentStreams', () => ({
  getContentStreams: () => ({
    getLength: async () => 0,
    getMetadata: mockGetMetadata,
  }),
}));
jest.mock('../../modules/tiledrop-system/fileAccess', () => ({}));
jest.mock('expo-application', () => ({ applicationId: 'app.tiledrop' }));

const DATABASE_URI = 'file:///mock/document/SQLite/tiledrop.db';
const DROPPED_COPY_URI = 'file:///mock/tmp/a%20b.pdf';
const foreignUri = Platform.select({
  android: 'content://org.example.files/a%20b.pdf',
  ios: DROPPED_COPY_URI,
});

beforeAll(() => {
  new File(DATABASE_URI).create({ intermediates: true });
  new File(DROPPED_COPY_URI).create({ intermediates: true });
});

beforeEach(() => {
  mockGetMetadata.mockRejectedValue(new Error('Query is not supported'));
});

if (Platform.OS === 'android') {
  test("takes a dropped file's name and type from its provider", async () => {
    const metadata = { name: 'IMG_1.jpg', mimeType: 'image/jpeg' };
    mockGetMetadata.mockResolvedValue(metadata);

    const { items } = await createIncomingItems(
      [{ uri: 'content://media/external/images/media/17' }],
      []
    );

    expect(items).toMatchObject([metadata]);
  });
}

test('completes a file that comes with only a URI', async () => {
  const { items } = await createIncomingItems([{ uri: foreignUri }], []);

  expect(items).toMatchObject([
    {
      name: 'a b.pdf',
      mimeType: 'application/octet-stream',
      sizeBytes: 0,
      origin: 'temporaryCopy',
    },
  ]);
});

test.each([
  DATABASE_URI,
  'file:///mock/cache/../document/SQLite/tiledrop.db',
  'file:///mock/cache/%2E%2E%2Fdocument/SQLite/tiledrop.db',
  'storage://documents/SQLite/tiledrop.db',
  'content://app.tiledrop.FileSystemFileProvider/expo_files/tiledrop.db',
  'content://0@app.tiledrop.FileSystemFileProvider/expo_files/tiledrop.db',
  'content://app%2Etiledrop.FileSystemFileProvider/expo_files/tiledrop.db',
])('refuses the private file %s', async (uri) => {
  expect(await createIncomingItems([{ uri }], [])).toEqual({
    items: [],
    refusedCount: 1,
  });
});

test('keeps the other items when one file is refused', async () => {
  const { items } = await createIncomingItems(
    [{ uri: DATABASE_URI }, { uri: foreignUri }],
    ['Notes']
  );

  expect(items.map(({ kind }) => kind)).toEqual(['file', 'text']);
});

test('leaves out blank text', async () => {
  expect((await createIncomingItems([], [' \n'])).items).toEqual([]);
});
