import type { ComponentRef, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '../text/CompactText';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';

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
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    // The enclosing frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 180, textAlignVertical: 'top' },
});
