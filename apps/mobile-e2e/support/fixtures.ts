import { test as baseTest, expect, type Page } from '@playwright/test';

import {
  captureScreen,
  emulateSafeArea,
  type CaptureOptions,
} from './captureScreen';
import { launchApp, type LaunchOptions } from './launchApp';
import type { Phone } from './phone';
import { createStubServer, type StubServer } from './stubServer';
import { createTouch, type Touch } from './touch';

export { expect };

interface Fixtures {
  fontScale: number;
  stubServer: StubServer;
  /** Takes a pattern for each console error that the flow provokes. */
  expectedErrors: RegExp[];
  launchApp: (options?: LaunchOptions) => Promise<Phone>;
  touch: Touch;
  captureScreen: (name: string, options?: CaptureOptions) => Promise<void>;
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    // Chromium itself logs each API request that the server refuses.
    const isApiResponse = message.location().url.includes('/v1/');
    if (message.type() === 'error' && !isApiResponse)
      errors.push(message.text());
  });
  return errors;
}

export const test = baseTest.extend<Fixtures>({
  fontScale: [Number(process.env.FONT_SCALE ?? 1), { option: true }],

  expectedErrors: [
    async ({ page }, provide) => {
      const errors = collectErrors(page);
      const patterns: RegExp[] = [];
      await provide(patterns);
      const unexpectedErrors = errors.filter(
        (error) => !patterns.some((pattern) => pattern.test(error))
      );
      expect(unexpectedErrors, 'console and page errors').toEqual([]);
    },
    { auto: true },
  ],

  async stubServer({ request }, provide) {
    const stubServer = await createStubServer(request);
    await provide(stubServer);
    await stubServer.stop();
  },

  launchApp: ({ page, fontScale }, provide) =>
    provide((options) => launchApp(page, fontScale, options)),

  touch: async ({ page }, provide) => provide(await createTouch(page)),

  async captureScreen({ page, fontScale }, provide) {
    const suffix = fontScale === 1 ? '' : `-text${Math.round(fontScale * 100)}`;
    await emulateSafeArea(page);
    await provide((name, options) =>
      captureScreen(page, name + suffix, options)
    );
  },
});
