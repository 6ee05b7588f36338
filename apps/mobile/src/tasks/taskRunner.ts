import type { ActionDependencies } from '../actions/action';
import { getAction } from '../actions/registry';
import { TransientError } from '../api/apiError';
import type { Failure } from '../models/failure';
import type { Task } from '../models/task';
import type { TaskProgress } from '../models/taskProgress';
import {
  isAbortError,
  logUnexpectedError,
  toFailure,
} from '../services/failures';
import { createProgressTracker } from './progressTracker';
import type { QueueConditions } from './queueConditions';
import { runStep } from './stepRunner';

const MAX_ATTEMPT_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export type RunOutcome =
  | { type: 'ended'; failure: Failure | null }
  | { type: 'cancelled' }
  | { type: 'deferred'; delayMs: number };

/** Connects a run to the queue's record of its task. */
export interface TaskRun {
  signal: AbortSignal;
  getTask(): Task;
  updateTask(changes: Partial<Task>): void;
  trackProgress(getProgress: () => TaskProgress): void;
}

async function runSteps(
  dependencies: ActionDependencies,
  conditions: QueueConditions,
  run: TaskRun
): Promise<RunOutcome> {
  const { database, storage } = dependencies;
  const task = run.getTask();
  await database.tasks.updateTask(task);
  void storage.outputs.clearListings();
  let items = await database.taskItems.listItems(task.id);
  const tracker = createProgressTracker(task, items);

  for (const [stepIndex, step] of task.steps.entries()) {
    const pendingItems = items.filter(
      (item) => item.state === 'pending' && item.stepIndex === stepIndex
    );
    if (pendingItems.length === 0) continue;
    // A batch that lacks a failed item would pass for the complete result.
    const hasFailedItem = items.some(({ state }) => state === 'failed');
    if (hasFailedItem && 'runBatch' in getAction(step.type)) break;

    run.updateTask({ stepIndex });
    tracker.startStep(stepIndex, pendingItems);
    run.trackProgress(tracker.getProgress);
    if (conditions.findWaitReason(run.getTask()))
      return { type: 'deferred', delayMs: 0 };

    await runStep(step, stepIndex, pendingItems, {
      ...dependencies,
      task,
      tracker,
      signal: run.signal,
      onProgress: tracker.setActiveFraction,
      onItemSucceeded() {
        if (run.getTask().attemptCount > 0) run.updateTask({ attemptCount: 0 });
      },
    });
    items = await database.taskItems.listItems(task.id);
  }
  return { type: 'ended', failure: null };
}

function countFailedAttempt(run: TaskRun, error: TransientError): RunOutcome {
  const attemptCount = run.getTask().attemptCount + 1;
  run.updateTask({ attemptCount });
  if (attemptCount >= MAX_ATTEMPT_COUNT)
    return { type: 'ended', failure: error.failure };

  const backoffMs = FIRST_RETRY_DELAY_MS * 3 ** (attemptCount - 1);
  const delayMs = Math.min(
    MAX_RETRY_DELAY_MS,
    Math.max(backoffMs, error.retryAfterMs)
  );
  return { type: 'deferred', delayMs };
}

/** Runs a task's pending items until they end or the task has to wait. */
export async function runTask(
  dependencies: ActionDependencies,
  conditions: QueueConditions,
  run: TaskRun
): Promise<RunOutcome> {
  const outageCount = conditions.getOutageCount();
  try {
    return await runSteps(dependencies, conditions, run);
  } catch (error) {
    if (run.signal.aborted || isAbortError(error)) return { type: 'cancelled' };
    if (error instanceof TransientError) {
      // A request can fail before the system reports the lost connection.
      await conditions.refreshConnectivity();
      return conditions.getOutageCount() > outageCount
        ? { type: 'deferred', delayMs: 0 }
        : countFailedAttempt(run, error);
    }
    logUnexpectedError(error);
    return { type: 'ended', failure: toFailure(error) };
  }
}
