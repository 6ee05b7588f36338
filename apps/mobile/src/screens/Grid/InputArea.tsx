import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraggedItems } from '../../components/drag/DragProvider';
import { useInputStore } from '../../hooks/storeHooks';
import { describeItems, formatBytes } from '../../i18n/itemText';
import { sumItemBytes } from '../../models/itemKind';
import { InputBar } from './InputBar';
import { InputSheet } from './InputSheet';
import { SourceButtons } from './SourceButtons';

/** Shows the input bar while there are input or dragged items, else the pickers. */
export function InputArea() {
  const { t } = useTranslation();
  const inputItems = useInputStore((state) => state.items);
  const items = useDraggedItems() ?? inputItems;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && inputItems.length === 0) setIsSheetOpen(false);

  const byteCount = sumItemBytes(items);
  const summary =
    byteCount > 0
      ? t('grid.inputBar.summary', {
          items: describeItems(items),
          size: formatBytes(byteCount),
        })
      : describeItems(items);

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
