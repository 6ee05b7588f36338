import { MenuSheet } from '@tiledrop/ui';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import { useGridStore, useShelfStore } from '../../hooks/storeHooks';
import { describeItemCount } from '../../i18n/itemText';
import { useShelfActions } from './useShelfActions';

interface MoveItemsSheetProps {
  sourceGridId: string;
  itemIds: readonly string[];
  isOpen: boolean;
  onClose: () => void;
}

export function MoveItemsSheet({
  sourceGridId,
  itemIds,
  ...sheetProps
}: MoveItemsSheetProps) {
  const { t } = useTranslation();
  const { moveItems } = useShelfActions();
  const grids = useGridStore((state) => state.grids);
  const summaries = useShelfStore((state) => state.summaries);

  return (
    <MenuSheet
      {...sheetProps}
      title={t('shelf.moveTitle', { count: itemIds.length })}
      hasCloseButton
      items={grids
        .filter(({ id }) => id !== sourceGridId)
        .map((grid) => ({
          icon: Layers,
          title: grid.name,
          value: describeItemCount(summaries[grid.id]?.itemCount ?? 0),
          onPress: () => moveItems(itemIds, grid),
        }))}
    />
  );
}
