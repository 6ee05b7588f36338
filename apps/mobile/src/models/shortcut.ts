import type { KeyCombination } from './keyCombination';
import { getActionType, type Tile } from './tile';

export const DEFAULT_SHORTEN_SHORTCUT = 'Ctrl+Alt+Meta+S';

export type ShortcutConflict =
  | { type: 'needsKey' }
  | { type: 'needsModifier' }
  | { type: 'grid'; gridNumber: number }
  | { type: 'tile'; tile: Tile };

/** Returns the form in which a shortcut is stored and shown. */
export function formatShortcut(combination: KeyCombination): string {
  return [
    combination.ctrl && 'Ctrl',
    combination.alt && 'Alt',
    combination.shift && 'Shift',
    combination.meta && 'Meta',
    combination.key,
  ]
    .filter(Boolean)
    .join('+');
}

/** Returns the key names of `shortcut`, whose last key may be `+`. */
export function splitShortcut(shortcut: string): string[] {
  return shortcut.split(/\+(?!$)/);
}

/** Reverses `formatShortcut`. An empty `shortcut` gives an empty `key`. */
export function parseShortcut(shortcut: string): KeyCombination {
  const modifiers = splitShortcut(shortcut);
  return {
    key: modifiers.pop() ?? '',
    ctrl: modifiers.includes('Ctrl'),
    alt: modifiers.includes('Alt'),
    shift: modifiers.includes('Shift'),
    meta: modifiers.includes('Meta'),
  };
}

/** Returns n for Ctrl+1 to Ctrl+9, which select grid n, and otherwise null. */
export function parseGridShortcut(shortcut: string): number | null {
  const match = /^Ctrl\+([1-9])$/.exec(shortcut);
  return match ? Number(match[1]) : null;
}

export function getGridShortcut(position: number): string | null {
  return position < 9 ? `Ctrl+${position + 1}` : null;
}

/**
 * Returns whether `DEFAULT_SHORTEN_SHORTCUT` shortens without a tile. Once a
 * shorten tile exists, its own binding or lack of one applies.
 */
export function hasBuiltInShortenShortcut(tiles: readonly Tile[]): boolean {
  return tiles.every(
    (tile) =>
      getActionType(tile) !== 'shortenUrl' &&
      tile.shortcut !== DEFAULT_SHORTEN_SHORTCUT
  );
}

/** Returns what stands against binding `shortcut` to the tile `tileId`. */
export function findShortcutConflict(
  shortcut: string,
  tiles: readonly Tile[],
  tileId: string | null
): ShortcutConflict | null {
  if (/(^|\+)(Ctrl|Alt|Shift|Meta)$/.test(shortcut)) {
    return { type: 'needsKey' };
  }
  // Any other key would fire during typing or keyboard navigation.
  if (!/(Ctrl|Alt|Meta)\+.|^(Shift\+)?F\d+$/.test(shortcut)) {
    return { type: 'needsModifier' };
  }
  const gridNumber = parseGridShortcut(shortcut);
  if (gridNumber !== null) return { type: 'grid', gridNumber };

  const tile = tiles.find(
    (other) => other.shortcut === shortcut && other.id !== tileId
  );
  return tile ? { type: 'tile', tile } : null;
}
