import { useTranslation } from 'react-i18next';

import { DestinationField } from './DestinationField';
import { SecretField } from './SecretField';

export function CloudFields({ isSecretSaved }: { isSecretSaved: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <DestinationField
        name="bucket"
        label={t('destinations.fields.bucket')}
        placeholder={t('destinations.placeholders.bucket')}
      />
      <DestinationField
        name="endpoint"
        label={t('destinations.fields.endpoint')}
        placeholder={t('destinations.placeholders.endpoint')}
        hint={t('destinations.hints.endpoint')}
        inputMode="url"
      />
      <DestinationField
        name="region"
        label={t('destinations.fields.region')}
        placeholder={t('destinations.placeholders.region')}
      />
      <DestinationField
        name="accessKeyId"
        label={t('destinations.fields.accessKeyId')}
      />
      <SecretField name="secretAccessKey" isSaved={isSecretSaved} />
      <DestinationField
        name="pathPrefix"
        label={t('destinations.fields.pathPrefix')}
        placeholder={t('destinations.placeholders.pathPrefix')}
      />
    </>
  );
}
