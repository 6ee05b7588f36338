import { zodResolver } from '@hookform/resolvers/zod';
import { EmptyState, FormScreen, Screen, ScreenHeader } from '@tiledrop/ui';
import ServerOff from 'lucide-react-native/icons/server-off';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { LockedState } from '../../components/LockedState';
import { useFinishEditing } from '../../components/useFinishEditing';
import { useIsFeatureLocked } from '../../hooks/selectorHooks';
import { useDestinationStore } from '../../hooks/storeHooks';
import {
  createDestinationFormSchema,
  createDestinationFormValues,
} from '../../models/destinationForm';
import type { ScreenProps } from '../../navigation/routes';
import { DeleteDestinationButton } from './DeleteDestinationButton';
import { DestinationActions } from './DestinationActions';
import { DestinationFields } from './DestinationFields';

export function DestinationEditorScreen({
  navigation,
  route,
}: ScreenProps<'DestinationEditor'>) {
  const { t } = useTranslation();
  const { destinationId = null } = route.params;
  const isLocked = useIsFeatureLocked('paidAction');
  const destinations = useDestinationStore((state) => state.destinations);
  // A snapshot keeps the screen unchanged while it closes after a deletion.
  const [saved] = useState(
    destinations.find(({ id }) => id === destinationId) ?? null
  );
  const [isFinished, finishEditing] = useFinishEditing(navigation.goBack);
  const fixedType = saved?.type ?? route.params.type;
  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(createDestinationFormSchema(saved)),
    defaultValues: createDestinationFormValues(saved ?? fixedType ?? 'cloud'),
  });

  if (destinationId && !saved) {
    return (
      <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
        <EmptyState
          icon={ServerOff}
          tone="neutral"
          message={t('destinations.missing')}
          action={{
            label: t('destinations.new'),
            onPress: () => navigation.replace('DestinationEditor', {}),
          }}
        />
      </Screen>
    );
  }

  const header = (
    <ScreenHeader
      title={saved?.name ?? t('destinations.new')}
      subtitle={fixedType && t(`destinations.types.${fixedType}`)}
      onBack={navigation.goBack}
      actions={
        saved && (
          <DeleteDestinationButton
            destination={saved}
            onDeleted={finishEditing}
          />
        )
      }
    />
  );

  return (
    <FormProvider {...form}>
      {isLocked ? (
        <Screen header={header}>
          <LockedState message={t('destinations.locked')} />
        </Screen>
      ) : (
        <FormScreen
          header={header}
          footer={
            <DestinationActions
              destinationId={destinationId}
              isFinished={isFinished}
              onSaved={finishEditing}
            />
          }
        >
          <DestinationFields saved={saved} canChangeType={!fixedType} />
        </FormScreen>
      )}
      <DiscardChangesSheet hasChanges={form.formState.isDirty && !isFinished} />
    </FormProvider>
  );
}
