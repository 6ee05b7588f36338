const MAX_NAME_BYTES = 255;
const FALLBACK_NAME = 'file';
const EXTENSION_PATTERN = /(\.tar)?\.[a-z0-9]{1,16}$/i;
// Android's shared storage follows the FAT rules. Unpaired surrogates (Cs)
// cannot be encoded in a URI.
const FORBIDDEN_CHARACTERS = /["*/:<>?\\|\p{Cc}\p{Cs}]/gu;
const FORBIDDEN_REMOTE_CHARACTERS = /[/\\\p{Cc}\p{Cs}]/gu;

const textEncoder = new TextEncoder();

function countBytes(text: string): number {
  return textEncoder.encode(text).length;
}

/** Splits `name` before its extension, which includes the dot or is empty. */
export function splitFileName(name: string) {
  const index = name.search(EXTENSION_PATTERN);
  return index > 0
    ? { stem: name.slice(0, index), extension: name.slice(index) }
    : { stem: name, extension: '' };
}

/** Joins the parts, dropping whole characters from `stem` to fit 255 bytes. */
export function joinFileName(stem: string, suffix: string): string {
  if (countBytes(stem + suffix) <= MAX_NAME_BYTES) return stem + suffix;

  let remainingByteCount = MAX_NAME_BYTES - countBytes(suffix);
  let shortStem = '';
  for (const character of stem) {
    remainingByteCount -= countBytes(character);
    if (remainingByteCount < 0) break;
    shortStem += character;
  }
  return shortStem + suffix;
}

function replaceCharacters(name: string, pattern: RegExp): string {
  const safeName = name.trim().replace(pattern, '_');
  if (/^\.*$/.test(safeName)) return FALLBACK_NAME;
  const { stem, extension } = splitFileName(safeName);
  return joinFileName(stem, extension);
}

/** Returns `name` as one path segment that any device storage accepts. */
export function sanitizeFileName(name: string): string {
  return replaceCharacters(name, FORBIDDEN_CHARACTERS);
}

/** Returns `name` as one path segment of an object key or an SFTP path. */
export function sanitizeRemoteName(name: string): string {
  return replaceCharacters(name, FORBIDDEN_REMOTE_CHARACTERS);
}

/** Returns `name` for copy number 1, and `name (2)` and so on after that. */
export function numberFileName(name: string, copyNumber: number): string {
  if (copyNumber === 1) return name;
  const { stem, extension } = splitFileName(name);
  return joinFileName(stem, ` (${copyNumber})${extension}`);
}

/** Returns the same key for all names that some file system treats as equal. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}
