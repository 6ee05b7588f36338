import { spawn, type StdioOptions } from 'node:child_process';
import path from 'node:path';

/** Runs the Expo CLI on the dev project, without any network request. */
export function spawnExpo(
  expoArguments: string[],
  stdio: StdioOptions,
  environment: Record<string, string> = {}
) {
  return spawn(
    process.execPath,
    [
      '--require',
      require.resolve('./promiseWithResolvers.js'),
      require.resolve('expo/bin/cli'),
      ...expoArguments,
    ],
    {
      cwd: path.join(__dirname, '..'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // The repository's root tsconfig.json covers this project.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        ...environment,
      },
      stdio,
    }
  );
}
