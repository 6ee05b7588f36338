import {
  Box,
  CardList,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
  sizes,
  useTheme,
} from '@tiledrop/ui';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ImageUp from 'lucide-react-native/icons/image-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { useServices } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';

const SECTIONS = [
  {
    name: 'device',
    topics: [
      { name: 'content', icon: LayoutGrid },
      { name: 'secrets', icon: KeyRound },
    ],
  },
  {
    name: 'server',
    topics: [
      { name: 'links', icon: Link },
      { name: 'images', icon: ImageUp },
      { name: 'uploads', icon: CloudUpload },
    ],
  },
  {
    name: 'subscription',
    topics: [
      { name: 'payment', icon: CreditCard },
      { name: 'renewal', icon: RefreshCw },
    ],
  },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const { borderRadii } = useTheme();
  const { apiUrl, appVersion, platform } = useServices();
  const store = t(`subscription.stores.${platform}`);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.about.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <Box alignItems="center" paddingTop="s">
        <Image
          aria-hidden
          source={require('../../../assets/icon.png')}
          resizeMethod="resize"
          style={{
            width: sizes.tile,
            height: sizes.tile,
            borderRadius: borderRadii.tile,
          }}
        />
        <Text variant="title" marginTop="s">
          {t('settings.about.appName')}
        </Text>
        <Text selectable variant="detail">
          {t('settings.about.version', { version: appVersion })}
        </Text>
        <Text color="textSecondary" textAlign="center" marginTop="s">
          {t('settings.about.summary')}
        </Text>
      </Box>
      {SECTIONS.map((section) => (
        <Box key={section.name}>
          <SectionHeader title={t(`settings.about.sections.${section.name}`)} />
          <CardList>
            {section.topics.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                iconColor="accent"
                title={t(`settings.about.topics.${name}.title`)}
                subtitle={t(`settings.about.topics.${name}.message`, { store })}
              />
            ))}
          </CardList>
        </Box>
      ))}
      <Text variant="detail" marginTop="l">
        {t('settings.about.contacts', { apiUrl, store })}
      </Text>
    </Screen>
  );
}
