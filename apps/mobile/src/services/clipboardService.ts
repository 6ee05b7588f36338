import type { InputItem } from '../models/inputItem';

export interface ClipboardService {
  /** Returns the copied image as a temporary copy, else the text, else null. */
  readItem(): Promise<InputItem | null>;
  /** Has no reliable effect while the app is in the background. */
  writeText(text: string): Promise<void>;
}
