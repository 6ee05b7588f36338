import { useTranslation } from 'react-i18next';

import { useDestinationStore, useTileStore } from '../../hooks/storeHooks';
import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useStores } from '../../hooks/useRuntime';
import {
  getTaskDestinationId,
  getTaskRemedy,
  type Task,
} from '../../models/task';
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
  const tileId = useTileStore(
    ({ allTiles }) => allTiles.find(({ id }) => id === task.tileId)?.id
  );
  const destinationId = useDestinationStore(
    ({ destinations }) =>
      destinations.find(({ id }) => id === getTaskDestinationId(task))?.id
  );
  const remedy = getTaskRemedy(task);
  if (remedy === null || remedy === 'retry') return null;

  // A deleted tile or destination leaves its remedy without a handler.
  const handlers = {
    chooseDirectory: () =>
      runAction(() => history.getState().chooseDirectoryAndRetry(task)),
    confirmHostKey: () => onOpenSheet({ type: 'hostKey', task }),
    editDestination: destinationId
      ? () => navigation.navigate('DestinationEditor', { destinationId })
      : null,
    editTile: tileId
      ? () => navigation.navigate('TileEditor', { tileId })
      : null,
  };
  const handler = handlers[remedy];
  return (
    handler && (
      <TaskButton label={t(`tasks.remedies.${remedy}`)} onPress={handler} />
    )
  );
}
