import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { SyncRecord } from '../sync/sync-record.js';
import { SyncRecordRepository } from '../sync/sync-record.repository.js';
import type { Category } from './category.schemas.js';

export type CategoryRow = Category & SyncRecord;

@Injectable()
export class CategoriesRepository extends SyncRecordRepository<CategoryRow> {
  constructor(database: Database) {
    super(database, 'categories', 'name, color');
  }

  save(category: Category, changeNumber: number): Promise<CategoryRow> {
    return this.database.queryOne(
      `INSERT INTO categories (owner_id, id, name, color, updated_at, change_number)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (owner_id, id) DO UPDATE SET
         name = $3, color = $4, updated_at = $5, change_number = $6, deleted_at = NULL
       RETURNING ${this.columns}`,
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

  async markDeleted({ ownerId, id }: SyncRecord, deletedAt: string): Promise<void> {
    await this.database.query(
      "UPDATE categories SET deleted_at = $3, name = '' WHERE owner_id = $1 AND id = $2",
      [ownerId, id, deletedAt],
    );
  }
}
