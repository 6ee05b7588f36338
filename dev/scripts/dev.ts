import type { ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { ensureDatabase, getDatabaseUrl } from './database';
import { startExpo } from './expo';
import {
  buildGoProgram,
  DATA_DIRECTORY,
  startLocalDestinations,
  startServer,
} from './goPrograms';
import { getFreePort } from './ports';
import { stopProcess, waitUntilReady } from './processes';
import { printError } from './setupError';

const children: ChildProcess[] = [];
let isStopping = false;

async function stopAll(exitCode: number) {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

function superviseProcess(child: ChildProcess) {
  children.push(child);
  child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  return lanInterface?.address ?? 'localhost';
}

async function startAll() {
  const apiPort = await getFreePort('API_PORT');
  const expoPort = await getFreePort('EXPO_PORT');
  const s3Port = await getFreePort('S3_PORT');
  const sftpPort = await getFreePort('SFTP_PORT');
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);

  console.log('Building the Go programs…');
  await buildGoProgram('tiledrop-server');
  await buildGoProgram('local-destinations');

  const lanAddress = getLanAddress();
  const previewUrl = `http://localhost:${expoPort}`;
  const publicBaseUrl =
    process.env.PUBLIC_BASE_URL ?? `http://${lanAddress}:${apiPort}`;
  superviseProcess(
    await startServer({
      host: '',
      port: apiPort,
      databaseUrl,
      publicBaseUrl,
      previewOrigins: [previewUrl, `http://127.0.0.1:${expoPort}`],
      output: 'inherit',
    })
  );
  superviseProcess(
    await startLocalDestinations({
      s3Port,
      sftpPort,
      dataDirectory: path.join(DATA_DIRECTORY, 'destinations'),
      output: 'inherit',
    })
  );
  const expo = startExpo(
    [`--port=${expoPort}`, ...process.argv.slice(2)],
    apiPort
  );
  superviseProcess(expo);
  await waitUntilReady(expo, `${previewUrl}/status`);

  console.log(`
Tiledrop is running. Press Ctrl+C to stop it.
  Preview     ${previewUrl}
  Gallery     ${previewUrl}/?gallery
  Phone       http://${lanAddress}:${expoPort} (open it in a development build)
  Server      ${publicBaseUrl}
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAll(0));
}

startAll().catch((error: unknown) => {
  if (!isStopping) printError(error);
  return stopAll(1);
});
