import type { ActionContext, ItemBatch, StepResult } from '../actions/action';
import { acceptsItem } from '../actions/chain';
import { getAction } from '../actions/registry';
import { getItemKind } from '../models/itemKind';
import type { Step } from '../models/step';
import type { TaskItem } from '../models/taskItem';
import {
  isAbortError,
  logUnexpectedError,
  toFailure,
} from '../services/failures';
import type { ProgressTracker } from './progressTracker';

/** Lists the failures that say nothing about the task's other items. */
const ITEM_FAILURE_CODES = new Set([
  'accessDenied',
  'copyMismatch',
  'fileNotFound',
  'imageDamaged',
  'imageTooLarge',
  'targetInsideSource',
  'tiffTooLarge',
  'unexpected',
  'unsupportedFormat',
  'uploadTooLarge',
  'invalid_file_name',
  'invalid_image',
  'invalid_url',
  'too_large',
  'unsupported_image',
]);

export interface StepContext extends ActionContext {
  tracker: ProgressTracker;
  onItemSucceeded: () => void;
}

function advanceItem(
  item: TaskItem,
  result: StepResult,
  stepCount: number
): TaskItem {
  const { current } = item;
  const stepIndex = item.stepIndex + 1;
  return {
    ...item,
    stepIndex,
    state: result.output && stepIndex < stepCount ? 'pending' : 'succeeded',
    current: result.output ?? current,
    isRetained: true,
    outcome: result.outcome,
    notes: [...new Set([...item.notes, ...(result.notes ?? [])])],
    lastFile:
      current.kind === 'file'
        ? { name: current.name, isImage: getItemKind(current) === 'image' }
        : item.lastFile,
  };
}

function skipItem(item: TaskItem, step: Step): TaskItem {
  return item.stepIndex === 0
    ? {
        ...item,
        state: 'skipped',
        failure: { code: getAction(step.type).skipCode },
      }
    : {
        ...item,
        state: 'succeeded',
        notes: [...item.notes, 'laterStepsSkipped'],
      };
}

/** Stores the items, then deletes the files that only this step needed. */
async function recordItems(
  items: readonly TaskItem[],
  stepIndex: number,
  { database, storage, task, tracker }: StepContext
): Promise<void> {
  const passedItems = items.filter(({ state }) => state !== 'failed');
  await database.runTransaction(async ({ taskItems, pendingOutputs }) => {
    for (const item of items) await taskItems.updateItem(item);
    for (const { id } of passedItems) await pendingOutputs.deleteOutput(id);
  });
  for (const { id } of passedItems) {
    await storage.tasks
      .deleteStepInput({ taskId: task.id, itemId: id, stepIndex })
      .catch(logUnexpectedError);
  }
  tracker.completeItems(items);
}

async function runAction(
  step: Step,
  batch: ItemBatch,
  context: StepContext
): Promise<TaskItem[]> {
  const action = getAction(step.type);
  try {
    const result =
      'runBatch' in action
        ? await action.runBatch(step, batch, context)
        : await action.runItem(step, batch[0], context);
    context.onItemSucceeded();
    const mergedResult: StepResult = { outcome: 'archived', output: null };
    return batch.map((item, index) =>
      advanceItem(
        item,
        result.output && index > 0 ? mergedResult : result,
        context.task.steps.length
      )
    );
  } catch (error) {
    context.signal.throwIfAborted();
    const failure = toFailure(error);
    const concernsOneItem = ITEM_FAILURE_CODES.has(
      failure.serverCode ?? failure.code
    );
    if (!concernsOneItem || isAbortError(error)) throw error;
    logUnexpectedError(error);
    return batch.map((item) => ({ ...item, state: 'failed', failure }));
  }
}

function splitIntoBatches(step: Step, items: readonly TaskItem[]): ItemBatch[] {
  const [firstItem, ...otherItems] = items;
  return firstItem && 'runBatch' in getAction(step.type)
    ? [[firstItem, ...otherItems]]
    : items.map((item) => [item]);
}

/**
 * Passes `items` through one step, recording each result as it comes. Rejects,
 * and leaves the rest pending, on a failure that they would meet as well.
 */
export async function runStep(
  step: Step,
  stepIndex: number,
  items: readonly TaskItem[],
  context: StepContext
): Promise<void> {
  const skippedItems = items
    .filter(({ current }) => !acceptsItem(step.type, current))
    .map((item) => skipItem(item, step));
  if (skippedItems.length > 0)
    await recordItems(skippedItems, stepIndex, context);

  const acceptedItems = items.filter(({ current }) =>
    acceptsItem(step.type, current)
  );
  for (const batch of splitIntoBatches(step, acceptedItems)) {
    context.signal.throwIfAborted();
    context.tracker.startItems(batch);
    await recordItems(
      await runAction(step, batch, context),
      stepIndex,
      context
    );
  }
}
