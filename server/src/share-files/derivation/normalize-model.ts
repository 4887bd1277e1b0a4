import { type Document, Primitive, type Scene } from '@gltf-transform/core';
import {
  convertPrimitiveToTriangles,
  dedup,
  dequantize,
  getBounds,
  getSceneVertexCount,
  metalRough,
  prune,
  simplify,
  uninstance,
  unpartition,
  VertexCountMethod,
  weld,
} from '@gltf-transform/functions';
import { MeshoptSimplifier } from 'meshoptimizer';

import { bakePose } from './bake-pose.js';
import { DerivationError } from './derivation-error.js';

const CM_PER_METER = 100;
const MAX_SOURCE_TRIANGLE_COUNT = 10_000_000;
/** Phones render this count smoothly in AR. */
const TARGET_TRIANGLE_COUNT = 300_000;
/** The largest deviation that simplification may cause, as a fraction of the mesh size. */
const SIMPLIFICATION_ERROR = 0.001;

const REMOVED_EXTENSIONS = new Set([
  'EXT_meshopt_compression',
  'KHR_draco_mesh_compression',
  'KHR_lights_punctual',
  'KHR_materials_variants',
  'KHR_xmp_json_ld',
]);

/**
 * Turns `document` into one static, uncompressed scene in meters whose largest side is
 * `largestSideCm` and whose base center is the origin.
 */
export async function normalizeModel(document: Document, largestSideCm: number): Promise<void> {
  const scene = isolateDefaultScene(document);
  checkTriangleCount(scene);

  await document.transform(dequantize({ pattern: /^(?!JOINTS_)/ }), uninstance());
  bakePose(document);
  keepTrianglePrimitives(document);
  // Without keepAttributes, prune removes attributes that some materials still need.
  await document.transform(metalRough(), prune({ keepAttributes: true }), dedup(), weld());
  await reduceTriangleCount(document, scene);

  applyTrueScale(document, scene, largestSideCm);
  await document.transform(unpartition());
}

function isolateDefaultScene(document: Document): Scene {
  const root = document.getRoot();
  const scene = root.getDefaultScene() ?? root.listScenes()[0];
  if (!scene) throw new DerivationError('no_geometry', 'The file has no scene');
  root.setDefaultScene(scene);

  for (const animation of root.listAnimations()) {
    for (const part of [...animation.listChannels(), ...animation.listSamplers()]) part.dispose();
  }
  const unusedProperties = [
    ...root.listScenes().filter((other) => other !== scene),
    ...root.listAnimations(),
    ...root.listCameras(),
    ...root
      .listExtensionsUsed()
      .filter(({ extensionName }) => REMOVED_EXTENSIONS.has(extensionName)),
  ];
  for (const property of unusedProperties) property.dispose();
  return scene;
}

function countTriangles(scene: Scene): number {
  return getSceneVertexCount(scene, VertexCountMethod.RENDER) / 3;
}

function checkTriangleCount(scene: Scene): void {
  const triangleCount = countTriangles(scene);
  if (triangleCount > MAX_SOURCE_TRIANGLE_COUNT) {
    throw new DerivationError(
      'too_complex',
      `The scene draws ${triangleCount} triangles; the limit is ${MAX_SOURCE_TRIANGLE_COUNT}`,
    );
  }
}

/** Quick Look and Scene Viewer draw no points or lines. */
function keepTrianglePrimitives(document: Document): void {
  const { TRIANGLES, TRIANGLE_STRIP, TRIANGLE_FAN } = Primitive.Mode;
  for (const mesh of document.getRoot().listMeshes()) {
    for (const primitive of mesh.listPrimitives()) {
      const mode = primitive.getMode();
      if (!primitive.getAttribute('POSITION')) primitive.dispose();
      else if (mode === TRIANGLE_STRIP || mode === TRIANGLE_FAN)
        convertPrimitiveToTriangles(primitive);
      else if (mode !== TRIANGLES) primitive.dispose();
    }
  }
}

async function reduceTriangleCount(document: Document, scene: Scene): Promise<void> {
  const ratio = TARGET_TRIANGLE_COUNT / countTriangles(scene);
  if (ratio >= 1) return;
  await document.transform(
    simplify({ simplifier: MeshoptSimplifier, ratio, error: SIMPLIFICATION_ERROR }),
  );
}

function applyTrueScale(document: Document, scene: Scene, largestSideCm: number): void {
  const { min, max } = getBounds(scene);
  const largestSide = Math.max(max[0] - min[0], max[1] - min[1], max[2] - min[2]);
  if (!Number.isFinite(largestSide) || largestSide <= 0) {
    throw new DerivationError('no_geometry', 'The scene has no triangles with a finite extent');
  }

  const scale = largestSideCm / CM_PER_METER / largestSide;
  const centerX = (min[0] + max[0]) / 2;
  const centerZ = (min[2] + max[2]) / 2;
  const rootNode = document
    .createNode('TrueScale')
    .setScale([scale, scale, scale])
    .setTranslation([-centerX * scale, -min[1] * scale, -centerZ * scale]);
  for (const child of scene.listChildren()) rootNode.addChild(child);
  scene.addChild(rootNode);
}
