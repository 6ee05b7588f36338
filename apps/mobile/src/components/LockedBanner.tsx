import { Banner, Box, type BoxProps } from '@tiledrop/ui';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/useAppNavigation';

/** Leads to the subscription from beside content that stays visible. */
export function LockedBanner({
  message,
  ...boxProps
}: BoxProps & { message: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Box {...boxProps}>
      <Banner
        icon={Lock}
        message={message}
        action={{
          label: t('common.subscribe'),
          onPress: () => navigation.navigate('Subscription'),
        }}
      />
    </Box>
  );
}
