import { Box } from '../box/Box';
import { Text } from '../text/Text';

interface KeyCapsProps {
  keys: readonly string[];
  size?: 'small' | 'large';
}

/** Draws a key combination, one cap for each entry of `keys`. */
export function KeyCaps({ keys, size = 'small' }: KeyCapsProps) {
  const isLarge = size === 'large';
  return (
    <Box
      accessible
      aria-label={keys.join('+')}
      flexDirection="row"
      flexWrap="wrap"
      flexShrink={1}
      gap={isLarge ? 's' : 'xs'}
    >
      {keys.map((key) => (
        <Box
          key={key}
          minWidth={isLarge ? 40 : 24}
          alignItems="center"
          paddingHorizontal={isLarge ? 'm' : 's'}
          paddingVertical={isLarge ? 's' : 'xs'}
          borderRadius="tag"
          backgroundColor="track"
        >
          <Text
            variant={isLarge ? 'heading' : 'captionStrong'}
            maxFontSizeMultiplier={1.5}
          >
            {key}
          </Text>
        </Box>
      ))}
    </Box>
  );
}
