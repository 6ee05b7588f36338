import type { Failure } from './failure';
import type { LinkFormat } from './link';
import type { ResizePreset } from './preset';
import type { Step } from './step';
import type { TaskResult } from './taskItem';
import type { TileAppearance } from './tile';

type TaskState = 'queued' | 'running' | 'succeeded' | 'failed' | 'cancelled';

export type WaitReason =
  'capacity' | 'network' | 'retry' | 'foreground' | 'subscription';

export type TaskRemedy =
  | 'chooseDirectory'
  | 'confirmHostKey'
  | 'editDestination'
  | 'editTile'
  | 'retry';

/** Holds copies of the tile's settings, because a task outlives its tile. */
export interface TaskConfig {
  appearance: TileAppearance;
  steps: Step[];
  presets: ResizePreset[];
  linkFormat: LinkFormat;
}

export interface Task extends TaskConfig {
  id: string;
  tileId: string | null;
  /** The grid whose shelf takes the outputs. It may have been deleted. */
  gridId: string;
  state: TaskState;
  /** The step that runs next, or at which the task stopped. */
  stepIndex: number;
  /** Counts failed network attempts since the last item that succeeded. */
  attemptCount: number;
  itemCount: number;
  totalBytes: number;
  failure: Failure | null;
  /** Null until the task ends. */
  result: TaskResult | null;
  isClipboardPending: boolean;
  createdAt: number;
  startedAt: number | null;
  endedAt: number | null;
}

export function isTaskActive({ state }: Task): boolean {
  return state === 'queued' || state === 'running';
}

/** Returns false if every item was skipped, which a retry cannot change. */
export function canRetryTask({ state, result, itemCount }: Task): boolean {
  return state === 'failed' && result?.skippedCount !== itemCount;
}

/** Returns the destination of the step at which the task stopped. */
export function getTaskDestinationId(task: Task): string | null {
  const step = task.steps[task.stepIndex];
  return step && 'destinationId' in step ? step.destinationId : null;
}

/** Returns the task's steps, with the tile's settings for the one that failed. */
export function adoptTileStep(
  { steps, stepIndex }: Task,
  tileSteps: readonly Step[]
): Step[] {
  const tileStep = tileSteps[stepIndex];
  return steps.map((step, index) =>
    index === stepIndex && tileStep?.type === step.type ? tileStep : step
  );
}

const DESTINATION_FAILURE_CODES = new Set([
  'address_not_allowed',
  'authentication_failed',
  'bucket_not_found',
  'destination_refused',
  'invalid_destination',
  'invalid_private_key',
  'passphrase_incorrect',
  'passphrase_required',
  'secretMissing',
]);

/** Returns whether only a change to the destination resolves `failure`. */
export function isDestinationFailure({ code, serverCode }: Failure): boolean {
  return DESTINATION_FAILURE_CODES.has(serverCode ?? code);
}

/** Returns the fix to offer for a failed task. */
export function getTaskRemedy(task: Task): TaskRemedy | null {
  const { failure } = task;
  if (!failure || !canRetryTask(task)) return null;
  if (failure.code === 'directoryAccessLost') return 'chooseDirectory';
  if (failure.code === 'destinationMissing') return 'editTile';
  if (failure.hostKeyChallenge) return 'confirmHostKey';
  return isDestinationFailure(failure) ? 'editDestination' : 'retry';
}
