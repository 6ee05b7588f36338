import { spawnExpo } from '@tiledrop/dev/scripts/expo';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Exports the preview into `outputDirectory` and serves it on loopback. */
export async function serveStaticPreview(outputDirectory: string) {
  const expo = spawnExpo(
    [
      'export',
      '--platform=web',
      '--no-minify',
      `--output-dir=${outputDirectory}`,
    ],
    ['ignore', 'ignore', 'inherit']
  );
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0)
    throw new Error(`expo export exited with code ${exitCode}`);

  const server = createServer(sirv(outputDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
