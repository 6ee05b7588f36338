import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';

import { getKeepAliveModule } from '../../../modules/tiledrop-system/keepAlive';
import { i18n } from '../../i18n';
import type {
  NotificationContent,
  NotificationService,
} from '../../services/notificationService';
import { showSystemDialog } from '../lifecycle/appState';
import { CANCEL_ACTION_ID, createForegroundService } from './foregroundService';
import { createLiveActivity } from './liveActivity';
import { onNotifyKitEvent } from './notifyKitEvents';

const RESULT_CHANNEL_ID = 'results';

async function showResult({
  title,
  body,
  deepLink,
}: NotificationContent): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(RESULT_CHANNEL_ID, {
      name: i18n.t('device.resultChannel'),
      importance: AndroidImportance.DEFAULT,
    });
  }
  await scheduleNotificationAsync({
    content: { title, body, data: { deepLink } },
    // A trigger with only a channel delivers at once on both platforms.
    trigger: { channelId: RESULT_CHANNEL_ID },
  });
}

export function createNotificationService(): NotificationService {
  const keepAlive = getKeepAliveModule();
  const indicator =
    Platform.OS === 'android'
      ? createForegroundService()
      : createLiveActivity();
  // An update that overtook `hideProgress` would leave the indicator on screen.
  const runInOrder = pLimit(1);
  let hasRequestedPermission = false;

  return {
    async getPermission() {
      // Android reports the status `denied` before the first request too.
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted) {
        return 'granted';
      }
      return canAskAgain && !hasRequestedPermission ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const { granted } = await showSystemDialog(() =>
        requestPermissionsAsync({ ios: { allowAlert: true } })
      );
      hasRequestedPermission = true;
      return granted ? 'granted' : 'denied';
    },

    openSettings: () => Linking.openSettings(),

    showProgress: (notification) =>
      runInOrder(async () => {
        const secondsUntilSuspension = await keepAlive.acquireLock();
        await indicator.show(notification, secondsUntilSuspension);
      }),

    hideProgress: () =>
      runInOrder(() => indicator.hide().finally(() => keepAlive.releaseLock())),

    showResult: (notification) => runInOrder(showResult, notification),

    onCancelPressed: (listener) =>
      onNotifyKitEvent(({ detail }) => {
        if (detail.pressAction?.id === CANCEL_ACTION_ID) {
          listener();
        }
      }),
  };
}
