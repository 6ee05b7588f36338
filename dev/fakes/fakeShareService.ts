import type { InputItem } from '@tiledrop/mobile/src/models/inputItem';
import { createBufferedEmitter } from '@tiledrop/mobile/src/services/createBufferedEmitter';
import type {
  IncomingItems,
  SharePayload,
  ShareService,
} from '@tiledrop/mobile/src/services/shareService';

import type { SentShare } from './deviceState';
import type { FakeContext } from './fakeContext';
import { getBaseName } from './files/fakeDisk';
import { parseUri, readFile } from './files/fileUris';

export type ShareOutcome = 'shared' | 'dismissed';
export type ShareSheetPresenter = (share: SentShare) => Promise<ShareOutcome>;

export interface FakeShareService extends ShareService {
  /** Sends to one app, or through the share sheet if `appPackage` is null. */
  sendPayload(
    appPackage: string | null,
    payload: SharePayload
  ): Promise<ShareOutcome>;
  /** Delivers `items` as another app's share menu does. */
  receiveShare(items: InputItem[], refusedCount?: number): void;
  /** Chooses "Shorten link" for text that is selected in another app. */
  requestShorten(selectedText: string): void;
}

export function createFakeShareService(
  { device, disk, process }: FakeContext,
  presentShareSheet: ShareSheetPresenter
): FakeShareService {
  const incomingShares = createBufferedEmitter<IncomingItems>();
  const shortenRequests = createBufferedEmitter<string>();

  function readSharedFile({ uri, mimeType }: SharePayload['files'][number]) {
    const { path } = parseUri(uri);
    if (!path.startsWith('cache/'))
      throw new Error(`Shared file ${path} is outside the cache`);
    return { name: getBaseName(path), mimeType, content: readFile(disk, uri) };
  }

  async function sendPayload(
    appPackage: string | null,
    { files, text }: SharePayload
  ) {
    await process.beginOperation('sharing.sendPayload');
    if (!device.getState().isForeground)
      throw new Error('Sharing needs the app in the foreground');
    const share = { appPackage, text, files: files.map(readSharedFile) };
    const outcome = appPackage ? 'shared' : await presentShareSheet(share);
    if (outcome === 'shared') {
      device.setState(({ sentShares }) => ({
        sentShares: [...sentShares, share],
      }));
    }
    return outcome;
  }

  return {
    sendPayload,
    openShareSheet: (payload) => sendPayload(null, payload),
    onShareReceived: incomingShares.subscribe,
    onShortenRequested: shortenRequests.subscribe,
    receiveShare(items, refusedCount = 0) {
      device.setState({ isForeground: true });
      incomingShares.emit({ items, refusedCount });
    },
    requestShorten(selectedText) {
      device.setState({ isForeground: true });
      shortenRequests.emit(selectedText);
    },
  };
}
