import { useRef, useState } from 'react';

import { useRunAction } from './useRunAction';

/** Extends `useRunAction` to ignore calls while an action is pending. */
export function useRunExclusiveAction() {
  const runAction = useRunAction();
  const [isPending, setIsPending] = useState(false);
  // The second tap of a double tap can arrive before the next render.
  const isPendingRef = useRef(false);

  async function runExclusiveAction(action: () => Promise<unknown>) {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsPending(true);
    const didSucceed = await runAction(action);
    isPendingRef.current = false;
    setIsPending(false);
    return didSucceed;
  }

  return [runExclusiveAction, isPending] as const;
}
