import { File, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';

import { ServiceError } from '../services/serviceError';
import type {
  UploadRequest,
  UploadResponse,
  UploadService,
} from '../services/uploadService';
import { translateFileErrors } from './files/fileErrors';
import { fileService } from './files/fileService';
import { resolvePlatformUri, resolveReadableUri } from './files/platformUris';
import { generateCacheUri } from './files/storageUris';

async function sendFile(
  file: File,
  request: UploadRequest
): Promise<UploadResponse> {
  const { url, mimeType, headers, signal, onProgress } = request;
  const bodyOptions =
    request.encoding === 'multipart'
      ? {
          uploadType: UploadType.MULTIPART,
          fieldName: 'file',
          mimeType,
          headers,
        }
      : {
          uploadType: UploadType.BINARY_CONTENT,
          headers: { 'Content-Type': mimeType, ...headers },
        };
  const task = file.createUploadTask(url, {
    ...bodyOptions,
    // A background session would write the headers, with their secret, to disk.
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(bytesSent, totalBytes),
  });

  try {
    const response = await task.uploadAsync();
    const headerEntries = Object.entries(response.headers).map(
      ([name, value]) => [name.toLowerCase(), value] as const
    );
    return { ...response, headers: Object.fromEntries(headerEntries) };
  } catch (error) {
    if (signal.aborted) {
      throw error;
    }
    const message = String(error);
    throw new ServiceError(
      message.includes('File does not exist')
        ? 'fileNotFound'
        : 'connectionFailed',
      message,
      { cause: error }
    );
  } finally {
    task.release();
  }
}

async function sendRenamedCopy(
  file: File,
  request: UploadRequest
): Promise<UploadResponse> {
  const copyUri = generateCacheUri('upload');
  const copy = new File(await resolvePlatformUri(copyUri));
  try {
    await translateFileErrors(() => file.copy(copy));
    return await sendFile(copy, request);
  } finally {
    await fileService.deleteEntry(copyUri);
  }
}

export const uploadService: UploadService = {
  async uploadFile(request) {
    const file = new File(
      await translateFileErrors(() => resolveReadableUri(request.fileUri))
    );
    // On iOS the library puts the name into Content-Disposition unescaped.
    const breaksPartHeader =
      Platform.OS === 'ios' &&
      request.encoding === 'multipart' &&
      /["\\\r\n]/.test(file.name);
    return breaksPartHeader
      ? sendRenamedCopy(file, request)
      : sendFile(file, request);
  },
};
