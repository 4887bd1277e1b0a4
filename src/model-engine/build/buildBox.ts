import { RoundedBoxGeometry } from 'three/examples/jsm/geometries/RoundedBoxGeometry.js';

import { CM_PER_METER, type SizeCm } from '@/domain/length';

import type { StaticMesh } from '../scene/staticMesh';
import { createMatteMaterial, mergeIntoMeshes } from './shapes';

const CARDBOARD_COLOR = '#A9875F';
const MAX_EDGE_RADIUS_M = 0.015;
/** A scan reports no depth for some objects, such as a television. */
const MIN_SIDE_CM = 0.1;

/** Returns a box of exactly `sizeCm`, with its base center at the origin. */
export function buildBox(sizeCm: SizeCm, color = CARDBOARD_COLOR): StaticMesh[] {
  const toMeters = (sideCm: number) => Math.max(sideCm, MIN_SIDE_CM) / CM_PER_METER;
  const width = toMeters(sizeCm.widthCm);
  const height = toMeters(sizeCm.heightCm);
  const depth = toMeters(sizeCm.depthCm);
  const radius = Math.min(MAX_EDGE_RADIUS_M, Math.min(width, height, depth) / 8);
  const geometry = new RoundedBoxGeometry(width, height, depth, 2, radius);
  return mergeIntoMeshes('Box', [geometry.translate(0, height / 2, 0)], createMatteMaterial(color));
}
