import type { FileSystemItem } from '../models/itemKind';
import type { FileService } from '../services/fileService';
import { listDescendants } from './entryTree';
import { readFileBytes } from './fileContents';

// Start-up waits for this comparison, and JavaScript makes it byte by byte.
const MAX_COMPARED_BYTES = 256 * 1024;

async function isPrefixOf(files: FileService, uri: string, sourceUri: string) {
  const size = (await files.getFileSize(uri)) ?? 0;
  if (size === 0) return true;
  if (size >= ((await files.getFileSize(sourceUri)) ?? 0)) return false;

  const byteCount = Math.min(size, MAX_COMPARED_BYTES);
  const bytes = await readFileBytes(files, uri, byteCount);
  const sourceBytes = await readFileBytes(files, sourceUri, byteCount);
  return bytes.every((byte, index) => byte === sourceBytes[index]);
}

async function isPrefixOfAny(
  files: FileService,
  uri: string,
  sourceUris: readonly string[]
) {
  for (const sourceUri of sourceUris) {
    if (await isPrefixOf(files, uri, sourceUri)) return true;
  }
  return false;
}

async function listFileUris(files: FileService, directoryUri: string) {
  const entries = await listDescendants(files, directoryUri);
  return entries.flatMap(({ uri, isDirectory }) => (isDirectory ? [] : uri));
}

/**
 * Returns whether the entry at `uri` holds only what an interrupted copy of
 * `source` leaves. The user may have edited or replaced it since.
 */
export async function isPartialCopy(
  files: FileService,
  uri: string,
  source: FileSystemItem
): Promise<boolean> {
  if (source.kind === 'file') {
    return (
      (await isPrefixOf(files, uri, source.uri)) ||
      (await files.calculateSha256(uri)) ===
        (await files.calculateSha256(source.uri))
    );
  }

  const sourceUris = await listFileUris(files, source.uri);
  const sourceDigests = new Set<string>();
  for (const sourceUri of sourceUris) {
    sourceDigests.add(await files.calculateSha256(sourceUri));
  }
  for (const fileUri of await listFileUris(files, uri)) {
    if (sourceDigests.has(await files.calculateSha256(fileUri))) continue;
    if (!(await isPrefixOfAny(files, fileUri, sourceUris))) return false;
  }
  return true;
}
