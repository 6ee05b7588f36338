import { Button } from '@tiledrop/ui';
import FileKey from 'lucide-react-native/icons/file-key';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDestinationStore } from '../../hooks/storeHooks';
import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import type { DestinationFormValues } from '../../models/destinationForm';
import { findPrivateKeyProblem } from '../../models/destinationInput';
import { DestinationTextField } from './DestinationTextField';
import { StoredSecretField } from './StoredSecretField';

export function PrivateKeyField({ isSaved }: { isSaved: boolean }) {
  const { t } = useTranslation();
  const [runAction] = useRunExclusiveAction();
  const pickPrivateKey = useDestinationStore((state) => state.pickPrivateKey);
  const { getValues, setError, setValue } =
    useFormContext<DestinationFormValues>();
  const [source, setSource] = useState<'saved' | 'imported' | 'pasted'>(
    isSaved && !getValues('privateKey') ? 'saved' : 'pasted'
  );

  async function importKey() {
    const privateKey = await pickPrivateKey();
    if (privateKey === null) return;
    const problem = findPrivateKeyProblem(privateKey);
    if (problem) {
      setError('privateKey', { message: problem });
      return;
    }
    setValue('privateKey', privateKey, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setSource('imported');
  }

  function replaceKey() {
    setValue('privateKey', '', { shouldDirty: true });
    setSource('pasted');
  }

  if (source !== 'pasted') {
    return <StoredSecretField source={source} onReplace={replaceKey} />;
  }
  return (
    <>
      <DestinationTextField
        name="privateKey"
        label={t('destinations.fields.privateKey')}
        isLabelHidden
        placeholder={t('destinations.placeholders.privateKey')}
        hint={isSaved ? t('destinations.hints.savedSecret') : undefined}
        multiline
      />
      <Button
        variant="neutral"
        size="medium"
        icon={FileKey}
        label={t('destinations.secret.importKey')}
        onPress={() => runAction(importKey)}
      />
    </>
  );
}
