import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';

import { createEngineClient, type EngineClient } from '@/services/modelEngineBridge/engineClient';
import { createJobQueue } from '@/services/modelEngineBridge/jobQueue';
import type { EngineStorage } from '@/services/modelEngineBridge/readModelFile';

import { launchChromium } from '../browser/launchChromium';
import { createDiskStorage } from './diskStorage';

export interface RunningEngine extends EngineClient {
  /** A scratch directory that `close` deletes. Relative paths in requests resolve against it. */
  directory: string;
  close(): Promise<void>;
}

/**
 * Runs the app's engine and bridge in headless Chromium, on files on disk.
 * `wrapStorage` lets a caller observe the reads and writes.
 */
export async function startEngine(
  wrapStorage = (storage: EngineStorage) => storage,
): Promise<RunningEngine> {
  const script = await bundleEnginePage();
  const browser = await launchChromium();
  const directory = await mkdtemp(path.join(tmpdir(), 'roomwright-engine-'));
  const storage = wrapStorage(createDiskStorage(directory));
  const queue = createJobQueue(storage);

  async function openPage(): Promise<void> {
    await Promise.all(browser.contexts().map((context) => context.close()));
    const page = await browser.newPage();
    page.once('crash', () => {
      queue.reportTermination();
    });
    for (const [name, method] of Object.entries({ ...queue.bridge })) {
      await page.exposeFunction(name, method);
    }
    await page.addScriptTag({ content: script });
  }

  let pageOpening = openPage();
  await pageOpening;
  queue.pageStore.subscribe(({ pageId }) => {
    if (pageId > 1) pageOpening = pageOpening.then(openPage);
  });

  return {
    ...createEngineClient(storage, queue),
    directory,
    async close() {
      await pageOpening;
      await browser.close();
      await rm(directory, { recursive: true, force: true });
    },
  };
}

async function bundleEnginePage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'enginePage.ts')],
    bundle: true,
    write: false,
    // The three.js loaders derive default decoder URLs from this value. The engine replaces them.
    define: { 'import.meta.url': '"file:///engine.js"' },
  });
  return outputFiles.map((file) => file.text).join('');
}
