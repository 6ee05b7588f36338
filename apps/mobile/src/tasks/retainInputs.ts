import type { ActionDependencies } from '../actions/action';
import type { TaskItem } from '../models/taskItem';
import { logUnexpectedError } from '../services/failures';

async function retainInput(
  { services, database, storage }: ActionDependencies,
  taskId: string,
  item: TaskItem,
  signal: AbortSignal
): Promise<void> {
  const { source } = item;
  if (item.isRetained || source.kind !== 'file') return;

  const hasGrant =
    source.origin === 'original' &&
    (await services.files.persistFileAccess(source.uri));
  const key = { taskId, itemId: item.id, stepIndex: 0 };
  const current = hasGrant
    ? source
    : await storage.tasks.saveStepInput(key, source, { signal });
  await database.taskItems.updateItem({ ...item, current, isRetained: true });
  if (source.origin === 'temporaryCopy')
    await storage.releases.releaseSources([source]);
}

/**
 * Makes a task's input survive a restart and an emptied cache, by persisting
 * its grant or by copying it. After a failure the task reads the source itself.
 */
export async function retainInputs(
  dependencies: ActionDependencies,
  taskId: string,
  signal: AbortSignal
): Promise<void> {
  const items = await dependencies.database.taskItems.listUnfinishedItems([
    taskId,
  ]);
  for (const item of items) {
    if (signal.aborted) return;
    await retainInput(dependencies, taskId, item, signal).catch(
      logUnexpectedError
    );
  }
}
