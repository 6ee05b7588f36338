import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Returns whether an editor is finished, and the function that finishes it.
 * `closeScreen` runs one render later, once the discard guard is disabled.
 */
export function useFinishEditing(closeScreen: () => void) {
  const [isFinished, setIsFinished] = useState(false);
  const handleFinish = useEffectEvent(closeScreen);

  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);

  return [isFinished, () => setIsFinished(true)] as const;
}
