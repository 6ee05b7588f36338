import { ListSheet, Text, useBackPress } from '@tiledrop/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDragOrigin } from '../../components/drag/DragProvider';
import {
  useGrid,
  useShelfItems,
  useShelfSummary,
} from '../../hooks/selectorHooks';
import { useShelfStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import { describeShelfSummary } from '../../i18n/shelfText';
import type { ShelfItem } from '../../models/shelfItem';
import { ClearShelfSheet } from './ClearShelfSheet';
import { EmptyShelf } from './EmptyShelf';
import { FloatingToggleButton } from './FloatingToggleButton';
import { ItemPreviewSheet } from './ItemPreviewSheet';
import { MoveItemsSheet } from './MoveItemsSheet';
import { SelectionFooter, SelectionHeader } from './SelectionControls';
import { ShelfFooter } from './ShelfFooter';
import { ShelfRow } from './ShelfRow';
import { useShelfSelection } from './useShelfSelection';

interface GridShelfSheetProps {
  gridId: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Lists one grid's shelf, and holds the sheets that open from it. */
export function GridShelfSheet({
  gridId,
  isOpen,
  onClose,
}: GridShelfSheetProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const gridName = useGrid(gridId)?.name;
  const items = useShelfItems(gridId);
  const summary = useShelfSummary(gridId);
  const addingCount = useShelfStore((state) => state.addingCounts[gridId] ?? 0);
  const loadMoreItems = useShelfStore((state) => state.loadMoreItems);
  const isDragging = useDragOrigin() === 'shelfSheet';
  const selection = useShelfSelection(gridId, isOpen);
  const [previewId, setPreviewId] = useState<string | null>(null);
  const [prompt, setPrompt] = useState<'clear' | 'move' | null>(null);
  const { isSelecting, selectedIds } = selection;
  const { itemCount } = summary;
  const previewItem = items?.find(({ id }) => id === previewId);

  useBackPress(isSelecting, selection.stopSelecting);

  function closeChildSheets() {
    setPreviewId(null);
    setPrompt(null);
  }
  if (!isOpen && (previewId || prompt)) closeChildSheets();

  function getSubtitle() {
    if (isSelecting) {
      const selectedCount = selectedIds.length;
      return t('shelf.selectedCount', { selectedCount, itemCount });
    }
    if (addingCount > 0) return t('shelf.adding', { count: addingCount });
    return itemCount > 0 ? describeShelfSummary(summary) : undefined;
  }

  function renderRow(item: ShelfItem) {
    const isSelected = selection.isItemSelected(item.id);
    return (
      <ShelfRow
        item={item}
        isSelected={isSelected}
        dragIds={isSelected ? selectedIds : undefined}
        onPress={isSelecting ? selection.toggleItem : setPreviewId}
      />
    );
  }

  const headerAction = isSelecting ? (
    <SelectionHeader
      isAllSelected={selectedIds.length === itemCount}
      onSelectAll={selection.selectAll}
      onSelectNone={selection.selectNone}
      onStop={selection.stopSelecting}
    />
  ) : (
    <FloatingToggleButton onFloat={onClose} />
  );

  const footer = isSelecting ? (
    <SelectionFooter
      selectedIds={selectedIds}
      onMove={() => setPrompt('move')}
    />
  ) : (
    <ShelfFooter
      gridId={gridId}
      onSelect={selection.selectNone}
      onClear={() => setPrompt('clear')}
    />
  );

  const dragHint = (
    <Text variant="caption" color="textMuted" paddingVertical="xs">
      {t('shelf.dragHint')}
    </Text>
  );

  return (
    <>
      <ListSheet
        isOpen={isOpen}
        onClose={onClose}
        size="half"
        isLowered={isDragging || previewItem !== undefined || prompt !== null}
        title={t('shelf.title', { gridName })}
        subtitle={getSubtitle()}
        headerAction={headerAction}
        footer={itemCount > 0 && footer}
        items={items ?? []}
        getItemKey={({ id }) => id}
        renderItem={renderRow}
        onEndReached={() => runAction(() => loadMoreItems(gridId))}
        listFooter={itemCount > 0 ? dragHint : undefined}
        emptyState={
          <EmptyShelf gridId={gridId} isLoading={!items || addingCount > 0} />
        }
        testID="shelf-sheet"
      />
      <ItemPreviewSheet item={previewItem} onClose={closeChildSheets} />
      <MoveItemsSheet
        sourceGridId={gridId}
        itemIds={selectedIds}
        isOpen={prompt === 'move'}
        onClose={closeChildSheets}
      />
      <ClearShelfSheet
        gridId={gridId}
        isOpen={prompt === 'clear'}
        onClose={closeChildSheets}
      />
    </>
  );
}
