import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface SpinnerProps {
  /** Without a label, the spinner is hidden from screen readers. */
  label?: string;
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ label, color = 'accent', size }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      color={colors[color]}
      size={size}
    />
  );
}
