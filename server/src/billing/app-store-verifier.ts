import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '../http/api-error.js';
import {
  type AppStorePurchaseVerifier,
  PLAN_IDS_BY_PRODUCT_ID,
  type VerifiedPurchase,
} from './purchase-verifier.js';
import { verifyAppleSignature } from './verify-apple-signature.js';

export interface AppStoreSettings {
  rootCertificatePem: string;
  bundleId: string;
  appAppleId: number;
  acceptsSandbox: boolean;
}

const dateSchema = z.number().transform((timeMs) => new Date(timeMs));
const originSchema = z.object({ bundleId: z.string(), environment: z.string() });

const transactionSchema = originSchema.extend({
  originalTransactionId: z.string(),
  productId: z.string(),
  appAccountToken: z.string().optional(),
  purchaseDate: dateSchema,
  signedDate: dateSchema,
  expiresDate: dateSchema,
  revocationDate: dateSchema.optional(),
  isUpgraded: z.boolean().default(false),
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: dateSchema.optional(),
});

const notificationSchema = z.object({
  data: originSchema
    .extend({
      appAppleId: z.number().optional(),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

/** Verifies StoreKit 2 transactions and App Store Server Notifications V2, without any request. */
export class AppStoreVerifier implements AppStorePurchaseVerifier {
  private readonly root: X509Certificate;

  constructor(private readonly settings: AppStoreSettings) {
    this.root = new X509Certificate(settings.rootCertificatePem);
  }

  async verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
    const transaction = await this.decodeJws(receipt, transactionSchema);
    this.checkOrigin(transaction);
    const planId = PLAN_IDS_BY_PRODUCT_ID.get(transaction.productId);
    if (!planId) throw new ApiError('purchase_invalid', 'productId is not a Roomwright plan');

    return {
      store: 'apple',
      purchaseId: transaction.originalTransactionId,
      accountId: transaction.appAccountToken ?? null,
      planId,
      purchasedAt: transaction.purchaseDate,
      signedAt: transaction.signedDate,
      expiresAt: transaction.expiresDate,
      isRevoked: transaction.revocationDate !== undefined || transaction.isUpgraded,
      renewal: null,
      replacedPurchaseId: null,
    };
  }

  async verifyNotification(signedPayload: string): Promise<VerifiedPurchase | null> {
    const { data } = await this.decodeJws(signedPayload, notificationSchema);
    if (!data?.signedTransactionInfo) return null;
    this.checkOrigin(data);
    if (data.environment === 'Production' && data.appAppleId !== this.settings.appAppleId) {
      throw new ApiError('purchase_invalid', 'appAppleId belongs to another app');
    }

    const purchase = await this.verifyReceipt(data.signedTransactionInfo);
    if (!data.signedRenewalInfo) return purchase;
    const renewal = await this.decodeJws(data.signedRenewalInfo, renewalSchema);
    return {
      ...purchase,
      renewal: {
        willRenew: renewal.autoRenewStatus === 1,
        graceExpiresAt: renewal.gracePeriodExpiresDate ?? null,
      },
    };
  }

  private async decodeJws<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload> {
    try {
      return schema.parse(await verifyAppleSignature(jws, this.root));
    } catch {
      throw new ApiError('purchase_invalid', 'The payload is not signed App Store data');
    }
  }

  private checkOrigin({ bundleId, environment }: z.infer<typeof originSchema>): void {
    if (bundleId !== this.settings.bundleId) {
      throw new ApiError('purchase_invalid', 'bundleId belongs to another app');
    }
    const isAcceptedSandbox = environment === 'Sandbox' && this.settings.acceptsSandbox;
    if (environment !== 'Production' && !isAcceptedSandbox) {
      throw new ApiError('purchase_invalid', `The ${environment} environment is not accepted`);
    }
  }
}
