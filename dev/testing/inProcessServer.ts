import type { AxiosAdapter } from 'axios';

import type { UploadTransport } from '../fakes/fakeUploadService';
import { buildSuccessReply, type RecordedRequest } from './apiReplies';

/** Answers the API without a socket. Like the server, it stores a repeat once. */
export function createInProcessServer() {
  const idsByRequest = new Map<string, string>();
  const contentsById = new Map<string, string>();

  function handleRequest(request: RecordedRequest) {
    const { method, url, headers, body } = request;
    const identity = `${headers['idempotency-key']} ${headers['x-file-name']} ${body}`;
    const id = idsByRequest.get(identity) ?? String(idsByRequest.size + 1);
    if (method === 'DELETE') {
      contentsById.delete(url.slice(url.lastIndexOf('/') + 1));
    } else if (!idsByRequest.has(identity)) {
      idsByRequest.set(identity, id);
      contentsById.set(id, url === '/v1/shorten' ? 'short link' : String(body));
    }
    const reply = buildSuccessReply(request, id);
    return { status: reply.status, body: JSON.stringify(reply.body) ?? '' };
  }

  const sendUpload: UploadTransport = async ({ url, headers }, bytes) => ({
    headers: {},
    ...handleRequest({
      method: 'POST',
      url: new URL(url).pathname,
      headers: {
        'idempotency-key': headers['Idempotency-Key'],
        'x-file-name': headers['X-File-Name'],
      },
      body: Buffer.from(bytes),
    }),
  });

  const axiosAdapter: AxiosAdapter = async (config) => {
    const { status, body } = handleRequest({
      method: String(config.method).toUpperCase(),
      url: new URL(String(config.url)).pathname,
      headers: { 'idempotency-key': config.headers['Idempotency-Key'] },
      body: Buffer.from(config.data ?? ''),
    });
    return { status, statusText: '', data: body, headers: {}, config };
  };

  return {
    sendUpload,
    axiosAdapter,
    /** Lists each stored file's text, and `short link` for each link. */
    listContents: () => [...contentsById.values()],
  };
}
