import { createContext, use, useEffect, useEffectEvent } from 'react';

import type { KeyCombination } from '../models/keyCombination';

export type KeyHandler = (combination: KeyCombination) => void;

/** Holds the function that diverts keys to a handler and returns its undoing. */
export const KeyCaptureContext = createContext<
  ((handler: KeyHandler) => () => void) | null
>(null);

/** Sends hardware keys to `onKeyPress`, and not to shortcuts, while enabled. */
export function useKeyCapture(isEnabled: boolean, onKeyPress: KeyHandler) {
  const captureKeys = use(KeyCaptureContext);
  const handleKeyPress = useEffectEvent(onKeyPress);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return captureKeys?.((combination) => handleKeyPress(combination));
  }, [isEnabled, captureKeys]);
}
