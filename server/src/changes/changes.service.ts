import { Injectable } from '@nestjs/common';
import { CategoriesRepository } from '../categories/categories.repository.js';
import { ModelsRepository } from '../models/models.repository.js';
import { RoomPlansRepository } from '../room-plans/room-plans.repository.js';
import { isLiveRecord, type RecordType, type SyncRecord } from '../sync/sync-record.js';
import { UsersRepository } from '../users/users.repository.js';
import { ChangesRepository } from './changes.repository.js';
import type { Changes, Tombstone } from './changes.schemas.js';

@Injectable()
export class ChangesService {
  constructor(
    private readonly categories: CategoriesRepository,
    private readonly changes: ChangesRepository,
    private readonly models: ModelsRepository,
    private readonly roomPlans: RoomPlansRepository,
    private readonly users: UsersRepository,
  ) {}

  /**
   * Change numbers commit in order, so every change up to the user's last number is visible to the
   * queries below. A record that changes meanwhile moves past that number, into the next response.
   */
  async listChanges(ownerId: string, cursor = 0): Promise<Changes> {
    const lastChangeNumber = await this.users.getLastChangeNumber(ownerId);
    // A cursor beyond the last change was issued before a restore from backup.
    const after = cursor > lastChangeNumber ? 0 : cursor;
    const through = await this.changes.findPageEnd(ownerId, { after, through: lastChangeNumber });
    const [models, categories, roomPlans] = await Promise.all([
      this.models.listChanges(ownerId, { after, through }),
      this.categories.listChanges(ownerId, { after, through }),
      this.roomPlans.listChanges(ownerId, { after, through }),
    ]);

    return {
      // Another phone could not open a model whose file is still to be uploaded.
      models: models.filter((model) => isLiveRecord(model) && model.fileVersion > 0),
      categories: categories.filter(isLiveRecord),
      roomPlans: roomPlans.filter(isLiveRecord),
      tombstones: [
        ...toTombstones('model', models),
        ...toTombstones('category', categories),
        ...toTombstones('roomPlan', roomPlans),
      ],
      cursor: `${through}`,
      hasMore: through < lastChangeNumber,
    };
  }
}

function toTombstones(type: RecordType, rows: SyncRecord[]): Tombstone[] {
  return rows.flatMap(({ id, deletedAt }) => (deletedAt ? [{ type, id, deletedAt }] : []));
}
