import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe } from 'vitest';
import { DiskFileStore } from '../src/file-store/disk-file-store.js';
import { defineFileStoreTests } from './support/file-store.suite.js';
import { defineTwoInstanceTests } from './support/two-instances.suite.js';

describe('DiskFileStore', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'roomwright-test-'));
  afterAll(() => rm(directory, { recursive: true }));

  defineFileStoreTests(async () => new DiskFileStore(directory));
});

describe('two instances on one database and one directory', () => {
  defineTwoInstanceTests(async () => ({}));
});
