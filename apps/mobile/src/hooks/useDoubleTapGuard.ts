import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a stable function that runs `handleTap`, except for the second tap of
 * a double tap. Use it where the first tap changes what a control does.
 */
export function useDoubleTapGuard() {
  const lastTapTimeRef = useRef(-Infinity);
  return useCallback((handleTap: () => void) => {
    const now = performance.now();
    if (now - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimeRef.current = now;
    handleTap();
  }, []);
}
