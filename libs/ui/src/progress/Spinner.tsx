import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface SpinnerProps {
  /** Without a label, the spinner is hidden from screen readers. */
  label?: string;
  color?: ColorName;
}

export function Spinner({ label, color = 'accent' }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      color={colors[color]}
    />
  );
}
