import type { APIRequestContext } from '@playwright/test';
import { startStubServer } from '@tiledrop/dev/scripts/goPrograms';
import { stopProcess } from '@tiledrop/dev/scripts/processes';
import getPort from 'get-port';

interface Fault {
  mode: 'delay' | 'refuse' | 'drop';
  delayMs?: number;
  status?: number;
  code?: string;
  message?: string;
  /** The number of requests to affect. Defaults to all until `reset`. */
  count?: number;
}

export type StubServer = Awaited<ReturnType<typeof createStubServer>>;

export async function createStubServer(request: APIRequestContext) {
  const port = await getPort({ host: '127.0.0.1' });
  const server = await startStubServer(port);
  const url = `http://127.0.0.1:${port}`;

  const sendControlRequest = (method: string, data?: Fault) =>
    request.fetch(`${url}/control`, { method, data, failOnStatusCode: true });

  return {
    url,
    setFault: (fault: Fault) => sendControlRequest('PUT', fault),
    /** Clears the fault and the counts, and releases delayed requests. */
    reset: () => sendControlRequest('DELETE'),
    getCounts: async (): Promise<{
      requestCount: number;
      pendingCount: number;
    }> => (await sendControlRequest('GET')).json(),
    stop: () => stopProcess(server),
  };
}
