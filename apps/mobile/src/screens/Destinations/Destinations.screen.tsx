import {
  CardListCell,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  useContentStyle,
} from '@tiledrop/ui';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { LockedBanner } from '../../components/LockedBanner';
import { LockedState } from '../../components/LockedState';
import { useIsFeatureLocked } from '../../hooks/selectorHooks';
import { useDestinationStore } from '../../hooks/storeHooks';
import type { ScreenProps } from '../../navigation/routes';
import { DestinationRow } from './DestinationRow';

export function DestinationsScreen({
  navigation,
}: ScreenProps<'Destinations'>) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const destinations = useDestinationStore((state) => state.destinations);
  const isLocked = useIsFeatureLocked('paidAction');
  const hasDestinations = destinations.length > 0;
  const createAction = {
    label: t('destinations.new'),
    onPress: () => navigation.navigate('DestinationEditor', {}),
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('destinations.title')}
          onBack={navigation.goBack}
          actions={
            hasDestinations &&
            !isLocked && (
              <IconButton icon={Plus} iconSize={24} {...createAction} />
            )
          }
        />
      }
    >
      <FlatList
        data={destinations}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <CardListCell
            isFirst={index === 0}
            isLast={index === destinations.length - 1}
          >
            <DestinationRow destination={item} />
          </CardListCell>
        )}
        ListHeaderComponent={
          hasDestinations && isLocked ? (
            <LockedBanner marginBottom="l" message={t('destinations.locked')} />
          ) : undefined
        }
        ListEmptyComponent={
          isLocked ? (
            <LockedState message={t('destinations.locked')} />
          ) : (
            <EmptyState
              icon={Server}
              title={t('destinations.emptyTitle')}
              message={t('destinations.emptyMessage')}
              action={createAction}
            />
          )
        }
      />
    </Screen>
  );
}
