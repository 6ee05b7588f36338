import type { EntitlementStatus } from '../models/entitlement';
import type { Step } from '../models/step';
import { getAppPackage, type TileDraft } from '../models/tile';
import type { StepReferences } from './action';
import { areStepsLocked } from './chain';

export type SetupProblem =
  | 'needsDirectory'
  | 'needsPreset'
  | 'needsDestination'
  | 'needsSecret'
  | 'needsUrlBase';

export type TileStatus = 'ready' | 'locked' | 'appMissing' | SetupProblem;

export interface TileEnvironment extends StepReferences {
  entitlementStatus: EntitlementStatus;
  missingAppPackages: readonly string[];
}

export function findStepProblem(
  step: Step,
  hasNextStep: boolean,
  { presets, destinations }: StepReferences
): SetupProblem | null {
  if ('targetUri' in step) return step.targetUri ? null : 'needsDirectory';
  if ('presetId' in step) {
    return presets.some(({ id }) => id === step.presetId)
      ? null
      : 'needsPreset';
  }
  if (!('destinationId' in step)) return null;

  const destination = destinations.find(({ id }) => id === step.destinationId);
  if (!destination) return 'needsDestination';
  if (hasNextStep && !destination.urlBase) return 'needsUrlBase';
  return destination.hasSecret ? null : 'needsSecret';
}

/** Returns the first step that the user has to set up, and what it lacks. */
export function findSetupProblem(
  steps: readonly Step[],
  references: StepReferences
) {
  for (const [index, step] of steps.entries()) {
    const problem = findStepProblem(step, index < steps.length - 1, references);
    if (problem) return { step, problem };
  }
  return null;
}

/**
 * Returns what a tile shows. App and directory tiles always open, so they are
 * locked only while the user holds items to drop on them.
 */
export function getTileStatus(
  tile: TileDraft,
  environment: TileEnvironment,
  hasItems: boolean
): TileStatus {
  const appPackage = getAppPackage(tile);
  if (appPackage && environment.missingAppPackages.includes(appPackage)) {
    return 'appMissing';
  }
  const runsSteps = hasItems || tile.kind === 'action';
  if (runsSteps && areStepsLocked(tile.steps, environment.entitlementStatus)) {
    return 'locked';
  }
  return findSetupProblem(tile.steps, environment)?.problem ?? 'ready';
}
