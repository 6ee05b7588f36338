import { useCallback } from 'react';

import { showErrorNotice } from '../stores/showErrorNotice';
import { useRuntime } from './useRuntime';

/**
 * Returns a stable function that runs a store action and resolves to whether it
 * succeeded. A rejection is shown in a toast.
 */
export function useRunAction() {
  const runtime = useRuntime();
  return useCallback(
    async (action: () => Promise<unknown>) => {
      try {
        await action();
        return true;
      } catch (error) {
        showErrorNotice(runtime, error);
        return false;
      }
    },
    [runtime]
  );
}
