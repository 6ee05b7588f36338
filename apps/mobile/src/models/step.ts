import { z } from 'zod';

import { IMAGE_FORMATS } from './image';
import { nameTemplateSchema } from './nameTemplate';

// A null reference is one that the user has yet to choose.
const transferFields = {
  targetUri: z.string().nullable(),
  nameTemplate: nameTemplateSchema,
};

const uploadFields = {
  destinationId: z.string().nullable(),
  nameTemplate: nameTemplateSchema,
};

/** Matches an Android package name or a URL with any scheme. */
export const appPackageSchema = z
  .string()
  .trim()
  .max(2048, 'appAddress')
  .regex(/^(\w+(\.\w+)+|[a-z][a-z0-9+.-]*:\S*)$/i, 'appAddress');

export const stepSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('open'), appPackage: appPackageSchema }),
  z.object({ type: z.literal('copy'), ...transferFields }),
  z.object({ type: z.literal('move'), ...transferFields }),
  z.object({ type: z.literal('nearbyShare') }),
  z.object({ type: z.literal('shortenUrl') }),
  z.object({ type: z.literal('imageHost') }),
  z.object({
    type: z.literal('convertImage'),
    format: z.enum(IMAGE_FORMATS),
    quality: z
      .int('qualityRange')
      .min(1, 'qualityRange')
      .max(100, 'qualityRange'),
  }),
  z.object({ type: z.literal('resizeImage'), presetId: z.string().nullable() }),
  z.object({ type: z.literal('cloudUpload'), ...uploadFields }),
  z.object({ type: z.literal('sftpUpload'), ...uploadFields }),
  z.object({ type: z.literal('zip') }),
]);

/** Holds an action's type and its settings. */
export type Step = z.infer<typeof stepSchema>;
export type ActionType = Step['type'];
export type StepOf<Type extends ActionType> = Extract<Step, { type: Type }>;

export function replaceTargetUri(
  steps: readonly Step[],
  previousUri: string | null,
  targetUri: string
): Step[] {
  return steps.map((step) =>
    'targetUri' in step && step.targetUri === previousUri
      ? { ...step, targetUri }
      : step
  );
}
