import { clamp } from '../../clamp';
import {
  computeCross,
  computeDistance,
  computeDot,
  getDirection,
  interpolatePoints,
  offsetPoint,
  subtractPoints,
  type Point,
} from './point';

export interface Segment {
  start: Point;
  end: Point;
}

export interface Line {
  origin: Point;
  /** A unit vector. */
  direction: Point;
}

const MIN_CROSSING_SINE = 1e-6;

export function getSegmentLine({ start, end }: Segment): Line {
  return { origin: start, direction: getDirection(start, end) };
}

export function getMidpoint({ start, end }: Segment): Point {
  return interpolatePoints(start, end, 0.5);
}

/** Returns the signed distance from the line's origin to the foot of `point`. */
export function projectOntoLine(point: Point, { origin, direction }: Line): number {
  return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
}

/** Returns the signed distance from the line to `point`, positive on its right. */
export function computeLineOffset(point: Point, line: Line): number {
  return computeCross(line.direction, subtractPoints(point, line.origin));
}

export function findClosestPoint(point: Point, { start, end }: Segment): Point {
  const span = subtractPoints(end, start);
  const lengthSquared = computeDot(span, span);
  if (lengthSquared === 0) return start;
  const fraction = computeDot(subtractPoints(point, start), span) / lengthSquared;
  return interpolatePoints(start, end, clamp(fraction, 0, 1));
}

export function computeSegmentDistance(point: Point, segment: Segment): number {
  return computeDistance(point, findClosestPoint(point, segment));
}

/** Returns null for parallel lines. */
export function intersectLines(a: Line, b: Line): Point | null {
  const sine = computeCross(a.direction, b.direction);
  if (Math.abs(sine) < MIN_CROSSING_SINE) return null;
  const distance = computeCross(subtractPoints(b.origin, a.origin), b.direction) / sine;
  return offsetPoint(a.origin, a.direction, distance);
}

/** Returns the point where the segments cross, or null when they only touch or do not meet. */
export function intersectSegments(a: Segment, b: Segment): Point | null {
  const lineA = getSegmentLine(a);
  const lineB = getSegmentLine(b);
  const isCrossing =
    computeLineOffset(b.start, lineA) * computeLineOffset(b.end, lineA) < 0 &&
    computeLineOffset(a.start, lineB) * computeLineOffset(a.end, lineB) < 0;
  return isCrossing ? intersectLines(lineA, lineB) : null;
}
