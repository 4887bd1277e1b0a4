import type { Billing, PaidPlanId, StorePlan, StorePurchase } from '@/services/billing';

import type { ScenarioStore } from '../scenario';

/** Long enough for a developer to read the pending state. */
export const PREVIEW_APPROVAL_DELAY_MS = 8000;

const PLANS: readonly StorePlan[] = [
  { planId: 'pro', displayPrice: '$9.99', periodUnit: 'month', periodCount: 1 },
  { planId: 'business', displayPrice: '$39.99', periodUnit: 'month', periodCount: 1 },
];

interface FakeBilling extends Billing {
  /** Completes the purchase that the `delayed` outcome left pending. */
  approvePendingPurchase(): void;
}

interface FakeBillingDependencies {
  scenario: ScenarioStore;
  /** Approves a pending purchase after this long. Without it, call `approvePendingPurchase`. */
  approvalDelayMs?: number;
}

/** Only the server's dev entry and the in-memory server accept the receipts of this fake. */
export function createFakeBilling({
  scenario,
  approvalDelayMs,
}: FakeBillingDependencies): FakeBilling {
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const unfinishedPurchases = new Map<string, StorePurchase>();
  let activePurchase: StorePurchase | null = null;
  let pendingOrder: { planId: PaidPlanId; userId: string } | null = null;
  let purchaseCount = 0;

  function completePurchase(planId: PaidPlanId, userId: string): StorePurchase {
    purchaseCount += 1;
    const transactionId = [Date.now(), purchaseCount].join('-');
    const receipt = `fake:${planId}:${userId}:${transactionId}`;
    activePurchase = { store: 'apple', planId, transactionId, receipt };
    unfinishedPurchases.set(transactionId, activePurchase);
    return activePurchase;
  }

  function approvePendingPurchase(): void {
    if (!pendingOrder) return;
    const purchase = completePurchase(pendingOrder.planId, pendingOrder.userId);
    pendingOrder = null;
    for (const listener of listeners) listener(purchase);
  }

  return {
    approvePendingPurchase,

    getPlans: () => Promise.resolve([...PLANS]),

    purchase(planId, userId) {
      switch (scenario.getState().purchaseOutcome) {
        case 'success':
          return Promise.resolve({
            outcome: 'purchased',
            purchase: completePurchase(planId, userId),
          });
        case 'cancel':
          return Promise.resolve({ outcome: 'cancelled' });
        case 'failure':
          return Promise.reject(new Error('The fake store declined the payment'));
        case 'delayed':
          pendingOrder = { planId, userId };
          if (approvalDelayMs !== undefined) setTimeout(approvePendingPurchase, approvalDelayMs);
          return Promise.resolve({ outcome: 'pending' });
      }
    },

    restore: () => Promise.resolve(activePurchase ? [activePurchase] : []),

    currentEntitlement: () => Promise.resolve(activePurchase),

    getUnfinishedPurchases: () => Promise.resolve([...unfinishedPurchases.values()]),

    finishPurchase(purchase) {
      unfinishedPurchases.delete(purchase.transactionId);
      return Promise.resolve();
    },

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    manageSubscription: () => Promise.resolve(),
  };
}
