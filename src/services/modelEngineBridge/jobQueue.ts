import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EngineBridge, EngineJob } from '@/domain/modelFile/engineProtocol';
import { ModelEngineError } from '@/domain/modelFile/modelEngineError';

import type { EngineJobOptions } from '../modelEngine';
import { createStallTimer } from '../stallTimer';
import { createPendingJob, type PendingJob } from './pendingJob';
import type { EngineStorage } from './readModelFile';

/** Exceeds the longest step without a bridge call: parsing or exporting a 200 MB model. */
export const STALL_TIMEOUT_MS = 180_000;

export interface JobQueue {
  bridge: EngineBridge;
  /** `pageId` is 0 until the first job, and changes whenever the page must be created again. */
  pageStore: StoreApi<{ pageId: number }>;
  submitJob(job: EngineJob, options: EngineJobOptions): Promise<unknown>;
  /** Fails the running job. The queued jobs wait for the next page. */
  reportTermination(): void;
}

/** The React Native end of the bridge. It hands jobs to the page one at a time. */
export function createJobQueue(storage: EngineStorage): JobQueue {
  const pageStore = createStore(() => ({ pageId: 0 }));
  const queuedJobs: PendingJob[] = [];
  // A cancelled job stays here until the page finishes it, because the page is still busy.
  let runningJob: PendingJob | undefined;
  let deliverJob: ((job: PendingJob) => void) | undefined;
  let lastJobId = 0;

  const stallTimer = createStallTimer(STALL_TIMEOUT_MS, () => {
    // With no running job, the page never started, and the next one would not start either.
    if (!runningJob) for (const job of queuedJobs.splice(0)) job.fail(createTerminationError());
    reportTermination();
  });

  function dispatchJob(): void {
    while (queuedJobs[0]?.hasEnded()) queuedJobs.shift();
    if (runningJob) return;
    const [job] = queuedJobs;
    if (!job) {
      stallTimer.stop();
      return;
    }
    stallTimer.restart();
    if (!deliverJob) return;
    runningJob = queuedJobs.shift();
    deliverJob(job);
    deliverJob = undefined;
  }

  function detachPage(): void {
    runningJob?.fail(createTerminationError());
    runningJob = undefined;
    deliverJob = undefined;
  }

  function reportTermination(): void {
    detachPage();
    pageStore.setState(({ pageId }) => ({ pageId: pageId + 1 }));
    dispatchJob();
  }

  function getRunningJob(jobId: number): PendingJob {
    if (runningJob?.jobId !== jobId) throw new Error(`Job ${jobId} is not running`);
    stallTimer.restart();
    return runningJob;
  }

  const bridge: EngineBridge = {
    takeJob: () =>
      new Promise((resolve) => {
        // A page asks only when it is idle, so a job that is still running was lost in a reload.
        detachPage();
        deliverJob = ({ jobId, job }) => {
          resolve({ jobId, job });
        };
        dispatchJob();
      }),
    readChunk: async (jobId, path, offset) => getRunningJob(jobId).readChunk(path, offset),
    writeChunk: async (jobId, path, base64) => getRunningJob(jobId).writeChunk(path, base64),
    reportProgress: async (jobId, fraction) => getRunningJob(jobId).reportProgress(fraction),
    finishJob(jobId, outcome) {
      if (runningJob?.jobId === jobId) {
        runningJob.finish(outcome);
        runningJob = undefined;
        dispatchJob();
      }
      return Promise.resolve();
    },
  };

  return {
    bridge,
    pageStore,
    submitJob(job, options) {
      lastJobId += 1;
      const pendingJob = createPendingJob(storage, { jobId: lastJobId, job }, options);
      queuedJobs.push(pendingJob);
      if (pageStore.getState().pageId === 0) pageStore.setState({ pageId: 1 });
      dispatchJob();
      return pendingJob.result;
    },
    reportTermination,
  };
}

function createTerminationError(): ModelEngineError {
  return new ModelEngineError('engine_terminated', 'The engine page terminated or stalled');
}
