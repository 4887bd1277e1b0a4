import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readData, type ApiClient } from '@/services/api/apiClient';
import type { AuthSession } from '@/services/api/types';
import type { AppleAuth } from '@/services/appleAuth';
import type { KeyValueStore } from '@/services/keyValueStore';

export const GUEST_OWNER_ID = 'guest';

const STORAGE_KEY = 'session';

const savedSessionSchema = z.object({
  status: z.enum(['onboarding', 'guest', 'signedIn']),
  user: z.object({ id: z.string(), email: z.string().nullable() }).nullable(),
  isNewAccount: z.boolean(),
});

type SavedSession = z.infer<typeof savedSessionSchema>;

const SIGNED_OUT: SavedSession = { status: 'onboarding', user: null, isNewAccount: false };

interface Credentials {
  email: string;
  password: string;
}

interface SessionState {
  status: 'loading' | SavedSession['status'];
  user: SavedSession['user'];
  /** Scopes local records: the user's ID, or `GUEST_OWNER_ID` while nobody is signed in. */
  ownerId: string;
  /** True from a sign-up until `completeGuestMigration`, also across a restart. */
  isNewAccount: boolean;
  /** True when the server ended the last session, so that onboarding can say why. */
  hasExpired: boolean;

  /** Loads the saved session without using the network. */
  restore: () => Promise<void>;
  continueAsGuest: () => Promise<void>;
  signUp: (credentials: Credentials) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Resolves with false when the user cancels Apple's sheet. */
  signInWithApple: () => Promise<boolean>;
  requestPasswordReset: (email: string) => Promise<void>;
  /** Sets the password with the emailed code, and signs in. */
  resetPassword: (request: Credentials & { code: string }) => Promise<void>;
  completeGuestMigration: () => Promise<void>;
  signOut: () => Promise<void>;
  /** Deletes the account on the server and signs out. Resolves with the deleted owner ID. */
  deleteAccount: () => Promise<string>;
}

export type SessionStore = StoreApi<SessionState>;

interface SessionDependencies {
  api: ApiClient;
  appleAuth: AppleAuth;
  keyValueStore: KeyValueStore;
}

export function createSessionStore({
  api,
  appleAuth,
  keyValueStore,
}: SessionDependencies): SessionStore {
  return createStore<SessionState>((set, get) => {
    function applySession(session: SavedSession, hasExpired = false) {
      set({ ...session, ownerId: session.user?.id ?? GUEST_OWNER_ID, hasExpired });
    }

    async function saveSession(session: SavedSession) {
      await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(session));
      applySession(session);
    }

    async function startSession({ user, ...tokens }: AuthSession, isNewAccount: boolean) {
      await api.tokens.save(tokens);
      await saveSession({
        status: 'signedIn',
        user: { id: user.id, email: user.email },
        isNewAccount,
      });
    }

    // The saved session is left as it is: without tokens, `restore` also treats it as expired.
    api.tokens.subscribeToExpiry(() => {
      applySession(SIGNED_OUT, true);
    });

    return {
      ...SIGNED_OUT,
      status: 'loading',
      ownerId: GUEST_OWNER_ID,
      hasExpired: false,

      async restore() {
        const stored = await keyValueStore.getItem(STORAGE_KEY);
        const session = savedSessionSchema.catch(SIGNED_OUT).parse(stored && JSON.parse(stored));
        if (session.status !== 'signedIn') {
          // The iOS keychain outlives an uninstall, and a new install must start signed out.
          await api.tokens.clear();
          applySession(session);
        } else if (await api.tokens.restore()) {
          applySession(session);
        } else {
          applySession(SIGNED_OUT, true);
        }
      },

      continueAsGuest: () => saveSession({ ...SIGNED_OUT, status: 'guest' }),

      async signUp(body) {
        await startSession(await readData(api.publicClient.POST('/auth/signup', { body })), true);
      },

      async signIn(body) {
        await startSession(await readData(api.publicClient.POST('/auth/login', { body })), false);
      },

      async signInWithApple() {
        const { nonce } = await readData(api.publicClient.POST('/auth/apple/nonce'));
        const credential = await appleAuth.requestCredential(nonce);
        if (!credential) return false;

        const session = await readData(api.publicClient.POST('/auth/apple', { body: credential }));
        await startSession(session, session.isNewUser);
        return true;
      },

      async requestPasswordReset(email) {
        await api.publicClient.POST('/auth/password-reset', { body: { email } });
      },

      async resetPassword(body) {
        const call = api.publicClient.POST('/auth/password-reset/confirm', { body });
        await startSession(await readData(call), false);
      },

      async completeGuestMigration() {
        const { status, user } = get();
        if (status === 'signedIn') await saveSession({ status, user, isNewAccount: false });
      },

      async signOut() {
        const tokens = await api.tokens.clear();
        await saveSession(SIGNED_OUT);
        if (!tokens) return;
        // Signing out must work offline. The phone has forgotten the token either way.
        api.publicClient
          .POST('/auth/logout', { body: { refreshToken: tokens.refreshToken } })
          .catch(() => undefined);
      },

      async deleteAccount() {
        const { ownerId } = get();
        await api.client.DELETE('/account');
        await api.tokens.clear();
        await saveSession(SIGNED_OUT);
        return ownerId;
      },
    };
  });
}
