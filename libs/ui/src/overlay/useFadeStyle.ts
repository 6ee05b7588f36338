import { useEffect } from 'react';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../theme/metrics';

/** Returns a style that fades and scales a view in from its first render. */
export function useFadeStyle(isVisible: boolean) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isVisible ? 1 : 0, { duration: motion.transitionDuration })
    );
  }, [isVisible, progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [1.04, 1]) }],
  }));
}
