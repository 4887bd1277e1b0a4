import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { PlanId } from '../plans/subscription-plan.js';
import type { AccountSubscription, User } from './user.schemas.js';

const USER_COLUMNS = `
  id, email, false AS "isGuest", plan_id AS "planId", created_at AS "createdAt",
  CASE WHEN apple_subject IS NULL THEN 'password' ELSE 'apple' END AS "signInMethod"`;

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  find(userId: string): Promise<User | undefined> {
    return this.database.queryOptional(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
  }

  /** NO KEY leaves other transactions free to insert rows that reference the user. */
  findForUpdate(userId: string): Promise<User | undefined> {
    return this.database.queryOptional(
      `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
      [userId],
    );
  }

  findByLoginEmail(email: string): Promise<(User & { passwordHash: string }) | undefined> {
    return this.database.queryOptional(
      `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash"
       FROM users WHERE email = $1 AND password_hash IS NOT NULL`,
      [email],
    );
  }

  /** Returns undefined when a password account already has `email`. */
  insertPasswordUser(email: string, passwordHash: string): Promise<User | undefined> {
    return this.database.queryOptional(
      `INSERT INTO users (email, password_hash) VALUES ($1, $2)
       ON CONFLICT DO NOTHING RETURNING ${USER_COLUMNS}`,
      [email, passwordHash],
    );
  }

  upsertAppleUser(
    subject: string,
    email: string | undefined,
    refreshToken: string | undefined,
  ): Promise<User & { isNewUser: boolean }> {
    // now() is constant within a transaction, so it equals created_at only for the inserted row.
    return this.database.queryOne(
      `INSERT INTO users (apple_subject, email, apple_refresh_token) VALUES ($1, $2, $3)
       ON CONFLICT (apple_subject) DO UPDATE SET
         email = coalesce($2, users.email),
         apple_refresh_token = coalesce($3, users.apple_refresh_token)
       RETURNING ${USER_COLUMNS}, created_at = now() AS "isNewUser"`,
      [subject, email, refreshToken],
    );
  }

  async setPasswordHash(userId: string, passwordHash: string): Promise<void> {
    await this.database.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
      userId,
      passwordHash,
    ]);
  }

  async setPlan(
    userId: string,
    planId: PlanId,
    subscription: AccountSubscription | null,
  ): Promise<void> {
    await this.database.query(
      `UPDATE users SET plan_id = $2, subscription_store = $3, subscription_expires_at = $4,
                        subscription_will_renew = $5
       WHERE id = $1`,
      [userId, planId, subscription?.store, subscription?.expiresAt, subscription?.willRenew],
    );
  }

  findSubscription(userId: string): Promise<AccountSubscription | undefined> {
    return this.database.queryOptional(
      `SELECT subscription_store AS store, subscription_expires_at AS "expiresAt",
              subscription_will_renew AS "willRenew"
       FROM users WHERE id = $1 AND subscription_store IS NOT NULL`,
      [userId],
    );
  }

  /** The row stays locked until commit, so one user's change numbers commit in ascending order. */
  async allocateChangeNumber(userId: string): Promise<number> {
    const { changeNumber } = await this.database.queryOne<{ changeNumber: number }>(
      `UPDATE users SET last_change_number = last_change_number + 1 WHERE id = $1
       RETURNING last_change_number AS "changeNumber"`,
      [userId],
    );
    return changeNumber;
  }

  async getLastChangeNumber(userId: string): Promise<number> {
    const row = await this.database.queryOptional<{ changeNumber: number }>(
      'SELECT last_change_number AS "changeNumber" FROM users WHERE id = $1',
      [userId],
    );
    return row?.changeNumber ?? 0;
  }

  /** Cascades to every row that the user owns. */
  delete(userId: string): Promise<{ appleRefreshToken: string | null }> {
    return this.database.queryOne(
      'DELETE FROM users WHERE id = $1 RETURNING apple_refresh_token AS "appleRefreshToken"',
      [userId],
    );
  }
}
