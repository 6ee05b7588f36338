import { Icon, ProgressRing } from '@tiledrop/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useQueueStore } from '../../hooks/storeHooks';
import { describeFailure } from '../../i18n/errorText';
import { describeQueue } from '../../i18n/taskText';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { StatusStrip } from './StatusStrip';
import type { UnseenFailures } from './useUnseenFailures';

/** Sums up the active tasks or, once they have ended, the failed ones. */
export function TaskStrip({ failedTasks, dismissFailures }: UnseenFailures) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = useQueueStore((state) => state.summary);
  const lastFailure = failedTasks.at(-1)?.failure;
  const stripProps = {
    testID: 'task-strip',
    onPress: () => navigation.navigate('TaskStatus'),
  };

  if (summary.waitReason === 'network') {
    return (
      <StatusStrip
        {...stripProps}
        {...describeQueue(summary)}
        bodyColor="warning"
        indicator={<Icon icon={WifiOff} color="warning" size={24} />}
      />
    );
  }
  if (summary.runningCount + summary.queuedCount > 0) {
    return (
      <StatusStrip
        {...stripProps}
        {...describeQueue(summary)}
        indicator={
          <ProgressRing
            progress={summary.fraction}
            label={t('grid.taskStrip.progress')}
          />
        }
      />
    );
  }
  if (!lastFailure) return null;
  return (
    <StatusStrip
      {...stripProps}
      title={t('grid.taskStrip.failed', { count: failedTasks.length })}
      body={describeFailure(lastFailure)}
      bodyColor="error"
      backgroundColor="errorSurface"
      indicator={<Icon icon={CircleAlert} color="error" size={26} />}
      onDismiss={dismissFailures}
    />
  );
}
