import type { ProgressNotification } from '../../services/notificationService';

/** Draws progress outside the app. Callers make one call at a time. */
export interface ProgressIndicator {
  show(
    notification: ProgressNotification,
    secondsUntilSuspension: number
  ): Promise<void>;
  hide(): Promise<void>;
}
