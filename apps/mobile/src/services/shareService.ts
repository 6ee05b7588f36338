import type { InputItem } from '../models/inputItem';
import type { Subscribe } from './events';

export interface SharePayload {
  /** Files in the `cache` storage area, named as the receiver should see them. */
  files: readonly { uri: string; mimeType: string }[];
  text: string | null;
}

/** Holds what another app sent, by its share menu or by a system drop. */
export interface IncomingItems {
  items: InputItem[];
  /** Counts files that were unreadable or pointed at the app's private data. */
  refusedCount: number;
}

export interface ShareService {
  /** Opens the system share sheet, which offers Quick Share or AirDrop. */
  openShareSheet(payload: SharePayload): Promise<'shared' | 'dismissed'>;
  /** Also delivers a share that arrived before the first listener, once. */
  onShareReceived: Subscribe<IncomingItems>;
  /**
   * Delivers the text that "Shorten link" was chosen for in Android's text
   * selection menu, also one that arrived before the first listener, once.
   */
  onShortenRequested: Subscribe<string>;
}
