import { Banner, Box, Icon, SegmentedControl, Text } from '@tiledrop/ui';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Destination } from '../../models/destination';
import {
  hasSavedSecret,
  type DestinationFormValues,
} from '../../models/destinationForm';
import { MAX_NAME_LENGTH } from '../../models/validation';
import { CloudFields } from './CloudFields';
import { DestinationTextField } from './DestinationTextField';
import { SftpFields } from './SftpFields';

const DESTINATION_TYPES = ['cloud', 'sftp'] as const;

interface DestinationFieldsProps {
  saved: Destination | null;
  canChangeType: boolean;
}

export function DestinationFields({
  saved,
  canChangeType,
}: DestinationFieldsProps) {
  const { t } = useTranslation();
  const { clearErrors, control, setValue } =
    useFormContext<DestinationFormValues>();
  const [type, authMethod] = useWatch({
    control,
    name: ['type', 'authMethod'],
  });
  const isSecretSaved = hasSavedSecret({ type, authMethod }, saved);

  return (
    <>
      {saved && !saved.hasSecret && (
        <Banner tone="warning" message={t('destinations.needsSecret')} />
      )}
      {canChangeType && (
        <SegmentedControl
          label={t('destinations.fields.type')}
          options={DESTINATION_TYPES.map((value) => ({
            value,
            label: t(`destinations.types.${value}`),
          }))}
          value={type}
          onChange={(value) => {
            setValue('type', value);
            clearErrors();
          }}
        />
      )}
      <Box flexDirection="row" gap="s">
        <Icon icon={ShieldCheck} color="textMuted" size={18} />
        <Text variant="detail" flex={1}>
          {t('destinations.relayNote')}
        </Text>
      </Box>
      <DestinationTextField
        name="name"
        label={t('destinations.fields.name')}
        placeholder={t(`destinations.placeholders.${type}`)}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="sentences"
        keyboardType="default"
      />
      {type === 'cloud' ? (
        <CloudFields isSecretSaved={isSecretSaved} />
      ) : (
        <SftpFields isSecretSaved={isSecretSaved} />
      )}
      <DestinationTextField
        name="urlBase"
        label={t(`destinations.urlBase.${type}.label`)}
        placeholder={t(`destinations.urlBase.${type}.placeholder`)}
        hint={t(`destinations.urlBase.${type}.hint`)}
        inputMode="url"
        returnKeyType="done"
        onSubmitEditing={Keyboard.dismiss}
      />
    </>
  );
}
