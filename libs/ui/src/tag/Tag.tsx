import { Box } from '../box/Box';
import { Text } from '../text/Text';
import { toneColors, type Tone } from '../theme/colors';

export function Tag({ label, tone = 'info' }: { label: string; tone?: Tone }) {
  const { foreground, background } = toneColors[tone];
  return (
    <Box
      paddingHorizontal="s"
      paddingVertical="xxs"
      borderRadius="tag"
      backgroundColor={background}
    >
      <Text
        variant="overline"
        color={foreground}
        letterSpacing={0.4}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Box>
  );
}
