import type { FileSystemItem } from '../models/itemKind';
import { DEFAULT_NAME_TEMPLATE } from '../models/nameTemplate';
import type { StepOf } from '../models/step';
import type { TaskItem } from '../models/taskItem';
import { TILE_COLORS } from '../models/tile';
import { hasFailureCode } from '../services/failures';
import { isContainedInCopy, isEntryReachable } from '../storage/entryTree';
import type { Action, ActionContext } from './action';
import { copyToTarget, getInputEntry, TRANSFER_TRAITS } from './copy';
import { renderItemPath } from './itemRequests';

async function isAlreadyAtTarget(
  { targetUri, nameTemplate }: StepOf<'move'>,
  item: TaskItem,
  context: ActionContext
): Promise<boolean> {
  const { files } = context.services;
  const source = getInputEntry(item);
  const { directoryNames, name } = renderItemPath(nameTemplate, item, context);
  return (
    targetUri !== null &&
    source.kind === 'file' &&
    source.origin === 'original' &&
    directoryNames.length === 0 &&
    name === source.name &&
    (await isEntryReachable(files, source)) &&
    (await files.findParentDirectory(source.uri, [targetUri])) === targetUri
  );
}

/** Returns false if the source has to stay. */
async function deleteSource(
  item: TaskItem,
  { copy, isResumed }: { copy: FileSystemItem; isResumed: boolean },
  { services: { files }, storage }: ActionContext
): Promise<boolean> {
  const input = getInputEntry(item);
  // Past Android's limit on grants, the input is the task's copy of the source.
  const source =
    item.stepIndex === 0 && item.source.kind === 'file' ? item.source : input;
  const isDirectCopy = source.uri === input.uri;

  if (source.kind === 'file' && source.origin !== 'original') {
    if (!source.shelfItemId) return false;
    await storage.shelf.releaseItem(source.shelfItemId);
    return true;
  }
  try {
    // In these cases the source may have changed since it was read.
    if (isResumed || !isDirectCopy || source.kind === 'directory') {
      if (!(await isEntryReachable(files, source))) return isDirectCopy;
      if (!(await isContainedInCopy(files, source, copy))) return false;
    }
    await files.deleteEntry(source.uri);
    return true;
  } catch (error) {
    if (hasFailureCode(error, 'accessDenied')) return false;
    throw error;
  }
}

export const move: Action<'move'> = {
  ...TRANSFER_TRAITS,
  color: TILE_COLORS.amber,
  createStep: () => ({
    type: 'move',
    targetUri: null,
    nameTemplate: DEFAULT_NAME_TEMPLATE,
  }),

  async runItem(step, item, context) {
    const source = getInputEntry(item);
    if (await isAlreadyAtTarget(step, item, context)) {
      return { outcome: 'alreadyInDirectory', output: source };
    }
    const result = await copyToTarget(step, item, context);
    return (await deleteSource(item, result, context))
      ? { outcome: 'moved', output: result.copy }
      : { outcome: 'copied', output: result.copy, notes: ['originalKept'] };
  },
};
