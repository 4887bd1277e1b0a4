import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
/** Ignored by git. */
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output');

/** Runs a command with its output shown, and rejects unless it exits with 0. */
export async function runCommand(command: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn(command, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit', ...options });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with ${child.exitCode ?? child.signalCode}`,
    );
  }
}

/** Runs a script's `main`, and ends a failure with its message instead of a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
