import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import type { Page } from '../http/pagination.js';
import type { PlanId } from '../plans/subscription-plan.js';
import { UsersService } from '../users/users.service.js';
import type { ApiKey, CreatedApiKey } from './api-key.schemas.js';
import { ApiKeysRepository } from './api-keys.repository.js';

export const API_KEY_PREFIX = 'rw_';
const VISIBLE_PREFIX_LENGTH = 10;
const MAX_KEYS_PER_ACCOUNT = 20;

@Injectable()
export class ApiKeysService {
  constructor(
    private readonly apiKeys: ApiKeysRepository,
    private readonly usersService: UsersService,
  ) {}

  async listKeys(ownerId: string): Promise<Page<ApiKey>> {
    return { items: await this.apiKeys.list(ownerId), nextCursor: null };
  }

  createKey(ownerId: string, name: string): Promise<CreatedApiKey> {
    return this.usersService.runLocked(ownerId, async (owner) => {
      assertPlanIncludesKeys(owner.planId);
      if ((await this.apiKeys.list(ownerId)).length >= MAX_KEYS_PER_ACCOUNT) {
        throw new ApiError('record_limit', `An account can have ${MAX_KEYS_PER_ACCOUNT} API keys`);
      }
      const key = API_KEY_PREFIX + randomBytes(32).toString('hex');
      const prefix = key.slice(0, VISIBLE_PREFIX_LENGTH);
      return { ...(await this.apiKeys.insert(ownerId, { name, prefix, hash: hashKey(key) })), key };
    });
  }

  async revokeKey(ownerId: string, apiKeyId: string): Promise<void> {
    if (!(await this.apiKeys.delete(ownerId, apiKeyId))) {
      throw new ApiError('not_found', `No API key with id ${apiKeyId}`);
    }
  }

  /** A downgrade keeps the keys, which work again on returning to Business. */
  async findOwnerId(key: string): Promise<string | undefined> {
    const owner = await this.apiKeys.recordUse(hashKey(key));
    if (owner) assertPlanIncludesKeys(owner.planId);
    return owner?.ownerId;
  }
}

function assertPlanIncludesKeys(planId: PlanId): void {
  if (planId !== 'business') {
    throw new ApiError('plan_limit', 'API keys require the business plan', { limit: 'api_keys' });
  }
}

/** A key has 256 random bits, so a fast hash cannot be reversed by guessing. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}
