import { Pressable, StyleSheet } from 'react-native';

import { useLabels } from '../provider/labels';
import { useTheme } from '../theme/theme';

interface ScrimProps {
  onPress: () => void;
  /** Keeps the screen behind the overlay readable. */
  isLight?: boolean;
  /** Set to false when the overlay has a close button of its own. */
  isAccessible?: boolean;
}

export function Scrim({
  onPress,
  isLight = false,
  isAccessible = true,
}: ScrimProps) {
  const labels = useLabels();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={labels.close}
      aria-hidden={!isAccessible}
      onPress={() => onPress()}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim, opacity: isLight ? 0.24 : 0.46 },
      ]}
    />
  );
}
