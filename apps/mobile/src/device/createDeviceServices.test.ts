import NetInfo from '@react-native-community/netinfo';
import { initConnection } from 'expo-iap';
import { getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import notifyKit from 'react-native-notify-kit';

import { createDeviceServices } from './createDeviceServices';

// Like a phone, this has only the local modules that its platform links.
jest.mock('expo', () => {
  const { android, apple } = jest.requireActual(
    '../../modules/tiledrop-system/expo-module.config.json'
  );
  const { modules } = jest
    .requireActual('react-native')
    .Platform.select({ android, ios: apple });
  const expo = jest.requireActual('expo');

  function requireLocalModule(name) {
    const className = `${name.replace('Tiledrop', '')}Module`;
    if (!modules.some((module) => module.endsWith(className))) {
      throw new Error(`Cannot find native module '${name}'`);
    }
    return { addListener: jest.fn(), takeText: () => 'https://example.org/a' };
  }

  return {
    ...expo,
    requireNativeView: requireLocalModule,
    requireNativeModule: (name) =>
      name.startsWith('Tiledrop')
        ? requireLocalModule(name)
        : expo.requireNativeModule(name),
  };
});
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({ errorCodes: {} }));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-iap', () => ({
  ErrorCode: {},
  initConnection: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
}));
jest.mock('expo-key-event', () => ({}));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-share-intent', () => ({
  ShareIntentModule: { addListener: jest.fn(), getShareIntent: jest.fn() },
}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-notify-kit', () => ({
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
}));
jest.mock('react-native-share', () => ({}));

const apiUrl = 'https://api.example.org';

let services;

beforeEach(() => {
  jest.clearAllMocks();
  getLinkingURL.mockReturnValue('tiledrop://shelf');
  services = createDeviceServices({ apiUrl });
});

test('starts with only the native modules of its platform', () => {
  expect(services).toMatchObject({ platform: Platform.OS, apiUrl });
});

test('holds the splash screen before any component mounts', () => {
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('listens for shares before any component mounts', () => {
  expect(ShareIntentModule.addListener).toHaveBeenCalledWith(
    'onChange',
    expect.any(Function)
  );
});

test('keeps the link that launched the app for the first listener', () => {
  const listener = jest.fn();

  services.entryPoints.onDeepLink(listener);

  expect(listener.mock.calls).toEqual([['tiledrop://shelf']]);
});

test('delivers the text of "Shorten link" on Android only', () => {
  const listener = jest.fn();

  services.sharing.onShortenRequested(listener);

  expect(listener.mock.calls).toEqual(
    Platform.select({ android: [['https://example.org/a']], ios: [] })
  );
});

test.each([
  'registerForegroundService',
  'onBackgroundEvent',
  'onForegroundEvent',
])(
  'calls %s on Android only, because iOS does not link the library',
  (methodName) => {
    expect(notifyKit[methodName]).toHaveBeenCalledTimes(
      Platform.select({ android: 1, ios: 0 })
    );
  }
);

test('turns off the reachability check, which polls a third party', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test('leaves connecting to the store to the first billing call', () => {
  expect(initConnection).not.toHaveBeenCalled();
});
