import { ChipGroup, Field, Slider } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { IMAGE_FORMATS, type ImageFormat } from '../../models/image';
import type { StepFieldProps } from './stepFieldProps';

const LOSSLESS_FORMATS: readonly ImageFormat[] = ['png', 'tiff'];

export function FormatFields({
  step,
  onChange,
  getError,
}: StepFieldProps<'convertImage'>) {
  const { t } = useTranslation();
  const error = getError('format');
  return (
    <>
      <Field
        label={t('editor.format.label')}
        hint={t(`editor.format.hints.${step.format}`)}
        error={error}
      >
        <ChipGroup
          label={t('editor.format.label')}
          options={IMAGE_FORMATS.map((value) => ({
            value,
            label: t(`actions.formats.${value}`),
          }))}
          value={step.format}
          onChange={(format) => onChange({ ...step, format })}
        />
      </Field>
      {!error && !LOSSLESS_FORMATS.includes(step.format) && (
        <Slider
          label={t('editor.format.quality')}
          value={step.quality}
          min={1}
          max={100}
          onChange={(quality) => onChange({ ...step, quality })}
        />
      )}
    </>
  );
}
