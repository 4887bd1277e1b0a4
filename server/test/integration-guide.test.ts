import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { resolveServerPath } from '../src/server-path.js';
import { createApiKey, createUser } from './support/factories.js';
import { createGlb } from './support/model-files.js';
import { startTestServer, type TestServer } from './support/test-server.js';

let server: TestServer;
let directory: string;

beforeAll(async () => {
  server = await startTestServer();
  directory = await mkdtemp(path.join(tmpdir(), 'roomwright-test-'));
  await writeFile(path.join(directory, 'chair.glb'), createGlb());
  await writeFile(path.join(directory, 'chair-v2.glb'), createGlb({ sideM: 2 }));
});

afterAll(async () => {
  await server.close();
  await rm(directory, { recursive: true });
});

it('runs the commands of docs/integration.md from a GLB to an embedded link', async () => {
  const guide = await readFile(resolveServerPath('../docs/integration.md'), 'utf8');
  const commands = [...guide.matchAll(/^```sh\n(.+?)^```/gms)].map((match) => match[1]!);
  const { key } = await createApiKey(server, await createUser(server, 'business'));
  const env = {
    PATH: process.env.PATH,
    ROOMWRIGHT_URL: server.url,
    API_KEY: key,
    MODEL_ID: randomUUID(),
    LINK_ID: '',
  };
  async function runNextCommand() {
    const { stdout } = await promisify(execFile)('sh', ['-ec', commands.shift()!], {
      cwd: directory,
      env,
    });
    return JSON.parse(stdout);
  }

  expect(await runNextCommand()).toMatchObject({ model: { id: env.MODEL_ID } });
  expect(await runNextCommand()).toMatchObject({ fileVersion: 1 });
  const link = await runNextCommand();
  env.LINK_ID = link.id;
  expect(guide).toContain(
    link.embedSnippet.replaceAll(link.url, 'https://share.example.com/v/Xk3mP9qRt2'),
  );

  await server.runJobs();
  expect((await server.http.get(`/v/${link.slug}`).expect(200)).text).toContain('Oak chair');
  expect(await runNextCommand()).toMatchObject({ shareState: 'ready', viewCount: 1 });
  expect(Date.parse((await runNextCommand()).expiresAt)).toBeGreaterThan(
    Date.parse(link.expiresAt),
  );

  expect(await runNextCommand()).toMatchObject({ model: { heightCm: 82 } });
  expect(await runNextCommand()).toMatchObject({ fileVersion: 2, heightCm: 90 });
  expect(await runNextCommand()).toMatchObject({ status: 'revoked' });
  expect(commands).toEqual([]);
});
