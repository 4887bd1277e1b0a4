import type { Database } from '../database/database.js';
import type { ChangeRange, SyncRecord } from './sync-record.js';

const SYNC_RECORD_COLUMNS = `
  id, owner_id AS "ownerId", change_number AS "changeNumber", updated_at AS "updatedAt",
  deleted_at AS "deletedAt"`;

/** The queries that models, categories and room plans share. */
export abstract class SyncRecordRepository<Row extends SyncRecord> {
  /** The select list that yields a `Row`. */
  protected readonly columns: string;

  constructor(
    protected readonly database: Database,
    private readonly table: 'models' | 'categories' | 'room_plans',
    contentColumns: string,
  ) {
    this.columns = `${SYNC_RECORD_COLUMNS}, ${contentColumns}`;
  }

  /** Turns the record into a tombstone. */
  abstract markDeleted(record: SyncRecord, deletedAt: string): Promise<void>;

  /** Includes a tombstone. */
  find(ownerId: string, id: string): Promise<Row | undefined> {
    return this.database.queryOptional<Row>(
      `SELECT ${this.columns} FROM ${this.table} WHERE owner_id = $1 AND id = $2`,
      [ownerId, id],
    );
  }

  list(ownerId: string, afterId: string | undefined, limit: number): Promise<Row[]> {
    return this.database.query<Row>(
      `SELECT ${this.columns} FROM ${this.table}
       WHERE owner_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [ownerId, afterId, limit],
    );
  }

  /** Includes tombstones. */
  listChanges(ownerId: string, { after, through }: ChangeRange): Promise<Row[]> {
    return this.database.query<Row>(
      `SELECT ${this.columns} FROM ${this.table}
       WHERE owner_id = $1 AND change_number > $2 AND change_number <= $3
       ORDER BY change_number`,
      [ownerId, after, through],
    );
  }

  async count(ownerId: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      `SELECT count(*) FROM ${this.table} WHERE owner_id = $1 AND deleted_at IS NULL`,
      [ownerId],
    );
    return count;
  }

  async setChangeNumber({ ownerId, id }: SyncRecord, changeNumber: number): Promise<void> {
    await this.database.query(
      `UPDATE ${this.table} SET change_number = $3 WHERE owner_id = $1 AND id = $2`,
      [ownerId, id, changeNumber],
    );
  }
}
