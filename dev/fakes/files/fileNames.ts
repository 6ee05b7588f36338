import { strToU8 } from 'fflate';

const MAX_NAME_BYTE_COUNT = 255;
const RESERVED_NAMES = ['', '.', '..'];

const isTooLong = (name: string) => strToU8(name).length > MAX_NAME_BYTE_COUNT;

/** Throws for a name that the file system of app storage refuses. */
export function assertStorageName(name: string): void {
  if (RESERVED_NAMES.includes(name) || /[/\0]/.test(name) || isTooLong(name)) {
    throw new Error(`Invalid file name ${JSON.stringify(name)}`);
  }
}

/** Rewrites a name silently, as Android's storage provider does. */
export function toProviderName(name: string): string {
  if (RESERVED_NAMES.includes(name)) return '(invalid)';
  const characters = [...name.replace(/["*/:<>?\\|\p{Cc}]/gu, '_')];
  while (isTooLong(characters.join(''))) {
    characters.splice(Math.floor(characters.length / 2), 1);
  }
  return characters.join('');
}
