import { expect, test } from '../support/fixtures';
import { createLocalDestinations } from '../support/localDestinations';
import { openSettings } from '../support/openSettings';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createSeed(entitlement) {
  const { sftp } = await createLocalDestinations();
  return {
    entitlement,
    destinations: [sftp],
    grids: [
      {
        tiles: [{ steps: ['sftpUpload'] }, { directory: 'Documents/Receipts' }],
      },
    ],
  };
}

const getLockedTile = (page) =>
  page.getByRole('button', { name: 'Home server, Locked' });
const getUnlockedTile = (page) =>
  page.getByRole('button', { name: 'Home server', exact: true });

test('acceptance 11: an expired entitlement locks an SFTP tile, and folders still open', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp(await createSeed('expired'));
  await expect(getLockedTile(page).getByTestId('tile-lock')).toBeVisible();

  await getLockedTile(page).tap();
  await expect(
    page.getByRole('heading', { name: 'Tiledrop Pro' })
  ).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Receipts', exact: true }).tap();
  await expect
    .poll(async () => (await phone.getState()).launches)
    .toMatchObject([{ kind: 'directory' }]);
});

test('returns to the unlocked tile after a trial starts', async ({
  page,
  launchApp,
}) => {
  await launchApp(await createSeed('none'));
  await getLockedTile(page).tap();
  await expect(
    page.getByText('14 days free, then $2.99 a month')
  ).toBeVisible();

  await page.getByRole('button', { name: 'Start free trial' }).tap();

  await expect(getUnlockedTile(page)).toBeVisible();
  await openSettings(page);
  await expect(page.getByText('Free trial · 14 days left')).toBeVisible();
});

test('restores a subscription that the store did not announce', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp(await createSeed('none'));
  await getLockedTile(page).tap();
  await expect(
    page.getByRole('button', { name: 'Start free trial' })
  ).toBeVisible();
  await phone.setState({ billingMode: 'failing' });
  await phone.setEntitlement('active');
  await phone.setState({ billingMode: 'normal' });

  await page.getByRole('button', { name: 'Restore purchase' }).tap();

  await expect(getUnlockedTile(page)).toBeVisible();
});

test('keeps a cached subscription for 7 days without the store', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp(await createSeed('active'));
  await expect(getUnlockedTile(page)).toBeVisible();
  await phone.setState({ billingMode: 'failing' });

  await page.clock.setSystemTime(Date.now() + 6.9 * DAY_MS);
  await phone.restartApp();
  await expect(getUnlockedTile(page)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 7.1 * DAY_MS);
  await phone.restartApp();
  await getLockedTile(page).tap();
  await expect(
    page.getByText('Go online to confirm your subscription')
  ).toBeVisible();
});
