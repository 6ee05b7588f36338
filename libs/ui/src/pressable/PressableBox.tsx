import { createBox, type BoxProps } from '@shopify/restyle';
import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../theme/metrics';
import type { Theme } from '../theme/theme';

const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface FeedbackPressableProps extends Omit<
  PressableProps,
  'children' | 'style'
> {
  feedback?: 'opacity' | 'scale';
  /** Defaults to `disabled`. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<ComponentRef<typeof View>>;
}

function FeedbackPressable({
  feedback = 'opacity',
  disabled,
  isDimmed = disabled === true,
  onPressIn,
  onPressOut,
  style,
  ...pressableProps
}: FeedbackPressableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = isDimmed ? DISABLED_OPACITY : 1;
  const pressedOpacity = feedback === 'opacity' ? PRESSED_OPACITY : 1;
  const pressedScale = feedback === 'scale' ? motion.pressedScale : 1;

  const feedbackStyle = useAnimatedStyle(() => ({
    opacity:
      restingOpacity *
      interpolate(pressProgress.get(), [0, 1], [1, pressedOpacity]),
    transform: [
      { scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) },
    ],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, { duration: motion.pressDuration }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(
          withTiming(0, { duration: motion.transitionDuration })
        );
        onPressOut?.(event);
      }}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}

/** Renders a pressable `Box` that fades or shrinks while it is pressed. */
export const PressableBox = createBox<Theme, FeedbackPressableProps>(
  FeedbackPressable
);

export type PressableBoxProps = BoxProps<Theme> &
  Omit<FeedbackPressableProps, 'ref'>;
