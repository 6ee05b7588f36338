import type { Locator, Page } from '@playwright/test';
import type { Intent } from '@tiledrop/dev/preview/previewControls';
import sharp from 'sharp';

import { mountApp } from './mountApp';
import { connectControls } from './remoteControls';
import type { TestFile } from './testFiles';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

function createDataTransfer(page: Page, items: (TestFile | string)[]) {
  return page.evaluateHandle((transferItems) => {
    const transfer = new DataTransfer();
    for (const item of transferItems) {
      if (typeof item === 'string') transfer.setData('text/plain', item);
      else
        transfer.items.add(
          new File([item.content], item.name, { type: item.mimeType })
        );
    }
    return transfer;
  }, items);
}

/** Adds the system's own screens and gestures to the dev panel's controls. */
export async function createPhone(page: Page) {
  const controls = await connectControls(page);
  const directoryPicker = page.getByRole('dialog', {
    name: 'System folder picker',
  });
  const shareSheet = page.getByRole('dialog', { name: 'System share sheet' });

  /** Reads the one file, of the user or the app, whose path ends as given. */
  async function readFile(pathSuffix: string): Promise<Buffer> {
    const files = [
      ...(await controls.listFiles('shared')),
      ...(await controls.listFiles('documents')),
    ];
    const matches = files.filter(({ path }) =>
      `/${path}`.endsWith(`/${pathSuffix}`)
    );
    if (matches.length !== 1) {
      const paths = files.map(({ path }) => path).join(', ');
      throw new Error(
        `${matches.length} files match "${pathSuffix}" among: ${paths}`
      );
    }
    return Buffer.from(await controls.readBytes(matches[0].uri));
  }

  return {
    ...controls,
    directoryPicker,
    shareSheet,
    readFile,
    readImageMetadata: async (pathSuffix: string) =>
      sharp(await readFile(pathSuffix)).metadata(),
    readClipboard: async () => (await controls.getState()).clipboardText,

    /** Taps `button` and answers the file or photo picker that it opens. */
    async chooseFiles(button: Locator, files: TestFile[]) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button.tap(),
      ]);
      await chooser.setFiles(
        files.map(({ content, ...file }) => ({
          ...file,
          buffer: Buffer.from(content),
        }))
      );
    },
    /** Answers the open directory picker, creating `path` if it is missing. */
    async pickDirectory(path: string) {
      await directoryPicker.getByLabel('New folder').fill(path);
      await directoryPicker
        .getByRole('button', { name: 'Create and use' })
        .tap();
    },
    confirmShareSheet: () =>
      shareSheet.getByRole('button', { name: 'Send to a nearby device' }).tap(),
    /** Drags files or a text from another app onto `target`. */
    async dropFromOtherApp(target: Locator, items: (TestFile | string)[]) {
      const dataTransfer = await createDataTransfer(page, items);
      await target.dispatchEvent('dragenter', { dataTransfer });
      await target.dispatchEvent('drop', { dataTransfer });
    },
    /** Starts a task through the runtime, without touching the screen. */
    submitItems: (tileLabel: string, items: (TestFile | string)[]) =>
      page.evaluate(
        async (drop) => {
          const { runtime, controls } = window.tiledrop;
          const tiles = await runtime.database.tiles.listTiles();
          const tile = tiles.find(({ label }) => label === drop.tileLabel);
          if (!tile)
            throw new Error(`No tile has the label "${drop.tileLabel}"`);
          return runtime.submitItems(tile, controls.createItems(drop.items));
        },
        { tileLabel, items }
      ),
    waitUntilIdle: () =>
      page.evaluate(() => window.tiledrop.runtime.waitUntilIdle()),
    listGrids: () =>
      page.evaluate(() => window.tiledrop.runtime.database.grids.listGrids()),
    listTiles: () =>
      page.evaluate(() => window.tiledrop.runtime.database.tiles.listTiles()),
    /** Kills the app and starts it again, from `intent` if given. */
    async restartApp(intent?: Intent) {
      await controls.prepareRestart(intent);
      await page.reload();
      await mountApp(page);
    },
  };
}
