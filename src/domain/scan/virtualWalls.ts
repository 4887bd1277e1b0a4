import { toRadians } from '../angle';
import { clamp } from '../clamp';
import { MIN_WALL_LENGTH_CM } from '../roomPlan/edit/limits';
import { findMinimum } from '../roomPlan/geometry/findMinimum';
import { computeCross, computeDistance, offsetPoint, type Point } from '../roomPlan/geometry/point';
import { getPolygonEdges, type Polygon } from '../roomPlan/geometry/polygon';
import {
  computeSegmentDistance,
  findClosestPoint,
  getSegmentLine,
  projectOntoLine,
  type Segment,
} from '../roomPlan/geometry/segment';
import { JOIN_TOLERANCE_CM } from '../roomPlan/walls';

/** A wall this close to the floor's outline stands on it: no wall would fit in between. */
const WALL_TOLERANCE_CM = MIN_WALL_LENGTH_CM;
const MAX_COVER_SINE = Math.sin(toRadians(25));

/** Returns the parts of `floorOutline` that have no wall, each end snapped to the nearest wall. */
export function findOutlineGaps(floorOutline: Polygon, walls: readonly Segment[]): Segment[] {
  return getPolygonEdges(floorOutline)
    .flatMap((edge) => findUncoveredSpans(edge, walls))
    .map(({ start, end }) => ({ start: snapToWall(start, walls), end: snapToWall(end, walls) }))
    .filter(({ start, end }) => computeDistance(start, end) > JOIN_TOLERANCE_CM);
}

function findUncoveredSpans(edge: Segment, walls: readonly Segment[]): Segment[] {
  const line = getSegmentLine(edge);
  const lengthCm = computeDistance(edge.start, edge.end);
  const getPoint = (offsetCm: number) => offsetPoint(line.origin, line.direction, offsetCm);
  const getOffsetCm = (point: Point) => clamp(projectOntoLine(point, line), 0, lengthCm);

  const coveredRanges = walls
    .flatMap((wall) => {
      const sine = computeCross(line.direction, getSegmentLine(wall).direction);
      const offsetsCm = [getOffsetCm(wall.start), getOffsetCm(wall.end)];
      const isOnEdge = offsetsCm.every(
        (offsetCm) => computeSegmentDistance(getPoint(offsetCm), wall) <= WALL_TOLERANCE_CM,
      );
      return Math.abs(sine) <= MAX_COVER_SINE && isOnEdge
        ? [{ fromCm: Math.min(...offsetsCm), toCm: Math.max(...offsetsCm) }]
        : [];
    })
    .sort((a, b) => a.fromCm - b.fromCm);

  const spans: Segment[] = [];
  let coveredCm = 0;
  for (const { fromCm, toCm } of [...coveredRanges, { fromCm: lengthCm, toCm: lengthCm }]) {
    if (fromCm > coveredCm) spans.push({ start: getPoint(coveredCm), end: getPoint(fromCm) });
    coveredCm = Math.max(coveredCm, toCm);
  }
  return spans;
}

function snapToWall(point: Point, walls: readonly Segment[]): Point {
  const wall = findMinimum(
    walls,
    (candidate) => computeSegmentDistance(point, candidate),
    WALL_TOLERANCE_CM,
  );
  return wall ? findClosestPoint(point, wall) : point;
}
