import { Field } from '@tiledrop/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PresetDialog } from '../../components/PresetDialog';
import { usePresetStore } from '../../hooks/storeHooks';
import { formatSize } from '../../models/preset';
import { ReferenceChips } from './ReferenceChips';
import type { StepFieldProps } from './stepFieldProps';

export function PresetField({
  step,
  onChange,
  getError,
}: StepFieldProps<'resizeImage'>) {
  const { t } = useTranslation();
  const presets = usePresetStore((state) => state.presets);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const preset = presets.find(({ id }) => id === step.presetId);
  const isDeleted = step.presetId !== null && !preset;

  return (
    <>
      <Field
        label={t('editor.preset.label')}
        hint={
          preset &&
          t(
            preset.keepAspect
              ? 'editor.preset.fitHint'
              : 'editor.preset.exactHint',
            { size: formatSize(preset) }
          )
        }
        error={isDeleted ? t('editor.preset.deleted') : getError('presetId')}
      >
        <ReferenceChips
          label={t('editor.preset.label')}
          references={presets}
          selectedId={step.presetId}
          onSelect={(presetId) => onChange({ ...step, presetId })}
          createLabel={t('editor.preset.create')}
          onCreate={() => setIsDialogOpen(true)}
        />
      </Field>
      <PresetDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        onSaved={({ id }) => onChange({ ...step, presetId: id })}
      />
    </>
  );
}
