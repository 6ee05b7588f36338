import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const HEIGHTS_BY_WIDTH = { 320: 568, 390: 844, 820: 1180, 844: 390 };
const SAFE_AREA_INSETS = { top: 32, bottom: 20 };
const MAX_CAPTURE_COUNT = 8;

const widths = (process.env.SCREENSHOT_WIDTHS || '320,390,820')
  .split(',')
  .map(Number);
const colorSchemes = (process.env.SCREENSHOT_THEMES || 'light,dark').split(',');

/** Reserves a status bar and a home indicator, which the preview draws. */
export async function emulateSafeArea(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
}

/** Captures until two pictures match, which a spinner never lets happen. */
async function captureSettledScreen(page: Page): Promise<Buffer> {
  let picture = await page.screenshot();
  for (let count = 1; count < MAX_CAPTURE_COUNT; count += 1) {
    const previousPicture = picture;
    await page.evaluate(
      () =>
        new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }))
    );
    picture = await page.screenshot();
    if (picture.equals(previousPicture)) break;
  }
  return picture;
}

export interface CaptureOptions {
  /** Captures the current size only, as during a drag. */
  keepsViewport?: boolean;
}

/** Saves `<name>-<width>-<theme>.png` for every width and theme. */
export async function captureScreen(
  page: Page,
  name: string,
  { keepsViewport = false }: CaptureOptions = {}
): Promise<void> {
  const originalViewport = page.viewportSize();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const width of keepsViewport ? [originalViewport.width] : widths) {
    await page.setViewportSize({
      width,
      height: HEIGHTS_BY_WIDTH[width] ?? originalViewport.height,
    });
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await writeFile(
        path.join(OUTPUT_DIRECTORY, `${name}-${width}-${colorScheme}.png`),
        await captureSettledScreen(page)
      );
    }
  }
  await page.setViewportSize(originalViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}
