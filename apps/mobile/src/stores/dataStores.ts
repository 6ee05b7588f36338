import type { Runtime } from '../runtime/createRuntime';
import { createDestinationStore } from './destinationStore';
import { createEntitlementStore } from './entitlementStore';
import { createFloatingShelfStore } from './floatingShelfStore';
import { createGridStore } from './gridStore';
import { createHistoryStore } from './historyStore';
import { createInputStore } from './inputStore';
import { createInstalledAppStore } from './installedAppStore';
import { createNavigationStore } from './navigationStore';
import { createNotificationStore } from './notificationStore';
import { createPresetStore } from './presetStore';
import { createQueueStore } from './queueStore';
import { createSettingsStore } from './settingsStore';
import { createShelfStore } from './shelfStore';
import { createTileStore } from './tileStore';

/** Creates one empty store per concern. */
export function createDataStores(runtime: Runtime) {
  const destinations = createDestinationStore(runtime);
  const settings = createSettingsStore(runtime);
  const shelf = createShelfStore(runtime);
  const tiles = createTileStore(runtime);

  return {
    destinations,
    settings,
    shelf,
    tiles,
    entitlement: createEntitlementStore(runtime),
    floatingShelf: createFloatingShelfStore(runtime, { settings, shelf }),
    grids: createGridStore(runtime, { settings, shelf, tiles }),
    history: createHistoryStore(runtime, { destinations, tiles }),
    input: createInputStore(runtime),
    installedApps: createInstalledAppStore(runtime, tiles),
    navigation: createNavigationStore(),
    notifications: createNotificationStore(runtime, settings),
    presets: createPresetStore(runtime),
    queue: createQueueStore(runtime),
  };
}

export type DataStores = ReturnType<typeof createDataStores>;
