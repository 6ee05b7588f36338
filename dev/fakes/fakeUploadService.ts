import { ServiceError } from '@tiledrop/mobile/src/services/serviceError';
import type {
  UploadRequest,
  UploadResponse,
  UploadService,
} from '@tiledrop/mobile/src/services/uploadService';

import { waitForDelay } from './delay';
import { observeField } from './deviceState';
import type { FakeContext } from './fakeContext';
import { readFile } from './files/fileUris';

/** Sends `bytes` over HTTP. Rejects if the connection fails or is aborted. */
export type UploadTransport = (
  request: UploadRequest,
  bytes: Uint8Array
) => Promise<UploadResponse>;

const THROTTLE_INTERVAL_MS = 200;
const SLOW_UPLOAD_DURATION_MS = 12_000;
const STALLED_FRACTION = 0.5;

export function createFakeUploadService(
  { device, disk, process }: FakeContext,
  sendUpload: UploadTransport
): UploadService {
  /** Reports the progress of a slow connection before the real request. */
  async function simulateSlowConnection(
    signal: AbortSignal,
    onProgress: (fraction: number) => void
  ) {
    let fraction = 0;
    while (fraction < 1 && !signal.aborted) {
      const { uploadSpeed } = device.getState();
      if (uploadSpeed === 'normal') return;
      if (uploadSpeed === 'stalled') fraction = STALLED_FRACTION;
      onProgress(fraction);
      await waitForDelay(THROTTLE_INTERVAL_MS);
      fraction += THROTTLE_INTERVAL_MS / SLOW_UPLOAD_DURATION_MS;
    }
  }

  async function transferBytes(request: UploadRequest, bytes: Uint8Array) {
    let reportedFraction = 0;
    function reportFraction(fraction: number) {
      if (fraction > reportedFraction) {
        reportedFraction = fraction;
        request.onProgress(Math.round(fraction * bytes.length), bytes.length);
      }
    }

    await simulateSlowConnection(request.signal, reportFraction);
    if (request.signal.aborted) throw new Error('The connection was closed');
    return sendUpload(
      {
        ...request,
        onProgress: (sentByteCount, totalByteCount) =>
          reportFraction(sentByteCount / totalByteCount),
      },
      bytes
    );
  }

  return {
    async uploadFile(request) {
      await process.beginOperation('uploads.sendRequest');
      const bytes = readFile(disk, request.fileUri);

      const connection = new AbortController();
      const closeConnection = () => connection.abort();
      const unsubscribe = observeField(device, 'isOnline')(closeConnection);
      request.signal.addEventListener('abort', closeConnection);
      if (request.signal.aborted || !device.getState().isOnline)
        closeConnection();

      try {
        const response = await transferBytes(
          { ...request, signal: connection.signal },
          bytes
        );
        await process.beginOperation('uploads.readResponse');
        return response;
      } catch (cause) {
        if (request.signal.aborted) throw cause;
        throw new ServiceError(
          'connectionFailed',
          `The upload to ${request.url} failed`,
          { cause }
        );
      } finally {
        unsubscribe();
        request.signal.removeEventListener('abort', closeConnection);
      }
    },
  };
}
