import { useEffect, useMemo } from 'react';

import type { StepReferences } from '../actions/action';
import { getTileStatus } from '../actions/tileStatus';
import { isFeatureLocked, type Feature } from '../models/entitlement';
import { EMPTY_SHELF_SUMMARY } from '../models/shelfItem';
import type { Tile, TileDraft } from '../models/tile';
import { logUnexpectedError } from '../services/failures';
import {
  useDestinationStore,
  useEntitlementStore,
  useGridStore,
  useInstalledAppStore,
  usePresetStore,
  useQueueStore,
  useSettingsStore,
  useShelfStore,
  useTileStore,
} from './storeHooks';

const NO_TILES: Tile[] = [];

export function useGrid(gridId: string) {
  return useGridStore(({ grids }) => grids.find(({ id }) => id === gridId));
}

export function useActiveGridId() {
  return useSettingsStore((state) => state.activeGridId);
}

export function useGridTiles(gridId: string) {
  return useTileStore((state) => state.tilesByGridId[gridId] ?? NO_TILES);
}

export function useTile(tileId: string) {
  return useTileStore(({ allTiles }) =>
    allTiles.find(({ id }) => id === tileId)
  );
}

export function useStepReferences(): StepReferences {
  const presets = usePresetStore((state) => state.presets);
  const destinations = useDestinationStore((state) => state.destinations);
  return useMemo(() => ({ presets, destinations }), [presets, destinations]);
}

/** `hasItems` is whether the user holds items to drop on the tile. */
export function useTileStatus(tile: TileDraft, hasItems = false) {
  const references = useStepReferences();
  const entitlementStatus = useEntitlementStore((state) => state.status);
  const missingAppPackages = useInstalledAppStore(
    (state) => state.missingAppPackages
  );
  return getTileStatus(
    tile,
    { ...references, entitlementStatus, missingAppPackages },
    hasItems
  );
}

/** Returns a value from 0 to 1, or null if the tile has no active task. */
export function useTileProgress(tileId: string) {
  return useQueueStore((state) => state.progressByTileId[tileId] ?? null);
}

/** Returns undefined once the task has ended. */
export function useActiveTask(taskId: string) {
  return useQueueStore((state) => state.activeTasks[taskId]);
}

export function useIsFeatureLocked(feature: Feature) {
  return useEntitlementStore(({ status }) => isFeatureLocked(feature, status));
}

export function useShelfSummary(gridId: string) {
  return useShelfStore(
    (state) => state.summaries[gridId] ?? EMPTY_SHELF_SUMMARY
  );
}

/** Returns the loaded items, newest first, or undefined before the first page. */
export function useShelfItems(gridId: string) {
  const loadShelf = useShelfStore((state) => state.loadShelf);
  useEffect(() => {
    loadShelf(gridId).catch(logUnexpectedError);
  }, [gridId, loadShelf]);
  return useShelfStore((state) => state.itemsByGridId[gridId]);
}

export function useAppIconUri(appPackage: string) {
  const loadIcon = useInstalledAppStore((state) => state.loadIcon);
  useEffect(() => loadIcon(appPackage), [appPackage, loadIcon]);
  return useInstalledAppStore((state) => state.iconUris[appPackage] ?? null);
}
