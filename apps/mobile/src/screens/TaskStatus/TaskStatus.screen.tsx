import { Box, Screen, ScreenHeader, SearchField } from '@tiledrop/ui';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HostKeySheet } from '../../components/HostKeySheet';
import { useHistoryStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import { useStores } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { logUnexpectedError } from '../../services/failures';
import { ClearFinishedButton } from './ClearFinishedButton';
import { DeleteLinksSheet } from './DeleteLinksSheet';
import { ItemResultsSheet } from './ItemResultsSheet';
import { LinkMenuSheet } from './LinkMenuSheet';
import { QrCodeSheet } from './QrCodeSheet';
import { TaskList } from './TaskList';
import type { TaskSheet } from './taskSheet';

export function TaskStatusScreen({ navigation }: ScreenProps<'TaskStatus'>) {
  const { t } = useTranslation();
  const { history } = useStores();
  const runAction = useRunAction();
  const query = useHistoryStore((state) => state.query);
  const hasEndedTasks = useHistoryStore(({ tasks }) => tasks.length > 0);
  const [sheet, setSheet] = useState<TaskSheet | null>(null);
  // The item results stay open below the sheets that one of their links opens.
  const [resultsTaskId, setResultsTaskId] = useState<string | null>(null);
  const closeResults = useCallback(() => setResultsTaskId(null), []);
  const closeSheet = () => setSheet(null);

  useEffect(
    () =>
      function resetSearch() {
        const state = history.getState();
        if (state.query) state.searchTasks('').catch(logUnexpectedError);
      },
    [history]
  );

  function trustHostKey() {
    closeSheet();
    if (sheet) {
      void runAction(() => history.getState().trustHostKeyAndRetry(sheet.task));
    }
  }

  const qrCodeUrl = sheet?.type === 'qrCode' ? sheet.item?.link?.url : null;
  const challenge =
    sheet?.type === 'hostKey' ? sheet.task.failure?.hostKeyChallenge : null;

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader
            title={t('tasks.title')}
            onBack={navigation.goBack}
            actions={hasEndedTasks && query === '' && <ClearFinishedButton />}
          />
          {(hasEndedTasks || query !== '') && (
            <Box paddingBottom="m">
              <SearchField
                label={t('tasks.search')}
                value={query}
                onChangeText={(text) =>
                  runAction(() => history.getState().searchTasks(text))
                }
              />
            </Box>
          )}
        </>
      }
    >
      <TaskList onOpenSheet={setSheet} onShowItems={setResultsTaskId} />
      <ItemResultsSheet
        taskId={resultsTaskId}
        onOpenSheet={setSheet}
        onClose={closeResults}
      />
      <LinkMenuSheet sheet={sheet} onChange={setSheet} />
      <QrCodeSheet url={qrCodeUrl ?? null} onClose={closeSheet} />
      <DeleteLinksSheet sheet={sheet} onClose={closeSheet} />
      <HostKeySheet
        challenge={challenge ?? null}
        onClose={closeSheet}
        onConfirm={trustHostKey}
      />
    </Screen>
  );
}
