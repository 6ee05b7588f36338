import emojiRegex from 'emoji-regex';
import { z } from 'zod';

import { LINK_FORMATS } from './link';
import { stepSchema, type ActionType, type Step } from './step';
import { countCharacters } from './validation';

export const MAX_LABEL_LENGTH = 30;
export const MAX_STEP_COUNT = 6;

export const TILE_COLORS = {
  red: '#F03E3E',
  orange: '#F76707',
  amber: '#F59F00',
  green: '#37B24D',
  teal: '#049B8F',
  blue: '#1C7ED6',
  violet: '#7950F2',
  pink: '#D6336C',
} as const;

/** Returns the last emoji in `text`, so that typing one replaces another. */
export function findLastEmoji(text: string): string | null {
  return text.match(emojiRegex())?.at(-1) ?? null;
}

export const tileDraftSchema = z.object({
  kind: z.enum(['app', 'directory', 'action']),
  label: z
    .string()
    .trim()
    .min(1, 'labelRequired')
    .refine(
      (label) => countCharacters(label) <= MAX_LABEL_LENGTH,
      'labelTooLong'
    ),
  iconColor: z.string().regex(/^#[0-9a-f]{6}$/i, 'color'),
  iconSymbol: z.string().max(40).nullable(),
  iconEmoji: z
    .string()
    .refine((text) => findLastEmoji(text) === text, 'emoji')
    .nullable(),
  /**
   * What a drop runs. An app tile starts with `open`, and a directory tile
   * with `copy` or `move`.
   */
  steps: z.array(stepSchema).min(1).max(MAX_STEP_COUNT, 'tooManySteps'),
  /** Null follows the app's setting. */
  linkFormat: z.enum(LINK_FORMATS).nullable(),
});

/** Holds the fields that the Tile Editor changes. */
export type TileDraft = z.infer<typeof tileDraftSchema>;
export type TileKind = TileDraft['kind'];
export type TileAppearance = Omit<TileDraft, 'steps' | 'linkFormat'>;

export interface Tile extends TileDraft {
  id: string;
  gridId: string;
  position: number;
  shortcut: string | null;
}

interface StepOwner {
  steps: readonly Step[];
}

export function getActionType({ steps: [step] }: StepOwner): ActionType {
  if (!step) throw new Error('steps must not be empty');
  return step.type;
}

export function getAppPackage({ steps: [step] }: StepOwner): string | null {
  return step?.type === 'open' ? step.appPackage : null;
}

export function getDirectoryUri({ steps: [step] }: StepOwner): string | null {
  return step && 'targetUri' in step ? step.targetUri : null;
}

export function usesPreset({ steps }: StepOwner, presetId: string): boolean {
  return steps.some((step) => 'presetId' in step && step.presetId === presetId);
}

export function usesDestination(
  { steps }: StepOwner,
  destinationId: string
): boolean {
  return steps.some(
    (step) => 'destinationId' in step && step.destinationId === destinationId
  );
}
