import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { ButtonAction } from '../button/Button';
import { useRequiredContext } from '../provider/useRequiredContext';
import { useStack, type PushValue } from '../provider/useStack';
import type { Tone } from '../theme/colors';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

export interface ToastOptions {
  message: string;
  /** Adds a second line, such as the link that was copied. */
  detail?: string;
  tone?: Tone;
  action?: ButtonAction;
}

interface ToastControls {
  showToast: (options: ToastOptions) => void;
  runToastAction: () => void;
  pushOffset: PushValue<DerivedValue<number>>;
}

interface ToastState {
  toast: ToastOptions | null;
  bottomOffset: DerivedValue<number> | undefined;
}

export const ToastControlsContext = createContext<ToastControls | null>(null);
export const ToastStateContext = createContext<ToastState | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [bottomOffset, pushOffset] = useStack<DerivedValue<number>>();
  // Tracks the toast between renders, so a double tap runs its action once.
  const currentToast = useRef<ToastOptions | null>(null);

  const replaceToast = useCallback((nextToast: ToastOptions | null) => {
    const previousToast = currentToast.current;
    currentToast.current = nextToast;
    setToast(nextToast);
    return previousToast;
  }, []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      [toast.message, toast.detail].filter(Boolean).join('. ')
    );
    const timer = setTimeout(
      () => replaceToast(null),
      toast.action || toast.tone === 'error'
        ? LONG_DURATION_MS
        : SHORT_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [toast, replaceToast]);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (options) => void replaceToast({ ...options }),
      runToastAction: () => replaceToast(null)?.action?.onPress(),
      pushOffset,
    }),
    [replaceToast, pushOffset]
  );
  const state = useMemo(() => ({ toast, bottomOffset }), [toast, bottomOffset]);

  return (
    <ToastControlsContext value={controls}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastControlsContext>
  );
}

/** Returns a stable function that shows a toast in place of the current one. */
export function useShowToast() {
  return useRequiredContext(ToastControlsContext).showToast;
}

/** Keeps toasts `offset` above the bottom edge. The newest caller applies. */
export function useToastOffset(offset: number): void {
  const { pushOffset } = useRequiredContext(ToastControlsContext);
  const sharedOffset = useDerivedValue(() => offset);
  useEffect(() => pushOffset(sharedOffset), [pushOffset, sharedOffset]);
}
