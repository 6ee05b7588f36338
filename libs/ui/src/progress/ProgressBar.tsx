import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Box } from '../box/Box';
import { useProgress, type ProgressProps } from './useProgress';

export function ProgressBar(props: ProgressProps) {
  const { animatedFraction, accessibilityProps } = useProgress(props);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: `${(animatedFraction.get() - 1) * 100}%` as const },
    ],
  }));

  return (
    <Box
      {...accessibilityProps}
      borderRadius="full"
      backgroundColor="track"
      overflow="hidden"
    >
      <Animated.View style={fillStyle}>
        <Box height={4} borderRadius="full" backgroundColor="accent" />
      </Animated.View>
    </Box>
  );
}
