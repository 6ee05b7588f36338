import NetInfo from '@react-native-community/netinfo';

import { createNetworkService } from './networkService';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

test('turns off polling of a third-party host', () => {
  createNetworkService();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('reads %j as isOnline %s', async (state, expected) => {
  NetInfo.fetch.mockResolvedValue(state);

  expect(await createNetworkService().isOnline()).toBe(expected);
});

test('ignores a switch from one connection to another', () => {
  const listener = jest.fn();
  createNetworkService().onOnlineChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ type: 'wifi', isConnected: true });
  emitState({ type: 'cellular', isConnected: true });
  emitState({ type: 'none', isConnected: false });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
