import { zodResolver } from '@hookform/resolvers/zod';
import { Box, CheckboxRow, Dialog, useIsLargeText } from '@tiledrop/ui';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePresetStore } from '../hooks/storeHooks';
import { describeError } from '../i18n/errorText';
import type { ResizePreset } from '../models/preset';
import { createPresetFormValues, presetFormSchema } from '../models/presetForm';
import { MAX_NAME_LENGTH } from '../models/validation';
import { logUnexpectedError } from '../services/failures';
import { ControlledTextField } from './ControlledTextField';
import { DialogActions } from './DialogActions';

const DIMENSIONS = ['width', 'height'] as const;

interface PresetFormProps {
  /** The preset to edit. Without it, the form creates a preset. */
  preset?: ResizePreset | null;
  onClose: () => void;
  onSaved?: (preset: ResizePreset) => void;
}

function PresetForm({ preset, onClose, onSaved }: PresetFormProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const savePreset = usePresetStore((state) => state.savePreset);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(presetFormSchema),
    defaultValues: createPresetFormValues(preset),
  });

  const submitForm = handleSubmit(async (values) => {
    try {
      const savedPreset = await savePreset(preset?.id ?? null, values);
      onSaved?.(savedPreset);
      onClose();
    } catch (error) {
      logUnexpectedError(error);
      setError('root', { message: describeError(error) });
    }
  });

  return (
    <>
      <Box flexDirection={isLargeText ? 'column' : 'row'} gap="m">
        {DIMENSIONS.map((dimension) => (
          <Box key={dimension} flex={isLargeText ? undefined : 1}>
            <ControlledTextField
              control={control}
              name={dimension}
              label={t(`settings.presets.${dimension}`)}
              inputMode="numeric"
              autoFocus={!preset && dimension === 'width'}
              selectTextOnFocus
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() =>
                setFocus(dimension === 'width' ? 'height' : 'name')
              }
            />
          </Box>
        ))}
      </Box>
      <Box>
        <ControlledTextField
          control={control}
          name="name"
          label={t('settings.presets.name')}
          placeholder={t('settings.presets.namePlaceholder')}
          characterLimit={MAX_NAME_LENGTH}
          returnKeyType="done"
          onSubmitEditing={() => void submitForm()}
        />
        <Controller
          control={control}
          name="keepAspect"
          render={({ field }) => (
            <CheckboxRow
              title={t('settings.presets.keepAspect')}
              subtitle={t(
                field.value
                  ? 'settings.presets.keepAspectOn'
                  : 'settings.presets.keepAspectOff'
              )}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Box>
      <DialogActions
        submitLabel={t('common.save')}
        isSubmitting={formState.isSubmitting}
        error={formState.errors.root?.message}
        onSubmit={() => void submitForm()}
        onCancel={onClose}
      />
    </>
  );
}

export function PresetDialog({
  isOpen,
  ...formProps
}: PresetFormProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={t(
        formProps.preset ? 'settings.presets.edit' : 'settings.presets.new'
      )}
    >
      <PresetForm {...formProps} />
    </Dialog>
  );
}
