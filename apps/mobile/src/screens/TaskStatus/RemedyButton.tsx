import { useTranslation } from 'react-i18next';

import { useReturnHandler } from '../../components/useReturnHandler';
import { useDestinationStore, useTileStore } from '../../hooks/storeHooks';
import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useStores } from '../../hooks/useRuntime';
import type { Destination } from '../../models/destination';
import {
  getTaskDestinationId,
  getTaskRemedy,
  type Task,
} from '../../models/task';
import type { Tile } from '../../models/tile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TaskButton } from './TaskButton';
import type { TaskSheet } from './taskSheet';

interface RemedyButtonProps {
  task: Task;
  onOpenSheet: (sheet: TaskSheet) => void;
}

/** Offers the fix for a failure that a plain retry would repeat. */
export function RemedyButton({ task, onOpenSheet }: RemedyButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { history } = useStores();
  const [runAction] = useRunExclusiveAction();
  const tile = useTileStore(({ allTiles }) =>
    allTiles.find(({ id }) => id === task.tileId)
  );
  const destination = useDestinationStore(({ destinations }) =>
    destinations.find(({ id }) => id === getTaskDestinationId(task))
  );
  // Saving in an editor replaces the record in its store.
  const retryOnReturn = useReturnHandler((record: Destination | Tile) => {
    if (record !== destination && record !== tile) {
      void runAction(() => history.getState().retryTask(task.id));
    }
  });
  const remedy = getTaskRemedy(task);
  if (remedy === null || remedy === 'retry') return null;

  // A deleted tile or destination leaves its remedy without a handler.
  const handlers = {
    chooseDirectory: () =>
      runAction(() => history.getState().chooseDirectoryAndRetry(task)),
    confirmHostKey: () => onOpenSheet({ type: 'hostKey', task }),
    editDestination:
      destination &&
      (() => {
        retryOnReturn(destination);
        navigation.navigate('DestinationEditor', {
          destinationId: destination.id,
        });
      }),
    editTile:
      tile &&
      (() => {
        retryOnReturn(tile);
        navigation.navigate('TileEditor', { tileId: tile.id });
      }),
  };
  const handler = handlers[remedy];
  return (
    handler && (
      <TaskButton label={t(`tasks.remedies.${remedy}`)} onPress={handler} />
    )
  );
}
