import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentRef,
} from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';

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

/** Allows for the rounding of a layout to whole pixels. */
const WIDTH_TOLERANCE = 2;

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
  const settledIndex = useDeferredValue(activeIndex, Infinity);
  const selectGrid = useSettingsStore((state) => state.selectGrid);
  const invalidateDropLayout = useDragStore((state) => state.invalidateLayout);
  const heldItems = useInputStore((state) => state.items);
  const items =
    useDraggedItems() ?? (pageProps.isEditing ? undefined : heldItems);

  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const visibleIndexRef = useRef(0);
  // Until a jump arrives, scroll events report pages that nobody chose.
  const isJumpingRef = useRef(false);

  function jumpToActiveGrid() {
    visibleIndexRef.current = activeIndex;
    isJumpingRef.current = true;
    scrollViewRef.current?.scrollTo({
      x: activeIndex * pageWidth,
      animated: false,
    });
  }

  const followActiveGrid = useEffectEvent((index: number) => {
    if (index !== visibleIndexRef.current) jumpToActiveGrid();
  });
  useEffect(() => followActiveGrid(activeIndex), [activeIndex]);

  function handleScroll({
    contentOffset,
    layoutMeasurement,
  }: NativeScrollEvent) {
    // A rotation resizes the view, and moves its offset, before `pageWidth`.
    if (Math.abs(layoutMeasurement.width - pageWidth) > WIDTH_TOLERANCE) return;
    invalidateDropLayout();
    const index = Math.round(contentOffset.x / pageWidth);
    const grid = grids[index];
    if (index === visibleIndexRef.current) {
      isJumpingRef.current = false;
    } else if (grid && !isJumpingRef.current) {
      visibleIndexRef.current = index;
      selectGrid(grid.id);
    }
  }

  return (
    <ScrollView
      // After a rotation the old offset would point at another page.
      key={pageWidth}
      ref={scrollViewRef}
      testID="grid-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      onScrollBeginDrag={() => {
        isJumpingRef.current = false;
      }}
      onContentSizeChange={jumpToActiveGrid}
    >
      {grids.map(({ id }, index) => (
        <View
          key={id}
          aria-hidden={index !== activeIndex}
          style={{ width: pageWidth, height: '100%' }}
        >
          {(index === activeIndex || Math.abs(index - settledIndex) <= 1) && (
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
