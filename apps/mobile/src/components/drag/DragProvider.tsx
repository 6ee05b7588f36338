import { createContext, use, useState, type ReactNode } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore, type StoreApi } from 'zustand';

import { useServices } from '../../hooks/useRuntime';
import { createDragStore, type DragState } from './dragStore';
import { EMPTY_LAYOUT, findTarget, type Point } from './dropGeometry';

/** Creates the state that the UI thread reads and writes on every frame. */
function useDragValues() {
  return {
    /** Is null between drags, and until a drag has left its start point. */
    pointer: useSharedValue<Point | null>(null),
    activeHandlerTag: useSharedValue<number | null>(null),
    startPoint: useSharedValue<Point>({ x: 0, y: 0 }),
    previewX: useSharedValue(0),
    previewY: useSharedValue(0),
    previewScale: useSharedValue(0),
    layout: useSharedValue(EMPTY_LAYOUT),
    scrollOffset: useSharedValue(0),
    hoveredTargetId: useSharedValue<string | null>(null),
  };
}

const DragContext = createContext<{
  values: ReturnType<typeof useDragValues>;
  store: StoreApi<DragState>;
} | null>(null);

export function DragProvider({ children }: { children: ReactNode }) {
  const { playHaptic } = useServices();
  const values = useDragValues();
  const { pointer, layout, scrollOffset, hoveredTargetId } = values;
  const [context] = useState(() => ({
    values,
    store: createDragStore(playHaptic, (nextLayout) => layout.set(nextLayout)),
  }));
  const { hoverTarget } = context.store.getState();

  useAnimatedReaction(
    () => {
      const point = pointer.get();
      const target =
        point && findTarget(layout.get(), point, scrollOffset.get());
      return target ? target.id : null;
    },
    (targetId, previousTargetId) => {
      if (targetId === previousTargetId) return;
      hoveredTargetId.set(targetId);
      scheduleOnRN(hoverTarget, targetId);
    }
  );

  return <DragContext value={context}>{children}</DragContext>;
}

export function useDragContext() {
  const context = use(DragContext);
  if (!context) throw new Error('DragContext has no provider');
  return context;
}

export function useDragStore<Selection>(
  selector: (state: DragState) => Selection
) {
  return useStore(useDragContext().store, selector);
}

/** Returns where the dragged items come from, or null if there are none. */
export function useDragOrigin() {
  return useDragStore(({ payload }) =>
    payload?.kind === 'items' ? payload.origin : null
  );
}

export function useDraggedItems() {
  return useDragStore(({ payload }) =>
    payload?.kind === 'items' ? payload.items : null
  );
}
