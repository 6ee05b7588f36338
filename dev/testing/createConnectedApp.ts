import type { DestinationType } from '@tiledrop/mobile/src/models/destination';
import { createDestinationFormValues } from '@tiledrop/mobile/src/models/destinationForm';

import type { DeviceState } from '../fakes/deviceState';
import { createEntitlement } from '../fakes/fakeBillingService';
import { createTestApp } from './createTestApp';
import { startApiServer } from './startApiServer';

export const TEST_SECRET = 'correct-horse-battery-staple';

export function createTestDestinationValues(type: DestinationType) {
  return {
    ...createDestinationFormValues(type),
    name: 'Home server',
    urlBase: 'https://files.example',
    host: 'files.example.org',
    user: 'deploy',
    password: TEST_SECRET,
    region: 'eu-west-2',
    bucket: 'photos',
    accessKeyId: 'test-access-key',
    secretAccessKey: TEST_SECRET,
  };
}

/** Starts an API server, and a subscriber's app with both destination types. */
export async function createConnectedApp(state?: Partial<DeviceState>) {
  const server = await startApiServer();
  const app = await createTestApp({
    apiUrl: server.apiUrl,
    entitlement: createEntitlement('active'),
    ...state,
  });
  const { saveDestination } = app.stores.destinations.getState();
  return {
    ...app,
    server,
    cloudDestination: await saveDestination(
      null,
      createTestDestinationValues('cloud')
    ),
    sftpDestination: await saveDestination(
      null,
      createTestDestinationValues('sftp')
    ),
  };
}
