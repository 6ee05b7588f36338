import { DeviceEventEmitter, Platform } from 'react-native';

import { getSelectedTextModule } from '../../../modules/tiledrop-system/selectedText';
import { onShortenRequested } from './onShortenRequested';

jest.mock('../../../modules/tiledrop-system/selectedText');

const listener = jest.fn();
const takeText = jest.fn();

function selectText(text) {
  takeText.mockReturnValueOnce(text);
  DeviceEventEmitter.emit('onTextSelected');
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  DeviceEventEmitter.removeAllListeners('onTextSelected');
  getSelectedTextModule.mockReturnValue({
    addListener: (name, handler) =>
      DeviceEventEmitter.addListener(name, handler),
    takeText: takeText.mockReturnValue(null),
  });
});

test('delivers the text that launched the app', () => {
  selectText('https://example.org/a');

  onShortenRequested(listener);

  expect(listener.mock.calls).toEqual([['https://example.org/a']]);
});

test('delivers text that is selected while the app runs', () => {
  onShortenRequested(listener);

  selectText('https://example.org/a');

  expect(listener.mock.calls).toEqual([['https://example.org/a']]);
});

test('keeps text for the next listener after one unsubscribes', () => {
  const unsubscribe = onShortenRequested(jest.fn());
  unsubscribe();
  selectText('https://example.org/a');

  onShortenRequested(listener);

  expect(listener).toHaveBeenCalledWith('https://example.org/a');
});

test('does not load the Android module on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  onShortenRequested(listener);

  expect(getSelectedTextModule).not.toHaveBeenCalled();
});
