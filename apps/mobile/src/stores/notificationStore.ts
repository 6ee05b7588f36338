import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { getAction } from '../actions/registry';
import type { Task } from '../models/task';
import type { Runtime } from '../runtime/createRuntime';
import { logUnexpectedError } from '../services/failures';
import type { SettingsStore } from './settingsStore';

export interface NotificationState {
  /** True once, after a task starts with notifications denied. */
  isDeniedHintVisible: boolean;
  dismissDeniedHint(): void;
}

/** Asks for the notification permission when a task first gives it a use. */
export function createNotificationStore(
  runtime: Runtime,
  settings: SettingsStore
) {
  const { lifecycle, notifications } = runtime.services;
  const serialize = pLimit(1);

  return createStore<NotificationState>((set) => {
    async function checkPermission({ steps }: Task) {
      // The system's prompt would compete with the share sheet.
      const opensSheet = steps.some(
        ({ type }) => getAction(type).requirement === 'foreground'
      );
      const { seenHints, markHintSeen } = settings.getState();
      if (
        opensSheet ||
        !lifecycle.isForeground() ||
        seenHints.includes('notificationsDenied')
      ) {
        return;
      }
      let permission = await notifications.getPermission();
      if (permission === 'undetermined')
        permission = await notifications.requestPermission();
      if (permission === 'granted') return;
      set({ isDeniedHintVisible: true });
      await markHintSeen('notificationsDenied');
    }

    runtime.onTaskSubmitted((task) =>
      serialize(checkPermission, task).catch(logUnexpectedError)
    );

    return {
      isDeniedHintVisible: false,
      dismissDeniedHint: () => set({ isDeniedHintVisible: false }),
    };
  });
}
