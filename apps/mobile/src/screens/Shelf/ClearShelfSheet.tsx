import { ConfirmSheet } from '@tiledrop/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useShelfSummary } from '../../hooks/selectorHooks';
import { useShelfStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';

interface ClearShelfSheetProps {
  gridId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ClearShelfSheet({
  gridId,
  isOpen,
  onClose,
}: ClearShelfSheetProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const clearShelf = useShelfStore((state) => state.clearShelf);
  const { itemCount: count } = useShelfSummary(gridId);

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      isDestructive
      icon={Trash}
      title={t('shelf.clear.title')}
      message={t('shelf.clear.message', { count })}
      confirmLabel={t('shelf.clear.confirm')}
      cancelLabel={t('shelf.clear.cancel', { count })}
      onConfirm={() => {
        onClose();
        void runAction(() => clearShelf(gridId));
      }}
    />
  );
}
