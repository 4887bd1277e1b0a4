import path from 'node:path';
import { env } from 'node:process';
import { parseArgs } from 'node:util';

import { CodedError } from '@/domain/errors';

import { startEngine, type RunningEngine } from '../engine/startEngine';
import { runScript } from '../support/project';
import { exportRoomPlan } from './exportRoomPlan';
import { inspectModelFile } from './inspectModelFile';
import { describeRoomPlan, readRoomPlanFile } from './inspectRoomPlan';

const USAGE = 'Usage: npm run inspect -- <file>... [--export <directory>]';

/** npm runs a script from the project root, and sets INIT_CWD to the caller's directory. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(env.INIT_CWD ?? '.', argument);
}

function describeRejection(error: unknown): object {
  if (!(error instanceof CodedError)) throw error;
  console.error(error.message);
  return { errorCode: String(error.code) };
}

// Prints one JSON line for each file. A rejected file is a result, so the exit code stays 0.
runScript(async () => {
  const { positionals: files, values } = parseArgs({
    allowPositionals: true,
    options: { export: { type: 'string' } },
  });
  if (files.length === 0) throw new Error(USAGE);

  // Chromium starts only when a file needs it.
  const engine: { started?: Promise<RunningEngine> } = {};
  const getEngine = () => (engine.started ??= startEngine());

  async function inspectFile(filePath: string): Promise<object> {
    const { name, ext } = path.parse(filePath);
    if (ext.toLowerCase() !== '.json') return inspectModelFile(await getEngine(), filePath);

    const layout = await readRoomPlanFile(filePath);
    if (values.export !== undefined) {
      await exportRoomPlan(await getEngine(), layout, {
        name,
        outputDirectory: resolveArgumentPath(values.export),
      });
    }
    return describeRoomPlan(layout);
  }

  try {
    for (const file of files) {
      const result = await inspectFile(resolveArgumentPath(file)).catch(describeRejection);
      console.log(JSON.stringify({ file, ...result }));
    }
  } finally {
    await (await engine.started)?.close();
  }
});
