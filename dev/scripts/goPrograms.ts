import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { waitUntilReady } from './processes';
import { SetupError } from './setupError';

export const DATA_DIRECTORY = path.join(__dirname, '../.data');

const PACKAGE_DIRECTORIES = {
  'tiledrop-server': '../../server/cmd/tiledrop-server',
  'local-destinations': '../local-destinations',
  'stub-server': '../stub-server',
};

type ProgramName = keyof typeof PACKAGE_DIRECTORIES;

/** `inherit` prints a program's output; a number is a log file's descriptor. */
type Output = 'inherit' | 'ignore' | number;

const BINARY_DIRECTORY = path.join(DATA_DIRECTORY, 'bin', path.sep);

/** Builds a binary, because `go run` does not pass signals to the program. */
export async function buildGoProgram(name: ProgramName): Promise<void> {
  const build = spawn(
    'go',
    ['build', '-buildvcs=false', '-o', BINARY_DIRECTORY],
    {
      cwd: path.join(__dirname, PACKAGE_DIRECTORIES[name]),
      stdio: 'inherit',
    }
  );
  const [exitCode] = await once(build, 'exit').catch((cause) => {
    throw new SetupError(
      'Go was not found on PATH. Install it from https://go.dev/dl and try again.',
      { cause }
    );
  });
  if (exitCode !== 0) {
    throw new SetupError(
      `Go could not build ${name}. Its output above gives the cause.`
    );
  }
}

function spawnProgram(
  name: ProgramName,
  output: Output,
  environment: Record<string, string>,
  programArguments: string[] = []
) {
  return spawn(path.join(BINARY_DIRECTORY, name), programArguments, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', output, output],
  });
}

interface ServerOptions {
  /** An empty host listens on every interface. */
  host: string;
  port: number;
  databaseUrl: string;
  publicBaseUrl: string;
  previewOrigins: string[];
  output: Output;
}

export function startServer({
  host,
  port,
  databaseUrl,
  publicBaseUrl,
  previewOrigins,
  output,
}: ServerOptions) {
  const server = spawnProgram('tiledrop-server', output, {
    DATABASE_URL: databaseUrl,
    LISTEN_ADDRESS: `${host}:${port}`,
    PUBLIC_BASE_URL: publicBaseUrl,
    CORS_ORIGINS: previewOrigins.join(','),
    RELAY_ALLOWED_CIDRS: process.env.RELAY_ALLOWED_CIDRS ?? '127.0.0.1/32',
  });
  return waitUntilReady(server, `http://127.0.0.1:${port}/healthz`);
}

interface LocalDestinationOptions {
  s3Port: number;
  sftpPort: number;
  dataDirectory: string;
  output: Output;
}

export function startLocalDestinations({
  s3Port,
  sftpPort,
  dataDirectory,
  output,
}: LocalDestinationOptions) {
  const destinations = spawnProgram('local-destinations', output, {}, [
    `-s3-address=127.0.0.1:${s3Port}`,
    `-sftp-address=127.0.0.1:${sftpPort}`,
    `-data-directory=${dataDirectory}`,
  ]);
  return waitUntilReady(destinations, `http://127.0.0.1:${s3Port}/`);
}

export function startStubServer(port: number) {
  const server = spawnProgram('stub-server', 'ignore', {
    LISTEN_ADDRESS: `127.0.0.1:${port}`,
  });
  return waitUntilReady(server, `http://127.0.0.1:${port}/control`);
}
