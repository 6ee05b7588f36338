import { startActivityAsync } from 'expo-intent-launcher';
import { DeviceEventEmitter, Platform } from 'react-native';

import { getOverlayModule } from '../../../modules/tiledrop-system/overlay';
import { createOverlayService } from './overlayService';

jest.mock('../../../modules/tiledrop-system/overlay');
jest.mock('expo-application', () => ({ applicationId: 'app.tiledrop' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { MANAGE_OVERLAY_PERMISSION: 'MANAGE_OVERLAY_PERMISSION' },
  startActivityAsync: jest.fn(),
}));

const bubble = {
  itemCount: 3,
  accessibilityLabel: 'Shelf',
  deepLink: 'tiledrop://shelf',
};

let hasPermission;
let bubbleText;

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  hasPermission = true;
  bubbleText = null;
  getOverlayModule.mockReturnValue({
    addListener: (name, handler) =>
      DeviceEventEmitter.addListener(name, handler),
    hasPermission: async () => hasPermission,
    showBubble: async (text) => (bubbleText = text),
    hideBubble: async () => (bubbleText = null),
  });
});

test.each([
  [0, '0'],
  [99, '99'],
  [5000, '99+'],
])('shows %i items as "%s"', async (itemCount, expectedText) => {
  await createOverlayService().showBubble({ ...bubble, itemCount });

  expect(bubbleText).toBe(expectedText);
});

test('shows nothing after the permission was revoked', async () => {
  hasPermission = false;

  await createOverlayService().showBubble(bubble);

  expect(bubbleText).toBeNull();
});

test('hides a bubble that was still being shown', async () => {
  const overlay = createOverlayService();

  await Promise.all([overlay.showBubble(bubble), overlay.hideBubble()]);

  expect(bubbleText).toBeNull();
});

test("opens the app's own permission screen", async () => {
  await createOverlayService().requestPermission();

  expect(startActivityAsync).toHaveBeenCalledWith('MANAGE_OVERLAY_PERMISSION', {
    data: 'package:app.tiledrop',
  });
});

test('detects a grant although the screen returns RESULT_CANCELED', async () => {
  hasPermission = false;
  startActivityAsync.mockImplementation(async () => {
    hasPermission = true;
    return { resultCode: 0 };
  });

  expect(await createOverlayService().requestPermission()).toBe(true);
});

test('reports a dismissal', () => {
  const listener = jest.fn();
  createOverlayService().onBubbleDismissed(listener);

  DeviceEventEmitter.emit('onBubbleDismissed');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('is unsupported on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(createOverlayService().isSupported).toBe(false);
  expect(getOverlayModule).not.toHaveBeenCalled();
});
