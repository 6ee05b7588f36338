import { Banner } from '@tiledrop/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useNotificationStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useRuntime';

export function NotificationHint() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const runAction = useRunAction();
  const isVisible = useNotificationStore((state) => state.isDeniedHintVisible);
  const dismissHint = useNotificationStore((state) => state.dismissDeniedHint);
  if (!isVisible) return null;

  async function openSettings() {
    if (await runAction(() => notifications.openSettings())) dismissHint();
  }

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={t('grid.notificationHint.message')}
      action={{
        label: t('grid.notificationHint.action'),
        onPress: openSettings,
      }}
      onDismiss={dismissHint}
    />
  );
}
