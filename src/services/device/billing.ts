import { requireNativeModule } from 'expo';

import type {
  Billing,
  BillingPeriodUnit,
  PaidPlanId,
  StorePlan,
  StorePurchase,
} from '@/services/billing';

import type {
  BillingModule,
  NativeProduct,
  NativePurchase,
} from '../../../modules/billing/src/RoomwrightBilling';

/** From the lowest plan to the highest. */
const PAID_PLAN_IDS: readonly PaidPlanId[] = ['pro', 'business'];

/** The same identifiers exist in App Store Connect, in the Play Console and on the server. */
const PRODUCT_IDS: Record<PaidPlanId, string> = {
  pro: 'app.roomwright.pro',
  business: 'app.roomwright.business',
};

const PERIOD_UNITS: Partial<Record<string, BillingPeriodUnit>> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export function createDeviceBilling(
  nativeModule = requireNativeModule<BillingModule>('RoomwrightBilling'),
): Billing {
  async function currentEntitlement(): Promise<StorePurchase | null> {
    const purchases = toStorePurchases(await nativeModule.getActivePurchases());
    return purchases.sort((a, b) => comparePlans(b.planId, a.planId))[0] ?? null;
  }

  return {
    currentEntitlement,

    async getPlans() {
      const products = await nativeModule.getProducts(Object.values(PRODUCT_IDS));
      return toStorePlans(products).sort((a, b) => comparePlans(a.planId, b.planId));
    },

    async purchase(planId, userId) {
      const current = await currentEntitlement();
      // Google Play sells a second subscription unless it is told which one to replace.
      const replacement =
        current?.store === 'google' && current.planId !== planId
          ? {
              productId: PRODUCT_IDS[current.planId],
              purchaseToken: current.receipt,
              isDeferred: comparePlans(planId, current.planId) < 0,
            }
          : undefined;
      const result = await nativeModule.purchase({
        productId: PRODUCT_IDS[planId],
        accountId: userId,
        replacement,
      });
      if (result.outcome !== 'purchased') return result;

      const { store, transactionId, receipt } = result.purchase;
      return { outcome: 'purchased', purchase: { store, planId, transactionId, receipt } };
    },

    async restore() {
      await nativeModule.syncPurchases();
      return toStorePurchases(await nativeModule.getActivePurchases());
    },

    async getUnfinishedPurchases() {
      return toStorePurchases(await nativeModule.getUnfinishedPurchases());
    },

    finishPurchase: (purchase) => nativeModule.finishPurchase(purchase.transactionId),

    subscribeToPurchases(listener) {
      const subscription = nativeModule.addListener('onPurchase', (nativePurchase) => {
        for (const purchase of toStorePurchases([nativePurchase])) listener(purchase);
      });
      return () => {
        subscription.remove();
      };
    },

    manageSubscription: () => nativeModule.showSubscriptionSettings(),
  };
}

function comparePlans(a: PaidPlanId, b: PaidPlanId): number {
  return PAID_PLAN_IDS.indexOf(a) - PAID_PLAN_IDS.indexOf(b);
}

function findPlanId(productId: string): PaidPlanId | undefined {
  return PAID_PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId);
}

function toStorePurchases(purchases: NativePurchase[]): StorePurchase[] {
  return purchases.flatMap(({ productId, ...purchase }) => {
    const planId = findPlanId(productId);
    return planId ? [{ ...purchase, planId }] : [];
  });
}

function toStorePlans(products: NativeProduct[]): StorePlan[] {
  return products.flatMap(({ productId, displayPrice, billingPeriod }) => {
    const planId = findPlanId(productId);
    const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
    const periodUnit = PERIOD_UNITS[designator];
    return planId && periodUnit
      ? [{ planId, displayPrice, periodUnit, periodCount: Number(count) }]
      : [];
  });
}
