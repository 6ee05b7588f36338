import type { ActionDependencies } from '../actions/action';
import type { FileItem } from '../models/inputItem';
import { sumItemBytes } from '../models/itemKind';
import type { TaskItem } from '../models/taskItem';
import { logUnexpectedError } from '../services/failures';
import type { CopyOptions } from '../storage/verifiedCopy';

// Less than this is copied before the user would miss a progress update.
const MIN_REPORTED_BYTES = 32 * 1024 * 1024;

type UnretainedItem = TaskItem & { source: FileItem };

function isUnretained(item: TaskItem): item is UnretainedItem {
  return !item.isRetained && item.source.kind === 'file';
}

/** Persists the grants that it can, and returns the other items. */
async function persistGrants(
  { services: { files }, database }: ActionDependencies,
  items: readonly UnretainedItem[]
): Promise<UnretainedItem[]> {
  const grantedItems: UnretainedItem[] = [];
  const otherItems: UnretainedItem[] = [];
  for (const item of items) {
    const { origin, uri } = item.source;
    const hasGrant =
      origin === 'original' &&
      (await files.persistFileAccess(uri).catch(logUnexpectedError));
    (hasGrant ? grantedItems : otherItems).push(item);
  }
  if (grantedItems.length > 0) {
    await database
      .runTransaction(async ({ taskItems }) => {
        for (const item of grantedItems) {
          await taskItems.updateItem({ ...item, isRetained: true });
        }
      })
      .catch(logUnexpectedError);
  }
  return otherItems;
}

async function copyInput(
  { database, storage }: ActionDependencies,
  taskId: string,
  item: UnretainedItem,
  options: CopyOptions
): Promise<void> {
  const { source } = item;
  const key = { taskId, itemId: item.id, stepIndex: 0 };
  const current = await storage.tasks.saveStepInput(key, source, options);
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
  { signal, onProgress }: Required<CopyOptions>
): Promise<void> {
  const { taskItems } = dependencies.database;
  const items = await persistGrants(
    dependencies,
    (await taskItems.listUnfinishedItems([taskId])).filter(isUnretained)
  );
  const totalBytes = sumItemBytes(items.map(({ source }) => source));
  let retainedBytes = 0;
  for (const item of items) {
    if (signal.aborted) return;
    const { sizeBytes } = item.source;
    await copyInput(dependencies, taskId, item, {
      signal,
      onProgress(fraction) {
        if (totalBytes < MIN_REPORTED_BYTES) return;
        onProgress((retainedBytes + fraction * sizeBytes) / totalBytes);
      },
    }).catch(logUnexpectedError);
    retainedBytes += sizeBytes;
  }
}
