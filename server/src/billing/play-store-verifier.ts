import { createPrivateKey, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/api-error.js';
import {
  PLAN_IDS_BY_PRODUCT_ID,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from './purchase-verifier.js';

export const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';
export const GOOGLE_PLAY_API_URL = 'https://androidpublisher.googleapis.com';

const REQUEST_TIMEOUT_MS = 6000;
const TOKEN_REFRESH_MARGIN_MS = 60_000;
/** Google answers with these for a malformed, unknown or long-expired purchase token. */
const INVALID_TOKEN_STATUSES = new Set([400, 404, 410]);
/** A cancelled subscription runs until its expiry time. */
const ENTITLED_STATES = new Set([
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]);

export interface PlayStoreSettings {
  tokenUrl: string;
  apiUrl: string;
  packageName: string;
  clientEmail: string;
  privateKeyPem: string;
}

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  startTime: z.coerce.date().default(new Date(0)),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      // Absent on the item that a deferred plan change has not started yet.
      expiryTime: z.coerce.date().default(new Date(0)),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

/** Looks a purchase token up with the Google Play Developer API, as a service account. */
export class PlayStoreVerifier implements PurchaseVerifier {
  private readonly privateKey: KeyObject;
  private accessToken = { value: '', expiresAtMs: 0 };

  constructor(private readonly settings: PlayStoreSettings) {
    this.privateKey = createPrivateKey(settings.privateKeyPem);
  }

  async verifyReceipt(purchaseToken: string): Promise<VerifiedPurchase> {
    const signedAt = new Date();
    const subscription = await this.fetchSubscription(purchaseToken);
    const [item] = subscription.lineItems.toSorted((a, b) => +b.expiryTime - +a.expiryTime);
    const planId = item && PLAN_IDS_BY_PRODUCT_ID.get(item.productId);
    if (!planId) throw new ApiError('purchase_invalid', 'productId is not a Roomwright plan');

    const isEntitled = ENTITLED_STATES.has(subscription.subscriptionState);
    const willRenew = subscription.lineItems.some(
      (line) => line.autoRenewingPlan?.autoRenewEnabled,
    );
    return {
      store: 'google',
      purchaseId: purchaseToken,
      accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      planId,
      purchasedAt: subscription.startTime,
      signedAt,
      expiresAt: item.expiryTime,
      isRevoked: !isEntitled,
      renewal: { willRenew, graceExpiresAt: null },
      // An unpaid plan change leaves the previous subscription in force.
      replacedPurchaseId: isEntitled ? (subscription.linkedPurchaseToken ?? null) : null,
    };
  }

  private async fetchSubscription(purchaseToken: string) {
    // A token is one path segment; a leading dot could make it `..`.
    if (!/^[\w-][\w.-]*$/.test(purchaseToken)) {
      throw new ApiError('purchase_invalid', 'receipt is not a purchase token');
    }
    const { apiUrl, packageName } = this.settings;
    const response = await sendRequest(
      `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/${purchaseToken}`,
      { headers: { Authorization: `Bearer ${await this.getAccessToken()}` } },
    );
    if (INVALID_TOKEN_STATUSES.has(response.status)) {
      throw new ApiError('purchase_invalid', 'Google Play does not know the purchase token');
    }
    return subscriptionSchema.parse(await readJson(response));
  }

  private async getAccessToken(): Promise<string> {
    if (Date.now() < this.accessToken.expiresAtMs) return this.accessToken.value;

    const assertion = await new SignJWT({
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(this.settings.clientEmail)
      .setAudience(this.settings.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(this.privateKey);
    const response = await sendRequest(this.settings.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    const token = accessTokenSchema.parse(await readJson(response));
    const expiresAtMs = Date.now() + token.expires_in * 1000 - TOKEN_REFRESH_MARGIN_MS;
    this.accessToken = { value: token.access_token, expiresAtMs };
    return token.access_token;
  }
}

async function sendRequest(url: string, init: RequestInit): Promise<Response> {
  try {
    return await fetch(url, { ...init, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  } catch {
    throw new ApiError('unavailable', 'Google Play is unreachable');
  }
}

function readJson(response: Response): Promise<unknown> {
  if (!response.ok) throw new ApiError('unavailable', `Google answered HTTP ${response.status}`);
  return response.json();
}
