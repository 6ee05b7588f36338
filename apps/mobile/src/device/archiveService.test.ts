import { subscribe, zip } from 'react-native-zip-archive';

import { archiveService } from './archiveService';

jest.mock('../../modules/tiledrop-system/fileAccess', () => ({}));
jest.mock('react-native-zip-archive', () => ({
  subscribe: jest.fn(),
  zip: jest.fn(),
}));

const listeners = new Set();

beforeAll(() => {
  subscribe.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  zip.mockImplementation(async () =>
    listeners.forEach((listener) => listener({ progress: 0.5, filePath: '' }))
  );
});

function zipDirectory(onProgress) {
  return archiveService.zipDirectory(
    'storage://cache/100%25',
    'storage://cache/a%20%231.zip',
    onProgress
  );
}

test('passes unencoded paths', async () => {
  await zipDirectory(jest.fn());

  expect(zip).toHaveBeenCalledWith('/mock/cache/100%', '/mock/cache/a #1.zip');
});

test('reports only its own progress while another archive is requested', async () => {
  const onProgress = jest.fn();

  await Promise.all([zipDirectory(onProgress), zipDirectory(jest.fn())]);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});
