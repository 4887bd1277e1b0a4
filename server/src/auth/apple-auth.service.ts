import { randomBytes } from 'node:crypto';
import { Inject, Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { AppleIdentityProvider } from '../apple/apple-identity-provider.js';
import { Database } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import type { JobDefinition } from '../jobs/job-definition.js';
import { JobRunner } from '../jobs/job-runner.js';
import { JobsRepository } from '../jobs/jobs.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { AppleNoncesRepository } from './apple-nonces.repository.js';
import type { AppleSession, AppleSignInRequest } from './auth.schemas.js';
import { SessionsService } from './sessions.service.js';

const REVOKE_APPLE_TOKEN_JOB: JobDefinition<{ refreshToken: string }> = {
  name: 'revoke_apple_token',
  payloadSchema: z.object({ refreshToken: z.string() }),
};

@Injectable()
export class AppleAuthService implements OnModuleInit {
  private readonly logger = new Logger(AppleAuthService.name);

  constructor(
    @Inject(AppleIdentityProvider) private readonly provider: AppleIdentityProvider | null,
    private readonly database: Database,
    private readonly jobRunner: JobRunner,
    private readonly jobs: JobsRepository,
    private readonly nonces: AppleNoncesRepository,
    private readonly sessionsService: SessionsService,
    private readonly users: UsersRepository,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJob(REVOKE_APPLE_TOKEN_JOB, ({ refreshToken }) =>
      this.getProvider().revokeRefreshToken(refreshToken),
    );
  }

  async createNonce(): Promise<string> {
    this.getProvider();
    const nonce = randomBytes(32).toString('hex');
    await this.nonces.insert(nonce);
    return nonce;
  }

  /** Finds the account by Apple's subject only. A matching email proves nothing about its owner. */
  async signIn({ identityToken, authorizationCode }: AppleSignInRequest): Promise<AppleSession> {
    const identity = await this.getProvider().verifyIdentityToken(identityToken);
    if (!(await this.nonces.consume(identity.nonce))) {
      throw new ApiError(
        'invalid_apple_token',
        'The nonce of identityToken is unknown, used or expired',
      );
    }
    const refreshToken = authorizationCode ? await this.exchangeCode(authorizationCode) : undefined;
    // The upsert locks the user's row, so a concurrent deletion waits for the session.
    return this.database.runInTransaction(async () => {
      const user = await this.users.upsertAppleUser(
        identity.subject,
        identity.email?.toLowerCase(),
        refreshToken,
      );
      return { ...(await this.sessionsService.startSession(user.id)), isNewUser: user.isNewUser };
    });
  }

  /** A job retries the revocation, so an outage at Apple does not block account deletion. */
  async scheduleRevocation(refreshToken: string): Promise<void> {
    await this.jobs.enqueue(REVOKE_APPLE_TOKEN_JOB, { refreshToken });
  }

  private async exchangeCode(authorizationCode: string): Promise<string> {
    try {
      return await this.getProvider().exchangeAuthorizationCode(authorizationCode);
    } catch (error) {
      this.logger.error(`Exchanging an authorization code failed: ${String(error)}`);
      throw new ApiError('unavailable', 'Apple did not exchange authorizationCode; sign in again');
    }
  }

  private getProvider(): AppleIdentityProvider {
    if (!this.provider)
      throw new ApiError('not_configured', 'Apple sign-in requires APPLE_CLIENT_ID');
    return this.provider;
  }
}
