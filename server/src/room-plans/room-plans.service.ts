import { Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { type Page, readPage } from '../http/pagination.js';
import { RecordDeleter } from '../sync/record-deleter.js';
import { assertNewerThanTombstone, isLiveRecord } from '../sync/sync-record.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { createConflictCopy, hasSameContent, isBasedOn, isSameDevice } from './conflict-copy.js';
import type { RoomPlan, SavedRoomPlan, SaveRoomPlanRequest } from './room-plan.schemas.js';
import { RoomPlansRepository, type RoomPlanVersion } from './room-plans.repository.js';

const MAX_ROOM_PLANS_PER_ACCOUNT = 2000;
// A room plan can have 1 MiB.
const ROOM_PLANS_PER_PAGE = 20;

@Injectable()
export class RoomPlansService {
  constructor(
    private readonly recordDeleter: RecordDeleter,
    private readonly roomPlans: RoomPlansRepository,
    private readonly users: UsersRepository,
    private readonly usersService: UsersService,
  ) {}

  listRoomPlans(ownerId: string, cursor: string | undefined): Promise<Page<RoomPlan>> {
    return readPage(
      (limit) => this.roomPlans.list(ownerId, cursor, limit),
      (row) => row.id,
      ROOM_PLANS_PER_PAGE,
    );
  }

  async getRoomPlan(ownerId: string, id: string): Promise<RoomPlan> {
    const stored = await this.roomPlans.find(ownerId, id);
    if (!isLiveRecord(stored)) throw new ApiError('not_found', `No room plan with id ${id}`);
    return stored;
  }

  saveRoomPlan(ownerId: string, id: string, request: SaveRoomPlanRequest): Promise<SavedRoomPlan> {
    const incoming = { ...request, id, ownerId, deviceId: request.deviceId ?? null };
    return this.usersService.runLocked(ownerId, async () => {
      const stored = await this.roomPlans.find(ownerId, id);
      assertNewerThanTombstone(stored, incoming.updatedAt);
      if (!isLiveRecord(stored)) {
        await this.assertBelowLimit(ownerId);
        return { roomPlan: await this.saveVersion(incoming), conflictCopy: null };
      }

      // An edit of the stored version always applies, even from a phone whose clock is behind.
      const isSuccessor = isBasedOn(stored, request.baseUpdatedAt);
      const isIncomingLater = incoming.updatedAt > stored.updatedAt;
      const isConflict =
        !isSuccessor && !isSameDevice(stored, incoming) && !hasSameContent(stored, incoming);
      const losingVersion = isIncomingLater ? stored : incoming;
      return {
        roomPlan:
          isSuccessor || isIncomingLater ? await this.replaceVersion(stored, incoming) : stored,
        conflictCopy: isConflict
          ? await this.keepAsCopy(losingVersion, request.conflictCopySuffix)
          : null,
      };
    });
  }

  deleteRoomPlan(ownerId: string, id: string, deletedAt: string | undefined): Promise<void> {
    return this.recordDeleter.deleteRecord(this.roomPlans, { ownerId, id, deletedAt });
  }

  /** `baseUpdatedAt` identifies a version by its `updatedAt`, so that has to increase. */
  private replaceVersion(stored: RoomPlanVersion, incoming: RoomPlanVersion): Promise<RoomPlan> {
    const updatedAtMs = Math.max(Date.parse(incoming.updatedAt), Date.parse(stored.updatedAt) + 1);
    return this.saveVersion({ ...incoming, updatedAt: new Date(updatedAtMs).toISOString() });
  }

  private async keepAsCopy(
    losingVersion: RoomPlanVersion,
    suffix: string,
  ): Promise<RoomPlan | null> {
    const copy = createConflictCopy(losingVersion, suffix);
    const storedCopy = await this.roomPlans.find(copy.ownerId, copy.id);
    if (!storedCopy) return this.saveVersion(copy);
    return isLiveRecord(storedCopy) ? storedCopy : null;
  }

  private async saveVersion(version: RoomPlanVersion): Promise<RoomPlan> {
    return this.roomPlans.save(version, await this.users.allocateChangeNumber(version.ownerId));
  }

  private async assertBelowLimit(ownerId: string): Promise<void> {
    if ((await this.roomPlans.count(ownerId)) >= MAX_ROOM_PLANS_PER_ACCOUNT) {
      throw new ApiError(
        'record_limit',
        `An account can have ${MAX_ROOM_PLANS_PER_ACCOUNT} room plans`,
      );
    }
  }
}
