import { buildWithExpo, DEV_DIRECTORY } from '@tiledrop/dev/scripts/expo';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Exports the preview into `outputDirectory` and serves it on loopback. */
export async function serveStaticPreview(outputDirectory: string) {
  await buildWithExpo(DEV_DIRECTORY, [
    'export',
    '--platform=web',
    '--no-minify',
    `--output-dir=${outputDirectory}`,
  ]);

  const server = createServer(sirv(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
