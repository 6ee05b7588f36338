import type { IncomingHttpHeaders } from 'node:http';

export interface RecordedRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Returns the API's answer to a request that creates the resource `id`. */
export function buildSuccessReply(
  { method, url, headers }: RecordedRequest,
  id: string
): { status: number; body?: object } {
  if (method === 'DELETE' || url.includes('?')) return { status: 204 };
  const deleteToken = `delete-token-${id}`;
  if (url === '/v1/shorten') {
    return {
      status: 200,
      body: { short: `https://drop.example/${id}`, code: id, deleteToken },
    };
  }
  if (url === '/v1/images') {
    return {
      status: 200,
      body: { url: `https://drop.example/i/${id}`, id, deleteToken },
    };
  }
  const encodedPath = String(headers['x-file-name']);
  return {
    status: 200,
    body: {
      path: decodeURIComponent(encodedPath),
      url: `https://files.example/${encodedPath}`,
    },
  };
}
