import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { IncomingItems } from '../../services/shareService';
import { fileService } from '../files/fileService';
import { resolvePlatformUri } from '../files/platformUris';
import {
  appendPathSegment,
  convertToStorageUri,
  decodePath,
  getStorageUri,
} from '../files/storageUris';
import { createIncomingItems, type IncomingFile } from '../incomingItems';

const optionalString = z.string().nullish();

// The library's `parseShareIntent` drops `contentUri` and leaves paths unencoded.
const androidShareSchema = z.object({
  text: optionalString,
  files: z
    .array(
      z.object({
        contentUri: z.string(),
        filePath: optionalString,
        fileName: z.string(),
        mimeType: z.string(),
      })
    )
    .nullish(),
});

const iosFileSchema = z.object({
  path: z.string(),
  thumbnail: optionalString,
  fileName: z.string(),
  mimeType: z.string(),
});

const iosShareSchema = z.object({
  text: optionalString,
  weburls: z.array(z.object({ url: z.string() })).default([]),
  files: z.array(iosFileSchema).default([]),
});

/** Returns null if `filePath` only repeats the path of the sender's URI. */
async function findCacheCopy(filePath: string): Promise<string | null> {
  const copiesUri = await resolvePlatformUri(
    getStorageUri('cache', ['expo-share-intent'])
  );
  const fileUri = `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
  const hasDotSegment = /\/\.\.?(\/|$)/.test(fileUri);
  return fileUri.startsWith(`${copiesUri}/`) && !hasDotSegment
    ? convertToStorageUri(fileUri)
    : null;
}

async function parseAndroidShare(value: unknown): Promise<IncomingItems> {
  const share = androidShareSchema.parse(value);
  const files = await Promise.all(
    (share.files ?? []).map(
      async ({ contentUri, filePath, fileName, mimeType }) => ({
        uri: contentUri,
        copyUri: filePath ? await findCacheCopy(filePath) : null,
        name: fileName,
        mimeType,
      })
    )
  );
  return createIncomingItems(files, [share.text ?? '']);
}

/** Empties the app group of one shared file, because iOS never purges it. */
async function moveToCache({
  path,
  thumbnail,
  fileName,
  mimeType,
}: z.infer<typeof iosFileSchema>): Promise<IncomingFile> {
  const file = new File(path);
  if (thumbnail) {
    await fileService.discardTemporaryCopy(convertToStorageUri(thumbnail));
  }
  // The extension saves an in-memory image under `fileName`, then copies it.
  if (fileName.startsWith('screenshot_')) {
    await fileService.discardTemporaryCopy(
      appendPathSegment(convertToStorageUri(file.parentDirectory.uri), fileName)
    );
  }
  const uri = await resolvePlatformUri(
    getStorageUri('cache', decodePath(path).slice(-1))
  );
  await file.move(new File(uri));
  return { uri, name: fileName, mimeType };
}

async function parseIosShare(json: string): Promise<IncomingItems> {
  const share = iosShareSchema.parse(JSON.parse(json));
  const files = await Promise.all(
    share.files.map((file) =>
      moveToCache(file).catch(() => ({
        uri: file.path,
        name: file.fileName,
        mimeType: file.mimeType,
      }))
    )
  );
  const text = share.text ?? '';
  const urls = share.weburls
    .map(({ url }) => url)
    .filter((url) => !text.includes(url));
  return createIncomingItems(files, [text, ...new Set(urls)]);
}

/** Parses the value of expo-share-intent's `onChange` event. */
export function parseShareEvent(value: unknown): Promise<IncomingItems> {
  return Platform.OS === 'ios'
    ? parseIosShare(String(value))
    : parseAndroidShare(value);
}
