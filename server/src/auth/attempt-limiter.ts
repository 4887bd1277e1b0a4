import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { type Config, InjectConfig } from '../config/config.js';
import { deriveKey } from '../config/derive-key.js';
import { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

type LimitName = 'address' | 'login' | 'resetRequest' | 'resetConfirmation';

/** Counts attempts in PostgreSQL, so the limits hold across instances. Call it outside a transaction. */
@Injectable()
export class AttemptLimiter {
  private readonly limiters: Record<LimitName, RateLimiterPostgres>;
  private readonly hashKey: Buffer;

  constructor(@InjectConfig() config: Config, database: Database) {
    const createLimiter = (keyPrefix: string, points: number, duration: number) =>
      new RateLimiterPostgres({
        storeClient: database.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix,
        points,
        duration,
      });
    this.hashKey = deriveKey(config, 'rate-limit');
    this.limiters = {
      address: createLimiter('address', config.AUTH_ATTEMPTS_PER_ADDRESS, 15 * MINUTE_SECONDS),
      login: createLimiter('login', 10, 15 * MINUTE_SECONDS),
      resetRequest: createLimiter('reset_request', 5, HOUR_SECONDS),
      // A code has only a million values, so guesses are limited per day and not per code.
      resetConfirmation: createLimiter('reset_confirmation', 10, 24 * HOUR_SECONDS),
    };
  }

  async consumeAttempt(limitName: LimitName, subject: string): Promise<void> {
    try {
      await this.limiters[limitName].consume(this.hashSubject(subject));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      throw new ApiError('rate_limited', `Too many attempts; retry in ${retryAfterSeconds} s`, {
        retryAfterSeconds,
      });
    }
  }

  async resetAttempts(limitName: LimitName, subject: string): Promise<void> {
    await this.limiters[limitName].delete(this.hashSubject(subject));
  }

  /** No raw address or email is stored. */
  private hashSubject(subject: string): string {
    return createHmac('sha256', this.hashKey).update(subject).digest('base64url');
  }
}
