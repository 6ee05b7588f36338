import { EmptyState } from '@tiledrop/ui';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/useAppNavigation';

/** Leads to the subscription in place of a locked editor. */
export function LockedState({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Lock}
      title={t('subscription.lockedTitle')}
      message={message}
      action={{
        label: t('common.subscribe'),
        onPress: () => navigation.navigate('Subscription'),
      }}
    />
  );
}
