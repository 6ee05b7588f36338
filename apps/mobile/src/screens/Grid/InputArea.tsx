import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraggedItems } from '../../components/drag/DragProvider';
import { useInputStore } from '../../hooks/storeHooks';
import { describeItems, formatBytes } from '../../i18n/itemText';
import type { InputItem } from '../../models/inputItem';
import {
  getItemName,
  isFileSystemItem,
  sumItemBytes,
} from '../../models/itemKind';
import { InputBar } from './InputBar';
import { InputSheet } from './InputSheet';
import { SourceButtons } from './SourceButtons';

function summarizeItems(items: readonly InputItem[], t: TFunction): string {
  const onlyItem = items.length === 1 ? items[0] : undefined;
  // The user has not seen what the clipboard holds, unlike a picked file.
  if (onlyItem && !isFileSystemItem(onlyItem)) return getItemName(onlyItem);

  const byteCount = sumItemBytes(items);
  if (byteCount === 0) return describeItems(items);
  return t('grid.inputBar.summary', {
    items: describeItems(items),
    size: formatBytes(byteCount),
  });
}

/** Shows the input bar for input or dragged items, and else the pickers. */
export function InputArea() {
  const { t } = useTranslation();
  const inputItems = useInputStore((state) => state.items);
  const items = useDraggedItems() ?? inputItems;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && inputItems.length === 0) setIsSheetOpen(false);
  const summary = summarizeItems(items, t);

  return (
    <>
      {items.length > 0 ? (
        <InputBar
          items={items}
          summary={summary}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <SourceButtons sources={['files', 'photos', 'clipboard']} />
      )}
      <InputSheet
        isOpen={isSheetOpen}
        summary={summary}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
