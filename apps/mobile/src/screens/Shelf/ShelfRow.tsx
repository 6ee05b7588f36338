import { Box, FileRow, IconButton } from '@tiledrop/ui';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDragSource } from '../../components/drag/useDragSource';
import { ItemThumbnail } from '../../components/ItemThumbnail';
import { useShelfStore } from '../../hooks/storeHooks';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { describeShelfItem } from '../../i18n/shelfText';
import type { ShelfItem } from '../../models/shelfItem';
import { SystemDragHandle } from './SystemDragHandle';
import { useShelfActions } from './useShelfActions';

interface ShelfRowProps {
  item: ShelfItem;
  /** Is undefined outside selection mode. */
  isSelected?: boolean;
  /** The items that a drag carries. Defaults to `item` alone. */
  dragIds?: readonly string[];
  onPress: (itemId: string) => void;
}

export const ShelfRow = memo(function ShelfRow({
  item,
  isSelected,
  dragIds,
  onPress,
}: ShelfRowProps) {
  const { t } = useTranslation();
  const { id, name, content } = item;
  const { shareItems, removeItems } = useShelfActions();
  const getInputItems = useShelfStore((state) => state.getInputItems);
  const isCompact = useIsCompactLayout();
  const hasControls = isSelected === undefined;
  const detail = describeShelfItem(item);
  const dragGesture = useDragSource({
    activation: 'longPress',
    getPayload: async () => ({
      kind: 'items',
      origin: 'shelfSheet',
      items: dragIds ? await getInputItems(dragIds) : [content],
    }),
  });

  const buttons = (
    <>
      {/* The name needs the room, and the item's preview also has Share. */}
      {!isCompact && (
        <IconButton
          icon={Share2}
          label={t('shelf.shareItem', { name })}
          onPress={() => shareItems([id])}
        />
      )}
      <IconButton
        icon={X}
        label={t('shelf.removeItem', { name })}
        onPress={() => removeItems([id])}
      />
    </>
  );

  return (
    <Box flexDirection="row" marginEnd="outset">
      <GestureDetector gesture={dragGesture}>
        <Box flex={1} paddingEnd="m" collapsable={false} testID="shelf-row">
          <FileRow
            aria-label={`${name}, ${detail}`}
            name={name}
            detail={detail}
            thumbnail={<ItemThumbnail item={content} />}
            isSelected={isSelected}
            onPress={() => onPress(id)}
            actions={hasControls && buttons}
          />
        </Box>
      </GestureDetector>
      {/* Inside the detector, its native long press would be cancelled. */}
      {hasControls && <SystemDragHandle item={content} />}
    </Box>
  );
});
