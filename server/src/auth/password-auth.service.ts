import { Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { UsersRepository } from '../users/users.repository.js';
import { AttemptLimiter } from './attempt-limiter.js';
import type { Credentials, Session } from './auth.schemas.js';
import { hashPassword, verifyPassword } from './password-hash.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class PasswordAuthService {
  constructor(
    private readonly users: UsersRepository,
    private readonly sessionsService: SessionsService,
    private readonly attemptLimiter: AttemptLimiter,
  ) {}

  async signUp({ email, password }: Credentials): Promise<Session> {
    const user = await this.users.insertPasswordUser(email, await hashPassword(password));
    if (!user) throw new ApiError('email_taken', 'An account with this email exists');
    return this.sessionsService.startSession(user.id);
  }

  async logIn({ email, password }: Credentials): Promise<Session> {
    await this.attemptLimiter.consumeAttempt('login', email);
    const user = await this.users.findByLoginEmail(email);
    // An unknown email costs one hash too, so that the response time does not reveal it.
    if (!user) await hashPassword(password);
    if (!user || !(await verifyPassword(user.passwordHash, password))) {
      throw new ApiError('invalid_credentials', 'email or password is incorrect');
    }
    await this.attemptLimiter.resetAttempts('login', email);
    return this.sessionsService.startSession(user.id);
  }
}
