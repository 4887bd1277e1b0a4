import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { ModelFileKind, StoredFile } from './model-file.js';

@Injectable()
export class ModelFilesRepository {
  constructor(private readonly database: Database) {}

  find(modelId: string, kind: ModelFileKind): Promise<StoredFile | undefined> {
    return this.database.queryOptional<StoredFile>(
      `SELECT storage_key AS "storageKey", content_type AS "contentType",
              byte_length AS "byteLength", sha256
       FROM model_files WHERE model_id = $1 AND kind = $2`,
      [modelId, kind],
    );
  }

  async insert(modelId: string, kind: ModelFileKind, file: StoredFile): Promise<void> {
    await this.database.query(
      `INSERT INTO model_files (model_id, kind, storage_key, content_type, byte_length, sha256)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [modelId, kind, file.storageKey, file.contentType, file.byteLength, file.sha256],
    );
  }

  /** Deletes the rows of one kind, or of every kind, and returns their storage keys. */
  async deleteByModels(modelIds: string[], kind?: ModelFileKind): Promise<string[]> {
    const rows = await this.database.query<{ storageKey: string }>(
      `DELETE FROM model_files WHERE model_id = ANY($1) AND ($2::text IS NULL OR kind = $2)
       RETURNING storage_key AS "storageKey"`,
      [modelIds, kind],
    );
    return rows.map((row) => row.storageKey);
  }

  async findUnreferencedKeys(storageKeys: string[]): Promise<string[]> {
    const rows = await this.database.query<{ key: string }>(
      `SELECT key FROM unnest($1::text[]) AS key
       WHERE NOT EXISTS (SELECT FROM model_files WHERE storage_key = key)`,
      [storageKeys],
    );
    return rows.map((row) => row.key);
  }

  async sumByteLength(ownerId: string): Promise<number> {
    const { byteLength } = await this.database.queryOne<{ byteLength: number }>(
      `SELECT coalesce(sum(model_files.byte_length), 0) AS "byteLength"
       FROM model_files JOIN models ON models.id = model_id WHERE owner_id = $1`,
      [ownerId],
    );
    return byteLength;
  }
}
