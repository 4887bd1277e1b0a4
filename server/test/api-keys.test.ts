import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  createApiKey,
  createLink,
  createModel,
  createModelBody,
  createUser,
  setPlan,
} from './support/factories.js';
import { createGlb } from './support/model-files.js';
import { discardJobs, dumpDatabase } from './support/state.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createBusinessWithKey() {
  const user = await createUser(server, 'business');
  return { user, apiKey: await createApiKey(server, user) };
}

it.each(['free', 'pro'] as const)('refuses a key on the %s plan', async (planId) => {
  const user = await createUser(server, planId);

  const { body } = await user.http.post('/api-keys').send({ name: 'Web shop' }).expect(403);

  expect(body).toMatchObject({ code: 'plan_limit', limit: 'api_keys' });
});

it('lists a key by its prefix only', async () => {
  const { user, apiKey } = await createBusinessWithKey();

  const { body } = await user.http.get('/api-keys');

  expect(body.items).toEqual([
    {
      id: apiKey.id,
      name: 'Web shop',
      prefix: apiKey.key.slice(0, 10),
      lastUsedAt: null,
      createdAt: expect.any(String),
    },
  ]);
});

it('does not store the key', async () => {
  const { apiKey } = await createBusinessWithKey();

  expect(await dumpDatabase(server)).not.toContain(apiKey.key.slice(10));
});

it("manages its owner's models and links", async () => {
  const { user, apiKey } = await createBusinessWithKey();

  const link = await createLink(apiKey);

  expect((await user.http.get(`/links/${link.id}`)).body.ownerId).toBe(user.id);
});

it('records when a key was last used', async () => {
  const { user, apiKey } = await createBusinessWithKey();

  await apiKey.http.get('/models');

  expect((await user.http.get('/api-keys')).body.items[0].lastUsedAt).toEqual(expect.any(String));
});

it('refuses a USDZ from a key', async () => {
  const { apiKey } = await createBusinessWithKey();

  const { body } = await apiKey.http.post('/models').send(createModelBody({ format: 'usdz' }));

  expect(body.code).toBe('unsupported_format');
});

it('reports a GLB that needs a conversion as failed, since no app will convert it', async () => {
  await discardJobs(server);
  const { apiKey } = await createBusinessWithKey();
  const model = await createModel(apiKey, {
    file: createGlb({ requiredExtension: 'KHR_meshopt_compression' }),
  });

  await server.runJobs();

  expect((await apiKey.http.get(`/models/${model.id}`)).body).toMatchObject({
    shareState: 'failed',
    shareFailureCode: 'unsupported_extension',
  });
});

it('refuses a revoked key', async () => {
  const { user, apiKey } = await createBusinessWithKey();

  await user.http.delete(`/api-keys/${apiKey.id}`).expect(204);

  expect((await apiKey.http.get('/models')).status).toBe(401);
});

it('suspends a key while its owner is on another plan', async () => {
  const { user, apiKey } = await createBusinessWithKey();

  await setPlan(server, user.id, 'pro');
  expect((await apiKey.http.get('/models')).body.code).toBe('plan_limit');

  await setPlan(server, user.id, 'business');
  expect((await apiKey.http.get('/models')).status).toBe(200);
});
