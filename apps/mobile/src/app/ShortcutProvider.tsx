import { useCallback, useRef, type ReactNode } from 'react';

import { KeyCaptureContext, type KeyHandler } from '../hooks/useKeyCapture';
import { useCommands, useServices } from '../hooks/useRuntime';

/** Runs shortcuts from the hardware keyboard unless a screen captures keys. */
export function ShortcutProvider({ children }: { children: ReactNode }) {
  const { KeyListener } = useServices();
  const { pressKeys } = useCommands();
  const captureHandler = useRef<KeyHandler | null>(null);

  const captureKeys = useCallback((handler: KeyHandler) => {
    captureHandler.current = handler;
    return () => {
      captureHandler.current = null;
    };
  }, []);

  return (
    <KeyCaptureContext value={captureKeys}>
      {children}
      <KeyListener
        onKeyPress={(combination) =>
          (captureHandler.current ?? pressKeys)(combination)
        }
      />
    </KeyCaptureContext>
  );
}
