import { translateFileErrors } from './fileErrors';

test.each([
  [
    "Unable to write to a file handle: 'No space left on device'",
    'storageFull',
  ],
  [
    'The file couldn’t be saved because there isn’t enough space.',
    'storageFull',
  ],
  ['java.lang.SecurityException: Permission Denial', 'accessDenied'],
  ['java.io.FileNotFoundException: open failed: EACCES', 'accessDenied'],
  [
    'The file “a” couldn’t be opened because you don’t have permission to view it.',
    'accessDenied',
  ],
  ['java.io.FileNotFoundException: Missing file', 'fileNotFound'],
  ['The file “permission.pdf” doesn’t exist.', 'fileNotFound'],
])('translates "%s" to %s', async (message, code) => {
  await expect(
    translateFileErrors(() => Promise.reject(new Error(message)))
  ).rejects.toMatchObject({ code });
});

test('rethrows an unknown error unchanged', async () => {
  const error = new Error('EIO');

  await expect(translateFileErrors(() => Promise.reject(error))).rejects.toBe(
    error
  );
});
