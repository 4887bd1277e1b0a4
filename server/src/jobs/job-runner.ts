import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import {
  type CronItem,
  type JobHelpers,
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import { type Config, InjectConfig } from '../config/config.js';
import type { JobDefinition } from './job-definition.js';
import { JobsRepository } from './jobs.repository.js';

const RESTART_DELAY_MS = 2000;

/** Runs queued and scheduled jobs. Services register their handlers in `onModuleInit`. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobRunner.name);
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private readonly shutdown = new AbortController();
  private supervision: Promise<void> | undefined;
  /** The latest runner locks its jobs under this id. */
  private poolId = '';

  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly jobs: JobsRepository,
  ) {}

  registerJob<Payload>(
    job: JobDefinition<Payload>,
    handler: (payload: Payload, helpers: JobHelpers) => Promise<void>,
  ): void {
    this.taskList[job.name] = (payload, helpers) =>
      handler(job.payloadSchema.parse(payload), helpers);
  }

  /** Runs `handler` on one instance per occurrence of `cronPattern`, which is in UTC. */
  registerSchedule(name: string, cronPattern: string, handler: () => Promise<void>): void {
    this.taskList[name] = handler;
    this.cronItems.push({ task: name, match: cronPattern, options: { maxAttempts: 1 } });
  }

  /** Runs jobs until none is due. */
  async runDueJobs(): Promise<void> {
    await runOnce(this.createRunnerOptions());
  }

  async onApplicationBootstrap(): Promise<void> {
    if (this.config.WORKER_CONCURRENCY > 0)
      this.supervision = this.superviseRunner(await this.startRunner());
  }

  /** Waits for the running jobs, whose `abortSignal` fires after 5 s. */
  async beforeApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    await this.supervision;
  }

  private startRunner(): Promise<Runner> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (this.poolId = workerPool.id));
    return run({
      ...this.createRunnerOptions(),
      events,
      concurrency: this.config.WORKER_CONCURRENCY,
      parsedCronItems: parseCronItems(this.cronItems),
      // Without batching, a failure to record a result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  /** graphile-worker stops for good when it cannot record a job's result, as during an outage. */
  private async superviseRunner(firstRunner: Runner): Promise<void> {
    let runner: Runner | undefined = firstRunner;
    while (runner) {
      await this.waitUntilStopped(runner);
      runner = await this.restartRunner();
    }
  }

  private async waitUntilStopped(runner: Runner): Promise<void> {
    // stop() rejects when the runner has already stopped itself.
    const stopRunner = () => void runner.stop().catch(() => {});
    if (this.shutdown.signal.aborted) stopRunner();
    this.shutdown.signal.addEventListener('abort', stopRunner);
    await runner.promise;
    this.shutdown.signal.removeEventListener('abort', stopRunner);
  }

  /** Retries until the database is back. Returns undefined on shutdown. */
  private async restartRunner(): Promise<Runner | undefined> {
    while (!this.shutdown.signal.aborted) {
      try {
        // The stopped runner still holds the jobs whose results it could not record.
        await this.jobs.unlockJobs(this.poolId);
        return await this.startRunner();
      } catch (error) {
        this.logger.error(`Restarting the job runner failed: ${String(error)}`);
        await sleep(RESTART_DELAY_MS);
      }
    }
    return undefined;
  }

  private createRunnerOptions(): RunnerOptions {
    return {
      connectionString: this.config.DATABASE_URL,
      taskList: this.taskList,
      noHandleSignals: true,
      logger: new WorkerLogger(() => (level, message) => {
        if (level === 'error') this.logger.error(message);
        else if (level === 'warning') this.logger.warn(message);
        else this.logger.debug(message);
      }),
    };
  }
}
