import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/theme';
import { useProgress, type ProgressProps } from './useProgress';

/** Keeps a ring at 0% from looking inactive. */
const MIN_ARC_FRACTION = 0.04;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends ProgressProps {
  size?: number;
  strokeWidth?: number;
}

export function ProgressRing({
  size = 32,
  strokeWidth = 4,
  ...progressProps
}: ProgressRingProps) {
  const { colors } = useTheme();
  const { animatedFraction, accessibilityProps } = useProgress(progressProps);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth,
  };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset:
      circumference * (1 - Math.max(animatedFraction.get(), MIN_ARC_FRACTION)),
  }));

  return (
    <View
      {...accessibilityProps}
      style={{ width: size, height: size, transform: [{ rotate: '-90deg' }] }}
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.divider} />
        <AnimatedCircle
          {...circleProps}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}
