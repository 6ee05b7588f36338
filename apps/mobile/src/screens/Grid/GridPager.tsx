import { useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';

import {
  useDraggedItems,
  useDragStore,
} from '../../components/drag/DragProvider';
import { DropZone } from '../../components/drag/DropZone';
import { useActiveGridId } from '../../hooks/selectorHooks';
import {
  useGridStore,
  useInputStore,
  useSettingsStore,
} from '../../hooks/storeHooks';
import { GridPage } from './GridPage';
import type { GridLayout } from './useGridLayout';
import { usePagerScroll } from './usePagerScroll';

interface GridPagerProps {
  isEditing: boolean;
  layout: GridLayout;
  onStartEditing: () => void;
}

/** Pages through the grids, and mounts the active one and its neighbours. */
export function GridPager(pageProps: GridPagerProps) {
  const { pageWidth } = pageProps.layout;
  const grids = useGridStore((state) => state.grids);
  const activeGridId = useActiveGridId();
  const activeIndex = grids.findIndex(({ id }) => id === activeGridId);
  // Neighbours mount after the active page has been drawn.
  const deferredIndex = useDeferredValue(activeIndex, Infinity);
  const selectGrid = useSettingsStore((state) => state.selectGrid);
  const invalidateDropLayout = useDragStore((state) => state.invalidateLayout);
  const inputItems = useInputStore((state) => state.items);
  const items =
    useDraggedItems() ?? (pageProps.isEditing ? undefined : inputItems);

  const scrollProps = usePagerScroll({
    activeIndex,
    pageWidth,
    onScroll: invalidateDropLayout,
    onSwipe(index) {
      const grid = grids[index];
      if (grid) selectGrid(grid.id);
    },
  });

  return (
    <ScrollView
      // After a rotation the old offset would point at another page.
      key={pageWidth}
      testID="grid-pager"
      horizontal
      pagingEnabled
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      {...scrollProps}
    >
      {grids.map(({ id }, index) => (
        <View
          key={id}
          aria-hidden={index !== activeIndex}
          style={{ width: pageWidth, height: '100%' }}
        >
          {(index === activeIndex || Math.abs(index - deferredIndex) <= 1) && (
            <DropZone isEnabled={index === activeIndex}>
              <GridPage
                {...pageProps}
                gridId={id}
                isActive={index === activeIndex}
                items={items}
              />
            </DropZone>
          )}
        </View>
      ))}
    </ScrollView>
  );
}
