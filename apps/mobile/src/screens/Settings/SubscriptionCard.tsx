import { CardList, ListRow } from '@tiledrop/ui';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { useIsFeatureLocked } from '../../hooks/selectorHooks';
import { useEntitlementStore } from '../../hooks/storeHooks';
import { describeEntitlement } from '../../i18n/subscriptionText';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function SubscriptionCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, entitlement, offer } = useEntitlementStore((state) => state);
  const isLocked = useIsFeatureLocked('paidAction');
  const isExpired = status === 'expired';
  return (
    <CardList backgroundColor={isExpired ? 'warningSurface' : 'accentSurface'}>
      <ListRow
        icon={isExpired ? Lock : Sparkles}
        iconColor={isExpired ? 'warning' : 'accent'}
        title={t(isLocked ? 'common.subscribe' : 'subscription.title')}
        subtitle={
          status === 'none' && offer?.hasFreeTrial === false
            ? t('subscription.tagline')
            : describeEntitlement(status, entitlement)
        }
        onPress={() => navigation.navigate('Subscription')}
      />
    </CardList>
  );
}
