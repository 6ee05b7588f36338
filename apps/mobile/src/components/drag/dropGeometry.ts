const EDGE_HEIGHT = 56;
/** In points per millisecond. */
const MAX_SCROLL_SPEED = 0.8;

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** Locates a target in the window; a scrolling one, at scroll offset 0. */
export interface TargetRect extends Rect {
  id: string;
  layer: number;
  isScrolling: boolean;
  isAccepting: boolean;
}

export interface DropLayout {
  targets: TargetRect[];
  /** Clips the scrolling targets. */
  viewport: Rect | null;
}

export const EMPTY_LAYOUT: DropLayout = { targets: [], viewport: null };

function containsPoint(rect: Rect, { x, y }: Point): boolean {
  'worklet';
  return (
    x >= rect.x &&
    x < rect.x + rect.width &&
    y >= rect.y &&
    y < rect.y + rect.height
  );
}

/**
 * Returns the smallest accepting target at `point`, in window coordinates. Only
 * the highest layer at `point` counts, even if none of its targets accepts.
 */
export function findTarget(
  { targets, viewport }: DropLayout,
  point: Point,
  scrollOffset: number
): TargetRect | null {
  'worklet';
  const isInViewport = viewport !== null && containsPoint(viewport, point);
  const contentPoint = { x: point.x, y: point.y + scrollOffset };
  const hits = targets.filter((target) =>
    target.isScrolling
      ? isInViewport && containsPoint(target, contentPoint)
      : containsPoint(target, point)
  );
  const topLayer = Math.max(...hits.map(({ layer }) => layer));
  const [hit] = hits
    .filter(({ layer, isAccepting }) => layer === topLayer && isAccepting)
    .sort(
      (left, right) => left.width * left.height - right.width * right.height
    );
  if (!hit) return null;
  return hit.isScrolling ? { ...hit, y: hit.y - scrollOffset } : hit;
}

/** Returns the signed scroll speed for a drag at `point`, in points per ms. */
export function calculateEdgeScrollSpeed(
  { targets, viewport }: DropLayout,
  point: Point
): number {
  'worklet';
  const isOccluded = targets.some(
    (target) => target.layer > 0 && containsPoint(target, point)
  );
  if (!viewport || isOccluded || point.x > viewport.x + viewport.width)
    return 0;

  const topDepth = viewport.y + EDGE_HEIGHT - point.y;
  if (topDepth > 0) {
    return -MAX_SCROLL_SPEED * Math.min(topDepth / EDGE_HEIGHT, 1);
  }
  // Below the viewport are other targets, so a drag there does not scroll.
  const bottomDepth = point.y - (viewport.y + viewport.height - EDGE_HEIGHT);
  return bottomDepth > 0 && bottomDepth <= EDGE_HEIGHT
    ? (MAX_SCROLL_SPEED * bottomDepth) / EDGE_HEIGHT
    : 0;
}
