import { sanitizeFileName } from '../models/fileName';
import type { FileItem, InputItem } from '../models/inputItem';
import { getItemName, getItemText, isFileSystemItem } from '../models/itemKind';
import { truncateText } from '../models/validation';
import { logUnexpectedError } from '../services/failures';
import type { Services } from '../services/services';
import { writeFileBytes } from './fileContents';
import { createNameAllocator } from './nameAllocator';
import { copyContents, divideProgress, type CopyOptions } from './verifiedCopy';

const MAX_TEXT_NAME_LENGTH = 40;

/** Lists the cache directories that start-up empties. */
export const SCRATCH_DIRECTORIES = ['archives', 'images', 'sharing'] as const;

/** Runs `work` with the path of a new cache directory, then deletes that. */
async function withScratchDirectory<Result>(
  { files, generateUuid }: Services,
  parentName: (typeof SCRATCH_DIRECTORIES)[number],
  work: (path: string[]) => Promise<Result>
): Promise<Result> {
  const path = [parentName, generateUuid()];
  const uri = await files.createStorageDirectory('cache', path);
  try {
    return await work(path);
  } finally {
    await files.deleteEntry(uri).catch(logUnexpectedError);
  }
}

/** Returns a function that writes an item, under a free name, to a directory. */
export function createStager({ files }: Services, directoryUri: string) {
  const names = createNameAllocator(files);

  return async function stageItem(item: InputItem, options: CopyOptions) {
    if (isFileSystemItem(item)) {
      const mimeType = item.kind === 'file' ? item.mimeType : null;
      const { uri } = await names.createUniqueEntry({
        directoryUri,
        name: item.name,
        mimeType,
      });
      await copyContents(files, item, uri, options);
      return uri;
    }
    const { uri } = await names.createUniqueEntry({
      directoryUri,
      name: `${truncateText(getItemName(item), MAX_TEXT_NAME_LENGTH)}.txt`,
      mimeType: 'text/plain',
    });
    await writeFileBytes(
      files,
      uri,
      new TextEncoder().encode(getItemText(item) ?? '')
    );
    return uri;
  };
}

/** Zips `items` into a cache file that exists while `consumeArchive` runs. */
export function withArchive<Result>(
  services: Services,
  {
    items,
    name,
    ...options
  }: { items: readonly InputItem[]; name: string } & CopyOptions,
  consumeArchive: (archive: FileItem) => Promise<Result>
): Promise<Result> {
  const { files, archives } = services;

  return withScratchDirectory(services, 'archives', async (path) => {
    const contentsUri = await files.createStorageDirectory('cache', [
      ...path,
      'contents',
    ]);
    const stageItem = createStager(services, contentsUri);
    for (const [index, item] of items.entries()) {
      await stageItem(item, divideProgress(options, index, 2 * items.length));
    }

    const uri = files.getStorageUri('cache', [...path, 'archive.zip']);
    await archives.zipDirectory(contentsUri, uri, (fraction) =>
      options.onProgress?.((1 + fraction) / 2)
    );
    await files.deleteEntry(contentsUri);
    return consumeArchive({
      kind: 'file',
      uri,
      name: sanitizeFileName(`${name}.zip`),
      mimeType: 'application/zip',
      sizeBytes: (await files.getFileSize(uri)) ?? 0,
      origin: 'temporaryCopy',
    });
  });
}
