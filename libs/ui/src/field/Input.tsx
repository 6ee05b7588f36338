import type { ComponentRef, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE } from '../text/CompactText';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { applyOpacity } from '../theme/tint';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** Renders a themed `TextInput` without a border. */
export function Input(props: InputProps) {
  const { colors, spacing, textVariants } = useTheme();
  const { fontFamily, fontSize } = textVariants.defaults;
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS derives the caret and the highlight from this colour, while Android
      // paints the highlight with it unchanged.
      selectionColor={
        Platform.OS === 'ios' ? colors.accent : applyOpacity(colors.accent, 0.3)
      }
      style={[
        styles.input,
        props.multiline && styles.multiline,
        {
          color: colors.text,
          fontFamily,
          fontSize,
          paddingVertical: spacing.m,
        },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
  },
  multiline: { minHeight: 104, maxHeight: 180, textAlignVertical: 'top' },
});
