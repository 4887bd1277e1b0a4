import { Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { UsersService } from '../users/users.service.js';
import type { Session } from './auth.schemas.js';
import { SessionTokens } from './session-tokens.js';
import { type SessionRow, SessionsRepository } from './sessions.repository.js';

@Injectable()
export class SessionsService {
  constructor(
    private readonly sessions: SessionsRepository,
    private readonly tokens: SessionTokens,
    private readonly usersService: UsersService,
  ) {}

  async startSession(userId: string): Promise<Session> {
    return this.issueTokens(await this.sessions.insert(userId));
  }

  async refreshSession(refreshToken: string): Promise<Session> {
    const claims = await this.tokens.readRefreshToken(refreshToken);
    if (!claims) throw new ApiError('invalid_refresh_token', 'refreshToken is not valid');

    const session = await this.sessions.rotate(claims.sessionId, claims.generation);
    if (session) return this.issueTokens(session);

    // A superseded token means that two parties hold the family, and one of them stole it.
    await this.sessions.delete(claims.sessionId);
    throw new ApiError('invalid_refresh_token', 'refreshToken is expired, revoked or reused');
  }

  async endSessionByRefreshToken(refreshToken: string): Promise<void> {
    const claims = await this.tokens.readRefreshToken(refreshToken);
    if (claims) await this.sessions.delete(claims.sessionId);
  }

  async endSessionByAccessToken(accessToken: string): Promise<void> {
    const claims = await this.tokens.readAccessToken(accessToken);
    if (!claims) throw new ApiError('unauthorized', 'The access token is invalid or expired');
    await this.sessions.delete(claims.sessionId);
  }

  /** Reads the session's row, so that sign-out and account deletion take effect at once. */
  async findUserId(accessToken: string): Promise<string | undefined> {
    const claims = await this.tokens.readAccessToken(accessToken);
    return claims && (await this.sessions.find(claims.sessionId))?.userId;
  }

  private async issueTokens({ sessionId, userId, generation }: SessionRow): Promise<Session> {
    return {
      accessToken: await this.tokens.signAccessToken(sessionId),
      refreshToken: await this.tokens.signRefreshToken({ sessionId, generation }),
      user: await this.usersService.getUser(userId),
    };
  }
}
