import { type KeyEvent, useKeyEventListener } from 'expo-key-event';
import { useSyncExternalStore } from 'react';
import { AppState, Platform, TextInput } from 'react-native';

import type { Unsubscribe } from '../../services/events';
import type { KeyListenerProps } from '../../services/nativeComponents';
import { isForeground } from '../lifecycle/appState';

const FOCUS_POLL_INTERVAL_MS = 250;

// The library reports a key that it has no name for, such as Back or Volume
// Up, by its numeric code.
const IGNORED_KEY_PATTERN =
  /^((Alt|Control|Meta|Shift)(Left|Right)|\w+Lock|\d+)$/;

// React Native has no global focus event, and a hardware keyboard does not
// reliably raise the on-screen keyboard's events.
function subscribeToFocus(onChange: () => void): Unsubscribe {
  const interval = setInterval(onChange, FOCUS_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

function canTakeFocus(): boolean {
  return isForeground() && !TextInput.State.currentlyFocusedInput();
}

/**
 * Reports hardware keys. The library listens through a focused native view, so
 * it stops while a text field has the focus and takes the focus back afterwards.
 */
export function KeyListener({ onKeyPress }: KeyListenerProps) {
  const isListening = useSyncExternalStore(subscribeToFocus, canTakeFocus);

  function handleKeyEvent(event: KeyEvent): void {
    // iOS does not repeat a held key, and flags the press after a cancelled one.
    const isRepeat = Platform.OS === 'android' && event.repeat;
    if (isRepeat || IGNORED_KEY_PATTERN.test(event.key)) {
      return;
    }
    onKeyPress({
      key: event.key.replace(/^(Key|Digit)/, ''),
      ctrl: Boolean(event.ctrlKey),
      alt: Boolean(event.altKey),
      shift: Boolean(event.shiftKey),
      meta: Boolean(event.metaKey),
    });
  }

  useKeyEventListener(handleKeyEvent, {
    listenOnMount: isListening,
    captureModifiers: true,
    preventReload: true,
  });

  return null;
}
