import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import { hasFailureCode } from '../services/failures';
import type { UploadRequest, UploadService } from '../services/uploadService';
import { TransientError, type ApiResponse } from './apiError';

const IDLE_TIMEOUT_MS = 30_000;

export async function sendRequest(
  config: AxiosRequestConfig
): Promise<ApiResponse> {
  try {
    const { status, data, headers } = await axios.request<string>({
      ...config,
      timeout: IDLE_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
    });
    return { status, body: data, retryAfter: headers['retry-after'] };
  } catch (error) {
    // The axios error is not kept as a cause: its headers can hold a secret.
    const isTimeout = isAxiosError(error) && error.code === 'ECONNABORTED';
    throw new TransientError(isTimeout ? 'timeout' : 'connectionFailed');
  }
}

/** Uploads a file, and gives up after 30 seconds without progress. */
export async function sendFile(
  uploads: UploadService,
  request: UploadRequest
): Promise<ApiResponse> {
  const idleController = new AbortController();
  const startIdleTimer = () =>
    setTimeout(() => idleController.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  let previousByteCount = 0;

  try {
    const { status, body, headers } = await uploads.uploadFile({
      ...request,
      signal: AbortSignal.any([request.signal, idleController.signal]),
      onProgress(sentByteCount, totalByteCount) {
        if (sentByteCount === previousByteCount) return;
        previousByteCount = sentByteCount;
        clearTimeout(idleTimer);
        idleTimer = startIdleTimer();
        request.onProgress(sentByteCount, totalByteCount);
      },
    });
    return { status, body, retryAfter: headers['retry-after'] };
  } catch (error) {
    request.signal.throwIfAborted();
    if (idleController.signal.aborted) throw new TransientError('timeout');
    throw hasFailureCode(error, 'connectionFailed')
      ? new TransientError('connectionFailed')
      : error;
  } finally {
    clearTimeout(idleTimer);
  }
}
