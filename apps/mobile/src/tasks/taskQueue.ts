import type { ActionDependencies } from '../actions/action';
import type { Task } from '../models/task';
import {
  INITIAL_PROGRESS,
  offsetProgress,
  summarizeQueue,
  type ActiveTask,
  type TaskProgress,
} from '../models/taskProgress';
import { createEmitter } from '../services/createEmitter';
import { logUnexpectedError, toFailure } from '../services/failures';
import type { QueueConditions } from './queueConditions';
import { retainInputs } from './retainInputs';
import { endTask, type EndReason } from './taskResults';
import { runTask } from './taskRunner';

const PROGRESS_INTERVAL_MS = 250;
/** The part of the progress bar that copying a large input takes up. */
const RETENTION_SHARE = 0.1;

interface QueueEntry {
  task: Task;
  getProgress: () => TaskProgress;
  controller: AbortController;
  inputRetention: Promise<void>;
  /** The progress that `inputRetention` has made, up to `RETENTION_SHARE`. */
  startFraction: number;
  /** Set while the task runs or ends, which keeps it from starting again. */
  work: Promise<void> | null;
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** Schedules the stored tasks. Progress lives in memory and is never written. */
export function createTaskQueue(
  dependencies: ActionDependencies,
  conditions: QueueConditions
) {
  const { tasks } = dependencies.database;
  const entries = new Map<string, QueueEntry>();
  const changes = createEmitter();
  const endings = createEmitter<Task>();
  let parallelTasks = 0;
  let endedCount = 0;
  let isStopped = false;
  let progressTimer: ReturnType<typeof setTimeout> | undefined;

  const countRunningTasks = () =>
    [...entries.values()].filter(({ task }) => task.state === 'running').length;

  function findWaitReason({ task, retryTimer }: QueueEntry) {
    if (task.state === 'running') return null;
    return (
      conditions.findWaitReason(task) ?? (retryTimer ? 'retry' : 'capacity')
    );
  }

  function listActiveTasks(): ActiveTask[] {
    return [...entries.values()].map((entry) => ({
      task: entry.task,
      progress: offsetProgress(entry.getProgress(), entry.startFraction),
      waitReason: findWaitReason(entry),
    }));
  }

  function publishChange() {
    clearTimeout(progressTimer);
    if (countRunningTasks() > 0) {
      progressTimer = setTimeout(publishChange, PROGRESS_INTERVAL_MS);
    }
    changes.emit();
  }

  function scheduleTasks() {
    if (isStopped) return;
    let freeSlotCount = parallelTasks - countRunningTasks();
    for (const entry of entries.values()) {
      if (freeSlotCount <= 0) break;
      if (entry.work || findWaitReason(entry) !== 'capacity') continue;
      freeSlotCount -= 1;
      const startedAt = entry.task.startedAt ?? Date.now();
      entry.task = { ...entry.task, state: 'running', startedAt };
      entry.work = runEntry(entry);
    }
    publishChange();
  }

  async function runEntry(entry: QueueEntry) {
    const { signal } = entry.controller;
    await entry.inputRetention;
    const outcome = await runTask(dependencies, conditions, {
      signal,
      getTask: () => entry.task,
      updateTask(taskChanges) {
        entry.task = { ...entry.task, ...taskChanges };
      },
      trackProgress(getProgress) {
        entry.getProgress = getProgress;
      },
    });
    if (isStopped) return;
    if (outcome.type === 'ended') return endEntry(entry, outcome.failure);
    if (outcome.type === 'deferred') {
      await tasks
        .updateTask({ ...entry.task, state: 'queued' })
        .catch(logUnexpectedError);
      if (!signal.aborted) return deferEntry(entry, outcome.delayMs);
    }
    return endEntry(entry, 'cancelled');
  }

  function deferEntry(entry: QueueEntry, delayMs: number) {
    const progress = { ...entry.getProgress(), secondsLeft: null };
    entry.getProgress = () => progress;
    entry.task = { ...entry.task, state: 'queued' };
    entry.work = null;
    if (delayMs > 0) {
      entry.retryTimer = setTimeout(() => {
        entry.retryTimer = undefined;
        scheduleTasks();
      }, delayMs);
    }
    scheduleTasks();
  }

  async function endEntry(entry: QueueEntry, reason: EndReason) {
    clearTimeout(entry.retryTimer);
    await entry.inputRetention;
    let task: Task;
    try {
      task = await endTask(dependencies, entry.task, reason);
    } catch (error) {
      logUnexpectedError(error);
      // If this write fails as well, the next start resumes the stored task.
      task = {
        ...entry.task,
        state: 'failed',
        failure: toFailure(error),
        endedAt: Date.now(),
      };
      await tasks.updateTask(task).catch(logUnexpectedError);
    }
    if (isStopped) return;
    entries.delete(task.id);
    endedCount = entries.size > 0 ? endedCount + 1 : 0;
    endings.emit(task);
    scheduleTasks();
  }

  /** Returns whether any task will go on without a change of conditions. */
  const isBusy = () =>
    [...entries.values()].some(({ work, retryTimer }) => work ?? retryTimer);

  function enqueueTask(task: Task) {
    if (entries.has(task.id)) return;
    const controller = new AbortController();
    const entry: QueueEntry = {
      task,
      controller,
      getProgress: () => INITIAL_PROGRESS,
      inputRetention: retainInputs(dependencies, task.id, {
        signal: controller.signal,
        onProgress(fraction) {
          if (entry.task.state !== 'running') return;
          entry.startFraction = RETENTION_SHARE * fraction;
        },
      }).catch(logUnexpectedError),
      startFraction: 0,
      work: null,
    };
    entries.set(task.id, entry);
    scheduleTasks();
  }

  async function cancelTask(taskId: string) {
    const entry = entries.get(taskId);
    if (!entry) return;
    entry.controller.abort();
    entry.work ??= endEntry(entry, 'cancelled');
    await entry.work;
  }

  conditions.onChange(scheduleTasks);

  return {
    /** Fires on each change of state, and four times a second during work. */
    onChange: changes.subscribe,
    onTaskEnded: endings.subscribe,
    listActiveTasks,
    getSummary: () => summarizeQueue(listActiveTasks(), endedCount),
    isBusy,
    enqueueTask,
    cancelTask,

    async cancelAllTasks() {
      await Promise.all([...entries.keys()].map(cancelTask));
    },

    /** Queues the tasks that an earlier process left queued or running. */
    async restoreTasks() {
      for (const storedTask of await tasks.listActiveTasks()) {
        const task: Task = { ...storedTask, state: 'queued' };
        if (storedTask.state === 'running') {
          await tasks.updateTask(task).catch(logUnexpectedError);
        }
        enqueueTask(task);
      }
    },

    /** No task starts before the first call. */
    setParallelTasks(count: number) {
      parallelTasks = count;
      scheduleTasks();
    },

    async waitUntilIdle() {
      if (!isBusy()) return;
      await new Promise<void>((resolve) => {
        const unsubscribe = changes.subscribe(() => {
          if (isBusy()) return;
          unsubscribe();
          resolve();
        });
      });
    },

    /** Aborts all work and records nothing, so the next start resumes it. */
    stop() {
      isStopped = true;
      clearTimeout(progressTimer);
      for (const { controller, retryTimer } of entries.values()) {
        clearTimeout(retryTimer);
        controller.abort();
      }
    },
  };
}

export type TaskQueue = ReturnType<typeof createTaskQueue>;
