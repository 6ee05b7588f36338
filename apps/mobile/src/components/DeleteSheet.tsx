import { ConfirmSheet } from '@tiledrop/ui';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export interface DeletionProps {
  /** The name of the record to delete. */
  name: string | undefined;
  message: string;
  confirmLabel: string;
  onDelete: () => void;
  children?: ReactNode;
}

/** Confirms the deletion of a named record, and closes before `onDelete`. */
export function DeleteSheet({
  name,
  onDelete,
  ...sheetProps
}: DeletionProps & { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      icon={Trash}
      title={t('common.deleteTitle', { name })}
      cancelLabel={t('common.keep')}
      onConfirm={() => {
        sheetProps.onClose();
        onDelete();
      }}
    />
  );
}
