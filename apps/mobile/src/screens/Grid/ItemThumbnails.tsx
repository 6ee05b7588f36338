import { ThumbnailStack, type ColorName } from '@tiledrop/ui';

import { ItemThumbnail } from '../../components/ItemThumbnail';
import type { InputItem } from '../../models/inputItem';
import { useGridLayout } from './useGridLayout';

export const THUMBNAIL_SIZE = 40;
export const MAX_THUMBNAIL_COUNT = 3;

interface ItemThumbnailsProps {
  items: readonly InputItem[];
  ringColor: ColorName;
}

/** Overlaps the thumbnails of the first few `items`. */
export function ItemThumbnails({ items, ringColor }: ItemThumbnailsProps) {
  const { hasCompactControls } = useGridLayout();
  const thumbnailCount = hasCompactControls ? 1 : MAX_THUMBNAIL_COUNT;
  return (
    <ThumbnailStack ringColor={ringColor}>
      {items.slice(0, thumbnailCount).map((item, index) => (
        <ItemThumbnail key={index} item={item} size={THUMBNAIL_SIZE} />
      ))}
    </ThumbnailStack>
  );
}
