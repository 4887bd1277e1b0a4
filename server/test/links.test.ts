import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../src/http/pagination.js';
import {
  createLink,
  createModel,
  createModelBody,
  createUser,
  type TestUser,
} from './support/factories.js';
import { discardJobs, exhaustLink, expireLink } from './support/state.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function getRemainingDays(link: { expiresAt: string; serverTime: string }): number {
  return (Date.parse(link.expiresAt) - Date.parse(link.serverTime)) / 86_400_000;
}

async function createLinkFixture(overrides: Record<string, unknown> = {}) {
  const user = await createUser(server, 'pro');
  const link = await createLink(user, overrides);
  const patchLink = async (body: object) =>
    (await user.http.patch(`/links/${link.id}`).send(body)).body;
  return { user, link, patchLink };
}

const postLink = (user: TestUser, overrides: object) =>
  user.http.post('/links').send({ expiryDays: 7, viewLimit: 50, ...overrides });

describe('POST /links', () => {
  it('creates an active link with no views and seven days left', async () => {
    const { link } = await createLinkFixture();

    expect(link).toMatchObject({
      status: 'active',
      viewCount: 0,
      viewLimit: 50,
      slug: expect.stringMatching(/^\w{10}$/),
      url: `${server.url}/v/${link.slug}`,
    });
    expect(getRemainingDays(link)).toBe(7);
  });

  it("returns the model's name and true size", async () => {
    const user = await createUser(server);
    const model = await createModel(user, { heightCm: 80, scale: 2 });

    expect(await createLink(user, { modelId: model.id })).toMatchObject({
      modelName: 'Oak chair',
      widthCm: 200,
      heightCm: 160,
    });
  });

  it('returns a lazy iframe that may use WebXR, followed by a plain link', async () => {
    const { link } = await createLinkFixture();

    const [iframe, paragraph] = link.embedSnippet.split('\n');

    expect(iframe).toMatch(
      new RegExp(`^<iframe src="${link.url}" .*loading="lazy" allow="xr-spatial-tracking"`),
    );
    expect(paragraph).toContain(`<a href="${link.url}"`);
  });

  it("keeps the model's name as text in the embed snippet", async () => {
    const user = await createUser(server);
    const model = await createModel(user, { name: '"></script><img src=x onerror=alert(1)>' });

    const { embedSnippet } = await createLink(user, { modelId: model.id });

    expect(embedSnippet).toContain('&quot;&gt;&lt;/script&gt;&lt;img');
    expect(embedSnippet).not.toContain('<img');
  });

  it('offers the derived poster as the thumbnail of a model that has none', async () => {
    await discardJobs(server);
    const { user, link } = await createLinkFixture();
    await server.runJobs();

    const { thumbnailUrl } = (await user.http.get(`/links/${link.id}`)).body;

    expect((await user.http.get(new URL(thumbnailUrl).pathname)).type).toBe('image/jpeg');
  });

  it.each([
    { expiryDays: 5 },
    { viewLimit: 9 },
    { viewLimit: 10_001 },
    { buyUrl: 'http://shop.example.test' },
    { buyUrl: 'javascript:alert(1)' },
  ])('refuses %j', async (overrides) => {
    const user = await createUser(server, 'business');
    const model = await createModel(user);

    expect((await postLink(user, { modelId: model.id, ...overrides })).status).toBe(400);
  });

  it('normalizes a pasted buyUrl', async () => {
    const { link } = await createLinkFixture({ buyUrl: ' HTTPS://Shop.example.test/oak chair ' });

    expect(link.buyUrl).toBe('https://shop.example.test/oak%20chair');
  });

  it('refuses a model whose file is not uploaded', async () => {
    const user = await createUser(server);
    const { body } = await user.http.post('/models').send(createModelBody());

    expect((await postLink(user, { modelId: body.model.id })).body.code).toBe('model_not_uploaded');
  });
});

describe('POST /links/batch', () => {
  const postBatch = (user: TestUser, modelIds: string[]) =>
    user.http.post('/links/batch').send({ modelIds, expiryDays: 30, viewLimit: 50 });

  it('creates one link for each model, in order', async () => {
    const user = await createUser(server, 'pro');
    const modelIds = [(await createModel(user)).id, (await createModel(user)).id];

    const { body } = await postBatch(user, modelIds).expect(201);

    expect(body.items.map((link: any) => link.modelId)).toEqual(modelIds);
  });

  it('creates none when one model is unknown', async () => {
    const user = await createUser(server, 'pro');

    await postBatch(user, [(await createModel(user)).id, randomUUID()]).expect(404);

    expect((await user.http.get('/links')).body.items).toEqual([]);
  });

  it('creates none when they would exceed maxActiveLinks', async () => {
    const user = await createUser(server);

    await postBatch(user, [(await createModel(user)).id, (await createModel(user)).id]).expect(403);

    expect((await user.http.get('/links')).body.items).toEqual([]);
  });
});

