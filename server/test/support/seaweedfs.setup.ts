import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import type { TestProject } from 'vitest/node';
import { findFreePort } from '../../dev/find-free-port.js';

declare module 'vitest' {
  interface ProvidedContext {
    s3: { endpoint: string; region: string; accessKeyId: string; secretAccessKey: string };
  }
}

const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const PORT_FLAGS = ['master', 'volume', 'filer'].flatMap((name) => [
  `${name}.port`,
  `${name}.port.grpc`,
]);
const START_TIMEOUT_MS = 120_000;

/** Starts SeaweedFS from PATH on loopback, as an S3-compatible store. */
export async function setup(project: TestProject) {
  const directory = await mkdtemp(path.join(tmpdir(), 'roomwright-s3-'));
  const configPath = path.join(directory, 's3.json');
  const credentials = [
    { accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey },
  ];
  const identity = { name: 'tests', credentials, actions: ['Admin', 'Read', 'Write', 'List'] };
  await writeFile(configPath, JSON.stringify({ identities: [identity] }));

  const s3Port = await findFreePort();
  const flags = [
    `-dir=${directory}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=200',
    '-s3',
    `-s3.config=${configPath}`,
    `-s3.port=${s3Port}`,
    '-s3.port.iceberg=0',
  ];
  for (const flag of [...PORT_FLAGS, 's3.port.grpc'])
    flags.push(`-${flag}=${await findFreePort()}`);
  const weed = spawn('weed', ['server', ...flags], { cwd: directory, stdio: 'ignore' });
  await once(weed, 'spawn').catch(() => {
    throw new Error('`weed` is not on PATH. Install SeaweedFS to run the S3 tests.');
  });
  const exit = once(weed, 'exit');
  async function stopSeaweedFs() {
    weed.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
  }

  const s3 = { endpoint: `http://127.0.0.1:${s3Port}`, region: 'us-east-1', ...CREDENTIALS };
  try {
    await waitUntilReady(
      new S3({ endpoint: s3.endpoint, region: s3.region, credentials: CREDENTIALS }),
    );
  } catch (error) {
    await stopSeaweedFs();
    throw error;
  }
  project.provide('s3', s3);
  return stopSeaweedFs;
}

async function waitUntilReady(client: S3): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  for (;;) {
    try {
      await client.listBuckets();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(250);
    }
  }
}
