import { createDeviceBilling } from '../billing';

const USER_ID = '7b0c6a52-52a1-4a5e-9a43-0e2f4f1c9d11';

function createNativePurchase(planId: string, store = 'google') {
  return {
    store,
    productId: `app.roomwright.${planId}`,
    transactionId: `${planId}-token`,
    receipt: `${planId}-token`,
  };
}

function setUpBilling({ products = [], activePurchases = [] }) {
  const purchaseRequests = [];
  const billing = createDeviceBilling({
    getProducts: async () => products,
    getActivePurchases: async () => activePurchases,
    purchase: async (request) => {
      purchaseRequests.push(request);
      return { outcome: 'cancelled' };
    },
  });
  return { billing, purchaseRequests };
}

it("lists the plans from lowest to highest, with the store's price and period", async () => {
  const { billing } = setUpBilling({
    products: [
      { productId: 'app.roomwright.business', displayPrice: '399,99 €', billingPeriod: 'P1Y' },
      { productId: 'app.roomwright.pro', displayPrice: '24,99 €', billingPeriod: 'P3M' },
    ],
  });

  expect(await billing.getPlans()).toEqual([
    { planId: 'pro', displayPrice: '24,99 €', periodUnit: 'month', periodCount: 3 },
    { planId: 'business', displayPrice: '399,99 €', periodUnit: 'year', periodCount: 1 },
  ]);
});

it('reports the highest active plan as the entitlement', async () => {
  const { billing } = setUpBilling({
    activePurchases: [createNativePurchase('pro'), createNativePurchase('business')],
  });

  expect(await billing.currentEntitlement()).toMatchObject({ planId: 'business' });
});

it('ignores a purchase of an unknown product', async () => {
  const { billing } = setUpBilling({ activePurchases: [createNativePurchase('retired')] });

  expect(await billing.currentEntitlement()).toBeNull();
});

it.each([
  { from: 'pro', to: 'business', isDeferred: false },
  { from: 'business', to: 'pro', isDeferred: true },
])('replaces $from with $to on Google Play (isDeferred: $isDeferred)', async (change) => {
  const { billing, purchaseRequests } = setUpBilling({
    activePurchases: [createNativePurchase(change.from)],
  });

  await billing.purchase(change.to, USER_ID);

  expect(purchaseRequests[0].replacement).toEqual({
    productId: `app.roomwright.${change.from}`,
    purchaseToken: `${change.from}-token`,
    isDeferred: change.isDeferred,
  });
});

it('leaves a plan change to StoreKit', async () => {
  const { billing, purchaseRequests } = setUpBilling({
    activePurchases: [createNativePurchase('pro', 'apple')],
  });

  await billing.purchase('business', USER_ID);

  expect(purchaseRequests).toEqual([{ productId: 'app.roomwright.business', accountId: USER_ID }]);
});
