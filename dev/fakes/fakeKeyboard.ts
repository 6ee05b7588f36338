import { createEmitter } from '@tiledrop/mobile/src/services/createEmitter';
import type { KeyCombination } from '@tiledrop/mobile/src/models/keyCombination';
import type { KeyListenerProps } from '@tiledrop/mobile/src/services/nativeComponents';
import { useEffect } from 'react';

const NO_MODIFIERS = { ctrl: false, alt: false, shift: false, meta: false };

export function createFakeKeyboard() {
  const keyPresses = createEmitter<KeyCombination>();

  function KeyListener({ onKeyPress }: KeyListenerProps) {
    useEffect(() => keyPresses.subscribe(onKeyPress), [onKeyPress]);
    return null;
  }

  function pressKey(combination: Partial<KeyCombination> & { key: string }) {
    keyPresses.emit({ ...NO_MODIFIERS, ...combination });
  }

  return { KeyListener, pressKey };
}
