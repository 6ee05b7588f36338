import type { Subscribe } from './events';

export interface OverlayBubble {
  itemCount: number;
  accessibilityLabel: string;
  /** The `tiledrop://` link that a tap delivers to `EntryPointService`. */
  deepLink: string;
}

/** Draws the shelf bubble over other apps, which only Android allows. */
export interface OverlayService {
  isSupported: boolean;
  hasPermission(): Promise<boolean>;
  /** Opens the system's permission screen and resolves when the user returns. */
  requestPermission(): Promise<boolean>;
  showBubble(bubble: OverlayBubble): Promise<void>;
  hideBubble(): Promise<void>;
  onBubbleDismissed: Subscribe;
}
