import type { Page } from '@playwright/test';

export interface Commit {
  renderedComponentCount: number;
  /** Names the outermost components that rendered. */
  renderRootNames: string[];
}

/** Runs in the page, so it can use nothing from this module. */
function installDevToolsHook() {
  const PERFORMED_WORK_FLAG = 1;

  function visitChildren(parent, commit: Commit, isBelowRenderRoot: boolean) {
    // React reuses the children of a fiber that has no update below it.
    if (parent.child === parent.alternate?.child) return;
    for (let fiber = parent.child; fiber; fiber = fiber.sibling) {
      const hasRendered = (fiber.flags & PERFORMED_WORK_FLAG) !== 0;
      if (hasRendered) commit.renderedComponentCount += 1;
      if (hasRendered && !isBelowRenderRoot)
        commit.renderRootNames.push(fiber.type.displayName ?? fiber.type.name);
      visitChildren(fiber, commit, isBelowRenderRoot || hasRendered);
    }
  }

  window.commits = null;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId, root) {
      // The dev panel and the simulated system have roots of their own.
      if (!window.commits || root.containerInfo.id !== 'root') return;
      const commit = { renderedComponentCount: 0, renderRootNames: [] };
      visitChildren(root.current, commit, false);
      window.commits.push(commit);
    },
  };
}

/**
 * Returns a function that lists the app's React commits during an action. Call
 * it before the launch: React looks for the DevTools hook once, in any build.
 */
export async function installCommitRecorder(page: Page) {
  await page.addInitScript(installDevToolsHook);

  return async function recordCommits(
    action: () => Promise<unknown>
  ): Promise<Commit[]> {
    await page.evaluate(() => (window.commits = []));
    await action();
    return page.evaluate(() => {
      const { commits } = window;
      window.commits = null;
      return commits;
    });
  };
}
