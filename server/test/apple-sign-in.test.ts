import { randomUUID } from 'node:crypto';
import type { JWTPayload } from 'jose';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createHttpClient, createUser } from './support/factories.js';
import { createRsaKeyPair, startLocalAppleServer } from './support/local-apple-server.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let apple: Awaited<ReturnType<typeof startLocalAppleServer>>;
let server: TestServer;

beforeAll(async () => {
  apple = await startLocalAppleServer();
  server = await startTestServer({ dependencies: { appleIdentityProvider: apple.client } });
});

afterAll(async () => {
  await server.close();
  apple.close();
});

async function createClaims(overrides: JWTPayload = {}): Promise<JWTPayload> {
  const { body } = await server.http.post('/auth/apple/nonce').expect(201);
  return { sub: randomUUID(), nonce: body.nonce, ...overrides };
}

async function signIn(overrides: JWTPayload = {}, authorizationCode?: string) {
  const identityToken = await apple.signIdentityToken(await createClaims(overrides));
  return server.http.post('/auth/apple').send({ identityToken, authorizationCode });
}

it('creates an account at the first sign-in', async () => {
  const { body } = await signIn({ email: 'Relay@Example.test' });

  expect(body).toMatchObject({
    isNewUser: true,
    user: { email: 'relay@example.test', signInMethod: 'apple' },
  });
});

it('finds the account by subject when a later token has no email', async () => {
  const sub = randomUUID();
  const first = await signIn({ sub, email: 'later@example.test' });

  const second = await signIn({ sub });

  expect(second.body).toMatchObject({ isNewUser: false, user: first.body.user });
});

it('does not attach to a password account with the same email', async () => {
  const passwordUser = await createUser(server);

  const { body } = await signIn({ email: passwordUser.email, email_verified: true });

  expect(body.isNewUser).toBe(true);
  expect(body.user.id).not.toBe(passwordUser.id);
});

it.each([
  ['another issuer', { iss: 'https://issuer.example.test' }],
  ['another audience', { aud: 'app.other' }],
  ['a past expiry', { exp: 1_000_000_000 }],
  ['no expiry', { exp: undefined }],
  ['no nonce', { nonce: undefined }],
  ['a nonce that the server did not issue', { nonce: 'chosen-by-the-client' }],
])('refuses a token with %s', async (_case, claims) => {
  expect((await signIn(claims)).body.code).toBe('invalid_apple_token');
});

it('refuses a token signed by a key outside the key set', async () => {
  const identityToken = await apple.signIdentityToken(
    await createClaims(),
    createRsaKeyPair().privateKey,
  );

  const { body } = await server.http.post('/auth/apple').send({ identityToken }).expect(401);

  expect(body.code).toBe('invalid_apple_token');
});

it('refuses a replayed token', async () => {
  const identityToken = await apple.signIdentityToken(await createClaims());
  await server.http.post('/auth/apple').send({ identityToken }).expect(200);

  expect((await server.http.post('/auth/apple').send({ identityToken })).status).toBe(401);
});

it("revokes Apple's refresh token when the account is deleted", async () => {
  const { body } = await signIn({}, 'code-1');

  await createHttpClient(server, body.accessToken).delete('/account').expect(204);
  await server.runJobs();

  expect(apple.revokedTokens).toEqual(['refresh-code-1']);
});
