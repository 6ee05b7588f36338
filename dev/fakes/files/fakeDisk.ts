import { concatBytes } from '@noble/hashes/utils.js';
import { ServiceError } from '@tiledrop/mobile/src/services/serviceError';

/** `shared` is the user's storage; `foreign` belongs to other apps. */
const VOLUMES = ['documents', 'cache', 'shared', 'foreign'] as const;

export type Volume = (typeof VOLUMES)[number];

export interface DiskEntry {
  /** Starts with a volume, as in `shared/Documents/a.pdf`. */
  path: string;
  isDirectory: boolean;
  chunks: Uint8Array[];
  sizeBytes: number;
  isReadOnly: boolean;
  /** Only a `persisted` grant survives a restart. */
  grant: 'none' | 'temporary' | 'persistable' | 'persisted';
}

export interface DiskBackend {
  saveEntry(entry: DiskEntry): void;
  deleteEntry(path: string): void;
  /** Resolves when all earlier changes are durable. */
  flush(): Promise<void>;
}

export const getBaseName = (path: string) =>
  path.slice(path.lastIndexOf('/') + 1);

export const getParentPath = (path: string) =>
  path.split('/').slice(0, -1).join('/');

const toLookupKey = (path: string) => path.normalize('NFC').toLowerCase();

/** Stores files in memory. Paths ignore case and Unicode normalisation. */
export class FakeDisk {
  freeByteCount = Infinity;
  private readonly entriesByParent = new Map<string, Map<string, DiskEntry>>();
  private readonly backend: DiskBackend | undefined;

  /** Mounts `entries` as a new process finds them. */
  constructor(entries: readonly DiskEntry[] = [], backend?: DiskBackend) {
    for (const entry of entries) {
      const grant = entry.grant === 'persisted' ? 'persisted' : 'none';
      this.saveEntry({ ...entry, chunks: [...entry.chunks], grant });
    }
    VOLUMES.forEach((volume) => this.ensureDirectory(volume));
    this.backend = backend;
  }

  findEntry(path: string): DiskEntry | undefined {
    return this.getChildren(getParentPath(path)).get(toLookupKey(path));
  }

  listChildren(path: string): DiskEntry[] {
    return [...this.getChildren(path).values()];
  }

  /** Lists everything below `path`, by default on every volume. */
  listDescendants(path = ''): DiskEntry[] {
    return this.listChildren(path).flatMap((entry) =>
      entry.isDirectory ? [entry, ...this.listDescendants(entry.path)] : entry
    );
  }

  /** Returns the entry at `path`, after creating it if it is missing. */
  ensureEntry(path: string, isDirectory: boolean): DiskEntry {
    const existingEntry = this.findEntry(path);
    if (existingEntry) return existingEntry;
    if (path.includes('/')) this.ensureDirectory(getParentPath(path));
    const entry: DiskEntry = {
      path,
      isDirectory,
      chunks: [],
      sizeBytes: 0,
      isReadOnly: false,
      grant: 'none',
    };
    this.saveEntry(entry);
    return entry;
  }

  ensureDirectory(path: string): DiskEntry {
    return this.ensureEntry(path, true);
  }

  /** Applies `changes` to `entry` and passes it to the backend. */
  saveEntry(entry: DiskEntry, changes?: Partial<DiskEntry>): void {
    Object.assign(entry, changes);
    this.getChildren(getParentPath(entry.path)).set(
      toLookupKey(entry.path),
      entry
    );
    this.backend?.saveEntry(entry);
  }

  readBytes(entry: DiskEntry): Uint8Array {
    return concatBytes(...entry.chunks);
  }

  /** Appends a copy of `bytes`. On a full disk, the part that fits remains. */
  appendBytes(entry: DiskEntry, bytes: Uint8Array): void {
    const chunk = new Uint8Array(bytes.subarray(0, this.freeByteCount));
    entry.chunks.push(chunk);
    entry.sizeBytes += chunk.length;
    this.freeByteCount -= chunk.length;
    if (chunk.length < bytes.length) {
      throw new ServiceError('storageFull', `No space for ${entry.path}`);
    }
  }

  truncateFile(entry: DiskEntry): void {
    this.freeByteCount += entry.sizeBytes;
    entry.chunks = [];
    entry.sizeBytes = 0;
  }

  /** Creates a file with `bytes`. On a full disk, nothing remains. */
  createFile(path: string, bytes: Uint8Array): DiskEntry {
    if (bytes.length > this.freeByteCount) {
      throw new ServiceError('storageFull', `No space for ${path}`);
    }
    const entry = this.ensureEntry(path, false);
    this.truncateFile(entry);
    this.appendBytes(entry, bytes);
    this.saveEntry(entry);
    return entry;
  }

  deleteEntry(entry: DiskEntry): void {
    this.listChildren(entry.path).forEach((child) => this.deleteEntry(child));
    this.entriesByParent.delete(toLookupKey(entry.path));
    this.getChildren(getParentPath(entry.path)).delete(toLookupKey(entry.path));
    this.freeByteCount += entry.sizeBytes;
    this.backend?.deleteEntry(entry.path);
  }

  async flush(): Promise<void> {
    await this.backend?.flush();
  }

  private getChildren(path: string): Map<string, DiskEntry> {
    const key = toLookupKey(path);
    const children = this.entriesByParent.get(key) ?? new Map();
    this.entriesByParent.set(key, children);
    return children;
  }
}
