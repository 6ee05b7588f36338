import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_500_000;
const repositoryRoot = path.resolve(__dirname, '../../..');

describe.each(['android', 'ios'])('the %s production bundle', (platform) => {
  let outputDirectory;
  let bundlePath;
  let sourcePaths;

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'tiledrop-bundle-'));
    execFileSync(
      path.join(repositoryRoot, 'node_modules/.bin/expo'),
      [
        'export',
        '--platform',
        platform,
        '--source-maps',
        '--output-dir',
        outputDirectory,
      ],
      {
        cwd: path.join(repositoryRoot, 'apps/mobile'),
        stdio: 'pipe',
        env: {
          ...process.env,
          NODE_ENV: 'production',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_PUBLIC_API_URL: 'https://drop.example',
        },
      }
    );
    const { fileMetadata } = readJson(
      path.join(outputDirectory, 'metadata.json')
    );
    bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    sourcePaths = readJson(`${bundlePath}.map`).sources;
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test('holds the device adapters', () => {
    expect(sourcePaths).toContain(
      '/apps/mobile/src/device/createDeviceServices.ts'
    );
  });

  test('holds nothing from dev/', () => {
    const devPaths = sourcePaths.filter((sourcePath) =>
      sourcePath.startsWith('/dev/')
    );

    expect(devPaths).toEqual([]);
  });

  test('stays within the size budget', () => {
    expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
