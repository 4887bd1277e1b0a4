import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { PlanId } from '../../src/plans/subscription-plan.js';
import { createGlb } from './model-files.js';
import type { TestServer } from './test-server.js';

export const PASSWORD = 'correct horse battery';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

export function createHttpClient(server: Pick<TestServer, 'url'>, bearerToken: string) {
  return supertest.agent(server.url).auth(bearerToken, { type: 'bearer' });
}

/** Signs up a user. Its `http` sends the access token with every request. */
export async function createUser(server: TestServer, planId: PlanId = 'free') {
  const email = createEmail();
  const { body } = await server.http
    .post('/auth/signup')
    .send({ email, password: PASSWORD })
    .expect(201);
  await setPlan(server, body.user.id, planId);
  return {
    id: body.user.id as string,
    email,
    accessToken: body.accessToken as string,
    refreshToken: body.refreshToken as string,
    http: createHttpClient(server, body.accessToken),
  };
}

export async function setPlan(server: TestServer, userId: string, planId: PlanId): Promise<void> {
  await server.database.query('UPDATE users SET plan_id = $2 WHERE id = $1', [userId, planId]);
}

export function createModelBody(overrides: Record<string, unknown> = {}) {
  return {
    id: randomUUID(),
    name: 'Oak chair',
    source: 'import',
    format: 'glb',
    byteLength: createGlb().byteLength,
    widthCm: 100,
    heightCm: 100,
    depthCm: 100,
    scale: 1,
    updatedAt: '2025-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Creates a model and uploads `file`, by default a 1 m cube. Returns the API's model. */
export async function createModel(
  user: Pick<TestUser, 'http'>,
  { file = createGlb(), ...overrides }: { file?: Uint8Array; [field: string]: unknown } = {},
) {
  const body = createModelBody({ byteLength: file.byteLength, ...overrides });
  await user.http.post('/models').send(body).expect(201);
  return (await user.http.put(`/models/${body.id}/file`).send(Buffer.from(file)).expect(200)).body;
}

/** Creates a link, and a model for it unless `overrides` has a `modelId`. Returns the API's link. */
export async function createLink(
  user: Pick<TestUser, 'http'>,
  overrides: Record<string, unknown> = {},
) {
  const modelId = overrides.modelId ?? (await createModel(user)).id;
  const body = { modelId, expiryDays: 7, viewLimit: 50, ...overrides };
  return (await user.http.post('/links').send(body).expect(201)).body;
}

export function createCategoryBody(overrides: Record<string, unknown> = {}) {
  return { name: 'Chairs', color: 'clay', updatedAt: '2025-01-01T12:00:00.000Z', ...overrides };
}

export function createRoomPlanBody(overrides: Record<string, unknown> = {}) {
  return {
    name: 'Living room',
    unit: 'cm',
    areaM2: 20,
    layout: { walls: [] },
    updatedAt: '2025-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Creates an API key for a Business user. Its `http` sends the key with every request. */
export async function createApiKey(server: TestServer, user: TestUser) {
  const { body } = await user.http.post('/api-keys').send({ name: 'Web shop' }).expect(201);
  return {
    id: body.id as string,
    key: body.key as string,
    http: createHttpClient(server, body.key),
  };
}
