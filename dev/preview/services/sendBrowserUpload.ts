import axios from 'axios';

import type { UploadTransport } from '../../fakes/fakeUploadService';
import { createBlob } from './browserFiles';

function createForm(file: Blob): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}

export const sendBrowserUpload: UploadTransport = async (
  { url, mimeType, encoding, headers, signal, onProgress },
  bytes
) => {
  const file = createBlob(bytes, mimeType);
  const isMultipart = encoding === 'multipart';
  const response = await axios.post<string>(
    url,
    isMultipart ? createForm(file) : file,
    {
      adapter: 'xhr',
      headers: isMultipart ? headers : { 'Content-Type': mimeType, ...headers },
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded, total = file.size }) =>
        onProgress(loaded, total),
    }
  );
  return {
    status: response.status,
    headers: Object.fromEntries(Object.entries(response.headers)),
    body: response.data,
  };
};
