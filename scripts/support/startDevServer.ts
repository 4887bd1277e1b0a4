import { spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';

import { SERVER_DIRECTORY } from './project';
import { waitUntil } from './waitUntil';

/** Spawns the built dev entry of the server, and resolves once it answers on `port`. */
export async function spawnDevServer(
  port: number,
  options: { args: string[]; environment: Record<string, string>; stdout: 'inherit' | 'ignore' },
) {
  const child = spawn(
    process.execPath,
    ['--enable-source-maps', 'dist/dev/main.js', ...options.args],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, PORT: String(port), ...options.environment },
      stdio: ['ignore', options.stdout, 'inherit'],
    },
  );
  const exited = once(child, 'exit');

  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error('The server did not start.');
    return isHealthy(port);
  });
  return {
    exited,
    async close() {
      child.kill();
      await exited;
    },
  };
}

/** Starts the real server on a free port, with a database and storage that `close` removes. */
export async function startDevServer(environment: Record<string, string> = {}) {
  const port = await getPort();
  const url = `http://localhost:${port}`;
  const server = await spawnDevServer(port, {
    args: ['--temporary'],
    environment: { PUBLIC_URL: url, ...environment },
    stdout: 'ignore',
  });
  return { url, close: () => server.close() };
}

function isHealthy(port: number): Promise<boolean> {
  return fetch(`http://localhost:${port}/health`).then(
    (response) => response.ok,
    () => false,
  );
}
