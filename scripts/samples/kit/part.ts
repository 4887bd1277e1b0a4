import { BufferGeometry, Euler, Float32BufferAttribute, MathUtils, Matrix4, Vector3 } from 'three';

import type { Material } from './materials';

/** A position in cm. The floor is y = 0 and the front of an item faces +z. */
export type Point = readonly [x: number, y: number, z: number];

/** A parametric surface whose outward normal is ∂u × ∂v. Wood grain runs along u. */
type Surface = (u: number, v: number) => Vector3;

/** A tessellated surface. Its `uv` attribute is in cm and starts at (0, 0). */
interface Patch {
  geometry: BufferGeometry;
  material: Material;
}

export type Part = readonly Patch[];

interface PatchOptions {
  getSurfacePoint: Surface;
  uValues: readonly number[];
  vValues: readonly number[];
  material: Material;
  /** Projects the texture from above, for a top whose grain must not follow its outline. */
  isPlanar?: boolean;
}

const DERIVATIVE_STEP = 1e-4;

/** Returns `segmentCount + 1` evenly spaced values from `start` to `end`. */
export function subdivideRange(start: number, end: number, segmentCount: number): number[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    MathUtils.lerp(start, end, index / segmentCount),
  );
}

export function createPatch(options: PatchOptions): Patch {
  const { getSurfacePoint, uValues, vValues, material, isPlanar = false } = options;
  const uDistances = measureDistances(uValues, vValues, getSurfacePoint);
  const vDistances = measureDistances(vValues, uValues, (v, u) => getSurfacePoint(u, v));
  const positions: number[] = [];
  const normals: number[] = [];
  const uvs: number[] = [];
  const indices: number[] = [];

  vValues.forEach((v, row) => {
    uValues.forEach((u, column) => {
      const position = getSurfacePoint(u, v);
      positions.push(...position);
      normals.push(
        ...computeNormal(getSurfacePoint, moveInside(u, uValues), moveInside(v, vValues)),
      );
      if (isPlanar) uvs.push(position.x, position.z);
      else uvs.push(uDistances[column] ?? 0, vDistances[row] ?? 0);

      if (row === 0 || column === 0) return;
      const index = row * uValues.length + column;
      const previousRowIndex = index - uValues.length;
      indices.push(previousRowIndex - 1, previousRowIndex, index);
      indices.push(previousRowIndex - 1, index, index - 1);
    });
  });

  const minU = Math.min(...uvs.filter((_, index) => index % 2 === 0));
  const minV = Math.min(...uvs.filter((_, index) => index % 2 === 1));
  const localUvs = uvs.map((value, index) => value - (index % 2 === 0 ? minU : minV));
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setAttribute('uv', new Float32BufferAttribute(localUvs, 2))
    .setIndex(indices);
  return { geometry, material };
}

/** Rotates `part` about x, z and then y by `rotationDeg`, and moves its origin to `position`. */
export function placePart(part: Part, position: Point, rotationDeg: Point = [0, 0, 0]): Part {
  const angles = new Vector3(...rotationDeg).multiplyScalar(MathUtils.DEG2RAD);
  const matrix = new Matrix4()
    .makeRotationFromEuler(new Euler().setFromVector3(angles, 'YZX'))
    .setPosition(...position);
  return part.map(({ geometry, material }) => ({
    geometry: geometry.clone().applyMatrix4(matrix),
    material,
  }));
}

export function joinParts(...parts: Part[]): Part {
  return parts.flat();
}

/** Builds a left (`side` = -1) and a right (`side` = 1) part. */
export function buildPair(buildPart: (side: number) => Part): Part {
  return [-1, 1].flatMap(buildPart);
}

export function buildCorners(buildPart: (xSign: number, zSign: number) => Part): Part {
  return buildPair((xSign) => buildPair((zSign) => buildPart(xSign, zSign)));
}

/** Builds `count` parts at evenly spaced values from `start` to `end`. */
export function buildRow(
  { start, end, count }: { start: number; end: number; count: number },
  buildPart: (value: number, index: number) => Part,
): Part {
  return subdivideRange(start, end, count - 1).flatMap(buildPart);
}

/** Builds `count` copies of `part`, rotated evenly about the y axis. */
export function buildRing(count: number, part: Part, startAngleDeg = 0): Part {
  return Array.from({ length: count }, (_, index) =>
    placePart(part, [0, 0, 0], [0, startAngleDeg + (360 * index) / count, 0]),
  ).flat();
}

/** Returns the cumulative length at each of `values`, using the longest step over `crossValues`. */
function measureDistances(
  values: readonly number[],
  crossValues: readonly number[],
  getSurfacePoint: Surface,
): number[] {
  let distance = 0;
  return values.map((value, index) => {
    const previous = values[index - 1] ?? value;
    distance += Math.max(
      ...crossValues.map((cross) =>
        getSurfacePoint(value, cross).distanceTo(getSurfacePoint(previous, cross)),
      ),
    );
    return distance;
  });
}

/** Keeps a derivative off the boundary of `values`, where a pole has no tangent. */
function moveInside(value: number, values: readonly number[]): number {
  const margin = 2 * DERIVATIVE_STEP;
  return MathUtils.clamp(value, Math.min(...values) + margin, Math.max(...values) - margin);
}

function computeNormal(getSurfacePoint: Surface, u: number, v: number): Vector3 {
  const uTangent = getSurfacePoint(u + DERIVATIVE_STEP, v).sub(
    getSurfacePoint(u - DERIVATIVE_STEP, v),
  );
  const vTangent = getSurfacePoint(u, v + DERIVATIVE_STEP).sub(
    getSurfacePoint(u, v - DERIVATIVE_STEP),
  );
  return uTangent.cross(vTangent).normalize();
}
