import { AppError } from '../models/failure';
import { isFileSystemItem, type FileSystemItem } from '../models/itemKind';
import { DEFAULT_NAME_TEMPLATE } from '../models/nameTemplate';
import type { StepOf } from '../models/step';
import type { TaskItem } from '../models/taskItem';
import { TILE_COLORS } from '../models/tile';
import type { Action, ActionContext } from './action';
import { renderItemPath } from './itemRequests';

export const TRANSFER_TRAITS = {
  category: 'files',
  inputKinds: ['image', 'file', 'directory'],
  outputKind: 'input',
  skipCode: 'notFile',
} as const;

export function getInputEntry({ current }: TaskItem): FileSystemItem {
  if (!isFileSystemItem(current)) throw new AppError('notFile');
  return current;
}

export async function copyToTarget(
  { targetUri, nameTemplate }: StepOf<'copy' | 'move'>,
  item: TaskItem,
  context: ActionContext
) {
  if (!targetUri) throw new AppError('directoryAccessLost');
  const { services, storage, signal, onProgress } = context;
  const { directoryNames, name } = renderItemPath(nameTemplate, item, context);
  try {
    return await storage.outputs.writeOutput({
      taskItemId: item.id,
      source: getInputEntry(item),
      directoryUri: targetUri,
      subdirectoryNames: directoryNames,
      name,
      signal,
      onProgress,
    });
  } catch (cause) {
    if (await services.files.hasDirectoryAccess(targetUri)) throw cause;
    throw new AppError('directoryAccessLost', { cause });
  }
}

export const copy: Action<'copy'> = {
  ...TRANSFER_TRAITS,
  color: TILE_COLORS.blue,
  createStep: () => ({
    type: 'copy',
    targetUri: null,
    nameTemplate: DEFAULT_NAME_TEMPLATE,
  }),

  async runItem(step, item, context) {
    const { copy: output } = await copyToTarget(step, item, context);
    return { outcome: 'copied', output };
  },
};
