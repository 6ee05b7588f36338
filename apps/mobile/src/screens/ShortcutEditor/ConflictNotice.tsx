import { Notice } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import type { ShortcutConflict } from '../../models/shortcut';

export function ConflictNotice({ conflict }: { conflict: ShortcutConflict }) {
  const { t } = useTranslation();
  switch (conflict.type) {
    case 'tile':
      return (
        <Notice
          tone="warning"
          message={t('shortcuts.editor.conflicts.tile', {
            label: conflict.tile.label,
          })}
        />
      );
    case 'grid':
      return (
        <Notice
          tone="error"
          message={t('shortcuts.editor.conflicts.grid', {
            gridNumber: conflict.gridNumber,
          })}
        />
      );
    default:
      return (
        <Notice
          tone="neutral"
          message={t(`shortcuts.editor.conflicts.${conflict.type}`)}
        />
      );
  }
}
