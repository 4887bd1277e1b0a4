import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { DerivationErrorCode } from './derivation/derivation-error.js';

/** Everything that one `share_revision` of a model derives from. */
export interface DerivationSource {
  modelId: string;
  shareRevision: number;
  storageKey: string;
  largestSideCm: number;
}

@Injectable()
export class ShareFilesRepository {
  constructor(private readonly database: Database) {}

  /** Returns nothing when the model is deleted, has no GLB, or needs no derivation. */
  findPendingSource(modelId: string): Promise<DerivationSource | undefined> {
    return this.database.queryOptional<DerivationSource>(
      `SELECT id AS "modelId", share_revision AS "shareRevision", storage_key AS "storageKey",
              greatest(width_cm, height_cm, depth_cm) * scale AS "largestSideCm"
       FROM models JOIN model_files ON model_id = id
       WHERE id = $1 AND deleted_at IS NULL AND share_state = 'preparing'
         AND (model_files.kind = 'glb' OR (model_files.kind = 'original' AND format = 'glb'))
       ORDER BY model_files.kind = 'glb' DESC LIMIT 1`,
      [modelId],
    );
  }

  /** Returns false, and changes nothing, when the model has changed since `source` was read. */
  async finishRevision(
    source: DerivationSource,
    failureCode: DerivationErrorCode | null,
  ): Promise<boolean> {
    const rows = await this.database.query(
      `UPDATE models SET share_state = $3, share_failure_code = $4
       WHERE id = $1 AND share_revision = $2 AND deleted_at IS NULL
       RETURNING id`,
      [source.modelId, source.shareRevision, failureCode ? 'failed' : 'ready', failureCode],
    );
    return rows.length > 0;
  }
}
