import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Request } from 'express';

export type AccessRule = 'public' | 'session' | 'session_or_api_key';

export interface Caller {
  userId: string;
  credential: 'session' | 'api_key';
}

export interface AuthenticatedRequest extends Request {
  caller?: Caller;
}

export const AccessRuleMetadata = Reflector.createDecorator<AccessRule>();

const SECURITY_SCHEMES_BY_RULE: Record<AccessRule, string[]> = {
  public: [],
  session: ['accessToken'],
  session_or_api_key: ['accessToken', 'apiKey'],
};

/** Declares who may call a controller or route. `AccessGuard` refuses a route that has no rule. */
export function Access(rule: AccessRule) {
  const securityDecorators = SECURITY_SCHEMES_BY_RULE[rule].map((name) => ApiBearerAuth(name));
  return applyDecorators(AccessRuleMetadata(rule), ...securityDecorators);
}

export const CurrentCaller = createParamDecorator((_data, context: ExecutionContext) =>
  getCaller(context),
);

export const CurrentUserId = createParamDecorator(
  (_data, context: ExecutionContext) => getCaller(context).userId,
);

function getCaller(context: ExecutionContext): Caller {
  const { caller } = context.switchToHttp().getRequest<AuthenticatedRequest>();
  if (!caller) throw new Error('A route with the public access rule has no caller');
  return caller;
}
