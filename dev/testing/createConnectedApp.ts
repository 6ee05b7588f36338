import type { DeviceState } from '../fakes/deviceState';
import { createEntitlement } from '../fakes/fakeBillingService';
import { createTestApp } from './createTestApp';
import { startApiServer } from './startApiServer';
import { createTestDestinationValues } from './testDestination';

export { createTestDestinationValues, TEST_SECRET } from './testDestination';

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
