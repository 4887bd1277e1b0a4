import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import { AttemptLimiter } from './attempt-limiter.js';

/** Limits one client address across all the routes that use this guard. */
@Injectable()
export class AddressLimitGuard implements CanActivate {
  constructor(private readonly attemptLimiter: AttemptLimiter) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<Request>();
    await this.attemptLimiter.consumeAttempt('address', request.ip ?? '');
    return true;
  }
}
