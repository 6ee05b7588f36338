import { once } from 'node:events';
import { createServer } from 'node:net';

import { DEFAULT_API_PORT } from '../apiAddress';
import { SetupError } from './setupError';

const MAX_PORT = 65_535;
const PORTS = {
  API_PORT: process.env.API_PORT || DEFAULT_API_PORT,
  EXPO_PORT: process.env.EXPO_PORT || 8081,
  S3_PORT: process.env.S3_PORT || 9000,
  SFTP_PORT: process.env.SFTP_PORT || 2222,
};

async function bindAndRelease(port: number, host?: string) {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  await once(server.close(), 'close');
}

/** Returns the port that `variableName` sets, after checking that it is free. */
export async function getFreePort(
  variableName: keyof typeof PORTS
): Promise<number> {
  const value = PORTS[variableName];
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new SetupError(
      `${variableName} must be a number from 1 to ${MAX_PORT}, but is "${value}".`
    );
  }
  try {
    // macOS lets a loopback listener and a wildcard listener share a port.
    await bindAndRelease(port, '127.0.0.1');
    await bindAndRelease(port);
  } catch (cause) {
    throw new SetupError(
      `Port ${port} is not available. Stop the program that uses it, or choose another port: ${variableName}=${port + 10} npm run dev`,
      { cause }
    );
  }
  return port;
}
