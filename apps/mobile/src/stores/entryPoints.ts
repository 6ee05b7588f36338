import type { Runtime } from '../runtime/createRuntime';
import type { DataStores } from './dataStores';
import { openDeepLink } from './openDeepLink';
import { syncLauncherShortcuts } from './syncLauncherShortcuts';
import type { TileCommands } from './tileCommands';

/** Connects links, shares and launcher shortcuts to the loaded stores. */
export function connectEntryPoints(
  runtime: Runtime,
  stores: DataStores,
  commands: TileCommands
) {
  const { entryPoints, sharing } = runtime.services;
  const { receiveItems, addSharedItems } = stores.input.getState();

  runtime.addSubscriptions(
    entryPoints.onDeepLink((url) => openDeepLink(url, runtime, stores)),
    sharing.onShareReceived((incoming) =>
      receiveItems(incoming).then(addSharedItems)
    ),
    sharing.onShortenRequested(commands.shortenText)
  );
  syncLauncherShortcuts(runtime, stores);
}
