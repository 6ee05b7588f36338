import { createBufferedEmitter } from '../../services/createBufferedEmitter';
import type { IncomingItems, ShareService } from '../../services/shareService';
import { onShortenRequested } from '../entryPoints/onShortenRequested';
import { openShareSheet } from './openShareSheet';
import { receiveShares } from './receiveShares';

export function createShareService(): ShareService {
  const shareReceived = createBufferedEmitter<IncomingItems>();
  receiveShares(shareReceived.emit);
  return {
    openShareSheet,
    onShareReceived: shareReceived.subscribe,
    onShortenRequested,
  };
}
