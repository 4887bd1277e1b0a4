import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { JobDefinition } from './job-definition.js';

@Injectable()
export class JobsRepository {
  constructor(private readonly database: Database) {}

  /**
   * Joins the current transaction, so the job exists only if the transaction commits.
   * It replaces a waiting job that has the same `jobKey`.
   */
  async enqueue<Payload>(
    job: JobDefinition<Payload>,
    payload: Payload,
    jobKey?: string,
  ): Promise<void> {
    await this.database.query(
      'SELECT graphile_worker.add_job($1, $2::json, max_attempts => $3, job_key => $4)',
      [job.name, JSON.stringify(payload), job.maxAttempts, jobKey],
    );
  }
}
