import type { Task, WaitReason } from './task';

export interface TaskProgress {
  /** From 0 to 1, over all steps. */
  fraction: number;
  /** Counts the items that have passed the current step. */
  completedItemCount: number;
  completedBytes: number;
  secondsLeft: number | null;
}

/** Describes a queued or running task. */
export interface ActiveTask {
  task: Task;
  progress: TaskProgress;
  /** Null while the task runs. */
  waitReason: WaitReason | null;
}

export interface QueueSummary {
  runningCount: number;
  queuedCount: number;
  /** From 0 to 1, over all tasks since the queue was last empty. */
  fraction: number;
  secondsLeft: number | null;
  /** Why the first task waits, if none is running. */
  waitReason: WaitReason | null;
}

export const INITIAL_PROGRESS: TaskProgress = {
  fraction: 0,
  completedItemCount: 0,
  completedBytes: 0,
  secondsLeft: null,
};

/** Rescales `progress` to go from `startFraction` to 1. */
export function offsetProgress(
  progress: TaskProgress,
  startFraction: number
): TaskProgress {
  const fraction = startFraction + (1 - startFraction) * progress.fraction;
  return { ...progress, fraction };
}

/**
 * Sums progress across tasks. `endedCount` tasks count as complete, so that
 * the total does not fall when one of them leaves the queue.
 */
export function summarizeQueue(
  activeTasks: readonly ActiveTask[],
  endedCount = 0
): QueueSummary {
  let runningCount = 0;
  let fractionSum = 0;
  let fractionPerSecond = 0;
  let longestSecondsLeft = 0;
  for (const { task, progress } of activeTasks) {
    fractionSum += progress.fraction;
    if (task.state !== 'running') continue;
    runningCount += 1;
    if (progress.secondsLeft) {
      fractionPerSecond += (1 - progress.fraction) / progress.secondsLeft;
      longestSecondsLeft = Math.max(longestSecondsLeft, progress.secondsLeft);
    }
  }
  const taskCount = activeTasks.length;
  const totalSecondsLeft = (taskCount - fractionSum) / fractionPerSecond;
  return {
    runningCount,
    queuedCount: taskCount - runningCount,
    fraction:
      taskCount > 0 ? (fractionSum + endedCount) / (taskCount + endedCount) : 0,
    secondsLeft:
      fractionPerSecond > 0
        ? Math.ceil(Math.max(longestSecondsLeft, totalSecondsLeft))
        : null,
    waitReason: runningCount > 0 ? null : (activeTasks[0]?.waitReason ?? null),
  };
}
