import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

/** A session ends after this long without a refresh. */
const SESSION_LIFETIME = '90 days';

export interface SessionRow {
  sessionId: string;
  userId: string;
  generation: number;
}

const SESSION_COLUMNS = 'id AS "sessionId", user_id AS "userId", token_generation AS generation';

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  insert(userId: string): Promise<SessionRow> {
    return this.database.queryOne(
      `INSERT INTO sessions (user_id, expires_at) VALUES ($1, now() + $2::interval)
       RETURNING ${SESSION_COLUMNS}`,
      [userId, SESSION_LIFETIME],
    );
  }

  find(sessionId: string): Promise<SessionRow | undefined> {
    return this.database.queryOptional(
      `SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = $1 AND expires_at > now()`,
      [sessionId],
    );
  }

  /** Matches only when `generation` is the current one, or the one before an unused successor. */
  rotate(sessionId: string, generation: number): Promise<SessionRow | undefined> {
    return this.database.queryOptional(
      `UPDATE sessions SET token_generation = $2 + 1, expires_at = now() + $3::interval
       WHERE id = $1 AND token_generation IN ($2, $2 + 1) AND expires_at > now()
       RETURNING ${SESSION_COLUMNS}`,
      [sessionId, generation, SESSION_LIFETIME],
    );
  }

  async delete(sessionId: string): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
  }

  async deleteByUser(userId: string): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  }
}
