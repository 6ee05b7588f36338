import {
  createTestImage,
  type TestImageOptions,
} from '@tiledrop/dev/testing/createTestImage';
import mime from 'mime';

export interface TestFile {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

export function createFile(
  name: string,
  content: string | Uint8Array = `Contents of ${name}`
): TestFile {
  return {
    name,
    mimeType: mime.getType(name) ?? 'application/octet-stream',
    content: new Uint8Array(Buffer.from(content)),
  };
}

/** Draws a picture in the format that the extension of `name` gives. */
export async function createPhoto(
  name: string,
  options?: Omit<TestImageOptions, 'format'>
): Promise<TestFile> {
  const format = mime
    .getType(name)
    ?.replace('image/', '') as TestImageOptions['format'];
  return createFile(name, await createTestImage({ ...options, format }));
}
