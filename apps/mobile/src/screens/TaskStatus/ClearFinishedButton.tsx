import { Button, CardList, CheckboxRow, ConfirmSheet } from '@tiledrop/ui';
import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useStores } from '../../hooks/useRuntime';

/** Clears the history, asking first if that would discard delete tokens. */
export function ClearFinishedButton() {
  const { t } = useTranslation();
  const { history } = useStores();
  const [runAction, isClearing] = useRunExclusiveAction();
  const [deletableCount, setDeletableCount] = useState(0);
  const [keepDeletable, setKeepDeletable] = useState(true);

  async function requestClear() {
    const summary = await history.getState().getClearSummary();
    if (summary.deletableCount > 0) {
      setDeletableCount(summary.deletableCount);
    } else {
      await history.getState().clearEndedTasks({ keepDeletable: true });
    }
  }

  async function confirmClear() {
    setDeletableCount(0);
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
        isOpen={deletableCount > 0}
        onClose={() => setDeletableCount(0)}
        icon={ListX}
        title={t('tasks.clear.title')}
        message={t('tasks.clear.message', { count: deletableCount })}
        confirmLabel={t('tasks.clear.confirm')}
        cancelLabel={t('common.cancel')}
        isDestructive={!keepDeletable}
        onConfirm={() => runAction(confirmClear)}
      >
        <CardList>
          <CheckboxRow
            title={t('tasks.clear.keepDeletable')}
            isChecked={keepDeletable}
            onChange={setKeepDeletable}
          />
        </CardList>
      </ConfirmSheet>
    </>
  );
}
