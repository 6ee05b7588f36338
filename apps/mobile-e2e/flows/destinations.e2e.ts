import { randomBytes } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/getButton';
import { createLocalDestinations } from '../support/localDestinations';
import { openSettings } from '../support/openSettings';
import { createFile } from '../support/testFiles';

const PREVIOUS_FINGERPRINT = `SHA256:${'A'.repeat(43)}`;
const content = randomBytes(64 * 1024);
const file = createFile('report #1.pdf', content);

const tapButton = (page, name) => getButton(page, name).tap();

async function fillFields(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
}

async function uploadFile(page, phone, tileLabel) {
  await phone.chooseFiles(page.getByRole('button', { name: 'Files' }), [file]);
  await expect(page.getByTestId('input-bar')).toBeVisible();
  await tapButton(page, tileLabel);
}

/** Returns from Destinations to the Grid, and adds a tile with its defaults. */
async function addUploadTile(page, actionName) {
  await expect(
    page.getByRole('heading', { name: 'Destinations' })
  ).toBeVisible();
  for (const name of ['Back', 'Back', 'Add to Grid', actionName, 'Save']) {
    await tapButton(page, name);
  }
}

const createSftpSeed = (destination) => ({
  entitlement: 'trial',
  destinations: [destination],
  grids: [{ tiles: [{ steps: ['sftpUpload'] }] }],
});

test('uploads to a bucket that was created in the form', async ({
  page,
  launchApp,
  request,
}) => {
  const { s3, readUpload } = await createLocalDestinations();
  const phone = await launchApp({ entitlement: 'trial' });
  await openSettings(page, 'Destinations', 'New destination');
  await fillFields(page, {
    Name: 'Team bucket ',
    Bucket: `s3://${s3.bucket}/`,
    Endpoint: ` ${s3.endpoint}/ `,
    Region: s3.region.toUpperCase(),
    'Access key': `${s3.accessKeyId} `,
    'Secret key': ` ${s3.secret.secretAccessKey}`,
    'Path prefix': `/${s3.pathPrefix}/`,
    'Public URL base': `${s3.urlBase}/`,
  });
  await tapButton(page, 'Test connection');
  await expect(page.getByText(/^Connected/)).toBeVisible();
  await tapButton(page, 'Save');
  await addUploadTile(page, /^Cloud storage/);

  await uploadFile(page, phone, 'Team bucket');

  const url = `${s3.urlBase}/${s3.pathPrefix}/report%20%231.pdf`;
  await expect.poll(phone.readClipboard).toBe(url);
  expect(await readUpload('s3', file.name)).toEqual(content);
  expect(await (await request.get(url)).body()).toEqual(content);
});

test('uploads to an SFTP server that was created in the form', async ({
  page,
  launchApp,
}) => {
  const { sftp, readUpload } = await createLocalDestinations();
  const phone = await launchApp({ entitlement: 'trial' });
  await openSettings(page, 'Destinations', 'New destination');
  await page.getByRole('radio', { name: 'SFTP' }).tap();
  await fillFields(page, {
    Name: 'Home server',
    Host: ` sftp://${sftp.user}@${sftp.host}:${sftp.port}/ `,
    Password: sftp.secret.password,
    'Remote path': `~/${sftp.pathPrefix}/`,
    'URL base': `${sftp.urlBase}/`,
  });
  await tapButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(
    sftp.hostKey.fingerprint
  );
  await tapButton(page, 'Trust this server');
  await addUploadTile(page, /^SFTP/);

  await uploadFile(page, phone, 'Home server');

  await expect
    .poll(phone.readClipboard)
    .toBe(`${sftp.urlBase}/report%20%231.pdf`);
  expect(await readUpload('sftp', file.name)).toEqual(content);
});

