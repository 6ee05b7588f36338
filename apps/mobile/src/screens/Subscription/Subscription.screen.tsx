import { useFocusEffect } from '@react-navigation/native';
import {
  Box,
  Button,
  IconButton,
  Screen,
  ScreenHeader,
  Text,
} from '@tiledrop/ui';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useIsFeatureLocked } from '../../hooks/selectorHooks';
import { useEntitlementStore } from '../../hooks/storeHooks';
import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useRuntime } from '../../hooks/useRuntime';
import { describeEntitlement } from '../../i18n/subscriptionText';
import type { ScreenProps } from '../../navigation/routes';
import { FeatureList } from './FeatureList';
import { ProArtwork } from './ProArtwork';
import { PurchaseButtons } from './PurchaseButtons';
import { StoreNotice } from './StoreNotice';
import { SubscriptionTerms } from './SubscriptionTerms';

// Below this height, terms in the footer would leave no room for the content.
const MIN_FULL_LAYOUT_HEIGHT = 700;

export function SubscriptionScreen({
  navigation,
}: ScreenProps<'Subscription'>) {
  const { t } = useTranslation();
  const { services, showNotice } = useRuntime();
  const [runAction] = useRunExclusiveAction();
  const { status, entitlement, loadOffer } = useEntitlementStore(
    (state) => state
  );
  const isLocked = useIsFeatureLocked('paidAction');
  const [wasLockedOnMount] = useState(isLocked);
  const hasEverSubscribed =
    entitlement !== null && entitlement.status !== 'none';
  const { fontScale, height } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const terms = <SubscriptionTerms isLocked={isLocked} />;

  useEffect(() => {
    void loadOffer();
  }, [loadOffer]);

  // Covers a purchase, a restore and a pending payment that completes.
  useFocusEffect(
    useCallback(() => {
      if (!wasLockedOnMount || isLocked) return;
      showNotice({ tone: 'success', message: t('subscription.unlocked') });
      navigation.goBack();
    }, [isLocked, navigation, showNotice, t, wasLockedOnMount])
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={isCompact ? t('subscription.title') : undefined}
          actions={
            <IconButton
              icon={X}
              iconSize={22}
              label={t('common.close')}
              onPress={() => navigation.goBack()}
            />
          }
        />
      }
      footer={
        <>
          <StoreNotice />
          {!isCompact && terms}
          {isLocked ? (
            <PurchaseButtons />
          ) : (
            <Button
              variant="tonal"
              label={t('subscription.manage')}
              onPress={() =>
                runAction(() => services.billing.openSubscriptionSettings())
              }
            />
          )}
        </>
      }
    >
      <Box flexGrow={1} justifyContent="center">
        <Box alignItems="center" gap="xs" marginBottom={isCompact ? 'm' : 'xl'}>
          {!isCompact && (
            <>
              <ProArtwork />
              <Text role="heading" variant="display" textAlign="center">
                {t('subscription.title')}
              </Text>
            </>
          )}
          {hasEverSubscribed ? (
            <Text
              variant="bodyStrong"
              color={isLocked ? 'warning' : 'accent'}
              textAlign="center"
            >
              {describeEntitlement(status, entitlement)}
            </Text>
          ) : (
            <Text color="textMuted" textAlign="center">
              {t('subscription.tagline')}
            </Text>
          )}
          {isCompact && <Box marginTop="s">{terms}</Box>}
        </Box>
        <FeatureList />
        <Button
          variant="text"
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
          alignSelf="center"
          marginTop="xs"
          marginBottom="outset"
        />
      </Box>
    </Screen>
  );
}
