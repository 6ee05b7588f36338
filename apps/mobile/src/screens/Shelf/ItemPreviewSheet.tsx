import { Box, Button, ButtonRow, Sheet } from '@tiledrop/ui';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAge, describeShelfItem } from '../../i18n/shelfText';
import { getItemText } from '../../models/itemKind';
import { findWebUrls } from '../../models/link';
import type { ShelfItem } from '../../models/shelfItem';
import { ItemPreview } from './ItemPreview';
import { useShelfActions } from './useShelfActions';

interface ItemActionsProps {
  item: ShelfItem;
  onSend: () => void;
}

function ItemActions({ item, onSend }: ItemActionsProps) {
  const { t } = useTranslation();
  const { copyText, openItem, openUrl, sendToTile, shareItems } =
    useShelfActions();
  const text = getItemText(item.content);
  const urls = useMemo(() => findWebUrls(text ?? ''), [text]);
  // Many apps share a link as a text that starts with the page's title.
  const onlyUrl = urls.length === 1 ? urls[0] : undefined;

  return (
    <>
      <ButtonRow>
        {(onlyUrl !== undefined || item.content.kind !== 'text') && (
          <Button
            variant="neutral"
            size="medium"
            icon={ExternalLink}
            label={t('common.open')}
            onPress={() => (onlyUrl ? openUrl(onlyUrl) : openItem(item))}
          />
        )}
        {text !== null && (
          <Button
            variant="neutral"
            size="medium"
            icon={Copy}
            label={t('common.copy')}
            onPress={() => copyText(text)}
          />
        )}
        <Button
          variant="neutral"
          size="medium"
          icon={Share2}
          label={t('common.share')}
          onPress={() => shareItems([item.id])}
        />
      </ButtonRow>
      <Button
        icon={LayoutGrid}
        label={t('shelf.sendToTile')}
        onPress={() => {
          onSend();
          void sendToTile([item.id]);
        }}
      />
    </>
  );
}

interface ItemPreviewSheetProps {
  /** The sheet is open while this is defined. */
  item: ShelfItem | undefined;
  onClose: () => void;
}

export function ItemPreviewSheet({ item, onClose }: ItemPreviewSheetProps) {
  const { t } = useTranslation();

  // The name of a text or a link would repeat the sheet's content.
  const getHeading = (shelfItem: ShelfItem) =>
    shelfItem.content.kind === 'file'
      ? { title: shelfItem.name, subtitle: describeShelfItem(shelfItem) }
      : {
          title: t(`shelf.kinds.${shelfItem.content.kind}`),
          subtitle: describeAge(shelfItem.addedAt),
        };

  return (
    <Sheet
      isOpen={item !== undefined}
      onClose={onClose}
      {...(item && getHeading(item))}
      hasCloseButton
      footer={item && <ItemActions item={item} onSend={onClose} />}
    >
      {item && (
        <Box paddingVertical="s">
          <ItemPreview content={item.content} />
        </Box>
      )}
    </Sheet>
  );
}
