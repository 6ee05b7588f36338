import {
  clamp,
  useDerivedValue,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../theme/metrics';

const MIN_VISIBLE_FRACTION = 0.04;

export interface ProgressProps {
  /** Ranges from 0 to 1. At 0 the indicator is indeterminate. */
  progress: number;
  label: string;
}

/** Returns the animation state and accessibility props of an indicator. */
export function useProgress({ progress, label }: ProgressProps) {
  const isMotionReduced = useReducedMotion();
  const fraction = clamp(progress, 0, 1);
  const animatedFraction = useDerivedValue(() =>
    withTiming(Math.max(fraction, MIN_VISIBLE_FRACTION), {
      duration: motion.progressDuration,
    })
  );
  const accessibilityProps = {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  } as const;
  return {
    animatedFraction,
    // CSS animations, unlike `withTiming`, ignore the system's setting.
    isLooping: fraction === 0 && !isMotionReduced,
    accessibilityProps,
  };
}
