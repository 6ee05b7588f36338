import { useCallback, useEffect, useMemo, useState } from 'react';

import { useShelfSummary } from '../../hooks/selectorHooks';
import { useShelfStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';

/** Tracks the selection over the whole shelf, including its unloaded pages. */
export function useShelfSelection(gridId: string, isSheetOpen: boolean) {
  const runAction = useRunAction();
  const summary = useShelfSummary(gridId);
  const listItemIds = useShelfStore((state) => state.listItemIds);
  const [allIds, setAllIds] = useState<readonly string[]>([]);
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(
    null
  );
  const isSelecting = checkedIds !== null;

  if (isSelecting && (!isSheetOpen || summary.itemCount === 0))
    setCheckedIds(null);

  // `summary` changes when a task moves a selected item off the shelf.
  useEffect(() => {
    if (isSelecting) void runAction(() => listItemIds(gridId).then(setAllIds));
  }, [gridId, isSelecting, summary, listItemIds, runAction]);

  const selectedIds = useMemo(
    () => allIds.filter((id) => checkedIds?.has(id)),
    [allIds, checkedIds]
  );

  const toggleItem = useCallback((id: string) => {
    setCheckedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  return {
    isSelecting,
    /** Follows the order in which the items were added. */
    selectedIds,
    /** Returns undefined outside selection mode. */
    isItemSelected: (id: string) => checkedIds?.has(id),
    toggleItem,
    selectAll: () => setCheckedIds(new Set(allIds)),
    selectNone: () => setCheckedIds(new Set()),
    stopSelecting: () => setCheckedIds(null),
  };
}
