import { clamp, useDerivedValue, withTiming } from 'react-native-reanimated';

import { motion } from '../theme/metrics';

export interface ProgressProps {
  /** Ranges from 0 to 1. */
  progress: number;
  label: string;
}

/** Returns the animated fraction and accessibility props of an indicator. */
export function useProgress({ progress, label }: ProgressProps) {
  const fraction = clamp(progress, 0, 1);
  const animatedFraction = useDerivedValue(() =>
    withTiming(fraction, { duration: motion.progressDuration })
  );
  const accessibilityProps = {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  } as const;
  return { animatedFraction, accessibilityProps };
}
