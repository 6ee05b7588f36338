import { createEmitter } from '@tiledrop/mobile/src/services/createEmitter';
import type { OverlayService } from '@tiledrop/mobile/src/services/overlayService';

import type { DeviceStore } from './deviceState';

interface FakeOverlayService extends OverlayService {
  dismissBubble(): void;
}

export function createFakeOverlayService(
  device: DeviceStore
): FakeOverlayService {
  const dismissals = createEmitter();
  const isSupported = device.getState().platform === 'android';
  const hasPermission = () =>
    isSupported && device.getState().hasOverlayPermission;

  return {
    isSupported,
    hasPermission: async () => hasPermission(),
    async requestPermission() {
      if (device.getState().permissionAnswer === 'granted') {
        device.setState({ hasOverlayPermission: true });
      }
      return hasPermission();
    },
    async showBubble(overlayBubble) {
      if (!hasPermission())
        throw new Error('showBubble needs the overlay permission');
      device.setState({ overlayBubble });
    },
    async hideBubble() {
      device.setState({ overlayBubble: null });
    },
    onBubbleDismissed: dismissals.subscribe,
    dismissBubble() {
      device.setState({ overlayBubble: null });
      dismissals.emit();
    },
  };
}
