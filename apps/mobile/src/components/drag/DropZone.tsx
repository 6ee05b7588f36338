import { createContext, use, useMemo, type ReactNode } from 'react';

export const DropZoneContext = createContext({
  isEnabled: true,
  isScrolling: false,
});

interface DropZoneProps {
  /** When false, the targets inside are not registered. */
  isEnabled: boolean;
  /** Whether the targets inside move with the scroll area. */
  isScrolling?: boolean;
  children: ReactNode;
}

/** Configures the drop targets of a screen or a page. */
export function DropZone({
  isEnabled,
  isScrolling = false,
  children,
}: DropZoneProps) {
  const isParentEnabled = use(DropZoneContext).isEnabled;
  const zone = useMemo(
    () => ({ isEnabled: isEnabled && isParentEnabled, isScrolling }),
    [isEnabled, isParentEnabled, isScrolling]
  );
  return <DropZoneContext value={zone}>{children}</DropZoneContext>;
}
