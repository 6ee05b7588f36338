import { ServiceError } from '@tiledrop/mobile/src/services/serviceError';
import {
  decode as decodeBase64,
  encodeURI as encodeBase64Url,
} from 'js-base64';

import type { DiskEntry, FakeDisk } from './fakeDisk';

const STORAGE_PREFIX = 'app-storage://';
const PROVIDER_PREFIX = 'content://dev.tiledrop.documents';
const PROVIDER_URI_PATTERN =
  /^content:\/\/dev\.tiledrop\.documents(?:\/tree\/([\w-]+))?\/document\/([\w-]+)$/;

interface FileLocation {
  path: string;
  /** The granted directory through which `path` is reached, if any. */
  treePath?: string;
}

export const isAppStoragePath = (path: string) =>
  /^(documents|cache)(\/|$)/.test(path);

/** Gives one file different URIs with and without a tree, as Android does. */
export function formatUri({ path, treePath }: FileLocation): string {
  if (isAppStoragePath(path)) {
    return STORAGE_PREFIX + path.split('/').map(encodeURIComponent).join('/');
  }
  const tree = treePath ? `/tree/${encodeBase64Url(treePath)}` : '';
  return `${PROVIDER_PREFIX}${tree}/document/${encodeBase64Url(path)}`;
}

export function parseUri(uri: string): FileLocation {
  if (uri.startsWith(STORAGE_PREFIX)) {
    return { path: decodeURIComponent(uri.slice(STORAGE_PREFIX.length)) };
  }
  const [, treeId, documentId] = PROVIDER_URI_PATTERN.exec(uri) ?? [];
  // No grant covers the URI of an unknown provider.
  if (!documentId) return { path: 'foreign/unknown', treePath: 'foreign' };
  return {
    path: decodeBase64(documentId),
    treePath: treeId && decodeBase64(treeId),
  };
}

export function hasAccess(disk: FakeDisk, uri: string): boolean {
  const { path, treePath } = parseUri(uri);
  if (isAppStoragePath(path)) return true;
  const grantedEntry = disk.findEntry(treePath ?? path);
  // A deleted tree takes its grant along; a deleted file is merely missing.
  return grantedEntry ? grantedEntry.grant !== 'none' : !treePath;
}

/** Returns the entry behind `uri` if it exists. Throws without a grant. */
export function findAccessibleEntry(
  disk: FakeDisk,
  uri: string
): DiskEntry | undefined {
  if (!hasAccess(disk, uri)) {
    throw new ServiceError('accessDenied', `No grant covers ${uri}`);
  }
  return disk.findEntry(parseUri(uri).path);
}

export function getEntry(
  disk: FakeDisk,
  uri: string,
  kind: 'file' | 'directory'
): DiskEntry {
  const entry = findAccessibleEntry(disk, uri);
  if (entry?.isDirectory !== (kind === 'directory')) {
    throw new ServiceError('fileNotFound', `No ${kind} exists at ${uri}`);
  }
  return entry;
}

export function readFile(disk: FakeDisk, uri: string): Uint8Array {
  return disk.readBytes(getEntry(disk, uri, 'file'));
}
