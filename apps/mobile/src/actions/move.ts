import type { FileSystemItem } from '../models/itemKind';
import { DEFAULT_NAME_TEMPLATE } from '../models/nameTemplate';
import type { StepOf } from '../models/step';
import type { TaskItem } from '../models/taskItem';
import { TILE_COLORS } from '../models/tile';
import { isEntryReachable } from '../storage/entryTree';
import {
  deleteCopiedEntries,
  deleteIfPermitted,
  type DeletionExtent,
} from '../storage/sourceDeletion';
import type { Action, ActionContext, StepResult } from './action';
import { copyToTarget, getInputEntry, TRANSFER_TRAITS } from './copy';
import { renderItemPath } from './itemRequests';

const RESULTS: Record<DeletionExtent, Omit<StepResult, 'output'>> = {
  complete: { outcome: 'moved' },
  partial: { outcome: 'moved', notes: ['someFilesKept'] },
  none: { outcome: 'copied', notes: ['originalKept'] },
  unknown: { outcome: 'copied', notes: ['originalUnreachable'] },
};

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
    (source.kind === 'directory' || source.origin === 'original') &&
    directoryNames.length === 0 &&
    name === source.name &&
    (await isEntryReachable(files, source)) &&
    (await files.findParentDirectory(source.uri, [targetUri])) === targetUri
  );
}

async function deleteSource(
  item: TaskItem,
  { copy, isResumed }: { copy: FileSystemItem; isResumed: boolean },
  { services: { files }, storage }: ActionContext
): Promise<DeletionExtent> {
  const input = getInputEntry(item);
  // Past Android's limit on grants, the input is the task's copy of the source.
  const source =
    item.stepIndex === 0 && item.source.kind === 'file' ? item.source : input;
  const isDirectCopy = source.uri === input.uri;

  if (source.kind === 'file' && source.origin !== 'original') {
    if (!source.shelfItemId) return 'none';
    const hasCopyChanged =
      isResumed &&
      (await files.calculateSha256(copy.uri)) !==
        (await files.calculateSha256(source.uri));
    if (hasCopyChanged) return 'none';
    await storage.shelf.releaseItem(source.shelfItemId);
    return 'complete';
  }
  if (!(await isEntryReachable(files, source))) {
    // A deleted file and a grant that ended with a restart look alike.
    return isDirectCopy && item.isRetained ? 'complete' : 'unknown';
  }
  if (copy.kind === 'file' && isDirectCopy && !isResumed) {
    // The digests have just matched, but a download can still be growing.
    const isUnchanged =
      (await files.getFileSize(source.uri)) === copy.sizeBytes;
    const isDeleted =
      isUnchanged && (await deleteIfPermitted(files, source.uri));
    return isDeleted ? 'complete' : 'none';
  }
  const extent = await deleteCopiedEntries(files, source, copy);
  // An earlier attempt may have deleted some of a directory's files.
  return extent === 'none' && isResumed && source.kind === 'directory'
    ? 'partial'
    : extent;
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
    const extent = await deleteSource(item, result, context);
    return { ...RESULTS[extent], output: result.copy };
  },
};
