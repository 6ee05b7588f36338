import { Text } from 'react-native';

import { useTheme } from '../theme/theme';

/** Draws a decorative emoji that, like an icon, ignores the text size. */
export function Emoji({ emoji, size }: { emoji: string; size: number }) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        // Android applies the default text colour's alpha to colour glyphs.
        color: colors.text,
        fontSize: size,
        lineHeight: size * 1.3,
        includeFontPadding: false,
      }}
    >
      {emoji}
    </Text>
  );
}
