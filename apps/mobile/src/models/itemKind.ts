import type { DirectoryItem, FileItem, InputItem } from './inputItem';
import { truncateText } from './validation';

/** Classifies items for actions. `file` is any file that is not an image. */
export const ITEM_KINDS = [
  'image',
  'file',
  'directory',
  'text',
  'url',
] as const;
const MAX_ITEM_NAME_LENGTH = 120;

export type ItemKind = (typeof ITEM_KINDS)[number];
export type FileSystemItem = FileItem | DirectoryItem;

export function getItemKind(item: InputItem): ItemKind {
  return item.kind === 'file' && item.mimeType.startsWith('image/')
    ? 'image'
    : item.kind;
}

export function isFileSystemItem(item: InputItem): item is FileSystemItem {
  return item.kind === 'file' || item.kind === 'directory';
}

export function getItemText(item: InputItem): string | null {
  if (isFileSystemItem(item)) return null;
  return item.kind === 'url' ? item.url : item.text;
}

/** Returns a value that two items share only if they are the same item. */
export function getItemKey(item: InputItem): string {
  return isFileSystemItem(item) ? item.uri : (getItemText(item) ?? '');
}

/** Returns a file's name, or the start of a text or URL on one line. */
export function getItemName(item: InputItem): string {
  if (isFileSystemItem(item)) return item.name;
  const text = getItemText(item) ?? '';
  const start = text.trimStart().slice(0, 4 * MAX_ITEM_NAME_LENGTH);
  return truncateText(start.replace(/\s+/g, ' '), MAX_ITEM_NAME_LENGTH);
}

export function sumItemBytes(items: readonly InputItem[]): number {
  return items.reduce(
    (total, item) => total + (item.kind === 'file' ? item.sizeBytes : 0),
    0
  );
}
