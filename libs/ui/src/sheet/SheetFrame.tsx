import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useIsLargeText } from '../accessibility/useIsLargeText';
import { Overlay, useIsOverlayClosing } from '../overlay/Overlay';
import { motion, sizes } from '../theme/metrics';
import {
  SheetBackdrop,
  SheetBackground,
  SheetFooter,
  SheetHandle,
} from './SheetParts';
import { SheetPropsContext, type SheetProps } from './sheetProps';

// Leaves room above the tallest sheet for a toast and for a tap on the scrim.
const MIN_TOP_MARGIN = 68;
const HALF_HEIGHT_RATIO = 0.62;
const ACTIVATION_OFFSETS: [number, number] = [-8, 8];

const animationConfig = {
  duration: motion.overlayDuration,
  easing: Easing.out(Easing.cubic),
};

type SheetFrameProps = SheetProps & { children: ReactNode };

function SheetPanel(props: SheetFrameProps) {
  const { size, isLowered, footer, onClose, children } = props;
  const sheetRef = useRef<BottomSheet>(null);
  const isClosing = useIsOverlayClosing();
  const animatedIndex = useSharedValue(-1);
  const { width, height } = useSafeAreaFrame();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();

  const maxHeight =
    size === 'half' && height > width && !isLargeText
      ? height * HALF_HEIGHT_RATIO
      : height - insets.top - MIN_TOP_MARGIN;
  const snapPoints = useMemo(
    () => (size === 'tall' ? [maxHeight] : undefined),
    [size, maxHeight]
  );
  const marginHorizontal = Math.max(
    (width - sizes.maxContentWidth) / 2,
    insets.left,
    insets.right
  );

  const loweringStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: withTiming(isLowered ? maxHeight : 0, {
          duration: motion.overlayDuration,
        }),
      },
    ],
  }));

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.forceClose();
    }
  }, [isClosing]);

  return (
    <SheetPropsContext value={props}>
      <SheetBackdrop animatedIndex={animatedIndex} />
      <Animated.View
        pointerEvents="box-none"
        style={[StyleSheet.absoluteFill, { marginHorizontal }, loweringStyle]}
      >
        <BottomSheet
          ref={sheetRef}
          animatedIndex={animatedIndex}
          animationConfigs={animationConfig}
          snapPoints={snapPoints}
          enableDynamicSizing={size !== 'tall'}
          maxDynamicContentSize={maxHeight}
          enablePanDownToClose
          // A finger that rests on a row must not start moving the sheet.
          activeOffsetY={ACTIVATION_OFFSETS}
          onClose={isClosing ? undefined : onClose}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={footer ? SheetFooter : undefined}
          // By default the content is merged into one screen-reader element.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          {children}
        </BottomSheet>
      </Animated.View>
    </SheetPropsContext>
  );
}

/** Presents a bottom sheet around one of the library's scrollable views. */
export function SheetFrame(props: SheetFrameProps) {
  const { isOpen, onClose, label, title, testID } = props;
  return (
    <Overlay
      isOpen={isOpen}
      onClose={onClose}
      label={label ?? title}
      testID={testID}
    >
      <SheetPanel {...props} />
    </Overlay>
  );
}
