import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  createLink,
  createModel,
  createUser,
  setPlan,
  type TestUser,
} from './support/factories.js';
import { countStatuses, exhaustLink, expireLink } from './support/state.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const postLink = (user: TestUser, modelId: string, viewLimit = 50) =>
  user.http.post('/links').send({ modelId, expiryDays: 7, viewLimit });
const patchLink = (user: TestUser, linkId: string, body: object) =>
  user.http.patch(`/links/${linkId}`).send(body);

async function listStatuses(user: TestUser): Promise<string[]> {
  return (await user.http.get('/links')).body.items.map((link: any) => link.status);
}

it('acceptance check 10: a Free user with one active link gets plan_limit, and no link is made', async () => {
  const user = await createUser(server);
  const link = await createLink(user);

  const { body } = await postLink(user, link.modelId).expect(403);

  expect(body).toMatchObject({ code: 'plan_limit', limit: 'active_links' });
  expect(await listStatuses(user)).toEqual(['active']);
});

it('acceptance check 11: a link with 10 of 10 views is limit_reached, and its page says so', async () => {
  const user = await createUser(server);
  const link = await createLink(user, { viewLimit: 10 });

  await exhaustLink(server, link.id);

  expect(await listStatuses(user)).toEqual(['limit_reached']);
  expect((await server.http.get(`/v/${link.slug}`)).text).toContain(
    'This link is no longer available',
  );
});

it('holds maxActiveLinks under concurrent creation', async () => {
  const user = await createUser(server, 'pro');
  const model = await createModel(user);

  const responses = await Promise.all(Array.from({ length: 40 }, () => postLink(user, model.id)));

  expect(countStatuses(responses)).toEqual({ 201: 20, 403: 20 });
});

it('cannot exceed the limit by pausing one link, creating another and resuming the first', async () => {
  const user = await createUser(server);
  const firstLink = await createLink(user);
  await patchLink(user, firstLink.id, { action: 'pause' });
  await createLink(user);

  await patchLink(user, firstLink.id, { action: 'resume' }).expect(403);

  expect(await listStatuses(user)).toEqual(['active', 'paused']);
});

it('holds maxActiveLinks when paused links are resumed concurrently', async () => {
  const user = await createUser(server);
  const linkIds: string[] = [];
  while (linkIds.length < 5) {
    const { id } = await createLink(user);
    await patchLink(user, id, { action: 'pause' });
    linkIds.push(id);
  }

  const responses = await Promise.all(
    linkIds.map((id) => patchLink(user, id, { action: 'resume' })),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 403: 4 });
});

it.each([
  [{ action: 'extend', expiryDays: 7 }, expireLink],
  [{ action: 'raise_limit', viewLimit: 50 }, exhaustLink],
])('refuses %j when the reactivated link would exceed the limit', async (request, endLink) => {
  const user = await createUser(server);
  const endedLink = await createLink(user, { viewLimit: 10 });
  await endLink(server, endedLink.id);
  await createLink(user);

  expect((await patchLink(user, endedLink.id, request)).body.limit).toBe('active_links');
});

it('refuses to create a link above maxViewsPerLink', async () => {
  const user = await createUser(server);
  const model = await createModel(user);

  expect((await postLink(user, model.id, 51).expect(403)).body.limit).toBe('views_per_link');
});

it('refuses to raise a limit above maxViewsPerLink', async () => {
  const user = await createUser(server);
  const link = await createLink(user);

  await patchLink(user, link.id, { action: 'raise_limit', viewLimit: 51 }).expect(403);

  expect((await user.http.get(`/links/${link.id}`)).body.viewLimit).toBe(50);
});

it('keeps active links running after a downgrade, and refuses to extend them', async () => {
  const user = await createUser(server, 'pro');
  const [link] = [await createLink(user), await createLink(user)];
  await setPlan(server, user.id, 'free');

  await patchLink(user, link.id, { action: 'extend', expiryDays: 7 }).expect(403);

  expect(await listStatuses(user)).toEqual(['active', 'active']);
});
