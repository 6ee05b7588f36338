import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemDragView } from './SystemDragView';

jest.mock('../../../modules/tiledrop-system/dragAndDrop', () => ({
  DragSourceView: 'DragSourceView',
}));
jest.mock('../files/platformUris', () => ({
  getPlatformUri: (uri) =>
    uri.startsWith('storage://') ? uri.replace('storage://', 'file:///') : null,
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.contentUri = uri.replace('file://', 'content://app.tiledrop.files');
  },
}));

const file = {
  kind: 'file',
  uri: 'storage://documents/a%20%231.pdf',
  name: 'a #1.pdf',
  mimeType: 'application/pdf',
};

async function renderDragContent(item) {
  await render(<SystemDragView testID="handle" item={item} />);
  const { text, fileUri, fileName, mimeType } =
    screen.getByTestId('handle').props;
  return { text, fileUri, fileName, mimeType };
}

test('offers a file by a URI that another app can read', async () => {
  expect(await renderDragContent(file)).toEqual({
    fileUri: Platform.select({
      android: 'content://app.tiledrop.files/documents/a%20%231.pdf',
      ios: 'file:///documents/a%20%231.pdf',
    }),
    fileName: 'a #1.pdf',
    mimeType: 'application/pdf',
  });
});

test.each([
  [{ kind: 'text', text: 'Notes' }, 'Notes'],
  [{ kind: 'url', url: 'https://example.org' }, 'https://example.org'],
])('offers %j as text', async (item, text) => {
  expect(await renderDragContent(item)).toEqual({ text });
});

test('offers nothing for a file that is not accessible', async () => {
  expect(await renderDragContent({ ...file, uri: 'bookmark://1' })).toEqual({});
});
