import { Injectable } from '@nestjs/common';
import { CategoriesRepository } from '../categories/categories.repository.js';
import { PAGE_SIZE } from '../http/pagination.js';
import { ModelsRepository } from '../models/models.repository.js';
import { RoomPlansRepository } from '../room-plans/room-plans.repository.js';
import { isLiveRecord, type RecordType, type SyncRecord } from '../sync/sync-record.js';
import { UsersRepository } from '../users/users.repository.js';
import type { Changes, Tombstone } from './changes.schemas.js';

@Injectable()
export class ChangesService {
  constructor(
    private readonly categories: CategoriesRepository,
    private readonly models: ModelsRepository,
    private readonly roomPlans: RoomPlansRepository,
    private readonly users: UsersRepository,
  ) {}

  /**
   * Change numbers commit in order, so every change up to the user's last number is visible to the
   * queries below. A record that changes meanwhile moves past that number, into the next response.
   */
  async listChanges(ownerId: string, cursor = 0): Promise<Changes> {
    const through = await this.users.getLastChangeNumber(ownerId);
    // A cursor beyond the last change was issued before a restore from backup.
    const range = { after: cursor > through ? 0 : cursor, through, limit: PAGE_SIZE };
    const [models, categories, roomPlans] = await Promise.all([
      this.models.listChanges(ownerId, range),
      this.categories.listChanges(ownerId, range),
      this.roomPlans.listChanges(ownerId, range),
    ]);

    const changeNumbers = [...models, ...categories, ...roomPlans]
      .map((row) => row.changeNumber)
      .sort((first, second) => first - second);
    const pageEnd = changeNumbers[PAGE_SIZE - 1] ?? through;
    const isOnPage = (row: SyncRecord) => row.changeNumber <= pageEnd;
    return {
      models: models.filter(isOnPage).filter(isLiveRecord),
      categories: categories.filter(isOnPage).filter(isLiveRecord),
      roomPlans: roomPlans.filter(isOnPage).filter(isLiveRecord),
      tombstones: [
        ...toTombstones('model', models.filter(isOnPage)),
        ...toTombstones('category', categories.filter(isOnPage)),
        ...toTombstones('roomPlan', roomPlans.filter(isOnPage)),
      ],
      cursor: `${pageEnd}`,
      hasMore: pageEnd < through,
    };
  }
}

function toTombstones(type: RecordType, rows: SyncRecord[]): Tombstone[] {
  return rows.flatMap(({ id, deletedAt }) => (deletedAt ? [{ type, id, deletedAt }] : []));
}
