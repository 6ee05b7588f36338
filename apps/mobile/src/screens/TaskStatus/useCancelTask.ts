import { useRef } from 'react';

import { useQueueStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a cancel handler for all rows. It ignores the second tap of a double
 * tap, which lands on the next task once the cancelled row is removed.
 */
export function useCancelTask() {
  const runAction = useRunAction();
  const cancelTask = useQueueStore((state) => state.cancelTask);
  const lastCancelTime = useRef(-Infinity);

  return (taskId: string) => {
    const now = performance.now();
    if (now - lastCancelTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastCancelTime.current = now;
    void runAction(() => cancelTask(taskId));
  };
}
