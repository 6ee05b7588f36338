import { Box, Button, Field, Notice, Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { useReturnHandler } from '../../components/useReturnHandler';
import { useIsFeatureLocked } from '../../hooks/selectorHooks';
import { useDestinationStore } from '../../hooks/storeHooks';
import { formatDestinationAddress } from '../../models/destination';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ReferenceChips } from './ReferenceChips';
import type { StepFieldProps } from './stepFieldProps';

export function DestinationField({
  step,
  onChange,
  getError,
}: StepFieldProps<'cloudUpload' | 'sftpUpload'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocked = useIsFeatureLocked('paidAction');
  const destinations = useDestinationStore((state) => state.destinations);
  const type = step.type === 'cloudUpload' ? 'cloud' : 'sftp';
  const destination = destinations.find(({ id }) => id === step.destinationId);
  const isDeleted = step.destinationId !== null && !destination;

  const selectCreatedOnReturn = useReturnHandler((previousIds: string[]) => {
    const created = destinations.find(({ id }) => !previousIds.includes(id));
    if (created) onChange({ ...step, destinationId: created.id });
  });

  function createDestination() {
    if (isLocked) {
      navigation.navigate('Subscription');
      return;
    }
    selectCreatedOnReturn(destinations.map(({ id }) => id));
    navigation.navigate('DestinationEditor', { type });
  }

  return (
    <Field
      label={t('editor.destination.label')}
      error={
        isDeleted ? t('editor.destination.deleted') : getError('destinationId')
      }
    >
      <Box>
        <ReferenceChips
          label={t('editor.destination.label')}
          references={destinations.filter((other) => other.type === type)}
          selectedId={step.destinationId}
          onSelect={(destinationId) => onChange({ ...step, destinationId })}
          createLabel={t('editor.destination.create')}
          onCreate={createDestination}
        />
        {destination && (
          <Box flexDirection="row" alignItems="center">
            <Text variant="detail" flex={1} numberOfLines={2}>
              {formatDestinationAddress(destination)}
            </Text>
            <Button
              label={t('common.edit')}
              aria-label={t('editor.destination.edit')}
              variant="text"
              marginEnd="outset"
              onPress={() =>
                navigation.navigate('DestinationEditor', {
                  destinationId: destination.id,
                })
              }
            />
          </Box>
        )}
        {destination?.hasSecret === false && (
          <Notice tone="warning" message={t('errors.secretMissing')} />
        )}
      </Box>
    </Field>
  );
}
