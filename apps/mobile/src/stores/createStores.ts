import type { Runtime } from '../runtime/createRuntime';
import { createBackupCommands } from './backupCommands';
import { createDataStores } from './dataStores';
import { connectEntryPoints } from './entryPoints';
import { createStartupStore } from './startupStore';
import { syncInputWithShelf } from './syncInputWithShelf';
import { createTileCommands } from './tileCommands';

/** Creates the stores and starts to load them. `startup` reports the outcome. */
export function createStores(runtime: Runtime) {
  const stores = createDataStores(runtime);
  const commands = {
    ...createTileCommands(runtime, stores),
    ...createBackupCommands(runtime, stores),
  };
  const startup = createStartupStore(runtime, stores, () =>
    connectEntryPoints(runtime, stores, commands)
  );
  runtime.addSubscriptions(syncInputWithShelf(stores));
  void startup.getState().start();
  return { ...stores, startup, commands };
}

export type Stores = ReturnType<typeof createStores>;
