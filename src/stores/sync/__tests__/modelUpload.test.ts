import { createGlb, createUsdz } from '../../../../dev/factories/glb';
import { createMemoryServer } from '../../../../dev/memory-server/memoryServer';
import {
  createErrorResponse,
  installFakeClock,
  startTestPhone,
} from '../../../../dev/testing/testPhone';

let server;
let phone;

beforeEach(async () => {
  installFakeClock();
  server = createMemoryServer();
  phone = await startTestPhone(server, 'free');
  await phone.sync();
});

const isFileUpload = (route) => /^PUT .*\/file$/.test(route);
const countFileUploads = () => phone.routes.filter(isFileUpload).length;

async function fetchServerModels() {
  return (await phone.services.api.client.GET('/models')).data.items;
}

/** Holds file uploads until the returned function is called. */
function holdFileUploads() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.intercept((route, send) => (isFileUpload(route) ? released.then(send) : send()));
  return release;
}

it('uploads a new model with its thumbnail without being asked', async () => {
  const { id } = await phone.importModel('Chair');

  await jest.advanceTimersByTimeAsync(1_000);

  expect(phone.getSyncStatus(id)).toEqual({ state: 'synced' });
  expect(await fetchServerModels()).toMatchObject([{ id, fileVersion: 1, hasThumbnail: true }]);
});

it('uploads a converted GLB beside a USDZ', async () => {
  await phone.importModel('Chair', createUsdz());

  await phone.sync();

  expect(await fetchServerModels()).toMatchObject([{ format: 'usdz', hasGlb: true }]);
});

it('queues offline and uploads on reconnect', async () => {
  phone.scenario.setState({ isOnline: false });
  const { id } = await phone.importModel('Chair');
  await jest.advanceTimersByTimeAsync(1_000);
  expect(phone.getSyncStatus(id)).toEqual({ state: 'local', reason: 'queued' });

  phone.scenario.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(1);

  expect(phone.getSyncStatus(id)).toEqual({ state: 'synced' });
});

describe('after a 5xx', () => {
  beforeEach(() => {
    phone.intercept((route, send) =>
      isFileUpload(route) ? createErrorResponse(500, 'internal_error') : send(),
    );
  });

  it('shows the error until a retry succeeds', async () => {
    const { id } = await phone.importModel('Chair');
    await phone.sync();
    expect(phone.getSyncStatus(id).state).toBe('error');

    phone.intercept();
    await jest.advanceTimersByTimeAsync(3_000);

    expect(phone.getSyncStatus(id).state).toBe('synced');
  });

  it('backs off exponentially', async () => {
    await phone.importModel('Chair');

    await jest.advanceTimersByTimeAsync(120_000);

    // The nth delay is between 2^(n-1) and 2^n seconds.
    expect([6, 7]).toContain(countFileUploads());
  });
});

describe('over the plan limit', () => {
  let models;

  beforeEach(async () => {
    models = [];
    for (const name of ['A', 'B', 'C', 'D', 'E', 'F']) models.push(await phone.importModel(name));
    await phone.sync();
  });

  it('keeps the extra model local and opens the upgrade sheet', () => {
    expect(phone.getSyncStatus(models[5].id)).toEqual({ state: 'local', reason: 'plan_limit' });
    expect(phone.stores.upgradePrompt.getState().limit).toBe('cloud_models');
  });

  it('rejects an upload on request', async () => {
    const upload = phone.stores.sync.getState().uploadModel(models[5].id);

    await expect(upload).rejects.toMatchObject({ code: 'plan_limit' });
  });

  it('uploads the extra model once another is deleted', async () => {
    await phone.stores.models.getState().deleteModel(models[0].id);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(phone.getSyncStatus(models[5].id)).toEqual({ state: 'synced' });
  });
});

describe('during an upload', () => {
  let release;
  let model;

  beforeEach(async () => {
    release = holdFileUploads();
    model = await phone.importModel('Chair');
    await jest.advanceTimersByTimeAsync(1_000);
  });

  it('reports the uploading state', () => {
    expect(phone.getSyncStatus(model.id)).toEqual({ state: 'uploading', progress: 0 });
  });

  it('keeps an edit and sends the file once', async () => {
    await phone.stores.models.getState().updateModel(model.id, { name: 'Oak chair' });

    release();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(phone.listModelNames()).toEqual(['Oak chair']);
    expect(await fetchServerModels()).toMatchObject([{ name: 'Oak chair' }]);
    expect(countFileUploads()).toBe(1);
  });

  it('honors a deletion', async () => {
    await phone.stores.models.getState().deleteModel(model.id);

    release();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(phone.listModels()).toEqual([]);
    expect(await fetchServerModels()).toEqual([]);
  });

  it('uploads a replacement file', async () => {
    const uri = phone.services.fileStorage.addExternalFile('new.glb', createGlb({ widthCm: 25 }));
    const staged = await phone.stores.modelImporter.stageFile({ uri });
    await phone.stores.modelImporter.replaceFile(staged, model.id, 'm');

    release();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await fetchServerModels()).toMatchObject([{ fileId: staged.fileId, widthCm: 25 }]);
  });

  it('still syncs other records', async () => {
    await phone.stores.categories.getState().createCategory({ name: 'Chairs', color: 'clay' });

    await jest.advanceTimersByTimeAsync(1_000);

    expect(phone.stores.sync.getState().pendingCount).toBe(1);
  });
});

