import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createLink, createModel, createUser, type TestUser } from './support/factories.js';
import { discardJobs } from './support/state.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;
let shop: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  shop = await createUser(server);
  await discardJobs(server);
});

/** Returns the models that wait for their share files, in the order in which workers take them. */
async function listQueuedModelIds(): Promise<string[]> {
  const jobs = await server.database.query(
    "SELECT split_part(key, ':', 2) AS id FROM graphile_worker.jobs ORDER BY priority, run_at",
  );
  return jobs.map((job) => job.id);
}

it("derives an account's model before the rest of another account's bulk upload", async () => {
  const [firstModel, secondModel] = [await createModel(shop), await createModel(shop)];

  const otherModel = await createModel(await createUser(server));

  expect(await listQueuedModelIds()).toEqual([firstModel.id, otherModel.id, secondModel.id]);
});

it('derives a model first once it has a link', async () => {
  const unlinkedModel = await createModel(shop);

  const link = await createLink(shop);

  expect(await listQueuedModelIds()).toEqual([link.modelId, unlinkedModel.id]);
});

it('keeps a linked model first after its scale changes', async () => {
  const unlinkedModel = await createModel(shop);
  const link = await createLink(shop);

  await shop.http.patch(`/models/${link.modelId}`).send({ scale: 2 }).expect(200);

  expect(await listQueuedModelIds()).toEqual([link.modelId, unlinkedModel.id]);
});
