import { computeDot, getDirection, getRightNormal, type Point } from '../roomPlan/geometry/point';
import { getPolygonEdges, type Polygon } from '../roomPlan/geometry/polygon';

/** Snapping and scans leave overlaps this small between things that only touch. */
export const CONTACT_TOLERANCE_CM = 0.5;

/**
 * Returns the shortest distance that separates two convex polygons, by the separating axis theorem.
 * It is zero or negative when they do not overlap. A polygon of two points is a segment.
 */
export function computeOverlapCm(a: Polygon, b: Polygon): number {
  const overlaps = [...getPolygonEdges(a), ...getPolygonEdges(b)].map(({ start, end }) => {
    const axis = getRightNormal(getDirection(start, end));
    const [minA, maxA] = projectPolygon(a, axis);
    const [minB, maxB] = projectPolygon(b, axis);
    return Math.min(maxA - minB, maxB - minA);
  });
  return Math.min(...overlaps);
}

export function projectPolygon(polygon: Polygon, axis: Point): [min: number, max: number] {
  let min = Infinity;
  let max = -Infinity;
  for (const point of polygon) {
    const offset = computeDot(point, axis);
    if (offset < min) min = offset;
    if (offset > max) max = offset;
  }
  return [min, max];
}
