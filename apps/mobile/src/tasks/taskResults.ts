import type { ActionDependencies } from '../actions/action';
import { producesLinks } from '../actions/chain';
import type { Repositories } from '../database/database';
import { describeTaskTitle } from '../i18n/taskText';
import type { Failure } from '../models/failure';
import type { Task } from '../models/task';
import {
  buildItemResult,
  summarizeResults,
  type ItemResult,
} from '../models/taskItem';
import { logUnexpectedError } from '../services/failures';
import { listSourceReleases } from '../storage/releaser';

/** Null means that every item ran, so their results decide. */
export type EndReason = Failure | 'cancelled' | null;

export async function loadItemResults(
  { taskItems, hostedResources }: Repositories,
  taskId: string
): Promise<ItemResult[]> {
  const items = await taskItems.listItems(taskId);
  const resources = await hostedResources.listResources([taskId]);
  const deletableIds = new Set(resources.map(({ taskItemId }) => taskItemId));
  return items.map((item) => buildItemResult(item, deletableIds.has(item.id)));
}

/** Skipped items fail a task only if no other item succeeded. */
function findItemFailure(results: readonly ItemResult[]): Failure | null {
  const failedResult = results.find(({ state }) => state === 'failed');
  if (failedResult) return failedResult.failure;
  const hasSuccess = results.some(({ state }) => state === 'succeeded');
  return hasSuccess ? null : (results[0]?.failure ?? null);
}

/** Deletes the copies, grants and shelf files that only these tasks needed. */
export async function releaseTaskFiles(
  { storage }: ActionDependencies,
  taskIds: readonly string[]
): Promise<void> {
  for (const taskId of taskIds) {
    await storage.tasks.deleteUnusedFiles(taskId).catch(logUnexpectedError);
  }
  await storage.releases.runPendingReleases();
  await storage.shelf.purgeItems().catch(logUnexpectedError);
}

function buildSearchText(task: Task, results: readonly ItemResult[]): string {
  const names = results.flatMap(({ sourceName, outputName }) => [
    sourceName,
    outputName,
  ]);
  const terms = [describeTaskTitle(task), task.appearance.label, ...names];
  return [...new Set(terms)].join('\n');
}

async function saveEndedTask(
  transaction: Repositories,
  task: Task,
  reason: EndReason
): Promise<Task> {
  const { pendingReleases, taskItems, tasks } = transaction;
  if (reason === 'cancelled') await taskItems.cancelUnfinishedItems(task.id);
  const results = await loadItemResults(transaction, task.id);
  // A cancellation whose commit reported an error can come back as a retry.
  const isCancelled =
    reason === 'cancelled' ||
    results.some(({ state }) => state === 'cancelled');
  const result = summarizeResults(results);
  const failure = isCancelled ? null : (reason ?? findItemFailure(results));
  const finalState = failure ? 'failed' : 'succeeded';
  const endedTask: Task = {
    ...task,
    state: isCancelled ? 'cancelled' : finalState,
    failure,
    result,
    isClipboardPending:
      !isCancelled && result.linkCount > 0 && producesLinks(task.steps),
    endedAt: Date.now(),
  };
  await tasks.updateTask(endedTask);
  await tasks.setSearchText(task.id, buildSearchText(task, results));
  const items = await taskItems.listItems(task.id);
  await pendingReleases.insertReleases(
    listSourceReleases(items.map(({ source }) => source))
  );
  return endedTask;
}

/** Stores a task's final state and result, and releases its files. */
export async function endTask(
  dependencies: ActionDependencies,
  task: Task,
  reason: EndReason
): Promise<Task> {
  const { database, storage } = dependencies;
  await storage.outputs
    .discardPartialOutputs([task.id])
    .catch(logUnexpectedError);
  const endedTask = await database.runTransaction((transaction) =>
    saveEndedTask(transaction, task, reason)
  );
  await releaseTaskFiles(dependencies, [task.id]);
  return endedTask;
}
