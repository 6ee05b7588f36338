import { CardList, ListRow } from '@tiledrop/ui';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Server from 'lucide-react-native/icons/server';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

const FEATURES = [
  { name: 'cloud', icon: CloudUpload },
  { name: 'sftp', icon: Server },
  { name: 'shareEntry', icon: Share2 },
  { name: 'shortcuts', icon: Keyboard },
] as const;

export function FeatureList() {
  const { t } = useTranslation();
  return (
    <CardList>
      {FEATURES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          iconColor="accent"
          title={t(`subscription.features.${name}.title`)}
          subtitle={t(`subscription.features.${name}.description`)}
        />
      ))}
    </CardList>
  );
}
