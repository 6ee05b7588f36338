import { z } from 'zod';

/**
 * `original` is the user's own file, which a move may delete. `temporaryCopy`
 * came from the photo picker, the clipboard or another app, and can vanish.
 * `shelf` is the app's private copy behind a shelf item.
 */
const itemOriginSchema = z.enum(['original', 'temporaryCopy', 'shelf']);

const shelfItemId = z.string().optional();

const fileItemSchema = z.object({
  kind: z.literal('file'),
  uri: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number().int().nonnegative(),
  origin: itemOriginSchema,
  shelfItemId,
});

const directoryItemSchema = z.object({
  kind: z.literal('directory'),
  uri: z.string(),
  name: z.string(),
});

const textItemSchema = z.object({
  kind: z.literal('text'),
  text: z.string(),
  shelfItemId,
});

const urlItemSchema = z.object({
  kind: z.literal('url'),
  url: z.string(),
  shelfItemId,
});

export const inputItemSchema = z.discriminatedUnion('kind', [
  fileItemSchema,
  directoryItemSchema,
  textItemSchema,
  urlItemSchema,
]);

export type FileItem = z.infer<typeof fileItemSchema>;
export type DirectoryItem = z.infer<typeof directoryItemSchema>;
export type TextItem = z.infer<typeof textItemSchema>;
export type UrlItem = z.infer<typeof urlItemSchema>;
export type InputItem = z.infer<typeof inputItemSchema>;

/** Removes the direction marks and zero-width spaces that apps put around links. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(
    /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g,
    ''
  );
}

/** Returns a URL item if `text` is exactly one web address, else a text item. */
export function createTextItem(text: string): TextItem | UrlItem {
  const trimmedText = removeInvisibleMarks(text).trim();
  return /^https?:\/\/\S+$/i.test(trimmedText)
    ? { kind: 'url', url: trimmedText }
    : { kind: 'text', text };
}
