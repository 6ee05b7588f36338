import { execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = path.join(__dirname, '../../apps/mobile');
export const DEV_DIRECTORY = path.join(__dirname, '..');

const CLI_ARGUMENTS = [
  '--require',
  require.resolve('./promiseWithResolvers.js'),
  require.resolve('expo/bin/cli'),
];

/** Keeps Expo's tools from making any network request. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // The repository's root tsconfig.json covers both projects.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Starts the dev project's bundler in this terminal. */
export function startExpo(options: string[], apiPort: number) {
  return spawn(
    process.execPath,
    [...CLI_ARGUMENTS, 'start', '--dev-client', ...options],
    {
      cwd: DEV_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: String(apiPort) },
      stdio: 'inherit',
    }
  );
}

/** Runs a bundling command. A rejection carries the command's error output. */
export async function buildWithExpo(
  projectDirectory: string,
  expoArguments: string[]
): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [...CLI_ARGUMENTS, ...expoArguments],
    {
      cwd: projectDirectory,
      env: {
        ...EXPO_ENVIRONMENT,
        NODE_ENV: 'production',
        EXPO_PUBLIC_API_URL: 'https://drop.example',
      },
    }
  );
}
