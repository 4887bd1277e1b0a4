import { ExtrudeGeometry, Path, PlaneGeometry, Shape, Vector2, type BufferGeometry } from 'three';

import { computeDistance } from '@/domain/roomPlan/geometry/point';
import type { Polygon } from '@/domain/roomPlan/geometry/polygon';
import { getMidpoint, type Segment } from '@/domain/roomPlan/geometry/segment';

import type { Interval } from '../shapes';

/** Returns a prism over a plan polygon: plan x is +X and plan y is +Z. Units are unchanged. */
export function extrudePolygon(
  shell: Polygon,
  [bottom, top]: Interval,
  holes: readonly Polygon[] = [],
): BufferGeometry {
  const toVectors = (ring: Polygon) => ring.map(({ x, y }) => new Vector2(x, y));
  const shape = new Shape(toVectors(shell));
  shape.holes.push(...holes.map((hole) => new Path(toVectors(hole))));
  return new ExtrudeGeometry(shape, { depth: top - bottom, bevelEnabled: false })
    .rotateX(Math.PI / 2)
    .translate(0, top, 0);
}

/** Returns the vertical face over one edge of a clockwise polygon, facing outward. */
export function extrudeEdge(edge: Segment, [bottom, top]: Interval): BufferGeometry {
  const { start, end } = edge;
  const { x, y } = getMidpoint(edge);
  return new PlaneGeometry(computeDistance(start, end), top - bottom)
    .rotateY(Math.PI - Math.atan2(end.y - start.y, end.x - start.x))
    .translate(x, (bottom + top) / 2, y);
}
