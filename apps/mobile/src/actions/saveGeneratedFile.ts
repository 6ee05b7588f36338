import type { FileItem } from '../models/inputItem';
import type { TaskItem } from '../models/taskItem';
import { hasFailureCode } from '../services/failures';
import type { ActionContext, StepResult } from './action';

async function saveBesideSource(
  file: FileItem,
  { id, current, source }: TaskItem,
  { services, database, storage, signal }: ActionContext
) {
  // After a copy or move step, the output belongs beside that step's file.
  const original = [current, source]
    .filter((item) => item.kind === 'file')
    .find(({ origin }) => origin === 'original');
  if (!original) return null;
  try {
    const directoryUri = await services.files.findParentDirectory(
      original.uri,
      await database.tiles.listTargetUris()
    );
    if (!directoryUri) return null;
    const { copy } = await storage.outputs.writeOutput({
      taskItemId: id,
      source: file,
      directoryUri,
      subdirectoryNames: [],
      name: file.name,
      signal,
    });
    return copy;
  } catch (error) {
    if (hasFailureCode(error, 'accessDenied', 'fileNotFound')) return null;
    throw error;
  }
}

/**
 * Copies a cache file to where it lasts: to the task's storage if a step
 * follows, else beside the source, else to the shelf.
 */
export async function saveGeneratedFile(
  file: FileItem,
  item: TaskItem,
  context: ActionContext
): Promise<StepResult> {
  const { task, storage, signal } = context;
  const stepIndex = item.stepIndex + 1;
  if (stepIndex < task.steps.length) {
    const key = { taskId: task.id, itemId: item.id, stepIndex };
    const output = await storage.tasks.saveStepInput(key, file, { signal });
    return { outcome: 'intermediate', output };
  }

  const copy = await saveBesideSource(file, item, context);
  if (copy) return { outcome: 'savedBesideSource', output: copy };

  const output = await storage.shelf.addItem(item.id, task.gridId, file, {
    signal,
  });
  return { outcome: 'savedToShelf', output };
}
