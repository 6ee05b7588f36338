import { PickerField } from '@tiledrop/ui';
import Folder from 'lucide-react-native/icons/folder';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useServices } from '../../hooks/useRuntime';
import { logUnexpectedError } from '../../services/failures';
import type { StepFieldProps } from './stepFieldProps';

export function DirectoryField({
  step,
  onChange,
  getError,
}: StepFieldProps<'copy' | 'move'>) {
  const { t } = useTranslation();
  const { files, pickers } = useServices();
  const [runAction] = useRunExclusiveAction();
  const [revokedUri, setRevokedUri] = useState<string>();
  const { targetUri } = step;

  useEffect(() => {
    if (!targetUri) return;
    files.hasDirectoryAccess(targetUri).then((hasAccess) => {
      if (!hasAccess) setRevokedUri(targetUri);
    }, logUnexpectedError);
  }, [files, targetUri]);

  async function chooseDirectory() {
    const directory = await pickers.pickDirectory();
    if (!directory) return;
    setRevokedUri(undefined);
    onChange({ ...step, targetUri: directory.uri });
  }

  return (
    <PickerField
      label={t('editor.directory.label')}
      icon={Folder}
      value={targetUri && files.getDisplayPath(targetUri).join(' › ')}
      placeholder={t('editor.directory.placeholder')}
      actionLabel={t(targetUri ? 'common.change' : 'editor.directory.choose')}
      error={
        targetUri === revokedUri
          ? t('errors.directoryAccessLost')
          : getError('targetUri')
      }
      onPress={() => runAction(chooseDirectory)}
    />
  );
}
