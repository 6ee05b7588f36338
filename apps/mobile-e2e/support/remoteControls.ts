import type { Page } from '@playwright/test';
import type { PreviewControls } from '@tiledrop/dev/preview/previewControls';

type RemoteControls = {
  [Name in keyof PreviewControls]: (
    ...parameters: Parameters<PreviewControls[Name]>
  ) => Promise<Awaited<ReturnType<PreviewControls[Name]>>>;
};

/** Returns an object whose methods call the preview's controls in the page. */
export async function connectControls(page: Page): Promise<RemoteControls> {
  const methodNames = await page.evaluate(() =>
    Object.keys(window.tiledrop.controls)
  );

  const createMethod =
    (name: string) =>
    (...parameters: unknown[]) =>
      page.evaluate(
        (call) => window.tiledrop.controls[call.name](...call.parameters),
        { name, parameters }
      );

  return Object.fromEntries(
    methodNames.map((name) => [name, createMethod(name)])
  ) as RemoteControls;
}
