import { createStore } from 'zustand/vanilla';

import { buildTileDraft, type TileSource } from '../actions/tileDefaults';
import { storedTileSchema } from '../actions/tileForm';
import { AppError } from '../models/failure';
import { applyOrder } from '../models/ordering';
import {
  DEFAULT_SHORTEN_SHORTCUT,
  findShortcutConflict,
} from '../models/shortcut';
import { getActionType, type Tile, type TileDraft } from '../models/tile';
import type { Runtime } from '../runtime/createRuntime';

export interface TileState {
  /** Holds each grid's tiles in order. A grid without tiles may be absent. */
  tilesByGridId: Partial<Record<string, Tile[]>>;
  allTiles: Tile[];
  loadAllTiles(): Promise<void>;
  loadGridTiles(gridId: string): Promise<void>;
  /** Appends a tile with its defaults and returns its ID. */
  createTile(gridId: string, source: TileSource): Promise<string>;
  saveTile(id: string, draft: TileDraft): Promise<void>;
  reorderTiles(gridId: string, orderedIds: readonly string[]): Promise<void>;
  deleteTile(id: string): Promise<void>;
  /** Takes `shortcut` from the tile that has it. Null clears the shortcut. */
  setShortcut(id: string, shortcut: string | null): Promise<void>;
}

export function createTileStore({ database, services }: Runtime) {
  return createStore<TileState>((set, get) => {
    function setTiles(tilesByGridId: TileState['tilesByGridId']) {
      const allTiles = Object.values(tilesByGridId).flatMap(
        (tiles) => tiles ?? []
      );
      set({ tilesByGridId, allTiles });
    }

    async function reloadGridOfTile(id: string) {
      const tile = get().allTiles.find((candidate) => candidate.id === id);
      if (tile) await get().loadGridTiles(tile.gridId);
    }

    return {
      tilesByGridId: {},
      allTiles: [],

      async loadAllTiles() {
        const tilesByGridId: TileState['tilesByGridId'] = {};
        for (const tile of await database.tiles.listTiles()) {
          (tilesByGridId[tile.gridId] ??= []).push(tile);
        }
        setTiles(tilesByGridId);
      },

      async loadGridTiles(gridId) {
        const tiles = await database.tiles.listGridTiles(gridId);
        setTiles({ ...get().tilesByGridId, [gridId]: tiles });
      },

      async createTile(gridId, source) {
        const id = services.generateUuid();
        await database.runTransaction(
          async ({ tiles, presets, destinations }) => {
            const draft = storedTileSchema.parse(
              buildTileDraft(source, {
                presets: await presets.listPresets(),
                destinations: await destinations.listDestinations(),
              })
            );
            const takesDefaultShortcut =
              getActionType(draft) === 'shortenUrl' &&
              !findShortcutConflict(
                DEFAULT_SHORTEN_SHORTCUT,
                await tiles.listShortcutTiles(),
                id
              );
            const shortcut = takesDefaultShortcut
              ? DEFAULT_SHORTEN_SHORTCUT
              : null;
            await tiles.appendTile({ ...draft, id, gridId, shortcut });
          }
        );
        await get().loadGridTiles(gridId);
        return id;
      },

      async saveTile(id, draft) {
        await database.tiles.updateTile(id, storedTileSchema.parse(draft));
        await reloadGridOfTile(id);
      },

      async reorderTiles(gridId, orderedIds) {
        await database.runTransaction(async ({ tiles }) =>
          tiles.setPositions(
            applyOrder(await tiles.listGridTiles(gridId), orderedIds)
          )
        );
        await get().loadGridTiles(gridId);
      },

      async deleteTile(id) {
        await database.runTransaction(async ({ tiles }) => {
          const tile = await tiles.findTile(id);
          if (!tile) return;
          await tiles.deleteTile(id);
          await tiles.setPositions(
            applyOrder(await tiles.listGridTiles(tile.gridId), [])
          );
        });
        await reloadGridOfTile(id);
      },

      async setShortcut(id, shortcut) {
        const previousOwner = await database.runTransaction(
          async ({ tiles }) => {
            const conflict =
              shortcut === null
                ? null
                : findShortcutConflict(
                    shortcut,
                    await tiles.listShortcutTiles(),
                    id
                  );
            if (conflict && conflict.type !== 'tile')
              throw new AppError('shortcutUnavailable');
            if (conflict) await tiles.setShortcut(conflict.tile.id, null);
            await tiles.setShortcut(id, shortcut);
            return conflict?.tile;
          }
        );
        if (previousOwner) await get().loadGridTiles(previousOwner.gridId);
        await reloadGridOfTile(id);
      },
    };
  });
}

export type TileStore = ReturnType<typeof createTileStore>;
