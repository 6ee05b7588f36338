import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DestinationFormValues } from '../../models/destinationForm';
import { DestinationTextField } from './DestinationTextField';
import { StoredSecretField } from './StoredSecretField';

interface SecretFieldProps {
  name: 'password' | 'secretAccessKey';
  isSaved: boolean;
  isLabelHidden?: boolean;
}

export function SecretField({
  name,
  isSaved,
  isLabelHidden,
}: SecretFieldProps) {
  const { t } = useTranslation();
  const typedSecret = useWatch<DestinationFormValues>({ name });
  const [isReplacing, setIsReplacing] = useState(Boolean(typedSecret));
  const label = t(`destinations.fields.${name}`);

  if (isSaved && !isReplacing) {
    return (
      <StoredSecretField
        label={isLabelHidden ? undefined : label}
        source="saved"
        onReplace={() => setIsReplacing(true)}
      />
    );
  }
  return (
    <DestinationTextField
      name={name}
      label={label}
      isLabelHidden={isLabelHidden}
      placeholder={isLabelHidden ? label : undefined}
      hint={isSaved ? t('destinations.hints.savedSecret') : undefined}
      autoFocus={isSaved}
      isSecure
    />
  );
}
