import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

@Injectable()
export class PasswordResetsRepository {
  constructor(private readonly database: Database) {}

  /** Replaces the user's earlier code. */
  async saveCode(userId: string, codeHash: string, lifetimeMinutes: number): Promise<void> {
    await this.database.query(
      `INSERT INTO password_resets (user_id, code_hash, expires_at)
       VALUES ($1, $2, now() + make_interval(mins => $3))
       ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = excluded.expires_at`,
      [userId, codeHash, lifetimeMinutes],
    );
  }

  /** Deletes a matching, unexpired code, and returns whether there was one. */
  async consumeCode(userId: string, codeHash: string): Promise<boolean> {
    const rows = await this.database.query(
      `DELETE FROM password_resets WHERE user_id = $1 AND code_hash = $2 AND expires_at > now()
       RETURNING user_id`,
      [userId, codeHash],
    );
    return rows.length > 0;
  }
}
