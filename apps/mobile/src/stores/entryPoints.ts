import pLimit from 'p-limit';

import { i18n } from '../i18n';
import {
  buildDeepLink,
  parseDeepLink,
  type DeepLink,
} from '../models/deepLink';
import type { Runtime } from '../runtime/createRuntime';
import type { LauncherShortcut } from '../services/entryPointService';
import { logUnexpectedError } from '../services/failures';
import type { DataStores } from './dataStores';
import type { TileCommands } from './tileCommands';

const MAX_SHORTCUT_COUNT = 4;
const RECENT_TILE_COUNT = 2;

/** Returns undefined if the link names a grid or a tile that is gone. */
function findLinkedGridId(
  link: DeepLink,
  { grids, settings, tiles }: DataStores
) {
  const { activeGridId, defaultGridId } = settings.getState();
  switch (link.target) {
    case 'grid':
      return grids
        .getState()
        .grids.find(({ id }) => id === (link.gridId ?? defaultGridId))?.id;
    case 'tile':
      return tiles.getState().allTiles.find(({ id }) => id === link.tileId)
        ?.gridId;
    default:
      return activeGridId;
  }
}

function openDeepLink(url: string, runtime: Runtime, stores: DataStores) {
  const link = parseDeepLink(url);
  if (!link) return;
  const gridId = findLinkedGridId(link, stores);
  if (!gridId) {
    runtime.showNotice({
      tone: 'info',
      message: i18n.t('notifications.linkTargetMissing'),
    });
    return;
  }
  stores.settings.getState().selectGrid(gridId);
  stores.navigation
    .getState()
    .requestNavigation(link.target === 'grid' ? { target: 'grid' } : link);
}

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
  return shortcuts.slice(0, MAX_SHORTCUT_COUNT);
}

/** Connects links, shares and launcher shortcuts to the loaded stores. */
export function connectEntryPoints(
  runtime: Runtime,
  stores: DataStores,
  commands: TileCommands
) {
  const { entryPoints, sharing } = runtime.services;
  const { receiveItems, addSharedItems } = stores.input.getState();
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
    entryPoints.onDeepLink((url) => openDeepLink(url, runtime, stores)),
    sharing.onShareReceived((incoming) =>
      receiveItems(incoming).then(addSharedItems)
    ),
    sharing.onShortenRequested(commands.shortenText),
    stores.grids.subscribe(publishShortcuts),
    stores.tiles.subscribe(publishShortcuts),
    runtime.onTaskSubmitted(publishShortcuts)
  );
  void publishShortcuts();
}
