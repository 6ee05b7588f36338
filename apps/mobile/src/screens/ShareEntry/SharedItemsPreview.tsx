import { Box, Text, useIsLargeText } from '@tiledrop/ui';
import { useWindowDimensions } from 'react-native';

import { ItemThumbnail } from '../../components/ItemThumbnail';
import { describeItems, formatBytes } from '../../i18n/itemText';
import type { InputItem } from '../../models/inputItem';
import { getItemName, sumItemBytes } from '../../models/itemKind';

const MAX_THUMBNAIL_COUNT = 3;
const MAX_THUMBNAIL_SIZE = 72;
const LANDSCAPE_THUMBNAIL_SIZE = 48;
const THUMBNAIL_WIDTH_RATIO = 0.18;

export function SharedItemsPreview({ items }: { items: readonly InputItem[] }) {
  const { width, height } = useWindowDimensions();
  const maxSize =
    width > height ? LANDSCAPE_THUMBNAIL_SIZE : MAX_THUMBNAIL_SIZE;
  const size = Math.min(maxSize, Math.round(width * THUMBNAIL_WIDTH_RATIO));
  const thumbnailCount = useIsLargeText() ? 1 : MAX_THUMBNAIL_COUNT;
  const onlyItem = items.length === 1 ? items[0] : undefined;
  const totalBytes = sumItemBytes(items);

  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      {items.slice(0, thumbnailCount).map((item, index) => (
        <ItemThumbnail key={index} item={item} size={size} />
      ))}
      <Box accessible flex={1} marginStart="xs">
        <Text variant="label" numberOfLines={3}>
          {onlyItem ? getItemName(onlyItem) : describeItems(items)}
        </Text>
        {totalBytes > 0 && (
          <Text variant="detail">{formatBytes(totalBytes)}</Text>
        )}
      </Box>
    </Box>
  );
}
