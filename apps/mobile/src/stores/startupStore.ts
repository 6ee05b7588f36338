import { createStore } from 'zustand/vanilla';

import {
  DatabaseOpenError,
  type DatabaseProblem,
} from '../database/openConnection';
import { i18n } from '../i18n';
import type { Runtime } from '../runtime/createRuntime';
import { hasFailureCode, logUnexpectedError } from '../services/failures';
import type { DataStores } from './dataStores';

export type StartupProblem = DatabaseProblem | 'storageFull';

export interface StartupState {
  status: 'loading' | 'ready' | 'failed';
  /** Stays set during a retry. */
  problem: StartupProblem | null;
  /** Starts the app, or retries after a failure. It never rejects. */
  start(): Promise<void>;
}

function findProblem(error: unknown): StartupProblem {
  const isOpenError = error instanceof DatabaseOpenError;
  if (hasFailureCode(isOpenError ? error.cause : error, 'storageFull'))
    return 'storageFull';
  return isOpenError ? error.problem : 'unreadable';
}

async function loadFirstScreen(stores: DataStores) {
  await stores.settings.getState().loadSettings();
  const { activeGridId } = stores.settings.getState();
  await Promise.all([
    stores.grids.getState().loadGrids(),
    stores.tiles.getState().loadGridTiles(activeGridId),
    stores.presets.getState().loadPresets(),
    stores.destinations.getState().loadDestinations(),
    stores.shelf.getState().refreshShelves(),
    stores.shelf.getState().loadShelf(activeGridId),
    stores.history.getState().searchTasks(''),
  ]);
}

/** Returns a file that fails again to the input bar, if it is still readable. */
async function resumeShelfCopies(runtime: Runtime, stores: DataStores) {
  const failedCopies = await stores.shelf.getState().resumeCopies();
  if (failedCopies.length === 0) return;
  const readableCopies = failedCopies.filter(
    ({ failure: { code } }) =>
      code !== 'fileNotFound' && code !== 'accessDenied'
  );
  stores.input.getState().addItems(readableCopies.map(({ source }) => source));
  runtime.showNotice({
    tone: 'error',
    message: i18n.t('notifications.shelfCopyInterrupted', {
      count: failedCopies.length,
      name: failedCopies[0]?.source.name,
    }),
  });
}

export function createStartupStore(
  runtime: Runtime,
  stores: DataStores,
  onLoaded: () => void
) {
  let loading: Promise<void> | null = null;

  return createStore<StartupState>((set) => {
    async function loadStores() {
      set({ status: 'loading' });
      try {
        await runtime.start();
        await loadFirstScreen(stores);
        // The first screen does not wait for the tiles of the other grids.
        set({ status: 'ready', problem: null });
        await stores.tiles.getState().loadAllTiles();
        onLoaded();
        void resumeShelfCopies(runtime, stores);
      } catch (error) {
        logUnexpectedError(error);
        loading = null;
        set({ status: 'failed', problem: findProblem(error) });
      }
    }

    return {
      status: 'loading',
      problem: null,
      start: () => (loading ??= loadStores()),
    };
  });
}
