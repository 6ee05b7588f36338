import { Icon } from '@tiledrop/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useNotificationStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useRuntime';
import { StatusStrip } from './StatusStrip';
import { useGridLayout } from './useGridLayout';

export function NotificationHint() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const runAction = useRunAction();
  const { hasCompactControls } = useGridLayout();
  const isVisible = useNotificationStore((state) => state.isDeniedHintVisible);
  const dismissHint = useNotificationStore((state) => state.dismissDeniedHint);
  if (!isVisible) return null;

  async function openSettings() {
    if (await runAction(() => notifications.openSettings())) dismissHint();
  }

  return (
    <StatusStrip
      title={t('grid.notificationHint.title')}
      body={t(
        hasCompactControls
          ? 'grid.notificationHint.compactBody'
          : 'grid.notificationHint.body'
      )}
      bodyColor="textSecondary"
      backgroundColor="warningSurface"
      indicator={<Icon icon={BellOff} color="warning" size={24} />}
      onPress={openSettings}
      onDismiss={dismissHint}
    />
  );
}
