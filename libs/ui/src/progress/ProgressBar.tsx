import Animated, { css, useAnimatedStyle } from 'react-native-reanimated';

import { Box } from '../box/Box';
import { motion } from '../theme/metrics';
import { useProgress, type ProgressProps } from './useProgress';

export function ProgressBar(props: ProgressProps) {
  const { animatedFraction, isLooping, accessibilityProps } =
    useProgress(props);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: `${(animatedFraction.get() - 1) * 100}%` as const },
    ],
  }));
  const fill = <Box height={4} borderRadius="full" backgroundColor="accent" />;

  return (
    <Box
      {...accessibilityProps}
      borderRadius="full"
      backgroundColor="track"
      overflow="hidden"
    >
      {/* A view keeps the last values of an animated style that it loses. */}
      {isLooping ? (
        <Animated.View key="loop" style={styles.loop}>
          {fill}
        </Animated.View>
      ) : (
        <Animated.View key="fraction" style={fillStyle}>
          {fill}
        </Animated.View>
      )}
    </Box>
  );
}

const styles = css.create({
  loop: {
    width: '40%',
    animationName: {
      from: { transform: [{ translateX: '-50%' }] },
      to: { transform: [{ translateX: '200%' }] },
    },
    animationDuration: motion.loopDuration,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
