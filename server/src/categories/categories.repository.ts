import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { type ChangeRange, SYNC_RECORD_COLUMNS, type SyncRecord } from '../sync/sync-record.js';
import type { Category } from './category.schemas.js';

export type CategoryRow = Category & SyncRecord;

const CATEGORY_COLUMNS = `${SYNC_RECORD_COLUMNS}, name, color`;

@Injectable()
export class CategoriesRepository {
  constructor(private readonly database: Database) {}

  /** Includes a tombstone. */
  find(ownerId: string, id: string): Promise<CategoryRow | undefined> {
    return this.database.queryOptional(
      `SELECT ${CATEGORY_COLUMNS} FROM categories WHERE owner_id = $1 AND id = $2`,
      [ownerId, id],
    );
  }

  list(ownerId: string, afterId: string | undefined, limit: number): Promise<CategoryRow[]> {
    return this.database.query(
      `SELECT ${CATEGORY_COLUMNS} FROM categories
       WHERE owner_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [ownerId, afterId, limit],
    );
  }

  listChanges(ownerId: string, { after, through, limit }: ChangeRange): Promise<CategoryRow[]> {
    return this.database.query(
      `SELECT ${CATEGORY_COLUMNS} FROM categories
       WHERE owner_id = $1 AND change_number > $2 AND change_number <= $3
       ORDER BY change_number LIMIT $4`,
      [ownerId, after, through, limit],
    );
  }

  async count(ownerId: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      'SELECT count(*) FROM categories WHERE owner_id = $1 AND deleted_at IS NULL',
      [ownerId],
    );
    return count;
  }

  save(category: Category, changeNumber: number): Promise<CategoryRow> {
    return this.database.queryOne(
      `INSERT INTO categories (owner_id, id, name, color, updated_at, change_number)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (owner_id, id) DO UPDATE SET
         name = $3, color = $4, updated_at = $5, change_number = $6, deleted_at = NULL
       RETURNING ${CATEGORY_COLUMNS}`,
      [
        category.ownerId,
        category.id,
        category.name,
        category.color,
        category.updatedAt,
        changeNumber,
      ],
    );
  }

  async setChangeNumber({ ownerId, id }: SyncRecord, changeNumber: number): Promise<void> {
    await this.database.query(
      'UPDATE categories SET change_number = $3 WHERE owner_id = $1 AND id = $2',
      [ownerId, id, changeNumber],
    );
  }

  async markDeleted({ ownerId, id }: SyncRecord, deletedAt: string): Promise<void> {
    await this.database.query(
      "UPDATE categories SET deleted_at = $3, name = '' WHERE owner_id = $1 AND id = $2",
      [ownerId, id, deletedAt],
    );
  }
}
