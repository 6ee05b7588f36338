import { createEntitlement } from '@tiledrop/dev/fakes/fakeBillingService';
import { createTestApp, waitUntil } from '@tiledrop/dev/testing/createTestApp';

const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

test.each([
  [
    { purchaseOutcome: 'purchased' },
    { purchaseState: 'purchased', status: 'trial' },
  ],
  [
    { purchaseOutcome: 'pending' },
    { purchaseState: 'pending', status: 'none' },
  ],
  [
    { purchaseOutcome: 'cancelled' },
    { purchaseState: 'cancelled', status: 'none' },
  ],
  [{ billingMode: 'failing' }, { purchaseState: 'failed', status: 'none' }],
])('ends a purchase with %j as %j', async (state, expectedState) => {
  const { stores } = await createTestApp(state);

  await stores.entitlement.getState().startPurchase();

  expect(stores.entitlement.getState()).toMatchObject(expectedState);
});

test('reports that there is nothing to restore', async () => {
  const { stores } = await createTestApp();

  await stores.entitlement.getState().restorePurchase();

  expect(stores.entitlement.getState().purchaseState).toBe('nothingToRestore');
});

test('treats a purchase that the store no longer lists as expired', async () => {
  const { services, stores } = await createTestApp();
  services.billing.setStatus('active');

  services.billing.setStatus('none');

  expect(stores.entitlement.getState().status).toBe('expired');
});

test.each([
  [6.9, 'trial'],
  [7.1, 'none'],
])(
  'after %d days without the store, a trial counts as %s',
  async (dayCount, expectedStatus) => {
    const app = await createTestApp();
    await app.stores.entitlement.getState().startPurchase();
    const later = Date.now() + dayCount * DAY_MS;
    jest.spyOn(Date, 'now').mockReturnValue(Math.round(later));

    const { stores } = await app.restart({ billingMode: 'failing' });

    expect(stores.entitlement.getState().status).toBe(expectedStatus);
  }
);

test('asks the store again when the connection returns', async () => {
  const { device, stores } = await createTestApp({
    isOnline: false,
    entitlement: createEntitlement('active'),
  });

  device.setState({ isOnline: true });

  await waitUntil(() => stores.entitlement.getState().isStoreReachable);
  expect(stores.entitlement.getState().status).toBe('active');
});
