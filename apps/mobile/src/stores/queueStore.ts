import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import type { ActiveTask, QueueSummary } from '../models/taskProgress';
import type { Runtime } from '../runtime/createRuntime';

/** Mirrors the queue. A value keeps its identity until it changes. */
export interface QueueState {
  /** Lists the queued and running tasks, oldest first. */
  activeTaskIds: string[];
  activeTasks: Record<string, ActiveTask>;
  summary: QueueSummary;
  /** From 0 to 1, for each tile that has an active task. */
  progressByTileId: Partial<Record<string, number>>;
  isOnline: boolean;
  cancelTask(taskId: string): Promise<void>;
}

function keepIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

function averageByTile(activeTasks: readonly ActiveTask[]) {
  const totals = new Map<string, { sum: number; count: number }>();
  for (const { task, progress } of activeTasks) {
    if (!task.tileId) continue;
    const { sum, count } = totals.get(task.tileId) ?? { sum: 0, count: 0 };
    totals.set(task.tileId, { sum: sum + progress.fraction, count: count + 1 });
  }
  return Object.fromEntries(
    [...totals].map(([tileId, { sum, count }]) => [tileId, sum / count])
  );
}

export function createQueueStore({ conditions, queue }: Runtime) {
  return createStore<QueueState>((set, get) => {
    function readQueue(previous?: QueueState) {
      const activeTasks = queue.listActiveTasks().map((active) => {
        const previousActive = previous?.activeTasks[active.task.id];
        const progress = keepIfEqual(previousActive?.progress, active.progress);
        return keepIfEqual(previousActive, { ...active, progress });
      });
      return {
        activeTaskIds: keepIfEqual(
          previous?.activeTaskIds,
          activeTasks.map(({ task }) => task.id)
        ),
        activeTasks: Object.fromEntries(
          activeTasks.map((active) => [active.task.id, active])
        ),
        summary: keepIfEqual(previous?.summary, queue.getSummary()),
        progressByTileId: averageByTile(activeTasks),
        isOnline: conditions.isOnline(),
      };
    }

    queue.onChange(() => set(readQueue(get())));
    return { ...readQueue(), cancelTask: queue.cancelTask };
  });
}
