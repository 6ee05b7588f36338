import { PickerField } from '@tiledrop/ui';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

interface StoredSecretFieldProps {
  label?: string;
  source: 'saved' | 'imported';
  onReplace: () => void;
}

/** Takes the place of the input for a secret that is set and never shown. */
export function StoredSecretField({
  label,
  source,
  onReplace,
}: StoredSecretFieldProps) {
  const { t } = useTranslation();
  return (
    <PickerField
      label={label}
      icon={KeyRound}
      value={t(`destinations.secret.${source}`)}
      actionLabel={t('destinations.secret.replace')}
      onPress={onReplace}
    />
  );
}
