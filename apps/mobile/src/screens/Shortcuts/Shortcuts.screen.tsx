import {
  CardListCell,
  EmptyState,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
  useContentStyle,
} from '@tiledrop/ui';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { LockedBanner } from '../../components/LockedBanner';
import { useIsFeatureLocked } from '../../hooks/selectorHooks';
import { useGridStore, useTileStore } from '../../hooks/storeHooks';
import type { ScreenProps } from '../../navigation/routes';
import { BuiltInShortcuts } from './BuiltInShortcuts';
import { TileShortcutRow } from './TileShortcutRow';

export function ShortcutsScreen({ navigation }: ScreenProps<'Shortcuts'>) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const isLocked = useIsFeatureLocked('shortcuts');
  const grids = useGridStore((state) => state.grids);
  const tilesByGridId = useTileStore((state) => state.tilesByGridId);
  const sections = grids
    .map(({ id, name }) => ({ key: id, name, data: tilesByGridId[id] ?? [] }))
    .filter(({ data }) => data.length > 0);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('shortcuts.title')} onBack={navigation.goBack} />
      }
    >
      <SectionList
        sections={sections}
        contentContainerStyle={contentStyle}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <>
            {isLocked && (
              <LockedBanner marginBottom="l" message={t('shortcuts.locked')} />
            )}
            <Text variant="detail">{t('shortcuts.hint')}</Text>
            <BuiltInShortcuts />
          </>
        }
        ListEmptyComponent={
          <EmptyState icon={Keyboard} message={t('shortcuts.noTiles')} />
        }
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.name} />
        )}
        renderItem={({ item, index, section }) => (
          <CardListCell
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          >
            <TileShortcutRow tile={item} />
          </CardListCell>
        )}
      />
    </Screen>
  );
}
