import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { ShareFileKind, StoredFile } from '../model-files/model-file.js';
import type { EndReason } from './share-page.schemas.js';
import { VISIT_LINK_SQL } from './visit-link.sql.js';

/** A link with its model. The sizes include the model's scale. */
export interface SharedLink {
  slug: string;
  status: 'active' | EndReason;
  buyUrl: string | null;
  name: string;
  widthCm: number;
  heightCm: number;
  depthCm: number;
  shareState: 'preparing' | 'ready' | 'failed';
  shareRevision: number;
  isAdmitted: boolean;
}

const SELECT_LINK_FILE_SQL = `
  SELECT storage_key AS "storageKey", content_type AS "contentType",
         model_files.byte_length AS "byteLength", sha256
  FROM links
  JOIN models ON models.id = links.model_id
  JOIN model_files ON model_files.model_id = models.id
  WHERE slug = $1 AND NOT is_paused AND revoked_at IS NULL`;

@Injectable()
export class SharePageRepository {
  constructor(private readonly database: Database) {}

  /** Reads the link and, unless `visitorId` is null, admits and counts the visitor. */
  visitLink(slug: string, visitorId: string | null): Promise<SharedLink | undefined> {
    return this.database.queryOptional<SharedLink>({ name: 'visit_link', text: VISIT_LINK_SQL }, [
      slug,
      visitorId,
    ]);
  }

  findShareFile(
    slug: string,
    shareRevision: number,
    kind: ShareFileKind,
  ): Promise<StoredFile | undefined> {
    return this.database.queryOptional<StoredFile>(
      `${SELECT_LINK_FILE_SQL} AND share_state = 'ready' AND share_revision = $2
       AND model_files.kind = $3`,
      [slug, shareRevision, kind],
    );
  }

  /** Prefers the app's thumbnail to the poster that the server renders. */
  findPoster(slug: string): Promise<StoredFile | undefined> {
    return this.database.queryOptional<StoredFile>(
      `${SELECT_LINK_FILE_SQL} AND expires_at > now()
       AND model_files.kind IN ('thumbnail', 'share_poster')
       ORDER BY model_files.kind = 'thumbnail' DESC LIMIT 1`,
      [slug],
    );
  }

  async deleteExpiredVisits(): Promise<void> {
    await this.database.query('DELETE FROM link_visits WHERE expires_at <= now()');
  }
}
