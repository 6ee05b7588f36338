import { ConfirmSheet, IconButton } from '@tiledrop/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tile } from '../../models/tile';

interface DeleteTileButtonProps {
  tile: Tile;
  onDelete: () => void;
}

export function DeleteTileButton({ tile, onDelete }: DeleteTileButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmDeletion() {
    setIsSheetOpen(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        iconSize={22}
        color="error"
        label={t('editor.delete.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon={Trash}
        title={t('editor.delete.title', { label: tile.label })}
        message={t(`editor.delete.messages.${tile.kind}`)}
        confirmLabel={t('editor.delete.action')}
        cancelLabel={t('editor.delete.cancel')}
        isDestructive
        onConfirm={confirmDeletion}
      />
    </>
  );
}
