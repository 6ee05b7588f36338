import { createEmitter } from '@tiledrop/mobile/src/services/createEmitter';
import type { NotificationService } from '@tiledrop/mobile/src/services/notificationService';

import { type DeviceStore, recordLaunch } from './deviceState';

interface FakeNotificationService extends NotificationService {
  pressCancel(): void;
}

/** Creates notifications that stay invisible without the permission. */
export function createFakeNotificationService(
  device: DeviceStore
): FakeNotificationService {
  const cancelPresses = createEmitter();
  const getPermission = () => device.getState().notificationPermission;

  return {
    getPermission: async () => getPermission(),
    async requestPermission() {
      if (getPermission() === 'undetermined') {
        device.setState(({ permissionAnswer }) => ({
          notificationPermission: permissionAnswer,
        }));
      }
      return getPermission();
    },
    openSettings: () => recordLaunch(device, 'settings', 'notifications'),
    async showProgress(progressNotification) {
      if (getPermission() === 'granted')
        device.setState({ progressNotification });
    },
    async hideProgress() {
      device.setState({ progressNotification: null });
    },
    async showResult(notification) {
      if (getPermission() !== 'granted') return;
      device.setState(({ resultNotifications }) => ({
        resultNotifications: [...resultNotifications, notification],
      }));
    },
    onCancelPressed: cancelPresses.subscribe,
    pressCancel: () => cancelPresses.emit(),
  };
}
