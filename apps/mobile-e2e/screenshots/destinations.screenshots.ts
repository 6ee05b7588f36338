import { expect, test } from '../support/fixtures';
import { createLocalDestinations } from '../support/localDestinations';
import { openSettings } from '../support/openSettings';

test('new destination', async ({ page, launchApp, captureScreen }) => {
  const phone = await launchApp();
  await openSettings(page, 'Destinations');
  await captureScreen('destinations-empty-locked');
  await phone.setEntitlement('trial');
  await captureScreen('destinations-empty');
  await page.getByRole('button', { name: 'New destination' }).tap();
  await captureScreen('destination-editor-new-cloud');
  await page.getByRole('radio', { name: 'SFTP' }).tap();
  await captureScreen('destination-editor-new-sftp');
  await page.getByRole('radio', { name: 'Private key' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await captureScreen('destination-editor-invalid');
});

test('saved destinations', async ({ page, launchApp, captureScreen }) => {
  const { s3, sftp } = await createLocalDestinations();
  const phone = await launchApp({
    entitlement: 'trial',
    destinations: [
      { ...sftp, hostKey: null },
      { ...s3, secret: { secretAccessKey: 'incorrect' } },
      {
        ...s3,
        name: 'Архив фотографий 写真のアーカイブ Zürich 2026 📷',
        secret: undefined,
      },
      {
        ...sftp,
        name: 'Office server',
        hostKey: {
          ...sftp.hostKey,
          fingerprint: 'SHA256:q3Zk0vYb7TLm1xGdR8uWc5NfHs2JpEa9oKi4BtXyV6M',
        },
      },
    ],
    grids: [
      {
        name: 'Work',
        tiles: [{ steps: [{ type: 'sftpUpload', destination: sftp.name }] }],
      },
    ],
  });
  const tapButton = (name) => page.getByRole('button', { name }).tap();
  await openSettings(page, 'Destinations');
  await captureScreen('destinations');

  await tapButton('Team bucket');
  await tapButton('Test connection');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('destination-editor-failed');
  await tapButton('Back');

  await tapButton('Архив фотографий');
  await captureScreen('destination-editor-imported');
  await tapButton('Back');

  await tapButton('Office server');
  await tapButton('Test connection');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('destination-editor-host-key-changed');
  await tapButton('Cancel');
  await tapButton('Back');

  await tapButton('Home server');
  await tapButton('Test connection');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('destination-editor-host-key');
  await tapButton('Trust this server');
  await expect(page.getByText(/^Connected/)).toBeVisible();
  await captureScreen('destination-editor-connected');

  await phone.setEntitlement('expired');
  await captureScreen('destination-editor-locked');
  await tapButton('Delete destination');
  await captureScreen('destination-editor-delete');
  await tapButton('Delete destination');
  await expect(
    page.getByRole('heading', { name: 'Destinations' })
  ).toBeVisible();
  await captureScreen('destinations-locked');
});
