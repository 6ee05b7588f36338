import { Box, Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { useEntitlementStore } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useRuntime';
import { describePrice } from '../../i18n/subscriptionText';

export function SubscriptionTerms({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation();
  const { platform } = useServices();
  const offer = useEntitlementStore((state) => state.offer);
  const renewalTerms = isLocked
    ? offer &&
      t(`subscription.terms.${offer.hasFreeTrial ? 'trial' : 'paid'}`, {
        price: describePrice(offer),
      })
    : t('subscription.terms.subscribed', {
        store: t(`subscription.stores.${platform}`),
      });

  return (
    <Box gap="xxs" paddingBottom="xs">
      {renewalTerms ? (
        <Text variant="label" color="text" textAlign="center">
          {renewalTerms}
        </Text>
      ) : null}
      <Text variant="detail" textAlign="center">
        {t('subscription.terms.ending')}
      </Text>
    </Box>
  );
}
