// Starts the server's dev entry and Expo, and stops both when either ends.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { prepareDevServer } from './support/prepareDevServer';
import { PROJECT_DIRECTORY, runScript } from './support/project';
import { spawnDevServer } from './support/startDevServer';

const SERVER_PORT = Number(process.env.PORT ?? 3000);
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((interfaces) => interfaces ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home routers use 192.168; container bridges and VPNs mostly use the other private ranges.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}

runScript(async () => {
  const host = process.env.DEV_HOST ?? findLanAddress();
  const apiUrl = `http://${host}:${SERVER_PORT}`;

  await prepareDevServer();
  const server = await spawnDevServer(SERVER_PORT, {
    args: [],
    environment: { PUBLIC_URL: apiUrl },
    stdout: 'inherit',
  });
  console.log(`\nAPI:             ${apiUrl}\nBrowser preview: http://localhost:${EXPO_PORT}\n`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', EXPO_PORT],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'inherit',
      // Offline mode needs no Expo account and calls no Expo service.
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  );
  const expoExited = once(expo, 'exit');

  await Promise.race([
    expoExited,
    server.exited,
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  expo.kill();
  await Promise.all([expoExited, server.close()]);
});
