import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { PAGE_SIZE } from '../http/pagination.js';
import type { ChangeRange } from '../sync/sync-record.js';

// A phone has 15 s for a request, and one room plan can have 1 MiB.
const MAX_LAYOUT_BYTES_PER_PAGE = 2 * 1024 * 1024;

@Injectable()
export class ChangesRepository {
  constructor(private readonly database: Database) {}

  /** Returns the last change number on the first page of `range`. A page has at least one record. */
  async findPageEnd(ownerId: string, { after, through }: ChangeRange): Promise<number> {
    const { pageEnd } = await this.database.queryOne<{ pageEnd: number }>(
      `WITH page AS (
         SELECT change_number, byte_length FROM (
           SELECT owner_id, change_number, 0 AS byte_length FROM models
           UNION ALL SELECT owner_id, change_number, 0 FROM categories
           UNION ALL SELECT owner_id, change_number, layout_byte_length FROM room_plans) AS changes
         WHERE owner_id = $1 AND change_number > $2 AND change_number <= $3
         ORDER BY change_number LIMIT $4)
       SELECT coalesce(max(change_number), $3) AS "pageEnd"
       FROM (SELECT change_number, sum(byte_length) OVER (ORDER BY change_number) - byte_length AS byte_offset
             FROM page) AS offsets
       WHERE byte_offset < $5`,
      [ownerId, after, through, PAGE_SIZE, MAX_LAYOUT_BYTES_PER_PAGE],
    );
    return pageEnd;
  }
}
