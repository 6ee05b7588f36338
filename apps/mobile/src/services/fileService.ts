export type StorageArea = 'documents' | 'cache';

export interface DirectoryEntry {
  uri: string;
  name: string;
  isDirectory: boolean;
}

export interface FileReader {
  /** Returns up to `maxByteCount` bytes, and none at the end of the file. */
  readChunk(maxByteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  writeChunk(bytes: Uint8Array): Promise<void>;
  /** Flushes a file outside the cache to storage, so its source can go. */
  close(): Promise<void>;
}

/**
 * Accesses files by opaque URIs, which every other service also takes and
 * returns. Callers store URIs but never parse them: a URI in app storage or
 * under a persisted grant stays valid after a restart and after iOS moves the
 * app container. Rejects with `ServiceError` codes `accessDenied`,
 * `fileNotFound` and `storageFull`.
 */
export interface FileService {
  /** Returns the URI of unencoded `pathSegments` in app storage, without I/O. */
  getStorageUri(area: StorageArea, pathSegments: readonly string[]): string;
  /** Creates a directory in app storage and its parents, if missing. */
  createStorageDirectory(
    area: StorageArea,
    pathSegments: readonly string[]
  ): Promise<string>;
  /** Returns a URI that an image view can load, or null. Never store it. */
  getDisplayUri(uri: string): string | null;

  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Takes time proportional to the entry count: call it once per batch. */
  listDirectory(directoryUri: string): Promise<DirectoryEntry[]>;
  /**
   * Creates an empty file. If `name` is taken, the provider may return the
   * existing file or choose another name, so callers reserve a free name first.
   */
  createFile(
    directoryUri: string,
    name: string,
    mimeType: string
  ): Promise<DirectoryEntry>;
  /** Creates a subdirectory. A taken `name` behaves as in `createFile`. */
  createDirectory(parentUri: string, name: string): Promise<DirectoryEntry>;
  openReader(uri: string): Promise<FileReader>;
  /** Opens an existing file for writing and truncates it. */
  openWriter(uri: string): Promise<FileWriter>;
  calculateSha256(uri: string): Promise<string>;
  /** Deletes a file, or a directory with its contents. Ignores a missing one. */
  deleteEntry(uri: string): Promise<void>;
  /**
   * Deletes the file behind a `temporaryCopy` item if it lies in this app's
   * cache or app group. Leaves a file of another app alone.
   */
  discardTemporaryCopy(uri: string): Promise<void>;

  hasDirectoryAccess(directoryUri: string): Promise<boolean>;
  /** Keeps an original readable after a restart. Returns false if it cannot. */
  persistFileAccess(uri: string): Promise<boolean>;
  /** Gives back a persisted file grant, because Android limits their number. */
  releaseFileAccess(uri: string): Promise<void>;
  /**
   * Returns the writable directory that directly contains the file, if it is
   * one of `grantedDirectoryUris` or lies below one.
   */
  findParentDirectory(
    fileUri: string,
    grantedDirectoryUris: readonly string[]
  ): Promise<string | null>;
  /** Returns names to show for a directory, as in `['Documents', 'Receipts']`. */
  getDisplayPath(directoryUri: string): string[];
}
