import { useIsFocused } from '@react-navigation/native';
import { Box, Divider, ListRow, RadioRow, Sheet } from '@tiledrop/ui';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GridNameDialog } from '../../components/GridNameDialog';
import { useActiveGridId } from '../../hooks/selectorHooks';
import {
  useGridStore,
  useSettingsStore,
  useTileStore,
} from '../../hooks/storeHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface GridMenuProps {
  isOpen: boolean;
  onClose: () => void;
  onStartEditing: () => void;
}

export function GridMenu({ isOpen, onClose, onStartEditing }: GridMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const grids = useGridStore((state) => state.grids);
  const tilesByGridId = useTileStore((state) => state.tilesByGridId);
  const activeGridId = useActiveGridId();
  const selectGrid = useSettingsStore((state) => state.selectGrid);
  const [isNamingGrid, setIsNamingGrid] = useState(false);

  const commands = [
    { name: 'newGrid', icon: Plus, run: () => setIsNamingGrid(true) },
    { name: 'editTiles', icon: Pencil, run: onStartEditing },
    {
      name: 'manageGrids',
      icon: LayoutGrid,
      run: () => navigation.navigate('GridManager'),
    },
  ] as const;

  return (
    <>
      <Sheet
        isOpen={isOpen && isFocused}
        onClose={onClose}
        title={t('grid.menu.title')}
      >
        {grids.map(({ id, name }) => (
          <RadioRow
            key={id}
            title={name}
            subtitle={t('grid.menu.tileCount', {
              count: tilesByGridId[id]?.length ?? 0,
            })}
            isSelected={id === activeGridId}
            onPress={() => {
              onClose();
              selectGrid(id);
            }}
          />
        ))}
        <Box marginVertical="xs">
          <Divider />
        </Box>
        {commands.map(({ name, icon, run }) => (
          <ListRow
            key={name}
            title={t(`grid.menu.${name}`)}
            titleVariant="body"
            icon={icon}
            hasChevron={false}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
      </Sheet>
      <GridNameDialog
        isOpen={isNamingGrid && isFocused}
        onClose={() => setIsNamingGrid(false)}
        onCreated={selectGrid}
      />
    </>
  );
}
