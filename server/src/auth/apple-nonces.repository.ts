import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

@Injectable()
export class AppleNoncesRepository {
  constructor(private readonly database: Database) {}

  async insert(nonce: string): Promise<void> {
    await this.database.query(
      "INSERT INTO apple_nonces (nonce, expires_at) VALUES ($1, now() + interval '10 minutes')",
      [nonce],
    );
  }

  /** Deletes an unexpired nonce, and returns whether there was one. */
  async consume(nonce: string): Promise<boolean> {
    const rows = await this.database.query(
      'DELETE FROM apple_nonces WHERE nonce = $1 AND expires_at > now() RETURNING nonce',
      [nonce],
    );
    return rows.length > 0;
  }
}
