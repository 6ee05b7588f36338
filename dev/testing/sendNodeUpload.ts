import { randomUUID } from 'node:crypto';
import { type IncomingMessage, request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import type { UploadTransport } from '../fakes/fakeUploadService';

const CHUNK_BYTE_COUNT = 256 * 1024;

function encodeMultipart(bytes: Uint8Array, mimeType: string) {
  const boundary = randomUUID();
  const partHeaders = [
    `--${boundary}`,
    'Content-Disposition: form-data; name="file"; filename="upload"',
    `Content-Type: ${mimeType}`,
  ];
  return {
    contentType: `multipart/form-data; boundary=${boundary}`,
    body: Buffer.concat([
      Buffer.from(`${partHeaders.join('\r\n')}\r\n\r\n`),
      bytes,
      Buffer.from(`\r\n--${boundary}--\r\n`),
    ]),
  };
}

/** Uses `node:http` because jest-expo replaces `fetch` and `FormData`. */
export const sendNodeUpload: UploadTransport = async (
  { url, mimeType, encoding, headers, signal, onProgress },
  bytes
) => {
  const { contentType, body } =
    encoding === 'multipart'
      ? encodeMultipart(bytes, mimeType)
      : { contentType: mimeType, body: bytes };

  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const request = createRequest(url, {
      method: 'POST',
      agent: false,
      headers: {
        'Content-Type': contentType,
        'Content-Length': body.length,
        ...headers,
      },
    });
    request.on('response', resolve).on('error', reject);
    signal.addEventListener('abort', () =>
      request.destroy(new Error('The upload was aborted'))
    );
    for (let offset = 0; offset < body.length; offset += CHUNK_BYTE_COUNT) {
      const chunk = body.subarray(offset, offset + CHUNK_BYTE_COUNT);
      request.write(chunk, (error) => {
        if (!error) onProgress(offset + chunk.length, body.length);
      });
    }
    request.end();
  });

  return {
    status: response.statusCode ?? 0,
    headers: Object.fromEntries(
      Object.entries(response.headers).map(([name, value]) => [
        name,
        String(value),
      ])
    ),
    body: await readText(response),
  };
};
