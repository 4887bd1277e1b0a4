import { Matrix4, Object3D } from 'three';
import { USDComposer } from 'three/examples/jsm/loaders/usd/USDComposer.js';

import {
  createLossError,
  getAttributeValue,
  listPrims,
  setAttributeValue,
  SPEC_TYPES,
  type UsdFields,
  type UsdSpecs,
} from './usdSpecs';

const SURFACE_TYPES = new Set(['Mesh', 'Cube', 'Sphere', 'Cylinder', 'Cone', 'Capsule']);
const UNSUPPORTED_TYPES = new Set([
  'Points',
  'BasisCurves',
  'HermiteCurves',
  'NurbsCurves',
  'NurbsPatch',
  'Plane',
  'TetMesh',
  'Volume',
  'Capsule_1',
  'Cylinder_1',
]);
const PARENT_PATH = /[/.][^/.]*$/;

/**
 * Rewrites `specs` into the subset of USD that the three.js composer reads correctly, and throws
 * `geometry_unsupported` where that is impossible. Returns the number of surface prims.
 */
export function normalizePrims(specs: UsdSpecs): number {
  removeHiddenPrims(specs);
  const prims = listPrims(specs);
  for (const [path, fields] of prims) {
    checkPrimType(path, fields.typeName ?? '');
    collapseNamedTransforms(specs, path, fields);
  }
  markTextureCoordinates(specs);
  addRemainderSubsets(specs);
  return prims.filter(([, { typeName = '' }]) => SURFACE_TYPES.has(typeName)).length;
}

function removeHiddenPrims(specs: UsdSpecs): void {
  const hiddenPaths = new Set(
    listPrims(specs)
      .filter(([path, fields]) => !isInVariant(path) && isHidden(specs, path, fields))
      .map(([path]) => path),
  );
  if (hiddenPaths.size === 0) return;
  const isRemoved = (path: string): boolean =>
    PARENT_PATH.test(path) && (hiddenPaths.has(path) || isRemoved(path.replace(PARENT_PATH, '')));
  for (const path of [...specs.keys()].filter(isRemoved)) specs.delete(path);
}

function isHidden(specs: UsdSpecs, path: string, { specifier = 0, active }: UsdFields): boolean {
  const purpose = getAttributeValue(specs, path, 'purpose');
  return (
    specifier !== 0 ||
    active === false ||
    purpose === 'guide' ||
    purpose === 'proxy' ||
    getAttributeValue(specs, path, 'visibility') === 'invisible'
  );
}

function isInVariant(path: string): boolean {
  return path.includes('{');
}

function checkPrimType(path: string, typeName: string): void {
  if (typeName === 'PointInstancer') {
    throw createLossError('instancing', `${path} is a PointInstancer`);
  }
  if (UNSUPPORTED_TYPES.has(typeName)) {
    throw createLossError('non_mesh_geometry', `${path} has the type ${typeName}`);
  }
  if (SURFACE_TYPES.has(typeName) && isInVariant(path)) {
    throw createLossError('composition', `${path} is geometry inside a variant`);
  }
}

/** The composer skips an operation with a suffix, such as Maya's `xformOp:translate:rotatePivot`. */
function collapseNamedTransforms(specs: UsdSpecs, path: string, fields: UsdFields): void {
  const order = fields.xformOpOrder ?? getAttributeValue(specs, path, 'xformOpOrder');
  const operations = Array.isArray(order) ? order.map(String) : [];
  if (!operations.some((operation) => operation.split(':').length > 2)) return;

  const composer = new USDComposer();
  const matrix = new Matrix4();
  for (const operation of operations) {
    const name = operation.replace('!invert!', '');
    const baseName = name.split(':', 2).join(':');
    const step = new Object3D();
    const value = getAttributeValue(specs, path, name);
    composer.applyTransform(step, { xformOpOrder: [baseName], [baseName]: value });
    matrix.multiply(name === operation ? step.matrix : step.matrix.invert());
  }
  setAttributeValue(specs, path, 'xformOp:transform', matrix.toArray());
  setAttributeValue(specs, path, 'xformOpOrder', ['xformOp:transform']);
}

/** The composer finds UVs by the `texCoord` type, and older exporters declare them as `float2[]`. */
function markTextureCoordinates(specs: UsdSpecs): void {
  for (const [path, { fields }] of specs) {
    if (path.includes('.primvars:') && fields.typeName === 'float2[]') {
      fields.typeName = 'texCoord2f[]';
    }
  }
}

/** The composer draws only the faces of a mesh's subsets. The others use the mesh's material. */
function addRemainderSubsets(specs: UsdSpecs): void {
  const subsetFacesByMesh = new Map<string, Set<number>>();
  for (const [path, { typeName }] of listPrims(specs)) {
    if (typeName !== 'GeomSubset') continue;
    const meshPath = path.replace(PARENT_PATH, '');
    const faces = subsetFacesByMesh.get(meshPath) ?? new Set();
    for (const face of toNumbers(getAttributeValue(specs, path, 'indices'))) faces.add(face);
    subsetFacesByMesh.set(meshPath, faces);
  }
  for (const [meshPath, subsetFaces] of subsetFacesByMesh) {
    const faceCounts = toNumbers(getAttributeValue(specs, meshPath, 'faceVertexCounts'));
    const remainder = [...faceCounts.keys()].filter((face) => !subsetFaces.has(face));
    if (remainder.length === 0) continue;
    const path = `${meshPath}/__remainder`;
    specs.set(path, { specType: SPEC_TYPES.prim, fields: { typeName: 'GeomSubset' } });
    setAttributeValue(specs, path, 'indices', remainder);
  }
}

function toNumbers(value: unknown): number[] {
  if (Array.isArray(value)) return value.map(Number);
  return value instanceof Int32Array || value instanceof Uint32Array ? [...value] : [];
}
