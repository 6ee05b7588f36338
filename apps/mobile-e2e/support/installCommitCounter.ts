import type { Page } from '@playwright/test';

/**
 * Returns a function that counts React's commits during an action. Call it
 * before the launch: React looks for the DevTools hook once, in any build.
 */
export async function installCommitCounter(page: Page) {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot() {
        window.commitCount += 1;
      },
    };
  });
  const readCommitCount = () => page.evaluate(() => window.commitCount);

  return async function countCommits(action: () => Promise<void>) {
    const initialCount = await readCommitCount();
    await action();
    return (await readCommitCount()) - initialCount;
  };
}
