import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';

import type { LifecycleService } from '../../services/lifecycleService';
import { isForeground, onForegroundChange } from './appState';

const TASK_NAME = 'run-queued-tasks';
const MINIMUM_INTERVAL_MINUTES = 15;

export function createLifecycleService(): LifecycleService {
  const runInOrder = pLimit(1);
  let shouldBeScheduled = true;
  let isWorkRunning = false;

  async function applySchedule(): Promise<void> {
    if (shouldBeScheduled) {
      await registerTaskAsync(TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES,
      });
    } else if (!isWorkRunning) {
      // Unregistering a running task cancels its worker on Android, and keeps
      // its result from the system on iOS.
      await unregisterTaskAsync(TASK_NAME);
    }
  }

  preventAutoHideAsync().catch(console.error);

  return {
    isForeground,
    onForegroundChange,
    hideSplashScreen: hide,

    defineBackgroundWork(work) {
      defineTask(TASK_NAME, async () => {
        isWorkRunning = true;
        try {
          await work();
          return BackgroundTaskResult.Success;
        } catch (error) {
          console.error(error);
          return BackgroundTaskResult.Failed;
        } finally {
          isWorkRunning = false;
          // Unregistering begins with a native query, so it follows the result.
          // A timer would not do: Android stops timers when the work ends.
          runInOrder(applySchedule).catch(console.error);
        }
      });
    },

    setBackgroundWorkScheduled(isScheduled) {
      shouldBeScheduled = isScheduled;
      return runInOrder(applySchedule);
    },
  };
}
