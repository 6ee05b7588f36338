import { Box, EmptyState, SectionHeader, useContentStyle } from '@tiledrop/ui';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { useHistoryStore, useQueueStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActiveTaskCard } from './ActiveTaskCard';
import { EndedTaskCard } from './EndedTaskCard';
import { buildTaskListRows, type TaskListRow } from './taskListRows';
import type { TaskSheet } from './taskSheet';
import { useQueueCommands } from './useQueueCommands';

interface TaskListProps {
  onOpenSheet: (sheet: TaskSheet) => void;
  onShowItems: (taskId: string) => void;
}

export function TaskList(cardHandlers: TaskListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contentStyle = useContentStyle();
  const runAction = useRunAction();
  const { cancelTask, retryTask } = useQueueCommands();
  const activeTaskIds = useQueueStore((state) => state.activeTaskIds);
  const endedTasks = useHistoryStore((state) => state.tasks);
  const isSearching = useHistoryStore(({ query }) => query !== '');
  const loadMoreTasks = useHistoryStore((state) => state.loadMoreTasks);
  const rows = useMemo(
    () => buildTaskListRows(isSearching ? [] : activeTaskIds, endedTasks),
    [isSearching, activeTaskIds, endedTasks]
  );

  function renderRow({ item: row, index }: ListRenderItemInfo<TaskListRow>) {
    switch (row.type) {
      case 'header':
        return <SectionHeader title={row.title} isFirst={index === 0} />;
      case 'active':
        return <ActiveTaskCard taskId={row.taskId} onCancel={cancelTask} />;
      case 'ended':
        return (
          <EndedTaskCard
            task={row.task}
            onRetry={retryTask}
            {...cardHandlers}
          />
        );
    }
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      onEndReached={() => runAction(loadMoreTasks)}
      ListEmptyComponent={
        isSearching ? (
          // The box keeps the message at the top, clear of the keyboard.
          <Box>
            <EmptyState
              icon={SearchX}
              title={t('tasks.noMatches.title')}
              message={t('tasks.noMatches.message')}
            />
          </Box>
        ) : (
          <EmptyState
            icon={ListChecks}
            title={t('tasks.empty.title')}
            message={t('tasks.empty.message')}
            action={{
              label: t('tasks.empty.action'),
              onPress: () => navigation.popTo('Grid'),
            }}
          />
        )
      }
    />
  );
}
