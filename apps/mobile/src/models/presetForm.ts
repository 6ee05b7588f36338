import { z } from 'zod';

import {
  formatSize,
  presetSchema,
  type PresetFormValues,
  type ResizePreset,
} from './preset';

/** Validates the dialog's fields. A preset without a name takes its size. */
export const presetFormSchema = presetSchema
  .extend({ name: z.string() })
  .transform((values): PresetFormValues => ({
    ...values,
    name: values.name.trim() || formatSize(values),
  }))
  .pipe(presetSchema);

export function hasCustomName(preset: ResizePreset): boolean {
  return preset.name !== formatSize(preset);
}

/** Leaves a name that is only the size blank, so that it follows a new size. */
export function createPresetFormValues(
  preset?: ResizePreset | null
): PresetFormValues {
  if (!preset) return { name: '', width: '', height: '', keepAspect: true };
  return { ...preset, name: hasCustomName(preset) ? preset.name : '' };
}
