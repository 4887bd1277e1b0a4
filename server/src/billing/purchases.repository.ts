import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../database/database.js';
import type { PaidPlanId, VerifiedPurchase } from './purchase-verifier.js';

type PurchaseKey = Pick<VerifiedPurchase, 'store' | 'purchaseId'>;

export interface PurchaseRecord {
  userId: string | null;
  isEntitled: boolean;
}

export interface ActivePurchase {
  store: VerifiedPurchase['store'];
  planId: PaidPlanId;
  expiresAt: string;
  willRenew: boolean | null;
}

@Injectable()
export class PurchasesRepository {
  constructor(private readonly database: Database) {}

  /** Serializes transactions on one purchase, also before its row exists. */
  async lockPurchase({ store, purchaseId }: PurchaseKey): Promise<void> {
    await this.database.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
      `purchase:${store}:${purchaseId}`,
    ]);
  }

  find({ store, purchaseId }: PurchaseKey): Promise<PurchaseRecord | undefined> {
    return this.database.queryOptional<PurchaseRecord>(
      `SELECT user_id AS "userId", coalesce(entitled_until > now(), false) AS "isEntitled"
       FROM purchases WHERE store = $1 AND purchase_id = $2`,
      [store, purchaseId],
    );
  }

  /**
   * Stores `purchase` unless a newer state is known, so a replayed receipt or a late notification
   * changes nothing. The account in the receipt owns the purchase, if that account exists.
   */
  async saveIfNewer(purchase: VerifiedPurchase): Promise<void> {
    await this.database.query(
      `INSERT INTO purchases (store, purchase_id, user_id, plan_id, purchased_at, signed_at,
                              expires_at, is_revoked, will_renew, grace_expires_at)
       VALUES ($1, $2, (SELECT id FROM users WHERE id = $3), $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (store, purchase_id) DO UPDATE SET
         user_id = coalesce(excluded.user_id, purchases.user_id),
         plan_id = excluded.plan_id,
         purchased_at = excluded.purchased_at,
         signed_at = excluded.signed_at,
         expires_at = excluded.expires_at,
         is_revoked = excluded.is_revoked,
         will_renew = coalesce(excluded.will_renew, purchases.will_renew),
         grace_expires_at = CASE WHEN excluded.will_renew IS NULL
           THEN purchases.grace_expires_at ELSE excluded.grace_expires_at END
       WHERE (excluded.purchased_at, excluded.signed_at)
         >= (purchases.purchased_at, purchases.signed_at)`,
      [
        purchase.store,
        purchase.purchaseId,
        z.guid().safeParse(purchase.accountId).data,
        purchase.planId,
        purchase.purchasedAt,
        purchase.signedAt,
        purchase.expiresAt,
        purchase.isRevoked,
        purchase.renewal?.willRenew,
        purchase.renewal?.graceExpiresAt,
      ],
    );
  }

  async claimIfUnowned({ store, purchaseId }: PurchaseKey, userId: string): Promise<void> {
    await this.database.query(
      `UPDATE purchases SET user_id = $3
       WHERE store = $1 AND purchase_id = $2 AND user_id IS NULL`,
      [store, purchaseId, userId],
    );
  }

  /** Returns the owner of the replaced purchase. */
  async markReplaced({ store, purchaseId }: PurchaseKey): Promise<string | null> {
    const row = await this.database.queryOptional<{ userId: string | null }>(
      `UPDATE purchases SET is_replaced = true WHERE store = $1 AND purchase_id = $2
       RETURNING user_id AS "userId"`,
      [store, purchaseId],
    );
    return row?.userId ?? null;
  }

  findHighestActive(userId: string): Promise<ActivePurchase | undefined> {
    return this.database.queryOptional<ActivePurchase>(
      `SELECT store, plan_id AS "planId", entitled_until AS "expiresAt", will_renew AS "willRenew"
       FROM purchases WHERE user_id = $1 AND entitled_until > now()
       ORDER BY plan_id = 'business' DESC, entitled_until DESC LIMIT 1`,
      [userId],
    );
  }

  /**
   * Returns the purchase tokens to look up again: at every run around the expiry time, and
   * otherwise every 6 hours. Google forgets a token 60 days after it expires.
   */
  async listDueGoogleTokens(): Promise<string[]> {
    const rows = await this.database.query<{ purchaseId: string }>(
      `SELECT purchase_id AS "purchaseId" FROM purchases
       WHERE store = 'google' AND user_id IS NOT NULL AND NOT is_replaced
         AND expires_at > now() - interval '60 days'
         AND (signed_at < now() - interval '6 hours'
              OR expires_at BETWEEN now() - interval '1 day' AND now() + interval '1 hour')
       ORDER BY signed_at`,
    );
    return rows.map((row) => row.purchaseId);
  }

  async listLapsedUserIds(): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>(
      'SELECT id FROM users WHERE subscription_expires_at <= now()',
    );
    return rows.map((row) => row.id);
  }

  /** No receipt of these purchases can grant anything any more. */
  async deleteUnownedExpired(): Promise<void> {
    await this.database.query(
      `DELETE FROM purchases WHERE user_id IS NULL AND expires_at < now() - interval '400 days'`,
    );
  }
}
