import { fileAccess } from '../../../modules/tiledrop-system/fileAccess';
import { ServiceError } from '../../services/serviceError';
import { decodePath, normalizeFileUri } from './storageUris';

// A bookmark URI is `bookmark://<bookmark>/<name>/<path below the bookmark>`,
// all encoded. It carries the iOS grant, so storing the URI keeps the access.
const BOOKMARK_SCHEME = 'bookmark://';

const fileUrisByOpenBookmark = new Map<string, string>();

function parseBookmarkUri(uri: string) {
  const [bookmark = '', name = '', ...pathSegments] = decodePath(
    uri.slice(BOOKMARK_SCHEME.length)
  );
  return { bookmark, name, pathSegments };
}

function joinPath(rootUri: string, pathSegments: string[]): string {
  return [rootUri, ...pathSegments.map(encodeURIComponent)].join('/');
}

export function isBookmarkUri(uri: string): boolean {
  return uri.startsWith(BOOKMARK_SCHEME);
}

export function createBookmarkUri(bookmark: string, fileUri: string): string {
  return joinPath(
    BOOKMARK_SCHEME + encodeURIComponent(bookmark),
    decodePath(fileUri).slice(-1)
  );
}

/** Returns the `file://` URI, or null while the bookmark is not open. */
export function getOpenFileUri(uri: string): string | null {
  const { bookmark, pathSegments } = parseBookmarkUri(uri);
  const rootUri = fileUrisByOpenBookmark.get(bookmark);
  return rootUri ? joinPath(rootUri, pathSegments) : null;
}

/** Opens the security scope and returns the entry's current `file://` URI. */
export async function openBookmark(uri: string): Promise<string> {
  const { bookmark, name, pathSegments } = parseBookmarkUri(uri);
  const resolvedUri = await fileAccess.openBookmark(bookmark);
  // A bookmark follows its entry into Recently Deleted.
  if (!resolvedUri || resolvedUri.includes('/.Trash/')) {
    await closeBookmark(uri);
    throw new ServiceError(
      'accessDenied',
      `bookmark of "${name}" no longer grants access`
    );
  }
  const rootUri = normalizeFileUri(resolvedUri);
  fileUrisByOpenBookmark.set(bookmark, rootUri);
  return joinPath(rootUri, pathSegments);
}

export async function closeBookmark(uri: string): Promise<void> {
  const { bookmark } = parseBookmarkUri(uri);
  fileUrisByOpenBookmark.delete(bookmark);
  await fileAccess.closeBookmark(bookmark);
}

// The Files app shows the roots of its built-in locations under other names.
const LOCATION_NAMES = new Map([
  ['com~apple~CloudDocs', 'iCloud Drive'],
  ['File Provider Storage', 'Files'],
]);

export function getBookmarkDisplayPath(uri: string): string[] {
  const { name, pathSegments } = parseBookmarkUri(uri);
  return [LOCATION_NAMES.get(name) ?? name, ...pathSegments];
}
