import { useTranslation } from 'react-i18next';

import { DestinationTextField } from './DestinationTextField';
import { SecretField } from './SecretField';

export function CloudFields({ isSecretSaved }: { isSecretSaved: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <DestinationTextField
        name="bucket"
        label={t('destinations.fields.bucket')}
        placeholder={t('destinations.placeholders.bucket')}
      />
      <DestinationTextField
        name="endpoint"
        label={t('destinations.fields.endpoint')}
        placeholder={t('destinations.placeholders.endpoint')}
        hint={t('destinations.hints.endpoint')}
        inputMode="url"
      />
      <DestinationTextField
        name="region"
        label={t('destinations.fields.region')}
        placeholder={t('destinations.placeholders.region')}
      />
      <DestinationTextField
        name="accessKeyId"
        label={t('destinations.fields.accessKeyId')}
      />
      <SecretField name="secretAccessKey" isSaved={isSecretSaved} />
      <DestinationTextField
        name="pathPrefix"
        label={t('destinations.fields.pathPrefix')}
        placeholder={t('destinations.placeholders.pathPrefix')}
        inputMode="url"
      />
    </>
  );
}
