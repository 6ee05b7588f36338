import { Platform } from 'react-native';
import notifyKit, { type Event } from 'react-native-notify-kit';

import type { Subscribe } from '../../services/events';

const listeners = new Set<(event: Event) => void>();

// The library keeps only one background handler.
async function dispatchBackgroundEvent(event: Event): Promise<void> {
  listeners.forEach((listener) => listener(event));
}

/** Delivers the events of Android's progress notification, in any app state. */
export const onNotifyKitEvent: Subscribe<Event> = (listener) => {
  // The library is not linked on iOS.
  if (Platform.OS !== 'android') {
    return () => undefined;
  }
  listeners.add(listener);
  notifyKit.onBackgroundEvent(dispatchBackgroundEvent);
  const unsubscribeForeground = notifyKit.onForegroundEvent(listener);
  return () => {
    listeners.delete(listener);
    unsubscribeForeground();
  };
};
