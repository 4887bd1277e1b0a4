import type { PlanId } from '../plans/subscription-plan.js';

export type PaidPlanId = Exclude<PlanId, 'free'>;

/** The same identifiers exist in App Store Connect, in the Play Console and in the app. */
export const PLAN_IDS_BY_PRODUCT_ID = new Map<string, PaidPlanId>([
  ['app.roomwright.pro', 'pro'],
  ['app.roomwright.business', 'business'],
]);

/** The state of a subscription, as its store has vouched for it. */
export interface VerifiedPurchase {
  store: 'apple' | 'google';
  /** Identifies the subscription across renewals. */
  purchaseId: string;
  /** The account that the app named when it started the purchase. */
  accountId: string | null;
  planId: PaidPlanId;
  purchasedAt: Date;
  /** When the store stated this. */
  signedAt: Date;
  expiresAt: Date;
  isRevoked: boolean;
  /** Null when the receipt says nothing about renewal. */
  renewal: { willRenew: boolean; graceExpiresAt: Date | null } | null;
  replacedPurchaseId: string | null;
}

export interface PurchaseVerifier {
  /** Rejects with `purchase_invalid`, or with `unavailable` when the store does not answer. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
}

export interface AppStorePurchaseVerifier extends PurchaseVerifier {
  /** Returns null for an authentic notification that concerns no subscription. */
  verifyNotification(signedPayload: string): Promise<VerifiedPurchase | null>;
}

/** Null means that the store is not configured. */
export abstract class PurchaseVerifiers {
  abstract readonly apple: AppStorePurchaseVerifier | null;
  abstract readonly google: PurchaseVerifier | null;
}
