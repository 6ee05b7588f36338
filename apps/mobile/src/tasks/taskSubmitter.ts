import type { ActionDependencies } from '../actions/action';
import { acceptsItem, areStepsLocked, expandItems } from '../actions/chain';
import { getAction } from '../actions/registry';
import type { Repositories } from '../database/database';
import type { Failure } from '../models/failure';
import type { InputItem } from '../models/inputItem';
import { sumItemBytes } from '../models/itemKind';
import type { Step } from '../models/step';
import type { Task } from '../models/task';
import type { TaskItem } from '../models/taskItem';
import {
  getActionType,
  usesPreset,
  type Tile,
  type TileDraft,
} from '../models/tile';
import { createEmitter } from '../services/createEmitter';
import { identifyItems } from '../storage/fileType';
import type { EntitlementSource } from './queueConditions';
import type { TaskQueue } from './taskQueue';

export type SubmitResult =
  | { type: 'submitted'; taskId: string }
  | { type: 'locked' }
  | { type: 'rejected'; failure: Failure };

/** A draft has no ID, and its outputs go to the active grid's shelf. */
type TaskSource = TileDraft & Partial<Pick<Tile, 'id' | 'gridId'>>;

function createTaskItem(
  id: string,
  source: InputItem,
  isAccepted: boolean
): TaskItem {
  return {
    id,
    state: 'pending',
    stepIndex: 0,
    source,
    current: source,
    // A shelf file stays for as long as an unfinished item refers to it.
    isRetained:
      !isAccepted || source.kind !== 'file' || source.origin === 'shelf',
    outcome: null,
    notes: [],
    lastFile: null,
    failure: null,
  };
}

async function insertTask(
  transaction: Repositories,
  id: string,
  tile: TaskSource,
  items: readonly TaskItem[]
): Promise<Task> {
  const settings = await transaction.settings.getSettings();
  const presets = await transaction.presets.listPresets();
  const { kind, label, iconColor, iconSymbol, iconEmoji } = tile;
  const task: Task = {
    id,
    tileId: tile.id ?? null,
    gridId: tile.gridId ?? settings.activeGridId,
    appearance: { kind, label, iconColor, iconSymbol, iconEmoji },
    steps: tile.steps,
    presets: presets.filter((preset) => usesPreset(tile, preset.id)),
    linkFormat: tile.linkFormat ?? settings.linkFormat,
    state: 'queued',
    stepIndex: 0,
    attemptCount: 0,
    itemCount: items.length,
    totalBytes: sumItemBytes(items.map(({ source }) => source)),
    failure: null,
    result: null,
    isClipboardPending: false,
    createdAt: Date.now(),
    startedAt: null,
    endedAt: null,
  };
  await transaction.tasks.insertTask(task);
  await transaction.taskItems.insertItems(id, items);
  if (tile.id) await transaction.tiles.setLastUsedAt(tile.id, task.createdAt);
  return task;
}

async function reopenTask(
  transaction: Repositories,
  task: Task
): Promise<Task> {
  let stepIndex = task.steps.length - 1;
  for (const item of await transaction.taskItems.listUnfinishedItems([
    task.id,
  ])) {
    stepIndex = Math.min(stepIndex, item.stepIndex);
    await transaction.taskItems.updateItem({
      ...item,
      state: 'pending',
      failure: null,
    });
  }
  const queuedTask: Task = {
    ...task,
    stepIndex,
    state: 'queued',
    attemptCount: 0,
    failure: null,
    result: null,
    isClipboardPending: false,
    endedAt: null,
  };
  await transaction.tasks.updateTask(queuedTask);
  return queuedTask;
}

/** Stores tasks and hands them to the queue. */
export function createTaskSubmitter(
  { services, database }: ActionDependencies,
  queue: TaskQueue,
  entitlement: EntitlementSource
) {
  const submissions = createEmitter<Task>();

  return {
    onTaskSubmitted: submissions.subscribe,

    /** Starts a task in one transaction, before any file is copied. */
    async submitItems(
      tile: TaskSource,
      droppedItems: readonly InputItem[]
    ): Promise<SubmitResult> {
      if (areStepsLocked(tile.steps, entitlement.getStatus()))
        return { type: 'locked' };

      const type = getActionType(tile);
      const sources = expandItems(
        tile.steps,
        await identifyItems(services.files, droppedItems)
      );
      if (!sources.some((source) => acceptsItem(type, source))) {
        return {
          type: 'rejected',
          failure: { code: getAction(type).skipCode },
        };
      }
      const items = sources.map((source) =>
        createTaskItem(
          services.generateUuid(),
          source,
          acceptsItem(type, source)
        )
      );
      const task = await database.runTransaction((transaction) =>
        insertTask(transaction, services.generateUuid(), tile, items)
      );
      queue.enqueueTask(task);
      submissions.emit(task);
      return { type: 'submitted', taskId: task.id };
    },

    /** Repeats a failed task's unfinished items, each from its own step. */
    async retryTask(taskId: string, steps?: Step[]): Promise<void> {
      const task = await database.runTransaction(async (transaction) => {
        const storedTask = await transaction.tasks.findTask(taskId);
        // A task whose failure could not be written is still stored as active.
        const isRetryable =
          storedTask &&
          storedTask.state !== 'succeeded' &&
          storedTask.state !== 'cancelled' &&
          !queue.listActiveTasks().some((active) => active.task.id === taskId);
        return isRetryable
          ? reopenTask(transaction, {
              ...storedTask,
              steps: steps ?? storedTask.steps,
            })
          : null;
      });
      if (task) queue.enqueueTask(task);
    },
  };
}
