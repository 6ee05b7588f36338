import { createStore } from 'zustand/vanilla';

import type { Repositories } from '../database/database';
import { i18n } from '../i18n';
import { AppError } from '../models/failure';
import type { Grid } from '../models/grid';
import { applyOrder } from '../models/ordering';
import { nameSchema } from '../models/validation';
import type { Runtime } from '../runtime/createRuntime';
import { logUnexpectedError } from '../services/failures';
import type { SettingsStore } from './settingsStore';
import type { ShelfStore } from './shelfStore';
import type { TileStore } from './tileStore';

export interface GridState {
  grids: Grid[];
  loadGrids(): Promise<void>;
  /** Appends a grid and returns its ID. */
  createGrid(name: string): Promise<string>;
  renameGrid(id: string, name: string): Promise<void>;
  reorderGrids(orderedIds: readonly string[]): Promise<void>;
  /** Deletes a grid with its tiles and shelf. Rejects for the last grid. */
  deleteGrid(id: string): Promise<void>;
}

/** Returns an unused name such as `Grid 2`. */
export function suggestGridName(grids: readonly Grid[]): string {
  for (let number = grids.length + 1; ; number += 1) {
    const name = i18n.t('actions.gridName', { number });
    if (!grids.some((grid) => grid.name === name)) return name;
  }
}

/** Returns the default and active grid that remain. */
async function deleteGridRows(
  { grids, settings, shelfItems }: Repositories,
  id: string
) {
  const remainingIds = (await grids.listGrids())
    .map((grid) => grid.id)
    .filter((gridId) => gridId !== id);
  const [firstId] = remainingIds;
  if (!firstId) throw new AppError('lastGrid');

  const previous = await settings.getSettings();
  const defaultGridId =
    previous.defaultGridId === id ? firstId : previous.defaultGridId;
  const activeGridId =
    previous.activeGridId === id ? defaultGridId : previous.activeGridId;
  await settings.saveSettings({ ...previous, defaultGridId, activeGridId });
  await shelfItems.releaseGridItems(id, defaultGridId);
  await grids.deleteGrid(id);
  await grids.setPositions(remainingIds);
  return { defaultGridId, activeGridId };
}

export function createGridStore(
  { database, services, storage }: Runtime,
  {
    settings,
    shelf,
    tiles,
  }: { settings: SettingsStore; shelf: ShelfStore; tiles: TileStore }
) {
  return createStore<GridState>((set, get) => ({
    grids: [],

    async loadGrids() {
      set({ grids: await database.grids.listGrids() });
    },

    async createGrid(name) {
      const id = services.generateUuid();
      await database.grids.appendGrid(id, nameSchema.parse(name));
      await get().loadGrids();
      return id;
    },

    async renameGrid(id, name) {
      await database.grids.renameGrid(id, nameSchema.parse(name));
      await get().loadGrids();
    },

    async reorderGrids(orderedIds) {
      await database.runTransaction(async ({ grids }) =>
        grids.setPositions(applyOrder(await grids.listGrids(), orderedIds))
      );
      await get().loadGrids();
    },

    async deleteGrid(id) {
      settings.setState(
        await database.runTransaction((transaction) =>
          deleteGridRows(transaction, id)
        )
      );
      await Promise.all([
        get().loadGrids(),
        tiles.getState().loadGridTiles(id),
        shelf.getState().refreshShelves(),
      ]);
      // The rows record which files remain, so the next start can finish this.
      await storage.shelf.deleteGridFiles(id).catch(logUnexpectedError);
    },
  }));
}
