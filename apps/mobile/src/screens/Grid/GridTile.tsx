import { Box, CornerBadge } from '@tiledrop/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';

import { acceptsItems } from '../../actions/chain';
import type { DragPayload } from '../../components/drag/dragPayload';
import { DropTarget } from '../../components/drag/DropTarget';
import {
  DRAG_LONG_PRESS_MS,
  useDragSource,
} from '../../components/drag/useDragSource';
import { TileButton } from '../../components/TileButton';
import { useTileStatus } from '../../hooks/selectorHooks';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useCommands } from '../../hooks/useRuntime';
import type { InputItem } from '../../models/inputItem';
import { getActionType, type Tile } from '../../models/tile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DropRing } from './DropRing';
import { TileActivity } from './TileActivity';
import { TileShift } from './TileShift';
import type { GridLayout } from './useGridLayout';
import { useTileAccessibilityActions } from './useTileAccessibilityActions';

interface GridTileProps {
  tile: Tile;
  index: number;
  /** Differs from `index` while tiles are being reordered. */
  displayedIndex: number;
  isLast: boolean;
  isDragged: boolean;
  isEditing: boolean;
  items?: readonly InputItem[];
  layout: GridLayout;
  onStartEditing: () => void;
  onPreviewMove: (payload: DragPayload, toIndex: number) => void;
  onMove: (tileId: string, toIndex: number) => void;
}

export const GridTile = memo(function GridTile({
  tile,
  index,
  displayedIndex,
  isLast,
  isDragged,
  isEditing,
  items,
  layout,
  onStartEditing,
  onPreviewMove,
  onMove,
}: GridTileProps) {
  const { t } = useTranslation();
  const commands = useCommands();
  const navigation = useAppNavigation();
  const guardDoubleTap = useDoubleTapGuard();
  const dropStatus = useTileStatus(tile, true);
  const gesture = useDragSource({
    activation: 'longPress',
    getPayload: () => ({ kind: 'tile', tile }),
    onStart: onStartEditing,
  });

  const openEditor = () =>
    navigation.navigate('TileEditor', { tileId: tile.id });
  const pressTile = () => guardDoubleTap(() => commands.pressTile(tile));
  const accessibilityProps = useTileAccessibilityActions({
    isFirst: index === 0,
    isLast,
    onEdit: openEditor,
    onMoveBy: (indexOffset) => onMove(tile.id, index + indexOffset),
  });

  function describeDrop() {
    if (dropStatus === 'locked') return t('grid.dropHints.locked');
    if (dropStatus !== 'ready') return t('grid.dropHints.setup');
    return tile.steps.length > 1
      ? t('grid.dropHints.chain', { label: tile.label })
      : t(`actions.types.${getActionType(tile)}.dropHint`);
  }

  return (
    <DropTarget
      testID={`tile-${tile.label}`}
      style={{ width: layout.columnWidth, height: layout.rowHeight }}
      hint={describeDrop()}
      acceptsItems={(draggedItems) =>
        dropStatus !== 'appMissing' && acceptsItems(tile.steps, draggedItems)
      }
      onDropItems={(droppedItems) => commands.dropOnTile(tile, droppedItems)}
      tileHandlers={{
        accepts: (payload) =>
          payload.kind === 'tile' && payload.tile.gridId === tile.gridId,
        onHover: (payload) => onPreviewMove(payload, index),
        onDrop(payload) {
          if (payload.kind === 'tile') onMove(payload.tile.id, index);
        },
      }}
    >
      {(target) => (
        <GestureDetector gesture={gesture}>
          <Box
            collapsable={false}
            flex={1}
            paddingTop="s"
            opacity={isDragged ? 0.3 : 1}
          >
            <TileShift
              index={index}
              displayedIndex={displayedIndex}
              layout={layout}
            >
              <TileButton
                tile={tile}
                items={items}
                iconSize={layout.iconSize}
                isHighlighted={target.isHovered && !isEditing}
                onPress={isEditing ? openEditor : pressTile}
                onLongPress={onStartEditing}
                delayLongPress={DRAG_LONG_PRESS_MS}
                {...accessibilityProps}
                renderIcon={(icon) => (
                  <DropRing
                    target={target}
                    iconSize={layout.iconSize}
                    isEnabled={!isEditing}
                  >
                    {icon}
                    {isEditing ? (
                      <CornerBadge icon={Pencil} />
                    ) : (
                      <TileActivity tile={tile} />
                    )}
                  </DropRing>
                )}
              />
            </TileShift>
          </Box>
        </GestureDetector>
      )}
    </DropTarget>
  );
});
