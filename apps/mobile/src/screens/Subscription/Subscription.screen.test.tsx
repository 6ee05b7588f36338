import { act, screen, waitFor } from '@testing-library/react-native';
import { createEntitlement } from '@tiledrop/dev/fakes/fakeBillingService';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

const renderSubscription = (device) =>
  renderApp({ route: ['Subscription'], device });

test('says before the trial that its end locks all actions', async () => {
  await renderSubscription();
  await screen.findByText('Start free trial');

  expect(screen.getByText(/all actions lock/)).toBeOnTheScreen();
});

test('leads to the privacy statement and the terms', async () => {
  await renderSubscription();

  await pressButton('Privacy and about');

  expect(screen.getByText('Tiledrop Pro terms')).toBeOnTheScreen();
});

test('reports a cancelled purchase', async () => {
  await renderSubscription({ purchaseOutcome: 'cancelled' });

  await pressButton('Start free trial');

  expect(await screen.findByText(/haven’t been charged/)).toBeOnTheScreen();
});

test('closes when a pending payment completes', async () => {
  const app = await renderSubscription({ purchaseOutcome: 'pending' });
  await pressButton('Start free trial');
  await screen.findByText(/payment is pending/);

  await act(() => app.services.billing.setStatus('trial'));

  await waitFor(() => expect(app.getRouteName()).toBe('Grid'));
});

test('reports that there is nothing to restore', async () => {
  await renderSubscription();

  await pressButton('Restore purchase');

  expect(await screen.findByText(/^No current subscription/)).toBeOnTheScreen();
});

test('loads the offer again after the store was unreachable', async () => {
  const { device } = await renderSubscription({ billingMode: 'failing' });
  await screen.findByText(/^Couldn’t reach/);
  device.setState({ billingMode: 'normal' });

  await pressButton('Try again');

  expect(await screen.findByText('Start free trial')).toBeOnTheScreen();
});

test('offers no second trial after expiry', async () => {
  await renderSubscription({ entitlement: createEntitlement('expired') });

  expect(
    await screen.findByText('Subscribe for $2.99 a month')
  ).toBeOnTheScreen();
});

test('opens the store’s settings for a subscriber', async () => {
  const { device } = await renderSubscription({
    entitlement: createEntitlement('active'),
  });

  await pressButton('Manage subscription');

  expect(device.getState().launches).toEqual([
    { kind: 'settings', target: 'subscriptions' },
  ]);
});
