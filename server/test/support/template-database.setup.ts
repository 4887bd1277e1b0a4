import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfMissing,
  createTemporaryDatabaseUrl,
  dropDatabase,
} from '../../dev/databases.js';
import { runCommand } from '../../src/bin/run-command.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database, which every test server copies. */
export async function setup(project: TestProject) {
  const templateDatabaseUrl = createTemporaryDatabaseUrl();
  await runCommand(() => createDatabaseIfMissing(templateDatabaseUrl));
  await migrateDatabase(templateDatabaseUrl);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
