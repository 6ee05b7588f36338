import { DRAG_LONG_PRESS_MS } from '@tiledrop/mobile/src/components/drag/useDragSource';

/**
 * Stops a touch from scrolling if it rested for a long press first. A phone
 * gives that touch to the drag gesture, where a browser would cancel the drag.
 */
export function emulateTouchScrolling(): void {
  let startTime = 0;
  let firstMoveTime: number | null = null;

  document.addEventListener(
    'touchstart',
    () => {
      startTime = performance.now();
      firstMoveTime = null;
    },
    { capture: true }
  );
  document.addEventListener(
    'touchmove',
    (event) => {
      firstMoveTime ??= performance.now();
      if (event.cancelable && firstMoveTime - startTime >= DRAG_LONG_PRESS_MS)
        event.preventDefault();
    },
    { capture: true, passive: false }
  );
}
