import { Box, Button, IconButton, sizes } from '@tiledrop/ui';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useGridStore } from '../../hooks/storeHooks';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useShelfActions } from './useShelfActions';

interface SelectionHeaderProps {
  isAllSelected: boolean;
  onSelectAll: () => void;
  onSelectNone: () => void;
  onStop: () => void;
}

export function SelectionHeader({
  isAllSelected,
  onSelectAll,
  onSelectNone,
  onStop,
}: SelectionHeaderProps) {
  const { t } = useTranslation();
  return (
    <Box flexDirection="row" alignItems="center" marginEnd="outset">
      <Button
        variant="text"
        flexShrink={1}
        label={t(isAllSelected ? 'shelf.deselectAll' : 'shelf.selectAll')}
        onPress={isAllSelected ? onSelectNone : onSelectAll}
      />
      <IconButton icon={X} label={t('shelf.stopSelecting')} onPress={onStop} />
    </Box>
  );
}

interface SelectionFooterProps {
  selectedIds: readonly string[];
  onMove: () => void;
}

export function SelectionFooter({ selectedIds, onMove }: SelectionFooterProps) {
  const { t } = useTranslation();
  const { sendToTile, shareItems, removeItems } = useShelfActions();
  const hasOtherGrids = useGridStore(({ grids }) => grids.length > 1);
  const isCompact = useIsCompactLayout();
  const isDisabled = selectedIds.length === 0;
  const iconButtonProps = {
    isDisabled,
    width: sizes.control,
    height: sizes.control,
    backgroundColor: 'surface',
  } as const;

  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <Button
        flex={1}
        size="medium"
        paddingHorizontal="xs"
        icon={isCompact ? undefined : LayoutGrid}
        label={t('shelf.sendToTile')}
        isDisabled={isDisabled}
        onPress={() => sendToTile(selectedIds)}
      />
      <IconButton
        {...iconButtonProps}
        icon={Share2}
        label={t('common.share')}
        onPress={() => shareItems(selectedIds)}
      />
      {hasOtherGrids && (
        <IconButton
          {...iconButtonProps}
          icon={ArrowRightLeft}
          label={t('shelf.move')}
          onPress={onMove}
        />
      )}
      <IconButton
        {...iconButtonProps}
        icon={Trash}
        color="error"
        label={t('common.remove')}
        onPress={() => removeItems(selectedIds)}
      />
    </Box>
  );
}
