import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { type Config, InjectConfig } from '../config/config.js';
import { FileStore } from '../file-store/file-store.js';
import { JobRunner } from '../jobs/job-runner.js';
import { ModelFilesRepository } from '../model-files/model-files.repository.js';
import { OperationsRepository } from './operations.repository.js';

// An object has no row while it is being uploaded or derived, so a recent one is no orphan.
const MIN_ORPHAN_AGE_HOURS = 24;
// Added to the timeout of the longest job, which derives share files.
const JOB_LOCK_MARGIN_MS = 10 * 60_000;
const KEY_BATCH_SIZE = 1000;

@Injectable()
export class CleanupService implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly fileStore: FileStore,
    private readonly jobRunner: JobRunner,
    private readonly modelFiles: ModelFilesRepository,
    private readonly operations: OperationsRepository,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerSchedule('unlock_abandoned_jobs', '*/5 * * * *', () =>
      this.unlockAbandonedJobs(),
    );
    this.jobRunner.registerSchedule('delete_expired_rows', '17 * * * *', () =>
      this.deleteExpiredRows(),
    );
    this.jobRunner.registerSchedule('delete_orphan_files', '43 3 * * *', () =>
      this.deleteOrphanFiles(subHours(new Date(), MIN_ORPHAN_AGE_HOURS)),
    );
  }

  unlockAbandonedJobs(): Promise<void> {
    const maxLockMs = this.config.SHARE_FILES_TIMEOUT_MS + JOB_LOCK_MARGIN_MS;
    return this.operations.unlockAbandonedJobs(subMilliseconds(new Date(), maxLockMs));
  }

  async deleteExpiredRows(): Promise<void> {
    await this.operations.deleteExpiredRows();
    await this.operations.deleteAbandonedModels();
    await this.operations.deleteFailedJobs();
  }

  /** Deletes the objects that no row names, which a crash between write and commit leaves. */
  async deleteOrphanFiles(modifiedBefore: Date): Promise<void> {
    const keys: string[] = [];
    for await (const { key, modifiedAt } of this.fileStore.list()) {
      if (modifiedAt < modifiedBefore) keys.push(key);
      if (keys.length === KEY_BATCH_SIZE) await this.deleteUnreferenced(keys.splice(0));
    }
    await this.deleteUnreferenced(keys);
  }

  private async deleteUnreferenced(keys: string[]): Promise<void> {
    for (const key of await this.modelFiles.findUnreferencedKeys(keys))
      await this.fileStore.delete(key);
  }
}
