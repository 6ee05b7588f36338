import type { ActionDependencies } from '../actions/action';
import type { HostedResource } from '../database/hostedResourceRepository';
import { AppError } from '../models/failure';
import { summarizeResults } from '../models/taskItem';
import { loadItemResults, releaseTaskFiles } from './taskResults';

export interface ClearSummary {
  taskCount: number;
  /** Counts the links and images that clearing would leave undeletable. */
  deletableCount: number;
}

/** Changes ended tasks: deletes what they put on the server, and clears them. */
export function createTaskHistory(dependencies: ActionDependencies) {
  const { api, database, services } = dependencies;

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
            async ({ hostedResources, taskItems }) => {
              await hostedResources.deleteResource(resource.secretRef);
              await taskItems.updateItem({
                ...item,
                state: 'succeeded',
                outcome: 'linkDeleted',
                failure: null,
              });
            }
          );
          await services.secrets.deleteSecret(resource.secretRef);
        }
      } finally {
        await updateTaskResult(taskId);
      }
    },

    async getClearSummary(): Promise<ClearSummary> {
      const taskIds = await database.tasks.listEndedTaskIds();
      const resources = await database.hostedResources.listResources(taskIds);
      const itemIds = new Set(resources.map(({ taskItemId }) => taskItemId));
      return { taskCount: taskIds.length, deletableCount: itemIds.size };
    },

    async clearEndedTasks({ keepDeletable }: { keepDeletable: boolean }) {
      const cleared = await database.runTransaction(async (transaction) => {
        const endedIds = await transaction.tasks.listEndedTaskIds();
        const resources =
          await transaction.hostedResources.listResources(endedIds);
        const keptIds = new Set(
          keepDeletable ? resources.map(({ taskId }) => taskId) : []
        );
        const taskIds = endedIds.filter((id) => !keptIds.has(id));
        const items = await transaction.taskItems.listUnfinishedItems(taskIds);
        await transaction.tasks.deleteTasks(taskIds);
        return {
          taskIds,
          sources: items.map(({ source }) => source),
          resources: keepDeletable ? [] : resources,
        };
      });
      await releaseTaskFiles(dependencies, cleared.taskIds, cleared.sources);
      for (const { secretRef } of cleared.resources) {
        await services.secrets.deleteSecret(secretRef);
      }
    },
  };
}
