import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Tracks whether the scroll view that takes `scrollProps` hides content. */
export function useOverflow() {
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'> =
    {
      onLayout: ({ nativeEvent }) => setViewHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    };
  // Equal heights can differ by a rounded pixel.
  return { isOverflowing: contentHeight > viewHeight + 1, scrollProps };
}
