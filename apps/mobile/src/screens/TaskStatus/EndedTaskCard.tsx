import { Box, Text } from '@tiledrop/ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFailure } from '../../i18n/errorText';
import { describeItemResult } from '../../i18n/taskText';
import type { Task } from '../../models/task';
import { EndedTaskActions } from './EndedTaskActions';
import { EndedTaskStatus } from './EndedTaskStatus';
import { LinkRow } from './LinkRow';
import { RemedyButton } from './RemedyButton';
import { TaskButton } from './TaskButton';
import { TaskCard } from './TaskCard';
import type { TaskSheet } from './taskSheet';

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
  // An item that failed as the task did would only repeat the task's message.
  const describedItems = previewItems.filter(
    (item) => item.link || !failure || item.failure?.code !== failure.code
  );
  const failedNames = previewItems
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
      {failedNames.length > 0 && (
        <Text variant="detail" numberOfLines={2}>
          {failedNames.join(', ')}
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
