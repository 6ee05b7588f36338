import { Button, EmptyState, Screen } from '@tiledrop/ui';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Database from 'lucide-react-native/icons/database';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useRuntime';
import type { StartupProblem } from '../stores/startupStore';

const PROBLEM_ARTWORK = {
  unreadable: { icon: Database, tone: 'error' },
  newerVersion: { icon: CircleArrowUp, tone: 'info' },
  migrationFailed: { icon: RefreshCw, tone: 'warning' },
  storageFull: { icon: HardDrive, tone: 'warning' },
  renderFailed: { icon: TriangleAlert, tone: 'error' },
} as const;

interface FailureScreenProps {
  problem: StartupProblem | 'renderFailed';
  isRetrying?: boolean;
  onRetry: () => void;
}

/** Replaces the app when it cannot start or cannot render. */
export function FailureScreen({
  problem,
  isRetrying,
  onRetry,
}: FailureScreenProps) {
  const { t } = useTranslation();
  const { lifecycle } = useServices();

  useEffect(() => {
    lifecycle.hideSplashScreen();
  }, [lifecycle]);

  return (
    <Screen
      footer={
        <Button
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={() => onRetry()}
        />
      }
    >
      <EmptyState
        {...PROBLEM_ARTWORK[problem]}
        title={t(`startup.${problem}.title`)}
        message={t(`startup.${problem}.message`)}
      />
    </Screen>
  );
}
