import { i18n } from '../i18n';
import { parseDeepLink, type DeepLink } from '../models/deepLink';
import type { Runtime } from '../runtime/createRuntime';
import type { DataStores } from './dataStores';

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

export function openDeepLink(
  url: string,
  runtime: Runtime,
  stores: DataStores
) {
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
