import { useStore, type StoreApi } from 'zustand';

import type { Stores } from '../stores/createStores';
import { useStores } from './useRuntime';

function createStoreHook<State>(
  selectStore: (stores: Stores) => StoreApi<State>
) {
  return function useStoreSelector<Selection>(
    selector: (state: State) => Selection
  ) {
    return useStore(selectStore(useStores()), selector);
  };
}

export const useDestinationStore = createStoreHook(
  (stores) => stores.destinations
);
export const useEntitlementStore = createStoreHook(
  (stores) => stores.entitlement
);
export const useFloatingShelfStore = createStoreHook(
  (stores) => stores.floatingShelf
);
export const useGridStore = createStoreHook((stores) => stores.grids);
export const useHistoryStore = createStoreHook((stores) => stores.history);
export const useInputStore = createStoreHook((stores) => stores.input);
export const useInstalledAppStore = createStoreHook(
  (stores) => stores.installedApps
);
export const useNavigationStore = createStoreHook(
  (stores) => stores.navigation
);
export const useNotificationStore = createStoreHook(
  (stores) => stores.notifications
);
export const usePresetStore = createStoreHook((stores) => stores.presets);
export const useQueueStore = createStoreHook((stores) => stores.queue);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useShelfStore = createStoreHook((stores) => stores.shelf);
export const useStartupStore = createStoreHook((stores) => stores.startup);
export const useTileStore = createStoreHook((stores) => stores.tiles);
