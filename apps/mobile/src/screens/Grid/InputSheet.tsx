import { FileRow, IconButton, ListSheet } from '@tiledrop/ui';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { ItemThumbnail } from '../../components/ItemThumbnail';
import { useInputStore } from '../../hooks/storeHooks';
import { formatBytes } from '../../i18n/itemText';
import { getItemKey, getItemName } from '../../models/itemKind';
import { SourceButtons } from './SourceButtons';

interface InputSheetProps {
  isOpen: boolean;
  summary: string;
  onClose: () => void;
}

/** Lists the input bar's items, to remove some or add more. */
export function InputSheet({ isOpen, summary, onClose }: InputSheetProps) {
  const { t } = useTranslation();
  const items = useInputStore((state) => state.items);
  const discardItems = useInputStore((state) => state.discardItems);

  return (
    <ListSheet
      isOpen={isOpen}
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
        </>
      }
    />
  );
}
