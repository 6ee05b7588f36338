import pLimit from 'p-limit';

import type { InputItem } from '../models/inputItem';
import { getItemText, isFileSystemItem } from '../models/itemKind';
import { logUnexpectedError } from '../services/failures';
import type { Services } from '../services/services';
import type { SharePayload } from '../services/shareService';
import { writeFileBytes } from './fileContents';
import { createStager, withArchive } from './staging';
import { divideProgress, type CopyOptions } from './verifiedCopy';

// A receiving app can go on reading after the share sheet has closed.
const STAGED_FILE_LIFETIME_MS = 60 * 60 * 1000;

export type ShareOutcome = 'shared' | 'dismissed';

interface InMemoryDocument {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

interface ShareOptions extends CopyOptions {
  /** Sends to this app instead of opening the share sheet. */
  appPackage?: string;
}

/** Stages items in the cache, where other apps can read them, and sends them. */
export function createShareSender(services: Services) {
  const { files } = services;
  const serializeSheets = pLimit(1);
  const sentTimes = new Map<string, number>();

  async function stagePayload(
    directoryUri: string,
    items: readonly InputItem[],
    options: CopyOptions
  ): Promise<SharePayload> {
    const stageItem = createStager(services, directoryUri);
    const entries = items.filter(isFileSystemItem);
    const stagedFiles = [];
    for (const [index, item] of entries.entries()) {
      const itemOptions = divideProgress(options, index, entries.length);
      stagedFiles.push(
        item.kind === 'file'
          ? { uri: await stageItem(item, itemOptions), mimeType: item.mimeType }
          : await withArchive(
              services,
              { items: [item], name: item.name, ...itemOptions },
              async (archive) => ({
                uri: await stageItem(archive, { signal: options.signal }),
                mimeType: archive.mimeType,
              })
            )
      );
    }
    const texts = items.flatMap((item) => getItemText(item) ?? []);
    return { files: stagedFiles, text: texts.join('\n') || null };
  }

  async function sendPayload(
    buildPayload: (directoryUri: string) => Promise<SharePayload>,
    { appPackage, signal }: ShareOptions
  ): Promise<ShareOutcome> {
    const directoryUri = await files.createStorageDirectory('cache', [
      'sharing',
      services.generateUuid(),
    ]);
    try {
      const payload = await buildPayload(directoryUri);
      const outcome = await serializeSheets(() => {
        signal?.throwIfAborted();
        return appPackage
          ? services.launcher.sendToApp(appPackage, payload)
          : services.sharing.openShareSheet(payload);
      });
      sentTimes.set(directoryUri, Date.now());
      return outcome;
    } catch (error) {
      await files.deleteEntry(directoryUri).catch(logUnexpectedError);
      throw error;
    }
  }

  return {
    /** Sends each directory as a zip file. */
    shareItems: (items: readonly InputItem[], options: ShareOptions = {}) =>
      sendPayload(
        (directoryUri) => stagePayload(directoryUri, items, options),
        options
      ),

    shareDocument: ({ name, mimeType, bytes }: InMemoryDocument) =>
      sendPayload(async (directoryUri) => {
        const { uri } = await files.createFile(directoryUri, name, mimeType);
        await writeFileBytes(files, uri, bytes);
        return { files: [{ uri, mimeType }], text: null };
      }, {}),

    async deleteExpiredFiles() {
      for (const [uri, sentAt] of sentTimes) {
        if (Date.now() - sentAt < STAGED_FILE_LIFETIME_MS) continue;
        await files.deleteEntry(uri);
        sentTimes.delete(uri);
      }
    },
  };
}
