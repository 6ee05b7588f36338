import { createStore } from 'zustand/vanilla';

import { getAppPackage } from '../models/tile';
import type { Runtime } from '../runtime/createRuntime';
import { logUnexpectedError } from '../services/failures';
import type { InstalledApp } from '../services/launcherService';
import type { TileStore } from './tileStore';

export interface InstalledAppState {
  /** Sorted by label. Null until `loadApps` succeeds. */
  apps: InstalledApp[] | null;
  /** Lists the uninstalled apps that tiles point at. */
  missingAppPackages: string[];
  iconUris: Partial<Record<string, string | null>>;
  loadApps(): Promise<void>;
  loadIcon(appPackage: string): void;
}

function normalizeLabel(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();
}

/** Returns the apps whose label contains `query`, ignoring case and accents. */
export function filterApps(
  apps: readonly InstalledApp[],
  query: string
): InstalledApp[] {
  const normalizedQuery = normalizeLabel(query);
  return apps.filter(({ label }) =>
    normalizeLabel(label).includes(normalizedQuery)
  );
}

export function createInstalledAppStore(runtime: Runtime, tiles: TileStore) {
  const { launcher, lifecycle } = runtime.services;
  const requestedIcons = new Set<string>();

  return createStore<InstalledAppState>((set, get) => {
    async function findMissingApps() {
      const appPackages = [
        ...new Set(
          tiles.getState().allTiles.flatMap((tile) => getAppPackage(tile) ?? [])
        ),
      ];
      const installedFlags = await Promise.all(
        appPackages.map((appPackage) => launcher.isAppInstalled(appPackage))
      );
      const missingAppPackages = appPackages.filter(
        (_, index) => !installedFlags[index]
      );
      if (missingAppPackages.join() !== get().missingAppPackages.join()) {
        set({ missingAppPackages });
      }
    }

    const checkApps = () => void findMissingApps().catch(logUnexpectedError);
    runtime.addSubscriptions(
      tiles.subscribe(checkApps),
      lifecycle.onForegroundChange((isForeground) => {
        if (isForeground) checkApps();
      })
    );

    return {
      apps: null,
      missingAppPackages: [],
      iconUris: {},

      async loadApps() {
        const { compare } = new Intl.Collator();
        const apps = [...(await launcher.listApps())];
        set({
          apps: apps.sort((first, second) =>
            compare(first.label, second.label)
          ),
        });
      },

      loadIcon(appPackage) {
        if (requestedIcons.has(appPackage)) return;
        requestedIcons.add(appPackage);
        launcher
          .getAppIconUri(appPackage)
          .then((uri) =>
            set({ iconUris: { ...get().iconUris, [appPackage]: uri } })
          )
          .catch(logUnexpectedError);
      },
    };
  });
}
