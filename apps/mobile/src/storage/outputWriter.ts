import type { Database } from '../database/database';
import type { PendingOutput } from '../database/pendingOutputRepository';
import { AppError } from '../models/failure';
import type { FileSystemItem } from '../models/itemKind';
import { hasFailureCode, logUnexpectedError } from '../services/failures';
import type { FileService } from '../services/fileService';
import { isEntryReachable, listDescendants } from './entryTree';
import { createNameAllocator, isEntryEmpty } from './nameAllocator';
import { isPartialCopy } from './partialCopy';
import { copyContents, type CopyOptions } from './verifiedCopy';

interface OutputRequest extends CopyOptions {
  taskItemId: string;
  source: FileSystemItem;
  directoryUri: string;
  subdirectoryNames: readonly string[];
  name: string;
}

/**
 * Writes into the user's directories. Each write is journalled first, so that
 * after a kill a partial copy is removed and a verified one is not repeated.
 */
export function createOutputWriter(files: FileService, database: Database) {
  const { pendingOutputs } = database;
  const names = createNameAllocator(files);

  /** Returns null for an entry that the user may have replaced since. */
  async function findPartialUri({
    source,
    directoryUri,
    name,
    uri,
  }: PendingOutput) {
    if (uri === null) {
      const entries = await files.listDirectory(directoryUri);
      const entry = entries.find((candidate) => candidate.name === name);
      return entry && (await isEntryEmpty(files, entry)) ? entry.uri : null;
    }
    return (await isPartialCopy(files, uri, source)) ? uri : null;
  }

  async function deleteOutput(taskItemId: string, uri: string | null) {
    if (uri) await files.deleteEntry(uri);
    await names.clearListings();
    await pendingOutputs.deleteOutput(taskItemId);
  }

  async function discardInterruptedOutput(output: PendingOutput) {
    try {
      await deleteOutput(output.taskItemId, await findPartialUri(output));
    } catch (error) {
      // Without its source, the output may be all that is left of the data.
      if (!hasFailureCode(error, 'accessDenied', 'fileNotFound')) throw error;
    }
  }

  async function discardInterruptedOutputs(outputs: readonly PendingOutput[]) {
    for (const output of outputs) {
      await discardInterruptedOutput(output).catch(logUnexpectedError);
    }
  }

  const discardFailedOutput = (output: PendingOutput) =>
    output.uri
      ? deleteOutput(output.taskItemId, output.uri)
      : discardInterruptedOutput(output);

  async function isCopyPresent(copy: FileSystemItem) {
    if (!(await isEntryReachable(files, copy))) return false;
    return (
      copy.kind === 'directory' ||
      (await files.getFileSize(copy.uri)) === copy.sizeBytes
    );
  }

  async function countSubdirectories({ kind, uri }: FileSystemItem) {
    const entries = kind === 'file' ? [] : await listDescendants(files, uri);
    return entries.filter(({ isDirectory }) => isDirectory).length;
  }

  async function writeNewOutput(request: OutputRequest) {
    const { taskItemId, source } = request;
    const directoryUri = await names.ensureSubdirectories(
      request.directoryUri,
      request.subdirectoryNames
    );
    const subdirectoryCount = await countSubdirectories(source);
    let output: PendingOutput = {
      taskItemId,
      source,
      directoryUri,
      name: '',
      uri: null,
      verifiedCopy: null,
    };
    const updateJournal = (changes: Partial<PendingOutput>) => {
      output = { ...output, ...changes };
      return pendingOutputs.saveOutput(output);
    };

    try {
      const { uri, name } = await names.createUniqueEntry({
        directoryUri,
        name: request.name,
        mimeType: source.kind === 'file' ? source.mimeType : null,
        beforeCreate: (reservedName) => updateJournal({ name: reservedName }),
      });
      await updateJournal({ uri });
      // URIs are opaque, so only the new entry can show where the target lies.
      if ((await countSubdirectories(source)) > subdirectoryCount) {
        throw new AppError('targetInsideSource');
      }

      const sizeBytes = await copyContents(files, source, uri, request);
      const copy: FileSystemItem =
        source.kind === 'file'
          ? {
              kind: 'file',
              uri,
              name,
              mimeType: source.mimeType,
              sizeBytes,
              origin: 'original',
            }
          : { kind: 'directory', uri, name };
      await updateJournal({ verifiedCopy: copy });
      return copy;
    } catch (error) {
      await discardFailedOutput(output).catch(logUnexpectedError);
      throw error;
    }
  }

  return {
    /** `isResumed` means that an earlier attempt made and verified the copy. */
    async writeOutput(request: OutputRequest) {
      const previous = await pendingOutputs.findOutput(request.taskItemId);
      const copy = previous?.verifiedCopy;
      if (copy && (await isCopyPresent(copy))) {
        return { copy, isResumed: true };
      }
      if (previous && !copy) {
        await discardInterruptedOutput({ ...previous, source: request.source });
      }
      return { copy: await writeNewOutput(request), isResumed: false };
    },

    /** Leaves directories to their tasks, because comparing one takes long. */
    discardPartialFiles: () =>
      pendingOutputs.listPartialFiles().then(discardInterruptedOutputs),

    /** The tasks must not be running. */
    discardPartialOutputs: (taskIds: readonly string[]) =>
      pendingOutputs
        .listPartialOutputs(taskIds)
        .then(discardInterruptedOutputs),

    clearListings: names.clearListings,
  };
}
