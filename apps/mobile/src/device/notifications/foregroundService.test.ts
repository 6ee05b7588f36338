import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';

jest.mock('../../../modules/tiledrop-system/keepAlive', () => ({
  getKeepAliveModule: () => ({
    acquireLock: jest.fn(),
    releaseLock: jest.fn(),
  }),
}));
jest.mock('expo-notifications', () => ({}));

const EVENT_NAME = 'app.notifee.notification-event';
const SERVICE_TASK_NAME = 'app.notifee.foreground-service-headless-task';
const cancelEvent = { type: 2, detail: { pressAction: { id: 'cancel' } } };
const progress = {
  title: 'Uploading',
  body: '3 running',
  deepLink: 'tiledrop://tasks',
  progress: 0.256,
  cancelLabel: 'Cancel',
};

// The library's own JavaScript validates each call. It reads the platform when
// it loads, so it is required after this setup.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  cancelAllNotificationsWithIds: jest.fn(),
  createChannel: jest.fn(async () => undefined),
  displayNotification: jest.fn(),
};
const headlessTasks = {};
Platform.OS = 'android';
NativeModules.NotifeeApiModule = nativeModule;
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, getTask) => {
    headlessTasks[name] = (data) => getTask()(data);
  });
const { createNotificationService } = require('./notificationService');

const getDisplayedNotification = () =>
  nativeModule.displayNotification.mock.lastCall[0];

let notifications;

beforeEach(() => {
  nativeModule.displayNotification.mockReset().mockResolvedValue();
  notifications = createNotificationService();
});

test('shows progress, the animated icon and Cancel in a foreground service', async () => {
  await notifications.showProgress(progress);

  expect(getDisplayedNotification()).toMatchObject({
    title: 'Uploading',
    data: { deepLink: 'tiledrop://tasks' },
    android: {
      asForegroundService: true,
      ongoing: true,
      smallIcon: 'tiledrop_progress',
      progress: { max: 100, current: 26 },
      actions: [{ title: 'Cancel', pressAction: { id: 'cancel' } }],
      pressAction: { launchActivity: 'default' },
    },
  });
});

test('keeps markup in a label literal', async () => {
  await notifications.showProgress({ ...progress, title: 'R&D <new>' });

  expect(getDisplayedNotification().title).toBe('R&amp;D &lt;new>');
});

test('runs the service until progress is hidden', async () => {
  const onServiceEnd = jest.fn();
  await notifications.showProgress(progress);
  const service = headlessTasks[SERVICE_TASK_NAME]({}).then(onServiceEnd);

  await notifications.showProgress(progress);
  expect(onServiceEnd).not.toHaveBeenCalled();

  await notifications.hideProgress();
  await service;
  expect(onServiceEnd).toHaveBeenCalled();
});

test('ends a service that starts after the tasks have finished', async () => {
  await notifications.showProgress(progress);
  await notifications.hideProgress();

  await expect(headlessTasks[SERVICE_TASK_NAME]({})).resolves.toBeUndefined();
});

describe('when Android refuses to start the service', () => {
  beforeEach(() => {
    nativeModule.displayNotification.mockRejectedValueOnce(
      new Error('startForegroundService() not allowed')
    );
  });

  test('shows a plain notification that expires', async () => {
    await notifications.showProgress(progress);

    expect(getDisplayedNotification().android).toMatchObject({
      asForegroundService: false,
      timeoutAfter: 60_000,
    });
  });

  test('continues without the notification permission', async () => {
    nativeModule.displayNotification.mockRejectedValueOnce(
      new Error('POST_NOTIFICATIONS permission is not granted.')
    );

    await expect(notifications.showProgress(progress)).resolves.toBeUndefined();
  });
});

describe('Cancel', () => {
  const listener = jest.fn();
  let unsubscribe;

  beforeEach(() => {
    unsubscribe = notifications.onCancelPressed(listener.mockClear());
  });
  afterEach(() => unsubscribe());

  test('is reported in the foreground', () => {
    DeviceEventEmitter.emit(EVENT_NAME, cancelEvent);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is reported in the background, also beside a later subscriber', async () => {
    notifications.onCancelPressed(jest.fn());

    await headlessTasks[EVENT_NAME](cancelEvent);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not reported for a tap on the notification', () => {
    DeviceEventEmitter.emit(EVENT_NAME, {
      type: 1,
      detail: { pressAction: { id: 'default' } },
    });

    expect(listener).not.toHaveBeenCalled();
  });
});
