import { ConfirmSheet, ListRow, Spinner } from '@tiledrop/ui';
import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommands } from '../../hooks/useRuntime';
import { describeError } from '../../i18n/errorText';
import type { ImportSummary } from '../../runtime/backup';
import { logUnexpectedError } from '../../services/failures';
import { ImportSummarySheet } from './ImportSummarySheet';

export function ImportRow() {
  const { t } = useTranslation();
  const commands = useCommands();
  const [isImporting, setIsImporting] = useState(false);
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function importBackup() {
    setErrorMessage(null);
    setIsImporting(true);
    try {
      setSummary(await commands.importBackup());
    } catch (error) {
      logUnexpectedError(error);
      setErrorMessage(describeError(error));
    }
    setIsImporting(false);
  }

  return (
    <>
      <ListRow
        icon={FileDown}
        title={t('backup.import')}
        trailing={isImporting && <Spinner />}
        isDisabled={isImporting}
        onPress={importBackup}
      />
      <ImportSummarySheet summary={summary} onClose={() => setSummary(null)} />
      <ConfirmSheet
        isOpen={errorMessage !== null}
        onClose={() => setErrorMessage(null)}
        icon={FileX}
        tone="error"
        title={t('backup.refused')}
        message={errorMessage ?? ''}
        confirmLabel={t('backup.chooseAnother')}
        cancelLabel={t('common.cancel')}
        onConfirm={importBackup}
      />
    </>
  );
}
