import { Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import type { SyncRecord } from './sync-record.js';
import type { SyncRecordRepository } from './sync-record.repository.js';

export interface Deletion {
  ownerId: string;
  id: string;
  /** Absent when the caller is online and the deletion always wins. */
  deletedAt: string | undefined;
  /** Runs in the transaction that writes the tombstone. */
  onDeleted?: () => Promise<void>;
}

/** Applies last-write-wins between a deletion and the record's last edit. */
@Injectable()
export class RecordDeleter {
  constructor(
    private readonly users: UsersRepository,
    private readonly usersService: UsersService,
  ) {}

  async deleteRecord(
    repository: SyncRecordRepository<SyncRecord>,
    deletion: Deletion,
  ): Promise<void> {
    const { ownerId, id, deletedAt } = deletion;
    const isStale = await this.usersService.runLocked(ownerId, async () => {
      const stored = await repository.find(ownerId, id);
      if (!stored) throw new ApiError('not_found', `No record with id ${id}`);
      if (stored.deletedAt) return false;

      // A stale deletion gets a change number too, so that the phone that sent it pulls the record.
      await repository.setChangeNumber(stored, await this.users.allocateChangeNumber(ownerId));
      if (deletedAt && deletedAt < stored.updatedAt) return true;

      await repository.markDeleted(stored, deletedAt ?? new Date().toISOString());
      await deletion.onDeleted?.();
      return false;
    });
    if (isStale) throw new ApiError('stale_delete', `Record ${id} was edited after deletedAt`);
  }
}
