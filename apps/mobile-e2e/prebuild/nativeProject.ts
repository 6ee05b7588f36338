import { EXPO_ENVIRONMENT } from '@tiledrop/dev/scripts/expo';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const repositoryRoot = path.resolve(__dirname, '../../..');
const GENERATED_PATH_PATTERN = /^(apps\/mobile|dev)\/(android|ios|dist|\.\w+)$/;

export const PROJECT_PATHS = ['apps/mobile', 'dev'];

export const localModuleDirectory = path.join(
  repositoryRoot,
  'apps/mobile/modules/tiledrop-system'
);

/**
 * Runs `expo prebuild` on a temporary copy of the workspace, so that it leaves
 * the developer's native projects and package.json alone.
 */
export function setUpNativeProject(
  projectPath: string,
  platform: 'android' | 'ios'
) {
  let workspaceDirectory: string;

  function resolvePath(relativePath: string): string {
    return path.join(workspaceDirectory, projectPath, relativePath);
  }

  function runTool(name: string, toolArguments: string[]): string {
    return execFileSync(
      path.join(repositoryRoot, 'node_modules/.bin', name),
      toolArguments,
      {
        cwd: resolvePath('.'),
        encoding: 'utf8',
        stdio: 'pipe',
        env: { ...EXPO_ENVIRONMENT, CI: '1' },
      }
    );
  }

  function runAutolinking(command: string, platformName: string) {
    return JSON.parse(
      runTool('expo-modules-autolinking', [
        command,
        '--json',
        '--platform',
        platformName,
      ])
    );
  }

  const project = { resolvePath, expoModules: [], reactNativeModules: {} };

  beforeAll(() => {
    workspaceDirectory = mkdtempSync(path.join(tmpdir(), 'tiledrop-prebuild-'));
    for (const entry of ['package.json', ...PROJECT_PATHS]) {
      cpSync(
        path.join(repositoryRoot, entry),
        path.join(workspaceDirectory, entry),
        {
          recursive: true,
          filter: (source) =>
            !GENERATED_PATH_PATTERN.test(path.relative(repositoryRoot, source)),
        }
      );
    }
    symlinkSync(
      path.join(repositoryRoot, 'node_modules'),
      path.join(workspaceDirectory, 'node_modules')
    );

    runTool('expo', ['prebuild', '--no-install', '--platform', platform]);
    project.expoModules = runAutolinking(
      'resolve',
      platform === 'ios' ? 'apple' : platform
    ).modules;
    project.reactNativeModules = runAutolinking(
      'react-native-config',
      platform
    ).dependencies;
  });

  afterAll(() => rmSync(workspaceDirectory, { recursive: true }));

  return project;
}
