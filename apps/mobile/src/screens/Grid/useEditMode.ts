import { useBackPress } from '@tiledrop/ui';
import { useCallback, useEffect, useState } from 'react';

import { useDragOrigin } from '../../components/drag/DragProvider';
import { useStores } from '../../hooks/useRuntime';

/** Tracks edit mode, which also ends when the user picks up items to drop. */
export function useEditMode(isGridInteractive: boolean) {
  const { input } = useStores();
  const isDraggingItems = useDragOrigin() !== null;
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = useCallback(() => setIsEditing(true), []);
  const stopEditing = useCallback(() => setIsEditing(false), []);

  if (isEditing && isDraggingItems && isGridInteractive) stopEditing();
  useBackPress(isEditing && isGridInteractive, stopEditing);
  useEffect(
    () =>
      input.subscribe(({ items }, previous) => {
        if (items.length > previous.items.length) stopEditing();
      }),
    [input, stopEditing]
  );

  return { isEditing, startEditing, stopEditing };
}
