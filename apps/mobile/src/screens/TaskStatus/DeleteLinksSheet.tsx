import { ConfirmSheet, useShowToast } from '@tiledrop/ui';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';

import { useHistoryStore } from '../../hooks/storeHooks';
import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { getDeletionScope, type TaskSheet } from './taskSheet';

const EMPTY_SCOPE = { kind: 'link', count: 0 } as const;

interface DeleteLinksSheetProps {
  sheet: TaskSheet | null;
  onClose: () => void;
}

export function DeleteLinksSheet({ sheet, onClose }: DeleteLinksSheetProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deleteLinks = useHistoryStore((state) => state.deleteLinks);
  const [runAction, isDeleting] = useRunExclusiveAction();
  const { kind, count } = sheet ? getDeletionScope(sheet) : EMPTY_SCOPE;

  async function confirmDeletion() {
    if (!sheet) return;
    await deleteLinks(sheet.task.id, sheet.item?.id);
    onClose();
    showToast({
      tone: 'success',
      message: t(`tasks.delete.${kind}.done`, { count }),
    });
  }

  return (
    <ConfirmSheet
      isOpen={sheet?.type === 'deleteLinks'}
      onClose={onClose}
      icon={Link2Off}
      title={t(`tasks.delete.${kind}.title`, { count })}
      message={t(`tasks.delete.${kind}.message`, { count })}
      confirmLabel={t('common.delete')}
      cancelLabel={t('common.cancel')}
      isDestructive
      isLoading={isDeleting}
      onConfirm={() => runAction(confirmDeletion)}
    />
  );
}
