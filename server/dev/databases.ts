import { randomUUID } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/roomwright';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of a uniquely named database on the same server. It does not exist yet. */
export function createTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(
    getDatabaseUrl(),
    `roomwright_test_${randomUUID().replaceAll('-', '')}`,
  );
}

/** Rejects with a message that says what to do when PostgreSQL is unreachable. */
export function checkDatabaseConnection(databaseUrl: string): Promise<void> {
  return useMaintenanceClient(databaseUrl, async () => {});
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await useMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount) return;
    const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${template} ENCODING 'UTF8'`,
    );
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await useMaintenanceClient(databaseUrl, async (client) => {
    await client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  });
}

async function useMaintenanceClient(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const reason = error instanceof Error && error.message ? error.message : 'connection refused';
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${reason}). ` +
        'Start PostgreSQL, or set DATABASE_URL to its address.',
    );
  }
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}
