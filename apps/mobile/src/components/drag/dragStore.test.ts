import { createDragStore } from './dragStore';

const payload = {
  kind: 'items',
  origin: 'inputBar',
  items: [{ kind: 'text', text: 'Note' }],
};

function createViewRef(x, y) {
  return { current: { measureInWindow: (report) => report(x, y, 100, 100) } };
}

function createFixture(targetOverrides) {
  const publishLayout = jest.fn();
  const onDrop = jest.fn();
  const store = createDragStore(jest.fn(), publishLayout);
  const unregisterTarget = store.getState().registerTarget({
    id: 'tile',
    viewRef: createViewRef(0, 0),
    layer: 0,
    isScrolling: false,
    getHandlers: () => ({ accepts: () => true, onDrop }),
    ...targetOverrides,
  });
  return {
    ...store.getState(),
    store,
    publishLayout,
    onDrop,
    unregisterTarget,
  };
}

beforeAll(() => {
  globalThis.requestAnimationFrame = jest.fn();
});

test('measures a scrolling target independently of scrolling and paging', async () => {
  const { setScrollArea, startDrag, publishLayout } = createFixture({
    isScrolling: true,
    viewRef: createViewRef(490, 150),
  });
  setScrollArea({
    viewportRef: createViewRef(0, 100),
    contentOriginRef: createViewRef(390, -200),
  });

  await startDrag(payload);

  expect(publishLayout.mock.lastCall[0].targets).toMatchObject([
    { x: 100, y: 450 },
  ]);
});

test('drops nothing on a target that was disabled during the drag', async () => {
  const { startDrag, endDrag, unregisterTarget, onDrop } = createFixture();
  await startDrag(payload);

  unregisterTarget();
  endDrag('tile');

  expect(onDrop).not.toHaveBeenCalled();
});

test('ignores a payload that loads after the finger has lifted', async () => {
  const { store, startDrag, endDrag } = createFixture();

  const started = startDrag(Promise.resolve(payload));
  endDrag(null);
  await started;

  expect(store.getState().payload).toBeNull();
});
