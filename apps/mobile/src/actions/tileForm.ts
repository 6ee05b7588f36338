import type { Step } from '../models/step';
import { tileDraftSchema, type TileDraft } from '../models/tile';
import type { Services } from '../services/services';
import type { StepReferences } from './action';
import { findBrokenStepIndex } from './chain';
import { canWriteFormat } from './images/imageProcessor';
import { findStepProblem } from './tileStatus';

function hasFirstStepOfKind({ kind, steps: [step] }: TileDraft): boolean {
  if (kind === 'directory')
    return step?.type === 'copy' || step?.type === 'move';
  return (kind === 'app') === (step?.type === 'open');
}

/** Accepts a tile that can be stored, even if it has yet to be set up. */
export const storedTileSchema = tileDraftSchema
  .refine(hasFirstStepOfKind, { path: ['kind'] })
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

function listFormatIssues(steps: readonly Step[], services: Services) {
  return steps.flatMap((step, index) =>
    step.type === 'convertImage' && !canWriteFormat(services, step.format)
      ? { path: ['steps', index, 'format'], message: 'unsupportedFormat' }
      : []
  );
}

/** Returns the Tile Editor's schema, which accepts only a tile that can run. */
export function createTileFormSchema(
  references: StepReferences,
  services: Services
) {
  return storedTileSchema.superRefine(({ steps }, context) => {
    const issues = [
      ...listStepIssues(steps, references),
      ...listFormatIssues(steps, services),
    ];
    for (const issue of issues) {
      context.addIssue({ code: 'custom', ...issue });
    }
  });
}
