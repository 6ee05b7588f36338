import type { Subscribe } from './events';

// Launchers show four, and Android throws past a limit that varies by device.
export const MAX_LAUNCHER_SHORTCUT_COUNT = 4;

export interface LauncherShortcut {
  kind: 'shelf' | 'grid' | 'tile';
  title: string;
  deepLink: string;
}

/**
 * Carries the links `tiledrop://grid`, `tiledrop://grid/<id>`,
 * `tiledrop://tile/<id>`, `tiledrop://shelf` and `tiledrop://tasks`.
 */
export interface EntryPointService {
  /**
   * Delivers links from other apps, launcher shortcuts, notifications, the
   * Quick Settings tile and the overlay bubble, also one that arrived before
   * the first listener, once.
   */
  onDeepLink: Subscribe<string>;
  /** Replaces the launcher shortcuts. Launchers show the first four. */
  setLauncherShortcuts(shortcuts: readonly LauncherShortcut[]): Promise<void>;
}
