import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../src/http/pagination.js';
import {
  createLink,
  createModel,
  createModelBody,
  createUser,
  setPlan,
} from './support/factories.js';
import { countStatuses } from './support/state.js';
import { startTestServer, type TestServer } from './support/test-server.js';

const EARLIER = '2024-06-01T00:00:00.000Z';
const LATER = '2025-06-01T00:00:00.000Z';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('POST /models', () => {
  it('creates a record with defaults, and returns an upload URL', async () => {
    const user = await createUser(server);
    const request = createModelBody();

    const { body } = await user.http.post('/models').send(request).expect(201);

    expect(body).toMatchObject({
      model: {
        ...request,
        fileId: request.id,
        fileUnit: 'm',
        kind: 'other',
        notes: '',
        categoryId: null,
        fileVersion: 0,
      },
      uploadUrl: `${server.url}/models/${request.id}/file?fileId=${request.id}`,
    });
  });

  it('accepts a repeated request when the plan is full', async () => {
    const user = await createUser(server);
    const requests = Array.from({ length: 5 }, () => createModelBody());
    for (const request of requests) await user.http.post('/models').send(request);

    expect((await user.http.post('/models').send(requests[0])).status).toBe(201);
  });

  it('updates the source of an existing model', async () => {
    const user = await createUser(server);
    const { id } = await createModel(user, { source: 'sample', sampleId: 'armchair' });

    const { body } = await user.http.post('/models').send(createModelBody({ id }));

    expect(body.model).toMatchObject({ source: 'import', sampleId: null });
  });

  it('accepts a flat model', async () => {
    const user = await createUser(server);

    expect((await createModel(user, { heightCm: 0 })).heightCm).toBe(0);
  });

  it.each([
    ['a NUL in the name', { name: 'Oak\0chair' }],
    ['an unpaired surrogate in the notes', { notes: '\ud83d' }],
    ['a blank name', { name: '   ' }],
    ['a name of 61 characters', { name: 'x'.repeat(61) }],
    ['a scale above 10', { scale: 10.1 }],
    ['no extent', { widthCm: 0, heightCm: 0, depthCm: 0 }],
    ['a byteLength above 200 MB', { byteLength: 300_000_000 }],
    ['an invalid timestamp', { updatedAt: 'yesterday' }],
  ])('refuses %s', async (_case, overrides) => {
    const user = await createUser(server);

    const { body } = await user.http.post('/models').send(createModelBody(overrides)).expect(400);

    expect(body.code).toBe('invalid_request');
  });
});

describe('maxCloudModels', () => {
  it('holds under concurrent requests', async () => {
    const user = await createUser(server);

    const responses = await Promise.all(
      Array.from({ length: 30 }, () => user.http.post('/models').send(createModelBody())),
    );

    expect(countStatuses(responses)).toEqual({ 201: 5, 403: 25 });
  });

  it('does not count a deleted model', async () => {
    const user = await createUser(server);
    const models = await Promise.all(Array.from({ length: 5 }, () => createModel(user)));
    await user.http.delete(`/models/${models[0].id}`);

    expect((await user.http.post('/models').send(createModelBody())).status).toBe(201);
  });

  it('keeps the models above the limit after a downgrade, and refuses another', async () => {
    const user = await createUser(server, 'pro');
    await Promise.all(Array.from({ length: 6 }, () => createModel(user)));
    await setPlan(server, user.id, 'free');

    const { body } = await user.http.post('/models').send(createModelBody()).expect(403);

    expect(body).toMatchObject({ code: 'plan_limit', limit: 'cloud_models' });
    expect((await user.http.get('/models')).body.items).toHaveLength(6);
  });
});