describe('when the app is killed during an upload', () => {
  const requests = [
    'POST /models$',
    'PUT .*/file',
    'PATCH /models',
    'PUT .*/thumbnail',
    'PUT .*/glb',
  ];
  const expectedModel = { fileVersion: 1, hasThumbnail: true, hasGlb: true };

  it.each(
    requests.flatMap((request) => [
      ['before', request],
      ['after', request],
    ]),
  )('finishes after a kill %s the server receives %s', async (moment, request) => {
    const killed = new Promise((resolve) => {
      phone.intercept(async (route, send) => {
        if (!new RegExp(request).test(route)) return send();
        if (moment === 'after') await send();
        resolve();
        return new Promise(() => undefined);
      });
    });
    const { id } = await phone.importModel('Chair', createUsdz());
    void phone.sync();
    await killed;

    await phone.restart();
    await jest.advanceTimersByTimeAsync(1);

    expect(phone.getSyncStatus(id)).toEqual({ state: 'synced' });
    expect(await fetchServerModels()).toMatchObject([expectedModel]);
  });

  it.each([0, 1])('finishes after a kill at record write %d', async (writeCount) => {
    const { id } = await phone.importModel('Chair');
    const killed = phone.services.fileStorage.killAfterWrites(writeCount);
    void phone.stores.sync.getState().uploadModel(id);
    await killed;

    await phone.restart();
    await jest.advanceTimersByTimeAsync(1);

    expect(phone.getSyncStatus(id)).toEqual({ state: 'synced' });
    expect(countFileUploads()).toBe(1);
  });
});

it('does not count an upload that a Wi-Fi sign-in page answered', async () => {
  phone.intercept((route, send) =>
    isFileUpload(route) ? Promise.resolve(new Response('<html>')) : send(),
  );
  const { id } = await phone.importModel('Chair');

  await phone.sync();

  expect(phone.getSyncStatus(id).state).toBe('error');
});

it('syncs a model whose upload takes half an hour', async () => {
  const { upload } = phone.services.fileTransfer;
  jest.spyOn(phone.services.fileTransfer, 'upload').mockImplementationOnce(async (request) => {
    for (let step = 0; step < 190; step += 1) {
      await new Promise((resolve) => setTimeout(resolve, 10_000));
      request.onProgress(step);
    }
    return upload(request);
  });
  const { id } = await phone.importModel('Scan');

  await jest.advanceTimersByTimeAsync(1_901_000);

  expect(phone.getSyncStatus(id)).toEqual({ state: 'synced' });
  expect(countFileUploads()).toBe(1);
});

it('refreshes the token once for five uploads in flight', async () => {
  const models = [];
  for (const name of ['A', 'B', 'C', 'D', 'E']) models.push(await phone.importModel(name));
  const release = holdFileUploads();
  const uploads = models.map(({ id }) => phone.stores.sync.getState().uploadModel(id));
  await jest.advanceTimersByTimeAsync(1);
  expect(countFileUploads()).toBe(5);

  server.expireAccessTokens();
  release();
  await Promise.all(uploads);

  expect(phone.routes.filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
  expect(phone.stores.sync.getState().pendingCount).toBe(0);
});

describe('after a sign-out with unsynced work', () => {
  beforeEach(async () => {
    await phone.importModel('Private chair');
    await phone.stores.session.getState().signOut();
  });

  it('shows and uploads none of it for the next user', async () => {
    await phone.signIn('pro');
    await phone.sync();

    expect(phone.listModels()).toEqual([]);
    expect(await fetchServerModels()).toEqual([]);
  });

  it('uploads it when its owner signs in again', async () => {
    await phone.restart();
    await phone.signIn('free');
    await jest.advanceTimersByTimeAsync(1);

    expect(await fetchServerModels()).toMatchObject([{ name: 'Private chair' }]);
  });
});
