import { useEffect, useRef } from 'react';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type default as Animated,
} from 'react-native-reanimated';

import { useDragContext } from './DragProvider';
import { calculateEdgeScrollSpeed } from './dropGeometry';
import type { ViewRef } from './measureDropLayout';

/** Lets a drag cross an edge on its way to a tile without scrolling. */
const EDGE_SCROLL_DELAY_MS = 350;

/**
 * Makes a list the area that scrolling drop targets move in, and scrolls it
 * while a drag rests near its top or bottom. One list is active at a time.
 */
export function useDropScrollArea<Item>(
  viewportRef: ViewRef,
  contentHeight: number,
  isActive: boolean
) {
  const { store, values } = useDragContext();
  const { pointer, layout, scrollOffset } = values;
  const listRef = useAnimatedRef<Animated.FlatList<Item>>();
  const contentOriginRef: ViewRef = useRef(null);
  const listOffset = useSharedValue(0);
  const edgeDurationMs = useSharedValue(0);

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    listOffset.set(contentOffset.y);
  });

  useAnimatedReaction(
    () => (isActive ? listOffset.get() : null),
    (offset) => {
      if (offset !== null) scrollOffset.set(offset);
    }
  );

  const edgeScroller = useFrameCallback(({ timeSincePreviousFrame }) => {
    const point = pointer.get();
    const dropLayout = layout.get();
    const speed = point ? calculateEdgeScrollSpeed(dropLayout, point) : 0;
    if (speed === 0 || !dropLayout.viewport) {
      edgeDurationMs.set(0);
      return;
    }
    // `timeSincePreviousFrame` is null after each render, also in mid-drag.
    const elapsedMs = timeSincePreviousFrame ?? 0;
    edgeDurationMs.set(edgeDurationMs.get() + elapsedMs);
    if (edgeDurationMs.get() < EDGE_SCROLL_DELAY_MS) return;

    const maxOffset = Math.max(contentHeight - dropLayout.viewport.height, 0);
    const offset = clamp(listOffset.get() + speed * elapsedMs, 0, maxOffset);
    if (offset === listOffset.get()) return;
    listOffset.set(offset);
    scrollTo(listRef, 0, offset, false);
  }, false);

  useEffect(() => {
    if (!isActive) return;
    const { setScrollArea, payload } = store.getState();
    setScrollArea({ viewportRef, contentOriginRef });
    edgeScroller.setActive(payload !== null);
    const unsubscribe = store.subscribe((state) =>
      edgeScroller.setActive(state.payload !== null)
    );
    return () => {
      unsubscribe();
      edgeScroller.setActive(false);
      setScrollArea(null);
    };
  }, [edgeScroller, isActive, store, viewportRef]);

  return { listRef, contentOriginRef, onScroll };
}
