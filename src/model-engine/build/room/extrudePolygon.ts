import { ExtrudeGeometry, Path, Shape, Vector2, type BufferGeometry } from 'three';

import type { Polygon } from '@/domain/roomPlan/geometry/polygon';

import type { Interval } from '../shapes';

/** Returns a prism over a plan polygon: plan x is +X and plan y is +Z. Units are unchanged. */
export function extrudePolygon(
  shell: Polygon,
  [bottom, top]: Interval,
  holes: readonly Polygon[] = [],
): BufferGeometry {
  const toVectors = (ring: Polygon) => ring.map(({ x, y }) => new Vector2(x, y));
  const shape = new Shape(toVectors(shell));
  shape.holes = holes.map((hole) => new Path(toVectors(hole)));
  return new ExtrudeGeometry(shape, { depth: top - bottom, bevelEnabled: false })
    .rotateX(Math.PI / 2)
    .translate(0, top, 0);
}
