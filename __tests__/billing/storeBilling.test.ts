import { createStoreBilling } from '@/billing/storeBilling';
import type {
  StoreBillingFunctions,
  StorePurchase,
} from '../../modules/store-billing/types';

const DAY_MS = 86_400_000;
const ANNUAL = 'zonelight.pro.annual';

function createBilling(
  purchases: StorePurchase[],
  overrides: Partial<StoreBillingFunctions> = {},
) {
  return createStoreBilling({
    getProducts: async () => [
      {
        id: 'zonelight.pro.monthly',
        displayPrice: '2,99 €',
        price: 2.99,
        trialPeriod: null,
      },
      { id: ANNUAL, displayPrice: '19,99 €', price: 19.99, trialPeriod: 'P1W' },
    ],
    purchase: async () => 'completed',
    getPurchases: async () => purchases,
    syncPurchases: async () => {},
    ...overrides,
  });
}

it('lists the store’s prices, with trial days only where the user is eligible', async () => {
  expect(await createBilling([]).getPlans()).toMatchObject([
    { id: 'annual', displayPrice: '19,99 €', trialDays: 7 },
    { id: 'monthly', displayPrice: '2,99 €', trialDays: 0 },
  ]);
});

it.each([
  ['P1W', 1, true],
  ['PT604800S', 6, true],
  ['P7D', 8, false],
  [null, 1, false],
])(
  'derives inTrial for the period %s after %i days as %s',
  async (trialPeriod, dayCount, expectedInTrial) => {
    const billing = createBilling([
      {
        productId: ANNUAL,
        purchasedAt: Date.now() - dayCount * DAY_MS,
        trialPeriod,
      },
    ]);

    expect(await billing.getEntitlement()).toMatchObject({
      isPro: true,
      inTrial: expectedInTrial,
    });
  },
);

it('prefers a lifetime purchase to a subscription', async () => {
  const billing = createBilling([
    { productId: ANNUAL, purchasedAt: 0 },
    { productId: 'zonelight.pro.lifetime', purchasedAt: 0 },
  ]);

  expect(await billing.getEntitlement()).toMatchObject({ plan: 'lifetime' });
});

it('keeps Pro during a billing grace period', async () => {
  const billing = createBilling([
    { productId: ANNUAL, purchasedAt: 0, expiresAt: Date.now() - DAY_MS },
  ]);

  expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
});

it('grants nothing for an unknown product', async () => {
  expect(
    await createBilling([
      { productId: 'other', purchasedAt: 0 },
    ]).getEntitlement(),
  ).toMatchObject({ isPro: false });
});

it('does not report the free tier while the store is unreachable', async () => {
  const billing = createBilling([], {
    getProducts: () => Promise.reject(new Error('offline')),
  });

  await expect(billing.getEntitlement()).rejects.toMatchObject({
    kind: 'unavailable',
  });
});

it.each(['cancelled', 'pending'] as const)(
  'rejects a purchase that is %s',
  async outcome => {
    await expect(
      createBilling([], { purchase: async () => outcome }).purchase('annual'),
    ).rejects.toMatchObject({ kind: outcome });
  },
);

it('grants nothing for a completed purchase that the store does not list as verified', async () => {
  await expect(createBilling([]).purchase('annual')).rejects.toMatchObject({
    kind: 'pending',
  });
});
