import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { getOverlayModule } from '../../../modules/tiledrop-system/overlay';
import type { OverlayService } from '../../services/overlayService';

const MAX_DISPLAYED_COUNT = 99;

const unsupportedOverlayService: OverlayService = {
  isSupported: false,
  hasPermission: async () => false,
  requestPermission: async () => false,
  showBubble: async () => undefined,
  hideBubble: async () => undefined,
  onBubbleDismissed: () => () => undefined,
};

export function createOverlayService(): OverlayService {
  if (Platform.OS !== 'android') {
    return unsupportedOverlayService;
  }
  const overlay = getOverlayModule();
  // `hideBubble` must not overtake the permission check of `showBubble`.
  const runInOrder = pLimit(1);

  return {
    isSupported: true,
    hasPermission: () => overlay.hasPermission(),

    async requestPermission() {
      // The settings screen returns no result, whatever the user chose.
      await startActivityAsync(ActivityAction.MANAGE_OVERLAY_PERMISSION, {
        data: `package:${applicationId}`,
      });
      return overlay.hasPermission();
    },

    showBubble: ({ itemCount, accessibilityLabel, deepLink }) =>
      runInOrder(async () => {
        const text =
          itemCount > MAX_DISPLAYED_COUNT
            ? `${MAX_DISPLAYED_COUNT}+`
            : String(itemCount);
        if (await overlay.hasPermission()) {
          await overlay.showBubble(text, accessibilityLabel, deepLink);
        }
      }),

    hideBubble: () => runInOrder(() => overlay.hideBubble()),

    onBubbleDismissed(listener) {
      const subscription = overlay.addListener('onBubbleDismissed', listener);
      return () => subscription.remove();
    },
  };
}
