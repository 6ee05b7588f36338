import { decodePath } from './storageUris';

// An Android directory is `content://<authority>/tree/<id>/document/<id>`. If
// the ID does not spell out the path, a fragment carries the display names.
const DOCUMENT_PATTERN =
  /^(content:\/\/[^/]+(?:\/tree\/[^/]+)?)\/document\/([^/#]+)/;
const EXTERNAL_STORAGE_URI = 'content://com.android.externalstorage.documents/';

export const DIRECTORY_MIME_TYPE = 'vnd.android.document/directory';

export interface StoragePath {
  volume: string;
  pathSegments: string[];
}

export function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}

export function removeDisplayPath(uri: string): string {
  return uri.replace(/#.*/, '');
}

/** Returns the URI of the root document of a picked tree. */
export function createRootDocumentUri(treeUri: string): string {
  return treeUri.replace(/\/tree\/([^/]+)\/?$/, '/tree/$1/document/$1');
}

/** Returns the URI of `documentId` under the same grant as `documentUri`. */
export function replaceDocumentId(
  documentUri: string,
  documentId: string
): string {
  const [, treeUri] = DOCUMENT_PATTERN.exec(documentUri) ?? [];
  if (!treeUri) {
    throw new Error(`documentUri "${documentUri}" has no document ID`);
  }
  return `${treeUri}/document/${encodeURIComponent(documentId)}`;
}

/** Parses an external storage ID, such as `primary:Documents/Receipts`. */
export function parseStoragePath(uri: string): StoragePath | null {
  const [, , encodedId] = DOCUMENT_PATTERN.exec(uri) ?? [];
  if (!encodedId || !uri.startsWith(EXTERNAL_STORAGE_URI)) {
    return null;
  }
  const documentId = decodeURIComponent(encodedId);
  const colonIndex = documentId.indexOf(':');
  return {
    volume: documentId.slice(0, colonIndex),
    pathSegments: documentId
      .slice(colonIndex + 1)
      .split('/')
      .filter(Boolean),
  };
}

export function addDisplayPath(
  documentUri: string,
  displayPath: string[]
): string {
  return parseStoragePath(documentUri)?.pathSegments.length
    ? documentUri
    : `${documentUri}#${displayPath.map(encodeURIComponent).join('/')}`;
}

export function getDocumentDisplayPath(uri: string): string[] {
  const [, fragment] = uri.split('#');
  return fragment
    ? decodePath(fragment)
    : (parseStoragePath(uri)?.pathSegments ?? []);
}
