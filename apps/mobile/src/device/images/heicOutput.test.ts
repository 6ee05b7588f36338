import { Images } from 'react-native-nitro-image';

import { fileAccess } from '../../../modules/tiledrop-system/fileAccess';
import { imageService } from './imageService';
import { saveUprightCopy } from './uprightImage';

jest.mock('../../../modules/tiledrop-system/fileAccess', () => ({
  fileAccess: { deleteLocalEntry: jest.fn() },
}));
jest.mock('./uprightImage', () => ({ saveUprightCopy: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'output' }));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: { PNG: 'png' } }));
jest.mock('react-native-nitro-image', () => ({
  supportsHeicWriting: true,
  Images: { loadFromFileAsync: jest.fn() },
}));

const SOURCE_URI = 'storage://cache/source';
const UPRIGHT_FILE_URI = 'file:///mock/cache/images/upright.png';
const options = { format: 'heic', quality: 80, size: { width: 4, height: 3 } };
const bitmap = { saveToFileAsync: jest.fn(), dispose: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  saveUprightCopy.mockResolvedValue('storage://cache/images/upright.png');
  Images.loadFromFileAsync.mockResolvedValue(bitmap);
});

test('offers HEIC on a device that can write it', () => {
  expect(imageService.writableFormats).toContain('heic');
});

test('encodes from an upright, resized and lossless copy', async () => {
  await imageService.encodeImage(SOURCE_URI, options);

  expect(saveUprightCopy).toHaveBeenCalledWith(SOURCE_URI, options.size, {
    format: 'png',
  });
  expect(Images.loadFromFileAsync).toHaveBeenCalledWith(UPRIGHT_FILE_URI);
});

test('writes the HEIC file to the image cache', async () => {
  const uri = await imageService.encodeImage(SOURCE_URI, options);

  expect(uri).toBe('storage://cache/images/output.heic');
  expect(bitmap.saveToFileAsync).toHaveBeenCalledWith(
    'file:///mock/cache/images/output.heic',
    'heic',
    80
  );
});

test('deletes the copy only after the save, because iOS decodes lazily', async () => {
  const steps = [];
  bitmap.saveToFileAsync.mockImplementation(async () => {
    await new Promise(setImmediate);
    steps.push('saved');
  });
  fileAccess.deleteLocalEntry.mockImplementation((uri) => steps.push(uri));

  await imageService.encodeImage(SOURCE_URI, options);

  expect(steps).toEqual(['saved', UPRIGHT_FILE_URI]);
});
