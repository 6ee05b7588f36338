import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** Returns whether the system's text size calls for stacking rows vertically. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
