import type { IncomingItems, ShareService } from '../../services/shareService';
import { createBufferedEvent } from '../createBufferedEvent';
import { onShortenRequested } from '../entryPoints/onShortenRequested';
import { openShareSheet } from './openShareSheet';
import { receiveShares } from './receiveShares';

export function createShareService(): ShareService {
  const shareReceived = createBufferedEvent<IncomingItems>();
  receiveShares(shareReceived.emit);
  return {
    openShareSheet,
    onShareReceived: shareReceived.subscribe,
    onShortenRequested,
  };
}
