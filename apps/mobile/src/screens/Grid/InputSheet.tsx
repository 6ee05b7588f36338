import { useIsFocused } from '@react-navigation/native';
import { DashedArea, FileRow, IconButton, ListSheet } from '@tiledrop/ui';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '../../components/ItemThumbnail';
import { useActiveGridId } from '../../hooks/selectorHooks';
import { useInputStore } from '../../hooks/storeHooks';
import { useCommands } from '../../hooks/useRuntime';
import { formatBytes } from '../../i18n/itemText';
import { getItemKey, getItemName } from '../../models/itemKind';
import { hasTileSource } from './hasTileSource';
import { SourceButtons } from './SourceButtons';

interface InputSheetProps {
  isOpen: boolean;
  summary: string;
  onClose: () => void;
}

/** Lists the input bar's items, to remove some, add more or make tiles. */
export function InputSheet({ isOpen, summary, onClose }: InputSheetProps) {
  const { t } = useTranslation();
  const items = useInputStore((state) => state.items);
  const discardItems = useInputStore((state) => state.discardItems);
  const isFocused = useIsFocused();
  const gridId = useActiveGridId();
  const { dropOnAddArea } = useCommands();

  function addToGrid() {
    onClose();
    void dropOnAddArea(gridId, items);
  }

  return (
    <ListSheet
      isOpen={isOpen && isFocused}
      onClose={onClose}
      hasCloseButton
      title={t('grid.inputBar.sheetTitle')}
      subtitle={summary}
      items={items}
      getItemKey={getItemKey}
      renderItem={(item) => (
        <FileRow
          name={getItemName(item)}
          detail={
            item.kind === 'file'
              ? formatBytes(item.sizeBytes)
              : t(`grid.inputBar.kinds.${item.kind}`)
          }
          thumbnail={<ItemThumbnail item={item} />}
          actions={
            <IconButton
              icon={X}
              label={t('grid.inputBar.remove', { name: getItemName(item) })}
              onPress={() => discardItems([item])}
            />
          }
        />
      )}
      footer={
        <>
          <SourceButtons sources={['files', 'photos']} />
          <SourceButtons sources={['directory', 'clipboard']} />
          {hasTileSource(items) && (
            <DashedArea
              flexDirection="row"
              icon={Plus}
              label={t('grid.addToGrid')}
              onPress={addToGrid}
            />
          )}
        </>
      }
    />
  );
}
