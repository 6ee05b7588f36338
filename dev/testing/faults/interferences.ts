import type { FaultyPhone } from './faultyPhone';

interface Interference {
  /** What the user gives up by doing this. */
  discards?: 'shelf' | 'tasks';
  run(phone: FaultyPhone): Promise<unknown>;
}

/** Lists what the user or the system can do while a scenario runs. */
export const INTERFERENCES = {
  cancelTasks: {
    discards: 'tasks',
    run: ({ runtime }) => runtime.queue.cancelAllTasks(),
  },
  // Clearing a deletable task would give up a token that a scenario still needs.
  clearHistory: {
    discards: 'tasks',
    run: ({ runtime }) =>
      runtime.history.clearEndedTasks({ keepDeletable: true }),
  },
  deleteGrid: {
    discards: 'shelf',
    run: ({ stores, gridId }) => stores.grids.getState().deleteGrid(gridId),
  },
  clearShelf: {
    discards: 'shelf',
    run: ({ stores, gridId }) => stores.shelf.getState().clearShelf(gridId),
  },
  removeAndUndo: {
    // A kill between the two leaves the items removed.
    discards: 'shelf',
    async run({ stores, gridId }) {
      const { listItemIds, removeItems } = stores.shelf.getState();
      const { undo } = await removeItems(await listItemIds(gridId));
      await undo();
    },
  },
  moveShelfItems: {
    async run({ stores, gridId, otherGridId }) {
      const { listItemIds, moveItems } = stores.shelf.getState();
      await moveItems(await listItemIds(gridId), otherGridId);
    },
  },
  runBackgroundWork: {
    run: ({ services }) => services.lifecycle.runBackgroundWork(),
  },
  goOffline: {
    run: async ({ services }) => services.device.setState({ isOnline: false }),
  },
} satisfies Record<string, Interference>;

export type InterferenceName = keyof typeof INTERFERENCES;
