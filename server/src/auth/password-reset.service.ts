import { createHmac, randomInt } from 'node:crypto';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { type Config, InjectConfig } from '../config/config.js';
import { deriveKey } from '../config/derive-key.js';
import { ApiError } from '../http/api-error.js';
import type { JobDefinition } from '../jobs/job-definition.js';
import { JobRunner } from '../jobs/job-runner.js';
import { JobsRepository } from '../jobs/jobs.repository.js';
import { Mailer } from '../mail/mailer.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { AttemptLimiter } from './attempt-limiter.js';
import { type PasswordResetConfirmation, RESET_CODE_LENGTH, type Session } from './auth.schemas.js';
import { hashPassword } from './password-hash.js';
import { PasswordResetsRepository } from './password-resets.repository.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

const CODE_LIFETIME_MINUTES = 15;

// The job creates the code, so that the queue never stores one.
const SEND_RESET_CODE_JOB: JobDefinition<{ email: string }> = {
  name: 'send_reset_code',
  payloadSchema: z.object({ email: z.string() }),
  maxAttempts: 5,
};

@Injectable()
export class PasswordResetService implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: Config,
    @Inject(Mailer) private readonly mailer: Mailer | null,
    private readonly attemptLimiter: AttemptLimiter,
    private readonly jobRunner: JobRunner,
    private readonly jobs: JobsRepository,
    private readonly passwordResets: PasswordResetsRepository,
    private readonly sessions: SessionsRepository,
    private readonly sessionsService: SessionsService,
    private readonly users: UsersRepository,
    private readonly usersService: UsersService,
  ) {}

  onModuleInit(): void {
    const { mailer } = this;
    if (mailer)
      this.jobRunner.registerJob(SEND_RESET_CODE_JOB, ({ email }) => this.sendCode(mailer, email));
  }

  /** Does the same work whether or not `email` has an account. */
  async requestReset(email: string): Promise<void> {
    if (!this.mailer) throw new ApiError('not_configured', 'Password reset requires SMTP_URL');
    await this.attemptLimiter.consumeAttempt('resetRequest', email);
    await this.jobs.enqueue(SEND_RESET_CODE_JOB, { email });
  }

  /** Sets the password, ends every existing session, and starts a new one. */
  async confirmReset({ email, code, password }: PasswordResetConfirmation): Promise<Session> {
    await this.attemptLimiter.consumeAttempt('resetConfirmation', email);
    const passwordHash = await hashPassword(password);
    const invalidCodeError = new ApiError('invalid_reset_code', 'code is incorrect or expired');
    const user = await this.users.findByLoginEmail(email);
    if (!user) throw invalidCodeError;

    const session = await this.usersService.runLocked(user.id, async () => {
      if (!(await this.passwordResets.consumeCode(user.id, this.hashCode(code))))
        throw invalidCodeError;
      await this.users.setPasswordHash(user.id, passwordHash);
      await this.sessions.deleteByUser(user.id);
      return this.sessionsService.startSession(user.id);
    });
    await this.attemptLimiter.resetAttempts('login', email);
    await this.attemptLimiter.resetAttempts('resetConfirmation', email);
    return session;
  }

  private async sendCode(mailer: Mailer, email: string): Promise<void> {
    const user = await this.users.findByLoginEmail(email);
    if (!user) return;

    const code = `${randomInt(10 ** RESET_CODE_LENGTH)}`.padStart(RESET_CODE_LENGTH, '0');
    await this.passwordResets.saveCode(user.id, this.hashCode(code), CODE_LIFETIME_MINUTES);
    await mailer.sendMail({
      to: email,
      subject: 'Your Roomwright reset code',
      text: [
        `Your code is ${code}.`,
        `Enter it in Roomwright within ${CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
        "If you didn't ask for it, you can ignore this email. Your password stays the same.",
      ].join('\n\n'),
    });
  }

  private hashCode(code: string): string {
    return createHmac('sha256', deriveKey(this.config, 'reset-code')).update(code).digest('hex');
  }
}
