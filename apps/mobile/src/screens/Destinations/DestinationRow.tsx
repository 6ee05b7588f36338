import { ActionIcon, ListRow, Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { getAction } from '../../actions/registry';
import { ACTION_ICONS } from '../../components/tileSymbols';
import {
  formatDestinationAddress,
  type Destination,
} from '../../models/destination';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function DestinationRow({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actionType = `${destination.type}Upload` as const;
  return (
    <ListRow
      leading={
        <ActionIcon
          icon={ACTION_ICONS[actionType]}
          color={getAction(actionType).color}
          size={40}
        />
      }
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
