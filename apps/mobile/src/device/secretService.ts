import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecretService } from '../services/secretService';

// A background retry reads secrets while the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretService: SecretService = {
  getSecret: (key) => getItemAsync(key, options),
  setSecret: (key, value) => setItemAsync(key, value, options),
  deleteSecret: (key) => deleteItemAsync(key, options),
};
