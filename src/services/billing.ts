export type PaidPlanId = 'pro' | 'business';

export type BillingPeriodUnit = 'day' | 'week' | 'month' | 'year';

/** A subscription as the app store sells it. */
export interface StorePlan {
  planId: PaidPlanId;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
  periodUnit: BillingPeriodUnit;
  periodCount: number;
}

/** Proof of payment. It grants nothing until the server has verified `receipt`. */
export interface StorePurchase {
  store: 'apple' | 'google';
  planId: PaidPlanId;
  transactionId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
}

type PurchaseResult =
  | { outcome: 'purchased'; purchase: StorePurchase }
  /** Awaits approval or payment, and then arrives through `subscribeToPurchases`. */
  | { outcome: 'pending' }
  | { outcome: 'cancelled' };

/** The app store's billing. Every method rejects when the store fails or is unavailable. */
export interface Billing {
  getPlans(): Promise<StorePlan[]>;
  /** The store signs `userId` into the receipt, so that no other account can redeem it. */
  purchase(planId: PaidPlanId, userId: string): Promise<PurchaseResult>;
  /** Returns the active purchases. It can ask for the store password, so call it only on a tap. */
  restore(): Promise<StorePurchase[]>;
  /** Returns the active purchase with the highest plan, without any prompt. */
  currentEntitlement(): Promise<StorePurchase | null>;
  /** The store keeps a purchase in this list, across launches, until `finishPurchase`. */
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Call after the server has recorded `purchase`. Google refunds it after three days otherwise. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports renewals and approved pending purchases. Returns a function that unsubscribes. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
  /** Opens the store's own screen for changing or cancelling the subscription. */
  manageSubscription(): Promise<void>;
}