test('leaves no file behind after testing an SFTP connection', async ({
  page,
  launchApp,
}) => {
  const { sftp, listUploads } = await createLocalDestinations();
  await launchApp(createSftpSeed({ ...sftp, hostKey: null }));

  await openSettings(
    page,
    'Destinations',
    sftp.name,
    'Test connection',
    'Trust this server'
  );

  await expect(page.getByText(/^Connected/)).toBeVisible();
  expect(await listUploads('sftp')).toEqual([]);
});

test('reports a wrong password on Save once the server is trusted', async ({
  page,
  launchApp,
}) => {
  const { sftp } = await createLocalDestinations();
  await launchApp(
    createSftpSeed({
      ...sftp,
      hostKey: null,
      secret: { password: 'incorrect' },
    })
  );
  await openSettings(page, 'Destinations', sftp.name);

  await tapButton(page, 'Save');
  await tapButton(page, 'Trust this server');

  await expect(page.getByRole('alert')).toContainText(/user name or password/);
});

test('retries a failed upload once its password is corrected', async ({
  page,
  launchApp,
}) => {
  const { sftp, readUpload } = await createLocalDestinations();
  const phone = await launchApp(
    createSftpSeed({ ...sftp, secret: { password: 'incorrect' } })
  );
  await tapButton(page, 'Tasks');
  await phone.submitItems(sftp.name, [file]);
  await tapButton(page, 'Edit destination');
  await tapButton(page, /Replace$/);
  await fillFields(page, { Password: sftp.secret.password });

  await tapButton(page, 'Save');

  await expect(page.getByTestId('task')).toContainText('Done');
  expect(await readUpload('sftp', file.name)).toEqual(content);
});

test('fails once with a wrong password', async ({ page, launchApp }) => {
  const { sftp } = await createLocalDestinations();
  const phone = await launchApp(
    createSftpSeed({ ...sftp, secret: { password: 'incorrect' } })
  );
  const statuses = [];
  page.on('response', (response) => {
    if (response.url().includes('/v1/uploads/'))
      statuses.push(response.status());
  });

  await uploadFile(page, phone, sftp.name);
  await tapButton(page, /^Tasks/);

  await expect(page.getByTestId('task')).toContainText(/user name or password/);
  await phone.waitUntilIdle();
  expect(statuses).toEqual([422]);
});

test('uploads after a changed host key only once it is trusted', async ({
  page,
  launchApp,
}) => {
  const { sftp, listUploads, readUpload } = await createLocalDestinations();
  const phone = await launchApp(
    createSftpSeed({
      ...sftp,
      hostKey: { ...sftp.hostKey, fingerprint: PREVIOUS_FINGERPRINT },
    })
  );
  await uploadFile(page, phone, sftp.name);
  await tapButton(page, /^Tasks/);
  await tapButton(page, 'Check host key');
  const sheet = page.getByRole('dialog', { name: 'The host key has changed' });
  await expect(sheet).toContainText(PREVIOUS_FINGERPRINT);
  await expect(sheet).toContainText(sftp.hostKey.fingerprint);
  expect(await listUploads('sftp')).toEqual([]);

  await tapButton(page, 'Trust the new key');

  await expect(page.getByTestId('task')).toContainText('Done');
  expect(await readUpload('sftp', file.name)).toEqual(content);
});

test('offers another destination to a tile whose own is deleted', async ({
  page,
  launchApp,
}) => {
  const { sftp } = await createLocalDestinations();
  await launchApp({
    ...createSftpSeed(sftp),
    destinations: [sftp, { ...sftp, name: 'Office server' }],
  });
  await openSettings(page, 'Destinations', sftp.name, 'Delete destination');
  await expect(page.getByRole('dialog')).toContainText(
    'This tile will need another destination'
  );
  await tapButton(page, 'Delete destination');
  await expect(
    page.getByRole('heading', { name: 'Destinations' })
  ).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await tapButton(page, 'Home server, No destination');

  await expect(page.getByText(/destination was deleted/)).toBeVisible();
  await expect(
    page.getByRole('radio', { name: 'Office server' })
  ).toBeVisible();
});
