import { expect, test } from '../support/fixtures';

test('acceptance 2: a new directory tile shows its colour and emoji', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp();
  await page.getByRole('button', { name: 'Add to Grid' }).tap();
  await page.getByRole('radio', { name: 'Folder' }).tap();
  await phone.pickDirectory('Documents/Receipts');

  await page.getByRole('radio', { name: 'Red' }).tap();
  await page.getByRole('radio', { name: 'Emoji' }).tap();
  await page.getByRole('radio', { name: '📁' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  const tile = page.getByRole('button', { name: 'Receipts', exact: true });
  await expect(tile.getByText('📁')).toBeVisible();
  await expect(tile.locator('[fill="#F03E3E"]').first()).toBeVisible();
});

test('an app found by search opens from its tile', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp();
  await page.getByRole('button', { name: 'Add to Grid' }).tap();
  await page.getByRole('radio', { name: 'App' }).tap();
  await page.getByRole('searchbox').fill('mai');
  await page.getByRole('button', { name: 'Mail' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  await page.getByRole('button', { name: 'Mail' }).tap();

  await expect
    .poll(async () => (await phone.getState()).launches)
    .toMatchObject([{ target: 'org.example.mail' }]);
});

test('a custom link typed without a scheme opens as a website', async ({
  page,
  launchApp,
}) => {
  const phone = await launchApp({ device: { platform: 'ios' } });
  await page.getByRole('button', { name: 'Add to Grid' }).tap();
  await page.getByRole('radio', { name: 'App' }).tap();
  await page.getByRole('button', { name: /^Custom link/ }).tap();
  await page.getByRole('textbox', { name: 'Link' }).fill('example.org');
  await page.getByRole('textbox', { name: 'Label' }).fill('Wiki');
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  await page.getByRole('button', { name: 'Wiki' }).tap();

  await expect
    .poll(async () => (await phone.getState()).launches)
    .toMatchObject([{ target: 'https://example.org' }]);
});
