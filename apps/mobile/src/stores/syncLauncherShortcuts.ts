import pLimit from 'p-limit';

import { i18n } from '../i18n';
import { buildDeepLink } from '../models/deepLink';
import type { Runtime } from '../runtime/createRuntime';
import {
  MAX_LAUNCHER_SHORTCUT_COUNT,
  type LauncherShortcut,
} from '../services/entryPointService';
import { logUnexpectedError } from '../services/failures';
import type { DataStores } from './dataStores';

const RECENT_TILE_COUNT = 2;

async function listLauncherShortcuts(
  { database }: Runtime,
  { grids }: DataStores
) {
  const recentTiles = await database.tiles.listRecentTiles(RECENT_TILE_COUNT);
  const shortcuts: LauncherShortcut[] = [
    {
      kind: 'shelf',
      title: i18n.t('notifications.shelfShortcut'),
      deepLink: buildDeepLink({ target: 'shelf' }),
    },
    ...recentTiles.map(({ id, label }) => ({
      kind: 'tile' as const,
      title: label,
      deepLink: buildDeepLink({ target: 'tile', tileId: id }),
    })),
    ...grids.getState().grids.map(({ id, name }) => ({
      kind: 'grid' as const,
      title: name,
      deepLink: buildDeepLink({ target: 'grid', gridId: id }),
    })),
  ];
  return shortcuts.slice(0, MAX_LAUNCHER_SHORTCUT_COUNT);
}

/** Publishes the launcher shortcuts now and whenever they change. */
export function syncLauncherShortcuts(runtime: Runtime, stores: DataStores) {
  const { entryPoints } = runtime.services;
  const serialize = pLimit(1);
  let publishedJson = '';

  const publishShortcuts = () =>
    serialize(async () => {
      const shortcuts = await listLauncherShortcuts(runtime, stores);
      const json = JSON.stringify(shortcuts);
      // Android limits how often an app may replace its shortcuts.
      if (json === publishedJson) return;
      await entryPoints.setLauncherShortcuts(shortcuts);
      publishedJson = json;
    }).catch(logUnexpectedError);

  runtime.addSubscriptions(
    stores.grids.subscribe(publishShortcuts),
    stores.tiles.subscribe(publishShortcuts),
    runtime.onTaskSubmitted(publishShortcuts)
  );
  void publishShortcuts();
}
