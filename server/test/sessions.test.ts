import { decodeJwt } from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { createEmail, createHttpClient, createUser, PASSWORD } from './support/factories.js';
import { dumpDatabase, sendDuringTransaction } from './support/state.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

afterEach(() => vi.useRealTimers());

const signUp = (email: string, password = PASSWORD) =>
  server.http.post('/auth/signup').send({ email, password });
const logIn = (email: string, password = PASSWORD) =>
  server.http.post('/auth/login').send({ email, password });
const refreshSession = (refreshToken: string) =>
  server.http.post('/auth/refresh').send({ refreshToken });

describe('sign-up', () => {
  it('returns tokens and a user on the free plan', async () => {
    const email = createEmail();

    const { body } = await signUp(email).expect(201);

    expect(body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: {
        id: expect.any(String),
        email,
        isGuest: false,
        planId: 'free',
        signInMethod: 'password',
        createdAt: expect.any(String),
      },
    });
  });

  it('stores only an Argon2id hash of the password', async () => {
    await createUser(server);

    const dump = await dumpDatabase(server);

    expect(dump).toContain('$argon2id$');
    expect(dump).not.toContain(PASSWORD);
  });

  it('refuses an email that differs from an existing one only in case', async () => {
    const { email } = await createUser(server);

    expect((await signUp(email.toUpperCase()).expect(409)).body.code).toBe('email_taken');
  });

  it.each([
    ['email', 'no address', PASSWORD],
    ['password', 'short@example.test', '1234567'],
  ])('names an invalid %s', async (field, email, password) => {
    const { body } = await signUp(email, password).expect(400);

    expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining(field) });
  });
});

describe('login', () => {
  it('ignores the case of the email and the spaces around it', async () => {
    const user = await createUser(server);

    const { body } = await logIn(`  ${user.email.toUpperCase()} `).expect(200);

    expect(body.user.id).toBe(user.id);
  });

  it('accepts a password whose accents are composed differently', async () => {
    const email = createEmail();
    await signUp(email, 'crème brûlée'.normalize('NFC'));

    expect((await logIn(email, 'crème brûlée'.normalize('NFD'))).status).toBe(200);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const { email } = await createUser(server);

    const wrongPassword = await logIn(email, 'wrong password').expect(401);
    const unknownEmail = await logIn(createEmail()).expect(401);

    expect(wrongPassword.body).toEqual(unknownEmail.body);
  });

  it('starts no session when the password is reset during its verification', async () => {
    const user = await createUser(server);
    const reset = {
      text: "UPDATE users SET password_hash = 'new hash' WHERE id = $1",
      values: [user.id],
    };

    const { body } = await sendDuringTransaction(server, reset, logIn(user.email));

    expect(body.code).toBe('invalid_credentials');
  });

  it('refuses the eleventh attempt, and says when to retry', async () => {
    const { email } = await createUser(server);
    await Promise.all(Array.from({ length: 10 }, () => logIn(email, 'wrong password')));

    const response = await logIn(email).expect(429);

    expect(response.body.retryAfterSeconds).toBe(Number(response.get('Retry-After')));
  });

  it('forgets failed attempts after a successful one', async () => {
    const { email } = await createUser(server);
    await Promise.all(Array.from({ length: 9 }, () => logIn(email, 'wrong password')));
    await logIn(email);

    expect((await logIn(email)).status).toBe(200);
  });
});

describe('access tokens', () => {
  it('expires a token after 15 minutes', async () => {
    const user = await createUser(server);

    vi.setSystemTime((decodeJwt(user.accessToken).iat! + 15 * 60) * 1000);

    expect((await user.http.get('/account')).status).toBe(401);
  });

  it('refuses a refresh token in place of an access token', async () => {
    const { refreshToken } = await createUser(server);

    expect((await createHttpClient(server, refreshToken).get('/account')).status).toBe(401);
  });
});

describe('refresh', () => {
  it('rotates the refresh token', async () => {
    const { refreshToken } = await createUser(server);

    const { body } = await refreshSession(refreshToken).expect(200);

    expect(body.refreshToken).not.toBe(refreshToken);
  });

  it('repeats the successor while it is unused, as after a lost response', async () => {
    const { refreshToken } = await createUser(server);

    const [first, second] = await Promise.all([
      refreshSession(refreshToken).expect(200),
      refreshSession(refreshToken).expect(200),
    ]);

    expect(second.body.refreshToken).toBe(first.body.refreshToken);
  });

  it('revokes the token family when a token is reused after its successor', async () => {
    const { refreshToken } = await createUser(server);
    const second = await refreshSession(refreshToken);
    const third = await refreshSession(second.body.refreshToken);

    await refreshSession(refreshToken).expect(401);

    expect((await refreshSession(third.body.refreshToken)).body.code).toBe('invalid_refresh_token');
  });

  it('refuses the token of an expired session', async () => {
    const user = await createUser(server);
    await server.database.query('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [
      user.id,
    ]);

    expect((await refreshSession(user.refreshToken)).status).toBe(401);
  });
});

describe('logout', () => {
  it('ends both tokens of the session', async () => {
    const user = await createUser(server);

    await server.http.post('/auth/logout').send({ refreshToken: user.refreshToken }).expect(204);

    expect((await user.http.get('/account')).status).toBe(401);
    expect((await refreshSession(user.refreshToken)).status).toBe(401);
  });

  it('ends the session of the Bearer token when there is no body', async () => {
    const user = await createUser(server);

    await user.http.post('/auth/logout').expect(204);

    expect((await refreshSession(user.refreshToken)).status).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const user = await createUser(server);
    const { body } = await logIn(user.email);

    await server.http.post('/auth/logout').send({ refreshToken: body.refreshToken });

    expect((await user.http.get('/account')).status).toBe(200);
  });
});
