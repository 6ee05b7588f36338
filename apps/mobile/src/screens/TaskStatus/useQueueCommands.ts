import { useMemo } from 'react';

import { useHistoryStore, useQueueStore } from '../../hooks/storeHooks';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useRunAction } from '../../hooks/useRunAction';

/**
 * Returns stable Cancel and Retry handlers. Each moves its row, so the second
 * tap of a double tap would land on another button, and is ignored.
 */
export function useQueueCommands() {
  const runAction = useRunAction();
  const guardTap = useDoubleTapGuard();
  const cancelTask = useQueueStore((state) => state.cancelTask);
  const retryTask = useHistoryStore((state) => state.retryTask);

  return useMemo(
    () => ({
      cancelTask: (taskId: string) =>
        guardTap(() => runAction(() => cancelTask(taskId))),
      retryTask: (taskId: string) =>
        guardTap(() => runAction(() => retryTask(taskId))),
    }),
    [guardTap, runAction, cancelTask, retryTask]
  );
}
