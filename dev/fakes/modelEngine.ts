import { createElement, useEffect, useEffectEvent } from 'react';
import { Text, View } from 'react-native';

import { scaleSize, type SizeCm } from '@/domain/length';
import { computeViewItemSizeCm } from '@/domain/modelFile/builtModels';
import type { ModelOutput, WrittenModel } from '@/domain/modelFile/engineJobs';
import { ModelEngineError } from '@/domain/modelFile/modelEngineError';
import { checkModelByteLength } from '@/domain/modelFile/modelFormat';
import type { PlanLayout } from '@/domain/roomPlan/roomPlan';
import type { FileStorage } from '@/services/fileStorage';
import type { EngineJobOptions, ModelEngine, ModelPreviewProps } from '@/services/modelEngine';

import { createGlb, createUsdz } from '../factories/glb';
import { inspectModelBytes } from './inspectModelBytes';

/** The start and end markers of a JPEG. Jest decodes no images. */
const IMAGE_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

interface FakeModelEngine extends ModelEngine {
  /** Rejects the next job with `error`. */
  failNextJob(error: Error): void;
}

/** Measures real bytes, and writes every model as a box of the size that the engine would write. */
export function createFakeModelEngine({
  fileStorage,
}: {
  fileStorage: FileStorage;
}): FakeModelEngine {
  const pendingErrors: Error[] = [];

  async function runJob<Result>(options: EngineJobOptions | undefined, job: () => Promise<Result>) {
    const pendingError = pendingErrors.shift();
    if (pendingError) throw pendingError;
    options?.onProgress?.(0.5);
    if (options?.signal?.aborted) throw new ModelEngineError('cancelled', 'signal is aborted');
    const result = await job();
    options?.onProgress?.(1);
    return result;
  }

  async function inspectFile(path: string) {
    if (await fileStorage.exists(path)) checkModelByteLength(await fileStorage.getByteLength(path));
    return inspectModelBytes(await fileStorage.readBytes(path));
  }

  async function writeImage(path: string | undefined): Promise<void> {
    if (path !== undefined) await fileStorage.writeBytes(path, IMAGE_BYTES);
  }

  async function writeBox(output: ModelOutput, sizeCm: SizeCm): Promise<WrittenModel> {
    const bytes = output.format === 'glb' ? createGlb(sizeCm) : createUsdz(sizeCm);
    await fileStorage.writeBytes(output.outputPath, bytes);
    await writeImage(output.thumbnailPath);
    return { sizeCm, byteLength: bytes.byteLength };
  }

  function ModelPreview(props: ModelPreviewProps) {
    const { path, accessibilityLabel, dimensionLabels, style } = props;
    const reportLoad = useEffectEvent(() => props.onLoad?.());
    const reportError = useEffectEvent((error: unknown) => props.onError?.(error));
    useEffect(() => {
      inspectFile(path).then(
        () => reportLoad(),
        (error: unknown) => reportError(error),
      );
    }, [path]);
    const labels = dimensionLabels
      ? [dimensionLabels.width, dimensionLabels.height, dimensionLabels.depth]
      : [];
    return createElement(
      View,
      { accessible: true, accessibilityRole: 'image', accessibilityLabel, style },
      ...labels.map((label) => createElement(Text, null, label)),
    );
  }

  return {
    inspectModel: (request, options) =>
      runJob(options, async () => {
        const inspection = await inspectFile(request.path);
        await writeImage(request.thumbnailPath);
        await writeImage(request.topViewPath);
        return inspection;
      }),
    renderThumbnail: (request, options) =>
      runJob(options, async () => {
        await inspectFile(request.path);
        await writeImage(request.outputPath);
      }),
    convertModel: (request, options) =>
      runJob(options, async () => {
        const { sizeCm } = await inspectFile(request.path);
        return writeBox(request, scaleSize(sizeCm, request.unitFactor));
      }),
    buildViewItemModel: (request, options) =>
      runJob(options, async () => {
        await fileStorage.readBytes(request.imagePath);
        return writeBox(request, computeViewItemSizeCm(request));
      }),
    buildBoxModel: (request, options) => runJob(options, () => writeBox(request, request.sizeCm)),
    buildRoomModel: (request, options) =>
      runJob(options, () => writeBox(request, measureWalls(request.roomPlan))),
    Host: () => null,
    ModelPreview,
    failNextJob(error) {
      pendingErrors.push(error);
    },
  };
}

function measureWalls({ walls }: PlanLayout): SizeCm {
  if (walls.length === 0) throw new ModelEngineError('no_geometry', 'roomPlan has no walls');
  const xs = walls.flatMap((wall) => [wall.x1, wall.x2]);
  const ys = walls.flatMap((wall) => [wall.y1, wall.y2]);
  return {
    widthCm: Math.max(...xs) - Math.min(...xs),
    heightCm: Math.max(...walls.map((wall) => wall.heightCm)),
    depthCm: Math.max(...ys) - Math.min(...ys),
  };
}
