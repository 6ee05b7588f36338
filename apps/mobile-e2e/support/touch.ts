import { expect, type Locator, type Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

type Target = Locator | Point;

const MOVE_STEP_COUNT = 12;
const LONG_PRESS_DURATION_MS = 700;

export type Touch = Awaited<ReturnType<typeof createTouch>>;

/** Returns the centre of `target` once it is visible and has stopped moving. */
async function resolvePoint(target: Target): Promise<Point> {
  if ('x' in target) return target;
  await target.waitFor();
  return target.evaluate(async (element) => {
    const readCenter = () => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    };
    for (;;) {
      const previous = readCenter();
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      const center = readCenter();
      if (Math.hypot(center.x - previous.x, center.y - previous.y) < 1)
        return center;
    }
  });
}

/** Waits for a sheet that is closing, which absorbs touches on `target`. */
async function waitUntilUncovered(target: Target): Promise<void> {
  if ('x' in target) return;
  const isUncovered = () =>
    target.evaluate((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(
        document.elementFromPoint(x + width / 2, y + height / 2)
      );
    });
  await expect.poll(isUncovered, `${target} receives touches`).toBe(true);
}

/** Creates one finger. Playwright's own touchscreen can only tap. */
export async function createTouch(page: Page) {
  const session = await page.context().newCDPSession(page);
  let position: Point = { x: 0, y: 0 };

  async function dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd') {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [position],
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  async function pressDown(target: Target, { isLongPress = false } = {}) {
    await waitUntilUncovered(target);
    position = await resolvePoint(target);
    await dispatchTouch('touchStart');
    if (isLongPress) {
      // A timer of the page fires after the recognizer's, however slow the page.
      await page.evaluate(
        (durationMs) =>
          new Promise((resolve) => setTimeout(resolve, durationMs)),
        LONG_PRESS_DURATION_MS
      );
    }
  }

  async function moveTo(target: Target) {
    const start = position;
    const end = await resolvePoint(target);
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      position = {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
      await dispatchTouch('touchMove');
    }
  }

  const release = () => dispatchTouch('touchEnd');

  return {
    pressDown,
    moveTo,
    release,
    async longPress(target: Target) {
      await pressDown(target, { isLongPress: true });
      await release();
    },
    /** Moves at once, so that a slow page cannot see a long press first. */
    async swipe(source: Target, target: Target) {
      const start = await resolvePoint(source);
      const end = await resolvePoint(target);
      position = start;
      const pendingStart = dispatchTouch('touchStart');
      position = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
      await Promise.all([pendingStart, dispatchTouch('touchMove')]);
      await moveTo(end);
      await release();
    },
    async drag(
      source: Target,
      target: Target,
      options?: { isLongPress: boolean }
    ) {
      await pressDown(source, options);
      await moveTo(target);
      await release();
    },
  };
}
