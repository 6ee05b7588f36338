import { useTranslation } from 'react-i18next';

import { DeleteSheet } from '../../components/DeleteSheet';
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
    <DeleteSheet
      isOpen={grid !== null}
      onClose={onClose}
      name={grid?.name}
      message={
        tileCount + itemCount === 0
          ? t('grids.delete.empty')
          : consequences.filter(Boolean).join(' ')
      }
      confirmLabel={t('grids.delete.action')}
      onDelete={() => runAction(() => deleteGrid(gridId))}
    />
  );
}
