import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createApiKey,
  createCategoryBody,
  createLink,
  createModelBody,
  createRoomPlanBody,
  createUser,
  type TestUser,
} from './support/factories.js';
import { createGlb, createPng } from './support/model-files.js';
import { startTestServer, type TestServer } from './support/test-server.js';

const LATER = '2025-06-01T00:00:00.000Z';
const LINK_SETTINGS = { expiryDays: 7, viewLimit: 50 };
const MODEL_ID = randomUUID();

/** Every route that needs a login: the body that another user sends, and the expected status. */
const PRIVATE_ROUTES: [route: string, expectedStatus: number, body?: object][] = [
  ['GET /account', 200],
  ['DELETE /account', 204],
  ['GET /api-keys', 200],
  ['POST /api-keys', 201, { name: 'Other key' }],
  ['DELETE /api-keys/:id', 404],
  ['POST /billing/purchases', 503, { store: 'apple', receipt: 'receipt' }],
  ['GET /categories', 200],
  // Categories and room plans are keyed by owner and id, so a PUT creates the caller's own record.
  ['PUT /categories/:id', 200, createCategoryBody({ name: 'Other', updatedAt: LATER })],
  ['DELETE /categories/:id', 404],
  ['GET /changes', 200],
  ['GET /links', 200],
  ['POST /links', 404, { modelId: MODEL_ID, ...LINK_SETTINGS }],
  ['POST /links/batch', 404, { modelIds: [MODEL_ID], ...LINK_SETTINGS }],
  ['GET /links/:id', 404],
  ['GET /links/:id/views', 404],
  ['PATCH /links/:id', 404, { action: 'pause' }],
  ['POST /links/:id/revoke', 404],
  ['GET /models', 200],
  ['POST /models', 404, createModelBody({ id: MODEL_ID, name: 'Other', updatedAt: LATER })],
  ['GET /models/:id', 404],
  ['PATCH /models/:id', 404, { name: 'Other' }],
  ['DELETE /models/:id', 404],
  ['GET /models/:id/file', 404],
  ['PUT /models/:id/file', 404, createGlb()],
  ['GET /models/:id/glb', 404],
  ['PUT /models/:id/glb', 404, createGlb({ sideM: 2 })],
  ['GET /models/:id/thumbnail', 404],
  ['PUT /models/:id/thumbnail', 404, createPng()],
  ['GET /room-plans', 200],
  ['GET /room-plans/:id', 404],
  ['PUT /room-plans/:id', 200, createRoomPlanBody({ name: 'Other', updatedAt: LATER })],
  ['DELETE /room-plans/:id', 404],
];

const PUBLIC_PATH_PATTERN =
  /^\/(auth\/|v\/|viewer\/|docs|openapi\.json$|\.well-known\/|health$|ready$|plans$|billing\/apple\/notifications$)/;

let server: TestServer;
let owner: TestUser;
let ownerKey: Awaited<ReturnType<typeof createApiKey>>;
let idByCollection: Record<string, string>;

beforeAll(async () => {
  server = await startTestServer();
  owner = await createUser(server, 'business');
  ownerKey = await createApiKey(server, owner);
  await owner.http
    .post('/models')
    .send(createModelBody({ id: MODEL_ID }))
    .expect(201);
  await owner.http.put(`/models/${MODEL_ID}/file`).send(createGlb()).expect(200);
  await owner.http.put(`/models/${MODEL_ID}/glb`).send(createGlb()).expect(200);
  await owner.http.put(`/models/${MODEL_ID}/thumbnail`).send(createPng()).expect(200);
  const link = await createLink(owner, { modelId: MODEL_ID });
  idByCollection = {
    'api-keys': ownerKey.id,
    categories: randomUUID(),
    links: link.id,
    models: MODEL_ID,
    'room-plans': randomUUID(),
  };
  await owner.http
    .put(`/categories/${idByCollection.categories}`)
    .send(createCategoryBody())
    .expect(200);
  await owner.http
    .put(`/room-plans/${idByCollection['room-plans']}`)
    .send(createRoomPlanBody())
    .expect(200);
});
afterAll(() => server.close());

/** Calls `route` with the id of the owner's record. */
function callRoute(http: TestServer['http'], route: string, body?: object) {
  const [method, pattern] = route.split(' ') as [string, string];
  const path = pattern.replace(':id', idByCollection[pattern.split('/')[1]!]!);
  return http[method.toLowerCase() as 'get'](path).send(body);
}

async function readOwnerData(): Promise<string> {
  const responses = await Promise.all(
    ['/account', '/changes', '/links', '/api-keys'].map((path) => owner.http.get(path).expect(200)),
  );
  return JSON.stringify(
    responses.map((response) => response.body),
    (key, value) => (key === 'serverTime' ? undefined : value),
  );
}

it('covers every route that is not meant to be public', () => {
  const routes = server.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap(({ route }) =>
      route && !PUBLIC_PATH_PATTERN.test(route.path) ? [route] : [],
    )
    .map((route) => `${route.stack[0]!.method.toUpperCase()} ${route.path}`);

  expect(routes.sort()).toEqual(PRIVATE_ROUTES.map(([route]) => route).sort());
});

describe.each(
  PRIVATE_ROUTES.map(([route, expectedStatus, body]) => ({ route, expectedStatus, body })),
)('$route', ({ route, expectedStatus, body }) => {
  it('refuses a request with no token', async () => {
    expect((await callRoute(server.http, route, body)).status).toBe(401);
  });

  it("neither shows nor changes the owner's data for another user", async () => {
    const otherUser = await createUser(server, 'business');
    const expectedData = await readOwnerData();

    const response = await callRoute(otherUser.http, route, body);

    expect(response.status).toBe(expectedStatus);
    expect(response.text).not.toMatch(
      new RegExp(`${owner.id}|${owner.email}|Oak chair|Chairs|Living room|Web shop`),
    );
    expect(await readOwnerData()).toBe(expectedData);
  });
});

it.each(PRIVATE_ROUTES.map(([route]) => route).filter((route) => !/ \/(models|links)/.test(route)))(
  'refuses an API key on %s',
  async (route) => {
    expect((await callRoute(ownerKey.http, route)).status).toBe(401);
  },
);
