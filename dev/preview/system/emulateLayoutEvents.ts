/**
 * Makes `onLayout` fire when only a view's padding changes, as on a phone. A
 * sheet relies on that event to add the height of its footer.
 */
export function emulateLayoutEvents(): void {
  window.ResizeObserver = class extends ResizeObserver {
    override observe(target: Element, options?: ResizeObserverOptions) {
      super.observe(target, { box: 'border-box', ...options });
    }
  };
}
