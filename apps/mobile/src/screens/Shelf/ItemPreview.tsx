import { Box, Card, Text } from '@tiledrop/ui';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ItemThumbnail } from '../../components/ItemThumbnail';
import { useServices } from '../../hooks/useRuntime';
import { getItemKind } from '../../models/itemKind';
import type { ShelfContent } from '../../models/shelfItem';
import { truncateText } from '../../models/validation';

// A native text view lays out all of its text at once.
const MAX_TEXT_LENGTH = 10_000;
const IMAGE_HEIGHT_RATIO = 0.36;

/** Shows a text, a link or an image, or the icon of any other file. */
export function ItemPreview({ content }: { content: ShelfContent }) {
  const { files } = useServices();
  const { height } = useWindowDimensions();
  const [hasImageFailed, setHasImageFailed] = useState(false);

  if (content.kind !== 'file') {
    const text = content.kind === 'url' ? content.url : content.text;
    const visibleText = truncateText(text, MAX_TEXT_LENGTH);
    return (
      <Card>
        <Text selectable color={content.kind === 'url' ? 'accent' : 'text'}>
          {visibleText.length < text.trim().length
            ? `${visibleText}…`
            : visibleText}
        </Text>
      </Card>
    );
  }
  const imageUri =
    getItemKind(content) === 'image' && files.getDisplayUri(content.uri);
  if (!imageUri || hasImageFailed) {
    return (
      <Card alignItems="center" paddingVertical="xxl">
        <ItemThumbnail item={content} size={88} />
      </Card>
    );
  }
  return (
    <Box
      height={height * IMAGE_HEIGHT_RATIO}
      borderRadius="card"
      backgroundColor="surface"
      overflow="hidden"
    >
      <Image
        source={imageUri}
        accessibilityLabel={content.name}
        contentFit="contain"
        cachePolicy="none"
        onError={() => setHasImageFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </Box>
  );
}
