import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import supertest from 'supertest';
import { inject } from 'vitest';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../dev/databases.js';
import { findFreePort } from '../../dev/find-free-port.js';
import { type Config, parseConfig } from '../../src/config/config.js';
import { type AppOptions, createApp } from '../../src/create-app.js';
import { Database } from '../../src/database/database.js';
import { createDependencies, type Dependencies } from '../../src/dependencies.js';
import type { FileStore } from '../../src/file-store/file-store.js';
import { JobRunner } from '../../src/jobs/job-runner.js';

export interface TestServerOptions extends AppOptions {
  /** Environment variables that override the defaults. An empty value unsets one. */
  environment?: Record<string, string>;
  dependencies?: Partial<Dependencies>;
}

export interface TestServer {
  app: NestExpressApplication;
  url: string;
  config: Config;
  database: Database;
  fileStore: FileStore;
  /** Sends requests with no credentials and no cookie jar. */
  http: ReturnType<typeof supertest>;
  /** Jobs run only when a test calls this, unless it sets WORKER_CONCURRENCY. */
  runJobs(): Promise<void>;
  close(): Promise<void>;
}

/** Starts the real application on loopback, with a database and a storage directory of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = createTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl, inject('templateDatabaseUrl'));
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'roomwright-test-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    SECRET_KEY: 'secret-key-that-only-the-tests-use',
    STORAGE_DIRECTORY: storageDirectory,
    WORKER_CONCURRENCY: '0',
    AUTH_ATTEMPTS_PER_ADDRESS: '100000',
    LOG_LEVEL: 'error',
    ...options.environment,
  });
  const dependencies = { ...createDependencies(config), ...options.dependencies };
  const app = await createApp(dependencies, options);
  await app.listen(port, '127.0.0.1');

  return {
    app,
    url,
    config,
    database: app.get(Database),
    fileStore: dependencies.fileStore,
    http: supertest(url),
    runJobs: () => app.get(JobRunner).runDueJobs(),
    async close() {
      await app.close();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true });
    },
  };
}
