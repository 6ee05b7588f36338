import { CardList, ListRow, SectionHeader } from '@tiledrop/ui';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';

import { useGridStore } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SelectRow } from './SelectRow';
import { useSettings } from './useSettings';

export function GridsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const grids = useGridStore((state) => state.grids);
  const [settings, saveSettings] = useSettings();
  return (
    <>
      <SectionHeader title={t('settings.sections.grids')} />
      <CardList>
        <ListRow
          icon={LayoutGrid}
          title={t('settings.manageGrids')}
          value={String(grids.length)}
          onPress={() => navigation.navigate('GridManager')}
        />
        <SelectRow
          icon={House}
          title={t('settings.defaultGrid')}
          hint={t('settings.defaultGridHint')}
          options={grids.map(({ id, name }) => ({ value: id, label: name }))}
          value={settings.defaultGridId}
          onChange={(defaultGridId) => saveSettings({ defaultGridId })}
        />
      </CardList>
    </>
  );
}
