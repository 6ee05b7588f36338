import type { Database } from '../database/database';
import type { FileItem } from '../models/inputItem';
import type { FileService } from '../services/fileService';
import { copyIntoStorage, type CopyOptions } from './verifiedCopy';

const TASKS_DIRECTORY = 'tasks';

/** Identifies the input that one step takes for one item. */
interface StepInputKey {
  taskId: string;
  itemId: string;
  stepIndex: number;
}

function getPath({ taskId, itemId, stepIndex }: StepInputKey): string[] {
  return [TASKS_DIRECTORY, taskId, `${itemId}-${stepIndex}`];
}

/** Holds the files that tasks own: retained inputs and intermediate outputs. */
export function createTaskStorage(files: FileService, database: Database) {
  const deletePath = (path: string[]) =>
    files.deleteEntry(files.getStorageUri('documents', path));

  /** Keeps the files while an item is pending or can be retried. */
  async function deleteUnusedFiles(taskId: string) {
    if (await database.taskItems.hasUnfinishedItems(taskId)) return;
    await deletePath([TASKS_DIRECTORY, taskId]);
  }

  return {
    deleteUnusedFiles,

    async saveStepInput(
      key: StepInputKey,
      file: FileItem,
      options: CopyOptions
    ): Promise<FileItem> {
      const copy = await copyIntoStorage(files, file, getPath(key), options);
      return { ...copy, origin: 'temporaryCopy' };
    },

    deleteStepInput: (key: StepInputKey) => deletePath(getPath(key)),

    async deleteOrphans() {
      const uri = await files.createStorageDirectory('documents', [
        TASKS_DIRECTORY,
      ]);
      for (const { name } of await files.listDirectory(uri)) {
        await deleteUnusedFiles(name);
      }
    },
  };
}
