/**
 * `original` is the user's own file, which a move may delete. `temporaryCopy`
 * came from the photo picker, the clipboard or another app, and can vanish.
 * `shelf` is the app's private copy behind a shelf item.
 */
type ItemOrigin = 'original' | 'temporaryCopy' | 'shelf';

export interface FileItem {
  kind: 'file';
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  origin: ItemOrigin;
  shelfItemId?: string;
}

export interface DirectoryItem {
  kind: 'directory';
  uri: string;
  name: string;
}

export interface TextItem {
  kind: 'text';
  text: string;
  shelfItemId?: string;
}

export interface UrlItem {
  kind: 'url';
  url: string;
  shelfItemId?: string;
}

export type InputItem = FileItem | DirectoryItem | TextItem | UrlItem;

/** Removes the direction marks and zero-width spaces that apps put around links. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(
    /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g,
    ''
  );
}

// A final dot belongs to a path, as in `/wiki/Apple_Inc.`, but not to a host.
const TRAILING_PUNCTUATION_PATTERN =
  /[,;:"'>»”’`，、]\.?$|[)\]]\.$|。|\/\/[^/]+\.$/;

/** Returns whether `url` was selected together with its sentence's punctuation. */
function hasTrailingPunctuation(url: string): boolean {
  const hasUnopenedBracket = (opener: string, closer: string) =>
    url.endsWith(closer) && url.split(closer).length > url.split(opener).length;
  return (
    TRAILING_PUNCTUATION_PATTERN.test(url) ||
    hasUnopenedBracket('(', ')') ||
    hasUnopenedBracket('[', ']')
  );
}

/** Returns a URL item if `text` is exactly one web address, else a text item. */
export function createTextItem(text: string): TextItem | UrlItem {
  const trimmedText = removeInvisibleMarks(text).trim();
  return /^https?:\/\/\S+$/i.test(trimmedText) &&
    !hasTrailingPunctuation(trimmedText)
    ? { kind: 'url', url: trimmedText }
    : { kind: 'text', text };
}
