import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../src/http/pagination.js';
import {
  createCategoryBody,
  createModel,
  createModelBody,
  createRoomPlanBody,
  createUser,
  type TestUser,
} from './support/factories.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const NOON = '2025-01-01T12:00:00.000Z';
const ONE_PM = '2025-01-01T13:00:00.000Z';
const TWO_PM = '2025-01-01T14:00:00.000Z';
let user: TestUser;
let id: string;

beforeEach(async () => {
  user = await createUser(server);
  id = randomUUID();
});

async function saveCategory(categoryId: string, overrides = {}) {
  return (await user.http.put(`/categories/${categoryId}`).send(createCategoryBody(overrides)))
    .body;
}

async function saveRoomPlan(overrides = {}) {
  return (await user.http.put(`/room-plans/${id}`).send(createRoomPlanBody(overrides))).body;
}

async function getChanges(cursor?: string) {
  return (await user.http.get('/changes').query({ cursor }).expect(200)).body;
}

describe('categories', () => {
  it('keeps the later of two edits, whichever arrives last', async () => {
    await saveCategory(id, { name: 'Later', updatedAt: TWO_PM });

    expect((await saveCategory(id, { name: 'Earlier', updatedAt: ONE_PM })).name).toBe('Later');
  });

  it('omits a deleted category from the list', async () => {
    await saveCategory(id);

    await user.http.delete(`/categories/${id}`).expect(204);

    expect((await user.http.get('/categories')).body.items).toEqual([]);
  });
});

describe('room plans', () => {
  const FIRST_EDIT = { layout: { walls: [1] }, baseUpdatedAt: NOON, updatedAt: ONE_PM };
  const SECOND_EDIT = { layout: { walls: [2] }, baseUpdatedAt: NOON, updatedAt: TWO_PM };

  it('returns the layout unchanged', async () => {
    const layout = { walls: [{ id: 'a', x1: 0.1 + 0.2 }], roomLabels: [{ name: "Küche '; --" }] };
    await saveRoomPlan({ layout });

    expect((await user.http.get(`/room-plans/${id}`)).body.layout).toEqual(layout);
  });

  it('applies an edit of the stored version with no copy', async () => {
    await saveRoomPlan();

    expect(await saveRoomPlan(FIRST_EDIT)).toMatchObject({
      roomPlan: { layout: FIRST_EDIT.layout, updatedAt: ONE_PM },
      conflictCopy: null,
    });
  });

  it('applies an edit of the stored version from a phone whose clock is behind', async () => {
    await saveRoomPlan({ updatedAt: TWO_PM });

    const { roomPlan } = await saveRoomPlan({ ...FIRST_EDIT, baseUpdatedAt: TWO_PM });

    expect(roomPlan).toMatchObject({
      layout: FIRST_EDIT.layout,
      updatedAt: '2025-01-01T14:00:00.001Z',
    });
  });

  it.each([
    ['last', FIRST_EDIT, SECOND_EDIT],
    ['first', SECOND_EDIT, FIRST_EDIT],
  ])(
    'keeps the earlier edit as a copy when the later one arrives %s',
    async (_order, stored, incoming) => {
      await saveRoomPlan();
      await saveRoomPlan(stored);

      expect(await saveRoomPlan(incoming)).toMatchObject({
        roomPlan: { id, layout: SECOND_EDIT.layout },
        conflictCopy: { name: 'Living room (copy)', layout: FIRST_EDIT.layout },
      });
    },
  );

  it.each([
    ['winning', FIRST_EDIT, SECOND_EDIT],
    ['losing', SECOND_EDIT, FIRST_EDIT],
  ])('makes no second copy when the %s request is retried', async (_outcome, stored, incoming) => {
    await saveRoomPlan(stored);
    await saveRoomPlan(incoming);

    await saveRoomPlan(incoming);

    expect((await user.http.get('/room-plans')).body.items).toHaveLength(2);
  });

  it("sees no conflict with the same phone's unacknowledged write", async () => {
    await saveRoomPlan({ ...FIRST_EDIT, deviceId: 'phone' });

    expect((await saveRoomPlan({ ...SECOND_EDIT, deviceId: 'phone' })).conflictCopy).toBeNull();
  });

  it("shortens a copy's name to 60 characters without splitting an emoji", async () => {
    const name = '🛋'.repeat(60);
    await saveRoomPlan({ ...FIRST_EDIT, name });

    expect((await saveRoomPlan(SECOND_EDIT)).conflictCopy.name).toBe(`${'🛋'.repeat(53)} (copy)`);
  });

  it('refuses a request above 1 MiB', async () => {
    expect((await saveRoomPlan({ layout: { notes: 'x'.repeat(1_100_000) } })).code).toBe(
      'payload_too_large',
    );
  });

  it('refuses a NUL inside the layout', async () => {
    expect((await saveRoomPlan({ layout: { roomLabels: [{ name: '\0' }] } })).code).toBe(
      'invalid_request',
    );
  });
});

