import { PortalProvider } from '@gorhom/portal';
import { createContext, useMemo, type ReactNode } from 'react';

import { useRequiredContext } from '../provider/useRequiredContext';
import { useStack, type PushValue } from '../provider/useStack';

interface OverlayStack {
  topOverlayId: string | undefined;
  pushOverlay: PushValue<string>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [topOverlayId, pushOverlay] = useStack<string>();
  const stack = useMemo(
    () => ({ topOverlayId, pushOverlay }),
    [topOverlayId, pushOverlay]
  );
  return (
    <OverlayStackContext value={stack}>
      <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
    </OverlayStackContext>
  );
}

export function useOverlayStack(): OverlayStack {
  return useRequiredContext(OverlayStackContext);
}

/** Returns whether any sheet or dialog is open. */
export function useHasOpenOverlay(): boolean {
  return useOverlayStack().topOverlayId !== undefined;
}
