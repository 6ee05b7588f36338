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
