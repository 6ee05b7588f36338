import { act, render } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { AppState, Platform, TextInput } from 'react-native';

import { KeyListener } from './KeyListener';

// Only the native module is replaced, so the library's key tables are tested.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const keyModule = Object.assign(new expo.EventEmitter(), {
    startListening: () => (keyModule.hasFocus = true),
    stopListening: () => (keyModule.hasFocus = false),
  });
  return { ...expo, requireNativeModule: () => keyModule };
});
jest.useFakeTimers();

const keyModule = requireNativeModule('ExpoKeyEvent');
const keyCodes = Platform.select({
  android: { S: 47, 2: 9, F5: 135, Escape: 111, Control: 113, VolumeUp: 24 },
  ios: { S: 22, 2: 31, F5: 62, Escape: 41, Control: 224, VolumeUp: 128 },
});
const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
const onKeyPress = jest.fn();

function pressKey(name, flags = {}) {
  keyModule.emit('onKeyPress', { key: String(keyCodes[name]), ...flags });
}

async function setFocusedInput(input) {
  getFocusedInput.mockReturnValue(input);
  await act(() => jest.runOnlyPendingTimers());
}

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  getFocusedInput.mockReturnValue(null);
  await render(<KeyListener onKeyPress={onKeyPress} />);
});

test.each(['S', '2', 'F5', 'Escape'])('names the key %s', (key) => {
  pressKey(key);

  expect(onKeyPress.mock.lastCall[0].key).toBe(key);
});

test('reports the held modifiers', () => {
  pressKey('S', { ctrlKey: true, altKey: true, metaKey: true });

  expect(onKeyPress).toHaveBeenCalledWith({
    key: 'S',
    ctrl: true,
    alt: true,
    shift: false,
    meta: true,
  });
});

test('ignores a modifier on its own', () => {
  pressKey('Control', { ctrlKey: true });

  expect(onKeyPress).not.toHaveBeenCalled();
});

test('ignores a key that the library reports by its number', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());

  pressKey('VolumeUp');

  expect(onKeyPress).not.toHaveBeenCalled();
});

test('trusts the repeat flag only on Android', () => {
  pressKey('S', { repeat: true });

  expect(onKeyPress).toHaveBeenCalledTimes(
    Platform.select({ android: 0, ios: 1 })
  );
});

test('leaves the focus to a text field', async () => {
  await setFocusedInput({});

  expect(keyModule.hasFocus).toBe(false);
});

test('takes the focus back when the text field loses it', async () => {
  await setFocusedInput({});
  await setFocusedInput(null);

  expect(keyModule.hasFocus).toBe(true);
});
