import { Box, PressableBox, Spinner, Text } from '@tiledrop/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDragSource } from '../../components/drag/useDragSource';
import { ItemThumbnail } from '../../components/ItemThumbnail';
import { useShelfItems } from '../../hooks/selectorHooks';
import { useShelfStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import type { ShelfItem } from '../../models/shelfItem';
import { ItemPreviewSheet } from '../Shelf/ItemPreviewSheet';

const THUMBNAIL_SIZE = 48;
const CELL_WIDTH = 54;
const VISIBLE_ITEM_COUNT = 4;
/** Shows a part of the next item, as a sign that the list scrolls. */
const OVERFLOW_WIDTH = 22;

export function getItemListWidth(itemCount: number): number {
  const overflowWidth = itemCount > VISIBLE_ITEM_COUNT ? OVERFLOW_WIDTH : 0;
  return VISIBLE_ITEM_COUNT * CELL_WIDTH + overflowWidth;
}

interface PanelItemProps {
  item: ShelfItem;
  isListScrollable: boolean;
  onPress: (itemId: string) => void;
}

function PanelItem({ item, isListScrollable, onPress }: PanelItemProps) {
  const dragGesture = useDragSource({
    activation: isListScrollable ? 'vertical' : 'immediate',
    getPayload: () => ({
      kind: 'items',
      origin: 'floatingShelf',
      items: [item.content],
    }),
  });
  return (
    <GestureDetector gesture={dragGesture}>
      <Box width={CELL_WIDTH} collapsable={false}>
        <PressableBox
          aria-label={item.name}
          feedback="scale"
          alignItems="center"
          onPress={() => onPress(item.id)}
        >
          <ItemThumbnail item={item.content} size={THUMBNAIL_SIZE} />
        </PressableBox>
      </Box>
    </GestureDetector>
  );
}

function EmptyPanel({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  return (
    <Box
      height={THUMBNAIL_SIZE}
      alignItems="center"
      justifyContent="center"
      marginHorizontal="xs"
      borderRadius="input"
      borderWidth={1}
      borderStyle="dashed"
      borderColor="outline"
    >
      {isLoading ? (
        <Spinner label={t('common.loading')} />
      ) : (
        <Text variant="detail">{t('shelf.floating.empty')}</Text>
      )}
    </Box>
  );
}

/** Lists the shelf's thumbnails. Each is a drag source, and a tap previews it. */
export function PanelItemList({ gridId }: { gridId: string }) {
  const runAction = useRunAction();
  const items = useShelfItems(gridId);
  const isAdding = useShelfStore((state) =>
    Boolean(state.addingCounts[gridId])
  );
  const loadMoreItems = useShelfStore((state) => state.loadMoreItems);
  const [previewId, setPreviewId] = useState<string | null>(null);
  const isScrollable = (items?.length ?? 0) > VISIBLE_ITEM_COUNT;

  return (
    <Box marginHorizontal="s" marginBottom="m">
      {items?.length ? (
        <FlatList
          testID="floating-shelf-items"
          horizontal
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PanelItem
              item={item}
              isListScrollable={isScrollable}
              onPress={setPreviewId}
            />
          )}
          onEndReached={() => runAction(() => loadMoreItems(gridId))}
          scrollEnabled={isScrollable}
          showsHorizontalScrollIndicator={false}
          windowSize={5}
        />
      ) : (
        <EmptyPanel isLoading={!items || isAdding} />
      )}
      <ItemPreviewSheet
        item={items?.find(({ id }) => id === previewId)}
        onClose={() => setPreviewId(null)}
      />
    </Box>
  );
}
