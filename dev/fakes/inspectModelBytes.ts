import { getBounds, ImageUtils, Logger, WebIO } from '@gltf-transform/core';
import { strFromU8 } from 'fflate';

import { CM_PER_METER, type SizeCm } from '@/domain/length';
import type { ModelInspection } from '@/domain/modelFile/engineJobs';
import { isServerDecodable, parseGlbDocument } from '@/domain/modelFile/glbDocument';
import { ModelEngineError } from '@/domain/modelFile/modelEngineError';
import { detectModelFormat } from '@/domain/modelFile/modelFormat';
import { unpackUsdz } from '@/domain/modelFile/usdzPackage';

/** Measures an uncompressed GLB, or a USDZ from `createUsdz`, with the engine's own file checks. */
export async function inspectModelBytes(bytes: Uint8Array): Promise<ModelInspection> {
  return detectModelFormat(bytes, bytes.byteLength) === 'glb'
    ? inspectGlb(bytes)
    : inspectUsdz(bytes);
}

async function inspectGlb(bytes: Uint8Array): Promise<ModelInspection> {
  const document = parseGlbDocument(bytes);
  const io = new WebIO().setLogger(new Logger(Logger.Verbosity.SILENT));
  const root = (await io.readBinary(bytes)).getRoot();
  const [scene] = root.listScenes();
  if (!scene) throw new ModelEngineError('no_geometry', 'The GLB has no scene');

  const { min, max } = getBounds(scene);
  const indexCount = root
    .listNodes()
    .flatMap((node) => node.getMesh()?.listPrimitives() ?? [])
    .map((primitive) => primitive.getIndices() ?? primitive.getAttribute('POSITION'))
    .reduce((sum, accessor) => sum + (accessor?.getCount() ?? 0), 0);
  return {
    format: 'glb',
    sizeCm: measurePoints([min, max], 1),
    triangleCount: indexCount / 3,
    hasDeclaredUnit: true,
    isServerDecodable: isServerDecodable(document),
    hasMissingTextures: root
      .listTextures()
      .some((texture) => ImageUtils.getMimeType(texture.getImage() ?? new Uint8Array()) === null),
  };
}

function inspectUsdz(bytes: Uint8Array): ModelInspection {
  const layer = strFromU8(Object.values(unpackUsdz(bytes))[0] ?? new Uint8Array());
  const pointList = /points = \[(.*)\]/.exec(layer)?.[1];
  if (!pointList) throw new ModelEngineError('no_geometry', 'The root layer has no points');

  const points = [...pointList.matchAll(/\((.*?)\)/g)].map(([, tuple = '']) =>
    tuple.split(',').map(Number),
  );
  const metersPerUnit = /metersPerUnit = (\S+)/.exec(layer)?.[1];
  return {
    format: 'usdz',
    sizeCm: measurePoints(points, Number(metersPerUnit ?? 1)),
    triangleCount: /faceVertexCounts = \[(.*)\]/.exec(layer)?.[1]?.split(',').length ?? 0,
    hasDeclaredUnit: metersPerUnit !== undefined,
    isServerDecodable: false,
    hasMissingTextures: false,
  };
}

function measurePoints(points: number[][], metersPerUnit: number): SizeCm {
  function measureAxis(axis: number): number {
    const values = points.map((point) => point[axis] ?? 0);
    const lengthCm = (Math.max(...values) - Math.min(...values)) * metersPerUnit * CM_PER_METER;
    // Positions are 32-bit floats, so further digits are noise.
    return Number(lengthCm.toPrecision(6));
  }
  return { widthCm: measureAxis(0), heightCm: measureAxis(1), depthCm: measureAxis(2) };
}
