import { z } from 'zod';

import type { SecureStore } from '../secureStore';
import { ApiError, hasHttpStatus } from './apiError';

const STORAGE_KEY = 'session.tokens';

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

type Tokens = z.infer<typeof tokensSchema>;

export interface TokenManager {
  /** Loads the stored tokens. Returns whether there are any. */
  restore: () => Promise<boolean>;
  /** Starts a session with the tokens of a sign-in. */
  save: (tokens: Tokens) => Promise<void>;
  /** Ends the session, and returns its tokens so that the caller can revoke them. */
  clear: () => Promise<Tokens | null>;
  /** Calls `listener` when the server rejects the session. Returns the unsubscriber. */
  subscribeToExpiry: (listener: () => void) => () => void;
  /**
   * Calls `send` with the Authorization header. When it rejects with a 401 `ApiError`, refreshes
   * the tokens and calls it once more; a second 401 ends the session.
   */
  authorize: <Result>(
    send: (headers: { Authorization: string }) => Promise<Result>,
  ) => Promise<Result>;
}

interface Session {
  tokens: Tokens;
  pendingRefresh: Promise<void> | null;
}

interface TokenManagerDependencies {
  secureStore: SecureStore;
  requestRefresh: (refreshToken: string) => Promise<Tokens>;
}

export function createTokenManager({
  secureStore,
  requestRefresh,
}: TokenManagerDependencies): TokenManager {
  const expiryListeners = new Set<() => void>();
  let currentSession: Session | null = null;

  async function clear() {
    const tokens = currentSession?.tokens ?? null;
    currentSession = null;
    await secureStore.removeItem(STORAGE_KEY);
    return tokens;
  }

  function writeTokens({ accessToken, refreshToken }: Tokens) {
    return secureStore.setItem(STORAGE_KEY, JSON.stringify({ accessToken, refreshToken }));
  }

  /** A call belongs to the session that started it, and is never retried as the next user. */
  function assertCurrent(session: Session | null): asserts session is Session {
    if (!session || session !== currentSession) {
      throw new ApiError('unauthorized', 'The call has no signed-in session', { status: 401 });
    }
  }

  async function refreshTokens(session: Session) {
    try {
      const tokens = await requestRefresh(session.tokens.refreshToken);
      assertCurrent(session);
      // Stored before use: the server rejects the old refresh token once the new one is used.
      await writeTokens(tokens);
      session.tokens = tokens;
    } finally {
      session.pendingRefresh = null;
    }
  }

  return {
    clear,

    async restore() {
      const stored = await secureStore.getItem(STORAGE_KEY);
      const tokens = tokensSchema.safeParse(stored && JSON.parse(stored));
      currentSession = tokens.success ? { tokens: tokens.data, pendingRefresh: null } : null;
      return tokens.success;
    },

    async save(tokens) {
      await writeTokens(tokens);
      currentSession = { tokens, pendingRefresh: null };
    },

    subscribeToExpiry(listener) {
      expiryListeners.add(listener);
      return () => expiryListeners.delete(listener);
    },

    async authorize(send) {
      const session = currentSession;
      assertCurrent(session);
      const sendWithTokens = (tokens: Tokens) =>
        send({ Authorization: `Bearer ${tokens.accessToken}` });

      const firstTokens = session.tokens;
      try {
        return await sendWithTokens(firstTokens);
      } catch (error) {
        if (!hasHttpStatus(error, 401)) throw error;
      }

      try {
        assertCurrent(session);
        if (session.tokens === firstTokens)
          await (session.pendingRefresh ??= refreshTokens(session));
        assertCurrent(session);
        return await sendWithTokens(session.tokens);
      } catch (error) {
        if (hasHttpStatus(error, 401) && session === currentSession) {
          await clear();
          for (const listener of expiryListeners) listener();
        }
        throw error;
      }
    },
  };
}
