import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { runCommand, SERVER_DIRECTORY } from './project';

/** Builds the server's dev entry. Rejects with what to do when it lacks its packages or database. */
export async function prepareDevServer(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  await runCommand('npm', ['run', '--silent', 'build:dev'], { cwd: SERVER_DIRECTORY });

  const { status, stderr } = spawnSync(process.execPath, ['dist/dev/check-database.js'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(stderr.trim());
}
