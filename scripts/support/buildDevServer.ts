import { existsSync } from 'node:fs';
import path from 'node:path';

import { runCommand, SERVER_DIRECTORY } from './project';

/** Builds the server's dev entry. Stops with one message when its packages are missing. */
export async function buildDevServer(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  await runCommand('npm', ['run', '--silent', 'build:dev'], { cwd: SERVER_DIRECTORY });
}
