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
} from 'graphile-worker';
import { type Config, InjectConfig } from '../config/config.js';
import type { JobDefinition } from './job-definition.js';

/** Runs queued and scheduled jobs. Services register their handlers in `onModuleInit`. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobRunner.name);
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private runner: Runner | undefined;

  constructor(@InjectConfig() private readonly config: Config) {}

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
    if (this.config.WORKER_CONCURRENCY === 0) return;
    this.runner = await run({
      ...this.createRunnerOptions(),
      concurrency: this.config.WORKER_CONCURRENCY,
      parsedCronItems: parseCronItems(this.cronItems),
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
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
