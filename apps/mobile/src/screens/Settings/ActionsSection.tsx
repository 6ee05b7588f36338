import {
  Box,
  CardList,
  ListRow,
  SectionHeader,
  SegmentedControl,
  Tag,
} from '@tiledrop/ui';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';

import { ACTION_ICONS } from '../../components/tileSymbols';
import {
  useIsFeatureLocked,
  useStepReferences,
} from '../../hooks/selectorHooks';
import { formatLinks, LINK_FORMATS } from '../../models/link';
import { PARALLEL_TASK_COUNTS } from '../../models/settings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SelectRow } from './SelectRow';
import { useSettings } from './useSettings';

export function ActionsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { presets, destinations } = useStepReferences();
  const [settings, saveSettings] = useSettings();
  const areDestinationsLocked = useIsFeatureLocked('paidAction');
  const areShortcutsLocked = useIsFeatureLocked('shortcuts');
  const proTag = <Tag label={t('common.pro')} />;
  const exampleLink = {
    url: t('settings.exampleLink.url'),
    title: t('settings.exampleLink.title'),
    isImage: false,
  };

  return (
    <>
      <SectionHeader title={t('settings.sections.actions')} />
      <CardList>
        <ListRow
          icon={ACTION_ICONS.resizeImage}
          title={t('settings.presets.title')}
          value={String(presets.length)}
          onPress={() => navigation.navigate('Presets')}
        />
        <Box paddingBottom="m">
          <ListRow icon={ListChecks} title={t('settings.parallelTasks')} />
          <SegmentedControl
            label={t('settings.parallelTasks')}
            options={PARALLEL_TASK_COUNTS.map((value) => ({
              value,
              label: String(value),
            }))}
            value={settings.parallelTasks}
            onChange={(parallelTasks) => saveSettings({ parallelTasks })}
          />
        </Box>
        <SelectRow
          icon={Link}
          title={t('settings.linkFormat')}
          hint={t('settings.linkFormatHint')}
          options={LINK_FORMATS.map((value) => ({
            value,
            label: t(`actions.linkFormats.${value}`),
            description: formatLinks([exampleLink], value),
          }))}
          value={settings.linkFormat}
          onChange={(linkFormat) => saveSettings({ linkFormat })}
        />
        <ListRow
          icon={Server}
          title={t('destinations.title')}
          value={
            areDestinationsLocked ? undefined : String(destinations.length)
          }
          trailing={areDestinationsLocked && proTag}
          onPress={() => navigation.navigate('Destinations')}
        />
        <ListRow
          icon={Keyboard}
          title={t('shortcuts.title')}
          trailing={areShortcutsLocked && proTag}
          onPress={() => navigation.navigate('Shortcuts')}
        />
      </CardList>
    </>
  );
}
