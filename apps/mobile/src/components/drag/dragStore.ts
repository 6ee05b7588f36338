import { createStore } from 'zustand/vanilla';

import { logUnexpectedError } from '../../services/failures';
import type { Services } from '../../services/services';
import type { DragPayload } from './dragPayload';
import { EMPTY_LAYOUT, type DropLayout } from './dropGeometry';
import {
  measureDropLayout,
  type RegisteredTarget,
  type ScrollArea,
} from './measureDropLayout';

/** Changes when a drag starts, ends or reaches another target. */
export interface DragState {
  payload: DragPayload | null;
  /** Outlasts `payload` by the drop animation. */
  previewPayload: DragPayload | null;
  hoveredTargetId: string | null;
  hint: string | null;
  /** Returns the function that unregisters `target`. */
  registerTarget(target: RegisteredTarget): () => void;
  setScrollArea(scrollArea: ScrollArea | null): void;
  /** Measures the targets again if a drag is in progress. */
  invalidateLayout(): void;
  startDrag(payload: DragPayload | Promise<DragPayload>): Promise<void>;
  hoverTarget(targetId: string | null): void;
  /** Drops on `targetId`, which is null for a missed or cancelled drag. */
  endDrag(targetId: string | null): void;
  hidePreview(): void;
}

export function createDragStore(
  playHaptic: Services['playHaptic'],
  publishLayout: (layout: DropLayout) => void
) {
  const targets = new Map<string, RegisteredTarget>();
  let scrollArea: ScrollArea | null = null;
  let isMeasurementScheduled = false;
  let endedDragCount = 0;

  const findHandlers = (targetId: string | null) =>
    targetId === null ? undefined : targets.get(targetId)?.getHandlers();

  return createStore<DragState>((set, get) => {
    async function measureTargets() {
      const { payload } = get();
      if (!payload) return;
      const layout = await measureDropLayout(
        [...targets.values()],
        scrollArea,
        payload
      );
      if (get().payload === payload) publishLayout(layout);
    }

    return {
      payload: null,
      previewPayload: null,
      hoveredTargetId: null,
      hint: null,

      registerTarget(target) {
        targets.set(target.id, target);
        get().invalidateLayout();
        return () => {
          targets.delete(target.id);
          get().invalidateLayout();
        };
      },

      setScrollArea(nextScrollArea) {
        scrollArea = nextScrollArea;
        get().invalidateLayout();
      },

      invalidateLayout() {
        if (!get().payload || isMeasurementScheduled) return;
        isMeasurementScheduled = true;
        requestAnimationFrame(() => {
          isMeasurementScheduled = false;
          measureTargets().catch(logUnexpectedError);
        });
      },

      async startDrag(pendingPayload) {
        const dragIndex = endedDragCount;
        const payload = await pendingPayload;
        // The finger can lift while the payload is loading.
        if (dragIndex !== endedDragCount) return;
        set({ payload, previewPayload: payload });
        playHaptic('impact');
        await measureTargets();
      },

      hoverTarget(targetId) {
        const { payload } = get();
        if (!payload) return;
        const handlers = findHandlers(targetId);
        set({ hoveredTargetId: targetId, hint: handlers?.hint ?? null });
        if (!handlers) return;
        handlers.onHover?.(payload);
        playHaptic('selection');
      },

      endDrag(targetId) {
        const { payload } = get();
        endedDragCount += 1;
        publishLayout(EMPTY_LAYOUT);
        set({ payload: null, hoveredTargetId: null, hint: null });
        if (payload) findHandlers(targetId)?.onDrop(payload);
      },

      hidePreview: () => set(({ payload }) => ({ previewPayload: payload })),
    };
  });
}
