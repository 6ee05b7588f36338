import { APP_DIRECTORY, buildWithExpo } from '@tiledrop/dev/scripts/expo';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7_500_000;

describe.each(['android', 'ios'])('the %s production bundle', (platform) => {
  let outputDirectory;
  let bundlePath;
  let sourcePaths;

  beforeAll(async () => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'tiledrop-bundle-'));
    await buildWithExpo(APP_DIRECTORY, [
      'export',
      `--platform=${platform}`,
      '--source-maps',
      `--output-dir=${outputDirectory}`,
    ]);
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

  test.each([
    '/dev/',
    '/node_modules/react-dom/',
    '/node_modules/react-native-web/',
  ])('holds nothing from %s', (prefix) => {
    const matchingPaths = sourcePaths.filter((sourcePath) =>
      sourcePath.startsWith(prefix)
    );

    expect(matchingPaths).toEqual([]);
  });

  test('stays within the size budget', () => {
    expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
