import { ListRow, Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { ActionTypeIcon } from '../../components/ActionTypeIcon';
import {
  formatDestinationAddress,
  type Destination,
} from '../../models/destination';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function DestinationRow({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<ActionTypeIcon type={`${destination.type}Upload`} />}
      title={destination.name}
      subtitle={
        destination.hasSecret ? (
          formatDestinationAddress(destination)
        ) : (
          <Text variant="detail" color="warning">
            {t('actions.tileStatus.needsSecret')}
          </Text>
        )
      }
      onPress={() =>
        navigation.navigate('DestinationEditor', {
          destinationId: destination.id,
        })
      }
    />
  );
}