describe('GET /links', () => {
  it('lists newest first across pages', async () => {
    const user = await createUser(server, 'business');
    const model = await createModel(user);
    const revokedLink = await createLink(user, { modelId: model.id });
    await user.http.post(`/links/${revokedLink.id}/revoke`).expect(200);
    const expectedIds = [revokedLink.id];
    while (expectedIds.length <= PAGE_SIZE) {
      expectedIds.unshift((await createLink(user, { modelId: model.id })).id);
    }

    const firstPage = (await user.http.get('/links')).body;
    const lastPage = (await user.http.get('/links').query({ cursor: firstPage.nextCursor })).body;

    expect([...firstPage.items, ...lastPage.items].map((link) => link.id)).toEqual(expectedIds);
  });

  it('lists 30 days of views, with zeros for days that had none', async () => {
    const { user, link } = await createLinkFixture();
    const date = new Date(Date.now() - 5 * 86_400_000).toISOString().slice(0, 10);
    await server.database.query('INSERT INTO link_daily_views VALUES ($1, $2, 4)', [link.id, date]);

    const { items } = (await user.http.get(`/links/${link.id}/views`)).body;

    expect(items).toHaveLength(30);
    expect(items.filter((day: any) => day.viewCount !== 0)).toEqual([{ date, viewCount: 4 }]);
  });
});

describe('status', () => {
  it('orders revoked, expired, limit_reached, paused', async () => {
    const { user, link, patchLink } = await createLinkFixture();
    const steps = [
      () => patchLink({ action: 'pause' }),
      () => exhaustLink(server, link.id),
      () => expireLink(server, link.id),
      () => user.http.post(`/links/${link.id}/revoke`),
    ];

    const statuses: string[] = [];
    for (const runStep of steps) {
      await runStep();
      statuses.push((await user.http.get(`/links/${link.id}`)).body.status);
    }

    expect(statuses).toEqual(['paused', 'limit_reached', 'expired', 'revoked']);
  });
});

describe('PATCH /links/:id', () => {
  it('resumes a paused link', async () => {
    const { patchLink } = await createLinkFixture();
    await patchLink({ action: 'pause' });

    expect((await patchLink({ action: 'resume' })).status).toBe('active');
  });

  it.each([
    [7, 30, 37],
    [90, 7, 90],
  ])(
    'extends a link with %i days left by %i days to %i',
    async (remainingDays, expiryDays, expectedDays) => {
      const { patchLink } = await createLinkFixture({ expiryDays: remainingDays });

      expect(getRemainingDays(await patchLink({ action: 'extend', expiryDays }))).toBeCloseTo(
        expectedDays,
      );
    },
  );

  it('extends an expired link from now, and clears its pause', async () => {
    const { link, patchLink } = await createLinkFixture();
    await patchLink({ action: 'pause' });
    await expireLink(server, link.id);

    const extended = await patchLink({ action: 'extend', expiryDays: 1 });

    expect([extended.status, getRemainingDays(extended)]).toEqual(['active', 1]);
  });

  it('keeps the pause when a link that has not ended is extended', async () => {
    const { patchLink } = await createLinkFixture();
    await patchLink({ action: 'pause' });

    expect((await patchLink({ action: 'extend', expiryDays: 7 })).status).toBe('paused');
  });

  it('reactivates a link by raising its limit', async () => {
    const { link, patchLink } = await createLinkFixture();
    await exhaustLink(server, link.id);

    expect(await patchLink({ action: 'raise_limit', viewLimit: 100 })).toMatchObject({
      status: 'active',
      viewCount: 50,
      viewLimit: 100,
    });
  });

  it('refuses to lower the limit', async () => {
    const { patchLink } = await createLinkFixture();

    expect((await patchLink({ action: 'raise_limit', viewLimit: 20 })).code).toBe(
      'view_limit_too_low',
    );
  });

  it('refuses to resume an expired link', async () => {
    const { link, patchLink } = await createLinkFixture();
    await expireLink(server, link.id);

    expect((await patchLink({ action: 'resume' })).code).toBe('link_ended');
  });

  it('clears the buyUrl', async () => {
    const { patchLink } = await createLinkFixture({ buyUrl: 'https://shop.example.test/' });

    expect((await patchLink({ action: 'set_buy_url', buyUrl: null })).buyUrl).toBeNull();
  });

  it.each([
    { action: 'resume' },
    { action: 'extend', expiryDays: 7 },
    { action: 'raise_limit', viewLimit: 100 },
  ])('refuses to $action a revoked link', async (request) => {
    const { user, link, patchLink } = await createLinkFixture();
    await user.http.post(`/links/${link.id}/revoke`).expect(200);

    expect((await patchLink(request)).code).toBe('link_revoked');
  });
});
