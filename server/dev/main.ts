import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ConsoleLogger, type INestApplication } from '@nestjs/common';
import { runCommand } from '../src/bin/run-command.js';
import { type Config, parseConfig } from '../src/config/config.js';
import { createApp } from '../src/create-app.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { createDependencies } from '../src/dependencies.js';
import { resolveServerPath } from '../src/server-path.js';
import { UsersRepository } from '../src/users/users.repository.js';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
  getDatabaseUrl,
} from './databases.js';
import { FakeAppleIdentityProvider } from './fake-apple-identity-provider.js';
import { FakeMailer } from './fake-mailer.js';
import { FakePurchaseVerifier } from './fake-purchase-verifier.js';
import { findFreePort } from './find-free-port.js';
import { createTestControls } from './test-controls.js';
import { seedTestLogins, TEST_LOGINS, TEST_PASSWORD } from './test-logins.js';

// --temporary is for tests: a database and a storage directory that are removed on exit, a
// listener on loopback only, and the /dev routes.
const { temporary: isTemporary } = parseArgs({
  options: { temporary: { type: 'boolean' } },
}).values;

await runCommand(async () => {
  const config = await loadConfig();
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);
  const app = await createDevApp(config);
  await seedTestLogins(app.get(UsersRepository));

  // A terminal and a parent script may each send a signal, so the handler stays installed.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  try {
    await app.listen(config.PORT, config.HOST);
    printSummary(config);
    await stopSignal;
  } finally {
    await app.close();
    if (isTemporary) await removeTemporaryData(config);
  }
});

async function loadConfig(): Promise<Config> {
  const port = process.env.PORT === '0' ? await findFreePort() : process.env.PORT || 3000;
  return parseConfig({
    PUBLIC_URL: `http://localhost:${port}`,
    SECRET_KEY: 'secret-key-for-local-development-only',
    STORAGE_DIRECTORY: resolveServerPath('storage'),
    AUTH_ATTEMPTS_PER_ADDRESS: '100000',
    LOG_LEVEL: 'warn',
    ...process.env,
    PORT: `${port}`,
    DATABASE_URL: getDatabaseUrl(),
    ...(isTemporary && {
      HOST: '127.0.0.1',
      DATABASE_URL: createTemporaryDatabaseUrl(),
      STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'roomwright-test-')),
    }),
  });
}

function createDevApp(config: Config): Promise<INestApplication> {
  const mailer = new FakeMailer(({ to, text }) => console.log(`Mail to ${to}:\n${text}`));
  const dependencies = {
    ...createDependencies(config),
    mailer,
    appleIdentityProvider: new FakeAppleIdentityProvider(),
    purchaseVerifiers: { apple: new FakePurchaseVerifier(), google: null },
  };
  return createApp(dependencies, {
    logger: new ConsoleLogger({ logLevels: [config.LOG_LEVEL], compact: true }),
    configure(app) {
      // The browser preview is on another origin. A phone needs no CORS.
      app.enableCors({ exposedHeaders: ['Date', 'ETag', 'Content-Range', 'Retry-After'] });
      if (isTemporary) app.use('/dev', createTestControls(app, mailer));
    },
  });
}

function printSummary(config: Config): void {
  console.log(`Server listening at ${config.PUBLIC_URL}`);
  console.log(`API reference: ${config.PUBLIC_URL}/docs`);
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`);
  for (const { email } of TEST_LOGINS) console.log(`  ${email}`);
}

async function removeTemporaryData({ DATABASE_URL, STORAGE_DIRECTORY }: Config): Promise<void> {
  await dropDatabase(DATABASE_URL);
  if (STORAGE_DIRECTORY) await rm(STORAGE_DIRECTORY, { recursive: true });
}
