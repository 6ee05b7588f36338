import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type {
  DirectoryEntry,
  FileService,
  StorageArea,
} from '@tiledrop/mobile/src/services/fileService';
import { ServiceError } from '@tiledrop/mobile/src/services/serviceError';

import type { FakeContext } from '../fakeContext';
import { type DiskEntry, getBaseName, getParentPath } from './fakeDisk';
import { createFileControls } from './fileControls';
import { createFileHandles } from './fileHandles';
import { assertStorageName, toProviderName } from './fileNames';
import {
  findAccessibleEntry,
  formatUri,
  getEntry,
  hasAccess,
  isAppStoragePath,
  parseUri,
  readFile,
} from './fileUris';

export type FakeFileService = ReturnType<typeof createFakeFileService>;

function joinStoragePath(area: StorageArea, pathSegments: readonly string[]) {
  pathSegments.forEach(assertStorageName);
  return [area, ...pathSegments].join('/');
}

function toDirectoryEntry(
  { path, isDirectory }: DiskEntry,
  parentUri: string
): DirectoryEntry {
  const { treePath } = parseUri(parentUri);
  return {
    uri: formatUri({ path, treePath }),
    name: getBaseName(path),
    isDirectory,
  };
}

function assertWritable(entry: DiskEntry) {
  if (entry.isReadOnly) {
    throw new ServiceError('accessDenied', `${entry.path} is read-only`);
  }
}

export function createFakeFileService(context: FakeContext) {
  const { disk, process } = context;
  const { createReader, createWriter, ...handleControls } =
    createFileHandles(context);

  async function runOperation<Result>(
    name: keyof FileService,
    operation: () => Result
  ): Promise<Result> {
    await process.beginOperation(`files.${name}`);
    const result = operation();
    await disk.flush();
    return result;
  }

  function createChild(parentUri: string, name: string, isDirectory: boolean) {
    const { path } = getEntry(disk, parentUri, 'directory');
    if (isAppStoragePath(path)) assertStorageName(name);
    const actualName = isAppStoragePath(path) ? name : toProviderName(name);
    return toDirectoryEntry(
      disk.ensureEntry(`${path}/${actualName}`, isDirectory),
      parentUri
    );
  }

  function deleteIfPresent(uri: string) {
    const entry = findAccessibleEntry(disk, uri);
    if (!entry) return;
    assertWritable(entry);
    disk.deleteEntry(entry);
  }

  function persistGrant(uri: string): boolean {
    const { path, treePath } = parseUri(uri);
    const entry = disk.findEntry(treePath ?? path);
    if (entry?.grant === 'persistable')
      disk.saveEntry(entry, { grant: 'persisted' });
    return entry?.grant === 'persisted';
  }

  function releaseGrant(uri: string) {
    const entry = disk.findEntry(parseUri(uri).path);
    if (entry?.grant !== 'persisted') return;
    // The picker's own grant lasts as long as the process that received it.
    const grant = inheritedGrantPaths.has(entry.path) ? 'none' : 'persistable';
    disk.saveEntry(entry, { grant });
  }

  function findParentUri(fileUri: string, directoryUris: readonly string[]) {
    const { path } = parseUri(fileUri);
    if (disk.findEntry(path)?.isReadOnly) return null;
    const ancestor = directoryUris
      .filter((uri) => hasAccess(disk, uri))
      .map(parseUri)
      .find((directory) => path.startsWith(`${directory.path}/`));
    return ancestor
      ? formatUri({ ...ancestor, path: getParentPath(path) })
      : null;
  }

  const inheritedGrantPaths = new Set(
    disk
      .listDescendants('shared')
      .filter(({ grant }) => grant === 'persisted')
      .map(({ path }) => path)
  );

  const service: FileService = {
    getStorageUri: (area, pathSegments) =>
      formatUri({ path: joinStoragePath(area, pathSegments) }),
    createStorageDirectory: (area, pathSegments) =>
      runOperation('createStorageDirectory', () =>
        formatUri(disk.ensureDirectory(joinStoragePath(area, pathSegments)))
      ),
    getDisplayUri: (uri) => (hasAccess(disk, uri) ? uri : null),
    getFileSize: (uri) =>
      runOperation(
        'getFileSize',
        () => findAccessibleEntry(disk, uri)?.sizeBytes ?? null
      ),
    listDirectory: (uri) =>
      runOperation('listDirectory', () =>
        disk
          .listChildren(getEntry(disk, uri, 'directory').path)
          .map((entry) => toDirectoryEntry(entry, uri))
      ),
    createFile: (directoryUri, name) =>
      runOperation('createFile', () => createChild(directoryUri, name, false)),
    createDirectory: (parentUri, name) =>
      runOperation('createDirectory', () => createChild(parentUri, name, true)),
    openReader: (uri) =>
      runOperation('openReader', () =>
        createReader(getEntry(disk, uri, 'file'))
      ),
    openWriter: (uri) =>
      runOperation('openWriter', () => {
        const entry = getEntry(disk, uri, 'file');
        assertWritable(entry);
        return createWriter(entry);
      }),
    calculateSha256: (uri) =>
      runOperation('calculateSha256', () =>
        bytesToHex(sha256(readFile(disk, uri)))
      ),
    deleteEntry: (uri) =>
      runOperation('deleteEntry', () => deleteIfPresent(uri)),
    discardTemporaryCopy: (uri) =>
      runOperation('discardTemporaryCopy', () => {
        if (parseUri(uri).path.startsWith('cache/')) deleteIfPresent(uri);
      }),
    hasDirectoryAccess: (uri) =>
      runOperation(
        'hasDirectoryAccess',
        () =>
          hasAccess(disk, uri) &&
          findAccessibleEntry(disk, uri)?.isDirectory === true
      ),
    persistFileAccess: (uri) =>
      runOperation('persistFileAccess', () => persistGrant(uri)),
    releaseFileAccess: (uri) =>
      runOperation('releaseFileAccess', () => releaseGrant(uri)),
    findParentDirectory: (fileUri, directoryUris) =>
      runOperation('findParentDirectory', () =>
        findParentUri(fileUri, directoryUris)
      ),
    getDisplayPath: (uri) => parseUri(uri).path.split('/').slice(1),
  };

  return { ...service, ...handleControls, ...createFileControls(context) };
}
