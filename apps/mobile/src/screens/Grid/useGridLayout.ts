import { sizes } from '@tiledrop/ui';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_TILE_FONT_SCALE } from '../../components/TileButton';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

export const COLUMN_COUNT = 4;
export const SIDE_PANEL_WIDTH = 300;
/** Below this window height, controls under the tiles would leave one row. */
const MIN_STACKED_HEIGHT = 480;
const MIN_PAGE_WIDTH = 260;
const LABEL_HEIGHT = 32;

export type GridLayout = ReturnType<typeof useGridLayout>;

function getTileMetrics(pageWidth: number) {
  if (pageWidth < 360) return { iconSize: 56, sidePadding: 8, rowGap: 16 };
  if (pageWidth < sizes.maxContentWidth) {
    return { iconSize: sizes.tile, sidePadding: 10, rowGap: 16 };
  }
  return { iconSize: 84, sidePadding: 0, rowGap: 24 };
}

/** Returns the dimensions of a page of tiles in the current window. */
export function useGridLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const safeWidth = width - insets.left - insets.right;

  return useMemo(() => {
    const hasSidePanel =
      height < MIN_STACKED_HEIGHT &&
      safeWidth >= MIN_PAGE_WIDTH + SIDE_PANEL_WIDTH;
    const pageWidth = safeWidth - (hasSidePanel ? SIDE_PANEL_WIDTH : 0);
    const { iconSize, sidePadding, rowGap } = getTileMetrics(pageWidth);
    const rowWidth =
      Math.min(pageWidth, sizes.maxContentWidth) - 2 * sidePadding;
    const labelHeight = LABEL_HEIGHT * Math.min(fontScale, MAX_TILE_FONT_SCALE);
    const rowHeight = Math.round(iconSize + labelHeight + rowGap);
    return {
      hasSidePanel,
      hasCompactControls: hasSidePanel || isCompact,
      pageWidth,
      pagePadding: (pageWidth - rowWidth) / 2,
      iconSize,
      columnWidth: rowWidth / COLUMN_COUNT,
      rowHeight,
      maxVisibleRowCount: Math.ceil(height / rowHeight),
    };
  }, [fontScale, height, isCompact, safeWidth]);
}
