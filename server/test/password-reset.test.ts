import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createEmail, createUser, PASSWORD } from './support/factories.js';
import { startTestServer, type TestServer } from './support/test-server.js';

const NEW_PASSWORD = 'a brand new password';
const mailByRecipient = new Map<string, string>();
const smtpServer = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  onData(stream, session, finishMessage) {
    void text(stream).then((mail) => {
      mailByRecipient.set(session.envelope.rcptTo[0]!.address, mail);
      finishMessage();
    });
  },
});
let server: TestServer;

beforeAll(async () => {
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  server = await startTestServer({
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'Roomwright <mail@roomwright.test>',
    },
  });
});

afterAll(async () => {
  await server.close();
  smtpServer.close();
});

async function requestCode(email: string): Promise<string | undefined> {
  await server.http.post('/auth/password-reset').send({ email }).expect(204);
  await server.runJobs();
  return mailByRecipient.get(email.trim().toLowerCase())?.match(/Your code is (\d{6})/)?.[1];
}

const confirmReset = (email: string, code: string | undefined) =>
  server.http.post('/auth/password-reset/confirm').send({ email, code, password: NEW_PASSWORD });
const logIn = (email: string, password: string) =>
  server.http.post('/auth/login').send({ email, password });

it('replaces the password with the code that arrives by SMTP', async () => {
  const { email } = await createUser(server);

  await confirmReset(email, await requestCode(` ${email.toUpperCase()} `)).expect(200);

  expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
  expect((await logIn(email, PASSWORD)).status).toBe(401);
});

it('ends the existing sessions', async () => {
  const user = await createUser(server);

  await confirmReset(user.email, await requestCode(user.email));

  expect((await user.http.get('/account')).status).toBe(401);
});

it('accepts a request for an unknown email, and sends nothing', async () => {
  expect(await requestCode(createEmail())).toBeUndefined();
});

it('accepts a code only once', async () => {
  const { email } = await createUser(server);
  const code = await requestCode(email);
  await confirmReset(email, code).expect(200);

  expect((await confirmReset(email, code)).body.code).toBe('invalid_reset_code');
});

it("refuses another account's code", async () => {
  const [user, otherUser] = await Promise.all([createUser(server), createUser(server)]);

  const { body } = await confirmReset(user.email, await requestCode(otherUser.email));

  expect(body.code).toBe('invalid_reset_code');
});

it('refuses an expired code', async () => {
  const user = await createUser(server);
  const code = await requestCode(user.email);
  await server.database.query('UPDATE password_resets SET expires_at = now() WHERE user_id = $1', [
    user.id,
  ]);

  expect((await confirmReset(user.email, code)).body.code).toBe('invalid_reset_code');
});

it('refuses the right code after ten wrong ones', async () => {
  const { email } = await createUser(server);
  const code = await requestCode(email);
  await Promise.all(Array.from({ length: 10 }, () => confirmReset(email, 'xxxxxx')));

  expect((await confirmReset(email, code)).body.code).toBe('rate_limited');
});

it('refuses the sixth request for one email', async () => {
  const email = createEmail();
  for (let index = 0; index < 5; index++) await requestCode(email);

  expect((await server.http.post('/auth/password-reset').send({ email })).status).toBe(429);
});
