import {
  serializeFailure,
  type EngineBridge,
  type EngineJobOutcome,
} from '@/domain/modelFile/engineProtocol';

import { createModelLoader, type ModelLoader } from '../load/modelLoader';
import { createStudio, type Studio } from '../render/studio';
import { runJob, type JobFiles } from '../runJob';
import { receiveFile, sendFile } from './transferFile';

/** Runs the jobs that `bridge` hands out, one at a time, until `signal` aborts. */
export async function serveJobs(bridge: EngineBridge, signal?: AbortSignal): Promise<void> {
  let tools: { studio: Studio; modelLoader: ModelLoader } | null = null;

  while (!signal?.aborted) {
    const { jobId, job } = await bridge.takeJob();
    let outcome: EngineJobOutcome;
    try {
      // The system takes a WebGL context away under memory pressure and in the background.
      if (!tools || tools.studio.renderer.getContext().isContextLost()) {
        tools?.modelLoader.dispose();
        const studio = createStudio();
        tools = { studio, modelLoader: createModelLoader(studio.renderer) };
      }
      outcome = { result: await runJob(job, { ...tools, files: createJobFiles(bridge, jobId) }) };
    } catch (error) {
      outcome = { failure: serializeFailure(error) };
    }
    tools?.studio.clearStage();
    await bridge.finishJob(jobId, outcome);
  }
  tools?.modelLoader.dispose();
  tools?.studio.dispose();
}

function createJobFiles(bridge: EngineBridge, jobId: number): JobFiles {
  const createReporter =
    ([start, end]: [number, number]) =>
    (fraction: number) => {
      // A rejection means that the job has ended, which the next read or write also reports.
      bridge.reportProgress(jobId, start + (end - start) * fraction).catch(() => undefined);
    };
  return {
    read: (path, progressRange) =>
      receiveFile((offset) => bridge.readChunk(jobId, path, offset), createReporter(progressRange)),
    write: (path, file, progressRange) =>
      sendFile(
        file,
        (base64) => bridge.writeChunk(jobId, path, base64),
        createReporter(progressRange),
      ),
    reportProgress: (fraction) => bridge.reportProgress(jobId, fraction),
  };
}
