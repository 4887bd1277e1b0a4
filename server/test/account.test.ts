import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { UsersRepository } from '../src/users/users.repository.js';
import {
  createApiKey,
  createCategoryBody,
  createLink,
  createModel,
  createRoomPlanBody,
  createUser,
  PASSWORD,
} from './support/factories.js';
import { createGlb, createPng } from './support/model-files.js';
import { dumpDatabase, listStoredKeys } from './support/state.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

it('lists the plans and their limits with no login', async () => {
  const { body } = await server.http.get('/plans').expect(200);

  expect(body.items).toEqual([
    { id: 'free', maxCloudModels: 5, maxActiveLinks: 1, maxViewsPerLink: 50 },
    { id: 'pro', maxCloudModels: 100, maxActiveLinks: 20, maxViewsPerLink: 2000 },
    { id: 'business', maxCloudModels: 1000, maxActiveLinks: 200, maxViewsPerLink: 10_000 },
  ]);
});

it('reports the plan, usage and subscription', async () => {
  const user = await createUser(server);
  const subscription = { store: 'apple', expiresAt: '2099-01-01T00:00:00.000Z', willRenew: true };
  await server.app.get(UsersRepository).setPlan(user.id, 'pro', subscription);
  await createLink(user);
  await createModel(user);

  const { body } = await user.http.get('/account').expect(200);

  expect(body).toMatchObject({
    plan: { id: 'pro' },
    usage: { cloudModelCount: 2, activeLinkCount: 1, storageBytes: 2 * createGlb().length },
    subscription,
  });
});

it('deletes every row and file of the account', async () => {
  const user = await createUser(server, 'business');
  const link = await createLink(user);
  await user.http.put(`/models/${link.modelId}/thumbnail`).send(createPng()).expect(200);
  await user.http.put(`/categories/${randomUUID()}`).send(createCategoryBody()).expect(200);
  await user.http.put(`/room-plans/${randomUUID()}`).send(createRoomPlanBody()).expect(200);
  await createApiKey(server, user);
  await server.runJobs();
  await server.http.get(`/v/${link.slug}`).expect(200);

  await user.http.delete('/account').expect(204);
  await server.runJobs();

  expect(await dumpDatabase(server)).not.toMatch(
    new RegExp([user.id, user.email, link.id, link.modelId].join('|')),
  );
  expect(await listStoredKeys(server.fileStore)).toEqual([]);
});

it('ends the links of a deleted account', async () => {
  const user = await createUser(server);
  const link = await createLink(user);

  await user.http.delete('/account');

  const { text } = await server.http.get(`/v/${link.slug}`).expect(404);
  expect(text).toContain('This link is no longer available');
});

it('frees the email of a deleted account', async () => {
  const { email, http } = await createUser(server);

  await http.delete('/account');

  expect((await server.http.post('/auth/signup').send({ email, password: PASSWORD })).status).toBe(
    201,
  );
});
