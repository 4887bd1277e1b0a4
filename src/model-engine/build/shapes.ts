import {
  BoxGeometry,
  MeshStandardMaterial,
  type BufferGeometry,
  type ColorRepresentation,
  type Material,
} from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { createStaticMesh, type StaticMesh } from '../scene/staticMesh';

export type Interval = readonly [min: number, max: number];

export function createCenteredInterval(length: number): Interval {
  return [-length / 2, length / 2];
}

export function createBoxGeometry(x: Interval, y: Interval, z: Interval): BufferGeometry {
  const box = new BoxGeometry(x[1] - x[0], y[1] - y[0], z[1] - z[0]);
  return box.translate((x[0] + x[1]) / 2, (y[0] + y[1]) / 2, (z[0] + z[1]) / 2);
}

export function createMatteMaterial(color: ColorRepresentation, roughness = 0.85) {
  return new MeshStandardMaterial({ color, roughness, metalness: 0 });
}

/** Returns one mesh of `geometries`, or none when the list is empty. */
export function mergeIntoMeshes(
  name: string,
  geometries: readonly BufferGeometry[],
  material: Material,
): StaticMesh[] {
  if (geometries.length === 0) return [];
  const merged = mergeGeometries(
    geometries.map((part) => (part.index ? part.toNonIndexed() : part)),
  );
  return [Object.assign(createStaticMesh(merged, material), { name })];
}

/** Sets the UV of each vertex from its position, with v = 0 at the top of the image. */
export function projectUvs(
  geometry: BufferGeometry,
  getUv: (x: number, y: number, z: number) => [u: number, v: number],
): BufferGeometry {
  const positions = geometry.getAttribute('position');
  const uvs = geometry.getAttribute('uv');
  for (let index = 0; index < positions.count; index++) {
    uvs.setXY(index, ...getUv(positions.getX(index), positions.getY(index), positions.getZ(index)));
  }
  return geometry;
}
