import { MenuSheet, type MenuItem } from '@tiledrop/ui';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useGridStore, useSettingsStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import type { Grid } from '../../models/grid';
import { moveId } from '../../models/ordering';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface GridMenuProps {
  /** The menu is open while this is set. */
  grid: Grid | null;
  onClose: () => void;
  onRename: (grid: Grid) => void;
  onDelete: (grid: Grid) => void;
}

export function GridMenu({
  grid: selectedGrid,
  onClose,
  onRename,
  onDelete,
}: GridMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const { grids, reorderGrids } = useGridStore((state) => state);
  const { defaultGridId, selectGrid, updateSettings } = useSettingsStore(
    (state) => state
  );

  function moveGrid(grid: Grid, offset: number) {
    const gridIds = grids.map(({ id }) => id);
    void runAction(() =>
      reorderGrids(moveId(gridIds, grid.id, grid.position + offset))
    );
  }

  function listMenuItems(grid: Grid): MenuItem[] {
    return [
      {
        title: t('common.open'),
        icon: LayoutGrid,
        onPress() {
          selectGrid(grid.id);
          navigation.popTo('Grid');
        },
      },
      { title: t('grids.rename'), icon: Pencil, onPress: () => onRename(grid) },
      grid.id !== defaultGridId && {
        title: t('grids.makeDefault'),
        icon: House,
        onPress: () =>
          runAction(() => updateSettings({ defaultGridId: grid.id })),
      },
      grid.position > 0 && {
        title: t('grids.moveUp'),
        icon: ArrowUp,
        onPress: () => moveGrid(grid, -1),
      },
      grid.position < grids.length - 1 && {
        title: t('grids.moveDown'),
        icon: ArrowDown,
        onPress: () => moveGrid(grid, 1),
      },
      {
        title: t('grids.delete.action'),
        icon: Trash,
        isDestructive: true,
        isDisabled: grids.length === 1,
        onPress: () => onDelete(grid),
      },
    ].filter((item) => item !== false);
  }

  return (
    <MenuSheet
      isOpen={selectedGrid !== null}
      onClose={onClose}
      title={selectedGrid?.name}
      subtitle={grids.length === 1 ? t('grids.delete.lastGrid') : undefined}
      items={selectedGrid ? listMenuItems(selectedGrid) : []}
    />
  );
}
