import type { Subscribe } from './events';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationContent {
  title: string;
  body: string;
  /** The `tiledrop://` link that a tap delivers to `EntryPointService`. */
  deepLink: string;
}

export interface ProgressNotification extends NotificationContent {
  /** From 0 to 1. */
  progress: number;
  cancelLabel: string;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the app's system settings, where a denial can be reversed. */
  openSettings(): Promise<void>;
  /**
   * Shows or updates the one persistent progress indicator. On Android it also
   * keeps the process alive, with or without the permission.
   */
  showProgress(notification: ProgressNotification): Promise<void>;
  hideProgress(): Promise<void>;
  showResult(notification: NotificationContent): Promise<void>;
  onCancelPressed: Subscribe;
}
