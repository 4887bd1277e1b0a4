import type { Box3 } from 'three';

import type {
  BuildRoomModelRequest,
  InspectModelRequest,
  ModelInspection,
  ModelOutput,
  WrittenModel,
} from '@/domain/modelFile/engineJobs';
import type { EngineJob } from '@/domain/modelFile/engineProtocol';

import { buildBox } from './build/buildBox';
import { buildRoom } from './build/room/buildRoom';
import { buildViewItem } from './build/viewItem/buildViewItem';
import { exportModel } from './export/exportModel';
import type { LoadedModel, ModelLoader } from './load/modelLoader';
import type { Studio } from './render/studio';
import { renderStudioView, renderTopView } from './render/thumbnails';
import { computeBounds, getSizeCm, groundMeshes, type StaticMesh } from './scene/staticMesh';

/** The part of a job's progress that a transfer covers. */
type ProgressRange = [start: number, end: number];

/** Every call rejects once the job is cancelled. */
export interface JobFiles {
  read(path: string, progressRange: ProgressRange): Promise<ArrayBuffer>;
  write(path: string, file: Blob, progressRange: ProgressRange): Promise<void>;
  reportProgress(fraction: number): Promise<void>;
}

interface JobContext {
  files: JobFiles;
  studio: Studio;
  modelLoader: ModelLoader;
}

const READ_END = 0.5;
const LOAD_END = 0.65;
const WRITE_START = 0.8;

export async function runJob(
  job: EngineJob,
  context: JobContext,
): Promise<ModelInspection | WrittenModel> {
  switch (job.kind) {
    case 'inspectModel':
      return inspectModel(job, context);
    case 'renderThumbnail': {
      const output = job.view === 'studio' ? 'thumbnailPath' : 'topViewPath';
      return inspectModel({ path: job.path, [output]: job.outputPath }, context);
    }
    case 'convertModel': {
      const { meshes, bounds } = await readModel(job.path, context);
      return writeModel(groundMeshes(meshes, bounds, job.unitFactor), job, context);
    }
    case 'buildViewItemModel': {
      const image = new Blob([await context.files.read(job.imagePath, [0, READ_END])]);
      return writeModel(await buildViewItem(job, image), job, context);
    }
    case 'buildBoxModel':
      return writeModel(buildBox(job.sizeCm), job, context);
    case 'buildRoomModel':
      return writeModel(buildRoom(job.roomPlan, await readRoomModels(job, context)), job, context);
  }
}

async function readModel(path: string, { files, modelLoader }: JobContext): Promise<LoadedModel> {
  const model = await modelLoader.loadModel(await files.read(path, [0, READ_END]));
  await files.reportProgress(LOAD_END);
  return model;
}

async function inspectModel(request: InspectModelRequest, context: JobContext) {
  const model = await readModel(request.path, context);
  await writeImages(model, request, context);
  return model.inspection;
}

/** A model that cannot be loaded is left out, so that the room shows a box in its place. */
async function readRoomModels(
  { modelPaths }: BuildRoomModelRequest,
  { files, modelLoader }: JobContext,
): Promise<Map<string, LoadedModel>> {
  const entries = Object.entries(modelPaths);
  const models = new Map<string, LoadedModel>();
  const share = LOAD_END / entries.length;
  for (const [index, [modelId, path]] of entries.entries()) {
    const buffer = await files.read(path, [index * share, (index + 1) * share]);
    const model = await modelLoader.loadModel(buffer).catch(() => null);
    if (model) models.set(modelId, model);
  }
  return models;
}

async function writeModel(
  sourceMeshes: readonly StaticMesh[],
  { format, outputPath, thumbnailPath }: ModelOutput,
  context: JobContext,
): Promise<WrittenModel> {
  const bounds = computeBounds(sourceMeshes);
  const file = await exportModel(groundMeshes(sourceMeshes, bounds, 1), format);
  await context.files.write(outputPath, file, [WRITE_START, 0.98]);
  await writeImages({ meshes: sourceMeshes, bounds }, { thumbnailPath }, context);
  return { sizeCm: getSizeCm(bounds), byteLength: file.size };
}

async function writeImages(
  { meshes, bounds }: { meshes: readonly StaticMesh[]; bounds: Box3 },
  { thumbnailPath, topViewPath }: Omit<InspectModelRequest, 'path'>,
  { files, studio }: JobContext,
): Promise<void> {
  if (thumbnailPath === undefined && topViewPath === undefined) return;
  const model = studio.stageModel(meshes, bounds);
  if (topViewPath !== undefined) {
    await files.write(topViewPath, await renderTopView(studio, model), [LOAD_END, WRITE_START]);
  }
  if (thumbnailPath !== undefined) {
    await files.write(thumbnailPath, await renderStudioView(studio, model), [WRITE_START, 0.98]);
  }
}
