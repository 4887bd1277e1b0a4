import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { JobDefinition } from './job-definition.js';

interface EnqueueOptions {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** Lower values run first. The default is 0. */
  priority?: number;
}

@Injectable()
export class JobsRepository {
  constructor(private readonly database: Database) {}

  /** Joins the current transaction, so the job exists only if the transaction commits. */
  async enqueue<Payload>(
    job: JobDefinition<Payload>,
    payload: Payload,
    { jobKey, priority }: EnqueueOptions = {},
  ): Promise<void> {
    await this.database.query(
      'SELECT graphile_worker.add_job($1, $2::json, max_attempts => $3, job_key => $4, priority => $5)',
      [job.name, JSON.stringify(payload), job.maxAttempts, jobKey, priority],
    );
  }

  /** Subtracts `offset` from each waiting job whose priority value is at least `offset`. */
  async removePriorityOffset(jobKeys: string[], offset: number): Promise<void> {
    await this.database.query(
      `SELECT graphile_worker.reschedule_jobs(ARRAY[id], priority => priority - $2::integer)
       FROM graphile_worker.jobs WHERE key = ANY($1) AND priority >= $2`,
      [jobKeys, offset],
    );
  }

  async unlockJobs(poolId: string): Promise<void> {
    await this.database.query('SELECT graphile_worker.force_unlock_workers($1)', [[poolId]]);
  }
}
