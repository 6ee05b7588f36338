import mime from 'mime';

import type { FakeDisk } from '../../fakes/files/fakeDisk';
import { findAccessibleEntry, hasAccess } from '../../fakes/files/fileUris';
import { createBlob } from './browserFiles';

// A file's last chunk changes with every write, so it identifies the contents.
const objectUrlsByLastChunk = new WeakMap<Uint8Array, string>();

export function getObjectUrl(disk: FakeDisk, uri: string): string | null {
  const entry = hasAccess(disk, uri) ? findAccessibleEntry(disk, uri) : null;
  const lastChunk = entry?.chunks.at(-1);
  if (!entry || !lastChunk) return null;

  const objectUrl =
    objectUrlsByLastChunk.get(lastChunk) ??
    URL.createObjectURL(
      createBlob(disk.readBytes(entry), mime.getType(entry.path) ?? '')
    );
  objectUrlsByLastChunk.set(lastChunk, objectUrl);
  return objectUrl;
}
