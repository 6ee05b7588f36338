import { Box, Text } from '@tiledrop/ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFailure } from '../../i18n/errorText';
import { describeItemResult } from '../../i18n/taskText';
import type { Task } from '../../models/task';
import type { ItemResult } from '../../models/taskItem';
import { EndedTaskActions } from './EndedTaskActions';
import { EndedTaskStatus } from './EndedTaskStatus';
import { LinkRow } from './LinkRow';
import { RemedyButton } from './RemedyButton';
import { TaskButton } from './TaskButton';
import { TaskCard } from './TaskCard';
import type { TaskSheet } from './taskSheet';

/** Returns false for an item that only shares the task's ending. */
function hasOwnResult(item: ItemResult, { failure }: Task): boolean {
  if (item.link || item.state === 'succeeded') return true;
  return item.failure !== null && item.failure.code !== failure?.code;
}

interface EndedTaskCardProps {
  task: Task;
  onRetry: (taskId: string) => void;
  onOpenSheet: (sheet: TaskSheet) => void;
  onShowItems: (taskId: string) => void;
}

export const EndedTaskCard = memo(function EndedTaskCard({
  task,
  onRetry,
  onOpenSheet,
  onShowItems,
}: EndedTaskCardProps) {
  const { t } = useTranslation();
  const { failure, result, itemCount } = task;
  const previewItems = result?.previewItems ?? [];
  const describedItems = previewItems.filter((item) =>
    hasOwnResult(item, task)
  );
  const unfinishedNames = previewItems
    .filter((item) => !describedItems.includes(item))
    .map(({ sourceName }) => sourceName);
  const hasHiddenItems = itemCount > previewItems.length;

  return (
    <TaskCard
      task={task}
      status={<EndedTaskStatus task={task} />}
      actions={
        <EndedTaskActions
          task={task}
          onRetry={onRetry}
          onOpenSheet={onOpenSheet}
        />
      }
    >
      {describedItems.map((item) =>
        item.link ? (
          <LinkRow
            key={item.id}
            link={item.link}
            sourceName={item.sourceName}
            format={task.linkFormat}
            onOpenMenu={() => onOpenSheet({ type: 'linkMenu', task, item })}
            paddingStart="m"
            borderRadius="input"
            backgroundColor="surfaceRaised"
          />
        ) : (
          <Text key={item.id} variant="detail">
            {describeItemResult(item)}
          </Text>
        )
      )}
      {unfinishedNames.length > 0 && (
        <Text variant="detail" numberOfLines={2}>
          {unfinishedNames.join(', ')}
        </Text>
      )}
      {failure && (
        <Text variant="detail" color="error">
          {describeFailure(failure)}
        </Text>
      )}
      {(failure || hasHiddenItems) && (
        <Box flexDirection="row" flexWrap="wrap" columnGap="m" rowGap="xs">
          <RemedyButton task={task} onOpenSheet={onOpenSheet} />
          {hasHiddenItems && (
            <TaskButton
              label={t('tasks.showAllItems', { count: itemCount })}
              onPress={() => onShowItems(task.id)}
            />
          )}
        </Box>
      )}
    </TaskCard>
  );
});
