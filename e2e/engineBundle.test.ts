import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CHUNK_BYTE_LENGTH } from '@/domain/modelFile/engineProtocol';
import { createEngineClient } from '@/services/modelEngineBridge/engineClient';
import { createJobQueue } from '@/services/modelEngineBridge/jobQueue';
import { readFileChunk } from '@/services/modelEngineBridge/readModelFile';

import { createGlb, createUsdz, DEFAULT_BOX_SIZE } from '../dev/factories/glb';
import { createDracoGlb, createKtx2Glb, createMeshoptGlb } from '../dev/factories/glbVariants';
import { launchChromium } from '../scripts/browser/launchChromium';
import { createDiskStorage } from '../scripts/engine/diskStorage';
import { exportProductionApp } from '../scripts/support/exportBundles';
import { readDominantChannel } from './support/images';
import { openDomPage } from './support/openDomPage';

// These tests run the page that ships in the iOS app, offline, through the phone's bridge code.

const EXPORT_TIMEOUT_MS = 900_000;
let browser, directory, storage, htmlPath, jobPage, engine;

beforeAll(async () => {
  const bundleDirectory = path.join(await exportProductionApp('ios'), 'www.bundle');
  const htmlName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.html'));
  htmlPath = path.join(bundleDirectory, htmlName);
  browser = await launchChromium();
  directory = await mkdtemp(path.join(tmpdir(), 'roomwright-bundle-'));
  storage = createDiskStorage(directory);
  const queue = createJobQueue(storage);
  engine = createEngineClient(storage, queue);
  jobPage = await openDomPage(browser, htmlPath, { purpose: 'jobs', ...queue.bridge });
}, EXPORT_TIMEOUT_MS);

afterAll(async () => {
  await browser.close();
  await rm(directory, { recursive: true });
});

async function writeModel(bytes) {
  await writeFile(path.join(directory, 'model'), bytes);
  return 'model';
}

it.each([
  [
    'a GLB of several chunks',
    () => createGlb({ byteLength: 3.5 * CHUNK_BYTE_LENGTH }),
    DEFAULT_BOX_SIZE,
  ],
  ['a USDZ', createUsdz, DEFAULT_BOX_SIZE],
  ['a meshopt GLB', createMeshoptGlb, DEFAULT_BOX_SIZE],
  [
    'a Draco GLB',
    createDracoGlb,
    { widthCm: 100, heightCm: expect.closeTo(25, 1), depthCm: expect.closeTo(50, 1) },
  ],
])('measures %s', async (_, createBytes, expected) => {
  const { sizeCm } = await engine.inspectModel({ path: await writeModel(await createBytes()) });

  expect(sizeCm).toEqual(expected);
});

it('renders a KTX2 texture', async () => {
  await engine.inspectModel({
    path: await writeModel(await createKtx2Glb()),
    thumbnailPath: 'a.jpg',
  });

  expect(await readDominantChannel(await readFile(path.join(directory, 'a.jpg')))).toBe('red');
});

it('converts a GLB to a USDZ of the same size', async () => {
  const request = { format: 'usdz', unitFactor: 1, outputPath: 'converted' };

  await engine.convertModel({ path: await writeModel(createGlb()), ...request });

  expect(await engine.inspectModel({ path: 'converted' })).toMatchObject({
    format: 'usdz',
    sizeCm: DEFAULT_BOX_SIZE,
  });
});

it('runs the next job after one is cancelled in transit', async () => {
  const modelPath = await writeModel(createGlb({ byteLength: 20 * CHUNK_BYTE_LENGTH }));
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(engine.inspectModel({ path: modelPath }, options)).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect((await engine.inspectModel({ path: modelPath })).sizeCm).toEqual(DEFAULT_BOX_SIZE);
});

it('fails the running job when the page reloads', async () => {
  const modelPath = await writeModel(createGlb({ byteLength: 2 * CHUNK_BYTE_LENGTH }));
  const { readBase64 } = storage;
  // The first chunk never arrives, so the job is still running at the reload.
  const reloading = new Promise((resolve) => {
    storage.readBase64 = () => {
      storage.readBase64 = readBase64;
      resolve(jobPage.reload());
      return new Promise(() => undefined);
    };
  });

  await expect(engine.inspectModel({ path: modelPath })).rejects.toMatchObject({
    code: 'engine_terminated',
  });
  await reloading;
});

describe('preview', () => {
  async function openPreview(bytes) {
    const modelPath = await writeModel(bytes);
    let settle;
    const outcome = new Promise((resolve) => (settle = resolve));
    const page = await openDomPage(browser, htmlPath, {
      purpose: 'preview',
      mode: 'object',
      labels: { width: '80 cm', height: '90 cm', depth: '70 cm' },
      insetTop: 0,
      insetBottom: 0,
      readModelChunk: (offset) => readFileChunk(storage, modelPath, offset),
      onProgress: () => undefined,
      onLoad: () => settle('loaded'),
      onFailure: (failure) => settle(failure.code),
    });
    return { page, outcome: await outcome };
  }

  it('draws the model with its three dimension labels', async () => {
    const { page, outcome } = await openPreview(await createKtx2Glb());
    await page.getByText('90 cm').waitFor();

    expect(outcome).toBe('loaded');
    expect((await page.locator('span').allTextContents()).sort()).toEqual([
      '70 cm',
      '80 cm',
      '90 cm',
    ]);
    expect(await readDominantChannel(await page.screenshot())).toBe('red');
  });

  it('reports a file that it cannot load', async () => {
    expect((await openPreview(createGlb({ json: { meshes: [] } }))).outcome).toBe('no_geometry');
  });
});
