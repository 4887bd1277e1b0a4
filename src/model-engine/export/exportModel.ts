import { BufferGeometry, Matrix4, Scene, type Material } from 'three';
import { GLTFExporter } from 'three/examples/jsm/exporters/GLTFExporter.js';
import { USDZExporter } from 'three/examples/jsm/exporters/USDZExporter.js';
import { mergeVertices } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import type { ModelFormat } from '@/domain/modelFile/modelFormat';

import { bakeMatrix, copyAsFloat } from '../scene/geometry';
import { countCorners, type StaticMesh } from '../scene/staticMesh';
import { createEncodableMaterialConverter } from './encodableMaterial';
import { memoize } from './memoize';
import { adaptMeshesToUsd } from './usdMeshes';

const MAX_TEXTURE_SIDE_PX = 4096;
const EXPORTED_ATTRIBUTES = ['position', 'normal', 'tangent', 'color', 'uv', 'uv1', 'uv2', 'uv3'];
const MAX_FACETED_TRIANGLE_COUNT = 20_000;
const WELD_TOLERANCE = 1e-6;
const SHEAR_TOLERANCE = 1e-5;

/** Returns `meshes` as a file with no compression extension. `meshes` is not modified. */
export async function exportModel(
  meshes: readonly StaticMesh[],
  format: ModelFormat,
): Promise<Blob> {
  const toPlainGeometry = memoize(createPlainGeometry);
  const toEncodableMaterial = createEncodableMaterialConverter(MAX_TEXTURE_SIDE_PX);
  const plainMeshes = meshes.map((mesh) =>
    createPlainMesh(mesh, toPlainGeometry(mesh.geometry), toEncodableMaterial(mesh.material)),
  );
  const scene = new Scene();
  for (const mesh of format === 'usdz' ? adaptMeshesToUsd(plainMeshes) : plainMeshes) {
    scene.add(mesh);
  }

  const options = { maxTextureSize: MAX_TEXTURE_SIDE_PX };
  if (format === 'usdz') {
    // The AR view anchors the model itself, on a floor or on a wall.
    const usdzOptions = { ...options, includeAnchoringProperties: false };
    return new Blob([await new USDZExporter().parseAsync(scene, usdzOptions)]);
  }
  const glb = await new GLTFExporter().parseAsync(scene, { ...options, binary: true });
  if (!(glb instanceof ArrayBuffer)) throw new Error('GLTFExporter returned JSON, expected GLB');
  return new Blob([glb]);
}

/** Returns indexed geometry with float attributes and normals. */
function createPlainGeometry(source: BufferGeometry): BufferGeometry {
  const geometry = new BufferGeometry().setIndex(source.index);
  for (const name of EXPORTED_ATTRIBUTES.filter((name) => source.hasAttribute(name))) {
    geometry.setAttribute(name, copyAsFloat(source.getAttribute(name)));
  }
  if (geometry.hasAttribute('normal')) {
    geometry.normalizeNormals();
    return geometry.index ? geometry : mergeVertices(geometry, WELD_TOLERANCE);
  }
  // Both formats define a mesh with no normals as faceted. The facets of a dense scan are too small
  // to see, and giving each its own vertices would triple the file.
  if (countCorners(geometry) / 3 > MAX_FACETED_TRIANGLE_COUNT) {
    const welded = geometry.index ? geometry : mergeVertices(geometry, WELD_TOLERANCE);
    welded.computeVertexNormals();
    return welded;
  }
  const faceted = geometry.index ? geometry.toNonIndexed() : geometry;
  faceted.computeVertexNormals();
  return mergeVertices(faceted, WELD_TOLERANCE);
}

/** Instances keep sharing `geometry`, unless their transform has a shear or a reflection. */
function createPlainMesh(source: StaticMesh, geometry: BufferGeometry, material: Material) {
  const mesh = source.clone();
  mesh.material = material;
  mesh.geometry = geometry;
  if (!isPortableTransform(mesh)) {
    mesh.geometry = bakeMatrix(geometry, mesh.matrix);
    mesh.matrix.identity();
  }
  return mesh;
}

function isPortableTransform({ matrix, position, quaternion, scale }: StaticMesh): boolean {
  if (matrix.determinant() <= 0) return false;
  matrix.decompose(position, quaternion, scale);
  const recomposed = new Matrix4().compose(position, quaternion, scale);
  const tolerance = SHEAR_TOLERANCE * matrix.getMaxScaleOnAxis();
  return matrix.elements.every(
    (value, index) => Math.abs(value - (recomposed.elements[index] ?? 0)) <= tolerance,
  );
}
