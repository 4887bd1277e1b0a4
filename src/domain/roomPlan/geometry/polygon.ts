import { computeCross, computeDistance, interpolatePoints, type Point } from './point';
import { projectOntoLine, type Line, type Segment } from './segment';

/** A closed ring whose first point is not repeated. */
export type Polygon = readonly Point[];

export function getPolygonEdges(polygon: Polygon): Segment[] {
  return polygon.map((start, index) => ({
    start,
    end: polygon[(index + 1) % polygon.length] ?? start,
  }));
}

/** The shoelace formula. Positive for a ring that runs clockwise on screen. */
export function computeSignedArea(polygon: Polygon): number {
  return (
    getPolygonEdges(polygon).reduce((sum, edge) => sum + computeCross(edge.start, edge.end), 0) / 2
  );
}

export function computePerimeterCm(polygon: Polygon): number {
  return getPolygonEdges(polygon).reduce(
    (sum, edge) => sum + computeDistance(edge.start, edge.end),
    0,
  );
}

/** It runs for every room or span of a search, so it allocates no edges. */
export function isPointInPolygon(point: Point, polygon: Polygon): boolean {
  let isInside = false;
  let start = polygon.at(-1) ?? point;
  for (const end of polygon) {
    if (start.y > point.y !== end.y > point.y) {
      const crossingX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (point.x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

/** Returns the part of `polygon` whose projection onto `axis` is between `min` and `max`. */
export function slicePolygon(polygon: Polygon, axis: Line, min: number, max: number): Polygon {
  const abovePart = clipPolygon(polygon, (point) => projectOntoLine(point, axis) - min);
  return clipPolygon(abovePart, (point) => max - projectOntoLine(point, axis));
}

function clipPolygon(polygon: Polygon, getDepth: (point: Point) => number): Polygon {
  const depths = polygon.map(getDepth);
  if (depths.every((depth) => depth >= 0)) return polygon;

  const keptPoints: Point[] = [];
  polygon.forEach((start, index) => {
    const nextIndex = (index + 1) % polygon.length;
    const startDepth = depths[index] ?? 0;
    const endDepth = depths[nextIndex] ?? 0;
    if (startDepth >= 0) keptPoints.push(start);
    if (startDepth * endDepth < 0) {
      const fraction = startDepth / (startDepth - endDepth);
      keptPoints.push(interpolatePoints(start, polygon[nextIndex] ?? start, fraction));
    }
  });
  return keptPoints;
}
