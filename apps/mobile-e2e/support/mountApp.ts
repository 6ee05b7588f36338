import type { Page } from '@playwright/test';
import type { AppSeed } from '@tiledrop/dev/preview/seedApp';

const START_OPTIONS = { timeout: 30_000 };

/** Stores `seed`, mounts the app and waits until its splash screen is hidden. */
export async function mountApp(page: Page, seed: AppSeed = {}): Promise<void> {
  await page.waitForFunction(() => 'tiledrop' in window, null, START_OPTIONS);
  if (Object.keys(seed).length > 0) {
    await page.evaluate((appSeed) => window.tiledrop.seedApp(appSeed), seed);
  }
  await page.evaluate(() => window.tiledrop.mountApp());
  await page.waitForFunction(
    () => !window.tiledrop.controls.getState().isSplashScreenVisible,
    null,
    START_OPTIONS
  );
}
