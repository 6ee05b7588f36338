import type { KeyCombination } from '@tiledrop/mobile/src/models/keyCombination';
import type { Subscribe } from '@tiledrop/mobile/src/services/events';

const MODIFIER_KEYS = ['Control', 'Alt', 'AltGraph', 'Shift', 'Meta'];

/** Reports key presses outside text fields, as the phone does. */
export const onBrowserKeyPress: Subscribe<KeyCombination> = (listener) => {
  function handleKeyDown(event: KeyboardEvent) {
    const isTyping =
      event.target instanceof Element &&
      event.target.matches('textarea, input:not([type=checkbox])');
    if (isTyping || event.repeat || MODIFIER_KEYS.includes(event.key)) return;
    // Ctrl and a digit would switch the browser's tab.
    if (event.ctrlKey && event.code.startsWith('Digit')) event.preventDefault();
    listener({
      // `code` stays the same when Alt or Shift changes the character.
      key: /^(?:Key|Digit)(.)$/.exec(event.code)?.[1] ?? event.code,
      ctrl: event.ctrlKey,
      alt: event.altKey,
      shift: event.shiftKey,
      meta: event.metaKey,
    });
  }

  window.addEventListener('keydown', handleKeyDown, true);
  return () => window.removeEventListener('keydown', handleKeyDown, true);
};
