import type {
  DirectoryItem,
  FileItem,
} from '@tiledrop/mobile/src/models/inputItem';
import { strFromU8, strToU8 } from 'fflate';
import mime from 'mime';

import type { FakeContext } from '../fakeContext';
import { type DiskEntry, getBaseName, type Volume } from './fakeDisk';
import { toProviderName } from './fileNames';
import { formatUri, parseUri } from './fileUris';

export interface FileDescription {
  /** The display name, which may hold characters that the disk forbids. */
  name: string;
  /** Defaults to a text that differs for each file. */
  content?: string | Uint8Array;
  /** Defaults to the type of the name's extension. */
  mimeType?: string;
}

interface OriginalFileDescription extends FileDescription {
  /** A path in the user's storage. Defaults to `Download`. */
  directoryPath?: string;
  isReadOnly?: boolean;
}

/** Changes and inspects the disk as the user or the system, without grants. */
export function createFileControls({ disk, generateUuid }: FakeContext) {
  function getEntryUnchecked(uri: string): DiskEntry {
    const entry = disk.findEntry(parseUri(uri).path);
    if (!entry) throw new Error(`No entry exists at ${parseUri(uri).path}`);
    return entry;
  }

  function createFileItem(
    directoryPath: string,
    { name, content = `${name} ${generateUuid()}`, mimeType }: FileDescription,
    origin: FileItem['origin'],
    access?: Pick<DiskEntry, 'grant' | 'isReadOnly'>
  ): FileItem {
    let path = `${directoryPath}/${toProviderName(name)}`;
    for (let copyNumber = 2; disk.findEntry(path); copyNumber += 1) {
      path = `${directoryPath}/${toProviderName(`${copyNumber}-${name}`)}`;
    }
    const entry = disk.createFile(
      path,
      typeof content === 'string' ? strToU8(content) : content
    );
    if (access) disk.saveEntry(entry, access);
    return {
      kind: 'file',
      uri: formatUri({ path }),
      name,
      mimeType: mimeType || mime.getType(name) || 'application/octet-stream',
      sizeBytes: entry.sizeBytes,
      origin,
    };
  }

  const readBytes = (uri: string) => disk.readBytes(getEntryUnchecked(uri));

  return {
    /** Creates a path such as `Documents/Receipts` if missing, and grants it. */
    addDirectory(directoryPath: string): DirectoryItem {
      const path = `shared/${directoryPath}`;
      disk.saveEntry(disk.ensureDirectory(path), { grant: 'persisted' });
      return {
        kind: 'directory',
        uri: formatUri({ path, treePath: path }),
        name: getBaseName(path),
      };
    },
    /** Adds an original whose grant ends with a restart unless persisted. */
    addFile: ({
      directoryPath = 'Download',
      isReadOnly = false,
      ...file
    }: OriginalFileDescription) =>
      createFileItem(`shared/${directoryPath}`, file, 'original', {
        grant: 'persistable',
        isReadOnly,
      }),
    /** Adds a copy to the cache, as the photo picker and a share do. */
    addTemporaryCopy: (file: FileDescription) => ({
      ...createFileItem(
        'cache',
        { ...file, name: `${generateUuid()}-${file.name}` },
        'temporaryCopy'
      ),
      name: file.name,
    }),
    /** Adds another app's read-only file, whose grant cannot be persisted. */
    addForeignFile: (file: FileDescription) =>
      createFileItem('foreign', file, 'temporaryCopy', {
        grant: 'temporary',
        isReadOnly: true,
      }),

    revokeGrant: (uri: string) =>
      disk.saveEntry(getEntryUnchecked(uri), { grant: 'none' }),
    deleteExternally: (uri: string) => disk.deleteEntry(getEntryUnchecked(uri)),
    writeExternally: (uri: string, text: string) =>
      void disk.createFile(parseUri(uri).path, strToU8(text)),
    emptyCache: () =>
      disk.listChildren('cache').forEach((entry) => disk.deleteEntry(entry)),
    getFreeSpace: () => disk.freeByteCount,
    setFreeSpace(byteCount: number) {
      disk.freeByteCount = byteCount;
    },

    hasFile: (uri: string) => disk.findEntry(parseUri(uri).path) !== undefined,
    readBytes,
    readText: (uri: string) => strFromU8(readBytes(uri)),
    /** Returns the sorted names of a directory's files and subdirectories. */
    listNames: (directoryUri: string) =>
      disk
        .listChildren(parseUri(directoryUri).path)
        .map((entry) => getBaseName(entry.path))
        .sort(),
    /** Returns all files of a volume, with paths relative to it. */
    listFiles: (volume: Volume) =>
      disk
        .listDescendants(volume)
        .filter((entry) => !entry.isDirectory)
        .map(({ path, sizeBytes }) => ({
          uri: formatUri({ path }),
          path: path.slice(volume.length + 1),
          name: getBaseName(path),
          sizeBytes,
        })),
    /** Returns the directories in the user's storage, parents first. */
    listDirectories: () =>
      disk
        .listDescendants('shared')
        .filter((entry) => entry.isDirectory)
        .map(({ path, grant }) => ({
          uri: formatUri({ path, treePath: path }),
          path: path.slice('shared/'.length),
          isGranted: grant !== 'none',
        })),
    listPersistedGrants: () =>
      disk
        .listDescendants('shared')
        .filter((entry) => entry.grant === 'persisted')
        .map(({ path }) => path.slice('shared/'.length)),
  };
}