describe('GET /changes', () => {
  it('returns every type of record from the start', async () => {
    const model = await createModel(user);
    const category = await saveCategory(randomUUID());
    const { roomPlan } = await saveRoomPlan();

    expect(await getChanges()).toMatchObject({
      models: [model],
      categories: [category],
      roomPlans: [roomPlan],
      tombstones: [],
      hasMore: false,
    });
  });

  it('returns only what changed after the cursor', async () => {
    await saveCategory(randomUUID());
    const { cursor } = await getChanges();

    const category = await saveCategory(id);

    expect((await getChanges(cursor)).categories).toEqual([category]);
  });

  it('omits a model until its file is uploaded', async () => {
    await user.http.post('/models').send(createModelBody()).expect(201);

    expect((await getChanges()).models).toEqual([]);
  });

  it('returns a tombstone in place of a deleted record', async () => {
    await saveRoomPlan();

    await user.http.delete(`/room-plans/${id}`).query({ deletedAt: ONE_PM });

    expect(await getChanges()).toMatchObject({
      roomPlans: [],
      tombstones: [{ type: 'roomPlan', id, deletedAt: ONE_PM }],
    });
  });

  it('returns a record again after a stale deletion', async () => {
    const category = await saveCategory(id, { updatedAt: TWO_PM });
    const { cursor } = await getChanges();

    await user.http.delete(`/categories/${id}`).query({ deletedAt: ONE_PM }).expect(409);

    expect((await getChanges(cursor)).categories).toEqual([category]);
  });

  it('starts over for a cursor beyond the last change', async () => {
    const category = await saveCategory(id);

    expect((await getChanges('999')).categories).toEqual([category]);
  });

  it('splits a backlog of mixed records into pages', async () => {
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => saveCategory(randomUUID())));
    const { roomPlan } = await saveRoomPlan();

    const firstPage = await getChanges();

    expect(firstPage).toMatchObject({
      categories: { length: PAGE_SIZE },
      roomPlans: [],
      hasMore: true,
    });
    expect(await getChanges(firstPage.cursor)).toMatchObject({
      categories: [],
      roomPlans: [roomPlan],
      hasMore: false,
    });
  });

  it('ends a page after 2 MiB of layouts', async () => {
    const body = createRoomPlanBody({ layout: { notes: 'x'.repeat(800_000) } });
    for (let index = 0; index < 4; index++) {
      await user.http.put(`/room-plans/${randomUUID()}`).send(body).expect(200);
    }

    const firstPage = await getChanges();
    const lastPage = await getChanges(firstPage.cursor);

    expect([firstPage.roomPlans.length, lastPage.roomPlans.length]).toEqual([3, 1]);
  });

  it('skips no write that commits while a phone is pulling', async () => {
    const expectedIds = Array.from({ length: 120 }, () => randomUUID());
    let isWriting = true;
    const writes = Promise.all(expectedIds.map((categoryId) => saveCategory(categoryId))).finally(
      () => (isWriting = false),
    );

    const pulledIds: string[] = [];
    let changes = { cursor: '0', hasMore: true, categories: [] as { id: string }[] };
    for (let isLastPull = false; !isLastPull || changes.hasMore;) {
      isLastPull = !isWriting;
      changes = await getChanges(changes.cursor);
      pulledIds.push(...changes.categories.map((category) => category.id));
    }
    await writes;

    expect(pulledIds.sort()).toEqual(expectedIds.sort());
  });
});
