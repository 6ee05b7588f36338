import { useCallback, useState } from 'react';

import type { DragPayload } from '../../components/drag/dragPayload';
import { useDragStore } from '../../components/drag/DragProvider';
import { useRunAction } from '../../hooks/useRunAction';
import { useStores } from '../../hooks/useRuntime';
import { moveId } from '../../models/ordering';
import type { Tile } from '../../models/tile';

interface TileMove {
  tileId: string;
  toIndex: number;
}

/** Holds the order that tiles show during a reordering drag and its save. */
export function useTileOrder(gridId: string, tiles: readonly Tile[]) {
  const { reorderTiles } = useStores().tiles.getState();
  const runAction = useRunAction();
  const drag = useDragStore(({ payload }) =>
    payload?.kind === 'tile' ? payload : null
  );
  const isOverTarget = useDragStore(
    ({ payload, hoveredTargetId }) =>
      payload?.kind === 'tile' && hoveredTargetId !== null
  );
  const [hover, setHover] = useState<{
    payload: DragPayload;
    toIndex: number;
  }>();
  const [savingMove, setSavingMove] = useState<TileMove | null>(null);

  const previewMove = useCallback((payload: DragPayload, toIndex: number) => {
    if (payload.kind === 'tile') setHover({ payload, toIndex });
  }, []);

  const moveTile = useCallback(
    async (tileId: string, toIndex: number) => {
      if (tiles[toIndex]?.id === tileId) return;
      setSavingMove({ tileId, toIndex });
      const orderedIds = moveId(
        tiles.map(({ id }) => id),
        tileId,
        toIndex
      );
      await runAction(() => reorderTiles(gridId, orderedIds));
      setSavingMove(null);
    },
    [gridId, reorderTiles, runAction, tiles]
  );

  const move =
    drag && isOverTarget && hover?.payload === drag
      ? { tileId: drag.tile.id, toIndex: hover.toIndex }
      : savingMove;
  const tileIds = tiles.map(({ id }) => id);

  return {
    displayedIds: move ? moveId(tileIds, move.tileId, move.toIndex) : tileIds,
    draggedTileId: drag?.tile.id,
    previewMove,
    moveTile,
  };
}
