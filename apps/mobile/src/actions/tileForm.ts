import type { Step } from '../models/step';
import { tileDraftSchema, type TileDraft } from '../models/tile';
import type { StepReferences } from './action';
import { findBrokenStepIndex } from './chain';
import { findStepProblem } from './tileStatus';

function startsAsItsKind({ kind, steps: [step] }: TileDraft): boolean {
  if (kind === 'directory')
    return step?.type === 'copy' || step?.type === 'move';
  return (kind === 'app') === (step?.type === 'open');
}

/** Accepts a tile that can be stored, even if it has yet to be set up. */
export const storedTileSchema = tileDraftSchema
  .refine(startsAsItsKind, { path: ['kind'] })
  .superRefine(({ steps }, context) => {
    const index = findBrokenStepIndex(steps);
    if (index < 0) return;
    context.addIssue({
      code: 'custom',
      path: ['steps', index, 'type'],
      message: 'stepInput',
    });
  });

const FIELD_PROBLEMS = {
  needsDirectory: { field: 'targetUri', message: 'directoryRequired' },
  needsPreset: { field: 'presetId', message: 'presetRequired' },
  needsDestination: { field: 'destinationId', message: 'destinationRequired' },
  needsUrlBase: { field: 'destinationId', message: 'urlBaseRequired' },
};

function listStepIssues(steps: readonly Step[], references: StepReferences) {
  return steps.flatMap((step, index) => {
    const problem = findStepProblem(step, index < steps.length - 1, references);
    // A secret is entered in the Destination Editor, so it does not block Save.
    if (!problem || problem === 'needsSecret') return [];
    const { field, message } = FIELD_PROBLEMS[problem];
    return { path: ['steps', index, field], message };
  });
}

/** Returns the Tile Editor's schema, which also requires every reference. */
export function createTileFormSchema(references: StepReferences) {
  return storedTileSchema.superRefine(({ steps }, context) => {
    for (const issue of listStepIssues(steps, references)) {
      context.addIssue({ code: 'custom', ...issue });
    }
  });
}
