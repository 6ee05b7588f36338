import type { ItemSource } from '../actions/chain';
import { buildShortenDraft, listTileSources } from '../actions/tileDefaults';
import { findSetupProblem, getTileStatus } from '../actions/tileStatus';
import { i18n } from '../i18n';
import { isFeatureLocked, type Feature } from '../models/entitlement';
import { AppError } from '../models/failure';
import type { InputItem } from '../models/inputItem';
import type { KeyCombination } from '../models/keyCombination';
import { getShelfItemId } from '../models/shelfItem';
import {
  DEFAULT_SHORTEN_SHORTCUT,
  formatShortcut,
  hasBuiltInShortenShortcut,
  parseGridShortcut,
} from '../models/shortcut';
import {
  getActionType,
  getAppPackage,
  getDirectoryUri,
  type Tile,
  type TileDraft,
} from '../models/tile';
import type { Runtime } from '../runtime/createRuntime';
import type { DataStores } from './dataStores';
import { showErrorNotice } from './showErrorNotice';

/**
 * Creates what a tap, a drop or a key press does. A command resolves to whether
 * it took effect. If not, it has shown a notice or requested the screen that
 * can help, and the items stay where they were.
 */
export function createTileCommands(runtime: Runtime, stores: DataStores) {
  const { services, showNotice } = runtime;
  const { input, tiles } = stores;
  const { requestNavigation } = stores.navigation.getState();
  // A second tap can arrive before the first has taken the items.
  const pendingItems = new Set<InputItem>();

  function reportErrors<Parameters extends unknown[]>(
    command: (...parameters: Parameters) => Promise<boolean>
  ) {
    return (...parameters: Parameters) =>
      command(...parameters).catch((error: unknown) => {
        showErrorNotice(runtime, error);
        return false;
      });
  }

  async function runDropOnce(
    [firstItem]: readonly InputItem[],
    runDrop: () => Promise<boolean>
  ) {
    if (!firstItem) return runDrop();
    if (pendingItems.has(firstItem)) return false;
    pendingItems.add(firstItem);
    return runDrop().finally(() => pendingItems.delete(firstItem));
  }

  function requireFeature(feature: Feature): boolean {
    const isLocked = isFeatureLocked(feature, runtime.entitlement.getStatus());
    if (isLocked) requestNavigation({ target: 'subscription' });
    return !isLocked;
  }

  function requireReadyTile(tile: Tile): boolean {
    const environment = {
      entitlementStatus: runtime.entitlement.getStatus(),
      presets: stores.presets.getState().presets,
      destinations: stores.destinations.getState().destinations,
      missingAppPackages: stores.installedApps.getState().missingAppPackages,
    };
    const status = getTileStatus(tile, environment, true);
    if (status === 'ready') return true;
    if (status === 'appMissing') throw new AppError('appNotFound');

    const step = findSetupProblem(tile.steps, environment)?.step;
    const destinationId = step && 'destinationId' in step && step.destinationId;
    if (status === 'locked') {
      requestNavigation({ target: 'subscription' });
    } else if (destinationId && status !== 'needsDestination') {
      requestNavigation({ target: 'destinationEditor', destinationId });
    } else {
      requestNavigation({ target: 'tileEditor', tileId: tile.id });
    }
    return false;
  }

  const submitItems = (tile: TileDraft, items: readonly InputItem[]) =>
    runDropOnce(items, async () => {
      const result = await runtime.submitItems(tile, items);
      if (result.type === 'rejected') throw new AppError(result.failure);
      if (result.type === 'locked')
        requestNavigation({ target: 'subscription' });
      else input.getState().takeItems(items);
      return result.type === 'submitted';
    });

  async function dropOnTile(tile: Tile, items: readonly InputItem[]) {
    return requireReadyTile(tile) && submitItems(tile, items);
  }

  async function openDirectory(tile: Tile, directoryUri: string) {
    if (await services.files.hasDirectoryAccess(directoryUri)) {
      return services.launcher.openDirectory(directoryUri);
    }
    requestNavigation({ target: 'tileEditor', tileId: tile.id });
    throw new AppError('directoryAccessLost');
  }

  async function pressTile(tile: Tile) {
    const { items } = input.getState();
    if (items.length > 0) return dropOnTile(tile, items);

    const appPackage = getAppPackage(tile);
    const directoryUri = tile.kind === 'directory' && getDirectoryUri(tile);
    if (appPackage) await services.launcher.openApp(appPackage);
    else if (directoryUri) await openDirectory(tile, directoryUri);
    else if (requireReadyTile(tile))
      requestNavigation({ target: 'tile', tileId: tile.id });
    return Boolean(appPackage ?? directoryUri);
  }

  async function pickItemsForTile(tile: Tile, source: ItemSource) {
    if (!requireReadyTile(tile)) return false;
    const items = await input.getState().pickItems(source);
    return items.length > 0 && submitItems(tile, items);
  }

  const dropOnShelf = (gridId: string, items: readonly InputItem[]) =>
    runDropOnce(items, async () => {
      const { addShelfItems, moveItems } = stores.shelf.getState();
      const shelfItemIds = items.flatMap((item) => getShelfItemId(item) ?? []);
      if (shelfItemIds.length === items.length) {
        await moveItems(shelfItemIds, gridId);
        input.getState().takeItems(items);
        return true;
      }
      const { addedItems, failure } = await addShelfItems(gridId, items);
      input.getState().takeItems(addedItems);
      if (failure) throw new AppError(failure);
      const count = addedItems.length;
      showNotice({
        tone: 'success',
        message: i18n.t('notifications.addedToShelf', { count }),
      });
      return true;
    });

  async function dropOnAddArea(gridId: string, items: readonly InputItem[]) {
    const usableItems = items.filter(
      (item) => listTileSources([item]).length > 0
    );
    let tileId: string | null = null;
    for (const source of listTileSources(usableItems)) {
      tileId = await tiles.getState().createTile(gridId, source);
    }
    if (!tileId) throw new AppError('notTileSource');
    input.getState().takeItems(usableItems);
    requestNavigation({ target: 'tileEditor', tileId });
    return true;
  }

  async function sendSharedItems(target: Tile | { shelfGridId: string }) {
    const { sharedItems } = input.getState();
    if (sharedItems.length === 0 || !requireFeature('shareEntry')) return false;
    return 'shelfGridId' in target
      ? dropOnShelf(target.shelfGridId, sharedItems)
      : dropOnTile(target, sharedItems);
  }

  async function shortenSelection(tile: TileDraft) {
    const { items } = input.getState();
    const clipboardItem =
      items.length === 0 && (await services.clipboard.readItem());
    return submitItems(tile, clipboardItem ? [clipboardItem] : items);
  }

  async function pressKeys(combination: KeyCombination) {
    const shortcut = formatShortcut(combination);
    const gridNumber = parseGridShortcut(shortcut);
    if (gridNumber !== null) {
      const grid = stores.grids.getState().grids[gridNumber - 1];
      if (grid) stores.settings.getState().selectGrid(grid.id);
      return grid !== undefined;
    }

    const { allTiles } = tiles.getState();
    const tile = allTiles.find((candidate) => candidate.shortcut === shortcut);
    const isDefault =
      shortcut === DEFAULT_SHORTEN_SHORTCUT &&
      hasBuiltInShortenShortcut(allTiles);
    if ((!tile && !isDefault) || !requireFeature('shortcuts')) return false;
    return tile && getActionType(tile) !== 'shortenUrl'
      ? pressTile(tile)
      : shortenSelection(tile ?? buildShortenDraft());
  }

  return {
    /** Drops the input bar's items, or opens the tile, or asks for items. */
    pressTile: reportErrors(pressTile),
    /** Requests the screen that supplies what the tile lacks, if anything. */
    openTileSetup: reportErrors(async (tile: Tile) => requireReadyTile(tile)),
    pickItemsForTile: reportErrors(pickItemsForTile),
    dropOnTile: reportErrors(dropOnTile),
    /** Moves items that are all on a shelf already, and copies any others. */
    dropOnShelf: reportErrors(dropOnShelf),
    /** Makes tiles of directories and links, and requests the Tile Editor. */
    dropOnAddArea: reportErrors(dropOnAddArea),
    sendSharedItems: reportErrors(sendSharedItems),
    pressKeys: reportErrors(pressKeys),
    /** Takes a final dot of the selection to be the end of its sentence. */
    shortenText: reportErrors((text: string) =>
      submitItems(buildShortenDraft(), [
        { kind: 'text', text: text.trim().replace(/\.$/, '') },
      ])
    ),
  };
}

export type TileCommands = ReturnType<typeof createTileCommands>;
