import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { PlanId } from '../plans/subscription-plan.js';
import type { ApiKey } from './api-key.schemas.js';

const API_KEY_COLUMNS =
  'id, name, key_prefix AS prefix, last_used_at AS "lastUsedAt", created_at AS "createdAt"';

@Injectable()
export class ApiKeysRepository {
  constructor(private readonly database: Database) {}

  list(ownerId: string): Promise<ApiKey[]> {
    return this.database.query(
      `SELECT ${API_KEY_COLUMNS} FROM api_keys WHERE owner_id = $1 ORDER BY created_at DESC`,
      [ownerId],
    );
  }

  insert(ownerId: string, key: { name: string; prefix: string; hash: string }): Promise<ApiKey> {
    return this.database.queryOne(
      `INSERT INTO api_keys (owner_id, name, key_prefix, key_hash) VALUES ($1, $2, $3, $4)
       RETURNING ${API_KEY_COLUMNS}`,
      [ownerId, key.name, key.prefix, key.hash],
    );
  }

  /** Sets `last_used_at` and returns the key's owner. */
  recordUse(keyHash: string): Promise<{ ownerId: string; planId: PlanId } | undefined> {
    return this.database.queryOptional(
      `UPDATE api_keys SET last_used_at = now() FROM users
       WHERE key_hash = $1 AND users.id = owner_id
       RETURNING owner_id AS "ownerId", plan_id AS "planId"`,
      [keyHash],
    );
  }

  /** Returns whether the key existed. */
  async delete(ownerId: string, apiKeyId: string): Promise<boolean> {
    const rows = await this.database.query(
      'DELETE FROM api_keys WHERE owner_id = $1 AND id = $2 RETURNING id',
      [ownerId, apiKeyId],
    );
    return rows.length > 0;
  }
}
