import nativeStore from 'expo-secure-store/build/ExpoSecureStore';

import { secretService } from './secretService';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setValueWithKeyAsync: jest.fn(),
}));

test('stores an 8192-bit private key as one value', async () => {
  const privateKey = `${'A'.repeat(64)}\n`.repeat(100);

  await secretService.setSecret('destination.1', privateKey);

  expect(nativeStore.setValueWithKeyAsync.mock.lastCall[0]).toBe(privateKey);
});

test('makes a secret readable while locked, on this device only', async () => {
  await secretService.setSecret('destination.1', 'password');

  expect(nativeStore.setValueWithKeyAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: nativeStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
