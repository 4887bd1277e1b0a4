import {
  modelInspectionSchema,
  writtenModelSchema,
  type EngineJob,
} from '@/domain/modelFile/engineProtocol';

import type { EngineJobOptions, ModelEngine } from '../modelEngine';
import type { JobQueue } from './jobQueue';
import { checkModelFile, type EngineStorage } from './readModelFile';

export type EngineClient = Omit<ModelEngine, 'Host' | 'ModelPreview'>;

/** The job methods of `ModelEngine`. They have no React Native import, so scripts run them too. */
export function createEngineClient(storage: EngineStorage, queue: JobQueue): EngineClient {
  async function runJob(job: EngineJob, options: EngineJobOptions = {}): Promise<unknown> {
    if ('path' in job) await checkModelFile(storage, job.path);
    return queue.submitJob(job, options);
  }

  async function runWritingJob(job: EngineJob, options?: EngineJobOptions) {
    return writtenModelSchema.parse(await runJob(job, options));
  }

  return {
    inspectModel: async (request, options) =>
      modelInspectionSchema.parse(await runJob({ ...request, kind: 'inspectModel' }, options)),
    async renderThumbnail(request, options) {
      await runJob({ ...request, kind: 'renderThumbnail' }, options);
    },
    convertModel: (request, options) =>
      runWritingJob({ ...request, kind: 'convertModel' }, options),
    buildViewItemModel: (request, options) =>
      runWritingJob({ ...request, kind: 'buildViewItemModel' }, options),
    buildBoxModel: (request, options) =>
      runWritingJob({ ...request, kind: 'buildBoxModel' }, options),
    async buildRoomModel(request, options) {
      const modelPaths = await omitMissingFiles(storage, request.modelPaths);
      return runWritingJob({ ...request, modelPaths, kind: 'buildRoomModel' }, options);
    },
  };
}

async function omitMissingFiles(storage: EngineStorage, pathsById: Record<string, string>) {
  const existingPaths: Record<string, string> = {};
  for (const [id, path] of Object.entries(pathsById)) {
    if ((await storage.getByteLength(path)) > 0) existingPaths[id] = path;
  }
  return existingPaths;
}