describe('GET /models', () => {
  it('returns every model once across pages', async () => {
    const user = await createUser(server, 'business');
    const requests = Array.from({ length: PAGE_SIZE + 1 }, () => createModelBody());
    await Promise.all(requests.map((request) => user.http.post('/models').send(request)));

    const firstPage = (await user.http.get('/models')).body;
    const lastPage = (await user.http.get('/models').query({ cursor: firstPage.nextCursor })).body;

    const ids = [...firstPage.items, ...lastPage.items].map((model) => model.id);
    expect(ids).toEqual(requests.map((request) => request.id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('PATCH /models/:id', () => {
  async function patchNewModel(update: object) {
    const user = await createUser(server);
    const { id } = await createModel(user, { categoryId: 'chairs', notes: 'Oiled' });
    return (await user.http.patch(`/models/${id}`).send(update).expect(200)).body;
  }

  it('changes only the given fields', async () => {
    const model = await patchNewModel({ name: 'Ash chair', categoryId: null, updatedAt: LATER });

    expect(model).toMatchObject({
      name: 'Ash chair',
      categoryId: null,
      notes: 'Oiled',
      updatedAt: LATER,
    });
  });

  it('ignores an edit that is older than the stored one', async () => {
    expect((await patchNewModel({ name: 'Ash chair', updatedAt: EARLIER })).name).toBe('Oak chair');
  });

  it('compares a timestamp with an offset by its instant', async () => {
    const model = await patchNewModel({
      name: 'Ash chair',
      updatedAt: '2025-01-01T13:00:00+02:00',
    });

    expect(model.name).toBe('Oak chair');
  });

  it('clamps an updatedAt in the future', async () => {
    const model = await patchNewModel({ updatedAt: '2999-01-01T00:00:00Z' });

    expect(Date.parse(model.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('ignores the sides and scale of another file', async () => {
    const model = await patchNewModel({
      name: 'Ash chair',
      widthCm: 5,
      scale: 3,
      fileId: 'replaced-file',
    });

    expect(model).toMatchObject({ name: 'Ash chair', widthCm: 100, scale: 1 });
  });

  it.each([
    [{ scale: 2 }, 'preparing'],
    [{ widthCm: 120 }, 'preparing'],
    [{ name: 'Ash chair' }, 'ready'],
  ])('after %j, has shareState %s', async (update, expectedState) => {
    const user = await createUser(server);
    const { id } = await createModel(user);
    await server.database.query("UPDATE models SET share_state = 'ready' WHERE id = $1", [id]);

    const { body } = await user.http.patch(`/models/${id}`).send(update);

    expect(body.shareState).toBe(expectedState);
  });
});

describe('DELETE /models/:id', () => {
  it("revokes the model's links, which keep its name", async () => {
    const user = await createUser(server);
    const link = await createLink(user);

    await user.http.delete(`/models/${link.modelId}`).expect(204);

    expect((await user.http.get(`/links/${link.id}`)).body).toMatchObject({
      status: 'revoked',
      modelName: 'Oak chair',
    });
  });

  it('accepts a repeated request', async () => {
    const user = await createUser(server);
    const { id } = await createModel(user);
    await user.http.delete(`/models/${id}`);

    expect((await user.http.delete(`/models/${id}`)).status).toBe(204);
  });

  it('keeps a model that was edited after deletedAt', async () => {
    const user = await createUser(server);
    const { id } = await createModel(user);

    const { body } = await user.http
      .delete(`/models/${id}`)
      .query({ deletedAt: EARLIER })
      .expect(409);

    expect(body.code).toBe('stale_delete');
    expect((await user.http.get(`/models/${id}`)).status).toBe(200);
  });

  it('refuses to restore the model from an edit made before the deletion', async () => {
    const user = await createUser(server);
    const { id } = await createModel(user);
    await user.http.delete(`/models/${id}`);

    const { body } = await user.http.post('/models').send(createModelBody({ id })).expect(410);

    expect(body.code).toBe('record_deleted');
  });

  it('restores the model from an edit made after the deletion', async () => {
    const user = await createUser(server);
    const { id } = await createModel(user, { updatedAt: EARLIER });
    await user.http.delete(`/models/${id}`).query({ deletedAt: EARLIER }).expect(204);

    expect((await createModel(user, { id, updatedAt: LATER })).fileVersion).toBe(1);
  });
});
