import { Button, CardList, CheckboxRow, ConfirmSheet } from '@tiledrop/ui';
import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useStores } from '../../hooks/useRuntime';
import type { ClearSummary } from '../../tasks/taskHistory';

/** Clears the history, asking first if that would end an undo or a retry. */
export function ClearFinishedButton() {
  const { t } = useTranslation();
  const { history } = useStores();
  const [runAction, isClearing] = useRunExclusiveAction();
  const [summary, setSummary] = useState<ClearSummary | null>(null);
  const [isKeepChecked, setIsKeepChecked] = useState(true);
  const {
    deletableCount = 0,
    deletableTaskCount = 0,
    retryableItemCount = 0,
    taskCount = 0,
  } = summary ?? {};
  const canKeepDeletable = deletableCount > 0 && taskCount > deletableTaskCount;
  const keepDeletable = canKeepDeletable && isKeepChecked;
  const consequences = [
    retryableItemCount > 0 &&
      t('tasks.clear.retryable', { count: retryableItemCount }),
    deletableCount > 0 && t('tasks.clear.deletable', { count: deletableCount }),
  ];

  async function requestClear() {
    const loadedSummary = await history.getState().getClearSummary();
    if (loadedSummary.deletableCount + loadedSummary.retryableItemCount > 0) {
      setSummary(loadedSummary);
    } else {
      await history.getState().clearEndedTasks({ keepDeletable: true });
    }
  }

  async function confirmClear() {
    setSummary(null);
    await history.getState().clearEndedTasks({ keepDeletable });
  }

  return (
    <>
      <Button
        label={t('tasks.clear.action')}
        variant="text"
        isDisabled={isClearing}
        onPress={() => runAction(requestClear)}
      />
      <ConfirmSheet
        isOpen={summary !== null}
        onClose={() => setSummary(null)}
        icon={ListX}
        title={t('tasks.clear.title')}
        message={consequences.filter(Boolean).join(' ')}
        confirmLabel={t(
          keepDeletable ? 'tasks.clear.clearOthers' : 'tasks.clear.clearAll'
        )}
        cancelLabel={t('common.cancel')}
        isDestructive={!keepDeletable}
        onConfirm={() => runAction(confirmClear)}
      >
        {canKeepDeletable && (
          <CardList>
            <CheckboxRow
              title={t('tasks.clear.keepDeletable')}
              isChecked={isKeepChecked}
              onChange={setIsKeepChecked}
            />
          </CardList>
        )}
      </ConfirmSheet>
    </>
  );
}
