import { expect, test } from '../support/fixtures';
import type { LaunchOptions } from '../support/launchApp';
import { createLocalDestinations } from '../support/localDestinations';
import { createFile, createPhoto } from '../support/testFiles';

const SHORTEN_GRID: LaunchOptions = {
  grids: [{ tiles: [{ steps: ['shortenUrl'] }] }],
};
const LONG_URL = 'https://example.org/a';

test('a task with a revoked grant finishes once the directory is chosen again', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({
    grids: [{ tiles: [{ directory: 'Receipts' }] }],
  });
  await phone.revokeGrant((await phone.addDirectory('Receipts')).uri);
  await page.getByRole('button', { name: 'Tasks' }).tap();
  await phone.submitItems('Receipts', [createFile('INV-204.pdf', 'Total: 12')]);
  const task = page.getByTestId('task');
  await expect(task).toContainText(
    'Folder access lost — choose the folder again'
  );

  await task.getByRole('button', { name: 'Choose folder' }).tap();
  await phone.pickDirectory('Receipts');

  await expect(task).toContainText('Done');
  expect(String(await phone.readFile('Receipts/INV-204.pdf'))).toBe(
    'Total: 12'
  );
});

test('a running upload can be cancelled', async ({ page, launchApp }) => {
  const phone = await launchApp({
    device: { uploadSpeed: 'stalled' },
    grids: [{ tiles: [{ steps: ['imageHost'] }] }],
  });
  await page.getByRole('button', { name: 'Tasks' }).tap();
  await phone.submitItems('Image link', [await createPhoto('beach.jpg')]);
  const task = page.getByTestId('task');
  await expect(task.getByRole('progressbar')).toBeVisible();

  await task.getByRole('button', { name: 'Cancel Image link' }).tap();

  await expect(task).toContainText('Cancelled');
});

test('a task fails with the server’s message after three 5xx', async ({
  page,
  launchApp,
  stubServer,
}) => {
  const message = 'The server is being updated.';
  await stubServer.setFault({
    mode: 'refuse',
    status: 500,
    code: 'internal_error',
    message,
  });
  const phone = await launchApp({ ...SHORTEN_GRID, apiUrl: stubServer.url });
  await page.getByRole('button', { name: 'Tasks' }).tap();
  await phone.submitItems('Shorten link', [LONG_URL]);
  const task = page.getByTestId('task');
  await expect(task).toContainText(message);
  expect(await stubServer.getCounts()).toMatchObject({ requestCount: 3 });
});

test('Retry finishes a failed task', async ({
  page,
  launchApp,
  stubServer,
}) => {
  await stubServer.setFault({
    mode: 'refuse',
    status: 422,
    code: 'invalid_url',
    message: 'Refused.',
    count: 1,
  });
  const phone = await launchApp({ ...SHORTEN_GRID, apiUrl: stubServer.url });
  await page.getByRole('button', { name: 'Tasks' }).tap();
  await phone.submitItems('Shorten link', [LONG_URL]);
  const task = page.getByTestId('task');

  await task.getByRole('button', { name: 'Retry Shorten link' }).tap();

  await expect(task).toContainText('tiledrop.example/Stub1234');
});

test('a 4xx fails the task after one request', async ({
  page,
  launchApp,
  stubServer,
}) => {
  const message = 'This link can’t be shortened.';
  await stubServer.setFault({
    mode: 'refuse',
    status: 422,
    code: 'invalid_url',
    message,
  });
  const phone = await launchApp({ ...SHORTEN_GRID, apiUrl: stubServer.url });
  await page.getByRole('button', { name: 'Tasks' }).tap();

  await phone.submitItems('Shorten link', [LONG_URL]);

  await expect(page.getByTestId('task')).toContainText(message);
  expect(await stubServer.getCounts()).toMatchObject({ requestCount: 1 });
});

test('a dropped connection is retried without a tap', async ({
  page,
  launchApp,
  stubServer,
}) => {
  await stubServer.setFault({ mode: 'drop', count: 2 });
  const phone = await launchApp({ ...SHORTEN_GRID, apiUrl: stubServer.url });
  await page.getByRole('button', { name: 'Tasks' }).tap();

  await phone.submitItems('Shorten link', [LONG_URL]);

  await expect(page.getByTestId('task')).toContainText(
    'tiledrop.example/Stub1234'
  );
  expect(await stubServer.getCounts()).toMatchObject({ requestCount: 3 });
});

test('an upload to an unknown SFTP host finishes once its key is trusted', async ({
  page,
  launchApp,
}) => {
  const { sftp, listUploads } = await createLocalDestinations();
  const phone = await launchApp({
    entitlement: 'active',
    destinations: [{ ...sftp, hostKey: null }],
    grids: [{ tiles: [{ steps: ['sftpUpload'] }] }],
  });
  await page.getByRole('button', { name: 'Tasks' }).tap();
  await phone.submitItems('Home server', [createFile('notes.txt')]);

  await page.getByRole('button', { name: 'Check host key' }).tap();
  await page.getByRole('button', { name: 'Trust this server' }).tap();

  await expect(page.getByTestId('task')).toContainText('Done');
  expect(await listUploads('sftp')).toEqual(['notes.txt']);
});
