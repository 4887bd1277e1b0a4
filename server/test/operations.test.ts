import { rm } from 'node:fs/promises';
import { afterEach, describe, expect, it } from 'vitest';
import { FakeMailer } from '../dev/fake-mailer.js';
import { startDatabaseProxy } from './support/database-proxy.js';
import {
  createEmail,
  createLink,
  createModel,
  createModelBody,
  createUser,
  PASSWORD,
} from './support/factories.js';
import { createGlb } from './support/model-files.js';
import { startUpload } from './support/partial-upload.js';
import { listStoredKeys, waitUntil } from './support/state.js';
import { startTestServer, type TestServer, type TestServerOptions } from './support/test-server.js';

const teardownSteps: (() => unknown)[] = [];

afterEach(async () => {
  for (const runStep of teardownSteps.splice(0).reverse()) await runStep();
});

async function startServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  teardownSteps.push(() => server.close());
  return server;
}

function createMemoryLogger() {
  const entries: unknown[] = [];
  const log = (entry: unknown) => void entries.push(entry);
  return { entries, logger: { log, warn: log, error: log } };
}

describe('health', () => {
  it('is ready when the database and the file store are reachable', async () => {
    const server = await startServer();

    expect((await server.http.get('/ready')).body).toEqual({ status: 'ok' });
  });

  it('is alive but not ready when the storage directory is gone', async () => {
    const server = await startServer();

    await rm(`${server.config.STORAGE_DIRECTORY}/model-files`, { recursive: true });

    expect((await server.http.get('/health')).status).toBe(200);
    expect((await server.http.get('/ready')).status).toBe(503);
  });
});

describe('a database restart', () => {
  it('fails requests meanwhile, then serves them and runs jobs again', async () => {
    const { config } = await startServer();
    const proxy = await startDatabaseProxy(config.DATABASE_URL);
    teardownSteps.push(proxy.close);
    const server = await startServer({
      logger: false,
      environment: { DATABASE_URL: proxy.databaseUrl, WORKER_CONCURRENCY: '1' },
    });
    const user = await createUser(server);

    proxy.stop();
    expect((await server.http.get('/ready')).status).toBe(503);
    proxy.start();

    await waitUntil(() => server.http.get('/ready').expect(200));
    const { id } = await createModel(user);
    await waitUntil(async () =>
      expect((await user.http.get(`/models/${id}`)).body.shareState).toBe('ready'),
    );
  });

  it('answers 503 while connections are refused', async () => {
    const { config } = await startServer();
    const proxy = await startDatabaseProxy(config.DATABASE_URL);
    proxy.close();
    const server = await startServer({
      logger: false,
      environment: { DATABASE_URL: proxy.databaseUrl },
    });

    const response = await server.http
      .post('/auth/login')
      .send({ email: createEmail(), password: PASSWORD });

    expect(response.body.code).toBe('unavailable');
  });

  it('repeats a job whose result could not be recorded', async () => {
    const { config } = await startServer();
    const proxy = await startDatabaseProxy(config.DATABASE_URL);
    teardownSteps.push(proxy.close);
    const mailer = new FakeMailer(() => mailer.messages.length === 1 && proxy.stop());
    const { entries, logger } = createMemoryLogger();
    const server = await startServer({
      logger,
      dependencies: { mailer },
      environment: { DATABASE_URL: proxy.databaseUrl, WORKER_CONCURRENCY: '1' },
    });
    const { email } = await createUser(server);
    await server.http.post('/auth/password-reset').send({ email });
    await waitUntil(() =>
      expect(entries).toContainEqual(expect.stringContaining('Failed to complete jobs')),
    );

    proxy.start();

    await waitUntil(() => expect(mailer.messages).toHaveLength(2));
  });

  it('survives the loss of a connection inside a transaction', async () => {
    const { database } = await startServer({ logger: false });

    const transaction = database.runInTransaction(() =>
      database.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    );

    await expect(transaction).rejects.toThrow('terminating connection');
    expect(await database.queryOne('SELECT 1 AS value')).toEqual({ value: 1 });
  });
});

describe('shutdown', () => {
  it('finishes an upload that is in progress', async () => {
    const server = await startTestServer();
    const user = await createUser(server);
    const { body } = await user.http.post('/models').send(createModelBody());
    const glb = createGlb();
    const upload = startUpload(body.uploadUrl, user.accessToken, glb.length);
    upload.write(glb.subarray(0, 100));
    await waitUntil(async () => expect(await listStoredKeys(server.fileStore)).toHaveLength(1));

    const closing = server.close();
    await waitUntil(() => expect(server.app.getHttpServer().listening).toBe(false));
    upload.end(glb.subarray(100));

    expect((await upload.readResponse()).status).toBe(200);
    await closing;
  });
});

describe('logs and errors', () => {
  it('logs the route pattern, and no credential, email, slug or address', async () => {
    const { entries, logger } = createMemoryLogger();
    const server = await startServer({ logger });
    const user = await createUser(server);
    const link = await createLink(user);

    await server.http.get(`/v/${link.slug}`);

    await waitUntil(() =>
      expect(entries).toContainEqual(expect.objectContaining({ method: 'GET', route: '/v/:slug' })),
    );
    for (const secret of [PASSWORD, user.email, user.accessToken, link.slug, '127.0.0.1']) {
      expect(JSON.stringify(entries)).not.toContain(secret);
    }
  });

  it('hides an unexpected error behind a request id that the log repeats', async () => {
    const { entries, logger } = createMemoryLogger();
    const server = await startServer({ logger });
    const user = await createUser(server);
    await server.database.query('DROP TABLE categories');

    const response = await user.http.get('/categories').expect(500);

    const requestId = response.get('X-Request-Id');
    expect(response.body).toEqual({
      code: 'internal_error',
      message: `Unexpected error in request ${requestId}`,
    });
    expect(entries).toContainEqual(expect.stringMatching(`${requestId}.*does not exist`));
  });

  it.each([
    ['malformed JSON', '/auth/login', '{"email":', 'invalid_request'],
    ['a malformed path', '/links/%E0/revoke', '{}', 'invalid_request'],
    ['an unknown route', '/unknown', '{}', 'not_found'],
    ['Apple sign-in with no settings', '/auth/apple/nonce', '{}', 'not_configured'],
    [
      'a reset with no SMTP settings',
      '/auth/password-reset',
      '{"email":"a@example.test"}',
      'not_configured',
    ],
  ])('answers %s with a code', async (_case, path, body, expectedCode) => {
    const server = await startServer();

    expect((await server.http.post(path).type('json').send(body)).body.code).toBe(expectedCode);
  });
});

describe('TRUSTED_PROXY_COUNT', () => {
  it.each([
    ['0', 429],
    ['1', 401],
  ])('of %s answers a second forwarded address with %i', async (proxyCount, expectedStatus) => {
    const server = await startServer({
      environment: { TRUSTED_PROXY_COUNT: proxyCount, AUTH_ATTEMPTS_PER_ADDRESS: '1' },
    });
    const logInFrom = (address: string) =>
      server.http
        .post('/auth/login')
        .set('X-Forwarded-For', address)
        .send({ email: createEmail(), password: PASSWORD });
    await logInFrom('192.0.2.1');

    expect((await logInFrom('192.0.2.2')).status).toBe(expectedStatus);
  });
});
