import { z } from 'zod';

import type { Size } from './image';
import { nameSchema } from './validation';

const dimensionSchema = z
  .union([z.number(), z.string().transform(Number)], 'dimensionRange')
  .pipe(
    z
      .int('dimensionRange')
      .min(16, 'dimensionRange')
      .max(8000, 'dimensionRange')
  );

/** Takes the dimensions as numbers or as the text of a field. */
export const presetSchema = z.object({
  name: nameSchema,
  width: dimensionSchema,
  height: dimensionSchema,
  keepAspect: z.boolean(),
});

export type PresetFormValues = z.input<typeof presetSchema>;
export type ResizePreset = z.output<typeof presetSchema> & { id: string };

export const DEFAULT_PRESET_SIZES: readonly Size[] = [
  { width: 800, height: 600 },
  { width: 1280, height: 720 },
  { width: 1920, height: 1080 },
  { width: 1080, height: 1080 },
];

export function formatSize({ width, height }: Size): string {
  return `${width} × ${height}`;
}

/** Returns the size that `preset` gives an image. Fitting never enlarges. */
export function calculateOutputSize(
  size: Size,
  preset: Size & { keepAspect: boolean }
): Size {
  if (!preset.keepAspect) {
    return { width: preset.width, height: preset.height };
  }
  const scale = Math.min(
    preset.width / size.width,
    preset.height / size.height,
    1
  );
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
