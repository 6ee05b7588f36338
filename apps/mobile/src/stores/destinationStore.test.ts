import {
  createConnectedApp,
  createTestDestinationValues,
  TEST_SECRET,
} from '@tiledrop/dev/testing/createConnectedApp';

import { createDestinationFormValues } from '../models/destinationForm';

test('keeps the saved secret when its field is left blank', async () => {
  const { device, stores, sftpDestination } = await createConnectedApp();
  const values = {
    ...createDestinationFormValues(sftpDestination),
    name: 'Renamed',
  };

  await stores.destinations
    .getState()
    .saveDestination(sftpDestination.id, values);

  expect(device.getState().secrets[sftpDestination.secretRef]).toContain(
    TEST_SECRET
  );
});

test('deletes the secret with its destination', async () => {
  const { device, stores, cloudDestination, sftpDestination } =
    await createConnectedApp();

  await stores.destinations.getState().deleteDestination(sftpDestination.id);

  expect(Object.keys(device.getState().secrets)).toEqual([
    cloudDestination.secretRef,
  ]);
});

test('saves no destination when the keychain fails', async () => {
  const { device, runtime, stores } = await createConnectedApp();
  device.setState({ failingOperationName: 'secrets.setSecret' });

  await expect(
    stores.destinations
      .getState()
      .saveDestination(null, createTestDestinationValues('sftp'))
  ).rejects.toThrow('secrets.setSecret');

  expect(await runtime.database.destinations.listDestinations()).toHaveLength(
    2
  );
});

test('tests a connection with a probe', async () => {
  const { server, stores } = await createConnectedApp();

  await stores.destinations
    .getState()
    .testConnection(null, createTestDestinationValues('cloud'));

  expect(server.requests.map(({ url }) => url)).toEqual([
    '/v1/uploads/s3?probe=true',
  ]);
});
