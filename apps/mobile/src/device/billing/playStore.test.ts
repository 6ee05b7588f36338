import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
} from 'expo-iap';

import { playStore } from './playStore';

const mockSecrets = new Map();

jest.mock('expo-iap', () => ({
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
}));
jest.mock('../secretService', () => ({
  secretService: {
    getSecret: async (key) => mockSecrets.get(key) ?? null,
    setSecret: async (key, value) => mockSecrets.set(key, value),
    deleteSecret: async (key) => mockSecrets.delete(key),
  },
}));

const monthlyPhase = {
  formattedPrice: '$2.99',
  priceAmountMicros: '2990000',
  billingPeriod: 'P1M',
};
const freePhase = {
  formattedPrice: 'Free',
  priceAmountMicros: '0',
  billingPeriod: 'P2W',
};
const baseOffer = {
  offerTokenAndroid: 'base',
  pricingPhasesAndroid: { pricingPhaseList: [monthlyPhase] },
};
const trialOffer = {
  offerTokenAndroid: 'trial',
  pricingPhasesAndroid: { pricingPhaseList: [freePhase, monthlyPhase] },
};

function setOffers(subscriptionOffers) {
  fetchProducts.mockResolvedValue([{ type: 'subs', subscriptionOffers }]);
}

function setPurchase(date, overrides = {}) {
  getAvailablePurchases.mockResolvedValue([
    {
      productId: 'tiledrop_pro',
      purchaseState: 'purchased',
      isAcknowledgedAndroid: true,
      transactionDate: Date.parse(date),
      ...overrides,
    },
  ]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-20'));
  mockSecrets.clear();
  finishTransaction.mockResolvedValue();
  setOffers([baseOffer, trialOffer]);
});

afterEach(() => jest.restoreAllMocks());

test('shows the recurring price for an offer that starts free', async () => {
  expect(await playStore.getOffer()).toEqual({
    displayPrice: '$2.99',
    billingPeriod: 'month',
    hasFreeTrial: true,
  });
});

test('requests the trial offer over the base plan', async () => {
  const { google } = await playStore.preparePurchase();

  expect(google.subscriptionOffers).toEqual([
    { sku: 'tiledrop_pro', offerToken: 'trial' },
  ]);
});

test('ends the trial 14 days after the purchase', async () => {
  setPurchase('2027-01-10');

  expect(await playStore.getEntitlement()).toMatchObject({
    status: 'trial',
    trialEndsAt: Date.parse('2027-01-24'),
  });
});

test('counts billing periods from the end of the trial', async () => {
  setPurchase('2026-11-01');

  expect(await playStore.getEntitlement()).toEqual({
    status: 'active',
    trialEndsAt: null,
    expiresAt: Date.parse('2027-02-15'),
  });
});

test('reports no trial for a purchase of the base plan', async () => {
  setOffers([baseOffer]);
  await playStore.preparePurchase();
  setPurchase('2027-01-19');

  expect(await playStore.getEntitlement()).toMatchObject({
    status: 'active',
    expiresAt: Date.parse('2027-02-19'),
  });
});

test('reports no second trial after resubscribing in the Play Store', async () => {
  setPurchase('2026-11-01');
  await playStore.getEntitlement();
  setPurchase('2027-01-19');

  expect(await playStore.getEntitlement()).toMatchObject({ status: 'active' });
});

test('keeps a subscriber active when the product is no longer sold', async () => {
  fetchProducts.mockResolvedValue([]);
  setPurchase('2026-11-01');

  expect(await playStore.getEntitlement()).toMatchObject({ status: 'active' });
});

test('grants nothing for a pending purchase', async () => {
  setPurchase('2027-01-19', { purchaseState: 'pending' });

  expect(await playStore.getEntitlement()).toMatchObject({ status: 'none' });
});

test.each([
  [{ isAcknowledgedAndroid: false }, 1],
  [{ isAcknowledgedAndroid: true }, 0],
  [{ isAcknowledgedAndroid: false, purchaseState: 'pending' }, 0],
])(
  'acknowledges a purchase with %j %i times',
  async (overrides, expectedCount) => {
    setPurchase('2027-01-19', overrides);

    await playStore.getEntitlement();

    expect(finishTransaction).toHaveBeenCalledTimes(expectedCount);
  }
);
