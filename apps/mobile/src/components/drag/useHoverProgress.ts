import { motion } from '@tiledrop/ui';
import { useDerivedValue, withSpring } from 'react-native-reanimated';

import { useDragContext } from './DragProvider';
import type { DropTargetState } from './DropTarget';

/** Returns a value that springs to 1 under a drag, without waiting for React. */
export function useHoverProgress(
  { targetId, isSystemDragHovering }: DropTargetState,
  isEnabled: boolean
) {
  const { hoveredTargetId } = useDragContext().values;
  const isHovered = useDerivedValue(
    () =>
      isEnabled && (isSystemDragHovering || hoveredTargetId.get() === targetId)
  );
  return useDerivedValue<number>(() =>
    withSpring(isHovered.get() ? 1 : 0, motion.spring)
  );
}
