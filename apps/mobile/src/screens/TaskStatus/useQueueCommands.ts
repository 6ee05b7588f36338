import { useCallback, useRef } from 'react';

import { useHistoryStore, useQueueStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns stable Cancel and Retry handlers. Each moves its row, so the second
 * tap of a double tap would land on another button, and is ignored.
 */
export function useQueueCommands() {
  const runAction = useRunAction();
  const cancelTask = useQueueStore((state) => state.cancelTask);
  const retryTask = useHistoryStore((state) => state.retryTask);
  const lastCommandTime = useRef(-Infinity);

  const runCommand = useCallback(
    (command: () => Promise<void>) => {
      const now = performance.now();
      if (now - lastCommandTime.current < DOUBLE_TAP_INTERVAL_MS) return;
      lastCommandTime.current = now;
      void runAction(command);
    },
    [runAction]
  );

  return {
    cancelTask: useCallback(
      (taskId: string) => runCommand(() => cancelTask(taskId)),
      [runCommand, cancelTask]
    ),
    retryTask: useCallback(
      (taskId: string) => runCommand(() => retryTask(taskId)),
      [runCommand, retryTask]
    ),
  };
}
