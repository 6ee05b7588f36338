import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { showSystemDialog } from './appState';
import { createLifecycleService } from './lifecycleService';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(async () => true),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.useFakeTimers();

let lifecycle;

function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener(state)
  );
}

function runBackgroundWork(work) {
  lifecycle.defineBackgroundWork(work);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

beforeEach(() => {
  jest.clearAllMocks();
  setAppState('active');
  lifecycle = createLifecycleService();
});

test('keeps the splash screen until the app hides it', () => {
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
});

test('ignores the inactive state between foreground changes', () => {
  const listener = jest.fn();
  lifecycle.onForegroundChange(listener);

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    setAppState
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('stays in the foreground under a system dialog', async () => {
  const listener = jest.fn();
  lifecycle.onForegroundChange(listener);

  await showSystemDialog(async () =>
    ['background', 'active'].forEach(setAppState)
  );

  expect(listener).not.toHaveBeenCalled();
});

test('notices the background again after a system dialog', async () => {
  await showSystemDialog(jest.fn());

  setAppState('background');

  expect(lifecycle.isForeground()).toBe(false);
});

test('asks for the shortest interval, because the default is a day', async () => {
  await lifecycle.setBackgroundWorkScheduled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith('run-queued-tasks', {
    minimumInterval: 15,
  });
});

test('ends unscheduled when both requests overlap', async () => {
  let isRegistered = false;
  registerTaskAsync.mockImplementationOnce(async () => {
    isRegistered = await Promise.resolve(true);
  });
  unregisterTaskAsync.mockImplementationOnce(async () => {
    isRegistered = false;
  });

  await Promise.all([
    lifecycle.setBackgroundWorkScheduled(true),
    lifecycle.setBackgroundWorkScheduled(false),
  ]);

  expect(isRegistered).toBe(false);
});

test('reports finished work to the system', async () => {
  expect(await runBackgroundWork(jest.fn())).toBe(BackgroundTaskResult.Success);
});

test('reports failed work to the system', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(jest.fn());
  const work = jest.fn().mockRejectedValue(new Error('database is locked'));

  expect(await runBackgroundWork(work)).toBe(BackgroundTaskResult.Failed);
});

test('stays registered while its work runs', async () => {
  let unregisterCount;

  await runBackgroundWork(async () => {
    await lifecycle.setBackgroundWorkScheduled(false);
    unregisterCount = unregisterTaskAsync.mock.calls.length;
  });

  expect(unregisterCount).toBe(0);
});

test('unregisters after its last work, although timers have stopped', async () => {
  const unregistration = new Promise((resolve) =>
    unregisterTaskAsync.mockImplementationOnce(resolve)
  );

  await runBackgroundWork(() => lifecycle.setBackgroundWorkScheduled(false));

  expect(await unregistration).toBe('run-queued-tasks');
});
