const isDragPreviewVisible = () =>
  document.querySelector('[data-testid="drag-preview"]') !== null;

/**
 * Cancels the press under a pointer that has started a drag. Gesture-handler
 * does this on a phone (`cancelsJSResponder`), but not in a browser.
 */
export function emulatePressCancellation(): void {
  let isPressCancelled = false;

  const dragObserver = new MutationObserver(() => {
    if (!isDragPreviewVisible()) return;
    dragObserver.disconnect();
    isPressCancelled = true;
    // react-native-web terminates its responder on this event.
    document.body.dispatchEvent(new Event('dragstart', { bubbles: true }));
  });

  const options = { capture: true };
  document.addEventListener(
    'pointerdown',
    () => {
      isPressCancelled = false;
      // The preview of the previous drag can still be animating.
      if (!isDragPreviewVisible())
        dragObserver.observe(document, { childList: true, subtree: true });
    },
    options
  );
  document.addEventListener(
    'pointerup',
    () => dragObserver.disconnect(),
    options
  );
  document.addEventListener(
    'click',
    (event) => {
      if (isPressCancelled) event.stopPropagation();
      isPressCancelled = false;
    },
    options
  );
}
