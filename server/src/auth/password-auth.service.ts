import { Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { AttemptLimiter } from './attempt-limiter.js';
import type { Credentials, Session } from './auth.schemas.js';
import { hashPassword, verifyPassword } from './password-hash.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class PasswordAuthService {
  constructor(
    private readonly users: UsersRepository,
    private readonly usersService: UsersService,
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
      throw createCredentialsError();
    }
    await this.attemptLimiter.resetAttempts('login', email);

    // A reset during the verification must not leave a session that the old password started.
    return this.usersService.runLocked(user.id, async () => {
      const currentUser = await this.users.findByLoginEmail(email);
      if (currentUser?.passwordHash !== user.passwordHash) throw createCredentialsError();
      return this.sessionsService.startSession(user.id);
    });
  }
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is incorrect');
}
