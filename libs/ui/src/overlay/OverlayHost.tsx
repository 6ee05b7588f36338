import { PortalHost } from '@gorhom/portal';
import type { ReactNode } from 'react';

import { Box } from '../box/Box';
import { useHasOpenOverlay } from './OverlayProvider';

export const OVERLAY_HOST_NAME = 'overlays';

/**
 * Draws sheets and dialogs above `children`, which it hides from screen readers
 * meanwhile. Later siblings of the host are drawn above every overlay.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const hasOpenOverlay = useHasOpenOverlay();
  return (
    <Box flex={1} backgroundColor="background">
      <Box flex={1} aria-hidden={hasOpenOverlay} collapsable={false}>
        {children}
      </Box>
      <PortalHost name={OVERLAY_HOST_NAME} />
    </Box>
  );
}
