import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createCategoryBody,
  createLink,
  createModel,
  createModelBody,
  createRoomPlanBody,
  createUser,
  type TestUser,
} from './support/factories.js';
import { createGlb } from './support/model-files.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await createUser(server);
});

describe('Content-Type', () => {
  it.each([
    ["curl's default", 'application/x-www-form-urlencoded'],
    ["fetch's default", 'text/plain;charset=UTF-8'],
  ])('reads JSON that is sent with %s', async (_case, contentType) => {
    const body = JSON.stringify(createModelBody());

    const response = await user.http.post('/models').type(contentType).send(body);

    expect(response.status).toBe(201);
  });

  it("stores a file that is sent with the client's JSON header", async () => {
    const { body } = await user.http.post('/models').send(createModelBody());

    const response = await fetch(body.uploadUrl, {
      method: 'PUT',
      headers: { Authorization: `Bearer ${user.accessToken}`, 'Content-Type': 'application/json' },
      body: new Uint8Array(createGlb()),
    });

    expect(await response.json()).toMatchObject({ fileVersion: 1 });
  });
});

describe('text', () => {
  it('refuses Latin-1 bytes in place of storing a damaged name', async () => {
    const bytes = Buffer.from(JSON.stringify(createModelBody({ name: 'Café' })), 'latin1');

    const { body } = await user.http.post('/models').send(bytes);

    expect(body).toEqual({ code: 'invalid_request', message: 'The body is not valid UTF-8' });
  });

  it.each([
    ['emoji', '🪑', '🪑'],
    ['letters with a combining accent', 'e\u0301', 'é'],
  ])('accepts a name of 60 %s', async (_case, character, expectedCharacter) => {
    const model = await createModel(user, { name: character.repeat(60) });

    expect(model.name).toBe(expectedCharacter.repeat(60));
  });

  it('refuses a layout that is nested too deeply to compare', async () => {
    const layout = { walls: JSON.parse('['.repeat(2000) + ']'.repeat(2000)) };

    const { body } = await user.http
      .put(`/room-plans/${randomUUID()}`)
      .send(JSON.stringify(createRoomPlanBody({ layout })));

    expect(body.message).toBe('The body nests more than 32 levels');
  });
});

describe('values', () => {
  it('keeps a model in a category whose id is sent in upper case', async () => {
    const categoryId = randomUUID().toUpperCase();
    const { body } = await user.http.put(`/categories/${categoryId}`).send(createCategoryBody());

    expect((await createModel(user, { categoryId })).categoryId).toBe(body.id);
  });

  it('links a flat model whose depth is rounding noise', async () => {
    const model = await createModel(user, { depthCm: Number.MIN_VALUE, scale: 0.1 });

    expect((await createLink(user, { modelId: model.id })).depthCm).toBe(0);
  });

  it('names the expected format of a timestamp that has no offset', async () => {
    const request = createModelBody({ updatedAt: '2025-01-01T12:00:00' });

    const { body } = await user.http.post('/models').send(request);

    expect(body.message).toContain('updatedAt: Expected a timestamp such as 2025-01-31T12:00:00Z');
  });

  it.each(['/models', '/links', '/changes'])('starts %s at an empty cursor', async (path) => {
    expect((await user.http.get(`${path}?cursor=`)).status).toBe(200);
  });
});

describe('Range and Accept-Encoding', () => {
  it.each(['bytes=-65557', 'items=9999-'])('answers %s with the whole file', async (range) => {
    const { id } = await createModel(user);

    const response = await user.http.get(`/models/${id}/file`).set('Range', range).expect(200);

    expect(response.get('Content-Length')).toBe(`${createGlb().length}`);
  });

  it('sends a readable error in place of a compressed asset', async () => {
    const { text } = await server.http.get('/v/unknown');
    const [assetPath] = /\/viewer\/icon-\w+\.svg/.exec(text)!;

    const response = await server.http.get(assetPath).set('Range', 'bytes=99999999-');

    expect(response.body.code).toBe('range_not_satisfiable');
  });

  it('compresses a list', async () => {
    for (let index = 0; index < 3; index++) await createModel(user);

    const response = await user.http.get('/changes?cursor=0').set('Accept-Encoding', 'gzip');

    expect(response.get('Content-Encoding')).toBe('gzip');
  });
});
