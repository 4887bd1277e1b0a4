import {
  deserializeFailure,
  type EngineJob,
  type EngineJobOutcome,
  type FileChunk,
} from '@/domain/modelFile/engineProtocol';
import { ModelEngineError } from '@/domain/modelFile/modelEngineError';

import { TEMPORARY_DIRECTORY } from '../fileStorage';
import type { EngineJobOptions } from '../modelEngine';
import { readFileChunk, type EngineStorage } from './readModelFile';

/** One job between its submission and its end. Its transfer methods reject after the end. */
export interface PendingJob {
  jobId: number;
  job: EngineJob;
  /** Settles once the outputs are in place, or once the partial outputs are deleted. */
  result: Promise<unknown>;
  hasEnded(): boolean;
  readChunk(path: string, offset: number): Promise<FileChunk>;
  writeChunk(path: string, base64: string): Promise<void>;
  reportProgress(fraction: number): Promise<void>;
  finish(outcome: EngineJobOutcome): void;
  fail(error: unknown): void;
}

export function createPendingJob(
  storage: EngineStorage,
  { jobId, job }: Pick<PendingJob, 'jobId' | 'job'>,
  { signal, onProgress }: EngineJobOptions,
): PendingJob {
  const temporaryPaths = new Map<string, string>();
  let lastWrite: Promise<unknown> = Promise.resolve();
  let progress = 0;
  let hasEnded = false;
  let settle: (ending: { result: unknown } | { error: unknown }) => void;
  const ending = new Promise<Parameters<typeof settle>[0]>((resolve) => {
    settle = (value) => {
      hasEnded = true;
      resolve(value);
    };
  });

  function fail(error: unknown): void {
    settle({ error });
  }

  function cancelJob(): void {
    fail(new ModelEngineError('cancelled', `Job ${jobId} was aborted by its signal`));
  }

  /** The bridge reduces an error to its message, so a storage error fails the job from this side. */
  async function runTransfer<Result>(transfer: () => Result | Promise<Result>): Promise<Result> {
    if (hasEnded) throw new Error(`Job ${jobId} has ended`);
    try {
      return await transfer();
    } catch (error) {
      fail(error);
      throw error;
    }
  }

  async function appendChunk(path: string, base64: string): Promise<void> {
    let temporaryPath = temporaryPaths.get(path);
    if (temporaryPath === undefined) {
      temporaryPath = `${TEMPORARY_DIRECTORY}/engine-${jobId}-${temporaryPaths.size}`;
      temporaryPaths.set(path, temporaryPath);
      // Job ids restart at every launch.
      await storage.delete(temporaryPath);
    }
    await storage.appendBase64(temporaryPath, base64);
  }

  async function waitForResult(): Promise<unknown> {
    const outcome = await ending;
    signal?.removeEventListener('abort', cancelJob);
    try {
      if ('error' in outcome) throw outcome.error;
      for (const [path, temporaryPath] of temporaryPaths) await storage.move(temporaryPath, path);
    } catch (error) {
      await Promise.allSettled([lastWrite]);
      await Promise.allSettled([...temporaryPaths.values()].map((path) => storage.delete(path)));
      throw error;
    }
    onProgress?.(1);
    return outcome.result;
  }

  if (signal?.aborted) cancelJob();
  signal?.addEventListener('abort', cancelJob);

  return {
    jobId,
    job,
    result: waitForResult(),
    hasEnded: () => hasEnded,
    readChunk: (path, offset) => runTransfer(() => readFileChunk(storage, path, offset)),
    writeChunk(path, base64) {
      const write = runTransfer(() => appendChunk(path, base64));
      lastWrite = write;
      return write;
    },
    reportProgress: (fraction) =>
      runTransfer(() => {
        if (fraction <= progress) return;
        progress = fraction;
        onProgress?.(fraction);
      }),
    finish(outcome) {
      settle('failure' in outcome ? { error: deserializeFailure(outcome.failure) } : outcome);
    },
    fail,
  };
}
