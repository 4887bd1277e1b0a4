import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { SyncRecord } from '../sync/sync-record.js';
import { SyncRecordRepository } from '../sync/sync-record.repository.js';
import type { FileDescription, Model } from './model.schemas.js';

/** The fields that `save` writes. */
export interface ModelRecord extends Omit<
  Model,
  'hasThumbnail' | 'hasGlb' | 'needsGlb' | 'shareState' | 'shareFailureCode'
> {
  pendingFile: FileDescription | null;
  requiresGlb: boolean;
}

export type ModelRow = Model & ModelRecord & SyncRecord;

const HAS_GLB = "EXISTS (SELECT FROM model_files WHERE model_id = models.id AND kind = 'glb')";
const HAS_THUMBNAIL =
  "EXISTS (SELECT FROM model_files WHERE model_id = models.id AND kind = 'thumbnail')";

const CONTENT_COLUMNS = `
  name, category_id AS "categoryId", source, kind, sample_id AS "sampleId", notes, scale,
  file_id AS "fileId", file_unit AS "fileUnit", format, byte_length AS "byteLength",
  width_cm AS "widthCm", height_cm AS "heightCm", depth_cm AS "depthCm",
  pending_file AS "pendingFile", requires_glb AS "requiresGlb", file_version AS "fileVersion",
  thumbnail_version AS "thumbnailVersion", ${HAS_THUMBNAIL} AS "hasThumbnail",
  ${HAS_GLB} AS "hasGlb", requires_glb AND NOT ${HAS_GLB} AS "needsGlb",
  share_state AS "shareState", share_failure_code AS "shareFailureCode", created_at AS "createdAt"`;

@Injectable()
export class ModelsRepository extends SyncRecordRepository<ModelRow> {
  constructor(database: Database) {
    super(database, 'models', CONTENT_COLUMNS);
  }

  /** Locks the rows, so that a running job cannot attach a file until the transaction ends. */
  async lockByOwner(ownerId: string): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>(
      'SELECT id FROM models WHERE owner_id = $1 FOR NO KEY UPDATE',
      [ownerId],
    );
    return rows.map((row) => row.id);
  }

  async countPreparing(ownerId: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      "SELECT count(*) FROM models WHERE owner_id = $1 AND deleted_at IS NULL AND share_state = 'preparing'",
      [ownerId],
    );
    return count;
  }

  /** Returns undefined when `model.id` belongs to another owner. */
  save(model: ModelRecord, changeNumber: number): Promise<ModelRow | undefined> {
    return this.database.queryOptional(
      `INSERT INTO models (
         id, owner_id, name, category_id, source, kind, sample_id, notes, scale, file_id, file_unit,
         format, byte_length, width_cm, height_cm, depth_cm, pending_file, requires_glb,
         file_version, thumbnail_version, created_at, updated_at, change_number)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19,
               $20, $21, $22, $23)
       ON CONFLICT (id) DO UPDATE SET
         name = $3, category_id = $4, source = $5, kind = $6, sample_id = $7, notes = $8,
         scale = $9, file_id = $10, file_unit = $11, format = $12, byte_length = $13,
         width_cm = $14, height_cm = $15, depth_cm = $16, pending_file = $17, requires_glb = $18,
         file_version = $19, thumbnail_version = $20, created_at = $21, updated_at = $22,
         change_number = $23, deleted_at = NULL, saved_at = now()
       WHERE models.owner_id = $2
       RETURNING ${this.columns}`,
      [
        model.id,
        model.ownerId,
        model.name,
        model.categoryId,
        model.source,
        model.kind,
        model.sampleId,
        model.notes,
        model.scale,
        model.fileId,
        model.fileUnit,
        model.format,
        model.byteLength,
        model.widthCm,
        model.heightCm,
        model.depthCm,
        model.pendingFile,
        model.requiresGlb,
        model.fileVersion,
        model.thumbnailVersion,
        model.createdAt,
        model.updatedAt,
        changeNumber,
      ],
    );
  }

  async invalidateShareFiles(id: string): Promise<void> {
    await this.database.query(
      `UPDATE models SET share_revision = share_revision + 1, share_state = 'preparing',
                         share_failure_code = NULL
       WHERE id = $1`,
      [id],
    );
  }

  /** Keeps the name and size, which the model's revoked links still show. */
  async markDeleted({ id }: SyncRecord, deletedAt: string): Promise<void> {
    await this.database.query(
      "UPDATE models SET deleted_at = $2, notes = '', pending_file = NULL WHERE id = $1",
      [id, deletedAt],
    );
  }
}
