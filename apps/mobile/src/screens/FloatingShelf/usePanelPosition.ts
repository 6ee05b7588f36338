import { motion, useTheme } from '@tiledrop/ui';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { constrainOffset } from './panelGeometry';

/** Clears the Grid's shelf tile and input bar, which is the tallest footer. */
const INITIAL_BOTTOM_OFFSET = 180;
const MAX_FOOTER_FONT_SCALE = 1.4;

/** Moves a panel that is laid out in the window's bottom right corner. */
export function usePanelPosition() {
  const margin = useTheme().spacing.s;
  const frame = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const { fontScale } = useWindowDimensions();
  const initialBottom =
    INITIAL_BOTTOM_OFFSET * clamp(fontScale, 1, MAX_FOOTER_FONT_SCALE);
  const areaWidth = frame.width - left - right - 2 * margin;
  const areaHeight = frame.height - top - bottom - 2 * margin;

  const panelSize = useSharedValue({ width: 0, height: 0 });
  const dragStartOffset = useSharedValue({ right: 0, bottom: 0 });
  // The keyboard and a rotation leave these alone, so the panel returns.
  const requestedRight = useSharedValue(0);
  const requestedBottom = useSharedValue(initialBottom);

  const offset = useDerivedValue(() =>
    constrainOffset(
      { right: requestedRight.get(), bottom: requestedBottom.get() },
      panelSize.get(),
      { width: areaWidth, height: areaHeight },
      Math.max(0, -keyboardOffset.get() - bottom)
    )
  );

  const moveGesture = usePanGesture({
    minDistance: margin,
    onActivate: () => {
      'worklet';
      dragStartOffset.set(offset.get());
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      requestedRight.set(dragStartOffset.get().right - translationX);
      requestedBottom.set(dragStartOffset.get().bottom - translationY);
    },
  });

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -(right + margin + offset.get().right) },
      { translateY: -(bottom + margin + offset.get().bottom) },
    ],
  }));

  return {
    moveGesture,
    positionStyle,
    measurePanel: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      panelSize.set({ width: layout.width, height: layout.height }),
    moveToEdge: (edge: 'top' | 'bottom') =>
      requestedBottom.set(
        withSpring(edge === 'top' ? areaHeight : initialBottom, motion.spring)
      ),
  };
}
