import { HttpError, type Routes } from '../route';
import { endSession, refreshSession, startSession } from '../sessions';
import { addAccount, createId, findPasswordAccount, normalizeEmail } from '../state';

const MIN_PASSWORD_LENGTH = 8;

export const authRoutes: Routes = {
  'POST /auth/signup': ({ state, body: { email, password } }) => {
    if (password.length < MIN_PASSWORD_LENGTH) throw new HttpError(400, 'invalid_request');
    if (findPasswordAccount(state, email)) throw new HttpError(409, 'email_taken');
    const account = addAccount(state, { email: normalizeEmail(email), password });
    return { status: 201, body: startSession(state, account) };
  },

  'POST /auth/login': ({ state, body }) => {
    const account = findPasswordAccount(state, body.email);
    if (account?.password !== body.password) throw new HttpError(401, 'invalid_credentials');
    return { status: 200, body: startSession(state, account) };
  },

  'POST /auth/refresh': ({ state, body }) => ({
    status: 200,
    body: refreshSession(state, body.refreshToken),
  }),

  'POST /auth/logout': ({ state, body, bearerToken }) => {
    if (body.refreshToken) endSession(state, 'refresh', body.refreshToken);
    else endSession(state, 'access', bearerToken);
    return { status: 204 };
  },

  'POST /auth/apple/nonce': ({ state }) => {
    const nonce = createId();
    state.appleNonces.add(nonce);
    return { status: 201, body: { nonce } };
  },

  'POST /auth/apple': ({ state, body }) => {
    const [prefix, appleSubject = '', nonce = ''] = body.identityToken.split(':');
    if (prefix !== 'fake' || !state.appleNonces.delete(nonce))
      throw new HttpError(401, 'invalid_apple_token');

    const storedAccount = [...state.accounts.values()].find(
      (account) => account.appleSubject === appleSubject,
    );
    const email = `${appleSubject}@privaterelay.roomwright.test`;
    const account = storedAccount ?? addAccount(state, { email, appleSubject });
    return { status: 200, body: { ...startSession(state, account), isNewUser: !storedAccount } };
  },

  'POST /auth/password-reset': ({ state, body }) => {
    const account = findPasswordAccount(state, body.email);
    if (account) account.resetCode = Math.random().toFixed(8).slice(2, 8);
    return { status: 204 };
  },

  'POST /auth/password-reset/confirm': ({ state, body }) => {
    const account = findPasswordAccount(state, body.email);
    if (account?.resetCode !== body.code) throw new HttpError(400, 'invalid_reset_code');
    account.resetCode = null;
    account.password = body.password;
    for (const session of state.sessions.values()) {
      if (session.userId === account.user.id) session.isRevoked = true;
    }
    return { status: 200, body: startSession(state, account) };
  },
};
