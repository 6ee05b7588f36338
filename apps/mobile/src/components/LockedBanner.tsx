import { Banner, Box } from '@tiledrop/ui';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/useAppNavigation';

/** Leads to the subscription from above a list that stays visible. */
export function LockedBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Box marginBottom="l">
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
