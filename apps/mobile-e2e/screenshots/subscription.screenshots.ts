import { expect, test } from '../support/fixtures';
import { openSettings } from '../support/openSettings';

test('subscription offer', async ({ page, launchApp, captureScreen }) => {
  const phone = await launchApp({ device: { billingMode: 'failing' } });
  const trialButton = page.getByRole('button', { name: 'Start free trial' });
  await openSettings(page, 'Subscribe…');
  await expect(page.getByText(/^Couldn’t reach/)).toBeVisible();
  await captureScreen('subscription-unreachable');

  await phone.setState({ billingMode: 'normal', purchaseOutcome: 'cancelled' });
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(trialButton).toBeVisible();
  await captureScreen('subscription-offer');

  await page.getByRole('button', { name: 'Restore purchase' }).tap();
  await captureScreen('subscription-nothing-to-restore');
  await trialButton.tap();
  await captureScreen('subscription-cancelled');

  await phone.setState({ purchaseOutcome: 'pending' });
  await trialButton.tap();
  await captureScreen('subscription-pending');
});

test('subscription during a purchase', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  await launchApp();
  await page.evaluate(() => {
    const { billing } = window.tiledrop.runtime.services;
    billing.startPurchase = () => new Promise(() => undefined);
  });
  await openSettings(page, 'Subscribe…', 'Start free trial');
  await captureScreen('subscription-purchasing');
});

test('subscription statuses', async ({ page, launchApp, captureScreen }) => {
  const phone = await launchApp({ entitlement: 'trial' });
  await openSettings(page, 'Tiledrop Pro');
  for (const status of ['trial', 'active', 'expired']) {
    await phone.setEntitlement(status);
    await captureScreen(`subscription-${status}`);
  }
});
