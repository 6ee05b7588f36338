import { Box, Field, SegmentedControl, useIsLargeText } from '@tiledrop/ui';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  splitHostField,
  type DestinationFormValues,
} from '../../models/destinationForm';
import { DestinationTextField } from './DestinationTextField';
import { PrivateKeyField } from './PrivateKeyField';
import { SecretField } from './SecretField';

const ADDRESS_FIELDS = ['host', 'port', 'user', 'pathPrefix'] as const;
const AUTH_METHODS = ['password', 'privateKey'] as const;

export function SftpFields({ isSecretSaved }: { isSecretSaved: boolean }) {
  const { t } = useTranslation();
  const { control, getValues, setValue } =
    useFormContext<DestinationFormValues>();
  const { field: authMethod, formState } = useController({
    control,
    name: 'authMethod',
  });
  // The port's column is too narrow for its error message.
  const isStacked = useIsLargeText() || Boolean(formState.errors.port);

  function distributeAddress() {
    const address = splitHostField(getValues());
    if (!address.host) return;
    for (const name of ADDRESS_FIELDS) {
      if (address[name] === getValues(name)) continue;
      setValue(name, address[name], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <>
      <Box
        flexDirection={isStacked ? 'column' : 'row'}
        columnGap="s"
        rowGap="l"
      >
        <Box flex={isStacked ? undefined : 3}>
          <DestinationTextField
            name="host"
            label={t('destinations.fields.host')}
            placeholder={t('destinations.placeholders.host')}
            inputMode="url"
            onBlur={distributeAddress}
          />
        </Box>
        <Box flex={isStacked ? undefined : 1} minWidth={84}>
          <DestinationTextField
            name="port"
            label={t('destinations.fields.port')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Box>
      </Box>
      <DestinationTextField name="user" label={t('destinations.fields.user')} />
      <Field label={t('destinations.fields.authMethod')}>
        <SegmentedControl
          label={t('destinations.fields.authMethod')}
          options={AUTH_METHODS.map((value) => ({
            value,
            label: t(`destinations.fields.${value}`),
          }))}
          value={authMethod.value}
          onChange={authMethod.onChange}
        />
        {authMethod.value === 'password' ? (
          <SecretField name="password" isSaved={isSecretSaved} isLabelHidden />
        ) : (
          <PrivateKeyField isSaved={isSecretSaved} />
        )}
      </Field>
      {authMethod.value === 'privateKey' && (
        <DestinationTextField
          name="passphrase"
          label={t('destinations.fields.passphrase')}
          hint={
            isSecretSaved ? t('destinations.hints.savedPassphrase') : undefined
          }
          isSecure
        />
      )}
      <DestinationTextField
        name="pathPrefix"
        label={t('destinations.fields.remotePath')}
        placeholder={t('destinations.placeholders.remotePath')}
        inputMode="url"
      />
    </>
  );
}
