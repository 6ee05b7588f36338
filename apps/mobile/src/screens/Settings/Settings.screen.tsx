import { CardList, Screen, ScreenHeader, SectionHeader } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { ActionsSection } from './ActionsSection';
import { AppSection } from './AppSection';
import { ExportRow } from './ExportRow';
import { GridsSection } from './GridsSection';
import { ImportRow } from './ImportRow';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      }
    >
      <SubscriptionCard />
      <GridsSection />
      <ActionsSection />
      <AppSection />
      <SectionHeader title={t('backup.title')} />
      <CardList>
        <ExportRow />
        <ImportRow />
      </CardList>
    </Screen>
  );
}
