import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { useIsLargeText } from '../accessibility/useIsLargeText';
import { PressableBox } from '../pressable/PressableBox';
import { Text } from '../text/Text';
import { motion, sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface SegmentProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Segment({ label, isSelected, onPress }: SegmentProps) {
  const { borderRadii, colors, shadows, spacing } = useTheme();
  const isLargeText = useIsLargeText();
  const selectionStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, {
      duration: motion.transitionDuration,
    }),
  }));

  return (
    <PressableBox
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      flexGrow={1}
      flexBasis={isLargeText ? 'auto' : 0}
      maxWidth="100%"
      minHeight={sizes.touchTarget}
      justifyContent="center"
      padding="s"
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {
            margin: spacing.xs,
            borderRadius: borderRadii.tag,
            backgroundColor: colors.surfaceSelected,
            boxShadow: shadows.raised,
          },
          selectionStyle,
        ]}
      />
      <Text
        variant="control"
        color={isSelected ? 'text' : 'textMuted'}
        textAlign="center"
        numberOfLines={2}
      >
        {label}
      </Text>
    </PressableBox>
  );
}
