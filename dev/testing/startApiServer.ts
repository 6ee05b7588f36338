import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type Server } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

interface RecordedRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

type Reply = { status: number; body?: object | string } | 'drop';

const servers: Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

function buildSuccessReply(
  { method, url, headers }: RecordedRequest,
  id: string
): Reply {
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

/** Serves the API on loopback until the test ends, recording each request. */
export async function startApiServer() {
  const requests: RecordedRequest[] = [];
  const replies: (Reply | 'success')[] = [];
  const server = createServer(async (request, response) => {
    const body = await readBuffer(request).catch(() => null);
    if (!body) return;
    const recorded = {
      method: request.method,
      url: request.url,
      headers: request.headers,
      body,
    };
    const id = String(requests.push(recorded));
    const queuedReply = replies.shift() ?? 'success';
    const reply =
      queuedReply === 'success' ? buildSuccessReply(recorded, id) : queuedReply;
    if (reply === 'drop') response.destroy();
    else response.writeHead(reply.status).end(JSON.stringify(reply.body));
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    requests,
    /** Sets the replies to the next requests. Later ones succeed. */
    queueReplies: (...nextReplies: (Reply | 'success')[]) =>
      void replies.push(...nextReplies),
  };
}
