import type { SecretService } from '@tiledrop/mobile/src/services/secretService';

import type { FakeContext } from './fakeContext';

export function createFakeSecretService({
  device,
  process,
}: FakeContext): SecretService {
  async function beginAccess(operationName: keyof SecretService, key: string) {
    await process.beginOperation(`secrets.${operationName}`);
    if (!/^[\w.-]+$/.test(key))
      throw new Error(`Invalid keychain key ${JSON.stringify(key)}`);
  }

  return {
    async getSecret(key) {
      await beginAccess('getSecret', key);
      return device.getState().secrets[key] ?? null;
    },
    async setSecret(key, value) {
      await beginAccess('setSecret', key);
      device.setState(({ secrets }) => ({
        secrets: { ...secrets, [key]: value },
      }));
    },
    async deleteSecret(key) {
      await beginAccess('deleteSecret', key);
      const entries = Object.entries(device.getState().secrets);
      device.setState({
        secrets: Object.fromEntries(entries.filter(([name]) => name !== key)),
      });
    },
  };
}
