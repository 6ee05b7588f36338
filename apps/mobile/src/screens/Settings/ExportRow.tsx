import { ListRow, MenuSheet, useShowToast } from '@tiledrop/ui';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunAction } from '../../hooks/useRunAction';
import { useCommands } from '../../hooks/useRuntime';

export function ExportRow() {
  const { t } = useTranslation();
  const commands = useCommands();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [isOpen, setIsOpen] = useState(false);

  async function saveBackup() {
    const fileName = await commands.saveBackup();
    if (fileName) {
      showToast({
        tone: 'success',
        message: t('backup.saved'),
        detail: fileName,
      });
    }
  }

  return (
    <>
      <ListRow
        icon={FileUp}
        title={t('backup.export')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('backup.export')}
        subtitle={t('backup.exportHint')}
        items={[
          {
            title: t('backup.save'),
            icon: FolderDown,
            onPress: () => runAction(saveBackup),
          },
          {
            title: t('backup.share'),
            icon: Share2,
            onPress: () => runAction(commands.shareBackup),
          },
        ]}
      />
    </>
  );
}
