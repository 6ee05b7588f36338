import {
  createTemporaryDatabase,
  dropDatabase,
} from '@tiledrop/dev/scripts/database';
import {
  buildGoProgram,
  startLocalDestinations,
  startServer,
} from '@tiledrop/dev/scripts/goPrograms';
import { stopProcess } from '@tiledrop/dev/scripts/processes';
import getPort from 'get-port';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { HTTPS_BASE_URL, publishServers, type Servers } from './servers';
import { serveStaticPreview } from './staticPreview';

type Cleanup = () => unknown;

const host = '127.0.0.1';

async function startServers(cleanups: Cleanup[]): Promise<Servers> {
  const databaseUrl = await createTemporaryDatabase();
  cleanups.push(() => dropDatabase(databaseUrl));

  const runDirectory = await mkdtemp(path.join(tmpdir(), 'tiledrop-e2e-'));
  cleanups.push(() => rm(runDirectory, { recursive: true }));
  const logPath = path.join(runDirectory, 'servers.log');
  const logFile = await open(logPath, 'a');
  cleanups.push(() => logFile.close());

  await buildGoProgram('tiledrop-server');
  await buildGoProgram('local-destinations');
  await buildGoProgram('stub-server');

  async function startPreview() {
    const preview = await serveStaticPreview(
      path.join(runDirectory, 'preview')
    );
    cleanups.push(preview.close);
    return preview.url;
  }

  const previewUrl = new URL(process.env.PREVIEW_URL || (await startPreview()))
    .origin;

  async function startApi(publicBaseUrl?: string) {
    const port = await getPort({ host });
    const apiUrl = `http://${host}:${port}`;
    const server = await startServer({
      host,
      port,
      databaseUrl,
      publicBaseUrl: publicBaseUrl ?? apiUrl,
      previewOrigins: [previewUrl],
      output: logFile.fd,
    });
    cleanups.push(() => stopProcess(server));
    return apiUrl;
  }

  async function startDestinations() {
    const ports = {
      s3Port: await getPort({ host }),
      sftpPort: await getPort({ host }),
    };
    const dataDirectory = path.join(runDirectory, 'destinations');
    const destinations = await startLocalDestinations({
      ...ports,
      dataDirectory,
      output: logFile.fd,
    });
    cleanups.push(() => stopProcess(destinations));
    return { ...ports, destinationDirectory: dataDirectory };
  }

  try {
    return {
      previewUrl,
      databaseUrl,
      logPath,
      apiUrl: await startApi(),
      httpsApiUrl: await startApi(HTTPS_BASE_URL),
      ...(await startDestinations()),
    };
  } catch (error) {
    console.error(await readFile(logPath, 'utf8'));
    throw error;
  }
}

export default async function setUpServers() {
  const cleanups: Cleanup[] = [];
  async function stopServers() {
    for (const cleanUp of cleanups.reverse()) await cleanUp();
  }

  try {
    publishServers(await startServers(cleanups));
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
