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
  /** The URIs that are known to lead to other directories than this one. */
  distinctUris: Set<string>;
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
  const directoryUrisByCreatedName = new Map<string, Set<string>>();

  async function getIndex(directoryUri: string): Promise<DirectoryIndex> {
    let index = indexes.get(directoryUri);
    if (!index) {
      const entries = await files.listDirectory(directoryUri);
      index = {
        entries: new Map(
          entries.map((entry) => [getNameKey(entry.name), entry])
        ),
        lastCopyNumbers: new Map(),
        distinctUris: new Set(),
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

  /**
   * Returns whether `name` was created here through another URI. One directory
   * can have several, as when it was picked twice.
   */
  async function isTakenThroughAlias(directoryUri: string, name: string) {
    const key = getNameKey(name);
    const { distinctUris, entries } = await getIndex(directoryUri);
    const possibleAliases = [
      ...(directoryUrisByCreatedName.get(key) ?? []),
    ].filter((uri) => uri !== directoryUri && !distinctUris.has(uri));
    if (possibleAliases.length === 0) return false;

    const entry = (await files.listDirectory(directoryUri)).find(
      (candidate) => getNameKey(candidate.name) === key
    );
    if (entry) entries.set(key, entry);
    else possibleAliases.forEach((uri) => distinctUris.add(uri));
    return entry !== undefined;
  }

  async function createUniqueEntry(
    request: EntryRequest
  ): Promise<DirectoryEntry> {
    const { directoryUri, mimeType } = request;
    const index = await getIndex(directoryUri);
    const name = findFreeName(index, sanitizeFileName(request.name));
    if (await isTakenThroughAlias(directoryUri, name)) {
      return createUniqueEntry(request);
    }
    await request.beforeCreate?.(name);
    const entry =
      mimeType === null
        ? await files.createDirectory(directoryUri, name)
        : await files.createFile(directoryUri, name, mimeType);
    const key = getNameKey(name);
    const directoryUris = directoryUrisByCreatedName.get(key) ?? new Set();
    directoryUrisByCreatedName.set(key, directoryUris.add(directoryUri));
    index.entries.set(key, entry);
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
    clearListings: () =>
      serialize(() => {
        indexes.clear();
        directoryUrisByCreatedName.clear();
      }),
  };
}

export async function isEntryEmpty(
  files: FileService,
  entry: DirectoryEntry
): Promise<boolean> {
  return entry.isDirectory
    ? (await files.listDirectory(entry.uri)).length === 0
    : !(await files.getFileSize(entry.uri));
}
