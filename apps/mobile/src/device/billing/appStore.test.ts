import {
  fetchProducts,
  getAvailablePurchases,
  isEligibleForIntroOfferIOS,
} from 'expo-iap';

import { appStore } from './appStore';

jest.mock('expo-iap', () => ({
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
}));

function createPeriod(startDate, endDate, overrides = {}) {
  return {
    id: startDate,
    originalTransactionIdentifierIOS: 'original',
    productId: 'tiledrop_pro',
    transactionDate: Date.parse(startDate),
    expirationDateIOS: Date.parse(endDate),
    ...overrides,
  };
}

function getEntitlement(...periods) {
  getAvailablePurchases.mockResolvedValue(periods);
  return appStore.getEntitlement();
}

const endedPeriod = createPeriod('2026-12-15', '2027-01-15');

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-20'));
  fetchProducts.mockResolvedValue([
    {
      type: 'subs',
      platform: 'ios',
      displayPrice: '$19.99',
      subscriptionGroupIdIOS: '1',
      subscriptionPeriodUnitIOS: 'year',
      introductoryPricePaymentModeIOS: 'free-trial',
    },
  ]);
});

afterEach(() => jest.restoreAllMocks());

test('reports none without a transaction', async () => {
  expect(await getEntitlement()).toMatchObject({ status: 'none' });
});

test.each([
  ['by its offer', { offerIOS: { paymentMode: 'free-trial' } }],
  ['by its duration before iOS 17.2', { id: 'original' }],
])('recognises a trial %s', async (_, overrides) => {
  expect(
    await getEntitlement(createPeriod('2027-01-10', '2027-01-24', overrides))
  ).toMatchObject({ status: 'trial', trialEndsAt: Date.parse('2027-01-24') });
});

test('takes the expiry from the latest renewal', async () => {
  expect(
    await getEntitlement(endedPeriod, createPeriod('2027-01-15', '2027-02-15'))
  ).toEqual({
    status: 'active',
    trialEndsAt: null,
    expiresAt: Date.parse('2027-02-15'),
  });
});

test('stays active during the billing grace period', async () => {
  const renewalInfoIOS = {
    gracePeriodExpirationDate: Date.parse('2027-01-31'),
  };

  expect(
    await getEntitlement({ ...endedPeriod, renewalInfoIOS })
  ).toMatchObject({ status: 'active' });
});

test('reports an ended subscription as expired', async () => {
  expect(await getEntitlement(endedPeriod)).toMatchObject({
    status: 'expired',
  });
});

test('reports a refunded subscription as expired', async () => {
  const period = createPeriod('2027-01-15', '2027-02-15', {
    revocationDateIOS: Date.parse('2027-01-17'),
  });

  expect(await getEntitlement(period)).toMatchObject({ status: 'expired' });
});

test('reports no expiry while the store is unreachable', async () => {
  fetchProducts.mockRejectedValue(new Error('offline'));

  await expect(getEntitlement(endedPeriod)).rejects.toThrow('offline');
});

test.each([true, false])(
  'offers the trial as eligibility is %s',
  async (isEligible) => {
    isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);

    expect(await appStore.getOffer()).toEqual({
      displayPrice: '$19.99',
      billingPeriod: 'year',
      hasFreeTrial: isEligible,
    });
  }
);
