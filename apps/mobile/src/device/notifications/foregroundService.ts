import Constants from 'expo-constants';
import notifyKit, {
  AndroidCategory,
  AndroidImportance,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import { i18n } from '../../i18n';
import type { ProgressNotification } from '../../services/notificationService';
import type { ProgressIndicator } from './progressIndicator';

export const CANCEL_ACTION_ID = 'cancel';

const CHANNEL_ID = 'progress';
const NOTIFICATION_ID = 'progress';
const STALE_TIMEOUT_MS = 60_000;

async function displayProgress(
  { title, body, deepLink, progress, cancelLabel }: ProgressNotification,
  options: NotificationAndroid
): Promise<void> {
  await notifyKit.displayNotification({
    id: NOTIFICATION_ID,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: { deepLink },
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.PROGRESS,
      smallIcon: 'tiledrop_progress',
      color: Constants.expoConfig?.primaryColor,
      progress: { max: 100, current: Math.round(progress * 100) },
      actions: [{ title: cancelLabel, pressAction: { id: CANCEL_ACTION_ID } }],
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
      ...options,
    },
  });
}

/** Keeps a tile's label literal, because the library renders text as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Shows progress in the notification of an Android foreground service. */
export function createForegroundService(): ProgressIndicator {
  let isShown = false;
  let serviceLifetime = Promise.resolve();
  let finishService: (() => void) | undefined;

  // The service runs until this promise resolves, which also ends a service
  // that starts only after a short task has finished.
  notifyKit.registerForegroundService(() => serviceLifetime);

  return {
    async show(notification) {
      if (!isShown) {
        await notifyKit.createChannel({
          id: CHANNEL_ID,
          name: i18n.t('device.progressChannel'),
          importance: AndroidImportance.LOW,
          badge: false,
          vibration: false,
        });
        serviceLifetime = new Promise((resolve) => {
          finishService = resolve;
        });
        isShown = true;
      }
      try {
        await displayProgress(notification, { asForegroundService: true });
      } catch {
        // Android refuses to start the service from the background. A plain
        // notification outlives a killed process, so it needs a timeout.
        await displayProgress(notification, {
          timeoutAfter: STALE_TIMEOUT_MS,
        }).catch(ignoreMissingPermission);
      }
    },

    async hide() {
      isShown = false;
      finishService?.();
      await notifyKit.cancelNotification(NOTIFICATION_ID);
    },
  };
}

function ignoreMissingPermission(error: unknown): void {
  if (!String(error).includes('POST_NOTIFICATIONS')) {
    throw error;
  }
}
