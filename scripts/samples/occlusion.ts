import { Matrix4, Sphere, Vector3, type BufferGeometry } from 'three';

import { ATLAS_RESOLUTION } from './atlas';
import { rasterizeTriangle } from './rasterize';

const DIRECTION_COUNT = 64;
const DEPTH_MAP_RESOLUTION = 360;
/** Offset along the normal, in depth map pixels, that keeps a surface from occluding itself. */
const NORMAL_BIAS = 1.6;
/** The share of light that the floor reflects up. */
const FLOOR_REFLECTANCE = 0.55;
/** Stands in for light that bounces between parts. */
const MIN_BRIGHTNESS = 0.16;
const DILATION_PASS_COUNT = 3;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

type Triangle = [Vector3, Vector3, Vector3];

interface Texel {
  pixelIndex: number;
  position: Vector3;
  normal: Vector3;
  visibleLight: number;
  totalLight: number;
}

/**
 * Returns an 8-bit ambient occlusion map for the atlas in the `uv` attribute of `geometry`.
 * One depth map per light direction tests every texel at once, so the result has no ray noise.
 */
export function bakeOcclusion(geometry: BufferGeometry): Uint8Array {
  const positions = readCorners(geometry, 'position');
  const bounds = new Sphere().setFromPoints(positions);
  const pixelsPerCm = DEPTH_MAP_RESOLUTION / (2.05 * bounds.radius);
  const texels = listTexels(geometry);
  for (const { position, normal } of texels) {
    position.addScaledVector(normal, NORMAL_BIAS / pixelsPerCm);
  }

  const projected = new Vector3();
  for (const direction of listDirections()) {
    const projection = createProjection(direction, bounds.center, pixelsPerCm);
    const depths = renderDepthMap(positions.map((point) => point.clone().applyMatrix4(projection)));
    for (const texel of texels) {
      const light = texel.normal.dot(direction);
      if (light <= 0) continue;
      const { x, y, z } = projected.copy(texel.position).applyMatrix4(projection);
      const depth = depths[Math.floor(y) * DEPTH_MAP_RESOLUTION + Math.floor(x)] ?? -Infinity;
      const weightedLight = direction.y < 0 ? light * FLOOR_REFLECTANCE : light;
      texel.totalLight += weightedLight;
      if (z >= depth) texel.visibleLight += weightedLight;
    }
  }

  let pixels: Uint8Array = new Uint8Array(ATLAS_RESOLUTION ** 2);
  for (const { pixelIndex, visibleLight, totalLight } of texels) {
    pixels[pixelIndex] =
      255 * (MIN_BRIGHTNESS + ((1 - MIN_BRIGHTNESS) * visibleLight) / totalLight);
  }
  for (let pass = 0; pass < DILATION_PASS_COUNT; pass++) pixels = dilateCharts(pixels);
  return pixels.map((value) => value || 200);
}

/** Returns the attribute's value at each triangle corner. A 2D attribute has z = 0. */
function readCorners(geometry: BufferGeometry, attributeName: string): Vector3[] {
  const attribute = geometry.getAttribute(attributeName);
  return Array.from(geometry.getIndex()?.array ?? [], (index) => {
    const z = attribute.itemSize > 2 ? attribute.getZ(index) : 0;
    return new Vector3(attribute.getX(index), attribute.getY(index), z);
  });
}

function getTriangle(corners: readonly Vector3[], index: number): Triangle {
  const [a, b, c] = [corners[index], corners[index + 1], corners[index + 2]];
  if (!a || !b || !c) throw new RangeError(`No triangle starts at corner index ${index}.`);
  return [a, b, c];
}

function interpolateTriangle([a, b, c]: Triangle, bWeight: number, cWeight: number): Vector3 {
  return a
    .clone()
    .multiplyScalar(1 - bWeight - cWeight)
    .addScaledVector(b, bWeight)
    .addScaledVector(c, cWeight);
}

function listTexels(geometry: BufferGeometry): Texel[] {
  const uvs = readCorners(geometry, 'uv').map((uv) => uv.multiplyScalar(ATLAS_RESOLUTION));
  const positions = readCorners(geometry, 'position');
  const normals = readCorners(geometry, 'normal');
  const texels: Texel[] = [];

  for (let index = 0; index < uvs.length; index += 3) {
    rasterizeTriangle(
      ...getTriangle(uvs, index),
      ATLAS_RESOLUTION,
      (pixelIndex, bWeight, cWeight) => {
        const position = interpolateTriangle(getTriangle(positions, index), bWeight, cWeight);
        const normal = interpolateTriangle(
          getTriangle(normals, index),
          bWeight,
          cWeight,
        ).normalize();
        texels.push({ pixelIndex, position, normal, visibleLight: 0, totalLight: 0 });
      },
    );
  }
  return texels;
}

/** Returns unit vectors spread evenly over the sphere by a Fibonacci spiral. */
function listDirections(): Vector3[] {
  return Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const polarAngle = Math.acos(1 - (2 * index + 1) / DIRECTION_COUNT);
    return new Vector3().setFromSphericalCoords(1, polarAngle, index * GOLDEN_ANGLE);
  });
}

/** Maps cm to depth map pixels, with z increasing toward the light at `direction`. */
function createProjection(direction: Vector3, center: Vector3, pixelsPerCm: number): Matrix4 {
  const view = new Matrix4()
    .lookAt(direction, new Vector3(), new Vector3(0, 1, 0))
    .setPosition(center)
    .invert();
  return new Matrix4()
    .makeScale(pixelsPerCm, pixelsPerCm, pixelsPerCm)
    .setPosition(DEPTH_MAP_RESOLUTION / 2, DEPTH_MAP_RESOLUTION / 2, 0)
    .multiply(view);
}

function renderDepthMap(corners: readonly Vector3[]): Float32Array {
  const depths = new Float32Array(DEPTH_MAP_RESOLUTION ** 2).fill(-Infinity);
  for (let index = 0; index < corners.length; index += 3) {
    const [a, b, c] = getTriangle(corners, index);
    rasterizeTriangle(a, b, c, DEPTH_MAP_RESOLUTION, (pixelIndex, bWeight, cWeight) => {
      const depth = a.z + (b.z - a.z) * bWeight + (c.z - a.z) * cWeight;
      if (depth > (depths[pixelIndex] ?? Infinity)) depths[pixelIndex] = depth;
    });
  }
  return depths;
}

/** Fills empty (0) pixels next to a chart, so that texture filtering shows no seams. */
function dilateCharts(pixels: Uint8Array): Uint8Array {
  const neighborOffsets = [-1, 1, -ATLAS_RESOLUTION, ATLAS_RESOLUTION];
  return pixels.map((value, index) => {
    if (value > 0) return value;
    const neighbors = neighborOffsets.map((offset) => pixels[index + offset] ?? 0).filter(Boolean);
    return neighbors.reduce((sum, neighbor) => sum + neighbor / neighbors.length, 0);
  });
}
