import { Button, ButtonRow } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useEntitlementStore } from '../../hooks/storeHooks';
import { describePrice } from '../../i18n/subscriptionText';

export function PurchaseButtons() {
  const { t } = useTranslation();
  const {
    offer,
    offerState,
    purchaseState,
    loadOffer,
    restorePurchase,
    startPurchase,
  } = useEntitlementStore((state) => state);
  const { height, width } = useWindowDimensions();
  const isPurchasing = purchaseState === 'purchasing';
  const isRestoring = purchaseState === 'restoring';

  function getPurchaseLabel() {
    if (isPurchasing) return t('subscription.purchasing');
    if (offerState === 'failed') return t('common.retry');
    if (offerState === 'loading' || !offer)
      return t('subscription.loadingOffer');
    return offer.hasFreeTrial
      ? t('subscription.startTrial')
      : t('subscription.subscribe', { price: describePrice(offer) });
  }

  const buttons = (
    <>
      <Button
        label={getPurchaseLabel()}
        isLoading={isPurchasing || offerState === 'loading'}
        isDisabled={isRestoring || purchaseState === 'pending'}
        onPress={offerState === 'failed' ? loadOffer : startPurchase}
      />
      <Button
        variant="text"
        label={t('subscription.restore')}
        isLoading={isRestoring}
        isDisabled={isPurchasing}
        onPress={restorePurchase}
      />
    </>
  );
  return width > height ? <ButtonRow>{buttons}</ButtonRow> : buttons;
}
