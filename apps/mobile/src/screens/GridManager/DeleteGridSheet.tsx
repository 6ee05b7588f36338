import { ConfirmSheet } from '@tiledrop/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useGridTiles, useShelfSummary } from '../../hooks/selectorHooks';
import { useGridStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import type { Grid } from '../../models/grid';

interface DeleteGridSheetProps {
  /** The sheet is open while this is set. */
  grid: Grid | null;
  onClose: () => void;
}

export function DeleteGridSheet({ grid, onClose }: DeleteGridSheetProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const deleteGrid = useGridStore((state) => state.deleteGrid);
  const gridId = grid?.id ?? '';
  const tileCount = useGridTiles(gridId).length;
  const { fileCount, itemCount } = useShelfSummary(gridId);
  const textCount = itemCount - fileCount;

  const consequences = [
    tileCount > 0 && t('grids.delete.tiles', { count: tileCount }),
    t('grids.delete.files', { count: fileCount }),
    textCount > 0 && t('grids.delete.texts', { count: textCount }),
    t('grids.delete.irreversible'),
  ];

  return (
    <ConfirmSheet
      isOpen={grid !== null}
      onClose={onClose}
      isDestructive
      icon={Trash}
      title={t('grids.delete.title', { name: grid?.name })}
      message={
        tileCount + itemCount === 0
          ? t('grids.delete.empty')
          : consequences.filter(Boolean).join(' ')
      }
      confirmLabel={t('grids.delete.action')}
      cancelLabel={t('grids.delete.cancel')}
      onConfirm={() => {
        onClose();
        void runAction(() => deleteGrid(gridId));
      }}
    />
  );
}
