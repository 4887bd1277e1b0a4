import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  createLink,
  createModel,
  createUser,
  type TestUser,
} from '../../../test/support/factories.js';
import { createGlb, createUsdz } from '../../../test/support/model-files.js';
import { downloadShareFiles, findSharePaths } from '../../../test/support/share-page.js';
import { startTestServer, type TestServer } from '../../../test/support/test-server.js';
import { measureGlb, measureUsdz } from './inspect-files.js';
import { editCube, editManifest } from './source-files.js';

const ONE_METER_CUBE = [-500, 0, -500, 500, 1000, 500];
const TWO_METER_CUBE = [-1000, 0, -1000, 1000, 2000, 1000];

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  user = await createUser(server, 'business');
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

async function createModelWithLink(overrides = {}) {
  const modelId = (await createModel(user, overrides)).id;
  return { modelId, slug: (await createLink(user, { modelId })).slug };
}

async function doubleScale(modelId: string) {
  const body = { scale: 2, updatedAt: new Date().toISOString() };
  await user.http.patch(`/models/${modelId}`).send(body).expect(200);
}

async function measureShareFiles(slug: string) {
  const { webGlb, compatibleGlb, usdz } = await downloadShareFiles(server, slug);
  return [await measureGlb(webGlb), await measureGlb(compatibleGlb), measureUsdz(usdz)];
}

it('stands a cube that is centered on its origin on the floor in all three files', async () => {
  const { slug } = await createModelWithLink();

  await server.runJobs();

  expect(await measureShareFiles(slug)).toEqual(Array(3).fill(ONE_METER_CUBE));
});

it('scales a file in millimeters to the stored size', async () => {
  const { slug } = await createModelWithLink({ file: createGlb({ sideM: 1000 }) });

  await server.runJobs();

  expect(await measureShareFiles(slug)).toEqual(Array(3).fill(ONE_METER_CUBE));
});

it('derives a USDZ model from the GLB that the app converted', async () => {
  const { modelId, slug } = await createModelWithLink({ format: 'usdz', file: createUsdz() });
  await user.http.put(`/models/${modelId}/glb`).send(createGlb()).expect(200);

  await server.runJobs();

  expect(await measureShareFiles(slug)).toEqual(Array(3).fill(ONE_METER_CUBE));
});

it('shows a replaced file under the same link', async () => {
  const { modelId, slug } = await createModelWithLink();
  await server.runJobs();
  const slab = await editCube(({ node }) => node.setScale([1, 0.5, 1]));
  const updatedAt = new Date().toISOString();
  const replacement = { id: modelId, fileId: randomUUID(), heightCm: 50, updatedAt };

  await createModel(user, { ...replacement, file: slab });
  await server.runJobs();

  expect(await measureShareFiles(slug)).toEqual(Array(3).fill([-500, 0, -500, 500, 500, 500]));
});

describe('a change of scale', () => {
  it('doubles all three files at scale 2', async () => {
    const { modelId, slug } = await createModelWithLink();
    await server.runJobs();

    await doubleScale(modelId);
    await server.runJobs();

    expect(await measureShareFiles(slug)).toEqual(Array(3).fill(TWO_METER_CUBE));
  });

  it('withdraws the page and the files of the previous size at once', async () => {
    const { modelId, slug } = await createModelWithLink();
    await server.runJobs();
    const { usdz } = findSharePaths((await server.http.get(`/v/${slug}`)).text)!;

    await doubleScale(modelId);

    expect((await server.http.get(`/v/${slug}`)).status).toBe(202);
    expect((await server.http.get(usdz)).status).toBe(404);
  });

  it('serves no file of the new size to a page that shows the previous one', async () => {
    const { modelId, slug } = await createModelWithLink();
    await server.runJobs();
    const { usdz } = findSharePaths((await server.http.get(`/v/${slug}`)).text)!;

    await doubleScale(modelId);
    await server.runJobs();

    expect((await server.http.get(usdz)).status).toBe(404);
  });

  it('discards the result of a job that was already running', async () => {
    await server.runJobs();
    const { modelId, slug } = await createModelWithLink();
    const readFile = server.fileStore.read.bind(server.fileStore);
    vi.spyOn(server.fileStore, 'read').mockImplementationOnce(async (key) => {
      await doubleScale(modelId);
      return readFile(key);
    });

    await server.runJobs();

    expect(await measureShareFiles(slug)).toEqual(Array(3).fill(TWO_METER_CUBE));
  });
});

describe('a model that cannot be processed', () => {
  const file = editManifest((manifest) => (manifest.scenes[0].nodes = []));

  it('reports the cause to its owner', async () => {
    const { modelId } = await createModelWithLink({ file });

    await server.runJobs();

    const { body } = await user.http.get(`/models/${modelId}`);
    expect(body).toMatchObject({ shareState: 'failed', shareFailureCode: 'no_geometry' });
  });

  it('has a page that says so', async () => {
    const { slug } = await createModelWithLink({ file });

    await server.runJobs();

    expect((await server.http.get(`/v/${slug}`)).text).toContain('This model can’t be shown');
  });
});
