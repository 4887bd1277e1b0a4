import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { type ChangeRange, SYNC_RECORD_COLUMNS, type SyncRecord } from '../sync/sync-record.js';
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

const MODEL_COLUMNS = `${SYNC_RECORD_COLUMNS},
  name, category_id AS "categoryId", source, kind, sample_id AS "sampleId", notes, scale,
  file_id AS "fileId", file_unit AS "fileUnit", format, byte_length AS "byteLength",
  width_cm AS "widthCm", height_cm AS "heightCm", depth_cm AS "depthCm",
  pending_file AS "pendingFile", requires_glb AS "requiresGlb", file_version AS "fileVersion",
  thumbnail_version AS "thumbnailVersion", ${HAS_THUMBNAIL} AS "hasThumbnail",
  ${HAS_GLB} AS "hasGlb", requires_glb AND NOT ${HAS_GLB} AS "needsGlb",
  share_state AS "shareState", share_failure_code AS "shareFailureCode", created_at AS "createdAt"`;

@Injectable()
export class ModelsRepository {
  constructor(private readonly database: Database) {}

  /** Includes a tombstone. */
  find(ownerId: string, id: string): Promise<ModelRow | undefined> {
    return this.database.queryOptional(
      `SELECT ${MODEL_COLUMNS} FROM models WHERE owner_id = $1 AND id = $2`,
      [ownerId, id],
    );
  }

  list(ownerId: string, afterId: string | undefined, limit: number): Promise<ModelRow[]> {
    return this.database.query(
      `SELECT ${MODEL_COLUMNS} FROM models
       WHERE owner_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [ownerId, afterId, limit],
    );
  }

  /** Omits a model whose file is still to be uploaded, which another phone could not open. */
  listChanges(ownerId: string, { after, through, limit }: ChangeRange): Promise<ModelRow[]> {
    return this.database.query(
      `SELECT ${MODEL_COLUMNS} FROM models
       WHERE owner_id = $1 AND change_number > $2 AND change_number <= $3
         AND (file_version > 0 OR deleted_at IS NOT NULL)
       ORDER BY change_number LIMIT $4`,
      [ownerId, after, through, limit],
    );
  }

  /** Locks the rows, so that a running job cannot attach a file until the transaction ends. */
  async lockByOwner(ownerId: string): Promise<string[]> {
    const rows = await this.database.query<{ id: string }>(
      'SELECT id FROM models WHERE owner_id = $1 FOR NO KEY UPDATE',
      [ownerId],
    );
    return rows.map((row) => row.id);
  }

  async count(ownerId: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      'SELECT count(*) FROM models WHERE owner_id = $1 AND deleted_at IS NULL',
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
         change_number = $23, deleted_at = NULL
       WHERE models.owner_id = $2
       RETURNING ${MODEL_COLUMNS}`,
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

  async setChangeNumber({ id }: SyncRecord, changeNumber: number): Promise<void> {
    await this.database.query('UPDATE models SET change_number = $2 WHERE id = $1', [
      id,
      changeNumber,
    ]);
  }

  /** Keeps the name and size, which the model's revoked links still show. */
  async markDeleted({ id }: SyncRecord, deletedAt: string): Promise<void> {
    await this.database.query(
      "UPDATE models SET deleted_at = $2, notes = '', pending_file = NULL WHERE id = $1",
      [id, deletedAt],
    );
  }
}
