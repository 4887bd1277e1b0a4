import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { InspectModelRequest } from '@/domain/modelFile/engineJobs';

import { startEngine, type RunningEngine } from '../../scripts/engine/startEngine';

/** Registers the hooks that run one engine for a test file. Names are relative to its directory. */
export function setUpEngine() {
  let engine: RunningEngine;

  beforeAll(async () => {
    engine = await startEngine();
  });
  afterAll(() => engine.close());

  /** Returns `name`, for use as a request's path. */
  async function writeInput(name: string, bytes: Uint8Array): Promise<string> {
    await writeFile(path.join(engine.directory, name), bytes);
    return name;
  }

  return {
    getEngine: () => engine,
    writeInput,
    readOutput: (name: string) => readFile(path.join(engine.directory, name)),
    inspectBytes: async (bytes: Uint8Array, outputs: Omit<InspectModelRequest, 'path'> = {}) =>
      engine.inspectModel({ path: await writeInput('model', bytes), ...outputs }),
  };
}
