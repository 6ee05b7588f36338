import {
  Box,
  Icon,
  IconButton,
  PressableBox,
  ProgressRing,
  Text,
  type ColorName,
} from '@tiledrop/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueueStore } from '../../hooks/storeHooks';
import { describeFailure } from '../../i18n/errorText';
import { describeQueue } from '../../i18n/taskText';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { UnseenFailures } from './useUnseenFailures';

interface StripProps {
  title: string;
  body: string;
  bodyColor?: ColorName;
  backgroundColor?: ColorName;
  indicator: ReactNode;
  onDismiss?: () => void;
}

function Strip({
  title,
  body,
  bodyColor = 'textMuted',
  backgroundColor = 'surface',
  indicator,
  onDismiss,
}: StripProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Box
      testID="task-strip"
      flexDirection="row"
      alignItems="center"
      borderRadius="card"
      backgroundColor={backgroundColor}
    >
      <PressableBox
        aria-label={t('grid.taskStrip.label', { title, body })}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="m"
        minHeight={60}
        paddingStart="l"
        paddingEnd={onDismiss ? 'none' : 'm'}
        paddingVertical="s"
        onPress={() => navigation.navigate('TaskStatus')}
      >
        <Box width={32} alignItems="center">
          {indicator}
        </Box>
        <Box flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="detail" color={bodyColor} numberOfLines={2}>
            {body}
          </Text>
        </Box>
        {!onDismiss && <Icon icon={ChevronRight} color="textMuted" size={18} />}
      </PressableBox>
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('grid.taskStrip.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Box>
  );
}

/** Sums up the active tasks or, once they have ended, the failed ones. */
export function TaskStrip({ failedTasks, dismissFailures }: UnseenFailures) {
  const { t } = useTranslation();
  const summary = useQueueStore((state) => state.summary);
  const lastFailure = failedTasks.at(-1)?.failure;

  if (summary.waitReason === 'network') {
    return (
      <Strip
        {...describeQueue(summary)}
        bodyColor="warning"
        indicator={<Icon icon={WifiOff} color="warning" size={24} />}
      />
    );
  }
  if (summary.runningCount + summary.queuedCount > 0) {
    return (
      <Strip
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
    <Strip
      title={t('grid.taskStrip.failed', { count: failedTasks.length })}
      body={describeFailure(lastFailure)}
      bodyColor="error"
      backgroundColor="errorSurface"
      indicator={<Icon icon={CircleAlert} color="error" size={26} />}
      onDismiss={dismissFailures}
    />
  );
}
