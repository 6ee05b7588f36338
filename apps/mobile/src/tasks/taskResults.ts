import type { ActionDependencies } from '../actions/action';
import { producesLinks } from '../actions/chain';
import type { Repositories } from '../database/database';
import { describeTaskTitle } from '../i18n/taskText';
import type { Failure } from '../models/failure';
import type { InputItem } from '../models/inputItem';
import type { Task } from '../models/task';
import {
  buildItemResult,
  summarizeResults,
  type ItemResult,
} from '../models/taskItem';
import { logUnexpectedError } from '../services/failures';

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
  taskIds: readonly string[],
  sources: readonly InputItem[]
): Promise<void> {
  const releases = [
    ...taskIds.map(storage.tasks.deleteUnusedFiles),
    storage.tasks.releaseSources(sources),
    storage.shelf.purgeItems(),
  ];
  await Promise.all(
    releases.map((release) => release.catch(logUnexpectedError))
  );
}

/** Stores a task's final state and result, and releases its files. */
export async function endTask(
  dependencies: ActionDependencies,
  task: Task,
  reason: Failure | 'cancelled' | null
): Promise<Task> {
  const isCancelled = reason === 'cancelled';
  const { endedTask, items } = await dependencies.database.runTransaction(
    async (transaction) => {
      if (isCancelled)
        await transaction.taskItems.cancelUnfinishedItems(task.id);
      const results = await loadItemResults(transaction, task.id);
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
      const searchTerms = results.flatMap(({ sourceName, outputName }) => [
        sourceName,
        outputName,
      ]);
      await transaction.tasks.updateTask(endedTask);
      await transaction.tasks.setSearchText(
        task.id,
        [
          ...new Set([
            describeTaskTitle(task),
            task.appearance.label,
            ...searchTerms,
          ]),
        ].join('\n')
      );
      return {
        endedTask,
        items: await transaction.taskItems.listItems(task.id),
      };
    }
  );
  await releaseTaskFiles(
    dependencies,
    [task.id],
    items.map(({ source }) => source)
  );
  return endedTask;
}
