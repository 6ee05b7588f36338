import type { FileItem, InputItem, TextItem, UrlItem } from './inputItem';

export type ShelfContent = FileItem | TextItem | UrlItem;

export interface ShelfItem {
  id: string;
  gridId: string;
  name: string;
  addedAt: number;
  /** The item as a tile takes it. */
  content: ShelfContent;
}

export interface ShelfSummary {
  itemCount: number;
  fileCount: number;
  totalBytes: number;
}

export const EMPTY_SHELF_SUMMARY: ShelfSummary = {
  itemCount: 0,
  fileCount: 0,
  totalBytes: 0,
};

export function isShelfContent(item: InputItem): item is ShelfContent {
  return item.kind !== 'directory';
}

export function getShelfItemId(item: InputItem): string | undefined {
  return isShelfContent(item) ? item.shelfItemId : undefined;
}
