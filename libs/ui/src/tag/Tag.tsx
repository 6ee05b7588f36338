import { Box } from '../box/Box';
import { Text } from '../text/Text';

export function Tag({ label }: { label: string }) {
  return (
    <Box
      paddingHorizontal="s"
      paddingVertical="xxs"
      borderRadius="tag"
      backgroundColor="accentSurface"
    >
      <Text
        variant="overline"
        color="accent"
        letterSpacing={0.4}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Box>
  );
}
