import { Box3, Matrix4, Mesh, Vector3, type BufferGeometry, type Material } from 'three';

import { CM_PER_METER, type SizeCm } from '@/domain/length';
import { ModelEngineError } from '@/domain/modelFile/modelEngineError';

import { listTextures } from './textures';

/**
 * A mesh with one material, no skin, morph target or instances, and its world transform in
 * `matrix`. A model is a list of these, whatever format it came from.
 */
export type StaticMesh = Mesh<BufferGeometry, Material>;

export function createStaticMesh(
  geometry: BufferGeometry,
  material: Material,
  matrix = new Matrix4(),
): StaticMesh {
  const mesh = new Mesh(geometry, material);
  // Position, rotation and scale cannot represent the shear that a node hierarchy can produce.
  mesh.matrixAutoUpdate = false;
  mesh.matrix.copy(matrix);
  return mesh;
}

/** Returns copies of `meshes` transformed by `matrix`. They share geometries and materials. */
export function transformMeshes(meshes: readonly StaticMesh[], matrix: Matrix4): StaticMesh[] {
  return meshes.map((mesh) => {
    const copy = mesh.clone();
    copy.matrix.premultiply(matrix);
    return copy;
  });
}

/** Returns copies of `meshes` scaled by `factor`, with their base center at the origin. */
export function groundMeshes(
  meshes: readonly StaticMesh[],
  bounds: Box3,
  factor: number,
): StaticMesh[] {
  const center = bounds.getCenter(new Vector3());
  const translation = new Matrix4().makeTranslation(-center.x, -bounds.min.y, -center.z);
  const scale = new Matrix4().makeScale(factor, factor, factor);
  return transformMeshes(meshes, scale.multiply(translation));
}

/** Visits every `step`th triangle corner in world space. `visit` must not keep `point`. */
export function visitVertices(
  meshes: readonly StaticMesh[],
  visit: (point: Vector3) => void,
  step = 1,
): void {
  const point = new Vector3();
  for (const { geometry, matrix } of meshes) {
    const positions = geometry.getAttribute('position');
    const cornerCount = countCorners(geometry);
    for (let corner = 0; corner < cornerCount; corner += step) {
      const index = geometry.index ? geometry.index.getX(corner) : corner;
      visit(point.fromBufferAttribute(positions, index).applyMatrix4(matrix));
    }
  }
}

/** Throws `no_geometry` when `meshes` has no extent, and `file_corrupt` for a non-finite vertex. */
export function computeBounds(meshes: readonly StaticMesh[]): Box3 {
  // A transformed bounding box is loose, so every vertex is transformed.
  const bounds = new Box3();
  visitVertices(meshes, (point) => bounds.expandByPoint(point));
  const diagonal = bounds.getSize(new Vector3()).length();
  if (!Number.isFinite(diagonal)) {
    throw new ModelEngineError('file_corrupt', 'A vertex position is missing or not finite');
  }
  if (diagonal === 0) throw new ModelEngineError('no_geometry', 'The model has no extent');
  return bounds;
}

export function getSizeCm(bounds: Box3): SizeCm {
  const { x, y, z } = bounds.getSize(new Vector3());
  // Positions are 32-bit floats, so further digits are noise.
  const toCm = (meters: number) => Number((meters * CM_PER_METER).toPrecision(6));
  return { widthCm: toCm(x), heightCm: toCm(y), depthCm: toCm(z) };
}

export function countCorners(geometry: BufferGeometry): number {
  return geometry.index?.count ?? geometry.getAttribute('position').count;
}

export function countTriangles(meshes: readonly StaticMesh[]): number {
  return meshes.reduce((sum, { geometry }) => sum + Math.floor(countCorners(geometry) / 3), 0);
}

/**
 * Frees the GPU buffers and textures of `meshes`. Materials hold only compiled shaders, which are
 * kept because the next model usually needs the same ones.
 */
export function releaseMeshes(meshes: readonly StaticMesh[]): void {
  for (const { geometry, material } of meshes) {
    geometry.dispose();
    for (const [, texture] of listTextures(material)) texture.dispose();
  }
}
