import { IconButton, ProgressBar, Text } from '@tiledrop/ui';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useActiveTask } from '../../hooks/selectorHooks';
import { describeTaskProgress, describeTaskTitle } from '../../i18n/taskText';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TaskButton } from './TaskButton';
import { TaskCard } from './TaskCard';

interface ActiveTaskCardProps {
  taskId: string;
  onCancel: (taskId: string) => void;
}

/** Subscribes to one task, so that its progress re-renders no other row. */
export function ActiveTaskCard({ taskId, onCancel }: ActiveTaskCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const activeTask = useActiveTask(taskId);
  if (!activeTask) return null;

  const { task, progress, waitReason } = activeTask;
  const title = describeTaskTitle(task);
  return (
    <TaskCard
      task={task}
      status={
        <>
          {describeTaskProgress(activeTask)}
          {waitReason && ' · '}
          {waitReason && (
            <Text
              variant="detail"
              color={waitReason === 'capacity' ? 'textMuted' : 'warning'}
            >
              {t(`actions.waitReasons.${waitReason}`)}
            </Text>
          )}
        </>
      }
      actions={
        <IconButton
          icon={X}
          label={t('tasks.cancel', { title })}
          onPress={() => onCancel(taskId)}
        />
      }
    >
      {!waitReason && (
        <ProgressBar progress={progress.fraction} label={title} />
      )}
      {waitReason === 'subscription' && (
        <TaskButton
          label={t('common.subscribe')}
          onPress={() => navigation.navigate('Subscription')}
        />
      )}
    </TaskCard>
  );
}
