import { CHUNK_BYTE_LENGTH } from '@/domain/modelFile/engineProtocol';
import { receiveFile } from '@/model-engine/bridge/transferFile';

import { createGlb } from '../../../../dev/factories/glb';
import { createFakeFileStorage } from '../../../../dev/fakes/fileStorage';
import { createScenarioStore } from '../../../../dev/scenario';
import { createEngineClient } from '../engineClient';
import { createJobQueue, STALL_TIMEOUT_MS } from '../jobQueue';

const sizeCm = { widthCm: 80, heightCm: 90, depthCm: 70 };
const boxRequest = { sizeCm, format: 'glb', outputPath: 'box.glb' };
const success = { result: { sizeCm, byteLength: 6 } };

/** The tests play the page's part through `bridge`. */
function createEngine() {
  const scenario = createScenarioStore();
  const storage = createFakeFileStorage({ scenario });
  const queue = createJobQueue(storage);
  const client = createEngineClient(storage, queue);
  const submitBox = (options) => client.buildBoxModel(boxRequest, options).catch((error) => error);
  return { scenario, storage, queue, client, submitBox, bridge: queue.bridge };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('reading', () => {
  it('delivers a file of several chunks intact, with at most two in transit', async () => {
    const { storage, client, bridge } = createEngine();
    const glb = createGlb({ byteLength: 4.5 * CHUNK_BYTE_LENGTH });
    for (let index = 2000; index < glb.length; index += 997) glb[index] = index % 251;
    await storage.writeBytes('chair.glb', glb);
    void client.inspectModel({ path: 'chair.glb' });
    const { jobId } = await bridge.takeJob();
    let inTransitCount = 0;
    let maxInTransitCount = 0;

    const buffer = await receiveFile(
      (offset) => {
        maxInTransitCount = Math.max(maxInTransitCount, ++inTransitCount);
        return bridge.readChunk(jobId, 'chair.glb', offset).finally(() => inTransitCount--);
      },
      () => undefined,
    );

    expect(Buffer.from(buffer).equals(glb)).toBe(true);
    expect(maxInTransitCount).toBe(2);
  });

  it('refuses a foreign file without starting the page', async () => {
    const { storage, client, queue } = createEngine();
    await storage.writeText('chair.glb', '<html>Not found</html>');

    await expect(client.inspectModel({ path: 'chair.glb' })).rejects.toMatchObject({
      code: 'file_unsupported',
    });
    expect(queue.pageStore.getState().pageId).toBe(0);
  });
});

describe('writing', () => {
  it('joins the chunks at outputPath when the job succeeds', async () => {
    const { storage, submitBox, bridge } = createEngine();
    const result = submitBox();
    const { jobId } = await bridge.takeJob();

    await bridge.writeChunk(jobId, 'box.glb', btoa('abc'));
    await bridge.writeChunk(jobId, 'box.glb', btoa('def'));
    await bridge.finishJob(jobId, success);

    expect(await result).toEqual(success.result);
    expect(storage.listAllPaths()).toEqual(['box.glb']);
    expect(await storage.readText('box.glb')).toBe('abcdef');
  });

  it('leaves an existing output unchanged when the job fails', async () => {
    const { storage, submitBox, bridge } = createEngine();
    await storage.writeText('box.glb', 'previous');
    const result = submitBox();
    const { jobId } = await bridge.takeJob();

    await bridge.writeChunk(jobId, 'box.glb', btoa('abc'));
    await bridge.finishJob(jobId, { failure: { code: 'engine_failed', message: 'Out of memory' } });

    expect(await result).toMatchObject({ code: 'engine_failed' });
    expect(storage.listAllPaths()).toEqual(['box.glb']);
    expect(await storage.readText('box.glb')).toBe('previous');
  });

  it('rejects with the storage error when the disk is full', async () => {
    const { scenario, submitBox, bridge } = createEngine();
    const result = submitBox();
    const { jobId } = await bridge.takeJob();
    scenario.setState({ isStorageFull: true });

    await expect(bridge.writeChunk(jobId, 'box.glb', btoa('abc'))).rejects.toThrow();

    expect(await result).toMatchObject({ code: 'storage_full' });
  });
});

it('reports progress that never decreases and ends at 1', async () => {
  const { submitBox, bridge } = createEngine();
  const fractions = [];
  const result = submitBox({ onProgress: (fraction) => fractions.push(fraction) });
  const { jobId } = await bridge.takeJob();

  for (const fraction of [0.2, 0.6, 0.4]) await bridge.reportProgress(jobId, fraction);
  await bridge.finishJob(jobId, success);
  await result;

  expect(fractions).toEqual([0.2, 0.6, 1]);
});

describe('cancellation', () => {
  it('rejects without waiting for the page, and deletes the partial output', async () => {
    const { storage, submitBox, bridge } = createEngine();
    const controller = new AbortController();
    const result = submitBox({ signal: controller.signal });
    const { jobId } = await bridge.takeJob();
    const write = bridge.writeChunk(jobId, 'box.glb', btoa('abc'));

    controller.abort();

    expect(await result).toMatchObject({ code: 'cancelled' });
    await write;
    expect(storage.listAllPaths()).toEqual([]);
  });

  it('stops the page at its next transfer', async () => {
    const { submitBox, bridge } = createEngine();
    const controller = new AbortController();
    void submitBox({ signal: controller.signal });
    const { jobId } = await bridge.takeJob();

    controller.abort();

    await expect(bridge.writeChunk(jobId, 'box.glb', btoa('abc'))).rejects.toThrow('has ended');
  });

  it('never hands a cancelled job to the page', async () => {
    const { submitBox, bridge } = createEngine();
    const controller = new AbortController();
    void submitBox({ signal: controller.signal });
    void submitBox();

    controller.abort();

    expect(await bridge.takeJob()).toMatchObject({ jobId: 2 });
  });
});

describe('termination', () => {
  it('fails the running job and runs the queued one on a new page', async () => {
    const { queue, submitBox, bridge } = createEngine();
    const results = Promise.all([submitBox(), submitBox()]);
    await bridge.takeJob();

    queue.reportTermination();
    await bridge.finishJob((await bridge.takeJob()).jobId, success);

    expect(await results).toMatchObject([{ code: 'engine_terminated' }, success.result]);
    expect(queue.pageStore.getState().pageId).toBe(2);
  });

  it('fails the running job when the page reloads without notice', async () => {
    const { submitBox, bridge } = createEngine();
    const result = submitBox();
    await bridge.takeJob();

    void bridge.takeJob();

    expect(await result).toMatchObject({ code: 'engine_terminated' });
  });

  it('fails the running job when the page stalls', async () => {
    const { submitBox, bridge } = createEngine();
    const result = submitBox();
    await bridge.takeJob();

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(await result).toMatchObject({ code: 'engine_terminated' });
  });

  it('fails every queued job when the page never starts', async () => {
    const { submitBox } = createEngine();
    const results = Promise.all([submitBox(), submitBox()]);

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(await results).toMatchObject([
      { code: 'engine_terminated' },
      { code: 'engine_terminated' },
    ]);
  });

  it('lets a slow job finish while it makes progress', async () => {
    const { submitBox, bridge } = createEngine();
    const result = submitBox();
    const { jobId } = await bridge.takeJob();

    for (const fraction of [0.3, 0.6, 0.9]) {
      jest.advanceTimersByTime(STALL_TIMEOUT_MS * 0.9);
      await bridge.reportProgress(jobId, fraction);
    }
    await bridge.finishJob(jobId, success);

    expect(await result).toEqual(success.result);
  });
});
