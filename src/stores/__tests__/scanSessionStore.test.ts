import { millisecondsInDay } from 'date-fns/constants';

import { computeDaysLeft } from '@/domain/scan/scanSession';

import { createMemoryServer } from '../../../dev/memory-server/memoryServer';
import { captureFakeObject } from '../../../dev/testing/captureFakeObject';
import { installFakeClock, startTestPhone } from '../../../dev/testing/testPhone';

beforeEach(installFakeClock);
afterEach(() => jest.useRealTimers());

async function startScan(captureCount = 24) {
  const phone = await startTestPhone(createMemoryServer(), 'guest');
  const id = await captureFakeObject(phone, captureCount);
  const getState = () => phone.stores.scanSessions.getState();
  return {
    phone,
    getState,
    getSession: () => getState().records.get(id),
    countFiles: () =>
      phone.services.fileStorage.listAllPaths().filter((path) => path.endsWith('.HEIC')).length,
    process: (options = {}) =>
      getState().processSession(id, {
        modelName: 'Chair',
        signal: new AbortController().signal,
        onProgress: () => undefined,
        ...options,
      }),
    async relaunch() {
      await phone.restart();
      await getState().recover();
    },
  };
}

async function startFailedScan() {
  const scan = await startScan();
  scan.phone.scenario.setState({ scanOutcome: 'failure' });
  await expect(scan.process()).rejects.toMatchObject({ code: 'scan_processing_failed' });
  scan.phone.scenario.setState({ scanOutcome: 'success' });
  return scan;
}

/** Starts processing, and resolves once the reconstruction is running. */
async function startHeldProcessing(scan, signal = new AbortController().signal) {
  const release = scan.phone.services.objectCapture.holdReconstruction();
  let result;
  await new Promise((onProgress) => {
    result = scan.process({ signal, onProgress });
  });
  return { release, result };
}

it('imports the USDZ as a scanned model and deletes the captures', async () => {
  const scan = await startScan();

  const model = await scan.process();

  expect(model).toMatchObject({ name: 'Chair', source: 'scan', format: 'usdz' });
  expect([scan.getSession(), scan.countFiles()]).toEqual([undefined, 0]);
});

it('marks a failed session and keeps its captures', async () => {
  const scan = await startFailedScan();

  expect(scan.getSession()).toMatchObject({
    state: 'failed',
    error: 'scan_processing_failed',
    captureCount: 24,
  });
  expect(scan.countFiles()).toBe(24);
});

it('builds the model on a retry after a failure', async () => {
  const scan = await startFailedScan();

  await scan.process();

  expect(scan.phone.listModelNames()).toEqual(['Chair']);
});

it('keeps the screen awake only during processing', async () => {
  const scan = await startScan();
  const { keepAwake } = scan.phone.services;

  const { release, result } = await startHeldProcessing(scan);
  expect(keepAwake.isActive()).toBe(true);
  release();
  await result;

  expect(keepAwake.isActive()).toBe(false);
});

it('keeps the captures when processing is cancelled', async () => {
  const scan = await startScan();
  const controller = new AbortController();
  const { result } = await startHeldProcessing(scan, controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow();
  expect([scan.getSession().error, scan.countFiles()]).toEqual(['cancelled', 24]);
});

it('offers a retry after the app is killed during processing', async () => {
  const scan = await startScan();
  await startHeldProcessing(scan);

  await scan.relaunch();

  expect(scan.getSession()).toMatchObject({ state: 'failed', error: 'interrupted' });
  await expect(scan.process()).resolves.toMatchObject({ source: 'scan' });
});

it.each([
  [19, 0],
  [20, 20],
])('after a kill during capture with %d photos, keeps %d', async (captureCount, expectedCount) => {
  const scan = await startScan(captureCount);

  await scan.relaunch();

  expect(scan.countFiles()).toBe(expectedCount);
});

it('keeps the captures until 1 ms before 7 days have passed', async () => {
  const scan = await startFailedScan();
  jest.setSystemTime(Date.now() + 7 * millisecondsInDay - 1);

  await scan.relaunch();

  expect([computeDaysLeft(scan.getSession(), Date.now()), scan.countFiles()]).toEqual([1, 24]);
});

it('deletes the captures at launch after exactly 7 days', async () => {
  const scan = await startFailedScan();
  jest.setSystemTime(Date.now() + 7 * millisecondsInDay);

  await scan.relaunch();

  expect([scan.getSession(), scan.countFiles()]).toEqual([undefined, 0]);
});

it('deletes captures that no session names at launch', async () => {
  const scan = await startFailedScan();
  await scan.phone.services.fileStorage.writeText('scan-captures/orphan/images/IMG_0.HEIC', '');

  await scan.relaunch();

  expect(scan.countFiles()).toBe(24);
});

it('moves a guest’s scan to an account without extending its retention', async () => {
  const scan = await startFailedScan();
  const { updatedAt } = scan.getSession();
  jest.setSystemTime(Date.now() + millisecondsInDay);

  await scan.getState().moveGuestItems('account');

  expect(scan.getSession()).toMatchObject({ ownerId: 'account', updatedAt });
});

it('deletes the captures with their owner’s data', async () => {
  const scan = await startFailedScan();

  await scan.getState().deleteOwnerItems('guest');

  expect(scan.countFiles()).toBe(0);
});
