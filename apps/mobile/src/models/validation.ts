import { z } from 'zod';

// A schema's messages are keys of i18n/en/validation.json.

export const MAX_NAME_LENGTH = 40;

/** Counts code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('').trim();
}

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'nameRequired')
  .refine((name) => countCharacters(name) <= MAX_NAME_LENGTH, 'nameTooLong');
