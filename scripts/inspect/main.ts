import path from 'node:path';
import { env } from 'node:process';
import { parseArgs } from 'node:util';

import { CodedError } from '@/domain/errors';

import { startEngine, type RunningEngine } from '../engine/startEngine';
import { inspectModelFile } from './inspectModelFile';

const USAGE = 'Usage: npm run inspect -- <file>...';

/** Prints one JSON line for each file. A rejected file is a result, so the exit code stays 0. */
async function inspectFiles(): Promise<void> {
  const { positionals: files } = parseArgs({ allowPositionals: true });
  if (files.length === 0) throw new Error(USAGE);

  // Chromium starts only when a file needs it.
  const engine: { started?: Promise<RunningEngine> } = {};

  async function inspectFile(filePath: string): Promise<object> {
    engine.started ??= startEngine();
    return inspectModelFile(await engine.started, filePath);
  }

  try {
    for (const file of files) {
      // npm runs a script from the project root, and sets INIT_CWD to the caller's directory.
      const filePath = path.resolve(env.INIT_CWD ?? '.', file);
      const result = await inspectFile(filePath).catch(describeRejection);
      console.log(JSON.stringify({ file, ...result }));
    }
  } finally {
    await (await engine.started)?.close();
  }
}

function describeRejection(error: unknown): object {
  if (!(error instanceof CodedError)) throw error;
  console.error(error.message);
  return { errorCode: String(error.code) };
}

inspectFiles().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
