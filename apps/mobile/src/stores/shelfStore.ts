import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { InputItem } from '../models/inputItem';
import type { ShelfItem, ShelfSummary } from '../models/shelfItem';
import type { Runtime } from '../runtime/createRuntime';
import { logUnexpectedError } from '../services/failures';
import type { FailedCopy, ShelfAddResult } from '../storage/shelfAdder';

/** Outlasts the toast that offers Undo. */
const UNDO_WINDOW_MS = 10_000;
const PAGE_SIZE = 50;
const REFRESH_DELAY_MS = 200;

export interface ShelfState {
  /** An empty shelf has no summary. */
  summaries: Partial<Record<string, ShelfSummary>>;
  /** Holds the loaded pages, newest item first. */
  itemsByGridId: Partial<Record<string, ShelfItem[]>>;
  /** Counts the items that are being copied to each shelf. */
  addingCounts: Partial<Record<string, number>>;
  refreshShelves(): Promise<void>;
  /** Loads the first page, unless it is loaded. */
  loadShelf(gridId: string): Promise<void>;
  loadMoreItems(gridId: string): Promise<void>;
  /** Lists a whole shelf, loaded or not, in the order of adding. */
  listItemIds(gridId: string): Promise<string[]>;
  getInputItems(ids: readonly string[]): Promise<InputItem[]>;
  addShelfItems(
    gridId: string,
    items: readonly InputItem[]
  ): Promise<ShelfAddResult>;
  /** Finishes the drops that a kill interrupted. */
  resumeCopies(): Promise<FailedCopy[]>;
  /**
   * The files are deleted after `UNDO_WINDOW_MS`. A removal within that time
   * joins the previous one, so `undo` restores all `count` items.
   */
  removeItems(
    ids: readonly string[]
  ): Promise<{ count: number; undo(): Promise<void> }>;
  clearShelf(gridId: string): Promise<void>;
  moveItems(ids: readonly string[], targetGridId: string): Promise<void>;
  shareItems(ids: readonly string[]): Promise<void>;
  /** Opens a file in the system's viewer and a link in the browser. */
  previewItem(item: ShelfItem): Promise<void>;
}

export function createShelfStore(runtime: Runtime) {
  const { database, services, storage } = runtime;
  const { shelfItems } = database;
  // Pages are read by offset, so a refresh must not overlap a page load.
  const serializeReads = pLimit(1);
  let undoableIds: readonly string[] = [];
  let undoTimer: ReturnType<typeof setTimeout> | undefined;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the IDs of the items whose removal could still be undone. */
  function closeUndoWindow() {
    const ids = undoableIds;
    undoableIds = [];
    clearTimeout(undoTimer);
    return ids;
  }

  return createStore<ShelfState>((set, get) => {
    async function loadNextPage(gridId: string) {
      const loadedItems = get().itemsByGridId[gridId];
      const page = await shelfItems.listItems(
        gridId,
        PAGE_SIZE,
        loadedItems?.length
      );
      if (loadedItems && page.length === 0) return;
      const itemsById = new Map(
        [...(loadedItems ?? []), ...page].map((item) => [item.id, item])
      );
      set({
        itemsByGridId: {
          ...get().itemsByGridId,
          [gridId]: [...itemsById.values()],
        },
      });
    }

    const refreshShelves = () =>
      serializeReads(async () => {
        clearTimeout(refreshTimer);
        refreshTimer = undefined;
        const itemsByGridId: ShelfState['itemsByGridId'] = {};
        for (const [gridId, items = []] of Object.entries(
          get().itemsByGridId
        )) {
          const limit = Math.max(PAGE_SIZE, items.length);
          itemsByGridId[gridId] = await shelfItems.listItems(gridId, limit);
        }
        set({ itemsByGridId, summaries: await shelfItems.getSummaries() });
      });

    async function deleteItems(
      ids: readonly string[],
      previousState: 'ready' | 'removed'
    ) {
      await shelfItems.changeState(ids, previousState, 'deleted');
      await refreshShelves();
      await storage.shelf.purgeItems().catch(logUnexpectedError);
    }

    function changeAddingCount(gridId: string, difference: number) {
      const { addingCounts } = get();
      const count = (addingCounts[gridId] ?? 0) + difference;
      set({ addingCounts: { ...addingCounts, [gridId]: count } });
    }

    runtime.addSubscriptions(
      // A task can add a thousand files, so their changes are batched.
      storage.shelf.onChange(() => {
        refreshTimer ??= setTimeout(
          () => refreshShelves().catch(logUnexpectedError),
          REFRESH_DELAY_MS
        );
      }),
      runtime.queue.onTaskEnded(() => {
        if (refreshTimer) refreshShelves().catch(logUnexpectedError);
      }),
      () => [refreshTimer, undoTimer].forEach((timer) => clearTimeout(timer))
    );

    return {
      summaries: {},
      itemsByGridId: {},
      addingCounts: {},
      refreshShelves,

      loadShelf: (gridId) =>
        serializeReads(async () => {
          if (!get().itemsByGridId[gridId]) await loadNextPage(gridId);
        }),

      loadMoreItems: (gridId) => serializeReads(loadNextPage, gridId),

      listItemIds: shelfItems.listItemIds,

      async getInputItems(ids) {
        return (await shelfItems.findItems(ids)).map(({ content }) => content);
      },

      async addShelfItems(gridId, items) {
        const result = await storage.shelfAdder.addItems(
          gridId,
          items,
          changeAddingCount
        );
        await refreshShelves().catch(logUnexpectedError);
        return result;
      },

      resumeCopies: () => storage.shelfAdder.resumeCopies(changeAddingCount),

      async removeItems(ids) {
        await shelfItems.changeState(ids, 'ready', 'removed');
        const removedIds = [...new Set([...undoableIds, ...ids])];
        closeUndoWindow();
        undoableIds = removedIds;
        undoTimer = setTimeout(() => {
          deleteItems(closeUndoWindow(), 'removed').catch(logUnexpectedError);
        }, UNDO_WINDOW_MS);
        await refreshShelves();
        return {
          count: removedIds.length,
          async undo() {
            await shelfItems.changeState(closeUndoWindow(), 'removed', 'ready');
            await refreshShelves();
          },
        };
      },

      async clearShelf(gridId) {
        await deleteItems(await shelfItems.listItemIds(gridId), 'ready');
      },

      async moveItems(ids, targetGridId) {
        await database.runTransaction(async (transaction) => {
          for (const item of await transaction.shelfItems.findItems(ids)) {
            if (item.gridId === targetGridId) continue;
            await transaction.shelfItems.moveItem(item, targetGridId);
          }
        });
        await refreshShelves();
      },

      async shareItems(ids) {
        await storage.sharing.shareItems(await get().getInputItems(ids));
      },

      async previewItem({ content }) {
        if (content.kind === 'file')
          await services.launcher.previewFile(content);
        if (content.kind === 'url')
          await services.launcher.openUrl(content.url);
      },
    };
  });
}

export type ShelfStore = ReturnType<typeof createShelfStore>;
