import { useEffect, useEffectEvent, useRef, type ComponentRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** Allows for the rounding of a layout to whole pixels. */
const WIDTH_TOLERANCE = 2;

interface PagerScrollOptions {
  activeIndex: number;
  pageWidth: number;
  onSwipe: (index: number) => void;
  onScroll: () => void;
}

/** Returns the props that keep a paging `ScrollView` at `activeIndex`. */
export function usePagerScroll({
  activeIndex,
  pageWidth,
  onSwipe,
  onScroll,
}: PagerScrollOptions) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const visibleIndexRef = useRef(0);
  const contentWidthRef = useRef(0);
  // Until `scrollTo` takes effect, scroll events report the previous page.
  const isScrollPendingRef = useRef(false);

  function scrollToActivePage() {
    visibleIndexRef.current = activeIndex;
    isScrollPendingRef.current = true;
    scrollViewRef.current?.scrollTo({
      x: activeIndex * pageWidth,
      animated: false,
    });
  }

  const showPage = useEffectEvent((index: number) => {
    if (index !== visibleIndexRef.current) scrollToActivePage();
  });
  useEffect(() => showPage(activeIndex), [activeIndex]);

  const handlers: ScrollViewProps = {
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      // A rotation resizes the view, and moves its offset, before `pageWidth`.
      const widthDifference = Math.abs(layoutMeasurement.width - pageWidth);
      if (widthDifference > WIDTH_TOLERANCE) return;
      onScroll();
      const index = Math.round(contentOffset.x / pageWidth);
      if (index === visibleIndexRef.current) {
        isScrollPendingRef.current = false;
      } else if (!isScrollPendingRef.current) {
        visibleIndexRef.current = index;
        onSwipe(index);
      }
    },
    onScrollBeginDrag() {
      isScrollPendingRef.current = false;
    },
    onContentSizeChange(width) {
      // The height follows the footer's, which must not interrupt a swipe.
      if (width === contentWidthRef.current) return;
      contentWidthRef.current = width;
      scrollToActivePage();
    },
  };

  return { ...handlers, ref: scrollViewRef };
}
