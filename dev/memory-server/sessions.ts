import { HttpError, type Schemas } from './route';
import { createId, type AccountRecord, type ServerState, type SessionRecord } from './state';

type TokenType = 'access' | 'refresh';

export function startSession(state: ServerState, account: AccountRecord): Schemas['Session'] {
  const sessionId = createId();
  state.sessions.set(sessionId, createSessionRecord(account.user.id, 0));
  return issueTokens(account, sessionId, 0);
}

export function authenticate(state: ServerState, accessToken: string): AccountRecord {
  const claims = readToken(state, 'access', accessToken);
  if (!claims || claims.generation < claims.session.minAccessGeneration) {
    throw new HttpError(401, 'unauthorized');
  }
  return claims.account;
}

/** Accepts the current token, or the previous one while its successor is unused. */
export function refreshSession(state: ServerState, refreshToken: string): Schemas['Session'] {
  const claims = readToken(state, 'refresh', refreshToken);
  if (!claims || claims.generation < claims.session.generation - 1) {
    endSession(state, 'refresh', refreshToken);
    throw new HttpError(401, 'invalid_refresh_token');
  }
  claims.session.generation = claims.generation + 1;
  return issueTokens(claims.account, claims.sessionId, claims.session.generation);
}

export function endSession(state: ServerState, tokenType: TokenType, token: string): void {
  const claims = readToken(state, tokenType, token);
  if (claims) claims.session.isRevoked = true;
}

function createSessionRecord(userId: string, generation: number): SessionRecord {
  return { userId, generation, minAccessGeneration: 0, isRevoked: false };
}

function issueTokens({ user }: AccountRecord, sessionId: string, generation: number) {
  const claims = [user.id, sessionId, generation].join(':');
  return { accessToken: `access:${claims}`, refreshToken: `refresh:${claims}`, user };
}

function readToken(state: ServerState, expectedType: TokenType, token: string) {
  const [type, userId = '', sessionId = '', generationText] = token.split(':');
  const account = state.accounts.get(userId);
  if (type !== expectedType || !account) return undefined;

  // A page reload creates a new server, which adopts the session that the app has stored.
  const generation = Number(generationText);
  const session = state.sessions.get(sessionId) ?? createSessionRecord(userId, generation);
  state.sessions.set(sessionId, session);
  return session.isRevoked ? undefined : { account, sessionId, session, generation };
}
