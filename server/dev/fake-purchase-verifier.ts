import type {
  AppStorePurchaseVerifier,
  VerifiedPurchase,
} from '../src/billing/purchase-verifier.js';
import { ApiError } from '../src/http/api-error.js';

const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60_000;

/** Accepts the app's fake receipts, which have the form `fake:<planId>:<userId>:<transactionId>`. */
export class FakePurchaseVerifier implements AppStorePurchaseVerifier {
  async verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
    const [prefix, planId, userId] = receipt.split(':');
    if (prefix !== 'fake' || (planId !== 'pro' && planId !== 'business') || !userId) {
      throw new ApiError(
        'purchase_invalid',
        'receipt must be fake:<planId>:<userId>:<transactionId>',
      );
    }
    const now = new Date();
    return {
      store: 'apple',
      // One subscription per user, so that a plan change replaces the previous plan.
      purchaseId: `fake:${userId}`,
      accountId: userId,
      planId,
      purchasedAt: now,
      signedAt: now,
      expiresAt: new Date(now.getTime() + SUBSCRIPTION_PERIOD_MS),
      isRevoked: false,
      renewal: { willRenew: true, graceExpiresAt: null },
      replacedPurchaseId: null,
    };
  }

  async verifyNotification(): Promise<never> {
    throw new ApiError('purchase_invalid', 'The fake store sends no notifications');
  }
}
