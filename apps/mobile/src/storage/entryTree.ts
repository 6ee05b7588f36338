import type { FileSystemItem } from '../models/itemKind';
import { hasFailureCode } from '../services/failures';
import type { DirectoryEntry, FileService } from '../services/fileService';

/** Lists every file and directory below `directoryUri`. */
export async function listDescendants(
  files: FileService,
  directoryUri: string
): Promise<DirectoryEntry[]> {
  const entries = await files.listDirectory(directoryUri);
  // The loop also visits the entries that it appends.
  for (const { uri, isDirectory } of entries) {
    if (!isDirectory) continue;
    for (const child of await files.listDirectory(uri)) entries.push(child);
  }
  return entries;
}

/** Returns false for an entry that is gone or whose grant has ended. */
export async function isEntryReachable(
  files: FileService,
  { kind, uri }: FileSystemItem
): Promise<boolean> {
  try {
    if (kind === 'file') return (await files.getFileSize(uri)) !== null;
    await files.listDirectory(uri);
    return true;
  } catch (error) {
    if (hasFailureCode(error, 'fileNotFound', 'accessDenied')) return false;
    throw error;
  }
}

async function countDigests(files: FileService, { kind, uri }: FileSystemItem) {
  const entries =
    kind === 'file'
      ? [{ uri, isDirectory: false }]
      : await listDescendants(files, uri);
  const counts = new Map<string, number>();
  for (const entry of entries) {
    const digest = entry.isDirectory
      ? 'directory'
      : await files.calculateSha256(entry.uri);
    counts.set(digest, (counts.get(digest) ?? 0) + 1);
  }
  return counts;
}

/**
 * Returns whether `copy` has the contents of every file that `source` has now.
 * It compares digests, not paths, because a copy's names can differ.
 */
export async function isContainedInCopy(
  files: FileService,
  source: FileSystemItem,
  copy: FileSystemItem
): Promise<boolean> {
  const copyCounts = await countDigests(files, copy);
  const sourceCounts = await countDigests(files, source);
  return [...sourceCounts].every(
    ([digest, count]) => count <= (copyCounts.get(digest) ?? 0)
  );
}
