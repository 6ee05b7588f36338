import { CardList, ListRow, SectionHeader } from '@tiledrop/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useRuntime';
import { APPEARANCES } from '../../models/settings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SelectRow } from './SelectRow';
import { useAreNotificationsDenied } from './useAreNotificationsDenied';
import { useSettings } from './useSettings';

const APPEARANCE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function AppSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { notifications } = useServices();
  const runAction = useRunAction();
  const [settings, saveSettings] = useSettings();
  const areNotificationsDenied = useAreNotificationsDenied();

  return (
    <>
      <SectionHeader title={t('settings.sections.app')} />
      <CardList>
        <SelectRow
          icon={SunMoon}
          title={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
            icon: APPEARANCE_ICONS[value],
          }))}
          value={settings.appearance}
          onChange={(appearance) => saveSettings({ appearance })}
        />
        {areNotificationsDenied && (
          <ListRow
            icon={BellOff}
            iconColor="warning"
            title={t('settings.notificationsDenied.title')}
            titleVariant="body"
            subtitle={t('settings.notificationsDenied.message')}
            onPress={() => runAction(() => notifications.openSettings())}
          />
        )}
        <ListRow
          icon={ShieldCheck}
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </CardList>
    </>
  );
}
