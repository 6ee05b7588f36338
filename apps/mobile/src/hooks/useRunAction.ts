import { useCallback } from 'react';

import { describeError } from '../i18n/errorText';
import { logUnexpectedError } from '../services/failures';
import { useRuntime } from './useRuntime';

/**
 * Returns a stable function that runs a store action and resolves to whether it
 * succeeded. A rejection is shown in a toast.
 */
export function useRunAction() {
  const { showNotice } = useRuntime();
  return useCallback(
    async (action: () => Promise<unknown>) => {
      try {
        await action();
        return true;
      } catch (error) {
        logUnexpectedError(error);
        showNotice({ tone: 'error', message: describeError(error) });
        return false;
      }
    },
    [showNotice]
  );
}
