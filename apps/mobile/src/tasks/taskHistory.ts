import type { ActionDependencies } from '../actions/action';
import type { HostedResource } from '../database/hostedResourceRepository';
import type { Release } from '../database/pendingReleaseRepository';
import { AppError } from '../models/failure';
import { summarizeResults, type TaskItem } from '../models/taskItem';
import { listSourceReleases } from '../storage/releaser';
import { loadItemResults, releaseTaskFiles } from './taskResults';

export interface ClearSummary {
  taskCount: number;
  /** Counts the links and images that clearing would leave undeletable. */
  deletableCount: number;
  /** Counts the tasks that made those links and images. */
  deletableTaskCount: number;
  /** Counts the items that failed tasks hold for a retry. */
  retryableItemCount: number;
}

function listReleases(
  items: readonly TaskItem[],
  resources: readonly HostedResource[]
): Release[] {
  return [
    ...listSourceReleases(items.map(({ source }) => source)),
    ...resources.map(({ secretRef }): Release => ({
      kind: 'secret',
      key: secretRef,
    })),
  ];
}

/** Changes ended tasks: deletes what they put on the server, and clears them. */
export function createTaskHistory(dependencies: ActionDependencies) {
  const { api, database, services, storage } = dependencies;

  async function deleteFromServer({
    kind,
    remoteId,
    secretRef,
  }: HostedResource) {
    const token = await services.secrets.getSecret(secretRef);
    if (!token) throw new AppError('deleteTokenMissing');
    await api.deleteResource(kind, remoteId, token);
  }

  function updateTaskResult(taskId: string) {
    return database.runTransaction(async (transaction) => {
      const task = await transaction.tasks.findTask(taskId);
      if (!task?.result) return;
      const result = summarizeResults(
        await loadItemResults(transaction, taskId)
      );
      await transaction.tasks.updateTask({ ...task, result });
    });
  }

  return {
    /** Deletes the short links and images of one item, or of the whole task. */
    async deleteHostedResources(taskId: string, itemId?: string) {
      const items = await database.taskItems.listItems(taskId);
      const itemsById = new Map(items.map((item) => [item.id, item]));
      try {
        for (const resource of await database.hostedResources.listResources([
          taskId,
        ])) {
          const item = itemsById.get(resource.taskItemId);
          if (!item || (itemId && item.id !== itemId)) continue;
          await deleteFromServer(resource);
          await database.runTransaction(
            async ({ hostedResources, pendingReleases, taskItems }) => {
              await pendingReleases.insertReleases(
                listReleases([item], [resource])
              );
              await hostedResources.deleteResource(resource.secretRef);
              await taskItems.updateItem({
                ...item,
                state: 'succeeded',
                outcome: 'linkDeleted',
                failure: null,
              });
            }
          );
        }
      } finally {
        await releaseTaskFiles(dependencies, [taskId]);
        await updateTaskResult(taskId);
      }
    },

    async getClearSummary(): Promise<ClearSummary> {
      const taskIds = await database.tasks.listEndedTaskIds();
      const resources = await database.hostedResources.listResources(taskIds);
      const itemIds = new Set(resources.map(({ taskItemId }) => taskItemId));
      const heldItems = await database.taskItems.listUnreleasedItems(taskIds);
      const retryableItems = heldItems.filter(
        ({ state }) => state === 'failed' || state === 'pending'
      );
      return {
        taskCount: taskIds.length,
        deletableCount: itemIds.size,
        deletableTaskCount: new Set(resources.map(({ taskId }) => taskId)).size,
        retryableItemCount: retryableItems.length,
      };
    },

    async clearEndedTasks({ keepDeletable }: { keepDeletable: boolean }) {
      await storage.outputs.discardPartialOutputs(
        await database.tasks.listEndedTaskIds()
      );
      const clearedIds = await database.runTransaction(async (transaction) => {
        const endedIds = await transaction.tasks.listEndedTaskIds();
        const resources =
          await transaction.hostedResources.listResources(endedIds);
        const keptIds = new Set(
          keepDeletable ? resources.map(({ taskId }) => taskId) : []
        );
        const taskIds = endedIds.filter((id) => !keptIds.has(id));
        const items = await transaction.taskItems.listUnreleasedItems(taskIds);
        await transaction.tasks.deleteTasks(taskIds);
        await transaction.pendingReleases.insertReleases(
          listReleases(items, keepDeletable ? [] : resources)
        );
        return taskIds;
      });
      await releaseTaskFiles(dependencies, clearedIds);
    },
  };
}
