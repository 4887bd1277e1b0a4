import type { Model } from '@/domain/model/model';
import type { WrittenModel } from '@/domain/modelFile/engineJobs';
import type { ModelFormat } from '@/domain/modelFile/modelFormat';
import { getLayout, type PlanLayout } from '@/domain/roomPlan/roomPlan';
import type { EngineJobOptions, ModelEngine } from '@/services/modelEngine';

import type { ModelFileCache } from './modelFileCache';
import type { ModelStore } from './modelStore';

/** The share of the progress bar that fetching the placed models takes. */
const FETCH_PROGRESS_SHARE = 0.2;

export interface RoomFile extends WrittenModel {
  path: string;
  format: ModelFormat;
  /** Placed models whose files are not on this phone. Each stands in the room as a box. */
  missingModelNames: string[];
}

export interface RoomFileRequest {
  plan: PlanLayout;
  format: ModelFormat;
  outputPath: string;
  thumbnailPath?: string;
}

interface RoomFileDependencies {
  models: ModelStore;
  modelFiles: ModelFileCache;
  modelEngine: ModelEngine;
}

/** Writes the furnished room as one model, downloading the placed models that this phone lacks. */
export async function buildRoomFile(
  { models, modelFiles, modelEngine }: RoomFileDependencies,
  { plan, ...output }: RoomFileRequest,
  { signal, onProgress }: EngineJobOptions = {},
): Promise<RoomFile> {
  await models.getState().load();
  const namesByModelId = new Map(plan.placements.map(({ modelId, name }) => [modelId, name]));
  const modelPaths: Record<string, string> = {};
  const missingModelNames: string[] = [];

  async function findModelPath(model: Model | undefined): Promise<string | undefined> {
    try {
      return model && (await modelFiles.getOriginalPath(model, { signal }));
    } catch (error) {
      // One model that cannot be downloaded must not hide the room: the caller reports it.
      if (signal?.aborted) throw error;
      return undefined;
    }
  }

  for (const [index, [modelId, name]] of [...namesByModelId].entries()) {
    const path = await findModelPath(models.getState().records.get(modelId));
    if (path === undefined) missingModelNames.push(name);
    else modelPaths[modelId] = path;
    onProgress?.((FETCH_PROGRESS_SHARE * (index + 1)) / namesByModelId.size);
  }

  const written = await modelEngine.buildRoomModel(
    { ...output, roomPlan: getLayout(plan), modelPaths },
    {
      signal,
      onProgress: (fraction) =>
        onProgress?.(FETCH_PROGRESS_SHARE + (1 - FETCH_PROGRESS_SHARE) * fraction),
    },
  );
  return { ...written, path: output.outputPath, format: output.format, missingModelNames };
}
