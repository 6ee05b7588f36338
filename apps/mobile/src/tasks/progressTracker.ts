import { sumItemBytes } from '../models/itemKind';
import type { Task } from '../models/task';
import type { TaskItem } from '../models/taskItem';
import type { TaskProgress } from '../models/taskProgress';

// An earlier estimate would mostly measure the connection's set-up.
const MIN_ESTIMATE_MS = 1500;

function sumWeights(items: readonly TaskItem[]): number {
  return items.length + sumItemBytes(items.map(({ source }) => source));
}

/** Tracks one run of a task, weighting the items by their size. */
export function createProgressTracker(task: Task, items: readonly TaskItem[]) {
  const totalWeight = sumWeights(items);
  const startedAt = Date.now();
  let startFraction: number | null = null;
  let stepIndex = 0;
  let completedItemCount = 0;
  let completedWeight = 0;
  let activeWeight = 0;
  let activeFraction = 0;

  function calculateFraction(): number {
    const weight = completedWeight + activeWeight * activeFraction;
    return (stepIndex + weight / totalWeight) / task.steps.length;
  }

  return {
    startStep(index: number, pendingItems: readonly TaskItem[]) {
      stepIndex = index;
      completedItemCount = items.length - pendingItems.length;
      completedWeight = totalWeight - sumWeights(pendingItems);
      startFraction ??= calculateFraction();
    },

    startItems(activeItems: readonly TaskItem[]) {
      activeWeight = sumWeights(activeItems);
      activeFraction = 0;
    },

    setActiveFraction(fraction: number) {
      activeFraction = Math.min(1, fraction);
    },

    completeItems(completedItems: readonly TaskItem[]) {
      completedItemCount += completedItems.length;
      completedWeight += sumWeights(completedItems);
      activeWeight = 0;
    },

    getProgress(): TaskProgress {
      const fraction = calculateFraction();
      const elapsedMs = Date.now() - startedAt;
      const gain = fraction - (startFraction ?? fraction);
      return {
        fraction,
        completedItemCount,
        completedBytes: Math.round(fraction * task.totalBytes),
        secondsLeft:
          gain > 0 && elapsedMs >= MIN_ESTIMATE_MS
            ? Math.ceil((((1 - fraction) / gain) * elapsedMs) / 1000)
            : null,
      };
    },
  };
}

export type ProgressTracker = ReturnType<typeof createProgressTracker>;
