import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { DropZone } from '../../components/drag/DropZone';
import { useDropScrollArea } from '../../components/drag/useDropScrollArea';
import { useDropTarget } from '../../components/drag/useDropTarget';
import { useGridTiles } from '../../hooks/selectorHooks';
import type { InputItem } from '../../models/inputItem';
import type { Tile } from '../../models/tile';
import { EmptyGrid } from './EmptyGrid';
import { GridTile } from './GridTile';
import { useAddTile } from './useAddTile';
import { COLUMN_COUNT, type GridLayout } from './useGridLayout';
import { useTileOrder } from './useTileOrder';

/** Leaves room for the ring around a tile in the first row. */
const TOP_PADDING = 6;

interface GridPageProps {
  gridId: string;
  isActive: boolean;
  isEditing: boolean;
  items?: readonly InputItem[];
  layout: GridLayout;
  onStartEditing: () => void;
}

export const GridPage = memo(function GridPage({
  gridId,
  isActive,
  ...tileProps
}: GridPageProps) {
  const { isEditing, layout } = tileProps;
  const tiles = useGridTiles(gridId);
  const addTile = useAddTile(gridId);
  const { displayedIds, draggedTileId, previewMove, moveTile } = useTileOrder(
    gridId,
    tiles
  );
  const lastIndex = tiles.length - 1;
  const rowCount = Math.ceil(tiles.length / COLUMN_COUNT);

  // The page itself takes a new tile, and a tile that is moved past the last.
  const { viewProps } = useDropTarget({
    accepts: (payload) =>
      payload.kind === 'newTile' ||
      (payload.kind === 'tile' && payload.tile.gridId === gridId),
    onHover: (payload) => previewMove(payload, lastIndex),
    onDrop(payload) {
      if (payload.kind === 'newTile') void addTile(payload.source);
      if (payload.kind === 'tile') void moveTile(payload.tile.id, lastIndex);
    },
  });
  const { listRef, contentOriginRef, onScroll } = useDropScrollArea<Tile>(
    viewProps.ref,
    TOP_PADDING + rowCount * layout.rowHeight,
    isActive
  );

  function getWindowSize() {
    if (!isActive) return 1;
    // A dragged tile must stay mounted, however far the list scrolls.
    return isEditing ? 3 + rowCount : 3;
  }

  return (
    <View {...viewProps} style={{ flex: 1 }}>
      <DropZone isEnabled isScrolling>
        <Animated.FlatList
          ref={listRef}
          testID={isActive ? 'grid-page' : undefined}
          data={tiles}
          numColumns={COLUMN_COUNT}
          initialNumToRender={layout.maxVisibleRowCount}
          windowSize={getWindowSize()}
          removeClippedSubviews={false}
          scrollsToTop={isActive}
          onScroll={onScroll}
          getItemLayout={(_, rowIndex) => ({
            index: rowIndex,
            length: layout.rowHeight,
            offset: TOP_PADDING + rowIndex * layout.rowHeight,
          })}
          contentContainerStyle={{ flexGrow: 1 }}
          columnWrapperStyle={{ paddingHorizontal: layout.pagePadding }}
          ListHeaderComponent={
            <View
              ref={contentOriginRef}
              collapsable={false}
              style={{ height: TOP_PADDING }}
            />
          }
          ListEmptyComponent={<EmptyGrid />}
          renderItem={({ item: tile, index }) => (
            <GridTile
              {...tileProps}
              tile={tile}
              index={index}
              displayedIndex={displayedIds.indexOf(tile.id)}
              isLast={index === lastIndex}
              isDragged={tile.id === draggedTileId}
              onPreviewMove={previewMove}
              onMove={moveTile}
            />
          )}
        />
      </DropZone>
    </View>
  );
});
