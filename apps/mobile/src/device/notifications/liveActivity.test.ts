import {
  startActivity,
  stopActivity,
  updateActivity,
} from 'expo-live-activity';

import { createLiveActivity } from './liveActivity';

jest.mock('expo-live-activity', () => ({
  startActivity: jest.fn(),
  stopActivity: jest.fn(),
  updateActivity: jest.fn(),
}));

const FOREGROUND_SECONDS = Number.MAX_VALUE;
const notification = {
  title: 'Uploading',
  body: '3 running',
  deepLink: 'tiledrop://tasks',
  progress: 0.25,
  cancelLabel: 'Cancel',
};

let activity;

beforeEach(() => {
  jest.resetAllMocks();
  startActivity.mockReturnValue('activity-1');
  activity = createLiveActivity();
});

test('starts an activity that opens the deep link', async () => {
  await activity.show(notification, FOREGROUND_SECONDS);

  expect(startActivity).toHaveBeenCalledWith(
    {
      title: 'Uploading',
      subtitle: '3 running',
      progressBar: { progress: 0.25 },
    },
    expect.objectContaining({ deepLinkUrl: 'tiledrop://tasks' })
  );
});

test('updates the running activity', async () => {
  await activity.show(notification, FOREGROUND_SECONDS);
  await activity.show({ ...notification, progress: 0.5 }, FOREGROUND_SECONDS);

  expect(startActivity).toHaveBeenCalledTimes(1);
  expect(updateActivity).toHaveBeenCalledWith(
    'activity-1',
    expect.objectContaining({ progressBar: { progress: 0.5 } })
  );
});

test('says how to continue shortly before the app is suspended', async () => {
  await activity.show(notification, FOREGROUND_SECONDS);
  await activity.show(notification, 8);

  expect(updateActivity.mock.lastCall[1].subtitle).toBe(
    'Open Tiledrop to continue'
  );
});

test('tries again after the system refused to start an activity', async () => {
  startActivity.mockImplementationOnce(() => {
    throw new Error('Target is not foreground');
  });

  await activity.show(notification, 25);
  await activity.show(notification, FOREGROUND_SECONDS);

  expect(startActivity).toHaveBeenCalledTimes(2);
});

test('starts a new activity after hiding one that the user dismissed', async () => {
  stopActivity.mockImplementation(() => {
    throw new Error('Activity not found');
  });
  await activity.show(notification, FOREGROUND_SECONDS);

  await activity.hide();
  await activity.show(notification, FOREGROUND_SECONDS);

  expect(startActivity).toHaveBeenCalledTimes(2);
});
