import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { SyncRecord } from '../sync/sync-record.js';
import { SyncRecordRepository } from '../sync/sync-record.repository.js';
import type { RoomPlan } from './room-plan.schemas.js';

export type RoomPlanVersion = RoomPlan & { deviceId: string | null };
export type RoomPlanRow = RoomPlanVersion & SyncRecord;

const CONTENT_COLUMNS = `name, unit, area_m2 AS "areaM2", layout, device_id AS "deviceId"`;

@Injectable()
export class RoomPlansRepository extends SyncRecordRepository<RoomPlanRow> {
  constructor(database: Database) {
    super(database, 'room_plans', CONTENT_COLUMNS);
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
       RETURNING ${this.columns}`,
      [ownerId, id, name, unit, areaM2, JSON.stringify(layout), deviceId, updatedAt, changeNumber],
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
