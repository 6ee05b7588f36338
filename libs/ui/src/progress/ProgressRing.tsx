import Animated, { css, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Box } from '../box/Box';
import { motion } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { useProgress, type ProgressProps } from './useProgress';

const LOOP_ARC_FRACTION = 0.25;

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
  const { animatedFraction, isLooping, accessibilityProps } =
    useProgress(progressProps);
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
      circumference *
      (1 - (isLooping ? LOOP_ARC_FRACTION : animatedFraction.get())),
  }));

  return (
    <Box
      {...accessibilityProps}
      width={size}
      height={size}
      style={{ transform: [{ rotate: '-90deg' }] }}
    >
      <Animated.View style={isLooping && styles.loop}>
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
      </Animated.View>
    </Box>
  );
}

const styles = css.create({
  loop: {
    animationName: {
      from: { transform: [{ rotate: '0deg' }] },
      to: { transform: [{ rotate: '360deg' }] },
    },
    animationDuration: motion.loopDuration,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
});
