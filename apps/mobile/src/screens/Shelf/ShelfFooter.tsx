import { Button, ButtonRow } from '@tiledrop/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useShelfStore } from '../../hooks/storeHooks';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useRunAction } from '../../hooks/useRunAction';
import { useShelfActions } from './useShelfActions';

interface ShelfFooterProps {
  gridId: string;
  onSelect: () => void;
  onClear: () => void;
}

export function ShelfFooter({ gridId, onSelect, onClear }: ShelfFooterProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { sendToTile } = useShelfActions();
  const listItemIds = useShelfStore((state) => state.listItemIds);
  const hasIcons = !useIsCompactLayout();

  return (
    <ButtonRow>
      <Button
        variant="neutral"
        size="medium"
        icon={hasIcons ? CheckCheck : undefined}
        label={t('shelf.select')}
        onPress={onSelect}
      />
      <Button
        variant="neutral"
        size="medium"
        icon={hasIcons ? LayoutGrid : undefined}
        label={t('shelf.sendAll')}
        aria-label={t('shelf.sendAllLabel')}
        onPress={() => runAction(() => listItemIds(gridId).then(sendToTile))}
      />
      <Button
        variant="destructiveNeutral"
        size="medium"
        icon={hasIcons ? Trash : undefined}
        label={t('shelf.clearAll')}
        onPress={onClear}
      />
    </ButtonRow>
  );
}
