import type { FileSystemItem } from '../models/itemKind';
import { hasFailureCode } from '../services/failures';
import type { DirectoryEntry, FileService } from '../services/fileService';
import { listDescendants } from './entryTree';
import { isEntryEmpty } from './nameAllocator';

/** States how much of a moved source was deleted. */
export type DeletionExtent = 'complete' | 'partial' | 'none' | 'unknown';

/** Lists the entry and all below it, each directory after its contents. */
async function listEntries(
  files: FileService,
  { kind, uri, name }: FileSystemItem
): Promise<DirectoryEntry[]> {
  const isDirectory = kind === 'directory';
  const descendants = isDirectory ? await listDescendants(files, uri) : [];
  return [...descendants.reverse(), { uri, name, isDirectory }];
}

async function countDigests(files: FileService, item: FileSystemItem) {
  const counts = new Map<string, number>();
  for (const { uri, isDirectory } of await listEntries(files, item)) {
    if (isDirectory) continue;
    const digest = await files.calculateSha256(uri);
    counts.set(digest, (counts.get(digest) ?? 0) + 1);
  }
  return counts;
}

/** Returns false if the provider refuses to delete the entry. */
export async function deleteIfPermitted(
  files: FileService,
  uri: string
): Promise<boolean> {
  try {
    await files.deleteEntry(uri);
    return true;
  } catch (error) {
    if (hasFailureCode(error, 'accessDenied')) return false;
    throw error;
  }
}

/**
 * Deletes each file of `source` right after finding its digest in `copy`, and
 * each directory once it is empty. A recursive deletion would also take a file
 * that was added or changed while the others were hashed. Paths are not
 * compared, because a copy's names can differ.
 */
export async function deleteCopiedEntries(
  files: FileService,
  source: FileSystemItem,
  copy: FileSystemItem
): Promise<DeletionExtent> {
  const unmatchedCounts = await countDigests(files, copy);

  async function matchCopiedFile(uri: string) {
    const digest = await files.calculateSha256(uri);
    const count = unmatchedCounts.get(digest) ?? 0;
    unmatchedCounts.set(digest, count - 1);
    return count > 0;
  }

  const entries = await listEntries(files, source);
  let deletedCount = 0;
  for (const entry of entries) {
    const isRedundant = entry.isDirectory
      ? await isEntryEmpty(files, entry)
      : await matchCopiedFile(entry.uri);
    if (isRedundant && (await deleteIfPermitted(files, entry.uri)))
      deletedCount += 1;
  }
  if (deletedCount === entries.length) return 'complete';
  return deletedCount > 0 ? 'partial' : 'none';
}
