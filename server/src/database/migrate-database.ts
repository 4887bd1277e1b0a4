import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { resolveServerPath } from '../server-path.js';

/** Applies the job queue's migrations and ours. Returns the names of ours that were pending. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const ignoreLog = () => {};
  await runMigrations({ connectionString: databaseUrl, logger: new WorkerLogger(() => ignoreLog) });
  const migrations = await runner({
    databaseUrl,
    dir: resolveServerPath('migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: ignoreLog,
  });
  return migrations.map((migration) => migration.name);
}
