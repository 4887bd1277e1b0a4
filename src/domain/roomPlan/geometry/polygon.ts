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

export function isPointInPolygon(point: Point, polygon: Polygon): boolean {
  let isInside = false;
  for (const { start, end } of getPolygonEdges(polygon)) {
    if (start.y > point.y === end.y > point.y) continue;
    const crossingX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
    if (point.x < crossingX) isInside = !isInside;
  }
  return isInside;
}

/** Returns the part of `polygon` whose projection onto `axis` is between `min` and `max`. */
export function slicePolygon(polygon: Polygon, axis: Line, min: number, max: number): Polygon {
  const abovePart = clipPolygon(polygon, (point) => projectOntoLine(point, axis) - min);
  return clipPolygon(abovePart, (point) => max - projectOntoLine(point, axis));
}

function clipPolygon(polygon: Polygon, getDepth: (point: Point) => number): Polygon {
  return getPolygonEdges(polygon).flatMap(({ start, end }) => {
    const startDepth = getDepth(start);
    const endDepth = getDepth(end);
    const keptPoints = startDepth >= 0 ? [start] : [];
    if (startDepth * endDepth < 0) {
      keptPoints.push(interpolatePoints(start, end, startDepth / (startDepth - endDepth)));
    }
    return keptPoints;
  });
}
