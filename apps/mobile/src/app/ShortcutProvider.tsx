import { useCallback, useRef, type ReactNode } from 'react';

import { KeyCaptureContext, type KeyHandler } from '../hooks/useKeyCapture';
import { useCommands, useServices } from '../hooks/useRuntime';

/** Runs shortcuts from the hardware keyboard unless a screen captures keys. */
export function ShortcutProvider({ children }: { children: ReactNode }) {
  const { KeyListener } = useServices();
  const { pressKeys } = useCommands();
  const captureHandlerRef = useRef<KeyHandler | null>(null);

  const captureKeys = useCallback((handler: KeyHandler) => {
    captureHandlerRef.current = handler;
    return () => {
      captureHandlerRef.current = null;
    };
  }, []);

  return (
    <KeyCaptureContext value={captureKeys}>
      {children}
      <KeyListener
        onKeyPress={(combination) =>
          (captureHandlerRef.current ?? pressKeys)(combination)
        }
      />
    </KeyCaptureContext>
  );
}
