import { createStore, del, set, values } from 'idb-keyval';

import { type DiskEntry, FakeDisk } from '../../fakes/files/fakeDisk';

const STANDARD_DIRECTORIES = [
  'Documents/Receipts',
  'Download',
  'Pictures/Screenshots',
];

/** Loads the disk from IndexedDB and writes every change back. */
export async function loadPersistentDisk(): Promise<FakeDisk> {
  const store = createStore('tiledrop-disk', 'entries');
  // IndexedDB commits in order, so the last write covers all earlier ones.
  let lastWrite = Promise.resolve();

  const disk = new FakeDisk(await values<DiskEntry>(store), {
    saveEntry(entry) {
      lastWrite = set(entry.path, entry, store);
    },
    deleteEntry(path) {
      lastWrite = del(path, store);
    },
    flush: () => lastWrite,
  });
  STANDARD_DIRECTORIES.forEach((path) =>
    disk.ensureDirectory(`shared/${path}`)
  );
  return disk;
}
