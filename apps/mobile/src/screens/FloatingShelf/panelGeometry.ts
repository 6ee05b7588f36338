import type { Size } from '../../models/image';

/** Holds distances from the right and bottom edges of the available area. */
interface PanelOffset {
  right: number;
  bottom: number;
}

/** The height of the Save button that a form keeps above the keyboard. */
const FORM_FOOTER_HEIGHT = 72;

/**
 * Returns the offset nearest to `offset` that keeps `panel` inside `area` and,
 * where it fits, above a keyboard that covers `keyboardHeight` of the area.
 */
export function constrainOffset(
  offset: PanelOffset,
  panel: Size,
  area: Size,
  keyboardHeight: number
): PanelOffset {
  'worklet';
  const minBottom =
    keyboardHeight + Math.min(keyboardHeight, FORM_FOOTER_HEIGHT);
  return {
    right: Math.min(Math.max(offset.right, 0), area.width - panel.width),
    bottom: Math.min(
      Math.max(offset.bottom, minBottom),
      area.height - panel.height
    ),
  };
}
