import { ListRow, Sheet, Text, useShowToast } from '@tiledrop/ui';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useCommands } from '../../hooks/useRuntime';

export function ExportRow() {
  const { t } = useTranslation();
  const commands = useCommands();
  const [runAction] = useRunExclusiveAction();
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

  function runExport(exportBackup: () => Promise<unknown>) {
    setIsOpen(false);
    void runAction(exportBackup);
  }

  return (
    <>
      <ListRow
        icon={FileUp}
        title={t('backup.export')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('backup.export')}
      >
        <Text variant="detail" marginBottom="s">
          {t('backup.exportHint')}
        </Text>
        <ListRow
          icon={FolderDown}
          title={t('backup.save')}
          onPress={() => runExport(saveBackup)}
        />
        <ListRow
          icon={Share2}
          title={t('backup.share')}
          onPress={() => runExport(commands.shareBackup)}
        />
      </Sheet>
    </>
  );
}
