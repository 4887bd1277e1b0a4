import type { Box3, WebGLRenderer } from 'three';

import type { ModelInspection } from '@/domain/modelFile/engineJobs';
import { isServerDecodable, parseGlbDocument } from '@/domain/modelFile/glbDocument';
import { ModelEngineError } from '@/domain/modelFile/modelEngineError';
import { detectModelFormat } from '@/domain/modelFile/modelFormat';

import { computeBounds, countTriangles, getSizeCm, type StaticMesh } from '../scene/staticMesh';
import { flattenScene } from './flattenScene';
import { createGlbLoader } from './glbLoader';
import { hasMissingGlbTextures } from './glbTextures';
import { loadUsdz } from './usd/loadUsdz';

export interface LoadedModel {
  meshes: StaticMesh[];
  /** In meters, as read. */
  bounds: Box3;
  inspection: ModelInspection;
}

export interface ModelLoader {
  /** Loads a whole model from the bytes of a GLB or USDZ, or rejects with a `ModelEngineError`. */
  loadModel(buffer: ArrayBuffer): Promise<LoadedModel>;
  dispose(): void;
}

export function createModelLoader(renderer: WebGLRenderer): ModelLoader {
  const glbLoader = createGlbLoader(renderer);

  async function loadGlb(buffer: ArrayBuffer) {
    const document = parseGlbDocument(new Uint8Array(buffer));
    const gltf = await glbLoader.parse(buffer);
    const scene = gltf.scenes.length > 0 ? gltf.scene : null;
    if (!scene) throw new ModelEngineError('no_geometry', 'The GLB has no scene');
    return {
      scene,
      hasDeclaredUnit: true,
      isServerDecodable: isServerDecodable(document),
      hasMissingTextures: await hasMissingGlbTextures(gltf.parser),
    };
  }

  async function loadModel(buffer: ArrayBuffer): Promise<LoadedModel> {
    const format = detectModelFormat(new Uint8Array(buffer), buffer.byteLength);
    try {
      const { scene, ...fileProperties } =
        format === 'glb'
          ? await loadGlb(buffer)
          : { ...(await loadUsdz(new Uint8Array(buffer))), isServerDecodable: false };
      const meshes = flattenScene(scene);
      const bounds = computeBounds(meshes);
      const sizeCm = getSizeCm(bounds);
      const triangleCount = countTriangles(meshes);
      return { meshes, bounds, inspection: { format, sizeCm, triangleCount, ...fileProperties } };
    } catch (error) {
      if (error instanceof ModelEngineError) throw error;
      throw new ModelEngineError('file_corrupt', `The ${format} loader failed: ${String(error)}`);
    }
  }

  return {
    loadModel,
    dispose() {
      glbLoader.dispose();
    },
  };
}
