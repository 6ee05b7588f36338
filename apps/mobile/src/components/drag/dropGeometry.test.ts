import { calculateEdgeScrollSpeed, findTarget } from './dropGeometry';

const viewport = { x: 0, y: 100, width: 400, height: 500 };

function createTarget(id, overrides) {
  return {
    id,
    x: 0,
    y: 100,
    width: 100,
    height: 100,
    layer: 0,
    isScrolling: false,
    isAccepting: true,
    ...overrides,
  };
}

function findTargetId(targets, point, scrollOffset = 0) {
  return findTarget({ targets, viewport }, point, scrollOffset)?.id ?? null;
}

describe('findTarget', () => {
  const point = { x: 50, y: 150 };

  test('finds the target that has scrolled under the point', () => {
    const targets = [
      createTarget('first', { isScrolling: true }),
      createTarget('eighth', { isScrolling: true, y: 800 }),
    ];

    expect(findTargetId(targets, point, 700)).toBe('eighth');
  });

  test('ignores a scrolling target outside the viewport', () => {
    const targets = [createTarget('clipped', { isScrolling: true, y: 600 })];

    expect(findTargetId(targets, { x: 50, y: 650 })).toBeNull();
  });

  test('prefers a tile to the page around it', () => {
    const targets = [createTarget('page', viewport), createTarget('tile')];

    expect(findTargetId(targets, point)).toBe('tile');
  });

  test('prefers a higher layer', () => {
    const targets = [
      createTarget('tile'),
      createTarget('panel', { layer: 1, width: 200 }),
    ];

    expect(findTargetId(targets, point)).toBe('panel');
  });

  test('finds nothing under a higher layer that refuses the payload', () => {
    const targets = [
      createTarget('tile'),
      createTarget('panel', { layer: 1, isAccepting: false }),
    ];

    expect(findTargetId(targets, point)).toBeNull();
  });
});

describe('calculateEdgeScrollSpeed', () => {
  test.each([
    ['up at the top edge', 110, -1],
    ['down at the bottom edge', 590, 1],
    ['nowhere in the middle', 350, 0],
    ['nowhere over the controls below', 610, 0],
  ])('scrolls %s', (_, y, expectedSign) => {
    const speed = calculateEdgeScrollSpeed(
      { targets: [], viewport },
      { x: 50, y }
    );

    expect(Math.sign(speed)).toBe(expectedSign);
  });

  test('does not scroll under a higher layer', () => {
    const targets = [createTarget('panel', { layer: 1, y: 520 })];

    expect(
      calculateEdgeScrollSpeed({ targets, viewport }, { x: 50, y: 590 })
    ).toBe(0);
  });
});
