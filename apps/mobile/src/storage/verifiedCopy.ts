import mime from 'mime/lite';

import { AppError } from '../models/failure';
import { sanitizeFileName } from '../models/fileName';
import type { FileItem } from '../models/inputItem';
import type { FileSystemItem } from '../models/itemKind';
import { logUnexpectedError } from '../services/failures';
import type { FileService } from '../services/fileService';
import { CHUNK_BYTES } from './fileContents';
import { createNameAllocator } from './nameAllocator';

export interface CopyOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

type CopySource = Pick<FileSystemItem, 'kind' | 'uri'>;

/** Returns the options for part `index` of `count` equal parts of a copy. */
export function divideProgress(
  { signal, onProgress }: CopyOptions,
  index: number,
  count: number
): CopyOptions {
  return {
    signal,
    onProgress: (fraction) => onProgress?.((index + fraction) / count),
  };
}

async function streamFile(
  files: FileService,
  sourceUri: string,
  targetUri: string,
  { signal, onProgress }: CopyOptions
): Promise<number> {
  const expectedByteCount = (await files.getFileSize(sourceUri)) ?? 0;
  let byteCount = 0;
  const reader = await files.openReader(sourceUri);
  try {
    const writer = await files.openWriter(targetUri);
    try {
      for (;;) {
        signal?.throwIfAborted();
        const chunk = await reader.readChunk(CHUNK_BYTES);
        if (chunk.length === 0) break;
        await writer.writeChunk(chunk);
        byteCount += chunk.length;
        onProgress?.(byteCount / Math.max(byteCount, expectedByteCount));
      }
    } finally {
      await writer.close();
    }
  } finally {
    await reader.close();
  }
  // A stream that always ends early would also give matching digests.
  if (byteCount < expectedByteCount) throw new AppError('copyMismatch');
  return byteCount;
}

async function copyFile(
  files: FileService,
  sourceUri: string,
  targetUri: string,
  options: CopyOptions
): Promise<number> {
  const byteCount = await streamFile(files, sourceUri, targetUri, options);
  const [targetSize, sourceDigest, targetDigest] = await Promise.all([
    files.getFileSize(targetUri),
    files.calculateSha256(sourceUri),
    files.calculateSha256(targetUri),
  ]);
  if (targetSize !== byteCount || targetDigest !== sourceDigest) {
    throw new AppError('copyMismatch');
  }
  return byteCount;
}

async function copyDirectory(
  files: FileService,
  sourceUri: string,
  targetUri: string,
  options: CopyOptions
): Promise<number> {
  const names = createNameAllocator(files);
  const entries = await files.listDirectory(sourceUri);
  let byteCount = 0;
  for (const [index, { uri, name, isDirectory }] of entries.entries()) {
    options.signal?.throwIfAborted();
    const target = await names.createUniqueEntry({
      directoryUri: targetUri,
      name,
      mimeType: isDirectory
        ? null
        : (mime.getType(name) ?? 'application/octet-stream'),
    });
    byteCount += await copyContents(
      files,
      { kind: isDirectory ? 'directory' : 'file', uri },
      target.uri,
      divideProgress(options, index, entries.length)
    );
  }
  return byteCount;
}

/**
 * Fills the empty entry `targetUri`, checks each file's size and SHA-256, and
 * returns the byte count. The caller removes the target after a failure.
 */
export function copyContents(
  files: FileService,
  source: CopySource,
  targetUri: string,
  options: CopyOptions
): Promise<number> {
  return source.kind === 'file'
    ? copyFile(files, source.uri, targetUri, options)
    : copyDirectory(files, source.uri, targetUri, options);
}

/** Copies `file` into a directory of its own in the app's documents. */
export async function copyIntoStorage(
  files: FileService,
  file: FileItem,
  pathSegments: readonly string[],
  options: CopyOptions
): Promise<FileItem> {
  const directoryUri = files.getStorageUri('documents', pathSegments);
  // An interrupted attempt may have left a partial file here.
  await files.deleteEntry(directoryUri);
  try {
    await files.createStorageDirectory('documents', pathSegments);
    const { uri } = await files.createFile(
      directoryUri,
      sanitizeFileName(file.name),
      file.mimeType
    );
    return {
      ...file,
      uri,
      sizeBytes: await copyFile(files, file.uri, uri, options),
    };
  } catch (error) {
    await files.deleteEntry(directoryUri).catch(logUnexpectedError);
    throw error;
  }
}
