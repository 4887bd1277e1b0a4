import type { QueryConfig } from 'pg';
import { expect, vi } from 'vitest';
import type { FileStore } from '../../src/file-store/file-store.js';
import type { TestServer } from './test-server.js';

export async function listStoredKeys(fileStore: FileStore): Promise<string[]> {
  const keys: string[] = [];
  for await (const { key } of fileStore.list()) keys.push(key);
  return keys.sort();
}

/** Returns every row of every application table as JSON, for searching. */
export async function dumpDatabase({ database }: TestServer): Promise<string> {
  const tables = await database.query<{ name: string }>(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  const rows = await Promise.all(
    tables.map(({ name }) => database.query(`SELECT * FROM ${name} t ORDER BY t::text`)),
  );
  return JSON.stringify(rows);
}

export async function expireLink({ database }: TestServer, linkId: string): Promise<void> {
  await database.query("UPDATE links SET expires_at = now() - interval '3 days' WHERE id = $1", [
    linkId,
  ]);
}

export async function exhaustLink({ database }: TestServer, linkId: string): Promise<void> {
  await database.query('UPDATE links SET view_count = view_limit WHERE id = $1', [linkId]);
}

/** Removes the jobs that earlier tests queued, so that `runJobs` runs only this test's. */
export async function discardJobs({ database }: TestServer): Promise<void> {
  await database.query(
    'SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
  );
}

export function countStatuses(responses: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** Retries `assertion` until it passes, for state that changes outside the awaited request. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(assertion, { timeout: 100_000, interval: 50 });
}

/** Sends a request while `statement` is uncommitted, and commits once the request waits for a lock. */
export async function sendDuringTransaction<Response>(
  { database }: TestServer,
  statement: QueryConfig,
  request: PromiseLike<Response>,
): Promise<Response> {
  const blockedQueriesSql = `
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  const client = await database.pool.connect();
  try {
    await client.query('BEGIN');
    await client.query(statement);
    const response = Promise.resolve(request);
    await waitUntil(async () => expect(await database.query(blockedQueriesSql)).toHaveLength(1));
    await client.query('COMMIT');
    return await response;
  } finally {
    client.release(true);
  }
}
