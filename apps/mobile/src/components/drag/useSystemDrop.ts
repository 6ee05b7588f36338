import { useState } from 'react';

import { useServices, useStores } from '../../hooks/useRuntime';
import type { InputItem } from '../../models/inputItem';
import { logUnexpectedError } from '../../services/failures';
import type { IncomingItems } from '../../services/shareService';

/** Returns the handlers of a `SystemDropView`, and whether a drag is over it. */
export function useSystemDrop(
  onDropItems: (items: readonly InputItem[]) => Promise<boolean>,
  isEnabled: boolean
) {
  const { playHaptic } = useServices();
  const { input } = useStores();
  const [isSystemDragHovering, setIsSystemDragHovering] = useState(false);

  async function dropItems(incoming: IncomingItems) {
    const items = await input.getState().receiveItems(incoming);
    if (items.length === 0) return;
    const isAccepted = isEnabled && (await onDropItems(items));
    // The input bar keeps refused items, which cannot return to their app.
    if (!isAccepted) input.getState().addItems(items);
  }

  return {
    isSystemDragHovering,
    onHoverChange(isHovering: boolean) {
      setIsSystemDragHovering(isHovering && isEnabled);
      if (isHovering && isEnabled) playHaptic('selection');
    },
    onDrop(incoming: IncomingItems) {
      setIsSystemDragHovering(false);
      dropItems(incoming).catch(logUnexpectedError);
    },
  };
}
