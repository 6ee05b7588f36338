import { zodResolver } from '@hookform/resolvers/zod';
import { Button, FormScreen, Notice, ScreenHeader } from '@tiledrop/ui';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { producesLinks } from '../../actions/chain';
import { createTileFormSchema } from '../../actions/tileForm';
import { ControlledTextField } from '../../components/ControlledTextField';
import { DeleteButton } from '../../components/DeleteButton';
import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { LockedBanner } from '../../components/LockedBanner';
import { useFinishEditing } from '../../components/useFinishEditing';
import { useStepReferences, useTileStatus } from '../../hooks/selectorHooks';
import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import { useServices, useStores } from '../../hooks/useRuntime';
import { i18n } from '../../i18n';
import {
  getActionType,
  MAX_LABEL_LENGTH,
  type Tile,
  type TileDraft,
} from '../../models/tile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ColorField } from './ColorField';
import { IconField } from './IconField';
import { LinkFormatField } from './LinkFormatField';
import { ShortcutRow } from './ShortcutRow';
import { StepList } from './StepList';
import { TilePreview } from './TilePreview';
import { useSuggestedLabel } from './useSuggestedLabel';

/** Names the tile's action or chain, which its label may not. */
function describeSteps({ kind, steps }: TileDraft): string | undefined {
  if (steps.length > 1) {
    return steps
      .map(({ type }) => i18n.t(`actions.types.${type}.label`))
      .join(' › ');
  }
  return kind === 'action'
    ? i18n.t(`actions.types.${getActionType({ steps })}.name`)
    : undefined;
}

export function TileForm({ tile, isNew }: { tile: Tile; isNew: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const { tiles } = useStores();
  const references = useStepReferences();
  const [runAction] = useRunExclusiveAction();
  const [isFinished, finishEditing] = useFinishEditing(() =>
    isNew ? navigation.popTo('Grid') : navigation.goBack()
  );
  const form = useForm<TileDraft>({
    resolver: zodResolver(createTileFormSchema(references, services)),
    defaultValues: tile,
    mode: 'onChange',
  });
  const { control, getFieldState, trigger } = form;
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const draft = useWatch({ control, compute: (values: TileDraft) => values });
  const isLocked = useTileStatus(draft, true) === 'locked';
  useSuggestedLabel(form, draft);

  // A tap on an unfinished tile leads here, so show at once what it lacks.
  // Editing a destination can also resolve an error.
  useEffect(() => {
    if (!isNew || getFieldState('steps').invalid) void trigger('steps');
  }, [isNew, references, getFieldState, trigger]);

  async function runAndFinish(action: () => Promise<void>) {
    if (await runAction(action)) finishEditing();
  }

  const deleteTile = () => tiles.getState().deleteTile(tile.id);
  const saveTile = form.handleSubmit(
    (values) => runAndFinish(() => tiles.getState().saveTile(tile.id, values)),
    () => services.playHaptic('error')
  );

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t(isNew ? 'editor.newTitle' : 'editor.title')}
          subtitle={describeSteps(draft)}
          onBack={navigation.goBack}
          actions={
            !isNew && (
              <DeleteButton
                name={tile.label}
                message={t(`editor.delete.messages.${tile.kind}`)}
                confirmLabel={t('editor.delete.action')}
                onDelete={() => runAndFinish(deleteTile)}
              />
            )
          }
        />
      }
      footer={
        <>
          {(isSubmitted || !isNew) && errors.steps && (
            <Notice tone="error" message={t('editor.invalid')} />
          )}
          <Button
            label={t('common.save')}
            isLoading={isSubmitting}
            onPress={() => saveTile()}
          />
        </>
      }
    >
      <TilePreview draft={draft} />
      <ControlledTextField
        control={control}
        name="label"
        label={t('editor.label')}
        characterLimit={MAX_LABEL_LENGTH}
        enterKeyHint="done"
      />
      <ColorField control={control} tile={tile} />
      <IconField control={control} />
      <StepList form={form} />
      {isLocked && <LockedBanner message={t('editor.locked')} />}
      {producesLinks(draft.steps) && <LinkFormatField control={control} />}
      <ShortcutRow tile={tile} />
      <DiscardChangesSheet
        hasChanges={isDirty && !isFinished}
        // A new tile is stored before its editor opens, and stays only if saved.
        onLeave={isNew && !isFinished ? () => runAction(deleteTile) : undefined}
      />
    </FormScreen>
  );
}
