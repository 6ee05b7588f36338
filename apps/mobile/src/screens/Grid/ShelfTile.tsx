import { ActionIcon, Box, PressableBox, Text, tileColors } from '@tiledrop/ui';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import { useDragOrigin } from '../../components/drag/DragProvider';
import { DropTarget } from '../../components/drag/DropTarget';
import { useShelfItems, useShelfSummary } from '../../hooks/selectorHooks';
import {
  useInputStore,
  useNavigationStore,
  useShelfStore,
} from '../../hooks/storeHooks';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useCommands } from '../../hooks/useRuntime';
import { describeItemCount } from '../../i18n/itemText';
import {
  ItemThumbnails,
  MAX_THUMBNAIL_COUNT,
  THUMBNAIL_SIZE,
} from './ItemThumbnails';

export function ShelfTile({ gridId }: { gridId: string }) {
  const { t } = useTranslation();
  const { dropOnShelf } = useCommands();
  const guardDoubleTap = useDoubleTapGuard();
  const requestNavigation = useNavigationStore(
    (state) => state.requestNavigation
  );
  const inputItems = useInputStore((state) => state.items);
  const isDragging = useDragOrigin() !== null;
  const isAdding = useShelfStore((state) =>
    Boolean(state.addingCounts[gridId])
  );
  const { itemCount } = useShelfSummary(gridId);
  const newestItems = (useShelfItems(gridId) ?? [])
    .slice(0, MAX_THUMBNAIL_COUNT)
    .map(({ content }) => content);

  const hasInputItems = inputItems.length > 0;
  const summary =
    itemCount > 0 ? describeItemCount(itemCount) : t('grid.shelf.empty');
  const tapHint =
    hasInputItems && !isDragging ? t('grid.shelf.tapHint') : undefined;
  const notice = isAdding ? t('grid.shelf.adding') : tapHint;
  const openShelf = () => requestNavigation({ target: 'shelf' });
  const dropInputItems = () => dropOnShelf(gridId, inputItems);

  return (
    <DropTarget
      testID="shelf-tile"
      style={{ flex: 1 }}
      hint={t('grid.dropHints.shelf')}
      acceptsItems={(_, origin) => origin === 'inputBar'}
      onDropItems={(items) => dropOnShelf(gridId, items)}
    >
      {({ isHovered }) => (
        <PressableBox
          aria-label={t('grid.shelf.label', { summary })}
          accessibilityHint={tapHint}
          flexGrow={1}
          flexDirection="row"
          alignItems="center"
          gap="s"
          paddingStart="m"
          paddingEnd="xs"
          paddingVertical="s"
          borderRadius="card"
          borderWidth={2}
          borderColor={isHovered ? 'accent' : 'surface'}
          backgroundColor={isHovered ? 'accentSurface' : 'surface'}
          onPress={() =>
            guardDoubleTap(hasInputItems ? dropInputItems : openShelf)
          }
          onLongPress={openShelf}
          accessibilityActions={[{ name: 'open', label: t('grid.shelf.open') }]}
          onAccessibilityAction={openShelf}
        >
          {newestItems.length > 0 ? (
            <ItemThumbnails
              items={newestItems}
              ringColor={isHovered ? 'accentSurface' : 'surface'}
            />
          ) : (
            <Box padding="xxs">
              <ActionIcon
                color={tileColors.teal}
                icon={Layers}
                size={THUMBNAIL_SIZE}
              />
            </Box>
          )}
          <Box flex={1}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {t('grid.shelf.title')}
            </Text>
            <Text
              variant="detail"
              color={notice ? 'accent' : 'textMuted'}
              numberOfLines={2}
            >
              {notice ?? summary}
            </Text>
          </Box>
        </PressableBox>
      )}
    </DropTarget>
  );
}
