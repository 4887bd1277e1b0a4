import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { CreateLinksRequest, Link, LinkViews, ListLinksQuery } from './link.schemas.js';

export interface LinkRow extends Omit<Link, 'url' | 'embedSnippet' | 'thumbnailUrl'> {
  sequenceNumber: number;
  isPaused: boolean;
  hasThumbnail: boolean;
}

export type LinkState = Pick<LinkRow, 'isPaused' | 'expiresAt' | 'viewLimit' | 'buyUrl'>;

const SELECT_LINKS = `
  SELECT links.id, links.owner_id AS "ownerId", sequence_number AS "sequenceNumber", slug,
         get_link_status(links) AS status, is_paused AS "isPaused", view_limit AS "viewLimit",
         view_count AS "viewCount", buy_url AS "buyUrl", expires_at AS "expiresAt",
         links.created_at AS "createdAt", now() AS "serverTime", links.model_id AS "modelId",
         models.name AS "modelName", width_cm * scale AS "widthCm", height_cm * scale AS "heightCm",
         depth_cm * scale AS "depthCm", share_state AS "shareState",
         share_failure_code AS "shareFailureCode",
         EXISTS (SELECT FROM model_files
                 WHERE model_id = models.id AND kind IN ('thumbnail', 'share_poster')) AS "hasThumbnail"
  FROM links
  JOIN models ON models.id = links.model_id`;

@Injectable()
export class LinksRepository {
  constructor(private readonly database: Database) {}

  find(ownerId: string, id: string): Promise<LinkRow | undefined> {
    return this.database.queryOptional(
      `${SELECT_LINKS} WHERE links.owner_id = $1 AND links.id = $2`,
      [ownerId, id],
    );
  }

  list(ownerId: string, { cursor, modelId }: ListLinksQuery, limit: number): Promise<LinkRow[]> {
    return this.database.query(
      `${SELECT_LINKS}
       WHERE links.owner_id = $1 AND ($2::bigint IS NULL OR sequence_number < $2)
         AND ($3::uuid IS NULL OR links.model_id = $3)
       ORDER BY sequence_number DESC LIMIT $4`,
      [ownerId, cursor, modelId, limit],
    );
  }

  /** Returns one row for each of the last `dayCount` UTC days, oldest first. */
  listDailyViews(id: string, dayCount: number): Promise<LinkViews['items']> {
    return this.database.query(
      `SELECT date, coalesce(view_count, 0) AS "viewCount"
       FROM (SELECT (now() AT TIME ZONE 'UTC')::date - generate_series(0, $2 - 1) AS date) AS dates
       LEFT JOIN link_daily_views ON link_id = $1 AND day = date
       ORDER BY date`,
      [id, dayCount],
    );
  }

  async countActive(ownerId: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      "SELECT count(*) FROM links WHERE owner_id = $1 AND get_link_status(links) = 'active'",
      [ownerId],
    );
    return count;
  }

  async existsForModel(modelId: string): Promise<boolean> {
    const rows = await this.database.query('SELECT FROM links WHERE model_id = $1 LIMIT 1', [
      modelId,
    ]);
    return rows.length > 0;
  }

  listByIds(ids: string[]): Promise<LinkRow[]> {
    return this.database.query(
      `${SELECT_LINKS} WHERE links.id = ANY($1) ORDER BY sequence_number`,
      [ids],
    );
  }

  listLinkableModels(
    ownerId: string,
    modelIds: string[],
  ): Promise<{ id: string; hasFile: boolean }[]> {
    return this.database.query(
      `SELECT id, file_version > 0 AS "hasFile" FROM models
       WHERE owner_id = $1 AND id = ANY($2) AND deleted_at IS NULL`,
      [ownerId, modelIds],
    );
  }

  /** Inserts one link for each of `modelIds`, with the slug at the same index. Returns their ids. */
  async insertMany(
    ownerId: string,
    request: CreateLinksRequest,
    slugs: string[],
  ): Promise<string[]> {
    // Hours, because a day of an interval follows daylight saving time in the session's time zone.
    const rows = await this.database.query<{ id: string }>(
      `INSERT INTO links (owner_id, model_id, slug, view_limit, buy_url, expires_at)
       SELECT $1, model_id, slug, $4, $5, now() + make_interval(hours => 24 * $6)
       FROM unnest($2::uuid[], $3::text[]) WITH ORDINALITY AS new_links (model_id, slug, index)
       ORDER BY index RETURNING id`,
      [ownerId, request.modelIds, slugs, request.viewLimit, request.buyUrl, request.expiryDays],
    );
    return rows.map((row) => row.id);
  }

  async update(id: string, state: LinkState): Promise<void> {
    await this.database.query(
      'UPDATE links SET is_paused = $2, expires_at = $3, view_limit = $4, buy_url = $5 WHERE id = $1',
      [id, state.isPaused, state.expiresAt, state.viewLimit, state.buyUrl],
    );
  }

  async revoke(ownerId: string, id: string): Promise<void> {
    await this.database.query(
      'UPDATE links SET revoked_at = now() WHERE owner_id = $1 AND id = $2 AND revoked_at IS NULL',
      [ownerId, id],
    );
  }

  async revokeByModel(modelId: string): Promise<void> {
    await this.database.query(
      'UPDATE links SET revoked_at = now() WHERE model_id = $1 AND revoked_at IS NULL',
      [modelId],
    );
  }
}
