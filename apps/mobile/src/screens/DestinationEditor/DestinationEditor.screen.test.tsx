import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEntitlement } from '@tiledrop/dev/fakes/fakeBillingService';
import {
  createConnectedApp,
  TEST_SECRET,
} from '@tiledrop/dev/testing/createConnectedApp';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

import { AppError } from '../../models/failure';
import { readDestinationSecret } from '../../storage/destinationSecrets';

const PRIVATE_KEY =
  '-----BEGIN OPENSSH PRIVATE KEY-----\nAAAA\n-----END OPENSSH PRIVATE KEY-----\n';

const fillField = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function renderSftpEditor(device) {
  const app = await createConnectedApp(device);
  const { getRouteName } = await renderApp({
    app,
    route: ['DestinationEditor', { destinationId: app.sftpDestination.id }],
  });
  return {
    ...app,
    verifyDestination: jest
      .spyOn(app.runtime.api, 'verifyDestination')
      .mockResolvedValue(),
    readSecret: () =>
      readDestinationSecret(app.services.secrets, app.sftpDestination),
    waitUntilClosed: () => waitFor(() => expect(getRouteName()).toBe('Grid')),
  };
}

async function importKey({ files, services }, content) {
  services.pickers.queueFiles([files.addFile({ name: 'id_ed25519', content })]);
  await fireEvent.press(screen.getByRole('radio', { name: 'Private key' }));
  await pressButton('Import a key file');
}

test('says that uploads pass through the server', async () => {
  await renderSftpEditor();

  expect(
    screen.getByText(/pass through the Tiledrop server/)
  ).toBeOnTheScreen();
});

test('splits a pasted address into its fields', async () => {
  await renderSftpEditor();

  await fillField('Host', ' sftp://Backup.example.org:2222/ ');
  await fireEvent(screen.getByLabelText('Host'), 'blur');

  expect(screen.getByLabelText('Host')).toHaveDisplayValue(
    'backup.example.org'
  );
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('2222');
});

test('keeps the saved secret when another field changes', async () => {
  const app = await renderSftpEditor();

  await fillField('Name', 'Office');
  await pressButton('Save');
  await app.waitUntilClosed();

  expect(await app.readSecret()).toEqual({ password: TEST_SECRET });
});

test('saves an imported key with its passphrase', async () => {
  const app = await renderSftpEditor();
  await importKey(app, PRIVATE_KEY.replaceAll('\n', '\r\n'));
  await screen.findByText('Key imported');

  await fillField(/^Passphrase/, 'open sesame');
  await pressButton('Save');
  await app.waitUntilClosed();

  expect(await app.readSecret()).toEqual({
    privateKey: PRIVATE_KEY,
    passphrase: 'open sesame',
  });
});

test('refuses an imported public key', async () => {
  const app = await renderSftpEditor();

  await importKey(app, 'ssh-ed25519 AAAA deploy@laptop');

  expect(await screen.findByText(/This is the public key/)).toBeOnTheScreen();
});

test('saves when the host key cannot be fetched', async () => {
  const app = await renderSftpEditor();
  app.verifyDestination.mockRejectedValue(new AppError('connectionFailed'));

  await fillField('Name', 'Office');
  await pressButton('Save');
  await app.waitUntilClosed();

  expect(app.stores.destinations.getState().destinations).toContainEqual(
    expect.objectContaining({ name: 'Office' })
  );
});

test('shows the message of a refused connection test', async () => {
  const { verifyDestination } = await renderSftpEditor();
  verifyDestination.mockRejectedValue(
    new AppError({
      code: 'serverMessage',
      parameters: { message: 'Wrong password.' },
    })
  );

  await pressButton('Test connection');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
});

test('withdraws a test result when a field changes', async () => {
  await renderSftpEditor();
  await pressButton('Test connection');
  await screen.findByText(/^Connected/);

  await fillField('User', 'backup');

  expect(screen.queryByText(/^Connected/)).not.toBeOnTheScreen();
});

test('reports that a test needs a connection', async () => {
  const { device } = await renderSftpEditor();
  await act(() => device.setState({ isOnline: false }));

  await pressButton('Test connection');

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

test('asks before discarding an edit', async () => {
  await renderSftpEditor();
  await fillField('User', 'backup');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('deletes the secret while locked', async () => {
  const app = await renderSftpEditor({
    entitlement: createEntitlement('expired'),
  });

  await pressButton('Delete destination');
  await pressButton('Delete destination');
  await app.waitUntilClosed();

  expect(await app.readSecret()).toBeNull();
});
