import { addNotificationResponseReceivedListener } from 'expo-notifications';
import {
  addListener as addShortcutListener,
  setItems,
} from 'expo-quick-actions';
import { AppState, Linking, Platform } from 'react-native';
import { EventType } from 'react-native-notify-kit';

import { onNotifyKitEvent } from '../notifications/notifyKitEvents';
import { createEntryPointService } from './entryPointService';

let mockNativeState;

jest.mock('../notifications/notifyKitEvents');
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNativeState.url,
  clearInitialURL: () => (mockNativeState.url = null),
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => mockNativeState.response,
  clearLastNotificationResponse: () => (mockNativeState.response = null),
}));
jest.mock('expo-quick-actions', () => ({
  addListener: jest.fn(),
  setItems: jest.fn(),
  get initial() {
    return mockNativeState.shortcut;
  },
}));

const deepLink = 'tiledrop://shelf';
const response = {
  notification: { request: { content: { data: { deepLink } } } },
};

function emitEvent(subscribe, event) {
  subscribe.mock.lastCall.at(-1)(event);
}

function collectLinks(entryPoints = createEntryPointService()) {
  const links = [];
  entryPoints.onDeepLink((link) => links.push(link));
  return links;
}

beforeEach(() => {
  mockNativeState = { url: null, response: null, shortcut: null };
});

test.each([
  ['link', { url: deepLink }],
  ['launcher shortcut', { shortcut: { id: deepLink } }],
  ['result notification', { response }],
])('delivers the %s that launched the app, once', (_source, launchState) => {
  Object.assign(mockNativeState, launchState);
  const entryPoints = createEntryPointService();

  expect(collectLinks(entryPoints)).toEqual([deepLink]);
  expect(collectLinks(entryPoints)).toEqual([]);
});

test('delivers a link once when it also brings the app to the foreground', () => {
  const links = collectLinks();

  mockNativeState.url = deepLink;
  emitEvent(Linking.addEventListener, { url: deepLink });
  emitEvent(AppState.addEventListener, 'active');

  expect(links).toEqual([deepLink]);
});

test('delivers a link that creates a new activity without a url event', () => {
  const links = collectLinks();

  mockNativeState.url = deepLink;
  emitEvent(AppState.addEventListener, 'active');

  expect(links).toEqual([deepLink]);
});

test.each([
  ['a launcher shortcut', addShortcutListener, { id: deepLink }],
  ['a result notification', addNotificationResponseReceivedListener, response],
  [
    'the progress notification',
    onNotifyKitEvent,
    { type: EventType.PRESS, detail: { notification: { data: { deepLink } } } },
  ],
])('delivers a tap on %s', (_source, subscribe, event) => {
  const links = collectLinks();

  emitEvent(subscribe, event);

  expect(links).toEqual([deepLink]);
});

test('ignores an update of the progress notification', () => {
  const links = collectLinks();

  emitEvent(onNotifyKitEvent, {
    type: EventType.DELIVERED,
    detail: { notification: { data: { deepLink } } },
  });

  expect(links).toEqual([]);
});

test.each([
  'tiledrop://dataUrl=tiledropShareKey?nonce=1#media',
  'tiledrop://expo-development-client/?url=http%3A%2F%2Flocalhost',
  'exp+tiledrop://expo-development-client/',
  'content://media/external/images/1',
])('leaves %s to its own handler', (url) => {
  mockNativeState.url = url;

  expect(collectLinks()).toEqual([]);
  expect(mockNativeState.url).toBe(url);
});

test('identifies a launcher shortcut by its deep link', async () => {
  await createEntryPointService().setLauncherShortcuts([
    { kind: 'shelf', title: 'Shelf', deepLink },
  ]);

  expect(setItems).toHaveBeenLastCalledWith([
    {
      id: deepLink,
      title: 'Shelf',
      icon: Platform.select({
        android: 'tiledrop_shortcut_shelf',
        ios: 'symbol:tray.full',
      }),
    },
  ]);
});

test('sets at most four launcher shortcuts', async () => {
  const shortcuts = Array.from({ length: 20 }, (_, index) => ({
    kind: 'grid',
    title: 'Grid',
    deepLink: `tiledrop://grid/${index}`,
  }));

  await createEntryPointService().setLauncherShortcuts(shortcuts);

  expect(setItems.mock.lastCall[0]).toHaveLength(4);
});
