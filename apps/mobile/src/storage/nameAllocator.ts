import pLimit from 'p-limit';

import {
  getNameKey,
  numberFileName,
  sanitizeFileName,
} from '../models/fileName';
import type { DirectoryEntry, FileService } from '../services/fileService';

interface DirectoryIndex {
  entries: Map<string, DirectoryEntry>;
  /** Spares a drop of many equal names from counting up from 1 each time. */
  lastCopyNumbers: Map<string, number>;
}

export interface EntryRequest {
  directoryUri: string;
  name: string;
  /** Null requests a directory. */
  mimeType: string | null;
  /** Receives the reserved name before the entry exists. */
  beforeCreate?: (name: string) => Promise<void>;
}

/** Creates entries under free names, listing each directory only once. */
export function createNameAllocator(files: FileService) {
  // Choosing and creating under one lock keeps parallel tasks off one name.
  const serialize = pLimit(1);
  const indexes = new Map<string, DirectoryIndex>();

  async function getIndex(directoryUri: string): Promise<DirectoryIndex> {
    let index = indexes.get(directoryUri);
    if (!index) {
      const entries = await files.listDirectory(directoryUri);
      index = {
        entries: new Map(
          entries.map((entry) => [getNameKey(entry.name), entry])
        ),
        lastCopyNumbers: new Map(),
      };
      indexes.set(directoryUri, index);
    }
    return index;
  }

  function findFreeName(index: DirectoryIndex, name: string): string {
    let copyNumber = index.lastCopyNumbers.get(name) ?? 1;
    while (index.entries.has(getNameKey(numberFileName(name, copyNumber)))) {
      copyNumber += 1;
    }
    index.lastCopyNumbers.set(name, copyNumber);
    return numberFileName(name, copyNumber);
  }

  async function createUniqueEntry(
    request: EntryRequest
  ): Promise<DirectoryEntry> {
    const { directoryUri, mimeType } = request;
    const index = await getIndex(directoryUri);
    const name = findFreeName(index, sanitizeFileName(request.name));
    await request.beforeCreate?.(name);
    const entry =
      mimeType === null
        ? await files.createDirectory(directoryUri, name)
        : await files.createFile(directoryUri, name, mimeType);
    index.entries.set(getNameKey(name), entry);
    index.entries.set(getNameKey(entry.name), entry);

    // If another app took the name after the listing, this is that app's entry.
    return (await isEntryEmpty(files, entry))
      ? entry
      : createUniqueEntry(request);
  }

  async function ensureSubdirectory(parentUri: string, name: string) {
    const { entries } = await getIndex(parentUri);
    for (let copyNumber = 1; ; copyNumber += 1) {
      const candidate = numberFileName(sanitizeFileName(name), copyNumber);
      const key = getNameKey(candidate);
      const entry =
        entries.get(key) ?? (await files.createDirectory(parentUri, candidate));
      entries.set(key, entry);
      if (entry.isDirectory) return entry.uri;
    }
  }

  return {
    createUniqueEntry: (request: EntryRequest) =>
      serialize(() => createUniqueEntry(request)),

    /** Returns the URI of a nested subdirectory, creating the missing levels. */
    ensureSubdirectories: (rootUri: string, names: readonly string[]) =>
      serialize(async () => {
        let uri = rootUri;
        for (const name of names) uri = await ensureSubdirectory(uri, name);
        return uri;
      }),

    /** Makes the next batch see what changed outside the app. */
    clearListings: () => indexes.clear(),
  };
}

export type NameAllocator = ReturnType<typeof createNameAllocator>;

export async function isEntryEmpty(
  files: FileService,
  entry: DirectoryEntry
): Promise<boolean> {
  return entry.isDirectory
    ? (await files.listDirectory(entry.uri)).length === 0
    : !(await files.getFileSize(entry.uri));
}
