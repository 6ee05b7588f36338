import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

import { buildSuccessReply, type RecordedRequest } from './apiReplies';

type Reply = { status: number; body?: object | string } | 'drop';

const servers: Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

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
