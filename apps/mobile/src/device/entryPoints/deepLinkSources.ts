import { clearInitialURL, getLinkingURL } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import {
  addListener as addShortcutListener,
  initial as initialShortcut,
} from 'expo-quick-actions';
import { AppState, Linking } from 'react-native';
import { EventType } from 'react-native-notify-kit';

import { onNotifyKitEvent } from '../notifications/notifyKitEvents';

// The iOS share extension and the development client use the scheme too.
const DEEP_LINK_PATTERN = /^tiledrop:\/\/(?!dataUrl=|expo-development-client)/;

type SourceListener = (candidate: unknown) => void;

function isDeepLink(candidate: unknown): candidate is string {
  return typeof candidate === 'string' && DEEP_LINK_PATTERN.test(candidate);
}

function watchUrls(listener: SourceListener): void {
  function takeUrl(): void {
    const url = getLinkingURL();
    if (isDeepLink(url)) {
      clearInitialURL();
      listener(url);
    }
  }
  takeUrl();
  Linking.addEventListener('url', takeUrl);
  // Android sends no `url` event when a link creates a new activity in a
  // process that is still running.
  AppState.addEventListener('change', takeUrl);
}

function watchShortcuts(listener: SourceListener): void {
  listener(initialShortcut?.id);
  addShortcutListener(({ id }) => listener(id));
}

function watchResultNotifications(listener: SourceListener): void {
  function takeResponse(response: NotificationResponse | null): void {
    if (response) {
      clearLastNotificationResponse();
      listener(response.notification.request.content.data?.deepLink);
    }
  }
  takeResponse(getLastNotificationResponse());
  addNotificationResponseReceivedListener(takeResponse);
}

function watchProgressNotification(listener: SourceListener): void {
  onNotifyKitEvent(({ type, detail }) => {
    if (type === EventType.PRESS) {
      listener(detail.notification?.data?.deepLink);
    }
  });
}

/** Reports the link that launched the process, and every later one. */
export function watchDeepLinks(listener: (deepLink: string) => void): void {
  const reportCandidate: SourceListener = (candidate) => {
    if (isDeepLink(candidate)) {
      listener(candidate);
    }
  };
  watchUrls(reportCandidate);
  watchShortcuts(reportCandidate);
  watchResultNotifications(reportCandidate);
  watchProgressNotification(reportCandidate);
}
