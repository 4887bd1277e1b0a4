import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { type ChangeRange, SYNC_RECORD_COLUMNS, type SyncRecord } from '../sync/sync-record.js';
import type { RoomPlan } from './room-plan.schemas.js';

export type RoomPlanVersion = RoomPlan & { deviceId: string | null };
export type RoomPlanRow = RoomPlanVersion & SyncRecord;

const ROOM_PLAN_COLUMNS = `${SYNC_RECORD_COLUMNS}, name, unit, area_m2 AS "areaM2", layout, device_id AS "deviceId"`;

@Injectable()
export class RoomPlansRepository {
  constructor(private readonly database: Database) {}

  /** Includes a tombstone. */
  find(ownerId: string, id: string): Promise<RoomPlanRow | undefined> {
    return this.database.queryOptional(
      `SELECT ${ROOM_PLAN_COLUMNS} FROM room_plans WHERE owner_id = $1 AND id = $2`,
      [ownerId, id],
    );
  }

  list(ownerId: string, afterId: string | undefined, limit: number): Promise<RoomPlanRow[]> {
    return this.database.query(
      `SELECT ${ROOM_PLAN_COLUMNS} FROM room_plans
       WHERE owner_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [ownerId, afterId, limit],
    );
  }

  listChanges(ownerId: string, { after, through, limit }: ChangeRange): Promise<RoomPlanRow[]> {
    return this.database.query(
      `SELECT ${ROOM_PLAN_COLUMNS} FROM room_plans
       WHERE owner_id = $1 AND change_number > $2 AND change_number <= $3
       ORDER BY change_number LIMIT $4`,
      [ownerId, after, through, limit],
    );
  }

  async count(ownerId: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      'SELECT count(*) FROM room_plans WHERE owner_id = $1 AND deleted_at IS NULL',
      [ownerId],
    );
    return count;
  }

  save(plan: RoomPlanVersion, changeNumber: number): Promise<RoomPlanRow> {
    const { ownerId, id, name, unit, areaM2, layout, deviceId, updatedAt } = plan;
    return this.database.queryOne(
      `INSERT INTO room_plans
         (owner_id, id, name, unit, area_m2, layout, device_id, updated_at, change_number)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (owner_id, id) DO UPDATE SET
         name = $3, unit = $4, area_m2 = $5, layout = $6, device_id = $7, updated_at = $8,
         change_number = $9, deleted_at = NULL
       RETURNING ${ROOM_PLAN_COLUMNS}`,
      [ownerId, id, name, unit, areaM2, JSON.stringify(layout), deviceId, updatedAt, changeNumber],
    );
  }

  async setChangeNumber({ ownerId, id }: SyncRecord, changeNumber: number): Promise<void> {
    await this.database.query(
      'UPDATE room_plans SET change_number = $3 WHERE owner_id = $1 AND id = $2',
      [ownerId, id, changeNumber],
    );
  }

  async markDeleted({ ownerId, id }: SyncRecord, deletedAt: string): Promise<void> {
    await this.database.query(
      `UPDATE room_plans SET deleted_at = $3, name = '', area_m2 = NULL, layout = '{}'
       WHERE owner_id = $1 AND id = $2`,
      [ownerId, id, deletedAt],
    );
  }
}
