import { Platform } from 'react-native';

import { createBillingService } from './billingService';

// Only the native module is replaced, so expo-iap's own validation runs.
const mockNativeStore = {
  addListener: jest.fn(),
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailableItems: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  syncIOS: async () => true,
};

jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  get default() {
    return mockNativeStore;
  },
  getNativeModule: () => mockNativeStore,
  NATIVE_ERROR_CODES: {},
}));
jest.mock('../secretService', () => ({
  secretService: { getSecret: async () => 'none', setSecret: jest.fn() },
}));

const purchase = {
  id: '2',
  transactionId: '2',
  productId: 'tiledrop_pro',
  purchaseState: 'purchased',
  purchaseToken: 'token',
  quantity: 1,
  isAutoRenewing: true,
  transactionDate: Date.now(),
  ...Platform.select({
    android: { store: 'google', isAcknowledgedAndroid: false },
    ios: { store: 'apple', expirationDateIOS: Date.parse('2100-01-01') },
  }),
};

let billing;

beforeEach(() => {
  jest.resetAllMocks();
  mockNativeStore.getAvailableItems.mockResolvedValue([purchase]);
  mockNativeStore.fetchProducts.mockResolvedValue([
    {
      id: 'tiledrop_pro',
      type: 'subs',
      platform: Platform.OS,
      subscriptionOffers: [
        {
          offerTokenAndroid: 'base',
          pricingPhasesAndroid: {
            pricingPhaseList: [{ billingPeriod: 'P1M' }],
          },
        },
      ],
    },
  ]);
  billing = createBillingService();
});

function emitPurchaseUpdate() {
  const [, listener] = mockNativeStore.addListener.mock.lastCall;
  return new Promise((resolve) => {
    billing.onChange(resolve);
    // expo-iap drops an update whose ID it has seen.
    listener({ ...purchase, id: expect.getState().currentTestName });
  });
}

test('connects once for concurrent calls', async () => {
  await Promise.all([billing.getEntitlement(), billing.getEntitlement()]);

  expect(mockNativeStore.initConnection).toHaveBeenCalledTimes(1);
});

test('rejects with storeUnavailable when the connection fails', async () => {
  mockNativeStore.initConnection.mockRejectedValue(new Error('unavailable'));

  await expect(billing.getEntitlement()).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
});

test('reconnects after a failure', async () => {
  mockNativeStore.initConnection.mockRejectedValueOnce(
    new Error('unavailable')
  );
  await billing.getEntitlement().catch(() => null);

  expect(await billing.getEntitlement()).toMatchObject({ status: 'active' });
});

test.each(['purchased', 'pending'])(
  'reports a purchase in state %s',
  async (purchaseState) => {
    const result = { ...purchase, purchaseState };
    mockNativeStore.requestPurchase.mockResolvedValue(
      Platform.select({ android: [result], ios: result })
    );

    expect(await billing.startPurchase()).toBe(purchaseState);
  }
);

function rejectPurchase(code) {
  mockNativeStore.requestPurchase.mockRejectedValue(
    new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`)
  );
}

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'purchased'],
])('reports the error %s as %s', async (code, expectedOutcome) => {
  rejectPurchase(code);

  expect(await billing.startPurchase()).toBe(expectedOutcome);
});

test('rejects a purchase that fails on the network', async () => {
  rejectPurchase('network-error');

  await expect(billing.startPurchase()).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
});

test('restores an existing subscription', async () => {
  expect(await billing.restore()).toMatchObject({ status: 'active' });
});

test('publishes the entitlement after a purchase update', async () => {
  expect(await emitPurchaseUpdate()).toMatchObject({ status: 'active' });
});

test('confirms an updated purchase to the store', async () => {
  await emitPurchaseUpdate();

  expect(
    Platform.select({
      android: mockNativeStore.acknowledgePurchaseAndroid,
      ios: mockNativeStore.finishTransaction,
    })
  ).toHaveBeenCalledTimes(1);
});
