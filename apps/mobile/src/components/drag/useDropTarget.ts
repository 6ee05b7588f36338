import { use, useEffect, useEffectEvent, useId, useRef } from 'react';

import { useDragContext } from './DragProvider';
import { DropZoneContext } from './DropZone';
import type { TargetHandlers, ViewRef } from './measureDropLayout';

/** Makes the view that gets `viewProps` a target of drags inside the app. */
export function useDropTarget(handlers: TargetHandlers, layer = 0) {
  const id = useId();
  const viewRef: ViewRef = useRef(null);
  const { registerTarget, invalidateLayout } =
    useDragContext().store.getState();
  const { isEnabled, isScrolling } = use(DropZoneContext);
  const getHandlers = useEffectEvent(() => handlers);

  useEffect(() => {
    if (!isEnabled) return;
    return registerTarget({
      id,
      viewRef,
      layer,
      isScrolling,
      getHandlers: () => getHandlers(),
    });
  }, [id, isEnabled, isScrolling, layer, registerTarget]);

  return {
    id,
    isEnabled,
    viewProps: { ref: viewRef, collapsable: false, onLayout: invalidateLayout },
  };
}
