import { databaseUrlSchema } from '../config/config.js';
import { migrateDatabase } from '../database/migrate-database.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const databaseUrl = databaseUrlSchema.safeParse(process.env.DATABASE_URL).data;
  if (!databaseUrl) throw new Error('Set DATABASE_URL to a postgres:// URL.');

  const names = await migrateDatabase(databaseUrl);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'No pending migrations.');
});
