import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

@Injectable()
export class OperationsRepository {
  constructor(private readonly database: Database) {}

  /** Also rejects when the database has never been migrated. */
  async checkHealth(): Promise<void> {
    await this.database.query('SELECT FROM users LIMIT 0');
  }

  async deleteExpiredRows(): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE expires_at < now()');
    await this.database.query('DELETE FROM password_resets WHERE expires_at < now()');
    await this.database.query('DELETE FROM apple_nonces WHERE expires_at < now()');
    await this.database.query(
      'DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000',
    );
  }

  /**
   * A model with no file counts toward the plan, and no other phone can see it to delete it.
   * A phone that still has the model declares it again before its next upload attempt.
   */
  async deleteAbandonedModels(): Promise<void> {
    await this.database.query(
      `DELETE FROM models
       WHERE file_version = 0 AND deleted_at IS NULL AND saved_at < now() - interval '1 day'`,
    );
  }

  /** The queue itself waits four hours before it retries a job whose instance was killed. */
  async unlockAbandonedJobs(lockedBefore: Date): Promise<void> {
    await this.database.query(
      `SELECT graphile_worker.force_unlock_workers(array(
         SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_at < $1))`,
      [lockedBefore],
    );
  }

  /** A job that used all its attempts stays in the queue, and its payload can hold personal data. */
  async deleteFailedJobs(): Promise<void> {
    await this.database.query(
      `SELECT graphile_worker.complete_jobs(array(
         SELECT id FROM graphile_worker.jobs
         WHERE attempts >= max_attempts AND updated_at < now() - interval '7 days'))`,
    );
  }
}
