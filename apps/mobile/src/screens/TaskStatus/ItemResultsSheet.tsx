import { ListSheet } from '@tiledrop/ui';
import { useEffect, useState } from 'react';

import { useHistoryStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import { describeItemCount } from '../../i18n/itemText';
import { describeTaskTitle } from '../../i18n/taskText';
import type { Task } from '../../models/task';
import type { ItemResult } from '../../models/taskItem';
import { ItemResultRow } from './ItemResultRow';
import type { TaskSheet } from './taskSheet';

interface ItemResultsSheetProps {
  /** The sheet is open while this is set. */
  taskId: string | null;
  onOpenSheet: (sheet: TaskSheet) => void;
  onClose: () => void;
}

/** Lists the result of each item. It opens once they are loaded. */
export function ItemResultsSheet({
  taskId,
  onOpenSheet,
  onClose,
}: ItemResultsSheetProps) {
  const runAction = useRunAction();
  const loadItemResults = useHistoryStore((state) => state.loadItemResults);
  const task = useHistoryStore(({ tasks }) =>
    tasks.find(({ id }) => id === taskId)
  );
  const [loaded, setLoaded] = useState<{ task: Task; items: ItemResult[] }>();

  // Deleting a link replaces `task`, which loads its results again.
  useEffect(() => {
    if (!task) return;
    void runAction(async () =>
      setLoaded({ task, items: await loadItemResults(task.id) })
    ).then((didLoad) => {
      if (!didLoad) onClose();
    });
  }, [task, loadItemResults, runAction, onClose]);

  if (!loaded) return null;
  return (
    <ListSheet
      isOpen={loaded.task.id === taskId}
      onClose={onClose}
      title={describeTaskTitle(loaded.task)}
      subtitle={describeItemCount(loaded.items.length)}
      hasCloseButton
      items={loaded.items}
      getItemKey={({ id }) => id}
      renderItem={(item) => (
        <ItemResultRow
          item={item}
          linkFormat={loaded.task.linkFormat}
          onOpenLinkMenu={() =>
            onOpenSheet({ type: 'linkMenu', task: loaded.task, item })
          }
        />
      )}
    />
  );
}
