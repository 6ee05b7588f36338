import { motion } from '@tiledrop/ui';
import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { COLUMN_COUNT, type GridLayout } from './useGridLayout';

const SHIFT_TIMING = { duration: motion.overlayDuration };

interface TileShiftProps {
  index: number;
  displayedIndex: number;
  layout: GridLayout;
  children: ReactNode;
}

/** Slides a tile from its cell to another, while its drop target stays put. */
export function TileShift({
  index,
  displayedIndex,
  layout,
  children,
}: TileShiftProps) {
  const columnOffset = (displayedIndex % COLUMN_COUNT) - (index % COLUMN_COUNT);
  const rowOffset =
    Math.floor(displayedIndex / COLUMN_COUNT) -
    Math.floor(index / COLUMN_COUNT);
  const x = columnOffset * layout.columnWidth;
  const y = rowOffset * layout.rowHeight;
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, SHIFT_TIMING) },
      { translateY: withTiming(y, SHIFT_TIMING) },
    ],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
