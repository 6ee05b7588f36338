import { startActivity, stopActivity } from 'expo-live-activity';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from './notificationService';

const mockKeepAlive = { acquireLock: jest.fn(), releaseLock: jest.fn() };

jest.mock('../../../modules/tiledrop-system/keepAlive', () => ({
  getKeepAliveModule: () => mockKeepAlive,
}));
jest.mock('expo-live-activity', () => ({
  startActivity: jest.fn(),
  stopActivity: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const content = { title: 'Upload', body: 'Done', deepLink: 'tiledrop://tasks' };
const progress = { ...content, progress: 0.5, cancelLabel: 'Cancel' };

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotificationService().getPermission()).toBe(
    expectedPermission
  );
});

test('accepts a first refusal, although Android would ask again', async () => {
  const refusal = { status: 'denied', granted: false, canAskAgain: true };
  getPermissionsAsync.mockResolvedValue(refusal);
  requestPermissionsAsync.mockResolvedValue(refusal);
  const notifications = createNotificationService();

  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe('denied');
});

test('shows a result at once, with its deep link', async () => {
  await createNotificationService().showResult(content);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    content: {
      title: 'Upload',
      body: 'Done',
      data: { deepLink: 'tiledrop://tasks' },
    },
    trigger: { channelId: 'results' },
  });
});

test('names the result channel on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNotificationService().showResult(content);

  expect(setNotificationChannelAsync).toHaveBeenCalledWith(
    'results',
    expect.objectContaining({ name: 'Finished tasks' })
  );
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('keeps the app running while progress shows', async () => {
    await createNotificationService().showProgress(progress);

    expect(mockKeepAlive.acquireLock).toHaveBeenCalled();
    expect(mockKeepAlive.releaseLock).not.toHaveBeenCalled();
  });

  test('posts a pending result before it lets the app be suspended', async () => {
    const calls = [];
    scheduleNotificationAsync.mockImplementation(() => calls.push('result'));
    mockKeepAlive.releaseLock.mockImplementation(() => calls.push('release'));
    const notifications = createNotificationService();

    await Promise.all([
      notifications.showResult(content),
      notifications.hideProgress(),
    ]);

    expect(calls).toEqual(['result', 'release']);
  });

  test('hides progress that was still being shown', async () => {
    startActivity.mockReturnValue('activity-1');
    const notifications = createNotificationService();

    await Promise.all([
      notifications.showProgress(progress),
      notifications.hideProgress(),
    ]);

    expect(stopActivity).toHaveBeenCalledWith('activity-1', expect.anything());
  });

  test('subscribes to Cancel without the unlinked Android library', () => {
    expect(() =>
      createNotificationService().onCancelPressed(jest.fn())()
    ).not.toThrow();
  });
});
