import { AsyncLocalStorage } from 'node:async_hooks';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import { type Config, InjectConfig } from '../config/config.js';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs parameterized SQL. Timestamps are read as ISO strings, and bigints as numbers. */
@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  private readonly logger = new Logger(Database.name);
  private readonly transactionClient = new AsyncLocalStorage<pg.PoolClient>();

  constructor(@InjectConfig() config: Config) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      types: createTypeParsers(),
    });
    // An 'error' event with no listener ends the process. The pool emits it for idle clients, and
    // a checked-out client emits it on itself.
    const logConnectionError = (error: Error) =>
      this.logger.warn(`Connection lost: ${error.message}`);
    this.pool.on('error', logConnectionError);
    this.pool.on('connect', (client) => client.on('error', logConnectionError));
  }

  /** `statement` may be `{ name, text }`, which prepares it once per connection. */
  async query<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    parameters: unknown[] = [],
  ): Promise<Row[]> {
    const client = this.transactionClient.getStore() ?? this.pool;
    return (await client.query<Row>(statement, parameters)).rows;
  }

  async queryOptional<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    parameters: unknown[] = [],
  ): Promise<Row | undefined> {
    return (await this.query<Row>(statement, parameters))[0];
  }

  async queryOne<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    parameters: unknown[] = [],
  ): Promise<Row> {
    const row = await this.queryOptional<Row>(statement, parameters);
    if (!row) throw new Error('Expected the statement to return one row, but it returned none');
    return row;
  }

  /** Every query that `operation` awaits joins the transaction, as does a nested call. */
  async runInTransaction<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.transactionClient.getStore()) return operation();

    const client = await this.pool.connect();
    let isBroken = false;
    try {
      await client.query('BEGIN');
      const result = await this.transactionClient.run(client, operation);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}

function createTypeParsers(): pg.TypeOverrides {
  const { builtins, getTypeParser } = pg.types;
  const parseTimestamp: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);
  const overrides = new pg.TypeOverrides();
  overrides.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  overrides.setTypeParser(builtins.DATE, (text) => text);
  overrides.setTypeParser(builtins.INT8, Number);
  return overrides;
}
