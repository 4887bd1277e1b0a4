import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { API_KEY_PREFIX, ApiKeysService } from '../api-keys/api-keys.service.js';
import { SessionsService } from '../auth/sessions.service.js';
import { ApiError } from '../http/api-error.js';
import {
  type AccessRule,
  AccessRuleMetadata,
  type AuthenticatedRequest,
  type Caller,
} from './access.decorators.js';
import { readBearerToken } from './read-bearer-token.js';

/** Applies to every route, and denies one that declares no `@Access` rule. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly apiKeys: ApiKeysService,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const handler = context.getHandler();
    const rule = this.reflector.getAllAndOverride(AccessRuleMetadata, [
      handler,
      context.getClass(),
    ]);
    if (!rule) throw new Error(`Route handler ${handler.name} declares no @Access rule`);
    if (rule === 'public') return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    request.caller = await this.authenticateToken(readBearerToken(request), rule);
    return true;
  }

  private async authenticateToken(token: string, rule: AccessRule): Promise<Caller> {
    if (!token.startsWith(API_KEY_PREFIX)) {
      const userId = await this.sessions.findUserId(token);
      if (!userId) throw new ApiError('unauthorized', 'The access token is invalid or expired');
      return { userId, credential: 'session' };
    }

    if (rule !== 'session_or_api_key') {
      throw new ApiError('unauthorized', 'An API key can manage only models and links');
    }
    const userId = await this.apiKeys.findOwnerId(token);
    if (!userId) throw new ApiError('unauthorized', 'The API key is invalid or revoked');
    return { userId, credential: 'api_key' };
  }
}
